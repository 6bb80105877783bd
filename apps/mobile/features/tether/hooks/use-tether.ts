import type { TetherSessionRecord } from '@gallery/contract';
import { TETHER_REPORT_MS } from '@gallery/contract/rules';
import { isActive, type TetherSnapshot } from '@gallery/tether';
import { useQuery } from '@tanstack/react-query';
import { useEventStream } from '@/features/photos/hooks/use-event-photos';
import { api } from '@/services/api';
import { useTetherStore } from '../stores/tether-store';

export interface TetherView {
  /** This device's session for the event, if it has had one. */
  here: TetherSnapshot | null;
  /** Cameras that the owner's other devices have tethered to the event. */
  elsewhere: TetherSessionRecord[];
  /** The event that this device's camera is shooting into, which may be another. */
  busyWith: string | null;
}

export function useTether(eventId: string): TetherView {
  const current = useTetherStore((store) => (store.current?.eventId === eventId ? store.current : null));
  const busyWith = useTetherStore((store) =>
    store.current && isActive(store.current.snapshot.state) ? store.current.eventId : null,
  );
  const { data, isError, refetch } = useQuery({
    queryKey: ['event', eventId, 'tether'],
    queryFn: ({ signal }) => api('GET /events/:id/tether', { params: { id: eventId }, signal }),
    // A device that dies sends no notice.
    refetchInterval: ({ state }) => state.data?.sessions.some((other) => isActive(other.state)) && TETHER_REPORT_MS,
  });
  useEventStream(eventId, (notice) => {
    if (notice.type === 'changed' && notice.topic === 'tether') void refetch();
  });
  const sessions = isError ? [] : (data?.sessions ?? []);
  return {
    busyWith,
    here: current?.snapshot ?? null,
    elsewhere: sessions.filter(({ id, state }) => id !== current?.sessionId && isActive(state)),
  };
}
