export const accounts = [
  `create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    password_hash text,
    display_name text not null,
    plan text not null default 'free',
    premium_until timestamptz,
    created_at timestamptz not null default now()
  )`,
  `create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    refresh_hash text not null unique,
    expires_at timestamptz not null
  )`,
  `create index on sessions (user_id)`,
];
