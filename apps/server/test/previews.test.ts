import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { createApi } from '@gallery/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { fakeNef } from '../../../packages/vision/test/patches';
import { takeFile } from '../src/features/pipeline/intake';
import { queueRedo } from '../src/features/pipeline/redo';
import { sample, sha256, startTestServer, tinyJpeg, type Account, type TestServer } from './support';
import { sendPreview, shotOf, tagged } from './support/shots';

let server: TestServer;
let owner: Account;
let id: string;
let shot: Awaited<ReturnType<typeof shotOf>>;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  shot = await shotOf(3);
});
afterAll(() => server.close());
const change = (body: object) => owner.api('PATCH /events/:id', { params: { id }, body });
async function newEvent() {
  id = (await owner.createEvent()).id;
  await change({ faceMatching: false });
}
beforeEach(newEvent);

async function settled() {
  await server.idle();
  return owner.photos(id);
}
const patch = (photoId: string, body: object) => owner.api('PATCH /photos/:id', { params: { id: photoId }, body });
const counts = async () => (await owner.api('GET /events/:id/photos/newest', { params: { id } })).counts;
const subjects = async () =>
  (await owner.api('GET /events/:id/clusters', { params: { id } })).clusters.map((each) => [each.id, each.photoIds]);

describe('a preview', () => {
  test('makes a shot live but not safe, and its original joins it with nothing else changed', async () => {
    await change({ faceMatching: true });
    const { photo } = await sendPreview(server, owner, id, shot);
    const [live] = await settled();
    expect(live).toMatchObject({ shown: 'preview', stage: 'released', uploadState: 'queued', analysis: 'done' });
    expect(live).toMatchObject({ capturedAt: '2027-06-19T14:00:00.000Z', files: [{ hasPreview: true }] });
    expect(await counts()).toMatchObject({ all: 1, live: 1, uploaded: 0 });
    expect((await owner.announce(id, shot.bytes)).previewUploadUrl).toBeNull();
    await patch(photo.id, { cullState: 'rejected' });
    const people = await subjects();
    expect(people.length).toBeGreaterThan(0);

    await owner.upload(id, shot.bytes);
    const { thumbUrl, previewUrl, scores } = live;
    expect(await settled()).toMatchObject([
      { id: photo.id, shown: 'camera', uploadState: 'uploaded', width: 2400, thumbUrl, previewUrl, scores },
    ]);
    expect((await owner.photos(id))[0]).toMatchObject({ cullState: 'rejected', userOverride: true });
    expect(await subjects()).toEqual(expect.arrayContaining(people));
  });

  test('an edit of it is rendered again at full size, and is not offered as such before', async () => {
    const { photo } = await sendPreview(server, owner, id, shot);
    await server.idle();
    await owner.api('POST /edits', { body: { photoId: photo.id, params: { exposure: 1 } } });
    await server.idle();
    const fullUrl = async () => (await owner.api('GET /photos/:id', { params: { id: photo.id } })).fullUrl;
    expect(await fullUrl()).toBeNull();
    await owner.upload(id, shot.bytes);
    await server.idle();
    expect((await sharp(await (await fetch(server.url + (await fullUrl()))).arrayBuffer()).metadata()).width).toBe(
      2400,
    );
  });

  test('of another picture is caught, and what was decided about it does not carry over', async () => {
    await change({ faceMatching: true });
    const { photo } = await sendPreview(server, owner, id, { ...shot, preview: (await shotOf(6)).preview });
    await server.idle();
    await patch(photo.id, { cullState: 'kept' });
    await owner.upload(id, shot.bytes);
    const photos = await settled();
    expect(photos).toMatchObject([{ shown: 'camera', userOverride: false, files: [{ sha256: sha256(shot.bytes) }] }]);
    expect(photos[0].id).not.toBe(photo.id);
    expect((await subjects()).flat(2)).not.toContain(photo.id);
  });

  test('of another picture that was deleted does not bring its original before guests', async () => {
    const { photo } = await sendPreview(server, owner, id, { ...shot, preview: await tinyJpeg() });
    await server.idle();
    await patch(photo.id, { deleted: true });
    await owner.upload(id, shot.bytes);
    expect(await settled()).toMatchObject([{ shown: 'camera', hidden: true, deleted: false }]);
  });

  test("that was released does not release another picture that comes as its pair's other half", async () => {
    await change({ holdForReview: true });
    const [raw, capturedAt] = [{ bytes: fakeNef(1), preview: await tinyJpeg() }, '2027-06-19T14:00:00Z'];
    const { photo } = await sendPreview(server, owner, id, raw, { name: 'IMG_0001.NEF', capturedAt });
    await server.idle();
    await patch(photo.id, { released: true });
    await owner.upload(id, shot.bytes, { capturedAt });
    expect(await settled()).toMatchObject([{ id: photo.id, shown: 'camera', stage: 'edited' }]);
  });

  test('that is unusable costs the shot nothing, and one that is too small gives way', async () => {
    expect((await sendPreview(server, owner, id, { ...shot, preview: Buffer.from('no picture') })).status).toBe(422);
    await sendPreview(server, owner, id, { ...shot, preview: shot.preview.subarray(0, 2000) });
    expect(await settled()).toMatchObject([{ shown: null, uploadState: 'queued', analysis: 'pending' }]);
    await sendPreview(server, owner, id, { ...shot, preview: await tagged(sharp(sample(3)).resize(640)) });
    expect(await settled()).toMatchObject([{ shown: 'preview', width: 640 }]);
    await owner.upload(id, shot.bytes);
    const [{ previewUrl }] = await settled();
    expect((await sharp(await (await fetch(server.url + previewUrl)).arrayBuffer()).metadata()).width).toBe(2048);
  });

  test('stays when its original proves damaged', async () => {
    const bytes = shot.bytes.subarray(0, 20_000);
    await sendPreview(server, owner, id, { ...shot, bytes });
    await server.idle();
    await owner.upload(id, bytes);
    expect(await settled()).toMatchObject([
      { shown: 'preview', analysis: 'done', files: [{ error: expect.any(String) }] },
    ]);
  });

  test('leaves nothing when its file is withdrawn', async () => {
    const { photo } = await sendPreview(server, owner, id, shot);
    await server.idle();
    await owner.api('DELETE /photos/:id/files/:sha256', { params: { id: photo.id, sha256: sha256(shot.bytes) } });
    expect([await settled(), await server.storedKeys(`events/${id}/`)]).toEqual([[], []]);
  });

  test('in any order and with repeats, a pair and its previews end as one whole photo', async () => {
    const picture = sharp(await tinyJpeg()).resize(700);
    const jpeg = await tagged(picture, { second: null });
    const files = { 'A.JPG': jpeg, 'A.NEF': fakeNef(1, jpeg) };
    const steps = (['A.JPG', 'A.NEF'] as const).flatMap((name) =>
      ['preview', 'preview', 'file', 'wait'].map((what) => ({ name, what })),
    );
    for (const order of fc.sample(fc.shuffledSubarray(steps, { minLength: steps.length }), { seed: 7, numRuns: 5 })) {
      await newEvent();
      for (const { name, what } of order) {
        const options = { name, capturedAt: '2027-06-19T14:00:00Z' };
        if (what === 'wait') await server.idle();
        else if (what === 'file') await owner.upload(id, files[name], options);
        else await sendPreview(server, owner, id, { bytes: files[name], preview: jpeg }, options);
      }
      expect(await settled(), JSON.stringify(order)).toMatchObject([
        {
          shown: 'camera',
          stage: 'released',
          uploadState: 'uploaded',
          analysis: 'done',
          previewUrl: expect.any(String),
        },
      ]);
    }
  });
});

