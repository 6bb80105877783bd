import { within } from '@gallery/contract/client';
import { GUEST_WAIT_SECONDS } from '@gallery/contract/guest-rules';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** After a failure the answer is wanted at once, to take the notice away. */
export function waitSeconds(queries: QueryClient, queryKey: QueryKey): number {
  return queries.getQueryState(queryKey)?.error ? 0 : GUEST_WAIT_SECONDS;
}

/** Waits a little longer than the server may. */
export function patiently<Reply>(
  ask: (signal: AbortSignal) => Promise<Reply>,
  cancelled?: AbortSignal,
  seconds = GUEST_WAIT_SECONDS + 10,
): Promise<Reply> {
  return within(seconds * 1000, ask, cancelled);
}
