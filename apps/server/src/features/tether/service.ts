import { TETHER_REPORT_MS, type TetherReport, type TetherSessionRecord } from '@gallery/contract';
import { publish } from '../../bus';
import type { Db } from '../../db/tables';
import { inEvent } from '../events/repository';
import { latestSessions, storeSession } from './repository';

const SILENT_LIMIT_MS = 3 * TETHER_REPORT_MS;

export function reportSession(db: Db, eventId: string, report: TetherReport): Promise<void> {
  return inEvent(db, eventId, async (tx) => {
    await storeSession(tx, { ...report, eventId, updatedAt: new Date() });
    await publish(tx, eventId, { type: 'changed', topic: 'tether' });
  });
}

/** A phone that dies cannot say so. */
export async function listSessions(db: Db, eventId: string): Promise<TetherSessionRecord[]> {
  return (await latestSessions(db, eventId)).map(({ state, updatedAt, ...session }) => ({
    ...session,
    state: Date.now() - updatedAt.getTime() > SILENT_LIMIT_MS ? 'closed' : state,
    updatedAt: updatedAt.toISOString(),
  }));
}
