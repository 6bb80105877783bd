import type { EventCounts } from '@gallery/contract';
import { sql, type Insertable, type Updateable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tx } from '../../db/tables';
import { captureOrder } from './order';
import type { PhotoRow, PhotosTable } from './tables';

export function findPhoto(db: Db, id: string): Promise<PhotoRow | undefined> {
  return db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findPhotos(db: Db, eventId: string, ids: string[]): Promise<PhotoRow[]> {
  return db.selectFrom('photos').selectAll().where('eventId', '=', eventId).where('id', '=', anyOf(ids)).execute();
}

/** Undefined when the id is taken. */
export function insertPhoto(tx: Tx, photo: Insertable<PhotosTable>): Promise<PhotoRow | undefined> {
  const insert = tx
    .insertInto('photos')
    .values(photo)
    .onConflict((conflict) => conflict.column('id').doNothing());
  return insert.returningAll().executeTakeFirst();
}

export function updatePhoto(tx: Tx, id: string, changes: Updateable<PhotosTable>): Promise<PhotoRow> {
  return tx.updateTable('photos').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

/** Returns the ids that belong to the event. */
export async function updatePhotos(
  tx: Tx,
  eventId: string,
  ids: string[],
  changes: Updateable<PhotosTable>,
): Promise<string[]> {
  const rows = await tx
    .updateTable('photos')
    .set(changes)
    .where('eventId', '=', eventId)
    .where('id', '=', anyOf(ids))
    .where('mergedInto', 'is', null)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

export function changedSince(db: Db, eventId: string, version: number, limit: number): Promise<PhotoRow[]> {
  return db
    .selectFrom('photos')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('version', '>', sql<number>`${version}::bigint`)
    .$if(version === 0, (query) => query.where('mergedInto', 'is', null))
    .orderBy('version')
    .limit(limit)
    .execute();
}

export async function latestVersion(db: Db, eventId: string): Promise<number> {
  const query = db.selectFrom('photos').select('version').where('eventId', '=', eventId);
  return (await query.orderBy('version', 'desc').limit(1).executeTakeFirst())?.version ?? 0;
}

export function newestPhotos(db: Db, eventId: string, limit: number): Promise<PhotoRow[]> {
  return db
    .selectFrom('photos')
    .selectAll()
    .where('eventId', '=', eventId)
    .where('deleted', '=', false)
    .orderBy(captureOrder('desc'))
    .limit(limit)
    .execute();
}

const HELD = `stage = 'edited' and cull_state = 'kept' and not hidden and not deleted`;

export async function heldPhotoIds(db: Db, eventId: string): Promise<string[]> {
  const query = db.selectFrom('photos').select('id').where('eventId', '=', eventId);
  return (await query.where(sql.raw<boolean>(HELD)).execute()).map(({ id }) => id);
}

export function countPhotos(db: Db, eventId: string): Promise<EventCounts> {
  const live = (condition: string) => sql<number>`count(*) filter (where not deleted and ${sql.raw(condition)})`;
  return db
    .selectFrom('photos')
    .select([
      live('true').as('all'),
      live(`cull_state = 'kept'`).as('kept'),
      live(`cull_state = 'rejected'`).as('rejected'),
      live('current_edit_id is not null').as('edited'),
      live(`upload_state = 'uploaded'`).as('uploaded'),
      live('shown is not null').as('live'),
      live(HELD).as('held'),
      live(`shown = 'finished'`).as('finished'),
      live(`candidates <> '[]'`).as('toCheck'),
      sql<number>`count(*) filter (where deleted and merged_into is null)`.as('deleted'),
    ])
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow();
}

/** The server has a picture of it, or a file that gave none. */
export const HAS_ARRIVED = sql<boolean>`(thumb_key is not null or upload_state = 'uploaded')`;

/** A pair counts from its first file. An index has this condition, word for word. */
export const AWAITS_ANALYSIS = sql<boolean>`analysis = 'pending' and (shown is not null or files @> '[{"uploadState": "uploaded"}]')`;

export async function countPendingAnalysis(db: Db, eventId: string, atMost: number): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (
      select from photos where event_id = ${eventId} and ${AWAITS_ANALYSIS} limit ${atMost}
    ) waiting`.execute(db);
  return rows[0]!.count;
}
