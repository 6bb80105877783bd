export const progress = [
  `create table job_progress (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references events on delete cascade,
    kind text not null,
    state text not null default 'running',
    total integer not null,
    done integer not null default 0,
    failures jsonb not null default '[]',
    created_at timestamptz not null default now()
  )`,
  `create index on job_progress (event_id)`,
];
