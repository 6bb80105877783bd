// The queue that the phone, the browser and the command line share, against the real server.
import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Clock, systemClock } from '@gallery/contract/clock';
import type { Send, UploadItem, UploadQueue } from '@gallery/uploads';
import { openFolderQueue, sendFromFolder } from '@gallery/uploads/node';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { type Account, sha256, startTestServer, type TestServer, tinyJpeg, until } from './support';

const MB = 1024 ** 2;
/** Ten times as fast, so that a stall is noticed in 3 s and the first retry comes in 0.2 s. */
const quickClock: Clock = { now: Date.now, after: (ms, callback) => systemClock.after(ms / 10, callback) };

let server: TestServer;
let account: Account;
beforeAll(async () => {
  server = await startTestServer();
  account = await server.signUp();
});
afterAll(() => server.close());

const paddedJpeg = async (bytes: number) => Buffer.concat([await tinyJpeg(), randomBytes(bytes)]);

async function setUp(wrap: (send: Send, nameOf: (id: string) => string) => Send = (send) => send, clock = systemClock) {
  const { id: eventId } = await account.createEvent();
  const folder = await mkdtemp(join(tmpdir(), 'gallery-queue-'));
  const last = new Map<string, UploadItem>();
  const queues: UploadQueue[] = [];
  onTestFinished(async () => {
    await Promise.all(queues.map((queue) => queue.stop()));
    await rm(folder, { recursive: true });
  });

  async function open() {
    const send = wrap(sendFromFolder(folder, server.url), (id) => last.get(id)!.name);
    const queue = await openFolderQueue({ folder, serverUrl: server.url, api: account.api, send, clock });
    queue.subscribe((event) => event.type === 'changed' && last.set(event.item.id, event.item));
    queues.push(queue);
    return queue;
  }
  const queue = await open();

  async function add(name: string, bytes: Buffer, capturedAt?: number) {
    const file = await queue.begin({ eventId, name, capturedAt });
    await file.write(bytes.subarray(0, 100));
    await file.write(bytes.subarray(100));
    return file.commit();
  }
  const outcome = (name: string) => [...last.values()].find((item) => item.name === name)!;
  return { eventId, folder, queue, open, add, outcome, photos: () => account.photos(eventId) };
}

async function storedHash(id: string) {
  return sha256(Buffer.from(await (await account.api('GET /photos/:id/original', { params: { id } })).arrayBuffer()));
}

test('of five files, a stalled one times out and retries, a refused one fails with its reason, and the rest finish', async () => {
  let stalled = false;
  const { queue, add, outcome, photos } = await setUp(
    (send, nameOf) => (request) =>
      nameOf(request.fileId) === '2.JPG' && !stalled && (stalled = true) ? new Promise(() => {}) : send(request),
    quickClock,
  );
  const errors = new Set<string | null>();
  queue.subscribe((event) => event.type === 'changed' && errors.add(event.item.error));
  for (const n of [1, 2, 3, 4, 5])
    await add(`${n}.JPG`, n === 3 ? Buffer.from('%PDF-1.7\n'.repeat(99)) : await tinyJpeg());
  await queue.settled();

  expect(errors).toContain('The connection stalled.');
  expect(outcome('3.JPG')).toMatchObject({ state: 'failed', error: expect.stringMatching(/pdf, not a JPEG/) });
  const states = Object.fromEntries((await photos()).map((photo) => [photo.cameraFileName, photo.uploadState]));
  expect(states).toEqual({
    '1.JPG': 'uploaded',
    '2.JPG': 'uploaded',
    '3.JPG': 'failed',
    '4.JPG': 'uploaded',
    '5.JPG': 'uploaded',
  });
});

test('a failed write in the store leaves the local file, and the retry is not taken for a duplicate', async () => {
  const { queue, add, folder, outcome } = await setUp();
  vi.spyOn(server.context.store, 'putFile').mockRejectedValueOnce(new Error('The disk failed.'));
  onTestFinished(() => void vi.restoreAllMocks());
  const bytes = await tinyJpeg();
  const { id } = await add('A.JPG', bytes);

  await until(() => outcome('A.JPG').attempts === 1, undefined, 10);
  expect(await readdir(folder)).toContain(id);
  await queue.settled();
  expect(await storedHash(id)).toBe(sha256(bytes));
});

