import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { fakeNef } from '../../../packages/vision/test/patches';
import { withSecondImage } from '../../../packages/vision/test/support/derive';
import { describeJob } from '../src/features/pipeline/queueing';
import { filesOfPhoto } from '../src/features/pipeline/repository';
import { sha256, startTestServer, tinyJpeg, type Account, type TestServer } from './support';

let server: TestServer;
let owner: Account;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterAll(() => server.close());

const shotAt = (time: string, more: Record<string, string> = {}, Model = 'Body A') =>
  tinyJpeg({ IFD0: { Make: 'Maker', Model }, IFD2: { DateTimeOriginal: `2027:06:19 ${time}`, ...more } });
const raw = async () =>
  fakeNef(
    1,
    await sharp(await tinyJpeg())
      .resize(1616)
      .jpeg()
      .toBuffer(),
  );

/** Its scan breaks off at a second start of frame, and its screen copy is whole. */
async function damagedWithin() {
  const whole = await sharp(await tinyJpeg())
    .resize(800)
    .jpeg({ progressive: true })
    .toBuffer();
  const broken = Buffer.from(whole);
  broken[broken.lastIndexOf(Buffer.from([0xff, 0xda])) + 1] = 0xc2;
  return withSecondImage(broken, whole);
}

async function settled(eventId: string) {
  await server.idle();
  return owner.photos(eventId);
}

test('a screen copy from before an edit does not stay as the thumbnail', async () => {
  const flat = (background: string) =>
    sharp({ create: { width: 1200, height: 800, channels: 3, background } })
      .jpeg()
      .toBuffer();
  const { id } = await owner.createEvent();
  const { db, jobs, store } = server.context;
  const put = vi.spyOn(store, 'put');
  onTestFinished(() => put.mockRestore());
  const photoId = await owner.upload(id, withSecondImage(await flat('blue'), await flat('red')));
  const [{ thumbUrl }] = await settled(id);
  // Under the first thumbnail's key, caches would keep the old picture.
  const keys = put.mock.calls.map(([key]) => key).filter((key) => key.includes(id) && key.includes('thumbs/'));
  expect(new Set(keys).size).toBe(2);

  const [file] = await filesOfPhoto(db, photoId);
  await jobs.send(db, describeJob, { fileId: file.id });
  const [afterRepeat] = await settled(id);
  for (const url of [thumbUrl, afterRepeat.thumbUrl]) {
    const thumb = sharp(await (await fetch(server.url + url)).arrayBuffer());
    expect(await thumb.metadata()).toMatchObject({ width: 480, height: 320 });
    expect((await thumb.stats()).dominant).toEqual({ r: 8, g: 8, b: 248 });
  }
});

describe('capture time', () => {
  test.each([
    ['EXIF with an offset', { OffsetTimeOriginal: '-05:00', SubSecTimeOriginal: '25' }, '2027-06-19T19:00:00.250Z'],
    ["EXIF in the event's time zone", {}, '2027-06-19T05:00:00.000Z'],
  ])('%s', async (_, tags, expected) => {
    const { id } = await owner.createEvent({ timeZone: 'Asia/Tokyo' });
    await owner.upload(id, await shotAt('14:00:00', tags), { capturedAt: '2020-01-01T00:00:00Z' });
    expect(await settled(id)).toMatchObject([{ capturedAt: expected }]);
  });

  test("without EXIF, the client's time", async () => {
    const { id } = await owner.createEvent();
    await owner.upload(id, await tinyJpeg(), { capturedAt: '2027-06-19T14:00:00.5+02:00' });
    expect(await settled(id)).toMatchObject([{ capturedAt: '2027-06-19T12:00:00.500Z' }]);
  });

  test("an offset corrects one camera's past and future photos", async () => {
    const { id } = await owner.createEvent();
    await owner.upload(id, await shotAt('14:00:00'));
    await owner.upload(id, await shotAt('15:00:00', {}, 'Body B'));
    await server.idle();
    const { cameras } = await owner.api('GET /events/:id/cameras', { params: { id } });
    const { cameraId } = cameras.find(({ name }) => name.includes('Body B'))!;
    await owner.api('PUT /events/:id/clock-offset', { params: { id }, body: { cameraId, offsetMs: -3_540_000 } });
    await owner.upload(id, await shotAt('15:10:00', {}, 'Body B'));
    const times = (await settled(id)).map(({ capturedAt }) => capturedAt.slice(11, 16));
    expect(times.sort()).toEqual(['14:00', '14:01', '14:11']);
  });
});

