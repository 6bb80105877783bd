import type { GuestGallery, GuestPhoto } from '@gallery/contract';
import { removalTag } from '@gallery/contract/guest-rules';
import { STREAM_POLL_MS } from '@gallery/contract/rules';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { addUpdates, extendFeed, loadFeed, type Feed } from './feed';
import { patiently, waitSeconds } from './long-poll';
import { hasStatus, type Door } from './session';
import { guestKeys, useGuestSession } from './visit';

const BETWEEN_UPDATES_MS = 1000;
const PERSONAL_POLL_MS = 10_000;
const CLOSED_POLL_MS = 15_000;
const BRANDING_POLL_MS = 60_000;

/** A guest who scans the code before the gallery is published gets in once it is. */
export function useDoor(): UseQueryResult<Door> {
  return useQuery({
    queryKey: guestKeys.door,
    queryFn: useGuestSession().enter,
    staleTime: Infinity,
    refetchInterval: ({ state }) => (state.data?.state === 'open' ? false : CLOSED_POLL_MS),
  });
}

export function useUnlock(): UseMutationResult<void, Error, string> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: useGuestSession().unlock,
    async onSuccess() {
      await queries.cancelQueries({ queryKey: guestKeys.door });
      queries.setQueryData<Door>(guestKeys.door, { state: 'open' });
    },
  });
}

export function useGallery(): UseQueryResult<GuestGallery> {
  const { api, params } = useGuestSession();
  return useQuery({
    queryKey: guestKeys.gallery,
    queryFn: () => api('GET /g/:slug/gallery', { params }),
    refetchInterval: BRANDING_POLL_MS,
  });
}

/** A list as the views need it. With both `photos` and `error`, the photos are the last that could be fetched. */
export interface PhotoList {
  photos: GuestPhoto[] | undefined;
  count: number | undefined;
  error: Error | null;
  retry(): void;
  /** Absent once the list is complete. */
  loadMore?: () => void;
  oldestFirst?: boolean;
  archiveUrl?: string | null;
  /** The photographer has split, hidden or erased the matched subject, or switched Find Me off. */
  ended?: boolean;
}

/** Pages and updates take turns in one query, so that a late page cannot bring back a photo that was removed. */
export function useAllPhotos(person?: string): PhotoList {
  const source = { ...useGuestSession(), person };
  const queries = useQueryClient();
  const queryKey = guestKeys.feed(person);
  const wantsMore = useRef(false);

  async function refresh(feed: Feed, cancelled: AbortSignal): Promise<Feed> {
    const { api, params } = source;
    const query = { since: feed.since, wait: waitSeconds(queries, queryKey), person };
    const updates = await patiently((signal) => api('GET /g/:slug/updates', { params, query, signal }), cancelled);
    const cover = queries.getQueryData<GuestGallery>(guestKeys.gallery)?.cover;
    const coverChanged = cover ? updates.removed.includes(removalTag(cover.id)) : updates.photos.length > 0;
    if (updates.reset || coverChanged) void queries.invalidateQueries({ queryKey: guestKeys.gallery });
    // Reloaded to the same length, so that the guest keeps their place.
    return updates.reset ? loadFeed(source, feed.photos.length) : addUpdates(feed, updates);
  }

  const { data, error, refetch } = useQuery({
    queryKey,
    async queryFn({ signal }) {
      const feed = queries.getQueryData<Feed>(queryKey);
      if (!feed) return loadFeed(source);
      if (!wantsMore.current) return refresh(feed, signal);
      const longer = await extendFeed(source, feed);
      wantsMore.current = false;
      return longer;
    },
    refetchInterval: ({ state }) => (state.error ? STREAM_POLL_MS : BETWEEN_UPDATES_MS),
    // Comparing by position would copy every photo when one is added at the top.
    structuralSharing: false,
  });
  const loadMore = useCallback(() => {
    if (wantsMore.current) return;
    wantsMore.current = true;
    void refetch();
  }, [refetch]);
  return {
    photos: data?.photos,
    count: data?.count,
    oldestFirst: data?.oldestFirst,
    error,
    retry: () => void refetch(),
    loadMore: data?.next ? loadMore : undefined,
  };
}

export interface Personal {
  photos: GuestPhoto[];
  revision?: string;
  archiveUrl?: string | null;
  ended?: boolean;
}

/** The photos of a remembered match or, without one, of the subject whose link this is. */
export function usePersonalPhotos(matchId?: string): PhotoList {
  const { api, params, remember } = useGuestSession();
  const queries = useQueryClient();
  const queryKey = guestKeys.personal(matchId);
  const { data, error, refetch } = useQuery<Personal>({
    queryKey,
    async queryFn() {
      const known = queries.getQueryData<Personal>(queryKey);
      try {
        const reply = await api('GET /g/:slug/personal', { params, query: { matchId, revision: known?.revision } });
        return { ...reply, photos: reply.photos ?? known?.photos ?? [] };
      } catch (failure) {
        if (!hasStatus(failure, 410)) throw failure;
        // Another tab may have found a new match meanwhile.
        await remember((known) => (known.matchId === matchId ? { matchId: undefined } : {}));
        // The gallery says whether a new selfie could help.
        await queries.invalidateQueries({ queryKey: guestKeys.gallery });
        return { photos: [], ended: true };
      }
    },
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.ended ? false : PERSONAL_POLL_MS),
  });
  return { ...data, photos: data?.photos, count: data?.photos.length, error, retry: () => void refetch() };
}
