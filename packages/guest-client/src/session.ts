import type { GalleryEntry } from '@gallery/contract';
import { ApiError, createApi, resolveUrl, type Api } from '@gallery/contract/client';
import { createMemory, type DeviceMemory, type DeviceStorage } from './memory';

export interface SessionOptions {
  slug: string;
  /** Empty for the page's own origin. */
  baseUrl: string;
  /** A function, because a browser that blocks storage throws as soon as it is named. */
  storage: () => DeviceStorage;
  token?: string;
}

/** `closed` is a draft, an ended link or a wrong one: the server does not say which. */
export type Door = { state: 'open' } | { state: 'locked'; entry: GalleryEntry } | { state: 'closed' };

export interface GuestSession extends DeviceMemory {
  api: Api;
  params: { slug: string };
  url(path: string): string;
  /** Gets in without asking, where that is possible. */
  enter(): Promise<Door>;
  unlock(password: string): Promise<void>;
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function createGuestSession({ slug, baseUrl, storage, token: firstToken }: SessionOptions): GuestSession {
  const params = { slug };
  let token = firstToken ?? null;
  const { recall, remember } = createMemory(storage, `guest:${baseUrl}/g/${slug}`);

  const publicApi = createApi({ baseUrl: () => baseUrl });
  const api = createApi({ baseUrl: () => baseUrl, token: () => token, renew: unlockSilently });

  async function unlock(password?: string): Promise<void> {
    const { device, pass } = await recall();
    // Saved first, so that reloading the page does not make this a new device with new tries.
    await remember({ device });
    const reply = await publicApi('POST /g/:slug/unlock', { params, body: { password, pass, device } });
    token = reply.token;
    await remember({ pass: reply.pass });
  }

  async function unlockSilently(): Promise<boolean> {
    try {
      await unlock();
      return true;
    } catch (error) {
      if (!hasStatus(error, 403, 404)) throw error;
      token = null;
      return false;
    }
  }

  async function enter(): Promise<Door> {
    try {
      const [entry, { pass }] = await Promise.all([publicApi('GET /g/:slug/entry', { params }), recall()]);
      const mayEnter = !entry.hasPassword || pass !== undefined;
      return mayEnter && (await unlockSilently()) ? { state: 'open' } : { state: 'locked', entry };
    } catch (error) {
      if (hasStatus(error, 404)) return { state: 'closed' };
      throw error;
    }
  }

  return { api, params, url: (path) => resolveUrl(baseUrl, path), enter, unlock, recall, remember };
}
