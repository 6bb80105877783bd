import type { Embedder } from '@gallery/vision';
import { sql } from 'kysely';
import type { Db, Tx } from '../../../db/tables';
import type { FaceRow, IndexState, SubjectRow } from '../tables';

export function findIndexState(db: Db, eventId: string): Promise<IndexState | undefined> {
  return db.selectFrom('faceIndexes').selectAll().where('eventId', '=', eventId).executeTakeFirst();
}

export function nextRevision(tx: Tx, eventId: string, embedder: Embedder): Promise<IndexState> {
  const embedders = JSON.stringify({ [embedder.version]: embedder });
  return tx
    .insertInto('faceIndexes')
    .values({ eventId, embedders })
    .onConflict((conflict) =>
      conflict.column('eventId').doUpdateSet({
        revision: sql`face_indexes.revision + 1`,
        embedders: sql`face_indexes.embedders || excluded.embedders`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function nextGeneration(tx: Tx, eventId: string): Promise<void> {
  await tx
    .updateTable('faceIndexes')
    .set({ generation: sql`generation + 1` })
    .where('eventId', '=', eventId)
    .execute();
}

export async function recordErasure(tx: Tx, eventId: string, erasure: number): Promise<void> {
  await tx
    .updateTable('faceIndexes')
    .set({ erasures: sql`erasures || ${erasure}::integer`, generation: sql`generation + 1` })
    .where('eventId', '=', eventId)
    .execute();
}

/** The models of the event's subjects, other than this one. */
export async function modelsInUse(db: Db, eventId: string, except: string): Promise<string[]> {
  const others = db.selectFrom('subjects').where('eventId', '=', eventId).where('model', '<>', except);
  return (await others.select('model').distinct().execute()).map(({ model }) => model!);
}

export async function nextSubjectNumber(tx: Tx, eventId: string): Promise<number> {
  const { lastNumber } = await tx
    .updateTable('faceIndexes')
    .set({ lastNumber: sql`last_number + 1` })
    .where('eventId', '=', eventId)
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber;
}

export function subjectsChangedSince(
  db: Db,
  eventId: string,
  revision: number,
): Promise<(Pick<SubjectRow, 'id' | 'model'> & { looks: Uint8Array | null })[]> {
  return db
    .selectFrom('subjects')
    .select(['id', 'looks', 'model'])
    .where('eventId', '=', eventId)
    .where('revision', '>', revision)
    .execute();
}

/** `embedding` is given only for faces without a subject. From revision 0, the others are left out. */
export function looseFacesChangedSince(
  db: Db,
  eventId: string,
  revision: number,
): Promise<Pick<FaceRow, 'id' | 'embedding' | 'model'>[]> {
  return db
    .selectFrom('faces')
    .select(['id', 'model', sql<Uint8Array | null>`case when subject_id is null then embedding end`.as('embedding')])
    .where('eventId', '=', eventId)
    .where('revision', '>', revision)
    .$if(revision === 0, (query) => query.where('subjectId', 'is', null))
    .execute();
}

/** Of the subjects that have looks, and of the faces that have an embedding but no subject. */
export async function idsWithFaceData(db: Db, eventId: string): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select id from subjects where event_id = ${eventId} and looks is not null union all
    select id from faces where event_id = ${eventId} and subject_id is null and embedding is not null`.execute(db);
  return new Set(rows.map(({ id }) => id));
}
