export const photos = [
  `create table photos (
    id uuid primary key,
    event_id uuid not null references events on delete cascade,
    version integer not null default 0,
    created_version integer not null default 0,
    camera_file_name text not null,
    camera_id text,
    camera_time timestamptz not null,
    captured_at timestamptz not null,
    details jsonb,
    width integer not null default 0,
    height integer not null default 0,
    storage_key text not null,
    files jsonb not null default '[]',
    upload_state text not null default 'queued',
    upload_attempts integer not null default 0,
    analysis text not null default 'pending',
    analysis_error text,
    scores jsonb,
    cull_state text not null default 'pending',
    cull_reason text,
    cull_score double precision not null default 0,
    user_override boolean not null default false,
    burst_id uuid,
    thumb_key text,
    preview_key text,
    current_edit_id uuid,
    edit_thumb_key text,
    edit_preview_key text,
    edit_output_key text,
    hidden boolean not null default false,
    deleted boolean not null default false,
    merged_into uuid
  )`,
  `create unique index on photos (event_id, version)`,
  `create index on photos (event_id, captured_at, id)`,
  `create index on photos (event_id) where analysis = 'pending' and files @> '[{"uploadState": "uploaded"}]'`,

  // The event's row lock is held until commit, so versions become visible in order and a cursor misses nothing.
  `create function stamp_photo() returns trigger language plpgsql as $$
  begin
    perform from events where id = new.event_id for no key update;
    new.version := 1 + coalesce(
      (select version from photos where event_id = new.event_id order by version desc limit 1), 0);
    if tg_op = 'INSERT' then new.created_version := new.version; end if;
    perform pg_notify('event_changes', new.event_id::text);
    return new;
  end $$`,
  `create trigger stamp_new_photo before insert on photos
    for each row when (new.version = 0) execute function stamp_photo()`,
  `create trigger stamp_changed_photo before update on photos
    for each row when (old.* is distinct from new.*) execute function stamp_photo()`,

  `create table photo_files (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references events on delete cascade,
    photo_id uuid not null references photos on delete cascade,
    sha256 text not null,
    byte_size bigint not null,
    name text not null,
    stem text not null,
    kind text not null,
    reported_at timestamptz not null,
    readable boolean,
    exif_time timestamptz,
    camera_id text,
    upload_state text not null default 'queued',
    attempts integer not null default 0,
    error text,
    pieces jsonb not null default '[]',
    updated_at timestamptz not null default now(),
    unique (event_id, sha256)
  )`,
  `create index on photo_files (photo_id)`,
  `create index on photo_files (event_id, stem, (kind = 'raw'))`,
  `create index on photo_files (updated_at) where upload_state <> 'uploaded'`,

  `create table clock_offsets (
    event_id uuid not null references events on delete cascade,
    camera_id text not null,
    offset_ms bigint not null,
    primary key (event_id, camera_id)
  )`,
];
