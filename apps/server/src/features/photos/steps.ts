import type { Db, Tx } from '../../db/tables';
import { inEvent } from '../events/repository';
import type { EventRow } from '../events/tables';

/** Small enough that a live shot does not wait long for the event's lock. */
const PHOTOS_A_STEP = 500;

/** Changes many photos, a few hundred to a transaction. A failure leaves the earlier steps done. */
export async function inSteps(
  db: Db,
  eventId: string,
  ids: string[],
  step: (tx: Tx, ids: string[], event: EventRow) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < ids.length; start += PHOTOS_A_STEP) {
    await inEvent(db, eventId, (tx, event) => step(tx, ids.slice(start, start + PHOTOS_A_STEP), event));
  }
}
