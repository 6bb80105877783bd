import type { GuestPage, GuestPhoto, GuestUpdates } from '@gallery/contract';
import { GUEST_PAGE_SIZE, MAX_GUEST_PAGE_SIZE, removalTag } from '@gallery/contract/guest-rules';
import type { GuestSession } from './session';

/** The start of the gallery, as far down as the guest has scrolled. */
export interface Feed extends GuestPage {
  /** Where the last page ended. Photos beyond it wait for their page, or the list would have gaps. */
  edge: GuestPhoto | null;
}

const ORDER_FIELDS = ['capturedAt', 'fileName', 'id'] as const;

/** The server's order. Its times are all in one format, so they compare as text. */
export function newestFirst(a: GuestPhoto, b: GuestPhoto): number {
  const field = ORDER_FIELDS.find((each) => a[each] !== b[each]);
  return !field ? 0 : a[field] < b[field] ? 1 : -1;
}

export function orderOf({ oldestFirst }: Pick<GuestPage, 'oldestFirst'>): typeof newestFirst {
  return oldestFirst ? (a, b) => newestFirst(b, a) : newestFirst;
}

export function startFeed(page: GuestPage): Feed {
  return { ...page, edge: page.next ? (page.photos.at(-1) ?? null) : null };
}

function merge(feed: Feed, changed: GuestPhoto[], removed: string[] = []): GuestPhoto[] {
  if (changed.length + removed.length === 0) return feed.photos;
  const outdated = new Set([...removed, ...changed.map((photo) => photo.id)]);
  const kept = feed.photos.filter(({ id }) => !outdated.has(id) && !outdated.has(removalTag(id)));
  return [...kept, ...changed].sort(orderOf(feed));
}

/** Keeps the older `since`: the photos above this page have not been brought up to date. */
export function addPage(feed: Feed, page: GuestPage): Feed {
  return { ...startFeed(page), photos: merge(feed, page.photos), since: feed.since };
}

export function addUpdates(feed: Feed, { photos, removed, count, since }: GuestUpdates): Feed {
  const { edge } = feed;
  const order = orderOf(feed);
  const merged = merge(feed, photos, removed);
  const within = edge && merged !== feed.photos ? merged.filter((photo) => order(photo, edge) <= 0) : merged;
  return { ...feed, photos: within, count, since };
}

export type FeedSource = Pick<GuestSession, 'api' | 'params'> & { person?: string };

export async function extendFeed({ api, params, person }: FeedSource, feed: Feed, limit?: number): Promise<Feed> {
  if (!feed.next) return feed;
  return addPage(feed, await api('GET /g/:slug/photos', { params, query: { cursor: feed.next, limit, person } }));
}

export async function loadFeed(source: FeedSource, length = GUEST_PAGE_SIZE): Promise<Feed> {
  const { api, params, person } = source;
  const limit = Math.min(Math.max(length, GUEST_PAGE_SIZE), MAX_GUEST_PAGE_SIZE);
  let feed = startFeed(await api('GET /g/:slug/photos', { params, query: { limit, person } }));
  while (feed.next && feed.photos.length < length) feed = await extendFeed(source, feed, limit);
  return feed;
}
