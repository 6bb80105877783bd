import type { ShotGap } from '@gallery/contract/gaps';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import type { TetherSessionsTable } from './tables';

const SESSIONS_KEPT = 20;

export function latestSessions(db: Db, eventId: string): Promise<(TetherSessionsTable & { shooter: string | null })[]> {
  return db
    .selectFrom('tetherSessions')
    .leftJoin('shooterKeys', 'shooterKeys.id', 'tetherSessions.keyId')
    .selectAll('tetherSessions')
    .select('shooterKeys.name as shooter')
    .where('tetherSessions.eventId', '=', eventId)
    .where('shooterKeys.revokedAt', 'is', null)
    .orderBy('updatedAt', 'desc')
    .execute();
}

/** Also forgets all but that shooter's latest sessions. Nobody can change another shooter's. */
export async function storeSession(db: Db, session: TetherSessionsTable): Promise<void> {
  const { eventId, keyId } = session;
  await db
    .insertInto('tetherSessions')
    .values(session)
    .onConflict((conflict) =>
      conflict
        .columns(['eventId', 'id'])
        .doUpdateSet(session)
        .where('tetherSessions.keyId', 'is not distinct from', keyId),
    )
    .execute();
  const own = db
    .selectFrom('tetherSessions')
    .select('id')
    .where('eventId', '=', eventId)
    .where('keyId', 'is not distinct from', keyId);
  await db
    .deleteFrom('tetherSessions')
    .where('eventId', '=', eventId)
    .where('id', 'in', own.orderBy('updatedAt', 'desc').offset(SESSIONS_KEPT))
    .execute();
}

export async function countShotsOfKey(db: Db, eventId: string, keyId: string): Promise<number> {
  const { shots } = await db
    .selectFrom('photoFiles')
    .select(sql<number>`count(distinct photo_id)::integer`.as('shots'))
    .where('eventId', '=', eventId)
    .where('keyId', '=', keyId)
    .executeTakeFirstOrThrow();
  return shots;
}

/** A gap that is reported again stays dismissed. */
export async function storeGaps(db: Db, eventId: string, gaps: readonly ShotGap[]): Promise<void> {
  if (gaps.length === 0) return;
  await db
    .insertInto('shotGaps')
    .values(gaps.map(({ count, next }) => ({ eventId, count, nextName: next.name, nextByteSize: next.byteSize })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Each with the camera that made it, as the file after the gap tells once it has been read. */
export async function openGaps(
  db: Db,
  eventId: string,
  limit: number,
): Promise<(ShotGap & { cameraId: string | null })[]> {
  const rows = await db
    .selectFrom('shotGaps')
    .select(['count', 'nextName', 'nextByteSize'])
    .select(
      sql<string | null>`(
        select max(camera_id) from photo_files
        where event_id = shot_gaps.event_id and stem = lower(split_part(next_name, '.', 1)) and byte_size = next_byte_size
      )`.as('cameraId'),
    )
    .where('eventId', '=', eventId)
    .where('dismissed', '=', false)
    .orderBy('createdAt', 'desc')
    .orderBy('nextName', 'desc')
    .limit(limit)
    .execute();
  return rows
    .reverse()
    .map(({ nextName: name, nextByteSize: byteSize, ...gap }) => ({ ...gap, next: { name, byteSize } }));
}

export function filesWithStems(
  db: Db,
  eventId: string,
  stems: string[],
): Promise<{ stem: string; cameraId: string | null }[]> {
  return db
    .selectFrom('photoFiles')
    .select(['stem', 'cameraId'])
    .where('eventId', '=', eventId)
    .where(sql<boolean>`stem = any(${stems}::text[])`)
    .execute();
}

export async function dismissGaps(db: Db, eventId: string): Promise<void> {
  await db.updateTable('shotGaps').set({ dismissed: true }).where('eventId', '=', eventId).execute();
}
