export const books = [
  `create table book_picks (
    event_id uuid not null references events on delete cascade,
    subjects text not null,
    picks jsonb not null,
    primary key (event_id, subjects)
  )`,

  `create table exports (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references events on delete cascade,
    scope jsonb not null,
    format text not null,
    progress jsonb not null,
    updated_at timestamptz not null default now()
  )`,
  `create index on exports (event_id)`,
];
