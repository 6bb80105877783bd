import { PREMIUM_EDIT_SETTINGS, type Batch, type BatchScope, type NewBatch, type OwnWork } from '@gallery/contract';
import { sql, type Insertable, type RawBuilder, type Updateable } from 'kysely';
import { anyOf } from '../../db/any-of';
import type { Db, Tx } from '../../db/tables';
import { captureOrder } from '../photos/order';
import type { NewEdit, Showing } from './repository';
import type { BatchesTable, BatchRow, EditRow } from './tables';

const IS_FINISHED = sql<boolean>`(shown = 'finished')`;
/** It shows a version that was saved in the Editor, or is about to. */
const IS_HAND_EDITED = sql<boolean>`exists (
  select from edits where photo_id = photos.id and origin = 'hand'
    and (edits.id = photos.current_edit_id or (state = 'pending' and becomes_current)))`;

/** Those that have a picture. */
function photosInScope(eventId: string, scope: BatchScope): RawBuilder<unknown> {
  return sql`photos where event_id = ${eventId} and not deleted and shown is not null
    and (${scope === 'all'} or cull_state = 'kept')`;
}

/** A finished photo counts as that alone, even with an edit on top. */
export async function countOwnWork(db: Db, eventId: string, scope: BatchScope): Promise<OwnWork> {
  const { rows } = await sql<OwnWork>`
    select count(*) filter (where ${IS_FINISHED}) as finished,
      count(*) filter (where not ${IS_FINISHED} and ${IS_HAND_EDITED}) as hand_edited
    from ${photosInScope(eventId, scope)}`.execute(db);
  return rows[0]!;
}

function coveredBy(eventId: string, asked: NewBatch): RawBuilder<unknown> {
  const { scope, includeFinished = false, includeHandEdited = false } = asked;
  return sql`${photosInScope(eventId, scope)}
    and case when ${IS_FINISHED} then ${includeFinished} else ${includeHandEdited} or not ${IS_HAND_EDITED} end`;
}

/** Oldest first. */
export async function photosToCover(db: Db, eventId: string, asked: NewBatch): Promise<string[]> {
  const query = sql<{ id: string }>`select id from ${coveredBy(eventId, asked)} order by ${captureOrder()}`;
  return (await query.execute(db)).rows.map(({ id }) => id);
}

/** One edit for each of these photos that the batch still covers, unless it was stopped. Returns how many. */
export async function insertBatchEdits(
  tx: Tx,
  edit: Omit<NewEdit, 'origin'>,
  asked: NewBatch,
  photoIds: string[],
): Promise<number> {
  const { numAffectedRows } = await sql`
    insert into edits (event_id, photo_id, job_id, params, skipped, origin)
    select event_id, id, ${edit.jobId}::uuid, ${edit.params}::jsonb, ${edit.skipped}::jsonb, 'batch'
    from ${coveredBy(edit.eventId, asked)} and id = ${anyOf(photoIds)}
      and (select ending is null from batches where job_id = ${edit.jobId})
    order by ${captureOrder()}`.execute(tx);
  return Number(numAffectedRows);
}

export async function insertBatch(tx: Tx, batch: Insertable<BatchesTable>): Promise<void> {
  await tx.insertInto('batches').values(batch).execute();
}

export async function updateBatch(tx: Tx, jobId: string, changes: Updateable<BatchesTable>): Promise<void> {
  await tx.updateTable('batches').set(changes).where('jobId', '=', jobId).execute();
}

type Remarks = Pick<Batch, 'withoutFace' | 'withoutCleanup'>;

export function latestBatch(db: Db, eventId: string): Promise<(BatchRow & Remarks) | undefined> {
  const count = (idle: RawBuilder<boolean>) =>
    sql<number>`(select count(*) from edits where job_id = batches.job_id and ${idle})`;
  return db
    .selectFrom('batches')
    .selectAll()
    .select(count(sql`idle ?| ${[...PREMIUM_EDIT_SETTINGS]}::text[]`).as('withoutFace'))
    .select(count(sql`idle - ${[...PREMIUM_EDIT_SETTINGS]}::text[] <> '[]'`).as('withoutCleanup'))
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
    .select(['edits.photoId', 'edits.eventId', 'earlier.id', 'earlier.remadeFrom', 'earlier.sourceKey'])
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
