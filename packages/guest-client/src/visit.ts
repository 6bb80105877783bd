import type { GuestOpening } from '@gallery/contract';
import { ApiError } from '@gallery/contract/client';
import { STREAM_POLL_MS } from '@gallery/contract/rules';
import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, createElement, useContext, type ReactElement, type ReactNode } from 'react';
import { startFeed } from './feed';
import { createGuestSession, hasStatus, type Door, type GuestSession, type SessionOptions } from './session';

export const guestKeys = {
  door: ['door'],
  inside: ['inside'],
  gallery: ['inside', 'gallery'],
  feeds: ['inside', 'feed'],
  feed: (person?: string) => ['inside', 'feed', person ?? 'all'],
  match: ['inside', 'match'],
  line: ['inside', 'line'],
  looking: (ticket?: string) => ['inside', 'looking', ticket],
  choice: ['inside', 'choice'],
  personal: (matchId?: string) => ['inside', 'personal', matchId ?? 'link'],
} as const;

/** One guest's stay in one gallery. It has its own cache, so that nothing of it is saved with an account's data. */
export interface Visit {
  session: GuestSession;
  queries: QueryClient;
}

const RETRIES = 2;

export function createVisit(options: SessionOptions, opening?: GuestOpening | null): Visit {
  const queries: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      // The link has ended or the password has changed: take the photos off the screen.
      onError(error) {
        if (!hasStatus(error, 401, 404)) return;
        void queries.resetQueries({ queryKey: guestKeys.door });
        queries.removeQueries({ queryKey: guestKeys.inside });
      },
    }),
    defaultOptions: {
      queries: {
        // A server on the venue's own network answers while the phone believes that it is offline.
        networkMode: 'always',
        staleTime: STREAM_POLL_MS,
        retry: (failures, error) =>
          failures < RETRIES && error instanceof ApiError && (error.status === 0 || error.status >= 500),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  if (opening) {
    queries.setQueryData<Door>(guestKeys.door, { state: 'open' });
    queries.setQueryData(guestKeys.gallery, opening.gallery);
    if (opening.page) queries.setQueryData(guestKeys.feed(), startFeed(opening.page));
  }
  return { session: createGuestSession({ ...options, token: opening?.token }), queries };
}

const SessionContext = createContext<GuestSession | null>(null);

export function VisitProvider({ visit, children }: { visit: Visit; children: ReactNode }): ReactElement {
  const inner = createElement(SessionContext, { value: visit.session }, children);
  return createElement(QueryClientProvider, { client: visit.queries }, inner);
}

export function useGuestSession(): GuestSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('Guest hooks need a VisitProvider above them.');
  return session;
}
