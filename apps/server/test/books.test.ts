import { randomUUID } from 'node:crypto';
import { resolveUrl, type ExportFormat, type ExportScope, type PicksChange } from '@gallery/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { fakeNef, patches } from '../../../packages/vision/test/patches';
import { MISSING_FILES_NOTE } from '../src/downloads/zip';
import { readZip } from './read-zip';
import { stagedPhoto, stageEvent, timeAt, type StagedEvent } from './staged-event';
import { startTestServer, tinyJpeg, until, type Account, type TestServer } from './support';
import { tagged } from './support/shots';

let server: TestServer;
let owner: Account;
let staged: StagedEvent;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  staged = await stageEvent(owner);
});
afterAll(() => server.close());

const bookOf = (...ids: string[]) =>
  owner.api('GET /events/:id/book', { params: staged.params, query: { subjects: ids.join(',') } });
const pick = async (subjectIds: string[], change: PicksChange) =>
  (await owner.api('PATCH /events/:id/book/picks', { params: staged.params, body: { subjectIds, ...change } }))
    .photoIds;

async function changeForThisTest(id: string, body: object) {
  await owner.api('PATCH /photos/:id', { params: { id }, body });
  onTestFinished(async () => {
    await owner.api('PATCH /photos/:id', {
      params: { id },
      body: { cullState: 'kept', hidden: false, deleted: false },
    });
  });
}

async function download(scope: ExportScope, format: ExportFormat = 'print', id = staged.event.id) {
  const plan = await owner.api('POST /events/:id/exports', { params: { id }, body: { scope, format } });
  const response = await fetch(resolveUrl(server.url, plan.url));
  expect(response.headers.get('content-type')).toBe('application/zip');
  const files = await readZip(await response.arrayBuffer());
  const progress = await until(async () => {
    const reply = await owner.api('GET /events/:id/exports/:exportId', { params: { id, exportId: plan.id } });
    return reply.state === 'done' && reply;
  });
  return { plan, files, progress, names: [...files.keys()].sort() };
}

describe('a book', () => {
  test('of two people holds the photos that show both, and knows those with nobody else', async () => {
    const { photos, subjects } = staged;
    expect(await bookOf(subjects.ana.id, subjects.bea.id)).toEqual({
      photoIds: [photos.couple, photos.group],
      aloneIds: [photos.couple],
      picks: { photoIds: [] },
    });
    expect((await bookOf()).photoIds).toHaveLength(6);
  });

  test('leaves out a pose repeated a minute later, and keeps adjustments', async () => {
    const { photos, subjects } = staged;
    const ana = [subjects.ana.id];
    const [first, ...rest] = await pick(ana, { reset: true, count: 5 });
    expect([photos.ana, photos.anaAgain]).toContain(first);
    expect(rest).toEqual([photos.couple, photos.group, photos.small]);

    const twin = first === photos.ana ? photos.anaAgain : photos.ana;
    expect(await pick(ana, { remove: [first], count: 4 })).toEqual([twin, ...rest]);
    expect(await pick(ana, { add: [photos.small], count: 1 })).toEqual([photos.small]);
    expect((await bookOf(...ana)).picks.photoIds).toEqual([photos.small]);
  });

  test('is not offered rejected, deleted or private photos, and does not show a pick that is rejected later', async () => {
    const { photos, subjects } = staged;
    const bea = [subjects.bea.id];
    await changeForThisTest(photos.group, { hidden: true });
    await changeForThisTest(photos.couple, { deleted: true });
    expect(await pick(bea, { reset: true, count: 3 })).toEqual([photos.bea]);
    expect(await pick(bea, { add: [photos.group] })).toEqual([photos.group, photos.bea]);

    await changeForThisTest(photos.bea, { cullState: 'rejected' });
    expect((await bookOf(...bea)).picks.photoIds).toEqual([photos.group]);
    await expect(pick(bea, { add: [photos.bea] })).rejects.toMatchObject({ status: 422 });
  });

  test('keeps the ticks of two devices that arrive together', async () => {
    const ids = [staged.photos.ana, staged.photos.couple, staged.photos.bea];
    await Promise.all(ids.map((id) => pick([], { add: [id] })));
    expect((await bookOf()).picks.photoIds).toEqual(ids);
  });

  test('keeps the picks of both subjects through a merge', async () => {
    const { params, photos, subjects } = staged;
    const at = (clusterId: string) => ({ ...params, clusterId });
    const other = await owner.api('POST /events/:id/clusters/:clusterId/split', {
      params: at(subjects.bea.id),
      body: { photoIds: [photos.bea] },
    });
    await pick([other.id], { count: 1 });
    await pick([subjects.bea.id], { reset: true, add: [photos.group] });
    await owner.api('POST /events/:id/clusters/:clusterId/merge', {
      params: at(subjects.bea.id),
      body: { clusterIds: [other.id] },
    });
    expect((await bookOf(subjects.bea.id)).picks.photoIds).toEqual([photos.group, photos.bea]);
    expect(await pick([other.id], { add: [photos.couple] })).toEqual([photos.couple, photos.group, photos.bea]);
  });

  test('reaches nothing of another event', async () => {
    const params = { id: (await owner.createEvent()).id };
    const { photos, subjects } = staged;
    await expect(
      owner.api('GET /events/:id/book', { params, query: { subjects: subjects.ana.id } }),
    ).rejects.toMatchObject({ status: 404 });
    await expect(download({ of: 'photos', photoIds: [photos.ana] }, 'originals', params.id)).rejects.toMatchObject({
      status: 404,
    });
    await expect(download({ of: 'subjects', subjectIds: [subjects.ana.id] }, 'print', params.id)).rejects.toMatchObject(
      { status: 422 },
    );
    await expect(bookOf('nobody')).rejects.toMatchObject({ status: 400 });
  });
});

