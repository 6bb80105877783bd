import type { Choice } from '@gallery/contract';
import { STREAM_POLL_MS } from '@gallery/contract/rules';
import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { orderOf, type Feed } from './feed';
import type { PhotoList } from './hooks';
import { patiently, waitSeconds } from './long-poll';
import { createOutbox, withChanges, type Outbox, type OutboxState } from './outbox';
import { guestKeys, useGuestSession } from './visit';

const BETWEEN_POLLS_MS = 50;

export interface Choosing extends OutboxState, Pick<Outbox, 'add'> {
  /** Undefined until it has been fetched. */
  choice: Choice | undefined;
  send: UseMutationResult<void, Error, void>;
}

/** A client's choice, kept in step with their other devices. `onRefused` must be stable. */
export function useChoice(onRefused: (error: Error) => void): Choosing {
  const session = useGuestSession();
  const queries = useQueryClient();
  const queryKey = guestKeys.choice;
  const { api, params } = session;
  const known = (): Choice | undefined => queries.getQueryData<Choice>(queryKey);
  // A poll and a change may be answered in either order.
  const later = (reply: Choice, held = known()): Choice => (held && held.version > reply.version ? held : reply);
  const onSaved = (reply: Choice): void => void queries.setQueryData(queryKey, later(reply));

  const [outbox] = useState(() => createOutbox(session, { onSaved, onRefused }));
  const waiting = useSyncExternalStore(outbox.subscribe, outbox.state);
  const { data } = useQuery({
    queryKey,
    async queryFn({ signal: cancelled }) {
      const before = known();
      const query = { revision: before?.revision, wait: waitSeconds(queries, queryKey) };
      const reply = await patiently((signal) => api('GET /g/:slug/picks', { params, query, signal }), cancelled);
      return known() === before ? reply : later(reply);
    },
    staleTime: 0,
    refetchInterval: ({ state }) => (state.error ? STREAM_POLL_MS : BETWEEN_POLLS_MS),
  });
  const send = useMutation({ mutationFn: async () => onSaved(await api('POST /g/:slug/picks/send', { params })) });
  const choice = useMemo(() => data && withChanges(data, waiting.unsent), [data, waiting.unsent]);
  return { ...waiting, add: outbox.add, choice, send };
}

/** The picks, and the photos of `alsoIds`. Those that the page has listed already show at once, also offline. */
export function usePickedPhotos(choice: Choice | undefined, alsoIds: string[]): PhotoList {
  const { api, params } = useGuestSession();
  const queries = useQueryClient();
  const [known] = useState(() => {
    const feeds = queries.getQueriesData<Feed>({ queryKey: guestKeys.feeds });
    return new Map(feeds.flatMap(([, feed]) => feed?.photos ?? []).map((photo) => [photo.id, photo]));
  });
  const { data, error, refetch } = useQuery({
    queryKey: [...guestKeys.inside, 'picked', choice?.revision],
    async queryFn() {
      for (const photo of (await api('GET /g/:slug/picks/photos', { params })).photos ?? []) known.set(photo.id, photo);
      return new Map(known);
    },
    gcTime: 0,
  });
  const photos = useMemo(() => {
    const ids = [...new Set([...(choice?.photoIds ?? []), ...alsoIds])];
    const found = ids.flatMap((id) => (data ?? known).get(id) ?? []).sort(orderOf({ oldestFirst: true }));
    return data || found.length > 0 ? found : undefined;
  }, [choice?.photoIds, alsoIds, data, known]);
  return { photos, count: photos?.length, error, retry: () => void refetch() };
}
