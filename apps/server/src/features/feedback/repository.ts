import type { Insertable, Selectable } from 'kysely';
import type { Db } from '../../db/tables';
import type { FeedbackTable } from './tables';

export async function insertFeedback(db: Db, feedback: Insertable<FeedbackTable>): Promise<void> {
  await db.insertInto('feedback').values(feedback).execute();
}

export function listFeedback(db: Db): Promise<(Selectable<FeedbackTable> & { email: string })[]> {
  return db
    .selectFrom('feedback')
    .innerJoin('users', 'users.id', 'feedback.userId')
    .selectAll('feedback')
    .select('email')
    .orderBy('feedback.createdAt')
    .execute();
}
