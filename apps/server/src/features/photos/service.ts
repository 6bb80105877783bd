import type { PhotoPatch } from '@gallery/contract';
import type { Updateable } from 'kysely';
import type { Db } from '../../db/tables';
import { decideAgain } from '../culling/service';
import { inEvent } from '../events/repository';
import { moveToClock, photosOffClock, storeClockOffset, type Clock } from './clocks';
import { findPhotos, updatePhotos } from './repository';
import { inSteps, readInSteps } from './steps';
import type { PhotoRow, PhotosTable } from './tables';

function verdictColumns(cullState: PhotoPatch['cullState']): Updateable<PhotosTable> {
  if (cullState === undefined) return {};
  return { cullState, cullReason: null, userOverride: cullState !== 'pending' };
}

export async function changePhotos(db: Db, eventId: string, ids: string[], patch: PhotoPatch): Promise<PhotoRow[]> {
  const { cullState, hidden, deleted } = patch;
  if (Object.keys(patch).length > 0) {
    await inSteps(db, eventId, ids, async (tx, some, event) => {
      const changed = await updatePhotos(tx, eventId, some, { hidden, deleted, ...verdictColumns(cullState) });
      // Deleting or overriding one frame can change which frame of its burst is kept.
      if (cullState !== undefined || deleted !== undefined) await decideAgain(tx, event, changed);
    });
  }
  return readInSteps(ids, (some) => findPhotos(db, eventId, some));
}

/** A camera's photos all move together, so its bursts stay as they are. */
export async function correctClock(db: Db, clock: Clock): Promise<void> {
  await inSteps(db, clock.eventId, await photosOffClock(db, clock), (tx, some) => moveToClock(tx, clock, some));
  // The offset is stored last, with the shots that came meanwhile, so it is never shown as set when only some have moved.
  await inEvent(db, clock.eventId, async (tx) => {
    await storeClockOffset(tx, clock);
    await moveToClock(tx, clock, await photosOffClock(tx, clock));
  });
}
