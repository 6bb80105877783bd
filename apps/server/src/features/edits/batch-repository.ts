import type { BatchScope } from '@gallery/contract';
import { sql, type Insertable, type Updateable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tx } from '../../db/tables';
import type { NewEdit, Showing } from './repository';
import type { BatchesTable, BatchRow, EditRow } from './tables';

/** One edit for each photo in the scope whose source file has arrived, oldest first. Returns how many. */
export async function insertBatchEdits(tx: Tx, edit: NewEdit, scope: BatchScope): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into edits (event_id, photo_id, job_id, params, skipped)
    select event_id, id, ${edit.jobId}::uuid, ${edit.params}::jsonb, ${edit.skipped}::jsonb from photos
    where event_id = ${edit.eventId} and not deleted and files -> 0 ->> 'uploadState' = 'uploaded'
      and (${scope === 'all'} or cull_state = 'kept')
    order by captured_at, id`.execute(tx);
  return Number(numAffectedRows);
}

export async function insertBatch(tx: Tx, batch: Insertable<BatchesTable>): Promise<void> {
  await tx.insertInto('batches').values(batch).execute();
}

export async function updateBatch(tx: Tx, jobId: string, changes: Updateable<BatchesTable>): Promise<void> {
  await tx.updateTable('batches').set(changes).where('jobId', '=', jobId).execute();
}

export function latestBatch(db: Db, eventId: string): Promise<(BatchRow & { withoutFace: number }) | undefined> {
  return db
    .selectFrom('batches')
    .selectAll()
    .select(sql<number>`(select count(*) from edits where job_id = batches.job_id and idle <> '[]')`.as('withoutFace'))
    .where('eventId', '=', eventId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Returns how many there were. */
export async function dropEdits(tx: Tx, jobId: string, states: EditRow['state'][]): Promise<number> {
  const query = tx.deleteFrom('edits').where('jobId', '=', jobId).where('state', 'in', states);
  return Number((await query.executeTakeFirst()).numDeletedRows);
}

export async function photosOfJob(db: Db, jobId: string): Promise<string[]> {
  const rows = await db.selectFrom('edits').select('photoId').where('jobId', '=', jobId).execute();
  return rows.map(({ photoId }) => photoId);
}

/** For those of the photos that still show the job's version, what they showed before it. */
export async function replacedBy(tx: Tx, jobId: string, photoIds: string[]): Promise<Showing[]> {
  const rows = await tx
    .selectFrom('photos')
    .innerJoin('edits', 'edits.id', 'photos.currentEditId')
    .leftJoin('edits as earlier', 'earlier.id', 'edits.replacedEditId')
    .select(['edits.photoId', 'edits.eventId', 'earlier.id', 'earlier.remadeFrom'])
    .where('photos.id', '=', anyOf(photoIds))
    .where('edits.photoId', '=', anyOf(photoIds))
    .where('edits.jobId', '=', jobId)
    .execute();
  return rows.map(({ id, ...edit }) => ({ photoId: edit.photoId, edit: id ? { ...edit, id } : null }));
}

/** Undoing a later batch must not bring this one back. */
export async function bypassBatch(tx: Tx, jobId: string): Promise<void> {
  await sql`
    update edits set replaced_edit_id = undone.replaced_edit_id from edits undone
    where undone.job_id = ${jobId} and edits.photo_id = undone.photo_id and edits.replaced_edit_id = undone.id`.execute(
    tx,
  );
}