describe('RAW and JPEG of one shot', () => {
  const AT = '2027-06-19T14:00:00.000Z';
  const LATER = '2027-06-19T14:00:01.500Z';

  test.each(['RAW', 'JPEG'])('1.5 s apart, %s first, are one photo shown from its JPEG', async (first) => {
    const { id } = await owner.createEvent();
    const files = [
      { name: 'dsc_1.NEF', bytes: await raw() },
      { name: 'DSC_1.jpg', bytes: await tinyJpeg() },
    ];
    const [a, b] = first === 'RAW' ? files : files.toReversed();
    const photoId = await owner.upload(id, a.bytes, { name: a.name, capturedAt: AT });
    await server.idle();
    const second = await owner.announce(id, b.bytes, { name: b.name, capturedAt: LATER });
    expect(second.photo).toMatchObject({ id: photoId, uploadState: 'queued' });
    await owner.upload(id, b.bytes, { name: b.name, capturedAt: LATER });

    const photos = await settled(id);
    expect(photos).toMatchObject([
      {
        cameraFileName: 'DSC_1.jpg',
        uploadState: 'uploaded',
        analysis: 'done',
        files: [{ kind: 'jpeg' }, { kind: 'raw' }],
      },
    ]);
    expect(photos[0].cullReason).not.toBe('duplicate');
    for (const [kind, { bytes }] of [
      ['raw', files[0]],
      [undefined, files[1]],
    ] as const) {
      const reply = await owner.api('GET /photos/:id/original', { params: { id: photoId }, query: { kind } });
      expect(Buffer.from(await reply.arrayBuffer()).equals(bytes)).toBe(true);
    }
  });

  test('a reused name an hour later is another photo', async () => {
    const { id } = await owner.createEvent();
    await owner.upload(id, await raw(), { name: 'DSC_1.NEF', capturedAt: AT });
    await owner.upload(id, await tinyJpeg(), { name: 'DSC_1.JPG', capturedAt: '2027-06-19T15:00:00Z' });
    expect(await settled(id)).toHaveLength(2);
  });

  test('files whose own times were lost in copying are paired by their EXIF', async () => {
    const { id } = await owner.createEvent();
    const rawId = await owner.upload(id, await raw(), { name: 'DSC_1.NEF', capturedAt: AT });
    await owner.api('PATCH /photos/:id', { params: { id: rawId }, body: { hidden: true } });
    const jpegId = await owner.upload(id, await tinyJpeg({ IFD2: { DateTimeOriginal: '2027:06:19 14:00:01' } }), {
      name: 'DSC_1.JPG',
      capturedAt: '2027-07-01T09:00:00Z',
    });
    expect(await settled(id)).toMatchObject([
      { id: rawId, hidden: true, width: 96, files: [{ kind: 'jpeg' }, { kind: 'raw' }] },
    ]);
    const changes = await owner.api('GET /events/:id/photos', { params: { id }, query: { since: '1' } });
    expect(changes.photos.find((photo) => photo.id === jpegId)).toMatchObject({ mergedInto: rawId, deleted: true });
    expect(await owner.api('PATCH /photos/:id', { params: { id: jpegId }, body: { hidden: false } })).toMatchObject({
      id: rawId,
      hidden: false,
    });
  });

  test.each([
    ['RAW', 'cut off', 'good', 'done'],
    ['JPEG', 'cut off', 'good', 'done'],
    ['RAW', 'cut off', 'damaged', 'failed'],
    ['JPEG', 'cut off', 'damaged', 'failed'],
    ['RAW', 'damaged within', 'good', 'done'],
    ['JPEG', 'damaged within', 'good', 'done'],
    ['RAW', 'damaged within', 'damaged', 'failed'],
  ])('%s first, a JPEG that is %s beside a %s RAW ends as %s', async (first, damage, state, analysis) => {
    const { id } = await owner.createEvent();
    const files = [
      { name: 'DSC_1.NEF', bytes: state === 'good' ? await raw() : fakeNef(1) },
      { name: 'DSC_1.JPG', bytes: damage === 'cut off' ? (await tinyJpeg()).subarray(0, 100) : await damagedWithin() },
    ];
    for (const { name, bytes } of first === 'RAW' ? files : files.toReversed()) {
      await owner.upload(id, bytes, { name, capturedAt: AT });
      await server.idle();
    }
    const photos = await owner.photos(id);
    expect(photos).toMatchObject([{ analysis, files: [{ error: expect.any(String) }, { kind: 'raw' }] }]);
    if (state === 'damaged') return expect(photos[0].thumbUrl).toBeNull();
    expect(photos[0].storageKey).toContain(sha256(files[0].bytes));
    const { jobId } = await owner.api('POST /edits', { body: { photoId: photos[0].id, params: { exposure: 1 } } });
    await server.idle();
    expect(await owner.api('GET /jobs/:id', { params: { id: jobId } })).toMatchObject({ done: 1, failures: [] });
  });

  test("a RAW's edit, override and deletion stay with it when a wrongly paired JPEG is parted from it", async () => {
    const { id } = await owner.createEvent();
    const rawId = await owner.upload(id, await raw(), { name: 'DSC_1.NEF', capturedAt: AT });
    await owner.api('POST /edits', { body: { photoId: rawId, params: { exposure: 1 } } });
    await owner.api('PATCH /photos/:id', { params: { id: rawId }, body: { cullState: 'rejected', deleted: true } });
    const [{ storageKey, currentEditId }] = await settled(id);
    await owner.upload(id, await shotAt('09:00:00'), { name: 'DSC_1.JPG', capturedAt: AT });
    expect((await settled(id)).sort((a, b) => a.cameraFileName.localeCompare(b.cameraFileName))).toMatchObject([
      { cameraFileName: 'DSC_1.JPG', analysis: 'done', userOverride: false, deleted: false, currentEditId: null },
      { id: rawId, storageKey, currentEditId, analysis: 'done', userOverride: true, deleted: true },
    ]);
  });

  test("two cameras' files that share a name and a copy time are parted again", async () => {
    const { id } = await owner.createEvent();
    const first = await owner.upload(id, await raw(), { name: 'DSC_1.NEF', capturedAt: AT });
    expect(await owner.upload(id, await shotAt('09:00:00'), { name: 'DSC_1.JPG', capturedAt: AT })).toBe(first);
    const photos = await settled(id);
    expect(photos.map(({ files, analysis }) => [files.length, analysis])).toEqual([
      [1, 'done'],
      [1, 'done'],
    ]);
    expect(photos[0].thumbUrl).not.toBe(photos[1].thumbUrl);
  });
});

