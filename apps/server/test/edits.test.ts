import { resolveUrl } from '@gallery/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { fakeNef } from '../../../packages/vision/test/patches';
import { findProgress } from '../src/features/progress/repository';
import { finished, greyJpeg, keptPhotos, loseOriginal, saveEdit, versionsOf } from './edit-helpers';
import { sample, startTestServer, until, type Account, type TestServer } from './support';

let server: TestServer;
let owner: Account;

beforeAll(async () => {
  server = await startTestServer({ DATABASE_URL: '' });
  owner = await server.signUp();
  await server.admin('plan', owner.email, 'premium');
});
afterAll(() => server.close());

const levelOf = async (jpeg: ArrayBuffer | Buffer) => Math.round((await sharp(jpeg).stats()).channels[1]!.mean);
const fetchBytes = async (url: string) => (await fetch(resolveUrl(server.url, url))).arrayBuffer();
const thumbLevel = async (id: string) =>
  levelOf(await (await owner.api('GET /photos/:id/thumb', { params: { id } })).arrayBuffer());
const revert = (id: string, editId: string | null) =>
  owner.api('POST /photos/:id/revert', { params: { id }, body: { editId } });
const preview = (id: string, params: object) =>
  owner.api('POST /photos/:id/edit-preview', { params: { id }, body: { params } });
const batch = (id: string, scope: 'kept' | 'all' = 'kept', more = {}) =>
  owner.api('POST /events/:id/batch', { params: { id }, body: { params: { exposure: 1 }, scope, ...more } });
const retry = (id: string) => owner.api('POST /jobs/:id/retry', { params: { id } });
const end = (how: 'stop' | 'undo', id: string) => owner.api(`POST /jobs/:id/${how}`, { params: { id } });
const endingOf = async (id: string) => (await owner.api('GET /events/:id/batch', { params: { id } })).batch!.ending;
const versionCounts = (ids: string[]) => Promise.all(ids.map(async (id) => (await versionsOf(owner, id)).edits.length));

// Grey 100 in sRGB, and the same one stop up and down.
const [GREY, BRIGHTER, DARKER] = [100, 138, 71];

