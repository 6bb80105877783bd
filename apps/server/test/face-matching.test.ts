// From real pixels to subjects and Find Me. subjects-*.test.ts cover grouping and corrections in detail.
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BUNDLED_EMBEDDER } from '@gallery/vision';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { MODELS_FOLDER } from '../../../packages/vision/src/models/manifest';
import { closeUp, collage, openFindMe, type Person } from './selfies';
import {
  type Account,
  sample,
  signUp,
  spawnServer,
  startTestServer,
  type TestServer,
  tinyJpeg,
  unique,
} from './support';

let server: TestServer;
let account: Account;

beforeAll(async () => {
  server = await startTestServer({ DATABASE_URL: '', RATE_LIMIT_SCALE: '100' });
  account = await server.signUp();
});
afterAll(() => server.close());

async function eventWith(...files: Buffer[]) {
  const { id } = await account.createEvent();
  const photoIds: string[] = [];
  for (const [index, file] of files.entries()) {
    const capturedAt = new Date(Date.UTC(2027, 5, 19, 12, index)).toISOString();
    photoIds.push(await account.upload(id, file, { name: `IMG_${index}.JPG`, capturedAt }));
  }
  await account.analysed(id);
  return {
    id,
    photoIds,
    findMe: await openFindMe(server.url, account, id),
    list: () => account.api('GET /events/:id/clusters', { params: { id } }),
    async subjectOf(photoId: string) {
      return (await account.api('GET /photos/:id/faces', { params: { id: photoId } })).faces[0].subject!.id;
    },
  };
}

async function sideBySide(left: Person, right: Person) {
  return collage(1000, 500, [
    { input: await closeUp(left, 400), left: 60, top: 50 },
    { input: await closeUp(right, 400), left: 540, top: 50 },
  ]);
}

describe('Find Me', () => {
  let event: Awaited<ReturnType<typeof eventWith>>;
  let selfie: Buffer;

  beforeAll(async () => {
    event = await eventWith(sample(3), await sideBySide('a', 'c'), await closeUp('c', 600));
    selfie = await sharp(await closeUp('a', 720, 1.4))
      .modulate({ brightness: 0.85 })
      .toBuffer();
  });

  it('takes a selfie that is mirrored, tagged as rotated, turned without a tag, or in another format', async () => {
    const variants = [
      sharp(selfie),
      sharp(selfie).flop(),
      sharp(selfie).rotate(270).withMetadata({ orientation: 6 }),
      ...[90, 180, 270].map((degrees) => sharp(selfie).rotate(degrees)),
      sharp(selfie).png(),
      sharp(selfie).webp(),
    ];
    for (const variant of variants)
      expect(await event.findMe(await variant.toBuffer())).toEqual(event.photoIds.slice(0, 2));
  });

  it('uses the dominant face, and finds a guest who stands far from the camera', async () => {
    const [near, far] = [await closeUp('c', 560), await closeUp('a', 220)];
    const withPasserBy = await collage(900, 600, [
      { input: near, left: 20, top: 20 },
      { input: far, left: 640, top: 60 },
    ]);
    expect(await event.findMe(withPasserBy)).toEqual(event.photoIds.slice(1));
    const fullLength = await collage(1500, 2000, [{ input: far, left: 600, top: 200 }]);
    expect(await event.findMe(fullLength)).toEqual(event.photoIds.slice(0, 2));
  });

  it('tells a stranger from no face, a blur, several faces and a broken file', async () => {
    expect(await event.findMe(await closeUp('d', 500))).toEqual([]);
    const refusals: [Buffer, string][] = [
      [await tinyJpeg(), 'no_face'],
      [await sharp(selfie).blur(22).toBuffer(), 'no_face'],
      [await sideBySide('a', 'c'), 'several_faces'],
      [sample(3), 'several_faces'],
      [selfie.subarray(0, 2000), 'unreadable'],
    ];
    for (const [file, code] of refusals) await expect(event.findMe(file)).rejects.toMatchObject({ status: 422, code });
  });

  it('shows each subject as a square crop, until that person is erased', async () => {
    const { id, coverUrl } = (await event.list()).clusters.find(({ photoIds }) => photoIds.length === 1)!;
    const cover = await (await fetch(server.url + coverUrl)).arrayBuffer();
    expect(await sharp(cover).metadata()).toMatchObject({ format: 'jpeg', width: 320, height: 320 });
    await account.api('DELETE /events/:id/clusters/:clusterId', { params: { id: event.id, clusterId: id } });
    expect((await fetch(server.url + coverUrl)).status).toBe(404);
  });
});