describe('release', () => {
  test('held photos are culled, and are released one by one, all at once, or by ending the hold', async () => {
    await change({ holdForReview: true });
    const ids: string[] = [];
    for (const name of 'abcd') ids.push(await owner.upload(id, await tinyJpeg(), { name: `${name}.jpg` }));
    await server.idle();
    for (const [n, photoId] of ids.entries()) await patch(photoId, { cullState: n < 3 ? 'kept' : 'rejected' });
    expect(await counts()).toMatchObject({ held: 3 });
    expect(await patch(ids[0], { released: true })).toMatchObject({ stage: 'released' });
    const { photoIds } = await owner.api('POST /events/:id/release', { params: { id } });
    expect(photoIds.sort()).toEqual(ids.slice(1, 3).sort());
    expect(await patch(ids[3], { cullState: 'kept' })).toMatchObject({ stage: 'edited' });
    expect(await patch(ids[0], { released: false })).toMatchObject({ stage: 'edited' });
    await change({ holdForReview: false });
    expect((await settled()).map(({ stage }) => stage)).toEqual(Array(4).fill('released'));
  });

  test('with a preset on arrival, no photo is released unedited unless the edit has failed', async () => {
    const preset = await owner.api('POST /presets', { body: { name: 'Brighter', params: { exposure: 1 } } });
    await change({ arrivalPresetId: preset.id });
    const run = server.context.vision.run;
    const stages: string[] = [];
    const spy = vi.spyOn(server.context.vision, 'run').mockImplementation(async (task: any, ...rest: [any, any]) => {
      if (task !== 'renderEdit') return run(task, ...rest);
      stages.push((await owner.photos(id)).at(-1)!.stage);
      return stages.length === 1 ? run(task, ...rest) : run(task, { ...rest[0], source: new Uint8Array(9) }, rest[1]);
    });
    onTestFinished(() => spy.mockRestore());
    for (const name of ['a.jpg', 'b.jpg']) {
      await owner.upload(id, await tinyJpeg(), { name });
      await server.idle();
    }
    expect(stages).toEqual(['analysed', 'analysed']);
    expect(await settled()).toMatchObject([
      { stage: 'released', currentEditId: expect.any(String), editError: null },
      { stage: 'released', currentEditId: null, editError: expect.any(String) },
    ]);
  });
});

