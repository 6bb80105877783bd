import { sql, type Insertable, type Updateable } from 'kysely';
import type { Db, Tx } from '../../db/tables';
import { OwnerDeleted } from '../../errors';
import type { EventRow, EventsTable } from './tables';

export function findEvent(db: Db, id: string): Promise<EventRow | undefined> {
  return db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findOwnedEvent(db: Db, ownerId: string, id: string): Promise<EventRow | undefined> {
  return db.selectFrom('events').selectAll().where('id', '=', id).where('ownerId', '=', ownerId).executeTakeFirst();
}

/**
 * Every write to an event's photos goes through here. It makes the event's writers take turns across all processes,
 * and locking the event before any photo rules out deadlocks. Keep pixels and files out of it.
 */
export function inEvent<T>(db: Db, eventId: string, work: (tx: Tx, event: EventRow) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (tx) => {
    const event = await tx
      .selectFrom('events')
      .selectAll()
      .where('id', '=', eventId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!event) throw new OwnerDeleted('The event');
    return work(tx, event);
  });
}

export type EventSummary = EventRow & { version: number | null; coverKey: string | null };

export function summariseEvents(db: Db, column: 'id' | 'ownerId', value: string): Promise<EventSummary[]> {
  return db
    .selectFrom('events')
    .selectAll()
    .select([
      sql<number | null>`(select version from photos where event_id = events.id order by version desc limit 1)`.as(
        'version',
      ),
      sql<string | null>`coalesce((
        select coalesce(edit_thumb_key, thumb_key) from brandings join photos on photos.id = (settings->>'coverPhotoId')::uuid
        where brandings.event_id = events.id and photos.event_id = events.id and not deleted
      ), (
        select coalesce(edit_thumb_key, thumb_key) from photos
        where event_id = events.id and not deleted and cull_state <> 'rejected' and thumb_key is not null
        order by captured_at desc, id desc limit 1))`.as('coverKey'),
    ])
    .where(column, '=', value)
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .execute();
}

export interface EventTotals {
  photoCount: number;
  originalBytes: number;
}

export async function addUpEvent(db: Db, id: string): Promise<EventTotals> {
  const { rows } = await sql<EventTotals>`select
    (select count(*) from photos where event_id = ${id} and not deleted) as photo_count,
    (select coalesce(sum(byte_size), 0)::bigint from photo_files where event_id = ${id} and upload_state = 'uploaded')
      as original_bytes`.execute(db);
  return rows[0]!;
}

export function insertEvent(db: Db, event: Insertable<EventsTable>): Promise<EventRow> {
  return db.insertInto('events').values(event).returningAll().executeTakeFirstOrThrow();
}

export function updateEvent(db: Db, id: string, changes: Updateable<EventsTable>): Promise<EventRow> {
  return db.updateTable('events').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

/** False once none are left. */
export async function deleteSomePhotos(tx: Tx, eventId: string, count: number): Promise<boolean> {
  const some = tx.selectFrom('photos').select('id').where('eventId', '=', eventId).limit(count);
  return (await tx.deleteFrom('photos').where('id', 'in', some).executeTakeFirst()).numDeletedRows > 0;
}

export async function deleteEventRows(db: Db, id: string): Promise<void> {
  await db.deleteFrom('events').where('id', '=', id).execute();
}
