export const branding = [
  `create table brandings (
    event_id uuid primary key references events on delete cascade,
    settings jsonb not null
  )`,
  `create table domains (
    event_id uuid primary key references events on delete cascade,
    hostname text not null,
    state text not null default 'pending',
    check_until timestamptz not null,
    checked_at timestamptz,
    problem text
  )`,
  `create index on domains (hostname)`,
  // Unproven claims may overlap, or anyone could keep a name from its owner by asking first.
  `create unique index on domains (hostname) where state = 'verified'`,
];
