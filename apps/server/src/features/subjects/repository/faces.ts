import type { FaceBox } from '@gallery/contract';
import { type Insertable, sql, type Updateable } from 'kysely';
import { anyOf } from '../../../db/any-of';
import type { Db, Tx } from '../../../db/tables';
import { captureOrder } from '../../photos/order';
import type { FaceRow, FacesTable } from '../tables';
import { NO_MODEL } from './scans';

type FaceKey = 'id' | 'photoId' | 'subjectId';

export type ListedFace = Pick<FaceRow, 'id' | 'photoId' | 'subjectId' | 'box'>;

export const idsOf = (faces: { id: string }[]): string[] => faces.map(({ id }) => id);

/** What is left of an erased face, beside its box. */
export const ERASED = {
  subjectId: null,
  embedding: null,
  appearance: null,
  model: null,
  cameWith: null,
  quality: 0,
  appeal: 0,
  confirmed: false,
  erased: true,
} as const;

/** Oldest first. */
export function findFaces(db: Db, column: FaceKey, values: string[]): Promise<FaceRow[]> {
  return db.selectFrom('faces').selectAll().where(column, '=', anyOf(values)).orderBy('revision').execute();
}

/** Those of the subjects that have only poor faces, and so no looks. */
export function findFacesWithoutLooks(db: Db, eventId: string): Promise<FaceRow[]> {
  const subjects = db.selectFrom('subjects').select('id').where('eventId', '=', eventId).where('looks', 'is', null);
  return db.selectFrom('faces').selectAll().where('subjectId', 'in', subjects).execute();
}

/** Without their embeddings, which come to megabytes for a bride. */
export function listFaces(db: Db, column: FaceKey, values: string[]): Promise<ListedFace[]> {
  return db
    .selectFrom('faces')
    .select(['id', 'photoId', 'subjectId', 'box'])
    .where(column, '=', anyOf(values))
    .execute();
}

export async function insertFaces(tx: Tx, faces: Insertable<FacesTable>[]): Promise<void> {
  if (faces.length > 0) await tx.insertInto('faces').values(faces).execute();
}

export async function updateFaces(tx: Tx, ids: string[], changes: Updateable<FacesTable>): Promise<void> {
  if (ids.length > 0) await tx.updateTable('faces').set(changes).where('id', '=', anyOf(ids)).execute();
}

export async function deleteFaces(tx: Tx, ids: string[]): Promise<void> {
  if (ids.length > 0) await tx.deleteFrom('faces').where('id', '=', anyOf(ids)).execute();
}

/** Leaves them without a subject. A photo that was added without a face has nothing else to keep. */
export async function releaseFaces(tx: Tx, ids: string[], revision: number): Promise<void> {
  if (ids.length === 0) return;
  await tx.deleteFrom('faces').where('id', '=', anyOf(ids)).where('box', 'is', null).execute();
  await updateFaces(tx, ids, { subjectId: null, confirmed: false, inferred: false, cameWith: null, revision });
}

export async function assignFaces(tx: Tx, subjectOfFace: Map<string, string>, revision: number): Promise<void> {
  if (subjectOfFace.size === 0) return;
  await sql`
    update faces set subject_id = placed.subject_id, revision = ${revision}
    from unnest(${[...subjectOfFace.keys()]}::uuid[], ${[...subjectOfFace.values()]}::uuid[]) placed (id, subject_id)
    where faces.id = placed.id`.execute(tx);
}

/** Where both are in one photo, the better face stays and the other is let go. Rejections follow the merge. */
export async function moveAllFaces(tx: Tx, fromId: string, intoId: string, revision: number): Promise<void> {
  const { rows: outranked } = await sql<{ id: string }>`
    select case when (a.box is not null, a.quality, a.id) < (b.box is not null, b.quality, b.id) then a.id else b.id end as id
    from faces a join faces b using (photo_id) where a.subject_id = ${fromId} and b.subject_id = ${intoId}`.execute(tx);
  await releaseFaces(tx, idsOf(outranked), revision);
  await tx
    .updateTable('faces')
    .set({ subjectId: intoId, cameWith: sql`coalesce(came_with, subject_id)` })
    .where('subjectId', '=', fromId)
    .execute();
  await sql`
    insert into face_rejections select face_id, ${intoId}::uuid from face_rejections where subject_id = ${fromId}
    on conflict do nothing`.execute(tx);
  await forgetOwnRejections(tx, intoId);
}

