import { outcomeOf } from '@gallery/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { fakeNef } from '../../../packages/vision/test/patches';
import { sample, sha256, startTestServer, until, type Account, type TestServer } from './support';
import { sendPreview, tagged, type Tags } from './support/shots';

let server: TestServer;
let owner: Account;
let id: string;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterAll(() => server.close());
const change = (body: object) => owner.api('PATCH /events/:id', { params: { id }, body });
async function newEvent() {
  id = (await owner.createEvent()).id;
  await change({ faceMatching: false });
}
beforeEach(newEvent);

const software = 'Adobe Photoshop Lightroom Classic 14.0';
const scene = (n = 3) => sharp(sample(n)).resize(1200, 800);
const CROP = { left: 380, top: 30, width: 620, height: 560 };
const graded = (n = 3) => scene(n).linear([1.25, 1.2, 1.1], [5, 5, 5]);

async function add(name: string, picture: sharp.Sharp, tags?: Tags) {
  const bytes = await tagged(picture, tags);
  await owner.upload(id, bytes, { name });
  await server.idle();
  const hash = sha256(bytes);
  const photo = (await owner.photos(id)).find(({ files }) => files.some((file) => file.sha256 === hash))!;
  return { ...photo, hash, outcome: outcomeOf(photo, hash) };
}
const patch = (photoId: string, body: object) => owner.api('PATCH /photos/:id', { params: { id: photoId }, body });
const place = (photoId: string, body: { shotId: string | null; sha256?: string }) =>
  owner.api('POST /photos/:id/place', { params: { id: photoId }, body });

test.each<[string, string, () => sharp.Sharp, Tags]>([
  ['a graded export', 'img_0001.jpeg', graded, { software }],
  ['a re-export with no marks', 'IMG_0001.jpg', graded, {}],
  ['a renamed crop', 'Smith-17.jpg', () => graded().extract(CROP), { software }],
  ['a renamed black and white with no marks', 'best.jpg', () => scene().greyscale(), {}],
  ['a crop with no metadata', 'IMG_0001-2.jpg', () => graded().extract(CROP), { second: null }],
  [
    'an export with a corrected clock',
    'a.jpg',
    graded,
    { second: 77, xmp: 'crs:RawFileName="IMG_0001.CR3"', software },
  ],
])('%s becomes the version that its shot shows', async (_, name, picture, tags) => {
  const shot = await add('IMG_0001.JPG', scene());
  expect(await add(name, picture(), tags)).toMatchObject({
    id: shot.id,
    outcome: 'finished',
    shown: 'finished',
    cullState: 'kept',
    analysis: 'done',
    capturedAt: shot.capturedAt,
    cameraFileName: 'IMG_0001.JPG',
  });
  expect(await owner.photos(id)).toHaveLength(1);
  const original = await owner.api('GET /photos/:id/original', { params: { id: shot.id } });
  expect(sha256(Buffer.from(await original.arrayBuffer()))).toBe(shot.hash);
});

test('a later export replaces it, Versions goes back, and a wrong match can be taken out', async () => {
  await change({ faceMatching: true });
  const shot = await add('IMG_0001.JPG', scene());
  const params = { id: shot.id };
  const people = async () =>
    (await owner.api('GET /events/:id/clusters', { params: { id } })).clusters.map((each) => each.id);
  const before = await people();
  const first = await add('IMG_0001.jpg', graded(), { software });
  const second = await add('IMG_0001.jpg', graded().extract(CROP), { software });
  expect(second).toMatchObject({ id: shot.id, width: CROP.width });
  const after = await people();
  expect(after.length).toBeGreaterThan(0);
  expect(before).toEqual(expect.arrayContaining(after));
  expect((await owner.api('GET /photos/:id/files', { params })).versions).toMatchObject([
    { sha256: second.hash, isShown: true },
    { sha256: first.hash, isShown: false },
    { sha256: shot.hash, role: 'camera' },
  ]);
  const show = (hash: string) => owner.api('PUT /photos/:id/shown', { params, body: { sha256: hash } });
  expect(await show(shot.hash)).toMatchObject({ shown: 'camera', thumbUrl: shot.thumbUrl });
  await show(second.hash);
  expect(await place(shot.id, { shotId: null, sha256: second.hash })).toMatchObject({
    shown: 'finished',
    width: CROP.width,
  });
  await server.idle();
  const photos = await owner.photos(id);
  expect(photos.map(({ analysis, stage }) => [analysis, stage])).toEqual(Array(2).fill(['done', 'released']));
  expect(photos.find((photo) => photo.id === shot.id)).toMatchObject({ thumbUrl: first.thumbUrl });
});

