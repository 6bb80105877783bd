import { useEffect, useRef } from 'react';
import { useEventPhotos, useEventStream } from '@/features/photos/hooks/use-event-photos';
import { sleep } from '@/utils/sleep';
import { refreshSubjects } from './use-subjects';

/** During an import faces arrive several times a second; the screens follow at this pace. */
const REFRESH_MS = 1000;
/** A large event's refresh is slow, and should leave the server and the link free most of the time. */
const REST_PER_WORK = 4;
const MAX_REST_MS = 15_000;

/** By event: whether another change has come since its refresh began. */
const refreshing = new Map<string, boolean>();

async function refreshSoon(eventId: string): Promise<void> {
  if (refreshing.has(eventId)) return void refreshing.set(eventId, true);
  do {
    refreshing.set(eventId, false);
    const start = Date.now();
    await refreshSubjects(eventId);
    const rest = Math.min(Math.max(REFRESH_MS, REST_PER_WORK * (Date.now() - start)), MAX_REST_MS);
    await sleep(rest);
  } while (refreshing.get(eventId));
  refreshing.delete(eventId);
}

/** Keeps every subject query of the event current while the caller is mounted. */
export function useLiveSubjects(eventId: string): void {
  useEventStream(eventId, (notice) => {
    if (notice.type === 'changed' && notice.topic === 'subjects') void refreshSoon(eventId);
  });

  // Verdicts change the kept counts, and while the socket is down new photos are the only sign of new faces.
  const { kept, rejected, deleted } = useEventPhotos(eventId).counts;
  const tally = [kept, rejected, deleted].join();
  const seen = useRef(tally);
  useEffect(() => {
    if (seen.current !== tally) void refreshSoon(eventId);
    seen.current = tally;
  }, [eventId, tally]);
}
