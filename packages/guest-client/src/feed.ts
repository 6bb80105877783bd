import type { GuestPage, GuestPhoto, GuestUpdates } from '@gallery/contract';
import { GUEST_PAGE_SIZE, GUEST_WAIT_SECONDS, MAX_GUEST_PAGE_SIZE, removalTag } from '@gallery/contract/guest-rules';
import type { GuestSession } from './session';

/** The newest part of the gallery, as far down as the guest has scrolled. */
export interface Feed extends GuestPage {
  /** Where the last page ended. Older photos wait for their page, or the list would have gaps. */
  edge: GuestPhoto | null;
}

/** The server's order. Its times are all in one format, so they compare as text. */
export function newestFirst(a: GuestPhoto, b: GuestPhoto): number {
  if (a.capturedAt !== b.capturedAt) return a.capturedAt < b.capturedAt ? 1 : -1;
  return a.id === b.id ? 0 : a.id < b.id ? 1 : -1;
}

export function startFeed(page: GuestPage): Feed {
  return { ...page, edge: page.next ? (page.photos.at(-1) ?? null) : null };
}

function merge(known: GuestPhoto[], changed: GuestPhoto[], removed: string[] = []): GuestPhoto[] {
  if (changed.length + removed.length === 0) return known;
  const outdated = new Set([...removed, ...changed.map((photo) => photo.id)]);
  return [...known.filter(({ id }) => !outdated.has(id) && !outdated.has(removalTag(id))), ...changed].sort(
    newestFirst,
  );
}

/** Keeps the older `since`: the photos above this page have not been brought up to date. */
export function addPage(feed: Feed, page: GuestPage): Feed {
  return { ...startFeed(page), photos: merge(feed.photos, page.photos), since: feed.since };
}

export function addUpdates(feed: Feed, { photos, removed, count, since }: GuestUpdates): Feed {
  const { edge } = feed;
  const merged = merge(feed.photos, photos, removed);
  const within = edge && merged !== feed.photos ? merged.filter((photo) => newestFirst(photo, edge) <= 0) : merged;
  return { ...feed, photos: within, count, since };
}

export type FeedSource = Pick<GuestSession, 'api' | 'params'>;

export async function extendFeed({ api, params }: FeedSource, feed: Feed, limit?: number): Promise<Feed> {
  if (!feed.next) return feed;
  return addPage(feed, await api('GET /g/:slug/photos', { params, query: { cursor: feed.next, limit } }));
}

export async function loadFeed(source: FeedSource, length = GUEST_PAGE_SIZE): Promise<Feed> {
  const limit = Math.min(Math.max(length, GUEST_PAGE_SIZE), MAX_GUEST_PAGE_SIZE);
  let feed = startFeed(await source.api('GET /g/:slug/photos', { params: source.params, query: { limit } }));
  while (feed.next && feed.photos.length < length) feed = await extendFeed(source, feed, limit);
  return feed;
}

const GIVE_UP_MS = (GUEST_WAIT_SECONDS + 10) * 1000;

/** With `wait`, the server answers when something changes. A link that died silently would never answer. */
export async function refreshFeed(source: FeedSource, feed: Feed, wait: number, cancelled: AbortSignal): Promise<Feed> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, GIVE_UP_MS);
  cancelled.addEventListener('abort', abort);
  const updates = await source
    .api('GET /g/:slug/updates', { params: source.params, query: { since: feed.since, wait }, signal: request.signal })
    .finally(() => clearTimeout(timer));
  // Reloaded to the same length, so that the guest keeps their place.
  return updates.reset ? loadFeed(source, feed.photos.length) : addUpdates(feed, updates);
}
