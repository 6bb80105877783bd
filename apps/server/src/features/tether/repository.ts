import type { Db } from '../../db/tables';
import type { TetherSessionsTable } from './tables';

const SESSIONS_KEPT = 20;

export function latestSessions(db: Db, eventId: string): Promise<TetherSessionsTable[]> {
  return db
    .selectFrom('tetherSessions')
    .selectAll()
    .where('eventId', '=', eventId)
    .orderBy('updatedAt', 'desc')
    .execute();
}

/** Also forgets all but the event's latest sessions. */
export async function storeSession(db: Db, session: TetherSessionsTable): Promise<void> {
  await db
    .insertInto('tetherSessions')
    .values(session)
    .onConflict((conflict) => conflict.columns(['eventId', 'id']).doUpdateSet(session))
    .execute();
  const ofEvent = db.selectFrom('tetherSessions').select('id').where('eventId', '=', session.eventId);
  await db
    .deleteFrom('tetherSessions')
    .where('eventId', '=', session.eventId)
    .where('id', 'in', ofEvent.orderBy('updatedAt', 'desc').offset(SESSIONS_KEPT))
    .execute();
}
