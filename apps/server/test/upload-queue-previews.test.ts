// A device's preview, as the real server reads it.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { makePreview } from '@gallery/uploads';
import { openFolderQueue } from '@gallery/uploads/node';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { type Account, sample, sha256, startTestServer, type TestServer, until } from './support';

let server: TestServer;
let account: Account;
beforeAll(async () => {
  server = await startTestServer();
  account = await server.signUp();
});
afterAll(() => server.close());

const EXIF = {
  IFD0: { Make: 'Canon', Model: 'Canon EOS R6', Artist: 'Studio' },
  IFD2: {
    DateTimeOriginal: '2027:06:19 14:00:05',
    SubSecTimeOriginal: '25',
    OffsetTimeOriginal: '+02:00',
    BodySerialNumber: '42',
  },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
};

/** Stored on its side, as a camera stores an upright shot. */
const cameraJpeg = (width: number) =>
  sharp(sample(1))
    .rotate(270)
    .resize(width, (width * 2) / 3, { fit: 'fill' })
    .withMetadata({ orientation: 6 })
    .withExifMerge(EXIF)
    .jpeg({ quality: 98 })
    .toBuffer();

/** A header that points to the picture, and then the sensor's data. */
async function cameraRaw() {
  const header = Buffer.concat([Buffer.from('FUJIFILMCCD-RAW ')], 148);
  header.writeUInt32BE(header.length, 84);
  return Buffer.concat([header, await cameraJpeg(3000), Buffer.alloc(1e6, 7)]);
}

test.each([
  ['IMG_1.JPG', () => cameraJpeg(3000).then((jpeg) => Buffer.concat([jpeg, randomBytes(1e6)]))],
  ['IMG_2.RAF', cameraRaw],
])('%s goes live upright, with its camera and time, and its original joins the same photo', async (name, make) => {
  const { id: eventId } = await account.createEvent();
  const folder = await mkdtemp(join(tmpdir(), 'gallery-previews-'));
  const queue = await openFolderQueue({ folder, serverUrl: server.url, api: account.api });
  onTestFinished(() => queue.stop().then(() => rm(folder, { recursive: true })));
  queue.hold('previews-only', true);
  const bytes = await make();
  const shot = await queue.begin({ eventId, name });
  await shot.write(bytes);
  const { id } = await shot.commit();
  const photos = () => account.photos(eventId);

  await until(async () => (await photos())[0]?.analysis === 'done');
  const same = { id, capturedAt: '2027-06-19T12:00:05.250Z', cameraId: 'Canon Canon EOS R6 42' };
  const [live] = await photos();
  expect(live).toMatchObject({ ...same, shown: 'preview', uploadState: 'queued' });
  expect(live!.height).toBeGreaterThan(live!.width);
  expect(queue.items()).toMatchObject([{ live: true, state: 'queued' }]);

  queue.hold('previews-only', false);
  await until(async () => (await photos())[0]!.shown !== 'preview');
  expect(await photos()).toMatchObject([
    { ...same, uploadState: 'uploaded', height: 3000, files: [{ sha256: sha256(bytes) }] },
  ]);
});

test('damaged metadata costs a preview at most its capture details, and the location never travels', async () => {
  const jpeg = await cameraJpeg(300);
  const small = await sharp(jpeg).jpeg().toBuffer();
  const previewOf = (file: Buffer) =>
    makePreview({ id: 'a', name: 'a.jpg' }, { readStart: async () => file }, async () => small);
  const latitude = Buffer.from([51, 0, 0, 0, 1, 0, 0, 0, 30]);
  expect([jpeg, Buffer.from((await previewOf(jpeg))!)].map((file) => file.includes(latitude))).toEqual([true, false]);

  const damage = fc.array(fc.tuple(fc.integer({ min: 4, max: 400 }), fc.nat(255)), { maxLength: 30 });
  const property = fc.asyncProperty(damage, fc.integer({ min: 32, max: 900 }), async (changes, length) => {
    const file = Buffer.from(jpeg.subarray(0, length));
    for (const [at, byte] of changes) file[at] = byte;
    expect(await sharp((await previewOf(file))!).metadata()).toMatchObject({ width: 300, height: 200 });
  });
  await fc.assert(property, { numRuns: 300, seed: 20_270_106 });
});
