import { sql, type Insertable, type Updateable } from 'kysely';
import type { Db, Tx } from '../../db/tables';
import { spellingsOf } from './email';
import type { Invitation, SessionRow, UserRow, UsersTable } from './tables';

export type NewUser = Insertable<UsersTable>;
export interface Identity {
  issuer: string;
  subject: string;
}

export function findUser(db: Db, id: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findUserByEmail(db: Db, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('email', 'in', spellingsOf(email)).executeTakeFirst();
}

/** Nothing that refers to the account can be added until the transaction ends. */
export function lockUser(tx: Tx, id: string): Promise<UserRow | undefined> {
  return tx.selectFrom('users').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

/** Undefined when the address is taken. */
export function insertUser(db: Db, user: NewUser): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateUser(db: Db, id: string, changes: Updateable<UsersTable>): Promise<UserRow> {
  return db.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export async function deleteUserRows(db: Db, id: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', id).execute();
}

export async function ownedEventIds(db: Db, ownerId: string): Promise<string[]> {
  return (await db.selectFrom('events').select('id').where('ownerId', '=', ownerId).execute()).map(({ id }) => id);
}

export async function editedBytes(db: Db, userId: string): Promise<number> {
  const { rows } = await sql<{ bytes: number }>`
    select coalesce(sum(byte_size), 0)::bigint as bytes from edits
    where event_id in (select id from events where owner_id = ${userId})`.execute(db);
  return rows[0]!.bytes;
}

export function findIdentityUser(db: Db, { issuer, subject }: Identity): Promise<UserRow | undefined> {
  return db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .selectAll('users')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();
}

export async function insertIdentity(db: Db, { issuer, subject }: Identity, userId: string): Promise<void> {
  await db
    .insertInto('identities')
    .values({ issuer, subject, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function hasAccounts(db: Db): Promise<boolean> {
  return Boolean(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
}

export async function insertInvitation(db: Db, invitation: Invitation): Promise<void> {
  await db.insertInto('invitations').values(invitation).execute();
}

/** Callers take turns until their transactions end, so that only one of them can be first. */
export async function takeInvitation(tx: Tx, tokenHash: string): Promise<Invitation | undefined> {
  await sql`lock table invitations in exclusive mode`.execute(tx);
  return tx.deleteFrom('invitations').where('tokenHash', '=', tokenHash).returningAll().executeTakeFirst();
}

/** Those for this address and for a first account. */
export async function deleteInvitations(db: Db, emailHash: string): Promise<void> {
  await sql`delete from invitations where email_hash is null or email_hash = ${emailHash}`.execute(db);
}

export async function deleteExpiredInvitations(db: Db): Promise<void> {
  await db.deleteFrom('invitations').where('expiresAt', '<', new Date()).execute();
}

export function findSessionUser(
  db: Db,
  sessionId: string,
): Promise<(UserRow & Pick<SessionRow, 'received'>) | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('received')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
}

export function findSession(db: Db, id: string): Promise<SessionRow | undefined> {
  return db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertSession(db: Db, userId: string): Promise<SessionRow> {
  return db.insertInto('sessions').values({ userId }).returningAll().executeTakeFirstOrThrow();
}

/** Undefined unless `generation` is the session's latest. */
export function advanceSession(db: Db, id: string, generation: number): Promise<SessionRow | undefined> {
  return db
    .updateTable('sessions')
    .set({ generation: generation + 1, received: false, renewedAt: new Date() })
    .where('id', '=', id)
    .where('generation', '=', generation)
    .returningAll()
    .executeTakeFirst();
}

export async function markReceived(db: Db, id: string, generation: number): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ received: true })
    .where('id', '=', id)
    .where('generation', '=', generation)
    .execute();
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function deleteUserSessions(db: Db, userId: string, exceptId?: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .$if(Boolean(exceptId), (query) => query.where('id', '<>', exceptId!))
    .execute();
}

export async function deleteSessionsIdleSince(db: Db, time: Date): Promise<void> {
  await db.deleteFrom('sessions').where('renewedAt', '<', time).execute();
}