test('a file cut halfway twice resumes from its confirmed piece, and leaves nothing behind', async () => {
  const starts: number[] = [];
  const { queue, add, folder, photos, eventId } = await setUp(
    (send) => (request) => {
      const cut = new AbortController();
      const isCut = [2, 3].includes(starts.push(request.start));
      const onProgress = (bytes: number) => isCut && bytes >= (request.end - request.start) / 2 && cut.abort();
      return send({ ...request, signal: cut.signal, onProgress });
    },
    { ...systemClock, after: (ms, callback) => systemClock.after(ms <= 4000 ? ms / 2 : ms, callback) },
  );
  const bytes = await paddedJpeg(9 * MB);
  const { id } = await add('A.JPG', bytes);
  await queue.settled();
  await queue.stop();

  expect(starts.slice(0, 4)).toEqual([0, MB / 8, MB / 8, MB / 8]);
  expect(await photos()).toMatchObject([{ id, uploadState: 'uploaded' }]);
  expect(await storedHash(id)).toBe(sha256(bytes));
  expect(await readdir(folder)).toEqual([]);
  await until(async () =>
    (await server.storedKeys()).every((key) => !key.includes(eventId) || !key.includes('pieces')),
  );
});

test('two queues that send one folder at once make one photo of each file', async () => {
  const { queue, open, add, photos } = await setUp();
  queue.hold('paused', true);
  const files = await Promise.all([1, 2, 3].map(() => paddedJpeg(5 * MB)));
  for (const [n, bytes] of files.entries()) await add(`${n}.JPG`, bytes);
  const second = await open();
  queue.hold('paused', false);
  await Promise.all([queue.settled(), second.settled()]);

  const hashes = await Promise.all((await photos()).map(({ id }) => storedHash(id)));
  expect(hashes.sort()).toEqual(files.map(sha256).sort());
  expect([...queue.items(), ...second.items()].filter((item) => item.state === 'failed')).toEqual([]);
});

test("sixty files go three at a time, and every download has its upload's hash", async () => {
  let running = 0;
  let most = 0;
  const { queue, add } = await setUp((send) => (request) => {
    most = Math.max(most, ++running);
    return send(request).finally(() => running--);
  });
  queue.hold('paused', true);
  const sent = new Map<string, string>();
  for (let n = 0; n < 60; n++) {
    const bytes = await paddedJpeg(200_000);
    sent.set((await add(`IMG_${n}.JPG`, bytes)).id, sha256(bytes));
  }
  queue.hold('paused', false);
  await queue.settled();

  expect(most).toBe(3);
  for (const [id, hash] of sent) expect(await storedHash(id)).toBe(hash);
});

test('a local file that disappears fails by name, and the counts add up', async () => {
  const { queue, add, folder, outcome, photos } = await setUp();
  queue.hold('paused', true);
  await add('A.JPG', await tinyJpeg());
  await rm(join(folder, (await add('B.JPG', await tinyJpeg())).id));
  queue.hold('paused', false);
  await queue.settled();

  expect(outcome('A.JPG').state).toBe('uploaded');
  expect(outcome('B.JPG')).toMatchObject({ state: 'failed', error: expect.stringContaining('B.JPG is no longer') });
  expect(await photos()).toHaveLength(1);
});

test('two files of one name are two photos, the same bytes twice are one, and no name is a path', async () => {
  const { queue, add, folder, photos } = await setUp();
  const bytes = await tinyJpeg();
  await add('IMG_0001.JPG', bytes);
  await add('IMG_0001.JPG', await tinyJpeg());
  await add('copy.jpg', bytes);
  await add('../\0.JPG', await tinyJpeg());
  await queue.settled();
  await queue.stop();

  expect((await photos()).map((photo) => photo.uploadState)).toEqual(['uploaded', 'uploaded', 'uploaded']);
  expect(await readdir(folder)).toEqual([]);
});

test.each([
  ['IMG_7.CR2', 'IMG_7.JPG'],
  ['IMG_7.JPG', 'IMG_7.CR2'],
])('%s and, 1.5 s later, %s are one photo', async (...names) => {
  const { queue, add, photos } = await setUp();
  for (const [n, name] of names.entries()) {
    const raw = Buffer.concat([Buffer.from('II*\0\x10\0\0\0CR\x02\0', 'latin1'), randomBytes(5000)]);
    await add(name, name.endsWith('CR2') ? raw : await tinyJpeg(), Date.UTC(2027, 5, 19) + n * 1500);
    await queue.settled();
  }
  const [photo, ...others] = await photos();
  expect(others).toEqual([]);
  expect(photo.uploadState).toBe('uploaded');
  expect(photo.files.map((file) => file.kind).sort()).toEqual(['jpeg', 'raw']);
});

test('a later run takes up saved shots, and an aborted one leaves nothing', async () => {
  const { queue, open, add, folder, photos, eventId } = await setUp();
  queue.hold('paused', true);
  const { id } = await add('A.JPG', await tinyJpeg());
  const cut = await queue.begin({ eventId, name: 'B.JPG' });
  await cut.write(await tinyJpeg());
  await cut.abort();
  await queue.stop();
  expect((await readdir(folder)).sort()).toEqual([id, `${id}.json`]);

  await (await open()).settled();
  expect(await photos()).toMatchObject([{ id, uploadState: 'uploaded' }]);
});