describe('an edit', () => {
  it('is a new version made from the original, and can be reverted', async () => {
    const [id] = (await keptPhotos(owner, 1)).photoIds as [string];
    const first = await saveEdit(owner, id, { exposure: 1 });
    expect(await thumbLevel(id)).toBe(BRIGHTER);
    await saveEdit(owner, id, { exposure: -1 });
    expect(await thumbLevel(id)).toBe(DARKER);

    const reverted = await revert(id, first.id);
    expect(reverted.currentEditId).toBe(first.id);
    expect(await levelOf(await fetchBytes(reverted.previewUrl!))).toBe(BRIGHTER);
    expect((await revert(id, null)).currentEditId).toBeNull();
    expect(await thumbLevel(id)).toBe(GREY);
    expect(await versionCounts([id])).toEqual([2]);
  });

  it('is what guests see and download', async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 1);
    const { shareSlug: slug } = await owner.api('PATCH /events/:id', {
      params: { id: eventId },
      body: { galleryState: 'published' },
    });
    const unlocked = await fetch(`${server.url}/g/${slug}/unlock`, { method: 'POST' });
    const headers = { authorization: `Bearer ${((await unlocked.json()) as any).token}` };
    const seen = async () => {
      const [photo] = ((await (await fetch(`${server.url}/g/${slug}/photos`, { headers })).json()) as any).photos;
      return Promise.all(
        [photo.thumbUrl, photo.previewUrl, photo.downloadUrl].map(async (url) => levelOf(await fetchBytes(url))),
      );
    };
    expect(await seen()).toEqual([GREY, GREY, GREY]);
    await saveEdit(owner, photoIds[0]!, { exposure: 1 });
    expect(await seen()).toEqual([BRIGHTER, BRIGHTER, BRIGHTER]);
  });

  it('is upright and at full size, and says when it found no face', async () => {
    const { id: eventId } = await owner.createEvent();
    const sideways = await sharp(sample(1)).resize(2400, 1600).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const turned = await saveEdit(owner, await owner.upload(eventId, sideways), { contrast: 10 });
    expect(await sharp(await server.context.store.read(turned.outputKey)).metadata()).toMatchObject({
      width: 1600,
      height: 2400,
    });

    expect((await saveEdit(owner, await owner.upload(eventId, sample(1)), { smooth: 50 })).notes).toEqual([]);
    const faceless = await saveEdit(owner, await owner.upload(eventId, await greyJpeg()), {
      smooth: 50,
      bgClean: true,
    });
    expect(faceless.notes).toEqual([
      'Skin smoothing and background cleanup did nothing, because no clear face was found.',
    ]);
  });

  it.each(['done', 'still being rendered'])(
    'of a RAW is made again when its JPEG arrives while it is %s',
    async (state) => {
      const { id: eventId } = await owner.createEvent();
      const grey = async (width: number) =>
        sharp(await greyJpeg())
          .resize(width)
          .jpeg()
          .toBuffer();
      const capturedAt = '2027-06-19T12:00:00Z';
      const id = await owner.upload(eventId, fakeNef(1, await grey(900)), { name: 'DSC_1.NEF', capturedAt });
      await server.idle();
      const sendJpeg = async () => {
        await owner.upload(eventId, await grey(2400), { name: 'DSC_1.JPG', capturedAt });
        await until(async () => (await owner.photos(eventId))[0]!.width === 2400);
      };
      await saveEdit(owner, id, { exposure: -1 });
      const [before] = await owner.photos(eventId);
      if (state !== 'done') {
        const { store } = server.context;
        const { withLocalFile } = store;
        vi.spyOn(store, 'withLocalFile').mockImplementationOnce(async (key, use) => {
          await sendJpeg();
          return withLocalFile(key, use);
        });
      }
      const latest = await saveEdit(owner, id, { exposure: 1 });
      if (state === 'done') await sendJpeg();
      await server.idle();

      const { edits, currentEditId } = await versionsOf(owner, id);
      const widthOf = async (bytes: ArrayBuffer | Buffer) => (await sharp(bytes).metadata()).width;
      for (const { outputKey } of edits) expect(await widthOf(await server.context.store.read(outputKey))).toBe(2400);
      expect([edits.length, currentEditId]).toEqual([2, latest.id]);
      const { downloads } = await owner.api('GET /photos/:id', { params: { id } });
      expect(await widthOf(await fetchBytes(downloads[0]!.url))).toBe(2400);
      expect(await thumbLevel(id)).toBe(BRIGHTER);
      expect((await revert(id, edits[1]!.id)).thumbUrl).not.toBe(before!.thumbUrl);
    },
  );

  it('that fails says so on its photo until it is retried', async () => {
    const [id] = (await keptPhotos(owner, 1)).photoIds as [string];
    const errorOf = async () => (await owner.api('GET /photos/:id', { params: { id } })).editError;
    const putBack = await loseOriginal(server, owner, id);
    const { jobId } = await saveEdit(owner, id, { exposure: 1 });
    expect(await errorOf()).toBe('The stored file is missing.');
    await putBack();
    await retry(jobId);
    await finished(owner, jobId);
    expect([await errorOf(), await thumbLevel(id)]).toEqual([null, BRIGHTER]);
  });

  it("refuses bad settings, a file that has not arrived, and other people's records", async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 2);
    const [id, other] = photoIds as [string, string];
    await expect(saveEdit(owner, id, { exposure: 3 })).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('Exposure'),
    });
    const { photo: announced } = await owner.announce(eventId, await greyJpeg());
    await expect(saveEdit(owner, announced.id, {})).rejects.toMatchObject({ status: 409 });
    await expect(revert(other, (await saveEdit(owner, id, {})).id)).rejects.toMatchObject({ status: 404 });

    const stranger = await server.signUp();
    const { jobId } = await batch(eventId);
    await expect(saveEdit(stranger, id, {})).rejects.toMatchObject({ status: 404 });
    await expect(stranger.api('POST /jobs/:id/retry', { params: { id: jobId } })).rejects.toMatchObject({
      status: 404,
    });
  });
});

describe('a preset on arrival', () => {
  async function eventWithPreset(params: object) {
    const { id } = await owner.createEvent();
    const preset = await owner.api('POST /presets', { body: { name: id, params } });
    await owner.api('PATCH /events/:id', { params: { id }, body: { arrivalPresetId: preset.id } });
    const arrive = async () => {
      const photoId = await owner.upload(id, await greyJpeg());
      return until(async () =>
        (await owner.photos(id)).find((photo) => photo.id === photoId && photo.stage === 'released'),
      );
    };
    return { id, preset, arrive };
  }

  it('is no hand edit, and ends with its preset', async () => {
    const { id, preset, arrive } = await eventWithPreset({ exposure: 1 });
    expect(await thumbLevel((await arrive())!.id)).toBe(BRIGHTER);
    expect((await owner.api('GET /events/:id/batch', { params: { id } })).ownWork.all.handEdited).toBe(0);
    await owner.api('DELETE /presets/:id', { params: { id: preset.id } });
    expect((await owner.api('GET /events/:id', { params: { id } })).arrivalPresetId).toBeNull();
  });

  it('that can do nothing leaves the photo unedited', async () => {
    const { arrive } = await eventWithPreset({ smooth: 50 });
    expect(await arrive()).toMatchObject({ currentEditId: null, editError: null });
  });
});