export async function rejectFaces(tx: Tx, faceIds: string[], subjectId: string): Promise<void> {
  await sql`insert into face_rejections select unnest(${faceIds}::uuid[]), ${subjectId}::uuid on conflict do nothing`.execute(
    tx,
  );
}

/** The photographer's latest word holds: a face that they put in a subject is no longer barred from it. */
export async function forgetOwnRejections(tx: Tx, subjectId: string): Promise<void> {
  await sql`
    delete from face_rejections r using faces f
    where f.id = r.face_id and r.subject_id = ${subjectId} and f.subject_id = ${subjectId}`.execute(tx);
}

export function findRejections(db: Db, faceIds: string[]): Promise<{ faceId: string; subjectId: string }[]> {
  return db.selectFrom('faceRejections').selectAll().where('faceId', '=', anyOf(faceIds)).execute();
}

export type ShownFace = Pick<FaceRow, 'id' | 'photoId' | 'subjectId' | 'box' | 'confirmed'> & {
  name: string | null;
  number: number | null;
  hidden: boolean | null;
  deleted: boolean;
};

/** In the photos' time order, then from left to right. */
export function showFaces(db: Db, column: FaceKey, values: string[]): Promise<ShownFace[]> {
  return db
    .selectFrom('faces')
    .innerJoin('photos', 'photos.id', 'faces.photoId')
    .leftJoin('subjects', 'subjects.id', 'faces.subjectId')
    .select(['faces.id', 'photoId', 'subjectId', 'box', 'confirmed', 'name', 'number', 'subjects.hidden', 'deleted'])
    .where(`faces.${column}`, '=', anyOf(values))
    .where('erased', '=', false)
    .orderBy(captureOrder())
    .orderBy(sql`box -> 'x'`)
    .execute();
}

export function findFaceToCrop(
  db: Db,
  id: string,
): Promise<{ box: FaceBox | null; previewKey: string | null } | undefined> {
  return db
    .selectFrom('faces')
    .innerJoin('photos', 'photos.id', 'faces.photoId')
    .select(['box', 'previewKey'])
    .where('faces.id', '=', id)
    .where('erased', '=', false)
    .executeTakeFirst();
}

export interface ErasedFace {
  box: FaceBox;
  sourceKey: string;
}

/** The largest first. */
export async function findErasedFaces(db: Db, eventId: string, erasure: number, limit: number): Promise<ErasedFace[]> {
  const { rows } = await sql<ErasedFace>`
    select box, coalesce(erased_from, storage_key) as source_key from faces join photos on photos.id = photo_id
    where faces.event_id = ${eventId} and erasure = ${erasure}
    order by (box ->> 'width')::float desc, faces.id limit ${limit}`.execute(db);
  return rows;
}

/**
 * The photo shows another framing from now on. Erased faces stay with the file that they were found in. Without
 * `keepBoxes` nothing is about to find the others again, so their subjects keep the photo without a face.
 */
export async function leaveFraming(tx: Tx, photoId: string, { keepBoxes }: { keepBoxes: boolean }): Promise<void> {
  await sql`
    update faces set erased_from = coalesce(
      (select source_key from face_scans where photo_id = ${photoId}), (select storage_key from photos where id = ${photoId}))
    where photo_id = ${photoId} and erased and erased_from is null`.execute(tx);
  if (keepBoxes) return;
  await sql`update face_scans set model = ${NO_MODEL} where photo_id = ${photoId} and model is not null`.execute(tx);
  await sql`delete from faces where photo_id = ${photoId} and subject_id is null and not erased`.execute(tx);
  await sql`update faces set box = null where photo_id = ${photoId} and not erased`.execute(tx);
}

/** Whether any of these subjects has a face that this model has not seen, as during a re-index. */
export async function awaitsModel(db: Db, subjectIds: string[], model: string): Promise<boolean> {
  const face = await db
    .selectFrom('faces')
    .select('id')
    .where('subjectId', '=', anyOf(subjectIds))
    .where('box', 'is not', null)
    .where('model', 'is distinct from', model)
    .limit(1)
    .executeTakeFirst();
  return face !== undefined;
}
