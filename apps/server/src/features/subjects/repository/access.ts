import { sql } from 'kysely';
import type { Db } from '../../../db/tables';
import type { SubjectGrant } from '../access';
import type { Removal } from '../tables';

/** The private links, client links and remembered matches of these subjects and of all that were merged into them, ended ones included. */
export async function findGrants(
  db: Db,
  eventId: string,
  subjectIds: string[],
): Promise<(SubjectGrant & { isMatch: boolean })[]> {
  const { rows } = await sql<SubjectGrant & { isMatch: boolean }>`
    with recursive family as (
      select unnest(${subjectIds}::uuid[]) as id
      union select subjects.id from subjects join family on family.id = subjects.merged_into)
    select subject_id, access_epoch, false as is_match from subject_links where subject_id in (select id from family)
    union select (held ->> 'subjectId')::uuid, (held ->> 'accessEpoch')::integer, false
      from client_links, jsonb_array_elements(grants) held
      where event_id = ${eventId} and jsonb_typeof(grants) = 'array' and (held ->> 'subjectId')::uuid in (select id from family)
    union select cluster_id, access_epoch, true from guest_matches where cluster_id in (select id from family)`.execute(
    db,
  );
  return rows;
}

/** Subjects that were merged into this one, and of which it no longer holds a face. */
export async function findPartsWithoutFaces(db: Db, subjectId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    with recursive parts as (
      select id from subjects where merged_into = ${subjectId}
      union select subjects.id from subjects join parts on parts.id = subjects.merged_into)
    select id from parts
    where not exists (select from faces where subject_id = ${subjectId} and came_with = parts.id)`.execute(db);
  return rows.map(({ id }) => id);
}

export async function findRemoval(db: Db, subjectId: string): Promise<Removal | null> {
  const subject = db.selectFrom('subjects').select('beforeRemoval').where('id', '=', subjectId);
  return (await subject.executeTakeFirstOrThrow()).beforeRemoval;
}
