import { pathOf, within } from '@gallery/contract/client';
import { AppState } from 'react-native';
import { eventKeys } from '@/features/events/hooks/use-events';
import { onQueueEvent } from '@/features/uploads/services/queue';
import { api, mediaUrl } from '@/services/api';
import { isOnline, useConnectivity } from '@/services/connectivity';
import { queryClient } from '@/services/query-client';
import { onSessionEnd, useSession } from '@/services/session';
import { EventFeed } from '../feed/event-feed';
import { FIRST_SCREEN_PHOTOS } from '../feed/ports';
import { cacheOf, clearCachedPhotos } from './photo-cache';

/** Small enough to arrive within the time-out on one bar of signal. */
const PAGE_PHOTOS = 500;
const REQUEST_TIMEOUT_MS = 60_000;
/** Going from one of an event's screens to another does not load it again. */
const LINGER_MS = 5000;

interface OpenFeed {
  feed: EventFeed;
  users: number;
  closeTimer?: ReturnType<typeof setTimeout>;
}

const open = new Map<string, OpenFeed>();

function createFeed(id: string): EventFeed {
  const params = { id };
  const feed = new EventFeed({
    cache: cacheOf(id),
    fetchNewest: () =>
      within(REQUEST_TIMEOUT_MS, (signal) =>
        api('GET /events/:id/photos/newest', { params, signal, query: { limit: FIRST_SCREEN_PHOTOS } }),
      ),
    fetchChanges: (since) =>
      within(REQUEST_TIMEOUT_MS, (signal) =>
        api('GET /events/:id/photos', { params, signal, query: { since: since || undefined, limit: PAGE_PHOTOS } }),
      ),
    openSocket(since) {
      const path = pathOf('/events/:id/stream', {
        params,
        query: { since, token: useSession.getState().token },
      });
      return new WebSocket(mediaUrl(path).replace(/^http/, 'ws'));
    },
  });
  feed.onNotice((notice) => {
    if (notice.type === 'changed' && notice.topic === 'event') {
      void queryClient.invalidateQueries({ queryKey: eventKeys.one(id) });
    }
  });
  feed.subscribe(() => {
    if (feed.getState().status !== 'gone') return;
    void clearCachedPhotos(id);
    void queryClient.invalidateQueries({ queryKey: eventKeys.list });
  });
  return feed;
}

/** One feed for each event, shared by its screens. It does nothing until it is held. */
export function feedOf(eventId: string): EventFeed {
  if (!open.has(eventId)) open.set(eventId, { feed: createFeed(eventId), users: 0 });
  return open.get(eventId)!.feed;
}

/** Keeps an event's feed live until the returned function is called. */
export function holdFeed(eventId: string): () => void {
  const feed = feedOf(eventId);
  const entry = open.get(eventId)!;
  clearTimeout(entry.closeTimer);
  if (entry.users++ === 0) feed.refresh();
  return () => {
    if (--entry.users > 0) return;
    entry.closeTimer = setTimeout(() => {
      feed.close({ save: true });
      if (open.get(eventId) === entry) open.delete(eventId);
    }, LINGER_MS);
  };
}

function refreshFeeds(): void {
  for (const { feed, users } of open.values()) if (users > 0) feed.refresh();
}

useConnectivity.subscribe(() => isOnline() && refreshFeeds());
AppState.addEventListener('change', (state) => state === 'active' && refreshFeeds());

onQueueEvent((event) => {
  if (event.type === 'announced') open.get(event.photo.eventId)?.feed.merge([event.photo]);
});

onSessionEnd(() => {
  for (const { feed, closeTimer } of open.values()) {
    clearTimeout(closeTimer);
    feed.close({ save: false });
  }
  open.clear();
  return clearCachedPhotos();
});
