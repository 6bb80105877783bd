import sharp from 'sharp';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { diskFull } from '../src/errors';
import { trimCopies } from '../src/features/guests/copies';
import { startTestServer, type TestServer } from './support';
import {
  claimingPixels,
  cornerLevels,
  flatJpeg,
  publishPhotos,
  setBrandImage,
  visit,
  whiteLogo,
} from './support/guests';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function premiumGallery(pictures: Uint8Array[]) {
  const owner = await server.signUp();
  await server.admin('plan', owner.email, 'premium');
  const gallery = await publishPhotos(owner, pictures);
  const guest = await visit(server.url, gallery.slug);
  const patch = (body) => owner.api('PATCH /events/:id/branding', { params: gallery.params, body });
  const linksNow = async () =>
    (await guest.list()).photos.flatMap((each) => [each.thumbUrl, each.previewUrl, each.downloadUrl]);
  /** Which corner of each image is brighter than black, and how bright, to the nearest quarter. */
  const marksOn = (links: string[]) =>
    Promise.all(
      links.map(async (link) => {
        const levels = Object.entries(await cornerLevels(await guest.bytes(link)));
        return levels
          .flatMap(([corner, level]) => (level > 8 ? `${corner} ${Math.round(level / 64) * 25}%` : []))
          .join();
      }),
    );
  return { ...gallery, owner, guest, patch, linksNow, marksOn };
}

it('scales a 3000 px logo added after the gallery was viewed, and serves no stale copy', async () => {
  const sideways = await sharp(await flatJpeg(900, 600))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { owner, guest, params, patch, linksNow, marksOn } = await premiumGallery([
    await flatJpeg(3000, 2000),
    sideways,
  ]);
  const { since } = await guest.list();
  const oldLinks = await linksNow();
  expect(await marksOn(oldLinks)).toEqual(Array(6).fill(''));
  const etag = (await guest.get(oldLinks[0]!)).headers.get('etag')!;
  const revalidate = () => fetch(server.url + oldLinks[0], { headers: { 'if-none-match': etag } });
  expect((await revalidate()).status).toBe(304);

  await setBrandImage(owner, params.id, 'watermark', await whiteLogo(3000, 1700));
  expect(await marksOn([...oldLinks, ...(await linksNow())])).toEqual(Array(12).fill('br 50%'));
  expect((await revalidate()).status).toBe(200);
  expect(await guest.api('GET /g/:slug/updates', { params: guest.params, query: { since } })).toMatchObject({
    reset: true,
  });

  await patch({ watermarkPos: 'tl', watermarkOpacity: 100 });
  expect(await marksOn(oldLinks)).toEqual(Array(6).fill('tl 100%'));
  await server.idle();
  expect(await server.storedKeys(`events/${params.id}/copies/`)).toHaveLength(6);

  await owner.api('DELETE /events/:id/branding/:image', { params: { ...params, image: 'watermark' } });
  expect(await marksOn(oldLinks)).toEqual(Array(6).fill(''));
  await server.idle();
  expect(await server.storedKeys(`events/${params.id}/branding/`)).toEqual([]);
});

it('fails an image rather than send it unmarked when the logo is lost', async () => {
  const { owner, guest, params, linksNow } = await premiumGallery([await flatJpeg(300, 200)]);
  const { watermarkKey } = await setBrandImage(owner, params.id, 'watermark', await whiteLogo());
  await server.context.store.remove(watermarkKey!);
  for (const link of await linksNow()) expect((await guest.get(link)).status).toBe(404);
});

it('keeps the watermark but not the banner image when Premium lapses', async () => {
  const { owner, guest, params, patch, linksNow, marksOn } = await premiumGallery([await flatJpeg(300, 200)]);
  await setBrandImage(owner, params.id, 'watermark', await whiteLogo());
  await setBrandImage(owner, params.id, 'banner', await flatJpeg(4000, 3000, 'teal'));
  const look = () => guest.api('GET /g/:slug/gallery', { params: guest.params });
  const { image } = (await look()).banner;
  expect(await sharp(await guest.bytes(image!.url)).metadata()).toMatchObject({ width: 800, height: 600 });

  await server.admin('plan', owner.email, 'free');
  expect((await look()).banner.image).toBeNull();
  expect((await guest.get(image!.url)).status).toBe(404);
  expect(await marksOn(await linksNow())).toEqual(Array(3).fill('br 50%'));
  await expect(patch({ watermarkOpacity: 10 })).rejects.toMatchObject({ status: 402 });
  await patch({ watermarkOpacity: 50, bannerText: 'Still free' });
});

