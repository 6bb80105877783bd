import type { JobProgress } from '@gallery/contract';
import { sql, type Insertable, type UpdateObject } from 'kysely';
import type { Db, Tables } from '../../db/tables';
import type { JobProgressTable, ProgressRow } from './tables';

export function startProgress(db: Db, progress: Insertable<JobProgressTable>): Promise<ProgressRow> {
  return db.insertInto('jobProgress').values(progress).returningAll().executeTakeFirstOrThrow();
}

export async function updateProgress(db: Db, id: string, changes: UpdateObject<Tables, 'jobProgress'>): Promise<void> {
  await db.updateTable('jobProgress').set(changes).where('id', '=', id).execute();
}

export function advanceProgress(db: Db, id: string, by: number, state: ProgressRow['state']): Promise<void> {
  return updateProgress(db, id, { state, done: sql`done + ${by}` });
}

export function extendProgress(db: Db, id: string, by: number): Promise<void> {
  return updateProgress(db, id, { state: 'running', total: sql`total + ${by}` });
}

export function findProgress(db: Db, id: string): Promise<ProgressRow | undefined> {
  return db.selectFrom('jobProgress').selectAll().where('id', '=', id).executeTakeFirst();
}

export function failedEdits(db: Db, jobId: string): Promise<JobProgress['failures']> {
  const failed = db.selectFrom('edits').where('jobId', '=', jobId).where('state', '=', 'failed').orderBy('position');
  return failed.select(['photoId', 'error as message']).$narrowType<{ message: string }>().execute();
}