test('it is kept whatever culling said, but not against the photographer', async () => {
  const dark = await add('IMG_0001.JPG', scene().linear(0.12, 0));
  expect(dark.cullState).toBe('rejected');
  expect(await add('IMG_0001.jpg', scene(), { software })).toMatchObject({ id: dark.id, cullState: 'kept' });
  expect(await patch(dark.id, { cullState: 'pending' })).toMatchObject({ cullState: 'kept' });

  const unwanted = await add('IMG_0002.JPG', scene(6), { second: 30 });
  const decided = { cullState: 'rejected', hidden: true, deleted: true };
  await patch(unwanted.id, decided);
  const version = await add('IMG_0002.jpg', graded(6), { second: 30, software });
  expect(version).toMatchObject({ id: unwanted.id, ...decided });
  const apart = await place(unwanted.id, { shotId: null, sha256: version.hash });
  expect(apart.hidden).toBe(true);
  expect(await place(apart.id, { shotId: dark.id })).toMatchObject({ id: dark.id, hidden: true });
});

test('frames of a burst stay apart, an export finds its own, and one that cannot be told waits for the photographer', async () => {
  const patchOver = { input: await sharp(sample(6)).resize(260, 260).toBuffer(), left: 500, top: 300 };
  const moved = await scene().composite([patchOver]).toBuffer();
  const frames = [
    await add('IMG_0001.JPG', scene()),
    await add('IMG_0002.JPG', sharp(moved)),
    await add('IMG_0003.JPG', scene().linear(1.01, 0)),
  ];
  expect(frames.map(({ outcome }) => outcome)).toEqual(['new', 'new', 'new']);
  expect(await add('Smith-1.jpg', sharp(moved).greyscale(), { software })).toMatchObject({ id: frames[1].id });

  const doubtful = await add('Smith-2.jpg', graded(), { software });
  expect(doubtful).toMatchObject({ outcome: 'to-check', stage: 'described', cullState: 'pending' });
  expect(doubtful.candidates.slice(0, 2).sort()).toEqual([frames[0].id, frames[2].id].sort());
  expect(await place(doubtful.id, { shotId: frames[2].id })).toMatchObject({ id: frames[2].id, shown: 'finished' });

  const another = await add('Smith-3.jpg', scene().linear(0.8, 10), { software });
  await place(another.id, { shotId: null });
  await server.idle();
  expect((await owner.photos(id)).find((photo) => photo.id === another.id)).toMatchObject({
    candidates: [],
    stage: 'released',
  });
});

test('two cameras with one file name each get their own', async () => {
  const [a, b] = [await add('IMG_0001.JPG', scene()), await add('IMG_0001.JPG', scene(6), { serial: '2' })];
  expect(a.id).not.toBe(b.id);
  expect(await add('IMG_0001.jpg', graded(6), { second: null })).toMatchObject({ id: b.id });
  expect(await add('IMG_0001.jpg', graded(), { software })).toMatchObject({ id: a.id });
  expect(await add('IMG_0001.jpg', graded(1), { second: null })).toMatchObject({ outcome: 'new' });
});

test('colour and black and white exported together are both shown, and each takes its own re-export', async () => {
  const shot = await add('IMG_0001.JPG', scene());
  await add('IMG_0001.jpg', graded(), { software });
  const mono = await add('IMG_0001-2.jpg', scene().greyscale(), { software });
  expect(mono).toMatchObject({ outcome: 'finished', cullState: 'kept', stage: 'released' });
  expect(mono.id).not.toBe(shot.id);
  expect(await add('IMG_0001-2.jpg', scene().greyscale().gamma(1, 1.5), { software })).toMatchObject({ id: mono.id });
  expect(await owner.photos(id)).toHaveLength(2);
});

test("a camera's file that comes after its export joins it, and the export stays shown", async () => {
  const exported = await add('IMG_0001-Edit.jpg', graded(), { software });
  expect(await add('IMG_0001.JPG', scene())).toMatchObject({
    id: exported.id,
    shown: 'finished',
    thumbUrl: exported.thumbUrl,
    files: [{ role: 'camera', name: 'IMG_0001.JPG' }, { role: 'finished' }],
  });
});

