import { TETHER_REPORT_MS, type TetherSessionRecord } from '@gallery/contract';
import { MAX_GAPS, namesInGap, type ShotGap } from '@gallery/contract/gaps';
import { addTo } from '@gallery/contract/lists';
import { publish } from '../../bus';
import type { Db } from '../../db/tables';
import { inEvent } from '../events/repository';
import { dismissGaps, filesWithStems, latestSessions, openGaps, storeGaps, storeSession } from './repository';
import type { TetherSessionsTable } from './tables';

const SILENT_LIMIT_MS = 3 * TETHER_REPORT_MS;
const NAMES_LISTED = 5;
const CHANGED = { type: 'changed', topic: 'tether' } as const;

export function reportSession(
  db: Db,
  session: Omit<TetherSessionsTable, 'updatedAt'>,
  gaps: ShotGap[] = [],
): Promise<void> {
  const { eventId } = session;
  return inEvent(db, eventId, async (tx) => {
    await storeSession(tx, { ...session, updatedAt: new Date() });
    await storeGaps(tx, eventId, gaps);
    await publish(tx, eventId, CHANGED);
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

/** A missed shot counts until the event has a file of its name, and not from another camera, which may share numbers. */
export async function shotsOnCard(db: Db, eventId: string): Promise<{ count: number; names: string[] }> {
  const gaps = await openGaps(db, eventId, MAX_GAPS);
  const missed = gaps.flatMap((gap) =>
    namesInGap(gap).map((name) => ({ name, stem: name.toLowerCase(), from: gap.cameraId })),
  );
  const files =
    missed.length > 0 ? await filesWithStems(db, eventId, [...new Set(missed.map(({ stem }) => stem))]) : [];
  const camerasOf = new Map<string, (string | null)[]>();
  for (const { stem, cameraId } of files) addTo(camerasOf, stem, cameraId);
  const left = missed.filter(
    ({ stem, from }) => !camerasOf.get(stem)?.some((camera) => !camera || !from || camera === from),
  );
  return { count: left.length, names: left.slice(0, NAMES_LISTED).map(({ name }) => name) };
}

export function dismissShotsOnCard(db: Db, eventId: string): Promise<void> {
  return inEvent(db, eventId, async (tx) => {
    await dismissGaps(tx, eventId);
    await publish(tx, eventId, CHANGED);
  });
}
