import { sql, type Insertable } from 'kysely';
import type { Db } from '../../db/tables';
import type { KeyRow, ShooterKeysTable } from './tables';

export function findLiveKey(db: Db, column: 'id' | 'keyHash' | 'ftpUser', value: string): Promise<KeyRow | undefined> {
  return db
    .selectFrom('shooterKeys')
    .selectAll()
    .where(column, '=', value)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}

export function keysOfEvent(db: Db, eventId: string): Promise<KeyRow[]> {
  return db.selectFrom('shooterKeys').selectAll().where('eventId', '=', eventId).orderBy('createdAt').execute();
}

/** Undefined when the FTP user's name is taken. */
export function insertKey(db: Db, key: Insertable<ShooterKeysTable>): Promise<KeyRow | undefined> {
  return db
    .insertInto('shooterKeys')
    .values(key)
    .onConflict((conflict) => conflict.column('ftpUser').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function markRevoked(db: Db, eventId: string, id: string): Promise<KeyRow | undefined> {
  return db
    .updateTable('shooterKeys')
    .set({ revokedAt: sql`coalesce(revoked_at, now())` })
    .where('eventId', '=', eventId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
