import { ApiError } from '@gallery/contract/client';

/** Trying again cannot help. */
export class RefusedError extends Error {}

export class EventGoneError extends RefusedError {
  constructor() {
    super('Its event has been deleted.');
  }
}

export type Failure =
  { kind: 'refused' | 'passing'; message: string } | { kind: 'session-expired' | 'server-busy' | 'key-ended' };

const UNAUTHORISED = 401;
const TOO_MANY_REQUESTS = 429;
/** A bad request, a file that is gone, one that is too large, and one that is no photo. */
const FINAL_STATUSES = [400, 404, 413, 415];

/** A proxy or a Wi-Fi sign-in page answers with the same statuses, and says nothing about the file. */
export const isFromServer = (error: ApiError): boolean => error.code !== 'http_error';

export function classify(error: unknown): Failure {
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof RefusedError) return { kind: 'refused', message };
  if (error instanceof ApiError) {
    if (error.code === 'key_ended') return { kind: 'key-ended' };
    if (error.status === UNAUTHORISED) return { kind: 'session-expired' };
    if (error.status === TOO_MANY_REQUESTS) return { kind: 'server-busy' };
    if (isFromServer(error) && FINAL_STATUSES.includes(error.status)) return { kind: 'refused', message };
  }
  return { kind: 'passing', message };
}
