// What the photographer decides about photos.
import type { PhotoPatch } from '@gallery/contract';
import type { Updateable } from 'kysely';
import type { Db } from '../../db/tables';
import { decideAgain } from '../culling/service';
import { inEvent } from '../events/repository';
import { moveToClock, photosOffClock, storeClockOffset, type Clock } from '../photos/clocks';
import { findPhotos, heldPhotoIds, updatePhotos } from '../photos/repository';
import { inSteps, readInSteps } from '../photos/steps';
import type { PhotoRow, PhotosTable } from '../photos/tables';
import { moveStage } from './repository';

function verdictColumns(cullState: PhotoPatch['cullState']): Updateable<PhotosTable> {
  if (cullState === undefined) return {};
  return { cullState, cullReason: null, userOverride: cullState !== 'pending' };
}

export async function changePhotos(db: Db, eventId: string, ids: string[], patch: PhotoPatch): Promise<PhotoRow[]> {
  const { cullState, hidden, deleted, released } = patch;
  if (Object.keys(patch).length > 0) {
    await inSteps(db, eventId, ids, async (tx, some, event) => {
      if (released === true) await moveStage(tx, eventId, 'edited', 'released', some);
      if (released === false) await moveStage(tx, eventId, 'released', 'edited', some);
      if ([cullState, hidden, deleted].every((value) => value === undefined)) return;
      // Culling would take a deleted photo out of its burst, at the cost of writing it a second time.
      const burstId = deleted ? null : undefined;
      const changed = await updatePhotos(tx, eventId, some, { hidden, deleted, burstId, ...verdictColumns(cullState) });
      // A finished photo is never left to culling.
      if (cullState === 'pending') {
        const finished = (await findPhotos(tx, eventId, some))
          .filter(({ shown }) => shown === 'finished')
          .map(({ id }) => id);
        await updatePhotos(tx, eventId, finished, verdictColumns('kept'));
      }
      // Deleting or overriding one frame can change which frame of its burst is kept.
      if (cullState !== undefined || deleted !== undefined) await decideAgain(tx, event, changed);
    });
  }
  return readInSteps(ids, (some) => findPhotos(db, eventId, some));
}

export async function releaseHeld(db: Db, eventId: string): Promise<string[]> {
  const held = await heldPhotoIds(db, eventId);
  await inSteps(db, eventId, held, (tx, some) => moveStage(tx, eventId, 'edited', 'released', some));
  return held;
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
