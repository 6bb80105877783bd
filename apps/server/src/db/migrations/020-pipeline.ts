export const pipeline = [
  `alter table photos
    add column stage text not null default 'released',
    add column shown text default 'camera',
    add column export_key text,
    add column finished_sha256 text,
    add column candidates jsonb not null default '[]',
    add column analysed_version integer not null default 1,
    add column shooter text,
    add column rating integer,
    add column label text,
    add column flagged_reject boolean not null default false`,
  `alter table photo_files
    add column role text not null default 'camera',
    add column key_id uuid,
    add column shooter text,
    add column preview_key text,
    add column reading jsonb,
    add column fingerprint bytea,
    add column described_version integer not null default 0,
    add column crashes integer not null default 0,
    add column created_at timestamptz not null default now()`,
  `update photo_files set role = case when kind = 'raw' then 'raw' else 'camera' end, created_at = updated_at`,
  `create index on photo_files (event_id, exif_time)`,

  // Stamping each photo with a new version would make every device list every event again.
  `alter table photos disable trigger stamp_changed_photo`,
  `update photos set
    files = coalesce((
      select jsonb_agg(file || jsonb_build_object(
        'role', case when file ->> 'kind' = 'raw' then 'raw' else 'camera' end, 'hasPreview', false) order by place)
      from jsonb_array_elements(files) with ordinality listed(file, place)), '[]'),
    stage = case when thumb_key is null then 'announced' else 'released' end,
    export_key = case when thumb_key is not null then storage_key end,
    shown = case when thumb_key is not null then coalesce((
      select role from photo_files where photo_id = photos.id and storage_key like '%/' || sha256), 'camera') end`,
  `alter table photos enable trigger stamp_changed_photo`,
  `create index on photos (event_id) where analysis = 'pending' and shown is not null`,
];
