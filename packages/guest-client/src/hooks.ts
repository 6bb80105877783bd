import type { GuestGallery, GuestPhoto } from '@gallery/contract';
import { GUEST_WAIT_SECONDS } from '@gallery/contract/guest-rules';
import { STREAM_POLL_MS } from '@gallery/contract/rules';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { extendFeed, loadFeed, refreshFeed, type Feed } from './feed';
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
  archiveUrl?: string;
  /** The photographer has split, hidden or erased the matched subject. */
  ended?: boolean;
}

/** Pages and updates take turns in one query, so that a late page cannot bring back a photo that was removed. */
export function useAllPhotos(): PhotoList {
  const session = useGuestSession();
  const queries = useQueryClient();
  const wantsMore = useRef(false);
  const { data, error, refetch } = useQuery({
    queryKey: guestKeys.feed,
    async queryFn({ signal }) {
      const feed = queries.getQueryData<Feed>(guestKeys.feed);
      if (!feed) return loadFeed(session);
      // After a failure the answer is wanted at once, to take the offline notice away.
      const wait = queries.getQueryState(guestKeys.feed)?.error ? 0 : GUEST_WAIT_SECONDS;
      if (!wantsMore.current) return refreshFeed(session, feed, wait, signal);
      const longer = await extendFeed(session, feed);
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
    error,
    retry: () => void refetch(),
    loadMore: data?.next ? loadMore : undefined,
  };
}

interface Personal {
  photos: GuestPhoto[];
  revision?: string;
  archiveUrl?: string;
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
        await remember({ matchId: undefined });
        return { photos: [], ended: true };
      }
    },
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.ended ? false : PERSONAL_POLL_MS),
  });
  return { ...data, photos: data?.photos, count: data?.photos.length, error, retry: () => void refetch() };
}

export interface Match {
  /** Undefined while the device's memory is read. */
  matchId: string | null | undefined;
  forget(): void;
}

export function useMatch(): Match {
  const { api, params, recall, remember } = useGuestSession();
  const queries = useQueryClient();
  const { data: matchId } = useQuery({
    queryKey: guestKeys.match,
    queryFn: async () => (await recall()).matchId ?? null,
    staleTime: Infinity,
  });
  // The device forgets first: that must work offline too, and the server's row alone identifies nobody.
  const { mutate } = useMutation({
    async mutationFn(id: string) {
      await remember({ matchId: undefined });
      queries.setQueryData(guestKeys.match, null);
      await api('DELETE /g/:slug/personal', { params, query: { matchId: id } });
    },
  });
  return { matchId, forget: () => void (matchId && mutate(matchId)) };
}

/** Takes the form with `consent` and `selfie`, and tells whether anyone matched. */
export function useFindMe(): UseMutationResult<boolean, Error, () => Promise<FormData>> {
  const { api, params, remember } = useGuestSession();
  const queries = useQueryClient();
  return useMutation({
    async mutationFn(prepare: () => Promise<FormData>) {
      const { photos, matchId } = await api('POST /g/:slug/findme', { params, body: await prepare() });
      if (!matchId) return false;
      await remember({ matchId });
      queries.setQueryData<Personal>(guestKeys.personal(matchId), { photos });
      queries.setQueryData(guestKeys.match, matchId);
      return true;
    },
  });
}
