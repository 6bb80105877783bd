import type { Reply, TetherSessionRecord } from '@gallery/contract';
import { TETHER_REPORT_MS } from '@gallery/contract/rules';
import { isActive, type TetherSnapshot } from '@gallery/tether';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from '@/components/ui';
import { eventKeys } from '@/features/events/hooks/use-events';
import { useEventStream } from '@/features/photos/hooks/use-event-photos';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { resumeTethering } from '../services/tethering';
import { useTetherStore } from '../stores/tether-store';
import { cameraName } from '../wording';

type Tethers = Reply<'GET /events/:id/tether'>;

/** An import changes the count, and sends no notice about cameras. */
const RECOUNT_MS = 3000;

const tethersOf = (id: string) =>
  ({
    queryKey: [...eventKeys.root(id), 'tether'],
    queryFn: ({ signal }: { signal: AbortSignal }) => api('GET /events/:id/tether', { params: { id }, signal }),
  }) as const;

function useTethers(eventId: string): UseQueryResult<Tethers> {
  const query = useQuery({
    ...tethersOf(eventId),
    refetchInterval: ({ state: { data } }) =>
      // A device that dies sends no notice.
      data?.onCard.count ? RECOUNT_MS : data?.sessions.some(({ state }) => isActive(state)) && TETHER_REPORT_MS,
  });
  useEventStream(eventId, (notice) => {
    if (notice.type === 'changed' && notice.topic === 'tether') void query.refetch();
  });
  return query;
}

export interface OwnCamera {
  /** This device's session for the event, if it has had one. */
  here: TetherSnapshot | null;
  /** The event that this device's camera is shooting into, which may be another. */
  busyWith: string | null;
}

export function useOwnCamera(eventId: string): OwnCamera {
  const here = useTetherStore(({ current }) => (current?.eventId === eventId ? current.snapshot : null));
  const busyWith = useTetherStore(({ current }) =>
    current && isActive(current.snapshot.state) ? current.eventId : null,
  );
  return { here, busyWith };
}

/** Cameras that reach the event through other devices or by FTP. */
export function useOtherCameras(eventId: string): TetherSessionRecord[] {
  const ownId = useTetherStore(({ current, before }) => (current ?? before)?.sessionId);
  const { data, isError } = useTethers(eventId);
  return isError ? [] : (data?.sessions.filter(({ id, state }) => id !== ownId && isActive(state)) ?? []);
}

/** Shots that a Sony or Fujifilm took during a drop, until they are imported or dismissed. `names` are the first few. */
export function useShotsOnCard(eventId: string): { count: number; names: string[]; dismiss: () => void } {
  const { data, refetch } = useTethers(eventId);
  const unreported = useTetherStore(({ current }) => (current?.eventId === eventId ? current.unreported : 0));
  const { mutate } = useMutation({
    mutationFn: () => api('DELETE /events/:id/tether/missed', { params: { id: eventId } }),
    onSuccess: () => refetch(),
    onError: toast.error,
  });
  return { count: (data?.onCard.count ?? 0) + unreported, names: data?.onCard.names ?? [], dismiss: () => mutate() };
}

/** The cameras that are connected to the event now, on any device. Offline, only this device's is known. */
export async function shootingInto(eventId: string): Promise<string[]> {
  const { current } = useTetherStore.getState();
  const reply = await queryClient.fetchQuery({ ...tethersOf(eventId), networkMode: 'always' }).catch(() => null);
  const others = reply?.sessions.filter(({ id }) => id !== current?.sessionId) ?? [];
  return [...(current?.eventId === eventId ? [current.snapshot] : []), ...others]
    .filter(({ state }) => isActive(state))
    .map(cameraName);
}

/** Carries on with the session that a reload or a crash cut off. */
export function useResumeTethering(): void {
  const before = useTetherStore((store) => store.before);
  useEffect(() => {
    if (before) resumeTethering();
  }, [before]);
}
