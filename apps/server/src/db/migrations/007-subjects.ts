export const subjects = [
  `create table face_indexes (
    event_id uuid primary key references events on delete cascade,
    revision integer not null default 1,
    generation integer not null default 0,
    last_number integer not null default 0
  )`,

  `create table subjects (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references events on delete cascade,
    number integer not null,
    name text,
    hidden boolean not null default false,
    curated boolean not null default false,
    cover_photo_id uuid,
    access_epoch integer not null default 0,
    merged_into uuid references subjects on delete cascade,
    merged_at_epoch integer,
    looks bytea,
    model text,
    revision integer not null,
    unique (event_id, number)
  )`,
  `create index on subjects (event_id, revision)`,
  `create index on subjects (merged_into) where merged_into is not null`,

  // The unique pair is the rule that two faces in one photo are never one subject.
  `create table faces (
    id uuid primary key default gen_random_uuid(),
    event_id uuid not null references events on delete cascade,
    photo_id uuid not null references photos on delete cascade,
    subject_id uuid references subjects on delete set null,
    box jsonb,
    quality double precision not null default 0,
    appeal double precision not null default 0,
    embedding bytea,
    model text,
    confirmed boolean not null default false,
    erased boolean not null default false,
    revision integer not null,
    unique (subject_id, photo_id)
  )`,
  `create index on faces (event_id, revision)`,
  `create index on faces (photo_id)`,

  `create table face_rejections (
    face_id uuid not null references faces on delete cascade,
    subject_id uuid not null references subjects on delete cascade,
    primary key (face_id, subject_id)
  )`,
  `create index on face_rejections (subject_id)`,

  `create table face_scans (
    photo_id uuid primary key references photos on delete cascade,
    event_id uuid not null references events on delete cascade,
    model text
  )`,
  `create index on face_scans (event_id)`,
];
