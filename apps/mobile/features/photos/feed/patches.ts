import type { Photo, PhotoPatch } from '@gallery/contract';
import { plural } from '@/utils/format';

/** What the server will make of a patch. Only it knows the verdict that a cleared override returns to. */
export function applyPatch(photo: Photo, { cullState, released, ...flags }: PhotoPatch): Photo {
  const next = { ...photo, ...flags };
  if (released === true && photo.stage === 'edited') next.stage = 'released';
  if (released === false && photo.stage === 'released') next.stage = 'edited';
  return !cullState || cullState === 'pending' ? next : { ...next, cullState, userOverride: true };
}

export interface Change {
  photoIds: string[];
  patch: PhotoPatch;
}

/** The changes that put each photo back as it is now. A verdict that culling gave goes back to culling. */
export function inverseOf(photos: readonly Photo[], patch: PhotoPatch): Change[] {
  const changes = new Map<string, Change>();
  for (const photo of photos) {
    const inverse: PhotoPatch = {
      ...('cullState' in patch && { cullState: photo.userOverride ? photo.cullState : 'pending' }),
      ...('hidden' in patch && { hidden: photo.hidden }),
      ...('deleted' in patch && { deleted: photo.deleted }),
      ...('released' in patch && { released: photo.stage === 'released' }),
    };
    const key = JSON.stringify(inverse);
    if (!changes.has(key)) changes.set(key, { photoIds: [], patch: inverse });
    changes.get(key)!.photoIds.push(photo.id);
  }
  return [...changes.values()];
}

export function describePatch({ cullState, hidden, deleted, released }: PhotoPatch, count: number): string {
  const photos = plural(count, 'photo');
  if (deleted !== undefined) return `${photos} ${deleted ? 'deleted' : 'restored'}`;
  if (released !== undefined) return `${photos} ${released ? 'released' : 'held back'}`;
  if (hidden !== undefined) return `${photos} ${hidden ? 'hidden from guests' : 'no longer hidden'}`;
  return cullState === 'pending' ? `${photos} left to culling` : `${photos} ${cullState}`;
}
