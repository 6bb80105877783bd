import { PASSER_BY_APPEAL } from '@gallery/vision';
import { type Insertable, sql, type Updateable } from 'kysely';
import { anyOf } from '../../../db/any-of';
import type { Db, Tx } from '../../../db/tables';
import { captureOrder } from '../../photos/order';
import type { MergedPart, SubjectRow, SubjectsTable } from '../tables';

export type SubjectPair = [string, string];

export function findSubject(db: Db, eventId: string, id: string): Promise<SubjectRow | undefined> {
  return db
    .selectFrom('subjects')
    .select(['id', 'eventId', 'number', 'name', 'hidden', 'curated', 'coverPhotoId', 'model', 'revision'])
    .select(['accessEpoch', 'earlierEpochs', 'mergedInto', 'mergedAtEpoch', 'hiddenWith', 'takenFrom'])
    .where((eb) => eb.and({ id, eventId }))
    .executeTakeFirst();
}

export async function findMergedParts(db: Db, id: string): Promise<MergedPart[] | null> {
  const subject = db.selectFrom('subjects').select('beforeMerge').where('id', '=', id);
  return (await subject.executeTakeFirstOrThrow()).beforeMerge;
}

/** The subject itself, or the one that it has been merged into. */
export async function findCurrentSubject(db: Db, eventId: string, id: string): Promise<SubjectRow | undefined> {
  const subject = await findSubject(db, eventId, id);
  return subject?.mergedInto ? findCurrentSubject(db, eventId, subject.mergedInto) : subject;
}

export type MarkedSubject = Pick<SubjectRow, 'id' | 'hidden' | 'hiddenWith' | 'takenFrom'>;

/** The few that matching treats apart: hidden ones, and strays that the photographer has not since vouched for. */
export async function findMarkedSubjects(db: Db, eventId: string): Promise<MarkedSubject[]> {
  const { rows } = await sql<MarkedSubject>`
    select id, hidden, hidden_with, case when name is null and not curated then taken_from end as taken_from
    from subjects where event_id = ${eventId} and (hidden or taken_from is not null) and merged_into is null`.execute(
    db,
  );
  return rows;
}

/** After a merge, what was said of one subject holds for the other. */
export async function moveMarks(tx: Tx, eventId: string, fromId: string, intoId: string): Promise<void> {
  await sql`
    update subjects set
      hidden_with = case when hidden_with = ${fromId} then nullif(${intoId}, id) else hidden_with end,
      taken_from = case when taken_from = ${fromId} then nullif(${intoId}, id) else taken_from end
    where event_id = ${eventId} and ${fromId} in (hidden_with, taken_from)`.execute(tx);
}

export async function insertSubject(tx: Tx, subject: Insertable<SubjectsTable>): Promise<string> {
  return (await tx.insertInto('subjects').values(subject).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateSubject(tx: Tx, id: string, changes: Updateable<SubjectsTable>): Promise<void> {
  await tx.updateTable('subjects').set(changes).where('id', '=', id).execute();
}

export async function deleteSubject(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('subjects').where('id', '=', id).execute();
}

/** Ends the links and remembered matches of one subject, or of all in an event. */
export async function endAccess(tx: Tx, column: 'id' | 'eventId', value: string): Promise<void> {
  await tx
    .updateTable('subjects')
    .set({ accessEpoch: sql`access_epoch + 1`, earlierEpochs: [], beforeRemoval: null })
    .where(column, '=', value)
    .execute();
}

/** The pairs that may be one person: never in a photo together, and never told apart by the photographer. */
export async function pairsNotKeptApart<Pair extends SubjectPair>(db: Db, pairs: Pair[]): Promise<Pair[]> {
  if (pairs.length === 0) return [];
  const { rows } = await sql<{ position: number }>`
    select position::integer
    from unnest(${pairs.map(([a]) => a)}::uuid[], ${pairs.map(([, b]) => b)}::uuid[]) with ordinality pair (a, b, position)
    where not exists (
        select from faces one join faces other on other.photo_id = one.photo_id
        where one.subject_id = a and other.subject_id = b)
      and not exists (select from face_rejections r join faces f on f.id = r.face_id where r.subject_id = a and f.subject_id = b)
      and not exists (select from face_rejections r join faces f on f.id = r.face_id where r.subject_id = b and f.subject_id = a)
    order by position`.execute(db);
  return rows.map(({ position }) => pairs[position - 1]!);
}

/** The name of a photo that shows the faces of two of these subjects. */
export async function findSharedPhotoName(db: Db, subjectIds: string[]): Promise<string | undefined> {
  const shared = await db
    .selectFrom('faces')
    .innerJoin('photos', 'photos.id', 'faces.photoId')
    .select('photos.cameraFileName')
    .where('subjectId', '=', anyOf(subjectIds))
    .where('box', 'is not', null)
    .where('photos.deleted', '=', false)
    .groupBy('photos.id')
    .having(sql`count(*)`, '>', 1)
    .limit(1)
    .executeTakeFirst();
  return shared?.cameraFileName;
}

export type SubjectSummary = Pick<
  SubjectRow,
  'id' | 'eventId' | 'number' | 'name' | 'hidden' | 'hiddenWith' | 'model'
> & {
  inBackground: boolean;
  photoIds: string[];
  keptCount: number;
  coverFaceId: string | null;
  coverPhotoId: string | null;
};

/** Every subject that has a photo, or else the one asked for. */
export async function summariseSubjects(db: Db, eventId: string, subjectId?: string): Promise<SubjectSummary[]> {
  const { rows } = await sql<SubjectSummary>`
    select s.id, s.event_id, s.number, s.name, s.hidden, s.hidden_with, s.model, own.*,
      s.name is null and not s.curated and json_array_length(own.photo_ids) = 1
        and (select appeal from faces where id = own.cover_face_id) < ${PASSER_BY_APPEAL}::float as in_background,
      (select photo_id from faces where id = own.cover_face_id) as cover_photo_id
    from subjects s, lateral (
      select coalesce(json_agg(photos.id order by ${captureOrder()}), '[]') as photo_ids,
        count(*) filter (where cull_state = 'kept') as kept_count,
        (array_agg(f.id order by
          photos.id is not distinct from s.cover_photo_id desc, f.box is null, cull_state = 'kept' desc, f.appeal desc, f.id
        ))[1] as cover_face_id
      from faces f join photos on photos.id = f.photo_id
      where f.subject_id = s.id and not deleted) own
    where s.event_id = ${eventId} and ${subjectId ? sql`s.id = ${subjectId}` : sql`own.cover_face_id is not null`}
    order by s.number`.execute(db);
  return rows;
}

/** Those that have a photo that is not deleted. */
export async function subjectsWithPhotos(db: Db, subjectIds: string[]): Promise<Set<string>> {
  const subjects = await db
    .selectFrom('subjects')
    .select('id')
    .where('id', '=', anyOf(subjectIds))
    .where(
      sql<boolean>`exists (
        select from faces join photos on photos.id = photo_id where subject_id = subjects.id and not deleted)`,
    )
    .execute();
  return new Set(subjects.map(({ id }) => id));
}
