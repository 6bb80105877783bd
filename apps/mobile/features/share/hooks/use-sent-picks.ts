import type { SentPicks } from '@gallery/contract';
import { useQuery } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { toast } from '@/components/ui';
import { api } from '@/services/api';
import { notifier } from '@/services/notifier';
import { queryClient } from '@/services/query-client';

const SENT_KEY = ['sent-picks'];
const POLL_MS = 60_000;

export function refreshSentPicks(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SENT_KEY });
}

export function useSentPicks(): SentPicks[] | undefined {
  return useQuery({
    queryKey: SENT_KEY,
    queryFn: async () => (await api('GET /sent-picks')).sent,
    refetchInterval: POLL_MS,
    refetchIntervalInBackground: true,
  }).data;
}

type Picks = Pick<SentPicks, 'eventId' | 'bookId'>;

/** Share, where the choice can be reopened, if its book has been deleted. */
const pathTo = ({ eventId, bookId }: Picks): `/event/${string}/book/${string}` | `/event/${string}/share` =>
  bookId ? `/event/${eventId}/book/${bookId}` : `/event/${eventId}/share`;

export function openPicks(picks: Picks): void {
  router.push(pathTo(picks));
}

/** By whichever way the photographer came to the book. If this does not get through, the notice stays. */
function useSeenOnOpening(sent: SentPicks[] | undefined): void {
  const path = usePathname();
  const { id: linkId, eventId: id } = sent?.find((picks) => pathTo(picks) === path) ?? {};
  useEffect(() => {
    if (!id || !linkId) return;
    api('POST /events/:id/client-links/:linkId/seen', { params: { id, linkId } }).then(refreshSentPicks, () => {});
  }, [id, linkId]);
}

/** Tells of picks that arrive while the app is open. Earlier ones wait above the list of events. */
export function useSentPicksNotices(): void {
  const sent = useSentPicks();
  useSeenOnOpening(sent);
  const known = useRef<SentPicks[]>(undefined);
  useEffect(() => {
    for (const picks of sent ?? []) {
      if (!known.current || known.current.some(({ id, sentAt }) => id === picks.id && sentAt === picks.sentAt))
        continue;
      toast.success(`${picks.name} sent their picks`, { label: 'Open', onPress: () => openPicks(picks) });
      void notifier.notify('picks-sent', { eventId: picks.eventId, client: picks.name, event: picks.eventName });
    }
    known.current = sent;
  }, [sent]);
}
