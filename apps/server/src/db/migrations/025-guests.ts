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
    book_id uuid references books on delete set null,
    created_at timestamptz not null default now()
  )`,
  `create index on client_links (event_id)`,
  `create index on client_links (book_id)`,
  `create table client_picks (
    link_id uuid not null references client_links on delete cascade,
    photo_id uuid not null references photos on delete cascade,
    picked boolean not null default false,
    note text not null default '',
    primary key (link_id, photo_id)
  )`,
  `create index on client_picks (photo_id)`,

  // A photo that turns out to be half or a version of another hands on its hearts, notes, places in books and the cover.
  `create function follow_merged_photo() returns trigger language plpgsql as $$
  declare
    gone text := new.id;
    heir text := new.merged_into;
  begin
    with moved as (delete from client_picks where photo_id = new.id returning *)
    insert into client_picks as held (link_id, photo_id, picked, note)
      select link_id, new.merged_into, picked, note from moved
      on conflict (link_id, photo_id)
      do update set picked = held.picked or excluded.picked, note = trim(held.note || ' ' || excluded.note);
    update books set
      picks = replace(jsonb_set(picks, '{dropped}', (picks -> 'dropped') - heir)::text, gone, heir)::jsonb,
      notes = replace(notes::text, gone, heir)::jsonb
      where event_id = new.event_id and picks -> 'picked' ? gone;
    update brandings set settings = jsonb_set(settings, '{coverPhotoId}', to_jsonb(heir))
      where event_id = new.event_id and settings ->> 'coverPhotoId' = gone;
    return null;
  end $$`,
  `create trigger follow_merged_photo after update of merged_into on photos
    for each row when (new.merged_into <> new.id) execute function follow_merged_photo()`,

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
