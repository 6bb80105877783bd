export const subjectsKeptOut = [
  `alter table face_indexes
    add column erasures integer[] not null default '{}',
    add column embedders jsonb not null default '{}'`,
  `alter table subjects
    add column hidden_with uuid,
    add column taken_from uuid,
    add column before_removal jsonb`,
  `alter table faces
    add column appearance bytea,
    add column inferred boolean not null default false,
    add column came_with uuid,
    add column erasure integer,
    add column erased_from text`,
  `alter table face_scans
    add column version integer not null default 0,
    add column source_key text,
    add column refined boolean not null default false`,
  `create index on face_scans (event_id) where not refined`,
  `create index on subjects (event_id) where hidden or taken_from is not null`,

  // One person's faces were erased at one revision.
  `update faces set erasure = revision where erased`,
  `update face_indexes set erasures = array(
    select distinct erasure from faces where event_id = face_indexes.event_id and erased order by erasure)`,
  `update face_scans set source_key = photos.storage_key from photos where photos.id = photo_id`,
  `update faces set came_with = (part ->> 'id')::uuid
    from subjects, jsonb_array_elements(before_merge) part, jsonb_array_elements_text(part -> 'faceIds') face_id
    where jsonb_typeof(before_merge) = 'array' and faces.id = face_id::uuid and part ->> 'id' <> subjects.id::text`,
  // "Not this person" barred the face from one subject. "Different people" barred both ways.
  `update subjects set taken_from = r.subject_id
    from faces f join face_rejections r on r.face_id = f.id
    where f.subject_id = subjects.id and not subjects.curated and not exists (
      select from face_rejections back join faces other on other.id = back.face_id
      where back.subject_id = subjects.id and other.subject_id = r.subject_id)`,
];
