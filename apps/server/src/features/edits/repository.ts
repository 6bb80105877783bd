import type { BatchScope } from '@gallery/contract';
import { sql, type Insertable, type Updateable } from 'kysely';
import type { Db, Tx } from '../../db/tables';
import { AWAITS_ANALYSIS } from '../photos/repository';
import type { BatchesTable, BatchRow, EditRow, EditsTable } from './tables';

type NewEdit = Pick<Insertable<EditsTable>, 'eventId' | 'jobId' | 'params' | 'skipped'>;

export function insertEdit(tx: Tx, edit: NewEdit & { photoId: string }): Promise<EditRow> {
  return tx.insertInto('edits').values(edit).returningAll().executeTakeFirstOrThrow();
}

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

export function findEdit(db: Db, id: string): Promise<EditRow | undefined> {
  return db.selectFrom('edits').selectAll().where('id', '=', id).executeTakeFirst();
}

/** One query, so that an edit is never seen finished beside the version that it replaced. */
export async function editsOfPhoto(
  db: Db,
  photoId: string,
): Promise<{ rows: EditRow[]; currentEditId: string | null }> {
  const rows = await db
    .selectFrom('edits')
    .innerJoin('photos', 'photos.id', 'edits.photoId')
    .selectAll('edits')
    .select('photos.currentEditId')
    .where('photoId', '=', photoId)
    .orderBy('position', 'desc')
    .execute();
  return { rows, currentEditId: rows[0]?.currentEditId ?? null };
}

export function editsOfJob(db: Db, jobId: string, state: EditRow['state'], limit: number): Promise<EditRow[]> {
  const query = db.selectFrom('edits').selectAll().where('jobId', '=', jobId).where('state', '=', state);
  return query.orderBy('position').limit(limit).execute();
}

/** Undefined when the edit was no longer pending. */
export function settleEdit(tx: Tx, id: string, outcome: Updateable<EditsTable>): Promise<EditRow | undefined> {
  const query = tx.updateTable('edits').set(outcome).where('id', '=', id).where('state', '=', 'pending');
  return query.returningAll().executeTakeFirst();
}

export async function reopenFailedEdits(tx: Tx, jobId: string, changes: Updateable<EditsTable>): Promise<void> {
  const query = tx.updateTable('edits').set({ ...changes, state: 'pending', error: null });
  await query.where('jobId', '=', jobId).where('state', '=', 'failed').execute();
}

/** The photo's edits, or those before `position`, may still finish but will not be shown by themselves. */
export async function outrankEdits(tx: Tx, photoId: string, position?: number): Promise<void> {
  await tx
    .updateTable('edits')
    .set({ becomesCurrent: false })
    .where('photoId', '=', photoId)
    .where('becomesCurrent', '=', true)
    .$if(position !== undefined, (query) => query.where('position', '<', position!))
    .execute();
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

export async function isAnyShotWaiting(db: Db): Promise<boolean> {
  return Boolean(await db.selectFrom('photos').select('id').where(AWAITS_ANALYSIS).limit(1).executeTakeFirst());
}
