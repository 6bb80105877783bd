import type { Db } from '../../db/tables';
import type { UserRow } from '../accounts/tables';

export function setPlan(db: Db, userId: string, plan: Pick<UserRow, 'plan' | 'premiumUntil'>): Promise<UserRow> {
  return db.updateTable('users').set(plan).where('id', '=', userId).returningAll().executeTakeFirstOrThrow();
}
