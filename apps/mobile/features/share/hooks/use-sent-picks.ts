import type { SentPicks } from '@gallery/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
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

export function openPicks({ id: linkId, eventId: id, bookId }: Pick<SentPicks, 'id' | 'eventId' | 'bookId'>): void {
  router.push(`/event/${id}/book/${bookId}`);
  // If this does not get through, the notice stays.
  api('POST /events/:id/client-links/:linkId/seen', { params: { id, linkId } }).then(refreshSentPicks, () => {});
}

/** Tells of picks that arrive while the app is open. Earlier ones wait above the list of events. */
export function useSentPicksNotices(): void {
  const sent = useSentPicks();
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
