export const culling = [
  `create table cull_frames (
    photo_id uuid primary key references photos on delete cascade,
    event_id uuid not null references events on delete cascade,
    camera_id text not null,
    camera_time timestamptz not null,
    tie_break text collate "C" not null,
    lead_id uuid not null,
    pipeline_version integer not null,
    signature bytea not null,
    evidence jsonb not null
  )`,
  `create index on cull_frames (event_id, camera_id, camera_time, tie_break)`,
  `create index on cull_frames (lead_id)`,

  `create table cull_settings (
    photo_id uuid primary key references photos on delete cascade,
    event_id uuid not null references events on delete cascade,
    sensitivity text not null,
    run_id uuid,
    picked boolean not null default false
  )`,
  `create index on cull_settings (event_id)`,
];