test("the photographer's own stars and reject flag stand for a verdict", async () => {
  const dark = () => sharp(sample(1)).resize(400).linear(0.05, 0);
  await owner.upload(id, await tagged(dark(), { xmp: 'xmp:Rating="4" xmp:Label="Blue"' }), { name: '1.jpg' });
  await server.idle();
  await owner.upload(id, (await shotOf(3, { second: 9, xmp: 'xmp:Rating="-1"' })).bytes, { name: '2.jpg' });
  expect(await settled()).toMatchObject([
    { rating: 4, label: 'Blue', cullState: 'kept', userOverride: true },
    { cullState: 'rejected', userOverride: true },
  ]);
});

test("a new time zone moves the times that were read in the old one, with their clock's correction", async () => {
  const at = (more: object) =>
    tinyJpeg({ IFD0: { Model: 'B' }, IFD2: { DateTimeOriginal: '2027:06:19 14:00:00', ...more } });
  await owner.upload(id, await at({}), { name: '1.jpg' });
  await owner.upload(id, await at({ OffsetTimeOriginal: '-03:00' }), { name: '2.jpg' });
  await server.idle();
  await owner.api('PUT /events/:id/clock-offset', { params: { id }, body: { cameraId: 'B', offsetMs: 60_000 } });
  await change({ timeZone: 'Europe/Berlin' });
  expect((await owner.photos(id)).map(({ capturedAt }) => capturedAt.slice(11, 16)).sort()).toEqual(['12:01', '17:01']);
  const body = { cameraId: 'B', offsetMs: 1e30 };
  await expect(owner.api('PUT /events/:id/clock-offset', { params: { id }, body })).rejects.toThrow(/100 years/);
});

