export const clients = [
  `create table client_links (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references events on delete cascade,
    slug text not null unique,
    name text not null,
    grants jsonb,
    full_size boolean not null default false,
    pick_limit integer,
    version integer not null default 0,
    sent_at timestamptz,
    unseen boolean not null default false,
    book_id uuid,
    created_at timestamptz not null default now()
  )`,
  `create index on client_links (event_id)`,
  `create table client_picks (
    link_id uuid not null references client_links on delete cascade,
    photo_id uuid not null references photos on delete cascade,
    picked boolean not null default false,
    note text not null default '',
    primary key (link_id, photo_id)
  )`,
  `create index on client_picks (photo_id)`,

  `create table guest_copies (
    key text primary key,
    event_id uuid not null references events on delete cascade,
    bytes bigint not null,
    made_at timestamptz not null default now()
  )`,
  `create index on guest_copies (event_id)`,
  // Earlier copies were not listed, and are never read again. Each event's folder of them is the first to go.
  `insert into guest_copies (key, event_id, bytes, made_at)
    select 'events/' || id || '/guest/', id, 0, 'epoch' from events`,
];
