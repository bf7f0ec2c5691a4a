-- Times keep milliseconds only, so that a page cursor survives a trip through JavaScript.
create table users (
  id uuid primary key default gen_random_uuid(),
  handle text unique check (handle = lower(handle)),
  display_name text not null,
  bio text not null default '',
  avatar_key uuid,
  dm_policy text not null default 'friends' check (dm_policy in ('everyone', 'friends')),
  created_at timestamptz(3) not null default now(),
  deleted_at timestamptz(3),
  check (handle is not null or deleted_at is not null)
);

create table recovery_credentials (
  user_id uuid primary key references users,
  phrase_hash bytea not null unique,
  created_at timestamptz(3) not null default now()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash bytea not null unique,
  created_at timestamptz(3) not null default now()
);
create index on sessions (user_id);
