export const guests = [
  `create table guest_matches (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references events on delete cascade,
    cluster_id uuid references subjects on delete set null,
    access_epoch integer not null default 0,
    created_at timestamptz not null default now()
  )`,
  `create index on guest_matches (event_id)`,
  `create index on guest_matches (cluster_id)`,
  `create table subject_links (
    slug text primary key,
    event_id uuid not null references events on delete cascade,
    subject_id uuid not null references subjects on delete cascade,
    access_epoch integer not null,
    unique (subject_id, access_epoch)
  )`,
  `create index on subject_links (event_id)`,
];
