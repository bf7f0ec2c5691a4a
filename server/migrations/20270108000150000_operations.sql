-- One value sealed with ENCRYPTION_KEY, so that a server with another key stops before it writes anything.
create table key_check (
  is_only boolean primary key default true check (is_only),
  sealed bytea not null
);

create table worker_heartbeats (
  pool_id text primary key,
  beat_at timestamptz not null default now()
);

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  target_type text not null check (target_type in ('post', 'comment', 'user', 'room')),
  target_id uuid not null,
  reason text not null,
  created_at timestamptz(3) not null default now(),
  unique (target_id, reporter_id)
);
