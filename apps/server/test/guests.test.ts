import { randomUUID } from 'node:crypto';
import { pathOf, routes } from '@gallery/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, tinyJpeg, type Account, type TestServer } from './support';
import { addKeptPhoto, clonePhoto, publishPhotos, visit } from './support/guests';

let server: TestServer;
let owner: Account;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
afterAll(() => server.close());

const tiny = (count: number) => Promise.all(Array.from({ length: count }, () => tinyJpeg()));
const unlock = (slug: string, body: object) => server.api('POST /g/:slug/unlock', { params: { slug }, body });
const idsOf = ({ photos }) => photos.map((photo) => photo.id);
const guestRoutes = Object.entries(routes).filter(([name]) => name.includes(' /g/'));
const routesWith = (access: string) => guestRoutes.filter(([, route]) => route.access === access).map(([name]) => name);

async function statusOf(name: string, path: string, token?: string) {
  const headers = token ? { authorization: `Bearer ${token}` } : undefined;
  return (await fetch(server.url + path, { method: name.split(' ')[0], headers })).status;
}

describe('access', () => {
  it('leaves only the page, the entry and unlocking open', () => {
    expect(routesWith('public')).toEqual(['GET /g/:slug', 'GET /g/:slug/entry', 'POST /g/:slug/unlock']);
  });

  it("refuses every guest route with no token, an expired one, another gallery's, a pass or the owner's", async () => {
    const { slug, ids, event } = await publishPhotos(owner, await tiny(1), 'confetti');
    const other = await publishPhotos(owner, []);
    const { signer } = server.context;
    const guest = await visit(server.url, slug, 'confetti');
    const claims = await signer.readToken<any>('guest-token', guest.token);
    const expired = await signer.issueToken('guest-token', claims, -1);
    const foreign = (await visit(server.url, other.slug)).token;
    const params = { slug, photoId: ids[0]!, size: 'thumb' };

    expect(routesWith('guest').length).toBeGreaterThan(4);
    for (const name of routesWith('guest')) {
      for (const token of [undefined, expired, foreign, guest.pass, owner.token]) {
        expect(await statusOf(name, pathOf(name, { params }), token), name).toBe(401);
      }
    }
    for (const name of routesWith('signed')) {
      const path = pathOf(name, { params });
      const query = { epoch: String(claims.epoch) };
      const borrowed = signer.signUrl(path.replace(slug, other.slug), query, 60).replace(other.slug, slug);
      for (const link of [`${path}?epoch=${claims.epoch}`, signer.signUrl(path, query, -60), borrowed]) {
        expect(await statusOf(name, link, guest.token), name).toBe(403);
      }
    }
    expect(await statusOf('GET', `/events/${event.id}`, guest.token)).toBe(401);
  });

  it('answers for a draft exactly as for a wrong link', async () => {
    const { shareSlug } = await owner.createEvent({ name: 'Secret party' });
    for (const name of [...routesWith('public'), ...routesWith('guest')]) {
      const [draft, wrong] = await Promise.all(
        [shareSlug, 'f'.repeat(24)].map(async (slug) => {
          const response = await fetch(server.url + pathOf(name, { params: { slug } }), { method: name.split(' ')[0] });
          return [response.status, await response.text()];
        }),
      );
      expect(draft, name).toEqual(wrong);
      // Without a build of the page, its route says so instead.
      if (name !== 'GET /g/:slug') expect(draft![0], name).toBe(404);
    }
  });

  it.each([
    ['a new password', (params) => owner.api('PATCH /events/:id', { params, body: { password: 'bouquet' } })],
    ['a new link', (params) => owner.api('POST /events/:id/new-link', { params })],
    [
      'unpublishing, even once published again',
      async (params) => {
        await owner.api('PATCH /events/:id', { params, body: { galleryState: 'draft' } });
        await owner.api('PATCH /events/:id', { params, body: { galleryState: 'published' } });
      },
    ],
    ['deleting the event', (params) => owner.api('DELETE /events/:id', { params })],
  ])('ends tokens, passes and image links on %s', async (_, end) => {
    const { slug, params } = await publishPhotos(owner, await tiny(1), 'confetti');
    const guest = await visit(server.url, slug, 'confetti');
    const [photo] = (await guest.list()).photos;
    const links = [photo!.thumbUrl, photo!.previewUrl, photo!.downloadUrl];
    for (const link of links) await guest.bytes(link);
    await unlock(slug, { pass: guest.pass });

    await end(params);
    await expect(guest.list()).rejects.toSatisfy(({ status }) => [401, 404].includes(status));
    await expect(unlock(slug, { pass: guest.pass })).rejects.toSatisfy(({ status }) => [403, 404].includes(status));
    for (const link of links) expect([403, 404]).toContain((await guest.get(link)).status);
  });

  it('opens a link in capitals, or with a full stop or a slash after it', async () => {
    const { slug, ids } = await publishPhotos(owner, await tiny(1));
    expect(idsOf(await (await visit(server.url, `${slug.toUpperCase()}.`)).list())).toEqual(ids);
    const response = await fetch(`${server.url}/g/${slug}/`, { redirect: 'manual' });
    expect(response.headers.get('location')).toBe(`/g/${slug}`);
  });

  it('takes a password with the spaces that a phone adds, and no other', async () => {
    const { slug } = await publishPhotos(owner, [], 'Café 2027');
    await unlock(slug, { password: ' Cafe\u0301 2027 ' });
    await expect(unlock(slug, { password: 'café 2027' })).rejects.toMatchObject({
      status: 403,
      code: 'wrong_password',
    });
    await expect(unlock(slug, {})).rejects.toMatchObject({ status: 403, code: 'password_required' });
  });

  it("stops one guest's wrong passwords without locking out the rest", async () => {
    const { slug } = await publishPhotos(owner, [], 'confetti');
    const tries = await Promise.all(
      Array.from({ length: 450 }, () =>
        unlock(slug, { password: 'wrong', device: 'one' }).catch(({ status }) => status),
      ),
    );
    expect(tries.filter((status) => status === 403)).toHaveLength(10);
    expect(new Set(tries)).toEqual(new Set([403, 429]));
    await expect(unlock(slug, { password: 'confetti', device: 'one' })).rejects.toMatchObject({ status: 429 });
    // Right passwords use up nothing.
    for (let time = 0; time < 12; time++) await unlock(slug, { password: 'confetti', device: 'another' });
    await unlock(slug, { password: 'confetti' });
  });

  it('never limits thumbnails for 200 guests behind one address', async () => {
    const { slug } = await publishPhotos(owner, await tiny(2));
    const browse = async () => {
      const guest = await visit(server.url, slug);
      const { photos } = await guest.list();
      for (const photo of [...photos, ...photos, ...photos]) await guest.bytes(photo.thumbUrl);
      return photos.length;
    };
    expect(await Promise.all(Array.from({ length: 200 }, browse))).toEqual(Array(200).fill(2));
  });
});

