import type { EventCamera } from '@gallery/contract';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db } from '../../db/tables';

export interface Clock {
  eventId: string;
  cameraId: string;
  offsetMs: number;
}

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

export async function storeClockOffset(db: Db, { eventId, cameraId, offsetMs }: Clock): Promise<void> {
  await db
    .insertInto('clockOffsets')
    .values({ eventId, cameraId, offsetMs })
    .onConflict((conflict) => conflict.columns(['eventId', 'cameraId']).doUpdateSet({ offsetMs }))
    .execute();
}

const timeOn = ({ offsetMs }: Clock): RawBuilder<Date> => sql`camera_time + make_interval(secs => ${offsetMs / 1000})`;

export async function photosOffClock(db: Db, clock: Clock): Promise<string[]> {
  const ofCamera = db.selectFrom('photos').where('eventId', '=', clock.eventId).where('cameraId', '=', clock.cameraId);
  return (await ofCamera.select('id').where('capturedAt', '<>', timeOn(clock)).execute()).map(({ id }) => id);
}

export async function moveToClock(db: Db, clock: Clock, photoIds: string[]): Promise<void> {
  const query = db.updateTable('photos').set({ capturedAt: timeOn(clock) });
  await query.where('id', '=', anyOf(photoIds)).where('cameraId', '=', clock.cameraId).execute();
}
