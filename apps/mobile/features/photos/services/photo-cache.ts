import { cacheStorage } from '@/services/cache-storage';
import type { FeedCache, Newest, Saved } from '../feed/ports';

const INDEX_KEY = 'photos-index';
const MAX_CACHED_EVENTS = 12;
/** Raised when a photo gains fields: an older list is then fetched afresh. */
const FORMAT = 2;

const newestKey = (eventId: string): string => `photos-newest-${encodeURIComponent(eventId)}`;
const allKey = (eventId: string): string => `photos-all-${encodeURIComponent(eventId)}`;

let writing: Promise<unknown> = Promise.resolve();

/** One at a time, so that clearing cannot be undone by a write that was still under way. */
function inTurn(work: () => Promise<void>): Promise<void> {
  const done = writing.then(work);
  writing = done.catch(() => {});
  return done;
}

async function read<T>(key: string): Promise<T | null> {
  return JSON.parse((await cacheStorage.getItem(key)) ?? 'null') as T | null;
}

async function readList<T>(key: string): Promise<T | null> {
  const list = await read<T & { format?: number }>(key);
  return list?.format === FORMAT ? list : null;
}

/** Keeps the events that `choose` returns, and removes the others' lists. */
async function keepOnly(choose: (eventIds: string[]) => string[]): Promise<void> {
  const before = (await read<string[]>(INDEX_KEY).catch(() => null)) ?? [];
  const after = choose(before);
  for (const eventId of before.filter((id) => !after.includes(id))) {
    await cacheStorage.removeItem(newestKey(eventId));
    await cacheStorage.removeItem(allKey(eventId));
  }
  await cacheStorage.setItem(INDEX_KEY, JSON.stringify(after));
}

export function cacheOf(eventId: string): FeedCache {
  return {
    readNewest: () => readList<Newest>(newestKey(eventId)),
    readAll: () => readList<Saved>(allKey(eventId)),
    write: (newest, photos) =>
      inTurn(async () => {
        await keepOnly((ids) => [eventId, ...ids.filter((id) => id !== eventId)].slice(0, MAX_CACHED_EVENTS));
        await cacheStorage.setItem(allKey(eventId), JSON.stringify({ ...newest, photos, format: FORMAT }));
        await cacheStorage.setItem(newestKey(eventId), JSON.stringify({ ...newest, format: FORMAT }));
      }),
  };
}

/** Of one event, or of all. */
export function clearCachedPhotos(eventId?: string): Promise<void> {
  return inTurn(() => keepOnly((ids) => (eventId ? ids.filter((id) => id !== eventId) : [])));
}
