import type { PhotoPatch } from '@gallery/contract';
import type { Updateable } from 'kysely';
import type { Db } from '../../db/tables';
import { decideAgain } from '../culling/service';
import { inEvent } from '../events/repository';
import { findPhotos, updatePhotos } from './repository';
import type { PhotoRow, PhotosTable } from './tables';

function verdictColumns(cullState: PhotoPatch['cullState']): Updateable<PhotosTable> {
  if (cullState === undefined) return {};
  return { cullState, cullReason: null, userOverride: cullState !== 'pending' };
}

export function changePhotos(db: Db, eventId: string, ids: string[], patch: PhotoPatch): Promise<PhotoRow[]> {
  const { cullState, hidden, deleted } = patch;
  return inEvent(db, eventId, async (tx, event) => {
    if (Object.keys(patch).length > 0) {
      const changed = await updatePhotos(tx, eventId, ids, { hidden, deleted, ...verdictColumns(cullState) });
      // Deleting or overriding one frame can change which frame of its burst is kept.
      if (cullState !== undefined || deleted !== undefined) await decideAgain(tx, event, changed);
    }
    return findPhotos(tx, eventId, ids);
  });
}
