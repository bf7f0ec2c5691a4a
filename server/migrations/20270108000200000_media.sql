create table media (
  key uuid primary key,
  owner_id uuid references users,
  kind text not null check (kind in ('image', 'video', 'audio', 'file')),
  content_type text not null,
  sealed_name bytea not null,
  wrapped_key bytea not null,
  size integer not null,
  received integer not null default 0,
  -- The upload's unfinished segment, encrypted. It commits with `received`.
  tail bytea,
  attached_type text check (attached_type in ('edit', 'post', 'avatar', 'room_media', 'message', 'track')),
  attached_id uuid,
  created_at timestamptz(3) not null default now(),
  touched_at timestamptz(3) not null default now(),
  check ((attached_type is null) = (attached_id is null))
);
create index on media (attached_id) where attached_id is not null;
create index on media (owner_id, attached_type);
create index on media (touched_at) where attached_id is null;

create table music_tracks (
  id uuid primary key default gen_random_uuid(),
  slug text not null unique,
  title text not null,
  mood text not null,
  duration_sec double precision not null,
  file_key uuid not null references media,
  bpm double precision,
  beats_ms jsonb not null,
  peaks jsonb not null,
  created_at timestamptz(3) not null default now()
);
