import { describe, expect, test } from 'vitest';
import { reasonToSkip, summarise } from '../src';
import { MB, World } from './world';

function started() {
  const world = new World();
  return { world, queue: world.boot({ lingerMs: 3_600_000 }), clock: world.clock };
}

describe('retries', () => {
  test('one try, then five after 2, 4, 8, 16 and 32 s, then failed until retried by hand', async () => {
    const { world, queue, clock } = started();
    world.fileFaults.set('A.JPG', '500');
    void world.shoot('A.JPG', 1);
    await clock.advance(600_000);

    const gaps = world.sends.slice(1).map((send, index) => Math.floor((send.at - world.sends[index].at) / 1000));
    expect(gaps).toEqual([2, 4, 8, 16, 32]);
    expect(queue.items()).toMatchObject([{ state: 'failed', attempts: 6, error: 'Refused with 500.' }]);

    world.fileFaults.clear();
    const restarted = world.boot();
    await clock.advance(60_000);
    expect(restarted.items()).toMatchObject([{ state: 'failed' }]);
    restarted.retry(restarted.items()[0].id);
    await clock.advance(1000);
    expect(world.server.get('1')?.uploaded).toBe(true);
  });

  test('an hour offline uses no attempts', async () => {
    const { world, queue, clock } = started();
    world.online = false;
    void world.shoot('A.JPG', 1);
    await clock.advance(3_600_000);
    expect(queue.holds()).toEqual(['offline']);
    expect(queue.items()).toMatchObject([{ state: 'queued', attempts: 0 }]);

    world.online = true;
    await clock.advance(3000);
    expect(queue.items()).toMatchObject([{ state: 'uploaded', attempts: 0 }]);
  });

  test.each(['401', '429'] as const)('a long run of %s replies uses no attempts', async (fault) => {
    const { world, queue, clock } = started();
    world.faults = Array(20).fill(fault);
    void world.shoot('A.JPG', 1);
    await clock.advance(200_000);
    expect(queue.items()).toMatchObject([{ state: 'uploaded', attempts: 0 }]);
  });

  test('an expired upload URL is renewed without using an attempt', async () => {
    const { world, queue, clock } = started();
    world.faults = [null, '403'];
    void world.shoot('A.JPG', 1);
    await clock.advance(1000);
    expect(queue.items()).toMatchObject([{ state: 'uploaded', attempts: 0 }]);
  });

  test("a Wi-Fi sign-in page's 200 is not taken for an upload", async () => {
    const { world, queue, clock } = started();
    world.fileFaults.set('A.JPG', 'portal');
    void world.shoot('A.JPG', 1);
    await clock.advance(600_000);
    expect(queue.items()).toMatchObject([{ state: 'failed' }]);
    expect(world.disk.size).toBe(1);
  });
});

test('the files of a deleted event fail at once, and can be moved to another', async () => {
  const { world, queue, clock } = started();
  world.deletedEvents.add('event');
  void world.shoot('A.JPG', 1);
  await clock.advance(1000);
  queue.retryAll();
  expect(queue.items()).toMatchObject([{ state: 'failed', attempts: 1, eventGone: true }]);

  const restarted = world.boot();
  await clock.advance(1000);
  expect(restarted.items()).toMatchObject([{ eventGone: true }]);
  restarted.move('id-1', 'another');
  await clock.advance(1000);
  expect(world.server.get('1')).toMatchObject({ eventId: 'another', uploaded: true });
});

test('a queue that was stored before previews existed is sent whole, previews first', async () => {
  const world = new World();
  world.bytesPerMs = 250;
  const stored = { eventId: 'event', capturedAt: 1, byteSize: 3 * MB, queuedAt: 1, attempts: 0, error: null };
  world.records.set('a', { ...stored, id: 'a', name: 'A.JPG', sha256: null, photoId: null, state: 'queued' });
  world.records.set('b', { ...stored, id: 'b', name: 'B.JPG', sha256: '2', photoId: 'b', state: 'queued' });
  world.records.set('c', { ...stored, id: 'c', name: 'C.JPG', sha256: null, photoId: null, state: 'queued' });
  world.disk.set('a', { content: 1, size: 3 * MB }).set('b', { content: 2, size: 3 * MB });
  const queue = world.boot();
  await world.clock.advance(60_000);
  expect(world.previews).toEqual(['A.JPG', 'B.JPG']);
  expect([...world.server.values()].map((file) => file.uploaded)).toEqual([true, true]);
  expect(queue.items()).toMatchObject([{ state: 'failed', error: expect.stringContaining('C.JPG is no longer') }]);
});

