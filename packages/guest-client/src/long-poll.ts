import { ApiError } from '@gallery/contract/client';
import { GUEST_WAIT_SECONDS } from '@gallery/contract/guest-rules';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** After a failure the answer is wanted at once, to take the notice away. */
export function waitSeconds(queries: QueryClient, queryKey: QueryKey): number {
  return queries.getQueryState(queryKey)?.error ? 0 : GUEST_WAIT_SECONDS;
}

/** A link that died silently would never answer. */
export async function patiently<Reply>(
  ask: (signal: AbortSignal) => Promise<Reply>,
  cancelled?: AbortSignal,
  seconds = GUEST_WAIT_SECONDS + 10,
): Promise<Reply> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  const timer = setTimeout(abort, seconds * 1000);
  cancelled?.addEventListener('abort', abort);
  try {
    return await ask(request.signal);
  } catch (error) {
    // A reply that breaks off halfway is no `ApiError` either.
    throw error instanceof ApiError ? error : new ApiError(0, 'unreachable', 'The server cannot be reached.');
  } finally {
    clearTimeout(timer);
  }
}
