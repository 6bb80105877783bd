import type { Photo } from '@gallery/contract';
import { outcomeOf } from '@gallery/contract/rules';

export interface Arrival {
  sha256: string;
  photoId: string;
}

/** "412 finished, 3 new, 2 to check". Null while the server is still reading, and when every photo was simply new. */
export function describeOutcome(arrivals: readonly Arrival[], photos: ReadonlyMap<string, Photo>): string | null {
  const found = { finished: new Set<string>(), new: new Set<string>(), 'to-check': new Set<string>() };
  for (const { sha256, photoId } of arrivals) {
    const photo = photos.get(photos.get(photoId)?.mergedInto ?? photoId);
    const outcome = photo && outcomeOf(photo, sha256);
    if (!outcome) return null;
    // A RAW and its JPEG are one new photo.
    found[outcome].add(outcome === 'new' ? photo.id : sha256);
  }
  if (found.finished.size + found['to-check'].size === 0) return null;
  return Object.entries(found)
    .filter(([, { size }]) => size > 0)
    .map(([outcome, { size }]) => `${size.toLocaleString('en')} ${outcome.replace('-', ' ')}`)
    .join(', ');
}
