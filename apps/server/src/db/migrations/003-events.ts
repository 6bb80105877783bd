export const events = [
  `create table events (
    id uuid primary key default gen_random_uuid(),
    owner_id uuid not null references users on delete cascade,
    name text not null,
    date text not null,
    time_zone text not null,
    sensitivity text not null,
    auto_cull boolean not null default true,
    face_matching boolean not null default true,
    gallery_state text not null default 'draft',
    share_slug text not null unique,
    password_hash text,
    guest_epoch integer not null default 0,
    created_at timestamptz not null default now()
  )`,
  `create index on events (owner_id)`,
];