describe('an export', () => {
  test('of a subject is their kept photos at full size, in time order, with credits and small ones marked', async () => {
    await changeForThisTest(staged.photos.anaAgain, { cullState: 'rejected' });
    const { plan, files, names, progress } = await download({ of: 'subjects', subjectIds: [staged.subjects.ana.id] });
    expect(names).toEqual(['001_ana.jpg', '002_couple.jpg', '003_group.jpg', '004_small (small for print).jpg']);
    expect(plan).toMatchObject({
      fileName: `Smith Wedding - ${staged.subjects.ana.label}.zip`,
      photoCount: 4,
      tooSmallCount: 1,
    });
    expect(progress).toEqual({ state: 'done', done: 4, total: 4, missing: [] });

    const first = files.get('001_ana.jpg')!;
    expect(await sharp(first).metadata()).toMatchObject({ width: 2400, height: 1600, hasProfile: true });
    expect([first.includes('Studio'), first.includes('SECRETPLACE')]).toEqual([true, false]);
  });

  test('of a book follows its order, and counts the hidden photos that it leaves out unless asked', async () => {
    const { params, photos } = staged;
    const { id: bookId } = await owner.api('POST /events/:id/books', { params, body: { name: 'Album' } });
    const order = [photos.bea, photos.couple, photos.ana];
    await owner.api('PATCH /events/:id/books/:bookId', { params: { ...params, bookId }, body: { add: order, order } });
    await changeForThisTest(photos.couple, { hidden: true });

    const { plan, names } = await download({ of: 'book', bookId }, 'originals');
    expect([plan.hiddenCount, names]).toEqual([1, ['001_bea.JPG', '002_ana.JPG']]);
    const asked = await download({ of: 'book', bookId, includeHidden: true }, 'originals');
    expect(asked.names).toEqual(['001_bea.JPG', '002_couple.JPG', '003_ana.JPG']);
  });

  test('of every subject has a safe folder each, namesakes apart and hidden people left out', async () => {
    const { ana, bea, cy } = staged.subjects;
    for (const [clusterId, body] of [
      [ana.id, { label: '../Zoë' }],
      [bea.id, { label: '../ZOË' }],
      [cy.id, { hidden: true }],
    ] as const) {
      await owner.api('PATCH /events/:id/clusters/:clusterId', { params: { ...staged.params, clusterId }, body });
    }
    const { plan, names } = await download({ of: 'subjects' });
    expect(plan).toMatchObject({ photoCount: 6, fileCount: 8, folderCount: 2 });
    expect(new Set(names.map((name) => name.split('/')[0].toLowerCase()))).toEqual(new Set(['_zoë', '_zoë (2)']));
    expect(names.filter((name) => name.startsWith('_ZOË')).map((name) => name.split('/')[1])).toEqual([
      '001_couple.jpg',
      '002_group.jpg',
      '003_bea.jpg',
    ]);
  });

  test('for print has the current edit, and originals are untouched with their RAW', async () => {
    const { id } = await owner.createEvent();
    const jpeg = await patches().jpeg().toBuffer();
    const raw = fakeNef(1, jpeg);
    const photoId = await owner.upload(id, jpeg, { name: 'DSC_1.JPG', capturedAt: timeAt(0) });
    await owner.upload(id, raw, { name: 'DSC_1.NEF', capturedAt: timeAt(0) });
    const png = await patches().png().toBuffer();
    const namesakeId = await owner.upload(id, png, { name: 'DSC_1.JPG', capturedAt: timeAt(5) });
    await owner.analysed(id);
    await owner.api('POST /edits', { body: { photoId, params: { exposure: -2 } } });
    await until(async () => (await owner.api('GET /photos/:id', { params: { id: photoId } })).currentEditId);
    const scope: ExportScope = { of: 'photos', photoIds: [namesakeId, photoId] };

    const print = await download(scope, 'print', id);
    const [edited, plain] = await Promise.all(
      print.names.map(async (name) => (await sharp(print.files.get(name)).stats()).channels[0].mean),
    );
    expect(edited).toBeLessThan(plain * 0.75);

    const { files } = await download(scope, 'originals', id);
    expect(Object.fromEntries(files)).toEqual({ '001_DSC_1.JPG': jpeg, '001_DSC_1.NEF': raw, '002_DSC_1.png': png });
  });

  test('uses a finished crop, which keeps its subject and its pick, and lists what waits for its original', async () => {
    const { id } = await owner.createEvent();
    const params = { id };
    const shot = await stagedPhoto(['Ana', 'Bea'], 0, 1200);
    const photoId = await owner.upload(id, await tagged(sharp(shot)), { name: 'IMG_1.JPG' });
    await server.idle();
    await owner.api('PATCH /photos/:id', { params: { id: photoId }, body: { cullState: 'kept' } });
    const facesOf = async () => (await owner.api('GET /photos/:id/faces', { params: { id: photoId } })).faces;
    const before = await facesOf();
    const { id: bookId } = await owner.api('POST /events/:id/books', { params, body: {} });
    await owner.api('PATCH /events/:id/books/:bookId', { params: { id, bookId }, body: { add: [photoId] } });

    const crop = sharp(shot).extract({ left: 0, top: 0, width: 820, height: 600 }).greyscale();
    await owner.upload(id, await tagged(crop, { software: 'Adobe Photoshop Lightroom' }), { name: 'IMG_1-Edit.jpg' });
    await server.idle();
    const after = await facesOf();
    expect(after.map(({ subject }) => subject)).toEqual(before.map(({ subject }) => subject));
    expect(after[1].box!.x).toBeCloseTo((before[1].box!.x * 1200) / 820, 1);
    const { files } = await download({ of: 'book', bookId }, 'print', id);
    expect(await sharp([...files.values()][0]).metadata()).toMatchObject({ width: 820, height: 600 });
    expect((await download({ of: 'book', bookId }, 'originals', id)).names).toEqual([
      '001_IMG_1 (finished).jpg',
      '001_IMG_1.JPG',
    ]);

    await server.context.db.updateTable('photos').set({ shown: 'preview' }).where('id', '=', photoId).execute();
    const plan = await owner.api('POST /events/:id/exports', { params, body: { scope: { of: 'book', bookId } } });
    expect(plan).toMatchObject({
      fileCount: 0,
      leftOut: [{ reason: expect.stringMatching(/waits for its original/) }],
    });
  });

  test.each(['print', 'originals'] as const)(
    'of %s names a missing stored file and an unfinished upload',
    async (format) => {
      const { id } = await owner.createEvent();
      const whole = await owner.upload(id, await tinyJpeg(), { name: 'whole.jpg', capturedAt: timeAt(0) });
      const lost = await owner.upload(id, await tinyJpeg(), { name: 'lost.jpg', capturedAt: timeAt(1) });
      const { photo: unsent } = await owner.announce(id, await tinyJpeg(), {
        name: 'unsent.jpg',
        capturedAt: timeAt(2),
      });
      await server.context.store.remove((await owner.analysed(id)).find((photo) => photo.id === lost)!.storageKey);

      const { plan, names, files, progress } = await download(
        { of: 'photos', photoIds: [whole, lost, unsent.id] },
        format,
        id,
      );
      expect(plan.leftOut).toEqual([{ name: 'unsent.jpg', reason: 'It has not finished uploading.' }]);
      expect(names).toEqual([expect.stringMatching(/^001_whole/), MISSING_FILES_NOTE]);
      expect(`${files.get(MISSING_FILES_NOTE)}`).toMatch(/unsent\.jpg: .+\r\n002_lost.+ could not be read/);
      expect(progress).toMatchObject({ missing: [{ name: expect.stringMatching(/^002_lost/) }] });
    },
  );

  test('needs its signed link, and a download that is given up says so', async () => {
    const scope: ExportScope = { of: 'photos', photoIds: Object.values(staged.photos) };
    const plan = await owner.api('POST /events/:id/exports', { params: staged.params, body: { scope } });
    const url = resolveUrl(server.url, plan.url);
    const state = async () =>
      (await owner.api('GET /events/:id/exports/:exportId', { params: { ...staged.params, exportId: plan.id } })).state;
    expect((await fetch(url.split('?')[0])).status).toBe(403);
    expect((await fetch(url.replace(plan.id, randomUUID()))).status).toBe(403);
    expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
    expect(await state()).toBe('waiting');

    await (await fetch(url)).body!.cancel();
    await until(async () => (await state()) === 'interrupted');
  });
});
