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

  `alter table tether_sessions
    alter column brand drop not null,
    add column key_id uuid references shooter_keys on delete cascade`,
  `create index on tether_sessions (key_id)`,
  `create table shot_gaps (
    event_id uuid not null references events on delete cascade,
    next_name text not null,
    next_byte_size integer not null,
    count integer not null,
    dismissed boolean not null default false,
    created_at timestamptz not null default now(),
    primary key (event_id, next_name, next_byte_size)
  )`,
];