test("a large import, with its RAWs still to come, does not make another account's live shot wait", async () => {
  const { id: importId } = await owner.createEvent();
  const other = await server.signUp();
  const { id: liveId } = await other.createEvent();
  const finished: string[] = [];
  const { vision } = server.context;
  const run = vision.run;
  let open!: () => void;
  const gate = new Promise<void>((resolve) => (open = resolve));
  vision.run = (async (task: any, input: any, ...rest: [any]) => {
    if (task === 'analyse') await gate;
    return run(task, input, ...rest);
  }) as typeof run;

  const capturedAt = new Date().toISOString();
  for (let n = 0; n < 20; n++) {
    await owner.announce(importId, Buffer.from(`RAW ${n}`), { name: `${n}.NEF`, capturedAt });
    await owner.upload(importId, await tinyJpeg(), { name: `${n}.JPG`, capturedAt });
  }
  await other.upload(liveId, await tinyJpeg());
  await expect.poll(async () => (await other.photos(liveId))[0].thumbUrl, { timeout: 60_000 }).toBeTruthy();
  const waiting = () =>
    server.context.db.selectFrom('photos').select('eventId').where('analysis', '=', 'pending').execute();
  const unsubscribe = server.context.bus.subscribe(liveId, async () => {
    if (finished.length === 0) finished.push(...(await waiting()).map(({ eventId }) => eventId));
  });
  open();
  await server.idle();
  unsubscribe();
  vision.run = run;
  expect(finished.filter((eventId) => eventId === importId).length).toBeGreaterThan(10);
});

test('a HEIF is decoded once, and every later step reads a JPEG of it', async () => {
  const { id } = await owner.createEvent();
  const fixture = new URL('../../../packages/vision/test/fixtures/patches-p3-rotated.heic', import.meta.url);
  await owner.upload(id, await readFile(fixture), { name: 'IMG_1.HEIC' });
  expect(await settled(id)).toMatchObject([{ analysis: 'done', width: 128, height: 64 }]);
  const [{ storageKey }] = await owner.photos(id);
  expect(await sharp(await server.context.store.read(storageKey)).metadata()).toMatchObject({ format: 'jpeg' });
});
