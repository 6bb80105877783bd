import { ApiError, type Photo } from '@gallery/contract';
import fc from 'fast-check';
import { EventFeed } from '@/features/photos/feed/event-feed';
import type { FeedCache, Newest, Saved } from '@/features/photos/feed/ports';
import { countPhotos } from '@/features/photos/feed/counts';
import { newestFirst } from '@/features/photos/feed/order';
import { photoAt } from './support/stream';

/** The server's side of the feed, with pages of three and a first screen of four. */
class Backend {
  photos = new Map<string, Photo>();
  version = 0;
  restoredAt?: string;
  restores = 0;
  backup = { photos: new Map<string, Photo>(), version: 0 };
  online = true;
  socketsWork = true;
  sockets = new Set<any>();
  polls = 0;
  saved: { newest: Newest; all: Saved } | null = null;

  write(n: number, fields: Partial<Photo> = {}) {
    const photo = { ...(this.photos.get(`p${n}`) ?? photoAt(n)), ...fields, version: ++this.version };
    this.photos.set(photo.id, photo);
    for (const socket of this.sockets) this.push(socket, photo);
  }

  backUp() {
    this.backup = { photos: new Map(this.photos), version: this.version };
  }

  /** `marked` is the `restore` command's way; copying the data folder back is the other. */
  restore(marked: boolean) {
    this.dropSockets(false);
    Object.assign(this, this.backup, { photos: new Map(this.backup.photos) });
    if (marked) this.restoredAt = `restore ${++this.restores}`;
  }

  listed = () => [...this.photos.values()].filter((photo) => !photo.mergedInto).sort(newestFirst);

  dropSockets(silently: boolean) {
    if (!silently) for (const socket of this.sockets) socket.onclose?.();
    this.sockets.clear();
  }

  open() {
    const cache: FeedCache = {
      readNewest: async () => this.saved?.newest ?? null,
      readAll: async () => this.saved?.all ?? null,
      write: async (newest, photos) => void (this.saved = { newest, all: { ...newest, photos } }),
    };
    const feed = new EventFeed({
      cache,
      fetchNewest: () =>
        this.reply(() => ({
          photos: this.listed()
            .filter((photo) => !photo.deleted)
            .slice(0, 4),
          counts: countPhotos(this.listed()),
          cursor: String(this.version),
          restoredAt: this.restoredAt,
        })),
      fetchChanges: (since) =>
        this.reply(() => {
          this.polls++;
          const changed = this.after(since);
          const photos = changed.slice(0, 3);
          const cursor = String(photos.at(-1)?.version ?? Math.min(Number(since), this.version));
          return { photos, cursor, restoredAt: this.restoredAt, hasMore: changed.length > 3 };
        }),
      openSocket: (since) => {
        const socket: any = { close: () => this.sockets.delete(socket) };
        setTimeout(() => {
          if (!this.online || !this.socketsWork) return socket.onclose?.();
          socket.onopen?.();
          this.sockets.add(socket);
          for (const photo of this.after(since)) this.push(socket, photo);
        }, 30);
        return socket;
      },
    });
    feed.refresh();
    return feed;
  }

  private after = (since: string) =>
    [...this.photos.values()].filter((photo) => photo.version > Number(since)).sort((a, b) => a.version - b.version);

  private push(socket: any, photo: Photo) {
    socket.onmessage?.({ data: JSON.stringify({ type: 'photo.updated', photo, cursor: String(photo.version) }) });
  }

  /** Read at once and delivered late, so that replies can be older than what the socket has brought since. */
  private async reply<T>(read: () => T) {
    const value = this.online ? read() : null;
    await new Promise((resolve) => setTimeout(resolve, 200));
    if (!value) throw new ApiError(0, 'unreachable', 'The server cannot be reached.');
    return value;
  }
}

const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);
beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => void jest.useRealTimers());

