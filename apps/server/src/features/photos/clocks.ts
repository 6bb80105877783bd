import type { EventCamera } from '@gallery/contract';
import { sql } from 'kysely';
import type { Db, Tx } from '../../db/tables';

export async function listCameras(db: Db, eventId: string): Promise<EventCamera[]> {
  const { rows } = await sql<Omit<EventCamera, 'firstCapturedAt'> & { firstCapturedAt: Date }>`
    select camera_id, coalesce(min(details ->> 'camera'), camera_id) as name, count(*) as photo_count,
      min(captured_at) as first_captured_at, coalesce(min(offset_ms), 0) as offset_ms
    from photos left join clock_offsets using (event_id, camera_id)
    where event_id = ${eventId} and camera_id is not null and not deleted
    group by camera_id order by photo_count desc, camera_id`.execute(db);
  return rows.map((row) => ({ ...row, firstCapturedAt: row.firstCapturedAt.toISOString() }));
}

export async function correctedTime(db: Db, eventId: string, cameraId: string | null, time: Date): Promise<Date> {
  const query = db.selectFrom('clockOffsets').select('offsetMs').where('eventId', '=', eventId);
  const offset = cameraId === null ? undefined : await query.where('cameraId', '=', cameraId).executeTakeFirst();
  return new Date(time.getTime() + (offset?.offsetMs ?? 0));
}

/** A camera's photos all move together, so its bursts stay as they are. */
export async function storeClockOffset(tx: Tx, eventId: string, cameraId: string, offsetMs: number): Promise<void> {
  await tx
    .insertInto('clockOffsets')
    .values({ eventId, cameraId, offsetMs })
    .onConflict((conflict) => conflict.columns(['eventId', 'cameraId']).doUpdateSet({ offsetMs }))
    .execute();
  await tx
    .updateTable('photos')
    .set({ capturedAt: sql`camera_time + make_interval(secs => ${offsetMs / 1000})` })
    .where('eventId', '=', eventId)
    .where('cameraId', '=', cameraId)
    .execute();
}