describe('a preview', () => {
  it('shows the settings, saves nothing, and lets the newest of many requests through', async () => {
    const [id] = (await keptPhotos(owner, 1)).photoIds as [string];
    const { image } = await preview(id, { exposure: 1 });
    expect(await levelOf(Buffer.from(image.split(',')[1]!, 'base64'))).toBe(BRIGHTER);
    expect(await versionCounts([id])).toEqual([0]);
    const large = await sharp(await greyJpeg())
      .resize(2400)
      .jpeg()
      .toBuffer();
    const params = { id: await owner.upload((await owner.createEvent()).id, large) };
    const widthAt = async (fullSize: boolean) =>
      (await owner.api('POST /photos/:id/edit-preview', { params, body: { params: {}, fullSize } })).width;
    expect([await widthAt(false), await widthAt(true)]).toEqual([1440, 2400]);

    // Keeps the only interactive thread busy, so that the previews queue.
    const busy = Promise.all(
      [1, 2, 3].map(() =>
        server.context.vision.run(
          'renderEdit',
          {
            source: sample(1),
            params: { smooth: 50, wrinkle: 0, temp: 0, tint: 0, exposure: 0, contrast: 0, bgClean: false },
          },
          'interactive',
        ),
      ),
    );
    const replies = await Promise.allSettled([1, 2, 3, 4].map((temp) => preview(id, { temp })));
    await busy;
    const outcomes = replies.map((reply) => (reply.status === 'fulfilled' ? 'shown' : reply.reason.code));
    expect(new Set(outcomes)).toEqual(new Set(['shown', 'preview_replaced']));
  });
});

