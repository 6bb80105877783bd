import type { EventCounts, Photo } from '@gallery/contract';
import { isHeld, isLive } from '@gallery/contract/rules';

/** What each count but `deleted` counts, among the photos that are not deleted. */
export const IS = {
  all: () => true,
  kept: (photo) => photo.cullState === 'kept',
  rejected: (photo) => photo.cullState === 'rejected',
  edited: (photo) => Boolean(photo.currentEditId),
  uploaded: (photo) => photo.uploadState === 'uploaded',
  live: isLive,
  held: isHeld,
  finished: (photo) => photo.shown === 'finished',
  toCheck: (photo) => photo.candidates.length > 0,
} satisfies Record<Exclude<keyof EventCounts, 'deleted'>, (photo: Photo) => boolean>;

const NAMES = Object.keys(IS) as (keyof typeof IS)[];

export const NO_COUNTS = Object.fromEntries([...NAMES, 'deleted'].map((name) => [name, 0])) as EventCounts;

/** `base` plus the photos' counts, or minus them. */
export function countPhotos(photos: readonly Photo[], base = NO_COUNTS, sign: 1 | -1 = 1): EventCounts {
  const present = photos.filter((photo) => !photo.deleted);
  const counts = { ...base, deleted: base.deleted + sign * (photos.length - present.length) };
  for (const name of NAMES) counts[name] += sign * present.filter(IS[name]).length;
  return counts;
}
