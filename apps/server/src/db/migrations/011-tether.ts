export const tether = [
  `create table tether_sessions (
    event_id uuid not null references events on delete cascade,
    id uuid not null,
    brand text not null,
    link text not null,
    state text not null,
    shots_received integer not null,
    model text,
    battery integer,
    updated_at timestamptz not null,
    primary key (event_id, id)
  )`,
];
