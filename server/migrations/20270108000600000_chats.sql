create table conversations (
  id uuid primary key,
  type text not null check (type in ('direct', 'group')),
  sealed_name bytea,
  admin_id uuid references users,
  -- The two people of a direct chat, in order, so that a pair has one.
  first_id uuid references users,
  second_id uuid references users,
  -- Each message takes the next position under this row's lock, so positions commit in order.
  last_position integer not null default 0,
  unique (first_id, second_id),
  check ((type = 'direct') = coalesce(first_id < second_id, false))
);

create table conversation_members (
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null references users,
  joined_after integer not null default 0,
  read_position integer not null default 0,
  joined_at timestamptz(3) not null default now(),
  primary key (conversation_id, user_id)
);
create index on conversation_members (user_id);

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations on delete cascade,
  position integer not null,
  sender_id uuid not null references users,
  client_id text not null,
  -- The text and the attachment's description, encrypted.
  sealed_content bytea not null,
  created_at timestamptz(3) not null default clock_timestamp(),
  unique (conversation_id, position),
  unique (sender_id, client_id)
);

create function announce_ended_session() returns trigger language plpgsql as $$
begin
  perform pg_notify('chat', json_build_object('endedSessionId', old.id)::text);
  return null;
end $$;
create trigger announce_end after delete on sessions for each row execute function announce_ended_session();