test('older results are made again in the background, and no verdict or picture changes', async () => {
  const { db, jobs } = server.context;
  await owner.upload(id, (await shotOf(3, { xmp: 'xmp:Rating="5"' })).bytes);
  await server.idle();
  const old = { rating: null, userOverride: false, cullState: 'rejected', cullReason: 'blur' } as const;
  await db
    .updateTable('photos')
    .set({ ...old, analysedVersion: 0 })
    .where('eventId', '=', id)
    .execute();
  await db.updateTable('photoFiles').set({ describedVersion: 1, reading: null }).where('eventId', '=', id).execute();
  const [{ thumbUrl }] = await owner.photos(id);
  const progress = () => owner.api('GET /events/:id/redo', { params: { id } });
  expect(await progress()).toEqual({ total: 1, left: 1 });
  await queueRedo(jobs, db);
  expect(await settled()).toMatchObject([{ ...old, rating: 5, thumbUrl, analysis: 'done' }]);
  expect(await progress()).toEqual({ total: 1, left: 0 });
});

test('the intake takes a name and a stream, once, and a stream that breaks makes no photo', async () => {
  const bytes = await tinyJpeg();
  const take = (stream: AsyncIterable<Buffer>) =>
    takeFile(server.context, { eventId: id, name: 'DCIM/A.JPG', sender: null, bytes: stream });
  async function* cut() {
    yield bytes.subarray(0, 500);
    throw new Error('cut');
  }
  await expect(take(cut())).rejects.toThrow('cut');
  await expect(take(Readable.from([Buffer.from('Not a photo, but a note.')]))).rejects.toMatchObject({
    code: 'not_a_photo',
  });
  expect(await owner.photos(id)).toEqual([]);
  const first = await take(Readable.from([bytes]));
  expect(first).toMatchObject({ uploadState: 'uploaded', cameraFileName: 'A.JPG' });
  expect((await take(Readable.from([bytes]))).id).toBe(first.id);
  expect(await settled()).toMatchObject([{ analysis: 'done' }]);
});

test("a key sees the state of its own photos, learns nothing of others' and cannot change them", async () => {
  const issued = await owner.api('POST /events/:id/keys', { params: { id }, body: { name: 'Second' } });
  const api = createApi({ baseUrl: () => server.url, token: () => issued.key });
  const capturedAt = '2027-06-19T14:00:00Z';
  const announce = (bytes: Buffer, cameraFileName: string) =>
    api('POST /photos', {
      body: {
        id: randomUUID(),
        eventId: id,
        cameraFileName,
        byteSize: bytes.length,
        sha256: sha256(bytes),
        capturedAt,
      },
    });
  const put = (url: string | null, body: Buffer) => fetch(server.url + url, { method: 'PUT', body: body as BodyInit });
  const ownersId = await owner.upload(id, shot.bytes, { name: 'IMG_1001.JPG', capturedAt });
  const unsent = await tinyJpeg();
  const { photo: unsentPhoto } = await owner.announce(id, unsent, { name: 'secret.jpg' });
  await server.idle();

  const known = await announce(shot.bytes, 'x.jpg');
  expect(known).toMatchObject({
    uploadUrl: null,
    photo: { cameraFileName: '', thumbUrl: null, scores: null, files: [] },
  });
  expect((await announce(unsent, 'y.jpg')).previewUploadUrl).toBeNull();
  const params = { id: unsentPhoto.id, sha256: sha256(unsent) };
  await expect(api('DELETE /photos/:id/files/:sha256', { params })).rejects.toMatchObject({ status: 404 });
  const half = await announce(fakeNef(1), 'IMG_1001.NEF');
  expect(half.photo.id).not.toBe(ownersId);

  const edited = await tagged(sharp(shot.bytes).greyscale(), { software: 'Adobe Lightroom' });
  await put((await announce(edited, 'IMG_1001-Edit.jpg')).uploadUrl, edited);
  expect((await settled()).find((photo) => photo.id === ownersId)).toMatchObject({ shown: 'camera', shooter: null });
  const { photos } = await api('GET /events/:id/sent', { params: { id } });
  expect(photos.map(({ cameraFileName }) => cameraFileName).sort()).toEqual(['IMG_1001-Edit.jpg', 'IMG_1001.NEF']);
  expect(photos).toMatchObject(Array(2).fill({ shooter: 'Second', thumbUrl: null }));

  await owner.api('DELETE /events/:id/keys/:keyId', { params: { id, keyId: issued.id } });
  expect((await put(half.uploadUrl, fakeNef(1))).status).toBe(401);
});
