import type { FindMeResult } from '@gallery/contract';
import { useMutation, useQuery, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { Personal } from './hooks';
import { patiently, waitSeconds } from './long-poll';
import type { Memory } from './memory';
import { hasStatus, type GuestSession } from './session';
import { guestKeys, useGuestSession } from './visit';
import { searchingText } from './wording';

const BETWEEN_LOOKS_MS = 5000;
const LINE_POLL_MS = 2000;

type Remembered = Pick<Memory, 'matchId' | 'ticket'>;

async function keep({ remember }: GuestSession, queries: QueryClient, remembered: Remembered): Promise<void> {
  await remember({ matchId: remembered.matchId, ticket: remembered.ticket });
  await queries.cancelQueries({ queryKey: guestKeys.match });
  queries.setQueryData(guestKeys.match, remembered);
}

function keepMatch(session: GuestSession, queries: QueryClient, matchId: string, { photos }: Personal): Promise<void> {
  queries.setQueryData<Personal>(guestKeys.personal(matchId), { photos });
  return keep(session, queries, { matchId });
}

/** The server answers when the event has changed. The query's data is what it has seen so far. */
function useLooking(ticket: string | undefined): void {
  const session = useGuestSession();
  const queries = useQueryClient();
  const queryKey = guestKeys.looking(ticket);
  const { api, params, recall } = session;

  async function look(cancelled: AbortSignal): Promise<string> {
    const query = { wait: waitSeconds(queries, queryKey) };
    const body = { ticket: ticket!, seen: queries.getQueryData<string>(queryKey) };
    const reply = await patiently(
      (signal) => api('POST /g/:slug/findme/again', { params, query, body, signal }),
      cancelled,
    ).catch((error: unknown) => (hasStatus(error, 410) ? null : Promise.reject(error)));

    if ((await recall()).ticket !== ticket) {
      // Another tab has found them, or has asked to be forgotten.
      if (reply?.matchId) await api('DELETE /g/:slug/personal', { params, query: { matchId: reply.matchId } });
      await queries.invalidateQueries({ queryKey: guestKeys.match });
    } else if (!reply) await keep(session, queries, {});
    else if (reply.matchId) await keepMatch(session, queries, reply.matchId, reply);
    return reply?.seen ?? '';
  }

  useQuery({
    queryKey,
    queryFn: ({ signal }) => look(signal),
    enabled: ticket !== undefined,
    gcTime: 0,
    refetchInterval: BETWEEN_LOOKS_MS,
  });
}

export interface Match {
  /** Undefined while the device's memory is read. */
  matchId: string | null | undefined;
  isLooking: boolean;
  forget(): void;
}

export function useMatch(): Match {
  const session = useGuestSession();
  const queries = useQueryClient();
  // Read again whenever the guest comes back to this tab.
  const { data } = useQuery<Remembered>({ queryKey: guestKeys.match, queryFn: session.recall, staleTime: 0 });
  useLooking(data?.ticket);
  // The device forgets first: that must work offline too, and the server's row alone identifies nobody.
  const { mutate } = useMutation({
    async mutationFn() {
      const { matchId } = await session.recall();
      await keep(session, queries, {});
      if (matchId) await session.api('DELETE /g/:slug/personal', { params: session.params, query: { matchId } });
    },
  });
  return { matchId: data && (data.matchId ?? null), isLooking: data?.ticket !== undefined, forget: () => mutate() };
}

export interface FindMe {
  /** Takes the form with `consent` and `selfie`. */
  search: UseMutationResult<FindMeResult, Error, () => Promise<FormData>>;
  /** What to say during the search. */
  progress: string;
  /** After a search without a match. Until then the ticket is kept nowhere. */
  keepLooking(): Promise<void>;
}

export function useFindMe(): FindMe {
  const session = useGuestSession();
  const queries = useQueryClient();
  const { api, params } = session;
  const request = useRef<AbortController>(null);
  // Leaving gives up the place in line.
  useEffect(() => () => request.current?.abort(), []);
  const search = useMutation({
    async mutationFn(prepare: () => Promise<FormData>) {
      const { signal } = (request.current = new AbortController());
      const result = await api('POST /g/:slug/findme', { params, body: await prepare(), signal });
      request.current = null;
      if (result.matchId) await keepMatch(session, queries, result.matchId, result);
      return result;
    },
    onError: (error) => void (hasStatus(error, 403) && queries.invalidateQueries({ queryKey: guestKeys.gallery })),
  });
  const { data: line } = useQuery({
    queryKey: guestKeys.line,
    queryFn: () => api('GET /g/:slug/findme/line', { params }),
    enabled: search.isPending,
    initialData: { ahead: 0 },
    gcTime: 0,
    refetchInterval: LINE_POLL_MS,
  });
  return {
    search,
    progress: searchingText(line.ahead),
    keepLooking: () => keep(session, queries, { ticket: search.data?.ticket }),
  };
}
