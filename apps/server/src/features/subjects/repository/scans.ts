import { FACE_READING_VERSION } from '@gallery/vision';
import { sql } from 'kysely';
import type { Db, Tx } from '../../../db/tables';
import { nextGeneration } from './index-state';

/** In place of a model once matching was switched off: unlike an expired photo, this one is indexed again. */
export const NO_MODEL = '';

export interface PhotoToScan {
  id: string;
  storageKey: string;
}

const shownFile = (tx: Tx, photoId: string) => tx.selectFrom('photos').select('storageKey').where('id', '=', photoId);

/** A newer file brings its own analysis, and may show the faces in other places. */
export async function isStillShown(db: Db, { id, storageKey }: PhotoToScan): Promise<boolean> {
  const photo = db
    .selectFrom('photos')
    .select('id')
    .where((eb) => eb.and({ id, storageKey, analysis: 'done' }));
  return (await photo.executeTakeFirst()) !== undefined;
}

export async function recordScan(tx: Tx, eventId: string, photoId: string, model: string): Promise<void> {
  const scan = { model, sourceKey: shownFile(tx, photoId), version: FACE_READING_VERSION, refined: false };
  await tx
    .insertInto('faceScans')
    .values({ eventId, photoId, ...scan })
    .onConflict((conflict) => conflict.column('photoId').doUpdateSet(scan))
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
    .where(sql<boolean>`candidates = '[]'`)
    .where((where) => where.or([where('faceScans.photoId', 'is', null), where('faceScans.model', '<>', model)]));

export function findUnscanned(db: Db, eventId: string, model: string, limit: number): Promise<PhotoToScan[]> {
  return (
    unscanned(db, model)
      .select(['photos.id', 'storageKey'])
      .where('photos.eventId', '=', eventId)
      // Those of people whom the model has yet to see come first, so that Find Me soon knows everyone.
      .orderBy(
        sql`exists (
        select from faces join subjects on subjects.id = subject_id
        where photo_id = photos.id and subjects.model is distinct from ${model})`,
        'desc',
      )
      .orderBy('capturedAt')
      .limit(limit)
      .execute()
  );
}

/** For each event that has any, or for the one asked for. */
export function countUnscanned(db: Db, model: string, eventId?: string): Promise<{ eventId: string; count: number }[]> {
  return unscanned(db, model)
    .select(['photos.eventId', sql<number>`count(*)`.as('count')])
    .$if(eventId !== undefined, (query) => query.where('photos.eventId', '=', eventId!))
    .groupBy('photos.eventId')
    .execute();
}

/** Whether this model has read the file that the photo now shows. */
export async function isScanned(db: Db, photoId: string, model: string): Promise<boolean> {
  const { rows } = await sql`
    select from face_scans join photos on photos.id = photo_id
    where photo_id = ${photoId} and model = ${model} and source_key = storage_key`.execute(db);
  return rows.length > 0;
}

/** Whether a photo of the event, other than this one, has a picture that is still to be analysed. */
export async function awaitsAnalysis(db: Db, eventId: string, exceptId?: string): Promise<boolean> {
  const { rows } = await sql`
    select from photos where event_id = ${eventId} and analysis = 'pending' and thumb_key is not null and not deleted
      and id is distinct from ${exceptId ?? null}::uuid limit 1`.execute(db);
  return rows.length > 0;
}

/** Photos whose original is there, and whose faces have had only a quick reading, or one of an earlier release. */
const unrefined = (db: Db, model: string) =>
  db
    .selectFrom('faceScans')
    .innerJoin('photos', 'photos.id', 'faceScans.photoId')
    .where('model', '=', model)
    .where((is) => is.or([is('refined', '=', false), is('faceScans.version', '<', FACE_READING_VERSION)]))
    .where('shown', '<>', 'preview')
    .where('analysis', '=', 'done')
    .where('deleted', '=', false);

export type PhotoToRefine = PhotoToScan & { version: number };

export function findUnrefined(db: Db, eventId: string, model: string, limit: number): Promise<PhotoToRefine[]> {
  return unrefined(db, model)
    .select(['photos.id', 'storageKey', 'faceScans.version'])
    .where('faceScans.eventId', '=', eventId)
    .orderBy('capturedAt')
    .limit(limit)
    .execute();
}

export async function eventsToRefine(db: Db, model: string): Promise<string[]> {
  return (await unrefined(db, model).select('faceScans.eventId').distinct().execute()).map(({ eventId }) => eventId);
}

/** Photos whose faces were read by an earlier release. */
export async function countOutdated(db: Db, eventId: string, model: string): Promise<number> {
  const { count } = await unrefined(db, model)
    .select(sql<number>`count(*)`.as('count'))
    .where('faceScans.eventId', '=', eventId)
    .where('faceScans.version', '<', FACE_READING_VERSION)
    .executeTakeFirstOrThrow();
  return count;
}

export async function markRefined(tx: Tx, photoId: string): Promise<void> {
  const scan = { refined: true, version: FACE_READING_VERSION, sourceKey: shownFile(tx, photoId) };
  await tx.updateTable('faceScans').set(scan).where('photoId', '=', photoId).execute();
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
