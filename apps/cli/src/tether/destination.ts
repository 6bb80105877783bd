import { createHash } from 'node:crypto';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { findKey } from '@gallery/contract';
import { type Api, ApiError, createApi } from '@gallery/contract/client';
import type { Journal } from '@gallery/tether';

const REQUEST_LIMIT_MS = 15_000;

export interface Destination {
  api: Api;
  eventId: string;
  /** Tells this server and account's queue from others on the same computer. */
  key: string;
  /** Null when the server cannot be reached just now. */
  eventName: string | null;
}

/** An account or a shooter's key. */
interface Sender {
  api: Api;
  /** The same for as long as the same queue should be used. */
  identity(eventId: string): string;
  findEvent(): Promise<{ id: string; name: string }>;
}

export const shortHash = (text: string): string => createHash('sha256').update(text).digest('hex').slice(0, 16);
const signal = (): AbortSignal => AbortSignal.timeout(REQUEST_LIMIT_MS);

export function usualStateDir(): string {
  const { DATA_DIR } = process.env;
  return DATA_DIR ? join(DATA_DIR, 'tether') : join(homedir(), '.tethered-gallery');
}

function account(server: string, eventId: string | undefined): Sender {
  const { GALLERY_EMAIL, GALLERY_PASSWORD: password } = process.env;
  if (!GALLERY_EMAIL || !password) {
    throw new Error('Set GALLERY_EMAIL and GALLERY_PASSWORD to the event’s owner, or GALLERY_KEY to a shooter’s key.');
  }
  if (!eventId) throw new Error('Name the event with --event.');
  const email = GALLERY_EMAIL.trim().toLowerCase();
  const baseUrl = (): string => server;
  let token: string | null = null;

  async function signIn(): Promise<boolean> {
    ({ token } = await createApi({ baseUrl })('POST /auth/email', {
      body: { email, password: password! },
      signal: signal(),
    }));
    return true;
  }
  const api = createApi({ baseUrl, token: () => token, renew: signIn });
  return {
    api,
    identity: () => email,
    async findEvent() {
      await signIn();
      return api('GET /events/:id', { params: { id: eventId }, signal: signal() }).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.status === 404)) throw error;
        throw new Error(`${email} has no event with the id ${eventId}.`);
      });
    },
  };
}

function shooter(server: string, typed: string, eventId: string | undefined): Sender {
  const key = findKey(typed);
  if (!key) throw new Error('GALLERY_KEY is not a shooter’s key. Paste the key, or its whole link.');
  const api = createApi({ baseUrl: () => server, token: () => key });
  return {
    api,
    // Not the key itself, so that a new key takes up what a revoked one left.
    identity: (id) => `shooter ${id}`,
    async findEvent() {
      const { event } = await api('GET /key', { signal: signal() });
      if (eventId && event.id !== eventId) throw new Error(`This key is for another event: ${event.name}.`);
      return event;
    },
  };
}

/** A camera's Wi-Fi often has no way to the server, so an event that was reached before may be shot into offline. */
export async function openDestination(
  server: string,
  eventId: string | undefined,
  journal: Journal,
): Promise<Destination> {
  const { GALLERY_KEY } = process.env;
  const { api, identity, findEvent } = GALLERY_KEY ? shooter(server, GALLERY_KEY, eventId) : account(server, eventId);
  const keyOf = (id: string): string => shortHash(`${server} ${identity(id)}`);
  const page = `events-${GALLERY_KEY ? shortHash(GALLERY_KEY) : keyOf(eventId!)}`;
  const reached = (await journal.read(page)).split('\n').filter(Boolean);
  // A fetch whose socket closes at once can wait on nothing, and its time-out would not keep Node alive.
  const keepAlive = setInterval(() => {}, REQUEST_LIMIT_MS);
  try {
    const { id, name } = await findEvent();
    if (!reached.includes(id)) await journal.append(page, `${id}\n`);
    return { api, eventId: id, key: keyOf(id), eventName: name };
  } catch (error) {
    if (!(error instanceof ApiError) && (error as Error).name !== 'TimeoutError') throw error;
    const status = error instanceof ApiError ? error.status : 0;
    if (status > 0 && status < 500) throw new Error(`Cannot sign in to ${server}: ${(error as Error).message}`);
    const id = eventId ?? reached[0];
    if (!id || !reached.includes(id)) throw new Error(`The server at ${server} cannot be reached.`);
    return { api, eventId: id, key: keyOf(id), eventName: null };
  } finally {
    clearInterval(keepAlive);
  }
}