it('gives a free account the standard banner and the book button, and refuses the rest', async () => {
  const owner = await server.signUp();
  const { params, slug } = await publishPhotos(owner, []);
  const guest = await visit(server.url, slug);
  const patch = (body) => owner.api('PATCH /events/:id/branding', { params, body });
  const look = () => guest.api('GET /g/:slug/gallery', { params: { slug } });
  expect(await look()).toMatchObject({
    banner: { text: `Photos by ${owner.user.displayName}`, image: null },
    book: null,
  });

  await patch({ bookCtaUrl: ' Studio.com/books ' });
  expect((await look()).book).toEqual({ text: 'Order a photo book', url: 'https://studio.com/books' });
  await expect(patch({ bannerLink: 'javascript:alert(1)' })).rejects.toMatchObject({ status: 400 });
  const refusal = { status: 402, code: 'premium_required' };
  await expect(patch({ watermarkPos: 'tl' })).rejects.toMatchObject(refusal);
  await expect(setBrandImage(owner, params.id, 'watermark', await whiteLogo())).rejects.toMatchObject(refusal);
  await expect(setBrandImage(owner, params.id, 'banner', await whiteLogo())).rejects.toMatchObject(refusal);
  await expect(
    owner.api('PUT /events/:id/domain', { params, body: { hostname: 'a.studio.test' } }),
  ).rejects.toMatchObject(refusal);
});

it('refuses a file that is no picture, or too large, and keeps the old logo', async () => {
  const { owner, params } = await premiumGallery([]);
  const logo = await whiteLogo();
  const { watermarkKey } = await setBrandImage(owner, params.id, 'watermark', logo);
  for (const [bytes, status] of [
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 422],
    [logo.subarray(0, 200), 422],
    [Buffer.alloc(0), 422],
    [await sharp(logo).removeAlpha().ensureAlpha(0).png().toBuffer(), 422],
    [await sharp(logo).greyscale().removeAlpha().ensureAlpha(0).png().toBuffer(), 422],
    [await claimingPixels(12_000, 11_000), 413],
    [Buffer.alloc(25 * 2 ** 20 + 1), 413],
  ] as const) {
    await expect(setBrandImage(owner, params.id, 'watermark', bytes)).rejects.toMatchObject({ status });
  }
  expect(await owner.api('GET /events/:id/branding', { params })).toMatchObject({ watermarkKey });
});

it('keeps only the latest marked copies, and none on a disk that is filling up', async () => {
  const { owner, params, linksNow, marksOn } = await premiumGallery([await flatJpeg(300, 200)]);
  await setBrandImage(owner, params.id, 'watermark', await whiteLogo());
  await server.idle();
  const { scratch, store } = server.context;
  const copies = () => server.storedKeys(`events/${params.id}/copies/`);
  const [, preview, download] = await linksNow();
  const disk = vi.spyOn(scratch, 'requireRoom').mockResolvedValue();
  await marksOn([preview!]);
  await marksOn([download!]);
  const latest = (await copies()).find((key) => key.endsWith('download.jpg'))!;
  expect(await copies()).toHaveLength(2);

  await trimCopies(server.context, (await store.read(latest)).length);
  expect(await copies()).toEqual([latest]);

  disk.mockRejectedValue(diskFull());
  await trimCopies(server.context);
  expect(await marksOn([preview!, download!])).toEqual(['br 50%', 'br 50%']);
  expect(await copies()).toEqual([]);
  disk.mockRestore();
});

it('opens on the chosen cover while guests may see it, and otherwise on another', async () => {
  const { owner, guest, ids, patch } = await premiumGallery([await flatJpeg(30, 20), await flatJpeg(20, 30)]);
  const cover = async () => (await guest.api('GET /g/:slug/gallery', { params: guest.params })).cover;
  expect(await cover()).toMatchObject({ id: ids[0] });
  await patch({ coverPhotoId: ids[1], coverX: 0.2, coverY: 0.1 });
  expect(await cover()).toMatchObject({ id: ids[1], x: 0.2, y: 0.1 });
  await owner.api('PATCH /photos/:id', { params: { id: ids[1]! }, body: { hidden: true } });
  expect(await cover()).toMatchObject({ id: ids[0] });
});

it("starts a new event from the last one's branding, which outlives that event", async () => {
  const { owner, params, ids, patch } = await premiumGallery([await flatJpeg(30, 20)]);
  await setBrandImage(owner, params.id, 'watermark', await whiteLogo());
  await patch({ bannerText: 'Lee Studio', watermarkPos: 'tl', coverPhotoId: ids[0], photoOrder: 'oldest' });
  await owner.api('PUT /events/:id/domain', { params, body: { hostname: 'photos.lee.test' } });
  const brandingOfNew = async () => owner.api('GET /events/:id/branding', { params: await owner.createEvent() });
  const next = await brandingOfNew();
  expect(next).toMatchObject({ bannerText: 'Lee Studio', watermarkPos: 'tl', photoOrder: 'oldest' });
  expect(next).toMatchObject({ coverPhotoId: null, customDomain: null });

  await owner.api('DELETE /events/:id', { params });
  await server.idle();
  expect((await fetch(server.url + next.watermark!.url)).status).toBe(200);
  await server.admin('plan', owner.email, 'free');
  expect(await brandingOfNew()).toMatchObject({ bannerText: 'Lee Studio', watermark: null });
});

it('offers no record while the server has no public name', async () => {
  const { owner, params } = await premiumGallery([]);
  expect(await owner.api('PUT /events/:id/domain', { params, body: { hostname: 'photos.ann.test' } })).toMatchObject({
    domainTarget: null,
    domainProblem: expect.stringContaining('no public name'),
  });
});
