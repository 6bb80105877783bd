export const pipeline = [
  `alter table photos
    add column stage text not null default 'released',
    add column shown text default 'camera',
    add column finished_sha256 text,
    add column candidates jsonb not null default '[]',
    add column analysed_version integer,
    add column shooter text,
    add column rating integer,
    add column label text,
    add column flagged_reject boolean not null default false`,
  `alter table photo_files
    add column role text not null default 'camera',
    add column key_id uuid,
    add column shooter text,
    add column is_large boolean not null default false,
    add column preview_key text,
    add column thumb_key text,
    add column reading jsonb,
    add column described_version integer,
    add column created_at timestamptz not null default now()`,

  `update photo_files set
    role = case when kind = 'raw' then 'raw' else 'camera' end,
    created_at = updated_at,
    described_version = case when readable then 1 end,
    thumb_key = case when readable then 'events/' || event_id || '/thumbs/' || left(sha256, 32) || '.jpg' end`,
  `update photo_files set thumb_key = photos.thumb_key,
    reading = jsonb_build_object('width', width, 'height', height, 'details', details)
    from photos where photos.id = photo_id and readable and storage_key like '%/' || sha256
      and photos.thumb_key like '%/' || left(sha256, 32) || '.jpg'`,

  // Stamping each photo with a new version would make every device list every event again.
  `alter table photos disable trigger stamp_changed_photo`,
  `update photos set
    files = coalesce((
      select jsonb_agg(file || jsonb_build_object(
        'role', case when file ->> 'kind' = 'raw' then 'raw' else 'camera' end, 'hasPreview', false) order by place)
      from jsonb_array_elements(files) with ordinality listed(file, place)), '[]'),
    stage = case when thumb_key is null then 'announced' else 'released' end,
    analysed_version = case when scores is not null then 1 end,
    shown = case when thumb_key is not null then coalesce((
      select role from photo_files where photo_id = photos.id and storage_key like '%/' || sha256), 'camera') end`,
  `alter table photos enable trigger stamp_changed_photo`,

  `drop index photos_event_id_idx`,
  `create index on photos (event_id)
    where analysis = 'pending' and (shown is not null or files @> '[{"uploadState": "uploaded"}]')`,
  `create index on photos (analysed_version)`,
  `create index on photo_files (described_version)`,
  `create index on photo_files (event_id, exif_time)`,

  // The lock and the notice last as long as the transaction, so a change to many photos needs them only once.
  `create or replace function stamp_photo() returns trigger language plpgsql as $$
  begin
    if current_setting('gallery.stamped_event', true) is distinct from new.event_id::text then
      perform from events where id = new.event_id for no key update;
      perform pg_notify('event_changes', new.event_id::text), set_config('gallery.stamped_event', new.event_id::text, true);
    end if;
    new.version := 1 + coalesce(
      (select version from photos where event_id = new.event_id order by version desc limit 1), 0);
    if tg_op = 'INSERT' then new.created_version := new.version; end if;
    return new;
  end $$`,
];