describe('a batch', () => {
  it('takes kept photos or all, and never deleted ones', async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 3);
    await owner.api('PATCH /photos/:id', { params: { id: photoIds[1]! }, body: { cullState: 'rejected' } });
    await owner.api('PATCH /photos/:id', { params: { id: photoIds[2]! }, body: { deleted: true } });
    await finished(owner, (await batch(eventId, 'kept')).jobId);
    await finished(owner, (await batch(eventId, 'all')).jobId);
    expect(await versionCounts(photoIds)).toEqual([2, 1, 0]);
    const { id: empty } = await owner.createEvent();
    expect(await finished(owner, (await batch(empty)).jobId)).toMatchObject({ total: 0, done: 0 });
  });

  it('leaves hand edits alone unless asked, and says how many there are', async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 2);
    await saveEdit(owner, photoIds[0]!, { exposure: -1 });
    const { ownWork } = await owner.api('GET /events/:id/batch', { params: { id: eventId } });
    const { jobId, leftAlone } = await batch(eventId);
    expect([ownWork.kept, leftAlone]).toEqual(Array(2).fill({ handEdited: 1, finished: 0 }));
    await finished(owner, jobId);
    expect(await Promise.all(photoIds.map(thumbLevel))).toEqual([DARKER, BRIGHTER]);
    await finished(owner, (await batch(eventId, 'kept', { includeHandEdited: true })).jobId);
    expect(await thumbLevel(photoIds[0]!)).toBe(BRIGHTER);
  });

  it('leaves a finished photo alone unless asked', async () => {
    const { id: eventId } = await owner.createEvent();
    const id = await owner.upload(eventId, sample(3), { name: 'IMG_7.JPG' });
    await owner.analysed(eventId);
    const onCameraFile = await saveEdit(owner, id, { exposure: -1 });
    await owner.upload(eventId, await sharp(sample(3)).greyscale().jpeg().toBuffer(), { name: 'IMG_7-Edit.jpg' });
    await until(async () => (await owner.api('GET /photos/:id', { params: { id } })).shown === 'finished');
    await expect(revert(id, onCameraFile.id)).rejects.toMatchObject({ status: 404 });

    const { jobId, leftAlone } = await batch(eventId);
    expect([leftAlone, (await finished(owner, jobId)).total]).toEqual([{ handEdited: 0, finished: 1 }, 0]);
    expect((await finished(owner, (await batch(eventId, 'kept', { includeFinished: true })).jobId)).done).toBe(1);
  });

  it('skips a photo that it can do nothing to, and is refused without a usable setting', async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 1);
    await finished(owner, (await batch(eventId)).jobId);
    const { jobId } = await batch(eventId, 'kept', { params: { smooth: 50, bgClean: true } });
    expect(await finished(owner, jobId)).toMatchObject({ total: 1, done: 0, failures: [] });
    expect((await owner.api('GET /events/:id/batch', { params: { id: eventId } })).batch!.untouched).toBe(1);
    expect([await thumbLevel(photoIds[0]!), await versionCounts(photoIds)]).toEqual([BRIGHTER, [1]]);
    await expect(batch(eventId, 'kept', { params: {} })).rejects.toMatchObject({ status: 400, code: 'no_settings' });
  });

  it('is refused, as a save is, once the storage limit is passed', async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 1);
    server.context.config.STORAGE_LIMIT_GB = 1e-9;
    onTestFinished(() => void delete server.context.config.STORAGE_LIMIT_GB);
    const full = { status: 507, code: 'storage_limit' };
    await expect(batch(eventId)).rejects.toMatchObject(full);
    await expect(saveEdit(owner, photoIds[0]!, { exposure: 1 })).rejects.toMatchObject(full);
  });

  it('carries on past a failure and a restart, and a retry does no photo twice', async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 45);
    const putBack = await loseOriginal(server, owner, photoIds[2]!);
    const { jobId } = await batch(eventId);
    const progress = () => owner.api('GET /jobs/:id', { params: { id: jobId } });
    await until(async () => (await progress()).done > 0, undefined, 1);
    await server.restart();
    expect((await progress()).state).toBe('running');
    const failures = [{ photoId: photoIds[2], message: 'The stored file is missing.' }];
    expect(await finished(owner, jobId)).toEqual({ state: 'done', total: 45, done: 44, failures });

    // A list that was rewritten for each failure would cost the square of their number.
    expect((await findProgress(server.context.db, jobId))!.failures).toEqual([]);

    const before = await owner.photos(eventId);
    await putBack();
    await Promise.all([retry(jobId), retry(jobId)]);
    expect(await finished(owner, jobId)).toEqual({ state: 'done', total: 45, done: 45, failures: [] });
    expect(await versionCounts(photoIds)).toEqual(photoIds.map(() => 1));
    const changed = (await owner.photos(eventId)).filter(
      (photo) => !before.some(({ version }) => version === photo.version),
    );
    expect(changed.map(({ id }) => id)).toEqual([photoIds[2]]);
  });

  it("does not undo the photographer's later choice", async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 1);
    const [id] = photoIds as [string];
    const putBack = await loseOriginal(server, owner, id);
    const { jobId } = await batch(eventId);
    await finished(owner, jobId);
    await putBack();
    await saveEdit(owner, id, { exposure: -1 });
    await retry(jobId);
    expect(await finished(owner, jobId)).toMatchObject({ done: 1 });
    expect(await thumbLevel(id)).toBe(DARKER);
  });

  it('stops at once, and leaves no file of the photo that it was working on', async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 4);
    await server.idle();
    const { store } = server.context;
    const { withLocalFile } = store;
    const reads = vi.spyOn(store, 'withLocalFile').mockClear();
    reads.mockImplementationOnce(withLocalFile).mockImplementationOnce(async (key, use) => {
      await end('stop', (await started).jobId);
      return withLocalFile(key, use);
    });
    const started = batch(eventId);
    expect(await finished(owner, (await started).jobId)).toMatchObject({ total: 4, done: 1 });
    await server.idle();
    expect(reads).toHaveBeenCalledTimes(2);
    expect(await endingOf(eventId)).toBe('stopped');
    expect(await versionCounts(photoIds)).toEqual([1, 0, 0, 0]);
    expect((await server.storedKeys(`events/${eventId}/`)).filter((key) => key.includes('edit-'))).toHaveLength(3);
  });

  it('is undone to what each photo showed before, except where it has been edited since', async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 5);
    const [, edited, reverted, editedSince, lost] = photoIds as [string, string, string, string, string];
    for (const id of [edited, reverted]) await saveEdit(owner, id, { exposure: -1 });
    await revert(reverted, null);
    const putBack = await loseOriginal(server, owner, lost);
    const { jobId } = await batch(eventId, 'kept', { includeHandEdited: true });
    await finished(owner, jobId);
    await putBack();
    const since = await saveEdit(owner, editedSince, { exposure: -1 });

    await Promise.all([end('undo', jobId), end('undo', jobId)]);
    await retry(jobId);
    await server.idle();
    expect(await Promise.all(photoIds.map(thumbLevel))).toEqual([GREY, DARKER, GREY, DARKER, GREY]);
    expect((await versionsOf(owner, editedSince)).currentEditId).toBe(since.id);
    expect(await endingOf(eventId)).toBe('undone');
  });

  it('that was undone does not come back with the undoing of a later one', async () => {
    const { eventId, photoIds } = await keptPhotos(owner, 1);
    const jobIds = [(await batch(eventId)).jobId, (await batch(eventId)).jobId];
    await server.idle();
    for (const jobId of jobIds) await end('undo', jobId);
    expect(await thumbLevel(photoIds[0]!)).toBe(GREY);
  });

  it('leaves nothing behind when its event is deleted midway', async () => {
    const { eventId } = await keptPhotos(owner, 8);
    await batch(eventId);
    await owner.api('DELETE /events/:id', { params: { id: eventId } });
    await server.idle();
    expect(await server.storedKeys(`events/${eventId}/`)).toEqual([]);
  });
});
