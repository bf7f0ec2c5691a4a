create table friendships (
  id uuid primary key default gen_random_uuid(),
  requester_id uuid not null references users,
  addressee_id uuid not null references users,
  status text not null default 'pending' check (status in ('pending', 'accepted', 'declined')),
  created_at timestamptz(3) not null default now(),
  check (requester_id <> addressee_id)
);
create unique index friendships_pair on friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
create index on friendships (requester_id, status) include (addressee_id);
create index on friendships (addressee_id, status) include (requester_id);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table circles (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  name text not null,
  created_at timestamptz(3) not null default now()
);
create index on circles (owner_id);

create table circle_members (
  circle_id uuid not null references circles on delete cascade,
  user_id uuid not null references users,
  primary key (circle_id, user_id)
);
create index on circle_members (user_id, circle_id);

create table rooms (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references users,
  name text not null,
  description text not null default '',
  visibility text not null default 'private' check (visibility in ('public', 'private')),
  can_view_media text not null default 'members' check (can_view_media in ('members', 'anyone')),
  can_comment text not null default 'members' check (can_comment in ('members', 'admins', 'off')),
  can_post_media text not null default 'members' check (can_post_media in ('members', 'admins')),
  is_open boolean generated always as (visibility = 'public' and can_view_media = 'anyone') stored,
  created_at timestamptz(3) not null default now()
);
create index on rooms (owner_id);
create index on rooms (created_at, id) where visibility = 'public';

create table room_members (
  room_id uuid not null references rooms on delete cascade,
  user_id uuid not null references users,
  role text not null default 'member' check (role in ('owner', 'admin', 'member')),
  status text not null check (status in ('invited', 'requested', 'active', 'removed')),
  updated_at timestamptz(3) not null default now(),
  primary key (room_id, user_id)
);
create index on room_members (user_id, status);
create index on room_members (room_id, status) include (user_id);

create table room_follows (
  user_id uuid not null references users,
  room_id uuid not null references rooms on delete cascade,
  primary key (user_id, room_id)
);
create index on room_follows (room_id);

create table room_media (
  id uuid primary key default gen_random_uuid(),
  room_id uuid not null references rooms,
  author_id uuid not null references users,
  kind text not null check (kind in ('photo', 'video')),
  media_key uuid not null,
  thumb_key uuid not null,
  width integer,
  height integer,
  duration_sec double precision,
  members_only boolean not null,
  created_at timestamptz(3) not null default now()
);
create index on room_media (room_id, created_at, id);
create index on room_media (author_id);

-- Deleted accounts whose likes and comments are hidden but not yet removed.
create table pending_purges (
  user_id uuid primary key references users
);
