export const namedBooks = [
  `create table books (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references events on delete cascade,
    name text,
    subject_ids jsonb not null default '[]',
    client_link_id uuid unique,
    picks jsonb not null,
    notes jsonb not null default '{}',
    created_at timestamptz not null default clock_timestamp()
  )`,
  `create index on books (event_id)`,
  `insert into books (event_id, subject_ids, picks)
    select event_id, to_jsonb(string_to_array(subjects, ',')), picks || '{"locked": [], "order": null}'
    from book_picks order by subjects`,
  `drop table book_picks`,
];
