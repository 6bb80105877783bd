// Guests who come before their photos do, and guests who come all at once.
import { request } from 'node:http';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { startTestServer, until, type Account, type TestServer } from './support';
import { allRows } from './support/furnish';
import { addKeptPhoto, claimingPixels, flatJpeg, portrait, publishPhotos, visit } from './support/guests';

let server: TestServer;
let owner: Account;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

it('finds an early guest from their sealed ticket, with no decoding and nothing stored meanwhile', async () => {
  const { slug, params } = await publishPhotos(owner, [await portrait('bea', 1)]);
  await owner.api('PATCH /events/:id', { params, body: { guestsSee: 'own' } });
  const guest = await visit(server.url, slug);
  const ticket = (await guest.findMe(await portrait('ann'))).ticket!;
  const strangers = (await guest.findMe(await portrait('stranger'))).ticket!;
  const again = (body, wait = 0, who = guest) =>
    who.api('POST /g/:slug/findme/again', { params: who.params, query: { wait }, body });
  await server.idle();

  const rows = await allRows(server);
  const vision = vi.spyOn(server.context.vision, 'run');
  let reply = await again({ ticket });
  expect(await again({ ticket, seen: reply.seen })).toEqual({ photos: [], matchId: null, seen: reply.seen });
  expect(await allRows(server)).toEqual(rows);
  expect(vision).not.toHaveBeenCalled();

  const arriving = addKeptPhoto(owner, params.id, await portrait('ann', 1));
  while (!reply.matchId) reply = await again({ ticket, seen: reply.seen }, 25);
  expect(reply.photos).toMatchObject([{ id: await arriving }]);
  await guest.bytes(reply.photos[0]!.thumbUrl);
  expect((await again({ ticket: strangers })).matchId).toBeNull();

  const { signer } = server.context;
  const claims = (await signer.unseal<any>('keep-looking', ticket))!;
  expect((claims.exp - Date.now() / 1000) / 3600).toBeCloseTo(48, 0);
  const elsewhere = await visit(server.url, (await publishPhotos(owner, [])).slug);
  const ended = { status: 410 };
  await expect(again({ ticket }, 0, elsewhere)).rejects.toMatchObject(ended);
  await expect(again({ ticket: await signer.seal('keep-looking', claims, -1) })).rejects.toMatchObject(ended);
  await owner.api('PATCH /events/:id', { params, body: { guestsSee: 'link' } });
  await expect(again({ ticket })).rejects.toMatchObject(ended);
});

it('refuses a selfie with too many pixels from its header', async () => {
  const guest = await visit(server.url, (await publishPhotos(owner, [])).slug);
  const vision = vi.spyOn(server.context.vision, 'run');
  await expect(guest.findMe(await claimingPixels(16_320, 12_240))).rejects.toMatchObject({ status: 413 });

  // Fewer, but deep and interlaced, so that it would take 1.6 GB to open.
  const png = await sharp(await flatJpeg(8, 8))
    .ensureAlpha()
    .toColourspace('rgb16')
    .png({ progressive: true })
    .toBuffer();
  for (const at of [16, 20]) png.writeUInt32BE(10_000, at);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  await expect(guest.findMe(png)).rejects.toMatchObject({ status: 413 });
  expect(vision).not.toHaveBeenCalled();
});

it('is not held up by uploads that declare 25 MB and send three bytes', async () => {
  const { slug } = await publishPhotos(owner, []);
  const stalled = await Promise.all(
    Array.from({ length: 40 }, async () => {
      const headers = {
        authorization: `Bearer ${(await visit(server.url, slug)).token}`,
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 25 * 2 ** 20,
      };
      const upload = request(`${server.url}/g/${slug}/findme`, { method: 'POST', headers }).on('error', () => {});
      await new Promise((resolve) => upload.write('--x', resolve));
      return upload;
    }),
  );
  expect((await (await visit(server.url, slug)).findMe(await portrait('ann'))).photos).toEqual([]);
  for (const upload of stalled) upload.destroy();
});

it("cuts off uploads past a gallery's share of memory, and gets their room back", async () => {
  const guest = await visit(server.url, (await publishPhotos(owner, [])).slug);
  const headers = { authorization: `Bearer ${guest.token}`, 'content-type': 'multipart/form-data; boundary=x' };
  const uploads = Array.from({ length: 6 }, () => {
    const upload = request(`${server.url}/g/${guest.params.slug}/findme`, { method: 'POST', headers }).on(
      'error',
      () => {},
    );
    upload.write('--x\r\ncontent-disposition: form-data; name="selfie"; filename="s"\r\n\r\n');
    upload.write(Buffer.alloc(24 * 2 ** 20));
    return upload;
  });
  await until(() => uploads.some((upload) => upload.destroyed));
  for (const upload of uploads) upload.destroy();
  const large = Buffer.concat([await portrait('ann'), Buffer.alloc(24 * 2 ** 20)]);
  const searches = await Promise.all([1, 2, 3, 4, 5].map(() => guest.findMe(large)));
  expect(searches.map(({ photos }) => photos)).toEqual(Array(5).fill([]));
});

it('tells a guest their place in line, and skips a sender who has left', async () => {
  const { slug } = await publishPhotos(owner, []);
  const [first, leaver, last] = await Promise.all([1, 2, 3].map(() => visit(server.url, slug)));
  const ahead = async (guest) => (await guest.api('GET /g/:slug/findme/line', { params: { slug } })).ahead;
  const selfie = await portrait('ann');
  let resume = () => {};
  const paused = new Promise<void>((resolve) => (resume = resolve));
  const vision = vi
    .spyOn(server.context.vision, 'run')
    .mockImplementation(() => paused.then(() => ({ outcome: 'no-face' }) as any));

  const searches = [first!.findMe(selfie).catch(({ code }) => code)];
  await until(() => vision.mock.calls.length);
  const leaving = new AbortController();
  searches.push(leaver!.findMe(selfie, 'true', leaving.signal).catch(({ name }) => name));
  await until(async () => (await ahead(leaver)) === 1);
  searches.push(last!.findMe(selfie).catch(({ code }) => code));
  await until(async () => (await ahead(last)) === 2);
  leaving.abort();
  await until(async () => (await ahead(last)) === 1);
  resume();
  expect(await Promise.all(searches)).toEqual(['no_face', 'AbortError', 'no_face']);
  expect(vision).toHaveBeenCalledTimes(2);
});