describe('order and pieces', () => {
  test('JPEGs go before RAW files that were queued earlier', async () => {
    const { world, queue, clock } = started();
    queue.hold('paused', true);
    for (const n of [1, 2, 3, 4]) void world.shoot(`${n}.CR3`, n);
    for (const n of [5, 6, 7, 8]) void world.shoot(`${n}.jpg`, n);
    await clock.advance(60_000);
    expect(summarise(queue.items())).toEqual({ waiting: 8, live: 0, failed: 0, bytesLeft: 8 * MB });

    queue.hold('paused', false);
    await clock.advance(60_000);
    const begun = new Set(world.sends.map((send) => send.name));
    expect([...begun].join(' ')).toBe('5.jpg 6.jpg 7.jpg 8.jpg 1.CR3 2.CR3 3.CR3 4.CR3');
  });

  test('a killed app resumes from the last confirmed piece', async () => {
    const { world, clock } = started();
    world.bytesPerMs = 100;
    void world.shoot('A.CR3', 1, 30 * MB);
    await clock.advance(150_000);
    const { received } = world.server.get('1')!;
    expect(received).toBeGreaterThan(10 * MB);

    world.sends = [];
    world.boot();
    await clock.advance(300_000);
    expect(world.sends[0]).toMatchObject({ method: 'PATCH', start: received });
    expect(world.server.get('1')?.uploaded).toBe(true);
  });

  test('pieces grow on a fast link until a file is one PUT', async () => {
    const { world, clock } = started();
    for (const n of [1, 2]) {
      void world.shoot(`${n}.JPG`, n, 12 * MB);
      await clock.advance(5000);
    }
    expect(world.sends.map((send) => send.method)).toEqual(['PATCH', 'PATCH', 'PATCH', 'PATCH', 'PUT']);
  });

  test("pieces shrink to fit a proxy's limit, while the server's own refusal is final", async () => {
    const { world, queue, clock } = started();
    world.proxyLimit = MB;
    world.fileFaults.set('B.JPG', 415);
    void world.shoot('A.JPG', 1, 12 * MB);
    void world.shoot('B.JPG', 2, MB);
    await clock.advance(60_000);
    expect(queue.items()).toMatchObject([{ state: 'uploaded' }, { state: 'failed', attempts: 1 }]);
  });

  test('before the app is suspended, a running upload becomes one whole request', async () => {
    const { world, queue, clock } = started();
    void world.shoot('A.CR3', 1, 60 * MB);
    await clock.advance(500);
    queue.setSuspendable(true);
    await clock.advance(10_000);
    expect(world.sends.at(-1)).toMatchObject({ method: 'PUT', start: 0, end: 60 * MB });
    expect(queue.items()).toMatchObject([{ state: 'uploaded', attempts: 0 }]);
  });

  test('two copies of the same bytes are sent once', async () => {
    const { world, queue, clock } = started();
    world.bytesPerMs = 100;
    const known: boolean[] = [];
    queue.subscribe((event) => event.type === 'uploaded' && known.push(event.known !== null));
    void world.shoot('A.JPG', 1);
    void world.shoot('A copy.JPG', 1);
    await clock.advance(60_000);
    expect(world.sends.reduce((sum, { start, end }) => sum + end - start, 0)).toBe(MB);
    expect(known).toEqual([false, true]);
    expect(queue.items().map((item) => item.photoId)).toEqual(['id-1', 'id-1']);
  });
});

test.each([
  ['fake.jpg', 'anything', 10, /Not a JPEG/],
  ['scan.tif', 'II*\0', 10, null],
  ['IMG_1.avif', '\0\0\0\x1cftypavif', 10, null],
  ['no extension', '\xff\xd8\xff\xe1', 10, null],
  ['photo.txt', '\0\0\0\x18ftypheic', 10, null],
  ['clip.MOV', '\0\0\0\x14ftypqt  ', 400 * MB, /Not a JPEG/],
  ['._IMG_1.JPG', '\0\x05\x16\x07', 4096, /Not a JPEG/],
  ['IMG_2.JPG', '', 0, /empty/],
  ['huge.dng', 'II*\0', 301 * MB, /300 MB/],
])('screening %s', async (name, start, byteSize, reason) => {
  const found = await reasonToSkip({ name, byteSize, readStart: async () => Buffer.from(start, 'latin1') });
  expect(found).toEqual(reason && expect.stringMatching(reason));
});

test.each([8000, 120_000])('the measured rate holds steady through a drop of %i ms', async (dropMs) => {
  const { world, queue, clock } = started();
  world.bytesPerMs = 3000;
  for (let n = 0; n < 90; n++) void world.shoot(`${n}.JPG`, n, (3 + (n % 5)) * MB);
  await clock.advance(40_000);
  world.online = false;
  await clock.advance(dropMs);
  world.online = true;

  for (let second = 0; second < 40; second++) {
    expect(Math.abs(queue.bytesPerSecond() / (world.bytesPerMs * 1000) - 1)).toBeLessThan(0.25);
    await clock.advance(1000);
  }
});