describe('photos', () => {
  it.each([{ cullState: 'rejected' }, { hidden: true }, { deleted: true }] as const)(
    'takes a photo out of the list, the count, the updates and its links on %j',
    async (body) => {
      const { slug, ids } = await publishPhotos(owner, await tiny(2));
      const guest = await visit(server.url, slug);
      const before = await guest.list();
      const photo = before.photos[0]!;
      const etag = (await guest.get(photo.thumbUrl)).headers.get('etag')!;
      await guest.bytes(photo.downloadUrl);

      await owner.api('PATCH /photos/:id', { params: { id: photo.id }, body });
      expect(await guest.list()).toMatchObject({ count: 1, photos: [{ id: ids[0] }] });
      const updates = await guest.api('GET /g/:slug/updates', { params: { slug }, query: { since: before.since } });
      expect(updates).toMatchObject({ count: 1, photos: [], removed: [photo.id.slice(-12)] });
      for (const link of [photo.thumbUrl, photo.previewUrl, photo.downloadUrl]) {
        expect((await guest.get(link)).status).toBe(404);
      }
      expect((await fetch(server.url + photo.thumbUrl, { headers: { 'if-none-match': etag } })).status).toBe(404);
    },
  );

  it('shows neither an unculled photo nor one that has not arrived', async () => {
    const { slug, params } = await publishPhotos(owner, []);
    await owner.api('PATCH /events/:id', { params, body: { autoCull: false } });
    const id = await owner.upload(params.id, await tinyJpeg());
    await owner.analysed(params.id);
    await server.context.db.updateTable('photos').set({ cullState: 'pending' }).where('id', '=', id).execute();
    const { photo } = await owner.announce(params.id, await tinyJpeg());
    await owner.api('PATCH /photos/:id', { params: { id: photo.id }, body: { cullState: 'kept' } });
    expect(await (await visit(server.url, slug)).list()).toMatchObject({ count: 0, photos: [], next: null });
  });

  it.each(['newest', 'oldest'] as const)(
    'orders shots of one instant by name across pages, %s first',
    async (photoOrder) => {
      // An account's next event would take over the order.
      const owner = await server.signUp();
      const { slug, params, ids } = await publishPhotos(owner, await tiny(1));
      await clonePhoto(server.context.db, ids[0]!, 4);
      const names = ['A.JPG', 'B.JPG', 'IMG_1.JPG', 'IMG_2.JPG', 'a.JPG'];
      for (const [at, { id }] of (await owner.photos(params.id)).entries()) {
        const shot = { cameraFileName: names[(at * 2) % 5], capturedAt: new Date(0) };
        await server.context.db.updateTable('photos').set(shot).where('id', '=', id).execute();
      }
      await owner.api('PATCH /events/:id/branding', { params, body: { photoOrder } });
      const guest = await visit(server.url, slug);
      const seen: string[] = [];
      for (let cursor: string | null = ''; cursor !== null;) {
        const page = await guest.api('GET /g/:slug/photos', { params: { slug }, query: { limit: 2, cursor } });
        seen.push(...page.photos.map(({ fileName }) => fileName));
        cursor = page.next;
      }
      expect(seen).toEqual(photoOrder === 'oldest' ? names : names.toReversed());
    },
  );

  it('pages without gaps while photos arrive, and reports the new ones', async () => {
    const { slug, ids, params } = await publishPhotos(owner, await tiny(4));
    const guest = await visit(server.url, slug);
    const first = await guest.api('GET /g/:slug/photos', { params: { slug }, query: { limit: 2 } });
    const added = await addKeptPhoto(owner, params.id, await tinyJpeg());
    const second = await guest.api('GET /g/:slug/photos', {
      params: { slug },
      query: { limit: 2, cursor: first.next! },
    });
    expect([...idsOf(first), ...idsOf(second)]).toEqual(ids.toReversed());
    expect(second.next).toBeNull();

    const updates = (since) => guest.api('GET /g/:slug/updates', { params: { slug }, query: { since } });
    const news = await updates(first.since);
    expect(news).toMatchObject({ count: 5, reset: false, photos: [{ id: added }] });
    expect(await updates(news.since)).toMatchObject({ photos: [], removed: [], reset: false });
  });

  it('holds a request for updates until a guest would see a change, and checks the right to it again', async () => {
    const { slug, params } = await publishPhotos(owner, []);
    const guest = await visit(server.url, slug);
    const waitFrom = ({ since }) => guest.api('GET /g/:slug/updates', { params: { slug }, query: { since, wait: 25 } });
    const first = await tinyJpeg();
    const id = await addKeptPhoto(owner, params.id, first);

    const removal = waitFrom(await guest.list());
    await owner.announce(params.id, await tinyJpeg());
    await owner.api('PATCH /photos/:id', { params: { id }, body: { hidden: true } });
    expect((await removal).removed).toContain(id.slice(-12));

    const arrival = waitFrom(await removal);
    await owner.api('PATCH /photos/:id', { params: { id }, body: { hidden: false } });
    expect(idsOf(await arrival)).toEqual([id]);

    const lockedOut = expect(waitFrom(await arrival)).rejects.toMatchObject({ status: 401 });
    await owner.api('PATCH /events/:id', { params, body: { password: 'bouquet' } });
    await lockedOut;
  });

  it("does not serve another event's photo, even by a signed link", async () => {
    const mine = await publishPhotos(owner, []);
    const theirs = await publishPhotos(await server.signUp(), await tiny(1));
    for (const id of [theirs.ids[0], randomUUID()]) {
      const link = server.context.signer.signUrl(`/g/${mine.slug}/photos/${id}/thumb`, { epoch: '0' }, 60);
      expect(await statusOf('GET', link)).toBe(404);
    }
  });

  it('keeps the copyright, and leaves GPS and the serial number out of every byte', async () => {
    const original = await sharp(await tinyJpeg())
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { Copyright: 'Ann Lee Studio', Make: 'Canon' },
        IFD2: { BodySerialNumber: 'SERIAL4711' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100', GPSMapDatum: 'SECRETDATUM' },
      })
      .toBuffer();
    const secrets = /SERIAL4711|SECRETDATUM|Canon/;
    expect(original.toString('latin1')).toMatch(/SERIAL4711.*SECRETDATUM/s);
    const guest = await visit(server.url, (await publishPhotos(owner, [original])).slug);
    const list = await guest.list();
    const { thumbUrl, previewUrl, downloadUrl } = list.photos[0]!;

    expect(JSON.stringify(list)).not.toMatch(secrets);
    for (const link of [thumbUrl, previewUrl, downloadUrl]) {
      const bytes = await guest.bytes(link);
      expect(bytes.toString('latin1')).not.toMatch(secrets);
      const { width, height, orientation = 1 } = await sharp(bytes).metadata();
      expect([width, height, orientation]).toEqual([64, 96, 1]);
    }
    const download = await guest.get(downloadUrl);
    expect(download.headers.get('content-disposition')).toMatch(/^attachment; filename="?IMG_\d+\.jpg"?$/);
    expect(download.headers.get('x-robots-tag')).toContain('noindex');
    expect(await download.text()).toContain('Ann Lee Studio');
  });
});