test('a feed ends up as the server is, whatever drops, delays and reopenings came between', async () => {
  const change = fc.constantFrom<Partial<Photo>>(
    {},
    { cullState: 'kept' },
    { cullState: 'rejected' },
    { deleted: true },
    { deleted: false },
    { capturedAt: photoAt(7).capturedAt },
  );
  const step = fc.oneof(
    { weight: 6, arbitrary: fc.record({ photo: fc.nat(14), change }) },
    { weight: 3, arbitrary: fc.record({ wait: fc.constantFrom(50, 250, 1000, 6000) }) },
    fc.record({ online: fc.boolean() }),
    fc.record({ socketsWork: fc.boolean() }),
    fc.record({ dropSilently: fc.boolean() }),
    fc.constant({ reopen: true }),
  );
  const property = fc.asyncProperty(
    fc.nat(12),
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (count, steps) => {
      const backend = new Backend();
      for (let n = 0; n < count; n++) backend.write(n);
      let feed = backend.open();
      for (const action of steps) {
        if ('photo' in action) backend.write(action.photo, action.change);
        else if ('wait' in action) await wait(action.wait);
        else if ('dropSilently' in action) backend.dropSockets(action.dropSilently);
        else if ('reopen' in action) {
          feed.close({ save: true });
          feed = backend.open();
        } else Object.assign(backend, action);
        const ids = feed.getState().photos.map((photo) => photo.id);
        expect(new Set(ids).size).toBe(ids.length);
      }
      backend.online = true;
      await wait(50_000);
      const { photos, counts, complete } = feed.getState();
      feed.close({ save: false });
      expect({ photos, counts, complete }).toEqual({
        photos: backend.listed(),
        counts: countPhotos(backend.listed()),
        complete: true,
      });
    },
  );
  await fc.assert(property, { numRuns: 150, seed: 3 });
}, 120_000);

test.each([
  ['has since passed its cursor', true, 20, false],
  ['has since passed its cursor, while the app was closed', true, 20, true],
  ['was put back by copying its folder', false, 1, false],
])('a feed starts afresh when a restored server %s', async (_, marked, later, reopen) => {
  const backend = new Backend();
  for (let n = 0; n < 12; n++) {
    if (n === 8) backend.backUp();
    backend.write(n);
  }
  backend.write(0, { deleted: true });
  let feed = backend.open();
  await wait(10_000);
  if (reopen) feed.close({ save: true });
  backend.restore(marked);
  for (let n = 0; n < later; n++) backend.write(20 + n);
  if (reopen) feed = backend.open();
  await wait(20_000);
  expect(feed.getState().photos).toEqual(backend.listed());
  expect(backend.saved?.all.photos).toHaveLength(8 + later);
  feed.close({ save: false });
});

test("the first screen carries the whole event's counts before the rest has loaded", async () => {
  const backend = new Backend();
  for (let n = 0; n < 20; n++) backend.write(n, { cullState: 'kept' });
  const feed = backend.open();
  await wait(500);
  expect(feed.getState()).toMatchObject({ status: 'ready', complete: false, counts: { all: 20, kept: 20 } });
  expect(feed.getState().photos.map((photo) => photo.id)).toEqual(['p19', 'p18', 'p17', 'p16']);
  feed.close({ save: false });
});

test('it polls every five seconds only while the socket is down', async () => {
  const backend = new Backend();
  const feed = backend.open();
  await wait(1000);
  backend.polls = 0;
  await wait(20_000);
  expect(backend.polls).toBe(0);

  backend.socketsWork = false;
  backend.dropSockets(false);
  await wait(21_500);
  expect(backend.polls).toBe(4);
  backend.socketsWork = true;
  await wait(6000);
  expect(backend.sockets.size).toBe(1);
  feed.close({ save: false });
});

test('a change shows at once, and is taken back when the server refuses it', async () => {
  const backend = new Backend();
  backend.write(1);
  const feed = backend.open();
  await wait(1000);
  const refusal = new Promise<never>((_, reject) => setTimeout(reject, 5000, new Error('No')));
  const outcome = feed.change(['p1'], (photo) => ({ ...photo, deleted: true }), refusal).catch(String);
  await wait(4000);
  expect(feed.getState().counts.deleted).toBe(1);
  expect(backend.saved?.all.photos.some((photo) => photo.deleted)).toBeFalsy();
  await wait(2000);
  expect(await outcome).toBe('Error: No');
  expect(feed.getState().counts.deleted).toBe(0);
  feed.close({ save: false });
});

test('picture links are renewed before they run out, though no photo has changed', async () => {
  const backend = new Backend();
  const link = (hours: number) => `/media?key=a&exp=${Math.floor(Date.now() / 1000) + hours * 3600}&sig=x`;
  backend.write(1, { thumbUrl: link(1) });
  const feed = backend.open();
  await wait(1000);
  const thumbUrl = link(48);
  backend.photos.set('p1', { ...backend.photos.get('p1')!, thumbUrl });
  await wait(58 * 60_000);
  expect(feed.getState().photos[0]!.thumbUrl).toBe(thumbUrl);
  feed.close({ save: false });
});
