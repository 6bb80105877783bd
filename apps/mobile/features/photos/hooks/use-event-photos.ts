import type { StreamNotice } from '@gallery/contract';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStableCallback } from '@/hooks/use-stable-callback';
import type { FeedState } from '../feed/event-feed';
import { feedOf, holdFeed } from '../services/feeds';

export interface EventPhotos extends FeedState {
  retry: () => void;
}

/** An event's photos, live for as long as the component is mounted. */
export function useEventPhotos(eventId: string): EventPhotos {
  const feed = feedOf(eventId);
  useEffect(() => holdFeed(eventId), [eventId]);
  const state = useSyncExternalStore(feed.subscribe, feed.getState);
  return useMemo(() => ({ ...state, retry: feed.refresh }), [state, feed]);
}

/** True once the server says that the event has been deleted. */
export function useIsEventGone(eventId: string): boolean {
  const feed = feedOf(eventId);
  useEffect(() => holdFeed(eventId), [eventId]);
  return useSyncExternalStore(feed.subscribe, () => feed.getState().status === 'gone');
}

/** Calls back on culling progress and on changes to anything but photos. After a reconnection every topic is named. */
export function useEventStream(eventId: string, onNotice: (notice: StreamNotice) => void): void {
  const notify = useStableCallback(onNotice);
  useEffect(() => {
    const stops = [holdFeed(eventId), feedOf(eventId).onNotice(notify)];
    return () => stops.forEach((stop) => stop());
  }, [eventId, notify]);
}