test('colour and black and white are both shown in an event that holds exports alone', async () => {
  await add('IMG_0001.jpg', graded(), { software });
  await add('IMG_0001-2.jpg', scene().greyscale(), { software });
  expect(await owner.photos(id)).toMatchObject(Array(2).fill({ cullState: 'kept', stage: 'released' }));
});

test('the export of a frame that the event lacks does not replace the frame before it', async () => {
  await add('IMG_0001.JPG', scene());
  expect(await add('IMG_0002-Edit.jpg', graded(), { software })).toMatchObject({ outcome: 'to-check' });
});

test.each([
  [600, 1200],
  [1200, 600],
])("a camera's JPEG at %i px and then at %i px is one photo, shown large and still culled", async (...widths) => {
  for (const width of widths) await add('IMG_0001.JPG', sharp(await scene().linear(0.12, 0).toBuffer()).resize(width));
  expect(await owner.photos(id)).toMatchObject([{ shown: 'camera', width: 1200, cullState: 'rejected' }]);
});

test('a shot and its re-export that are read at once, the later one first, end as one photo of the later', async () => {
  const files = [await tagged(scene()), await tagged(graded())];
  const { run } = server.context.vision;
  const spy = vi.spyOn(server.context.vision, 'run').mockImplementation(async (task: any, ...rest: [any, any]) => {
    const isEarlier = task === 'describe' && spy.mock.calls.filter(([name]) => name === task).length === 1;
    if (isEarlier) await until(async () => (await owner.photos(id)).some(({ shown }) => shown));
    return run(task, ...rest);
  });
  onTestFinished(() => spy.mockRestore());
  await owner.upload(id, files[0]);
  await until(() => spy.mock.calls.length > 0);
  await owner.upload(id, files[1]);
  await server.idle();
  expect(await owner.photos(id)).toMatchObject([
    { shown: 'finished', storageKey: expect.stringContaining(sha256(files[1])) },
  ]);
});

test('a pair that comes after its export, preview first, never shows as a second photo', async () => {
  const exported = await add('IMG_0001-Edit.jpg', graded(), { software });
  const [bytes, capturedAt] = [await tagged(scene(), { serial: null }), '2027-06-19T14:00:00Z'];
  const raw = fakeNef(1, await scene().jpeg().toBuffer());
  await owner.announce(id, raw, { name: 'IMG_0001.NEF', capturedAt });
  await sendPreview(server, owner, id, { bytes, preview: bytes }, { capturedAt });
  await server.idle();
  expect(await owner.photos(id)).toMatchObject([{ id: exported.id, shown: 'finished', uploadState: 'queued' }]);
  await Promise.all([owner.upload(id, bytes), owner.upload(id, raw, { name: 'IMG_0001.NEF' })]);
  await server.idle();
  const files = ['camera', 'raw', 'finished'].map((role) => ({ role, uploadState: 'uploaded' }));
  expect(await owner.photos(id)).toMatchObject([{ id: exported.id, thumbUrl: exported.thumbUrl, files }]);
});

test('an export of a RAW alone finishes it, and is not taken for its JPEG', async () => {
  const capturedAt = '2027-06-19T14:00:00Z';
  const rawId = await owner.upload(id, fakeNef(1, await scene().jpeg().toBuffer()), {
    name: 'DSC_0001.NEF',
    capturedAt,
  });
  await server.idle();
  expect(await add('DSC_0001.jpg', graded(), { software, serial: null })).toMatchObject({
    id: rawId,
    shown: 'finished',
  });
});

test('sent preview first, it never shows as a second photo, and takes over once it is whole', async () => {
  const shot = await add('IMG_0001.JPG', scene());
  const [bytes, preview] = [await tagged(graded(), { software }), await tagged(graded().resize(900), { software })];
  await sendPreview(server, owner, id, { bytes, preview }, { name: 'Smith-1.jpg' });
  await server.idle();
  expect(await owner.photos(id)).toMatchObject([{ id: shot.id, shown: 'camera', uploadState: 'uploaded' }]);
  await owner.upload(id, bytes, { name: 'Smith-1.jpg' });
  await server.idle();
  expect(await owner.photos(id)).toMatchObject([{ id: shot.id, shown: 'finished', width: 1200, analysis: 'done' }]);
});
