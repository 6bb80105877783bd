import { createHash } from 'node:crypto';
import { type Api, ApiError, createApi } from '@gallery/contract/client';
import type { Journal } from '@gallery/tether';

const REQUEST_LIMIT_MS = 15_000;

export interface Destination {
  api: Api;
  /** Tells this server and account's queue from others on the same computer. */
  key: string;
  /** Null when the server cannot be reached just now. */
  eventName: string | null;
}

function credentials(): { email: string; password: string } {
  const { GALLERY_EMAIL: email, GALLERY_PASSWORD: password } = process.env;
  if (!email || !password)
    throw new Error('Set GALLERY_EMAIL and GALLERY_PASSWORD to the account that owns the event.');
  return { email: email.trim().toLowerCase(), password };
}

/** A camera's Wi-Fi often has no way to the server, so an event that was reached before may be tethered offline. */
export async function openDestination(server: string, eventId: string, journal: Journal): Promise<Destination> {
  const body = credentials();
  const baseUrl = (): string => server;
  const signal = (): AbortSignal => AbortSignal.timeout(REQUEST_LIMIT_MS);
  const key = createHash('sha256').update(`${server} ${body.email}`).digest('hex').slice(0, 16);
  let token: string | null = null;

  async function signIn(): Promise<boolean> {
    ({ token } = await createApi({ baseUrl })('POST /auth/email', { body, signal: signal() }));
    return true;
  }
  const api = createApi({ baseUrl, token: () => token, renew: signIn });
  const reachedBefore = (await journal.read(`events-${key}`)).includes(eventId);
  // A fetch whose socket closes at once can wait on nothing, and its time-out would not keep Node alive.
  const keepAlive = setInterval(() => {}, REQUEST_LIMIT_MS);
  try {
    await signIn();
    const { name } = await api('GET /events/:id', { params: { id: eventId }, signal: signal() });
    if (!reachedBefore) await journal.append(`events-${key}`, `${eventId}\n`);
    return { api, key, eventName: name };
  } catch (error) {
    const status = error instanceof ApiError ? error.status : 0;
    if (status === 404 && token) throw new Error(`${body.email} has no event with the id ${eventId}.`);
    if (status > 0 && status < 500) throw new Error(`Cannot sign in to ${server}: ${(error as Error).message}`);
    if (!reachedBefore) throw new Error(`The server at ${server} cannot be reached.`);
    return { api, key, eventName: null };
  } finally {
    clearInterval(keepAlive);
  }
}
