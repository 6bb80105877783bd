import type { PlanHolder } from '@gallery/contract';
import { sql, type Updateable } from 'kysely';
import type { Db, Tables, Tx } from '../../db/tables';
import type { DomainRow } from './tables';

export interface Claim extends DomainRow, PlanHolder {
  ownerId: string;
  eventName: string;
}

export async function findClaims(
  db: Db,
  filter: Partial<Pick<Claim, 'eventId' | 'ownerId' | 'hostname' | 'state'>>,
): Promise<Claim[]> {
  return db
    .selectFrom('domains')
    .innerJoin('events', 'events.id', 'domains.eventId')
    .innerJoin('users', 'users.id', 'events.ownerId')
    .selectAll('domains')
    .select(['events.ownerId', 'events.name as eventName', 'users.plan', 'users.premiumUntil'])
    .where((eb) => eb.and(filter))
    .execute();
}

export async function saveClaim(tx: Tx, claim: DomainRow): Promise<void> {
  await tx
    .insertInto('domains')
    .values(claim)
    .onConflict((conflict) => conflict.column('eventId').doUpdateSet(claim))
    .execute();
}

export async function updateClaim(tx: Tx, eventId: string, change: Updateable<Tables['domains']>): Promise<void> {
  await tx.updateTable('domains').set(change).where('eventId', '=', eventId).execute();
}

export async function deleteClaim(tx: Tx, eventId: string): Promise<void> {
  await tx.deleteFrom('domains').where('eventId', '=', eventId).execute();
}

/** Every decision about one name is made under this lock. */
export async function lockHostname(tx: Tx, hostname: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`domain ${hostname}`}))`.execute(tx);
}
