export const accounts = [
  `create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    email_verified boolean not null default false,
    password_hash text,
    display_name text not null,
    plan text not null default 'free',
    premium_until timestamptz,
    created_at timestamptz not null default now()
  )`,
  `create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    generation integer not null default 0,
    received boolean not null default false,
    renewed_at timestamptz not null default now()
  )`,
  `create index on sessions (user_id)`,
  `create table identities (
    issuer text not null,
    subject text not null,
    user_id uuid not null references users on delete cascade,
    primary key (issuer, subject)
  )`,
  `create index on identities (user_id)`,
  `create table invitations (
    email_hash text primary key,
    is_first boolean not null default false
  )`,
];
