import type { Insertable, Updateable } from 'kysely';
import type { Db } from '../../db/tables';
import type { JobProgressTable, ProgressRow } from './tables';

export function startProgress(db: Db, progress: Insertable<JobProgressTable>): Promise<ProgressRow> {
  return db.insertInto('jobProgress').values(progress).returningAll().executeTakeFirstOrThrow();
}

export async function updateProgress(db: Db, id: string, changes: Updateable<JobProgressTable>): Promise<void> {
  await db.updateTable('jobProgress').set(changes).where('id', '=', id).execute();
}

export function findProgress(db: Db, id: string): Promise<ProgressRow | undefined> {
  return db.selectFrom('jobProgress').selectAll().where('id', '=', id).executeTakeFirst();
}
