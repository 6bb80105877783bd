import { sql } from 'kysely';
import type { Db, Tx } from '../../../db/tables';
import { nextGeneration } from './index-state';

/** In place of a model once matching was switched off: unlike an expired photo, this one is indexed again. */
const NO_MODEL = '';

export interface PhotoToScan {
  id: string;
  storageKey: string;
}

export async function recordScan(tx: Tx, eventId: string, photoId: string, model: string): Promise<void> {
  const sourceKey = tx.selectFrom('photos').select('storageKey').where('id', '=', photoId);
  await tx
    .insertInto('faceScans')
    .values({ eventId, photoId, model, sourceKey })
    .onConflict((conflict) => conflict.column('photoId').doUpdateSet({ model, sourceKey }))
    .execute();
}

/** Analysed photos that this model has not seen, in events that have face matching on. */
const unscanned = (db: Db, model: string) =>
  db
    .selectFrom('photos')
    .innerJoin('events', 'events.id', 'photos.eventId')
    .leftJoin('faceScans', 'faceScans.photoId', 'photos.id')
    .where('faceMatching', '=', true)
    .where('analysis', '=', 'done')
    .where('mergedInto', 'is', null)
    .where((where) => where.or([where('faceScans.photoId', 'is', null), where('faceScans.model', '<>', model)]));

export function findUnscanned(db: Db, eventId: string, model: string, limit: number): Promise<PhotoToScan[]> {
  return unscanned(db, model)
    .select(['photos.id', 'storageKey'])
    .where('photos.eventId', '=', eventId)
    .orderBy('capturedAt')
    .limit(limit)
    .execute();
}

/** For each event that has any, or for the one asked for. */
export function countUnscanned(db: Db, model: string, eventId?: string): Promise<{ eventId: string; count: number }[]> {
  return unscanned(db, model)
    .select(['photos.eventId', sql<number>`count(*)`.as('count')])
    .$if(eventId !== undefined, (query) => query.where('photos.eventId', '=', eventId!))
    .groupBy('photos.eventId')
    .execute();
}

/** Subjects keep their names and their photos. */
export async function eraseEmbeddings(tx: Tx, eventId: string): Promise<void> {
  await tx
    .updateTable('faces')
    .set({ embedding: null, appearance: null, model: null })
    .where('eventId', '=', eventId)
    .execute();
  await tx.updateTable('subjects').set({ looks: null, model: null }).where('eventId', '=', eventId).execute();
  await nextGeneration(tx, eventId);
}

export async function forgetScans(tx: Tx, eventId: string): Promise<void> {
  await tx.updateTable('faceScans').set({ model: NO_MODEL }).where('eventId', '=', eventId).execute();
}

export async function markScansExpired(tx: Tx, eventId: string): Promise<void> {
  await tx.updateTable('faceScans').set({ model: null }).where('eventId', '=', eventId).execute();
}

/** Events that hold face data and have had no upload for that long: all of them, or the one asked for. */
export async function findExpiredEvents(db: Db, days: number, eventId?: string): Promise<string[]> {
  const events = await db
    .selectFrom('events')
    .select('id')
    .where(sql<boolean>`exists (select from face_scans where event_id = events.id and model <> ${NO_MODEL})`)
    .where(
      sql<boolean>`not exists (
        select from photo_files where event_id = events.id and updated_at > now() - make_interval(days => ${days}))`,
    )
    .$if(eventId !== undefined, (query) => query.where('id', '=', eventId!))
    .execute();
  return events.map(({ id }) => id);
}
