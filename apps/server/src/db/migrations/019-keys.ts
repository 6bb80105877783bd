export const keys = [
  `create table shooter_keys (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references events on delete cascade,
    name text not null,
    key_hash text not null unique,
    ftp_user text not null unique,
    ftp_password_hash text not null,
    created_at timestamptz not null default now(),
    revoked_at timestamptz
  )`,
  `create index on shooter_keys (event_id)`,
];
