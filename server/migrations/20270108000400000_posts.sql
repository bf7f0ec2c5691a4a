-- A deleted post keeps its row, emptied of content, because its remixes stay limited to its audience.
create table posts (
  id uuid primary key default gen_random_uuid(),
  author_id uuid not null references users,
  client_id uuid not null,
  kind text not null check (kind in ('photo', 'vibe')),
  status text not null default 'processing' check (status in ('processing', 'published', 'failed')),
  progress real not null default 0,
  failure text,
  edit jsonb,
  media_key uuid,
  thumb_key uuid,
  duration_sec double precision,
  width integer,
  height integer,
  has_music boolean not null default false,
  caption text not null default '',
  audience text not null check (audience in ('public', 'friends', 'circle', 'room')),
  circle_id uuid references circles on delete set null,
  room_id uuid references rooms on delete set null,
  -- Posted while only its room's members could view: it stays theirs if the room opens up.
  members_only boolean not null default true,
  -- Posts that share an audience, so that a list can skip those not meant for its viewer. It grants nothing.
  channel text generated always as (case
    when audience = 'public' or (audience = 'room' and not members_only) then 'open'
    else coalesce(circle_id::text, room_id::text, audience) end) stored,
  allow_remix boolean not null default false,
  allow_comments boolean not null default true,
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  unique (author_id, client_id)
);
create index posts_by_author on posts (author_id, created_at, id) where deleted_at is null;
create index posts_by_room on posts (room_id, created_at, id) include (deleted_at) where room_id is not null;
create index on posts (author_id, created_at, id) where deleted_at is not null;
create index on posts (author_id, created_at, id) where allow_remix and kind = 'vibe' and deleted_at is null;
create index on posts (created_at, id) where channel = 'open' and allow_remix and kind = 'vibe' and deleted_at is null;
create index on posts (author_id, channel, created_at, id) where deleted_at is null;
create index on posts (author_id, created_at, id) where channel in ('open', 'friends') and deleted_at is null;
create index on posts (circle_id, created_at, id) include (deleted_at) where circle_id is not null;
create index on posts (author_id) where status = 'processing' and deleted_at is null;

create table post_sources (
  post_id uuid not null references posts,
  source_id uuid not null references posts,
  position integer not null,
  created_at timestamptz(3) not null default now(),
  primary key (post_id, source_id)
);
create index on post_sources (source_id, created_at, post_id);

create table post_limits (
  post_id uuid not null references posts,
  limit_id uuid not null references posts,
  primary key (post_id, limit_id)
);

create table topics (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  name text not null,
  slug text not null unique
);
insert into topics (name, slug)
select name, lower(name)
from unnest(array['Trends', 'Food', 'Cars', 'Sports', 'Athletes', 'Movies', 'Brands', 'Music', 'Travel', 'Nature']) as name;

-- `is_listed` marks a published public post, so that Club never reads past private ones.
create table post_topics (
  post_id uuid not null references posts,
  topic_id uuid not null references topics,
  is_listed boolean not null default false,
  created_at timestamptz(3) not null default now(),
  primary key (post_id, topic_id)
);
create index on post_topics (topic_id, created_at, post_id) where is_listed;

create table topic_follows (
  user_id uuid not null references users,
  topic_id uuid not null references topics,
  primary key (user_id, topic_id)
);

create table likes (
  post_id uuid not null references posts,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);
create index on likes (user_id);

create table comments (
  id uuid primary key default gen_random_uuid(),
  target_type text not null check (target_type in ('post', 'room')),
  target_id uuid not null,
  author_id uuid not null references users,
  text text not null,
  members_only boolean not null default false,
  created_at timestamptz(3) not null default now()
);
create index on comments (target_id, created_at, id);
create index on comments (author_id, target_id);
create index on comments (target_id) where members_only;

-- How many likes and comments each post has, so that a popular one costs no more to read.
create table tallies (
  target_id uuid not null,
  counted text not null,
  total integer not null,
  primary key (target_id, counted)
);

create function keep_tally () returns trigger language plpgsql as $$
begin
  execute format('
    insert into tallies select %I, $1, $2 * count(*) from changed group by 1 order by 1
    on conflict (target_id, counted) do update set total = tallies.total + excluded.total', tg_argv[0])
  using tg_table_name::text, case tg_op when 'INSERT' then 1 else -1 end;
  return null;
end $$;

create trigger added after insert on likes referencing new table as changed execute function keep_tally('post_id');
create trigger removed after delete on likes referencing old table as changed execute function keep_tally('post_id');
create trigger added after insert on comments referencing new table as changed execute function keep_tally('target_id');
create trigger removed after delete on comments referencing old table as changed execute function keep_tally('target_id');
