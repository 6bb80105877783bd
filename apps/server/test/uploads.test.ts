import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { connect } from 'node:net';
import { MAX_FILE_BYTES } from '@gallery/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { abandonedUploadsJob } from '../src/features/pipeline/queueing';
import { sample, sha256, startTestServer, tinyJpeg, unique, until, type Account, type TestServer } from './support';

let server: TestServer;
let owner: Account;
let eventId: string;

beforeAll(async () => {
  server = await startTestServer({ LOG_LEVEL: 'silent' });
  owner = await server.signUp();
});
afterAll(() => server.close());
beforeEach(async () => void (eventId = (await owner.createEvent()).id));

const send = (url: string | null, body: Uint8Array, offset?: number) =>
  fetch(server.url + url, {
    method: offset === undefined ? 'PUT' : 'PATCH',
    headers: offset === undefined ? {} : { 'upload-offset': String(offset) },
    body: body as BodyInit,
  });

async function original(id: string) {
  return Buffer.from(await (await owner.api('GET /photos/:id/original', { params: { id } })).arrayBuffer());
}

async function leftovers() {
  await server.idle();
  const stored = await server.storedKeys(`events/${eventId}/`);
  const scratch = await readdir(`${server.dataDir}/scratch/0/files`);
  return [...stored.filter((key) => !/\/(originals|thumbs|previews)\//.test(key)), ...scratch];
}

describe('a whole file', () => {
  test('sixty files, three at a time, each come back with their own hash', async () => {
    const files = await Promise.all(Array.from({ length: 60 }, () => tinyJpeg()));
    const ids: string[] = [];
    const lane = async (first: number) => {
      for (let n = first; n < files.length; n += 3)
        ids[n] = await owner.upload(eventId, files[n], { name: `${n}.jpg` });
    };
    await Promise.all([0, 1, 2].map(lane));
    for (const [n, id] of ids.entries()) expect(sha256(await original(id))).toBe(sha256(files[n]));
  });

  test('two different files with one name are two photos, and one file with two names is one', async () => {
    const [a, b] = [await tinyJpeg(), await tinyJpeg()];
    const first = await owner.upload(eventId, a);
    expect(await owner.upload(eventId, b)).not.toBe(first);
    expect(await owner.announce(eventId, a, { name: 'copy.jpg' })).toMatchObject({
      photo: { id: first },
      uploadUrl: null,
    });
    expect(await owner.photos(eventId)).toHaveLength(2);
  });

  test.each([
    ['IMG_3 copy.JPG', 'IMG_3.JPG'],
    ['IMG_3.JPG', 'IMG_3 (1).JPG'],
    ['Kopie von IMG_3.JPG', 'IMG_3.JPG'],
  ])("%s and an identical %s keep the camera's name", async (...names) => {
    const bytes = await tinyJpeg();
    for (const name of names) await owner.upload(eventId, bytes, { name });
    expect(await owner.photos(eventId)).toMatchObject([{ cameraFileName: 'IMG_3.JPG' }]);
  });

  test('a capture time may be null, but not without its offset', async () => {
    const bytes = await tinyJpeg();
    await expect(owner.announce(eventId, bytes, { capturedAt: '2027-06-19T14:00:00' })).rejects.toThrow(/offset/);
    expect((await owner.announce(eventId, bytes, { capturedAt: null })).uploadUrl).toBeTruthy();
  });

  test('importing a deleted photo again leaves it deleted', async () => {
    const bytes = await tinyJpeg();
    const id = await owner.upload(eventId, bytes);
    await owner.api('PATCH /photos/:id', { params: { id }, body: { deleted: true } });
    expect((await owner.announce(eventId, bytes)).photo).toMatchObject({ id, deleted: true });
  });

  test("an id that another account's photo has is not taken over", async () => {
    const id = await owner.upload(eventId, await tinyJpeg());
    const other = await server.signUp();
    const body = {
      id,
      eventId: (await other.createEvent()).id,
      cameraFileName: 'a.jpg',
      byteSize: 5,
      sha256: '0'.repeat(64),
    };
    expect((await other.api('POST /photos', { body })).photo.id).not.toBe(id);
    await expect(other.api('POST /photos', { body: { ...body, eventId } })).rejects.toMatchObject({ status: 404 });
  });

  test('cut halfway twice, then sent twice at once, it is one photo with no leftovers', async () => {
    const bytes = unique(sample(2));
    const { photo, uploadUrl } = await owner.announce(eventId, bytes);
    for (let cut = 0; cut < 2; cut++) {
      const put = request(server.url + uploadUrl, { method: 'PUT', headers: { 'content-length': bytes.length } });
      put.on('error', () => {}).write(bytes.subarray(0, bytes.length / 2));
      await until(async () => (await owner.photos(eventId))[0].uploadState === 'uploading');
      put.destroy();
      await until(async () => (await owner.photos(eventId))[0].uploadState === 'queued');
    }
    const replies = await Promise.all([send(uploadUrl, bytes), send(uploadUrl, bytes)]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    expect(await owner.analysed(eventId)).toMatchObject([{ uploadState: 'uploaded', files: [{ kind: 'jpeg' }] }]);
    expect(sha256(await original(photo.id))).toBe(sha256(bytes));
    expect(await leftovers()).toEqual([]);
  });

  test('a write that the store fails is not acknowledged, and the retry is not taken for a duplicate', async () => {
    const bytes = await tinyJpeg();
    vi.spyOn(server.context.store, 'putFile').mockRejectedValueOnce(new Error('/secret/path failed'));
    const failure = await owner.upload(eventId, bytes).catch((error) => error);
    expect(failure).toMatchObject({ status: 500, message: expect.not.stringContaining('secret') });
    expect((await owner.photos(eventId))[0].uploadState).toBe('queued');
    expect(await original(await owner.upload(eventId, bytes))).toEqual(bytes);
  });

  test('bytes that do not match their hash are refused, and the right ones then pass', async () => {
    const bytes = await tinyJpeg();
    const { uploadUrl } = await owner.announce(eventId, bytes);
    expect((await send(uploadUrl, randomBytes(bytes.length))).status).toBe(422);
    expect((await send(uploadUrl, bytes.subarray(1))).status).toBe(422);
    expect((await send(uploadUrl, unique(bytes))).status).toBe(413);
    expect((await send(uploadUrl!.replace(/exp=\d/, 'exp=9'), bytes)).status).toBe(403);
    expect(await (await send(uploadUrl, bytes)).json()).toEqual({ received: bytes.length, uploaded: true });
  });
});

describe('a client that sends its whole body before it reads', () => {
  const bytes = Buffer.alloc(32 * 2 ** 20);

  async function statusAfterSending(url: string | null, method = 'PUT') {
    const socket = connect(Number(new URL(server.url).port), '127.0.0.1').pause();
    const headers = `host: localhost\r\ncontent-type: application/json\r\ncontent-length: ${bytes.length}`;
    socket.write(`${method} ${url} HTTP/1.1\r\n${headers}\r\n\r\n`);
    await new Promise((resolve, reject) =>
      socket.on('error', reject).write(bytes, (error) => (error ? reject(error) : resolve(null))),
    );
    const [reply] = await once(socket.resume(), 'data');
    socket.destroy();
    return Number(String(reply).split(' ')[1]);
  }

  test('learns that it sent too much', async () => {
    expect(await statusAfterSending((await owner.announce(eventId, await tinyJpeg())).uploadUrl)).toBe(413);
    expect(await statusAfterSending('/auth/email', 'POST')).toBe(413);
  });

  test('learns of a write that failed halfway', async () => {
    const { uploadUrl } = await owner.announce(eventId, bytes);
    vi.spyOn(server.context.scratch, 'withPath').mockImplementationOnce((use) => use(server.dataDir));
    expect(await statusAfterSending(uploadUrl)).toBe(500);
  });
});

describe('pieces', () => {
  test('an upload resumes from its last confirmed piece', async () => {
    const bytes = unique(sample(3));
    const { photo, uploadUrl } = await owner.announce(eventId, bytes);
    expect(await (await send(uploadUrl, bytes.subarray(0, 1000), 0)).json()).toEqual({
      received: 1000,
      uploaded: false,
    });
    const racing = await Promise.all([0, 1].map(() => send(uploadUrl, bytes.subarray(1000, 5000), 1000)));
    expect(racing.map(({ status }) => status).sort()).toEqual([200, 409]);

    expect((await owner.announce(eventId, bytes)).received).toBe(5000);
    expect(await (await send(uploadUrl, bytes.subarray(5000), 5000)).json()).toMatchObject({ uploaded: true });
    expect(sha256(await original(photo.id))).toBe(sha256(bytes));
    expect(await leftovers()).toEqual([]);
  });

  test('pieces that nobody has added to for a week are removed, and the file can still be sent', async () => {
    const [old, recent] = [await tinyJpeg(), await tinyJpeg()];
    for (const bytes of [old, recent])
      await send((await owner.announce(eventId, bytes)).uploadUrl, bytes.subarray(0, 100), 0);
    const { db, jobs } = server.context;
    await db
      .updateTable('photoFiles')
      .set({ updatedAt: new Date(0) })
      .where('sha256', '=', sha256(old))
      .execute();
    await jobs.send(db, abandonedUploadsJob, {});
    expect(await leftovers()).toHaveLength(1);
    expect(await owner.announce(eventId, old)).toMatchObject({ received: 0, photo: { uploadState: 'queued' } });
    expect((await owner.announce(eventId, recent)).received).toBe(100);
    expect(await original(await owner.upload(eventId, old))).toEqual(old);
  });

  test('a piece that was stored but never recorded goes when the file arrives whole', async () => {
    const bytes = await tinyJpeg();
    const { store } = server.context;
    const { putFile } = store;
    vi.spyOn(store, 'putFile').mockImplementationOnce(async (key, path) => {
      await putFile(key, path);
      throw new Error('cut off');
    });
    await send((await owner.announce(eventId, bytes)).uploadUrl, bytes.subarray(0, 100), 0);
    expect(await leftovers()).toHaveLength(1);
    await owner.upload(eventId, bytes);
    expect(await leftovers()).toEqual([]);
  });

  test('a corrupt piece starts the file over', async () => {
    const bytes = await tinyJpeg();
    const { uploadUrl } = await owner.announce(eventId, bytes);
    await send(uploadUrl, randomBytes(100), 0);
    expect((await send(uploadUrl, bytes.subarray(100), 100)).status).toBe(422);
    expect((await owner.announce(eventId, bytes)).received).toBe(0);
    expect(await leftovers()).toEqual([]);
  });
});

test("files that were all announced within an account's limit cannot pass it together", async () => {
  const account = await server.signUp();
  const event = await account.createEvent();
  const files = await Promise.all([1, 2, 3, 4].map(() => tinyJpeg()));
  const limit = 2.5 * files[0].length;
  server.context.config.STORAGE_LIMIT_GB = limit / 1e9;
  onTestFinished(() => void delete server.context.config.STORAGE_LIMIT_GB);
  const links = await Promise.all(files.map((bytes) => account.announce(event.id, bytes)));
  const replies = await Promise.all(
    links.map(({ uploadUrl }, n) => fetch(server.url + uploadUrl, { method: 'PUT', body: files[n] as BodyInit })),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 507]));
  expect((await account.api('GET /me')).storageBytes).toBeLessThan(limit);
});

describe('withdrawing', () => {
  const withdraw = (id: string, bytes: Uint8Array) =>
    owner.api('DELETE /photos/:id/files/:sha256', { params: { id, sha256: sha256(bytes) } });

  test('a file that was never finished leaves nothing, and can be imported afresh', async () => {
    const bytes = await tinyJpeg();
    const { photo, uploadUrl } = await owner.announce(eventId, bytes);
    await send(uploadUrl, bytes.subarray(0, 100), 0);
    expect(await withdraw(photo.id, bytes)).toMatchObject({ deleted: true, mergedInto: photo.id });
    await expect(withdraw(photo.id, bytes)).rejects.toMatchObject({ status: 404 });
    expect((await send(uploadUrl, bytes)).status).toBe(404);
    expect([await owner.photos(eventId), await leftovers()]).toEqual([[], []]);
    await owner.upload(eventId, bytes);
    expect(await owner.analysed(eventId)).toMatchObject([{ deleted: false, analysis: 'done' }]);
  });

  test('a file that is withdrawn while it is being stored leaves nothing either', async () => {
    const bytes = await tinyJpeg();
    const { photo, uploadUrl } = await owner.announce(eventId, bytes);
    const { store } = server.context;
    const { putFile } = store;
    vi.spyOn(store, 'putFile').mockImplementationOnce(async (key, path) => {
      await withdraw(photo.id, bytes);
      await server.idle();
      await putFile(key, path);
    });
    expect((await send(uploadUrl, bytes)).status).toBe(404);
    await server.idle();
    expect(await server.storedKeys(`events/${eventId}/`)).toEqual([]);
  });

  test("a pair's unsent RAW goes, and its uploaded JPEG cannot", async () => {
    const [jpeg, raw, capturedAt] = [await tinyJpeg(), randomBytes(9), new Date().toISOString()];
    await owner.announce(eventId, raw, { name: 'IMG_0001.CR3', capturedAt });
    const id = await owner.upload(eventId, jpeg, { capturedAt });
    expect((await withdraw(id, jpeg)).files).toHaveLength(2);
    expect(await withdraw(id, raw)).toMatchObject({
      deleted: false,
      uploadState: 'uploaded',
      files: [{ kind: 'jpeg' }],
    });
  });
});

describe('what a file is', () => {
  test('its bytes decide, not its name', async () => {
    const png = await sharp(await tinyJpeg())
      .png()
      .toBuffer();
    await owner.upload(eventId, png, { name: '../../DSC 1.NEF' });
    expect(await owner.analysed(eventId)).toMatchObject([
      { cameraFileName: 'DSC 1.NEF', analysis: 'done', files: [{ kind: 'png' }] },
    ]);
  });

  test('a damaged photo is kept, marked with the reason, and blocks nothing', async () => {
    const damaged = randomBytes(3000).fill(7, 0, 64);
    const id = await owner.upload(eventId, damaged);
    await owner.upload(eventId, await tinyJpeg());
    const photos = await owner.analysed(eventId);
    expect(photos.map(({ analysis }) => analysis).sort()).toEqual(['done', 'failed']);
    expect(photos.find((photo) => photo.id === id)!.analysisError).toMatch(/photo/);
    expect(await original(id)).toEqual(damaged);
  });

  test.each(['A shopping list\n', 'Grüße aus München, und bis bald! Grüße aus München'])(
    'a text named as a photo is no safe shot',
    async (text) => {
      await expect(owner.upload(eventId, Buffer.from(text), { name: 'fake.jpg' })).rejects.toMatchObject({
        status: 415,
      });
      expect(await owner.photos(eventId)).toMatchObject([{ uploadState: 'failed' }]);
    },
  );

  test('a document, too many bytes and too many pixels are refused with the reason', async () => {
    await expect(owner.upload(eventId, Buffer.from('%PDF-1.7\n'.repeat(9)))).rejects.toThrow(/application\/pdf/);
    const body = {
      id: randomUUID(),
      eventId,
      cameraFileName: 'a.jpg',
      byteSize: MAX_FILE_BYTES + 1,
      sha256: '0'.repeat(64),
    };
    await expect(owner.api('POST /photos', { body })).rejects.toThrow(/300 MB/);

    const huge = await tinyJpeg();
    const frame = huge.indexOf(Buffer.from([0xff, 0xc0]));
    huge.writeUInt32BE(20_000 * 0x10001, frame + 5);
    await expect(owner.upload(eventId, huge)).rejects.toThrow(/200 megapixels/);
    expect((await owner.photos(eventId)).map(({ uploadState }) => uploadState)).toEqual(['failed', 'failed']);
    expect(await server.storedKeys(`events/${eventId}/`)).toEqual([]);
  });
});
