import type { Db, Tx } from '../../db/tables';
import { inEvent } from '../events/repository';
import type { EventRow } from '../events/tables';

/** Small enough that a live shot does not wait long for the event's lock. */
const PHOTOS_A_STEP = 500;

function* stepsOf(ids: string[]): Generator<string[]> {
  const distinct = [...new Set(ids)];
  for (let start = 0; start < distinct.length; start += PHOTOS_A_STEP)
    yield distinct.slice(start, start + PHOTOS_A_STEP);
}

/** Changes many photos, a few hundred to a transaction. A failure leaves the earlier steps done. */
export async function inSteps(
  db: Db,
  eventId: string,
  ids: string[],
  step: (tx: Tx, ids: string[], event: EventRow) => Promise<void>,
): Promise<void> {
  for (const some of stepsOf(ids)) await inEvent(db, eventId, (tx, event) => step(tx, some, event));
}

/** The embedded database has one connection, which one long read would keep from everyone else. */
export async function readInSteps<Row>(ids: string[], read: (ids: string[]) => Promise<Row[]>): Promise<Row[]> {
  const rows: Row[] = [];
  for (const some of stepsOf(ids)) rows.push(...(await read(some)));
  return rows;
}
