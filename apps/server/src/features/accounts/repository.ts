import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import type { UserRow } from './tables';

export function findUser(db: Db, id: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Undefined when the address is taken. */
export function insertUser(
  db: Db,
  user: Pick<UserRow, 'email' | 'passwordHash' | 'displayName'>,
): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function storedBytes(db: Db, userId: string): Promise<number> {
  const { bytes } = await db
    .selectFrom('photoFiles')
    .innerJoin('events', 'events.id', 'photoFiles.eventId')
    .select(sql<number>`coalesce(sum(byte_size), 0)::bigint`.as('bytes'))
    .where('ownerId', '=', userId)
    .where('uploadState', '=', 'uploaded')
    .executeTakeFirstOrThrow();
  return bytes;
}

export function findSessionUser(db: Db, sessionId: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
}

export function insertSession(db: Db, userId: string, refreshHash: string, expiresAt: Date): Promise<{ id: string }> {
  return db.insertInto('sessions').values({ userId, refreshHash, expiresAt }).returning('id').executeTakeFirstOrThrow();
}

export function rotateSession(
  db: Db,
  oldHash: string,
  refreshHash: string,
  expiresAt: Date,
): Promise<{ id: string } | undefined> {
  return db
    .updateTable('sessions')
    .set({ refreshHash, expiresAt })
    .where('refreshHash', '=', oldHash)
    .where('expiresAt', '>', new Date())
    .returning('id')
    .executeTakeFirst();
}

export async function deleteSession(db: Db, refreshHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('refreshHash', '=', refreshHash).execute();
}