describe('subjects from photos', () => {
  it('starts subjects for a sharp couple, and none for ten blurred faces behind them', async () => {
    const behind = await Promise.all(
      Array.from({ length: 10 }, async (_, index) => ({
        input: await sharp(await closeUp((['b', 'd', 'e'] as const)[index % 3], 180))
          .blur(3.5)
          .toBuffer(),
        left: 20 + index * 198,
        top: 40,
      })),
    );
    const { photoIds, list } = await eventWith(
      await collage(2000, 1200, [...behind, { input: await sideBySide('a', 'c'), left: 500, top: 500 }]),
    );
    const { faces } = await account.api('GET /photos/:id/faces', { params: { id: photoIds[0] } });
    expect(faces.length).toBeGreaterThanOrEqual(10);
    expect((await list()).clusters).toHaveLength(2);
    expect((await account.api('GET /photos/:id', { params: { id: photoIds[0] } })).cullReason).not.toBe('blink');
  });

  it('makes two subjects of the same face twice in one photo', async () => {
    const { list, findMe } = await eventWith(await sideBySide('a', 'a'));
    expect((await list()).clusters).toHaveLength(2);
    expect(await findMe(await closeUp('a', 500))).toEqual([]);
  });

  it('keeps names and corrections, and an erased person away, through the switch and a substitute model', async () => {
    const files = await Promise.all((['a', 'b', 'c', 'd'] as const).map((person) => closeUp(person, 500)));
    const event = await eventWith(...files);
    const [a, b, c] = await Promise.all(event.photoIds.map(event.subjectOf));
    const at = (clusterId: string) => ({ id: event.id, clusterId });
    await account.api('PATCH /events/:id/clusters/:clusterId', { params: at(a), body: { label: 'Ana' } });
    await account.api('POST /events/:id/clusters/:clusterId/merge', { params: at(a), body: { clusterIds: [b] } });
    await account.api('DELETE /events/:id/clusters/:clusterId', { params: at(c) });
    const summary = async () =>
      (await event.list()).clusters.map(({ id, label, photoIds }) => ({ id, label, photoIds }));
    const expected = await summary();
    const switchTo = (faceMatching: boolean) =>
      account.api('PATCH /events/:id', { params: { id: event.id }, body: { faceMatching } });

    await switchTo(false);
    const whileOff = await account.upload(event.id, unique(files[3]), { name: 'IMG_9.JPG' });
    expect((await account.analysed(event.id)).find(({ id }) => id === whileOff)!.scores).not.toBeNull();
    expect(await summary()).toEqual(expected);
    await switchTo(true);
    await server.idle();
    expected.find(({ id }) => id !== a)!.photoIds.unshift(whileOff);
    expect(await summary()).toEqual(expected);

    const manifest = { ...BUNDLED_EMBEDDER, version: 'other-1', file: 'other.onnx' };
    await writeFile(join(server.dataDir, 'other.onnx'), await readFile(join(MODELS_FOLDER, BUNDLED_EMBEDDER.file)));
    await writeFile(
      join(server.dataDir, 'other.json'),
      JSON.stringify({ ...manifest, input: { ...manifest.input, bgr: true } }),
    );
    await server.restart({ FACE_MODEL: join(server.dataDir, 'other.json') });
    expect((await event.list()).photosToIndex).toBe(5);
    expect((await event.findMe(files[3])).sort()).toEqual([whileOff, event.photoIds[3]].sort());
    await server.admin('reindex');
    await server.idle();

    expect(await summary()).toEqual(expected);
    expect(await event.list()).toMatchObject({
      photosToIndex: 0,
      clusters: Array(2).fill({ embeddingRef: expect.stringMatching(/^other-1/) }),
    });
    expect([await event.findMe(files[1]), await event.findMe(files[2])]).toEqual([event.photoIds.slice(0, 2), []]);
  });
});

it('stores no selfie and no selfie embedding: not in the database, a file, a temporary file or the log', async () => {
  const root = await mkdtemp(join(tmpdir(), 'selfie-'));
  onTestFinished(() => rm(root, { recursive: true }));
  await mkdir(join(root, 'tmp'));
  const running = await spawnServer({
    DATA_DIR: join(root, 'data'),
    TMPDIR: join(root, 'tmp'),
    LOG_LEVEL: 'debug',
    VISION_THREADS: '1',
  });
  onTestFinished(async () => void (await running.stop()));
  const owner = await signUp(running.url);
  const { id } = await owner.createEvent();
  const photo = await closeUp('a', 600);
  await owner.upload(id, photo);
  await owner.analysed(id);
  const findMe = await openFindMe(running.url, owner, id);
  const selfies = [await closeUp('a', 2000, 1.4), await closeUp('d', 2000)];
  expect([(await findMe(selfies[0])).length, (await findMe(selfies[1])).length]).toEqual([1, 0]);

  // Killed, so that it has no chance to tidy up.
  const { output } = await running.stop('SIGKILL');
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile()).map((entry) => readFile(join(entry.parentPath, entry.name)));
  const everything = Buffer.concat([Buffer.from(output), ...(await Promise.all(files))]);
  const holdsBytes = (bytes: Buffer) =>
    [0, 0.3, 0.6].some((share) => {
      const start = 3 * Math.floor((bytes.length * (0.2 + share)) / 3);
      const piece = bytes.subarray(start, start + 24);
      return [piece, piece.toString('hex'), piece.toString('base64'), piece.join()].some((form) =>
        everything.includes(form),
      );
    });
  const holdsVector = (vector: Float32Array) =>
    holdsBytes(Buffer.from(vector.buffer)) || everything.includes(String(vector[0]));

  const { vision } = server.context;
  const [face] = await vision.run('readFaces', { source: photo, embedder: BUNDLED_EMBEDDER }, 'bulk');
  expect([holdsBytes(photo), holdsVector(face.embedding!)], 'the search finds what is stored').toEqual([true, true]);
  for (const bytes of selfies) {
    const reading: any = await vision.run('readSelfie', { bytes, embedder: BUNDLED_EMBEDDER }, 'interactive');
    expect([holdsBytes(bytes), holdsVector(reading.embedding)]).toEqual([false, false]);
  }
});
