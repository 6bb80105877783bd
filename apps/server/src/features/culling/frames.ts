import { BURST_WINDOW_MS, type CullEvidence } from '@gallery/contract';
import { MAX_BURST_FRAMES } from '@gallery/vision';
import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tx } from '../../db/tables';
import type { PhotoRow } from '../photos/tables';
import type { CullFramesTable, Place, Reading } from './tables';

const FRAME = ['photoId', 'eventId', 'cameraId', 'cameraTime', 'tieBreak', 'leadId', 'signature'] as const;
export type FrameRow = Pick<CullFramesTable, (typeof FRAME)[number]>;

export async function insertFrame(tx: Tx, frame: Insertable<CullFramesTable>): Promise<void> {
  await tx.insertInto('cullFrames').values(frame).execute();
}

export function findFrame(db: Db, photoId: string): Promise<Selectable<CullFramesTable> | undefined> {
  return db.selectFrom('cullFrames').selectAll().where('photoId', '=', photoId).executeTakeFirst();
}

export async function updateFrame(tx: Tx, photoId: string, changes: Updateable<CullFramesTable>): Promise<void> {
  await tx.updateTable('cullFrames').set(changes).where('photoId', '=', photoId).execute();
}

export async function shelvedReadings(db: Db, photoIds: string[]): Promise<Map<string, Reading>> {
  const query = db.selectFrom('cullFrames').select(['photoId', 'shelved']).where('photoId', '=', anyOf(photoIds));
  const rows = await query.where('shelved', 'is not', null).execute();
  return new Map(
    rows.map(({ photoId, shelved }) => [
      photoId,
      { ...shelved!, signature: Buffer.from(shelved!.signature, 'base64') },
    ]),
  );
}

export function removeFrame(tx: Tx, photoId: string): Promise<FrameRow | undefined> {
  return tx.deleteFrom('cullFrames').where('photoId', '=', photoId).returning(FRAME).executeTakeFirst();
}

/** The frames within a burst's reach of a place, in capture order. One at the place itself counts as after it. */
export async function framesAround(tx: Tx, place: Place): Promise<{ before: FrameRow[]; after: FrameRow[] }> {
  const { eventId, cameraId, cameraTime, tieBreak } = place;
  const side = (comparison: '<' | '>=', order: 'asc' | 'desc'): Promise<FrameRow[]> =>
    tx
      .selectFrom('cullFrames')
      .select(FRAME)
      .where('eventId', '=', eventId)
      .where('cameraId', '=', cameraId)
      .where('cameraTime', '>=', new Date(cameraTime.getTime() - BURST_WINDOW_MS))
      .where('cameraTime', '<=', new Date(cameraTime.getTime() + BURST_WINDOW_MS))
      .where(sql`(camera_time, tie_break)`, comparison, sql`(${cameraTime}, ${tieBreak})`)
      .orderBy('cameraTime', order)
      .orderBy('tieBreak', order)
      .limit(MAX_BURST_FRAMES)
      .execute();
  return { before: (await side('<', 'desc')).reverse(), after: await side('>=', 'asc') };
}

export async function storeLeads(tx: Tx, frames: { id: string; leadId: string }[]): Promise<void> {
  if (frames.length === 0) return;
  await sql`
    update cull_frames set lead_id = moved.lead_id
    from unnest(${frames.map(({ id }) => id)}::uuid[], ${frames.map(({ leadId }) => leadId)}::uuid[]) moved(id, lead_id)
    where photo_id = moved.id`.execute(tx);
}

export async function leadsOf(db: Db, photoIds: string[]): Promise<string[]> {
  const query = db.selectFrom('cullFrames').select('leadId').distinct().where('photoId', '=', anyOf(photoIds));
  return (await query.execute()).map(({ leadId }) => leadId);
}

export async function leadsOfEvent(db: Db, eventId: string): Promise<string[]> {
  const query = db.selectFrom('cullFrames').select('leadId').distinct().where('eventId', '=', eventId);
  return (await query.execute()).map(({ leadId }) => leadId);
}

/** The analysed photo and the rest of its burst, in capture order. */
export async function burstOf(
  db: Db,
  photoId: string,
): Promise<(PhotoRow & { evidence: CullEvidence; picked: boolean | null })[]> {
  return db
    .selectFrom('cullFrames')
    .innerJoin('photos', 'photos.id', 'cullFrames.photoId')
    .leftJoin('cullSettings', 'cullSettings.photoId', 'cullFrames.photoId')
    .selectAll('photos')
    .select(['evidence', 'picked'])
    .where('leadId', '=', anyOf(await leadsOf(db, [photoId])))
    .orderBy('cullFrames.cameraTime')
    .orderBy('tieBreak')
    .execute();
}
