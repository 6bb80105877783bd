import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { readZip } from './read-zip';
import { sample, startTestServer, type Account, type TestServer } from './support';
import {
  addKeptPhoto,
  flatJpeg,
  portrait,
  publishParty,
  publishPhotos,
  setBrandImage,
  visit,
  whiteLogo,
} from './support/guests';

let server: TestServer;
let owner: Account;

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  await server.admin('plan', owner.email, 'premium');
});
afterAll(() => server.close());

const NO_MATCH = { photos: [], matchId: null, ticket: expect.any(String) };
const idsOf = ({ photos }) => photos.map((photo) => photo.id);

async function party(password?: string) {
  const gallery = await publishParty(owner, password);
  return { ...gallery, guest: await visit(server.url, gallery.slug, password) };
}

async function linkFor(params) {
  const { url } = await owner.api('PUT /events/:id/clusters/:clusterId/link', { params });
  return url!.split('/').at(-1)!;
}

describe('Find Me', () => {
  it("gives a guest their own photos, then follows the gallery's changes", async () => {
    const { guest, annIds, params, ann } = await party();
    await owner.api('PATCH /events/:id/clusters/:clusterId', { params: ann, body: { label: 'Ann Secret' } });
    const found = await guest.findMe(await portrait('ann'));
    expect(idsOf(found)).toEqual(annIds);
    const matchId = found.matchId!;
    const first = await guest.personal(matchId);
    expect(JSON.stringify([found, first])).not.toMatch(new RegExp(`Ann Secret|${ann.clusterId}`));
    const again = await guest.api('GET /g/:slug/personal', {
      params: guest.params,
      query: { matchId, revision: first.revision },
    });
    expect(again.photos).toBeNull();
    expect((await readZip(await guest.bytes(first.archiveUrl))).size).toBe(2);

    const added = await addKeptPhoto(owner, params.id, await portrait('ann', 3));
    await owner.api('PATCH /photos/:id', { params: { id: annIds[0]! }, body: { cullState: 'rejected' } });
    expect(idsOf(await guest.personal(matchId))).toEqual([annIds[1], added]);
    expect(idsOf(await guest.findMe(await portrait('ann')))).toEqual([annIds[1], added]);

    // The link from before the rejection and before the watermark.
    await setBrandImage(owner, params.id, 'watermark', await whiteLogo());
    const files = [...(await readZip(await guest.bytes(first.archiveUrl))).values()];
    const singles = await Promise.all(
      (await guest.personal(matchId)).photos!.map((photo) => guest.bytes(photo.downloadUrl)),
    );
    expect(files.map((file, at) => file.equals(singles[at]!))).toEqual([true, true]);

    await guest.api('DELETE /g/:slug/personal', { params: guest.params, query: { matchId } });
    await expect(guest.personal(matchId)).rejects.toMatchObject({ status: 410 });
    expect((await guest.get(first.archiveUrl)).status).toBe(410);
  });

  it('answers the same for a stranger as for someone whose photos are all hidden', async () => {
    const { guest, ids, params } = await party();
    await owner.api('PATCH /photos/:id', { params: { id: ids[2]! }, body: { hidden: true } });
    for (const person of ['stranger', 'bea'] as const) {
      expect(await guest.findMe(await portrait(person))).toEqual(NO_MATCH);
    }
    const rows = await server.context.db
      .selectFrom('guestMatches')
      .select('clusterId')
      .where('eventId', '=', params.id)
      .execute();
    expect(rows).toEqual([{ clusterId: null }, { clusterId: null }]);
    for (const matchId of [undefined, randomUUID()])
      await expect(guest.personal(matchId)).rejects.toMatchObject({ status: 410 });
  });

  it('says why a selfie cannot be used, and limits one guest without stopping the next', async () => {
    const { slug, params } = await publishPhotos(owner, []);
    const guest = await visit(server.url, slug);
    const selfie = await portrait('ann');
    const pair = await sharp(selfie)
      .extend({ right: 640 })
      .composite([{ input: await portrait('bea'), gravity: 'east' }])
      .toBuffer();
    await expect(guest.findMe(selfie, 'false')).rejects.toMatchObject({ status: 400, code: 'consent_required' });
    await expect(guest.findMe(await flatJpeg(400, 400))).rejects.toMatchObject({ status: 422, code: 'no_face' });
    await expect(guest.findMe(pair)).rejects.toMatchObject({ status: 422, code: 'several_faces' });
    await expect(guest.findMe(sample(1).subarray(0, 99))).rejects.toMatchObject({ status: 422, code: 'unreadable' });
    await expect(guest.findMe(Buffer.alloc(25 * 2 ** 20 + 1))).rejects.toMatchObject({ status: 413 });

    for (let used = 5; used < 30; used++)
      await expect(guest.findMe(Buffer.from('x'))).rejects.toMatchObject({ status: 422 });
    await expect(guest.findMe(selfie)).rejects.toMatchObject({ status: 429 });
    const next = await visit(server.url, slug);
    expect(await next.findMe(selfie)).toEqual(NO_MATCH);

    await owner.api('PATCH /events/:id', { params, body: { faceMatching: false } });
    expect(await next.api('GET /g/:slug/gallery', { params: { slug } })).toMatchObject({ findMe: false });
    await expect(next.findMe(selfie)).rejects.toMatchObject({ status: 403 });
  });
});

describe("a subject's link", () => {
  it("shows that subject's visible photos and never unlocks the rest", async () => {
    const { guest, slug, ids, annIds, ann, params } = await party('confetti');
    const link = await linkFor(ann);
    expect(await linkFor(ann)).toBe(link);
    await expect(visit(server.url, link)).rejects.toMatchObject({ status: 403 });
    const holder = await visit(server.url, link, 'confetti');

    const beasMatch = (await guest.findMe(await portrait('bea'))).matchId!;
    const [list, mine] = [await holder.list(), await holder.personal(beasMatch)];
    expect([idsOf(list).reverse(), idsOf(mine), list.count]).toEqual([annIds, annIds, 2]);
    expect((await readZip(await holder.bytes(mine.archiveUrl))).size).toBe(2);
    const look = await holder.api('GET /g/:slug/gallery', { params: holder.params });
    expect(look).toMatchObject({ personal: true, findMe: false });
    expect(JSON.stringify([list, mine, look])).not.toContain(slug);

    await expect(holder.api('GET /g/:slug/photos', { params: { slug } })).rejects.toMatchObject({ status: 401 });
    await expect(
      server.api('POST /g/:slug/unlock', { params: { slug }, body: { pass: holder.pass } }),
    ).rejects.toMatchObject({ status: 403 });
    await expect(holder.findMe(await portrait('bea'))).rejects.toMatchObject({ status: 403 });
    expect((await holder.get(mine.photos![0]!.thumbUrl.replace(annIds[0]!, ids[2]!))).status).toBe(403);

    await owner.api('POST /events/:id/clusters/:clusterId/remove', {
      params: ann,
      body: { photoIds: [annIds[0]!], links: 'keep' },
    });
    expect((await holder.get(mine.photos![0]!.thumbUrl)).status).toBe(404);
    await holder.bytes(mine.photos![1]!.thumbUrl);
    await owner.api('PATCH /events/:id', { params, body: { galleryState: 'draft' } });
    await expect(holder.list()).rejects.toMatchObject({ status: 404 });
  });

  it.each(['ann', 'bea'] as const)("follows a merge, and all of them are revoked through %s's id", async (person) => {
    const event = await party();
    const { guest, ids, ann, bea } = event;
    const links = [await linkFor(ann), await linkFor(bea)];
    const { matchId } = await guest.findMe(await portrait('bea'));
    await owner.api('POST /events/:id/clusters/:clusterId/merge', {
      params: ann,
      body: { clusterIds: [bea.clusterId] },
    });
    for (const link of links) expect(idsOf(await (await visit(server.url, link)).personal())).toEqual(ids);
    expect(idsOf(await guest.personal(matchId!))).toEqual(ids);

    links.push(await linkFor(event[person]));
    await owner.api('DELETE /events/:id/clusters/:clusterId/link', { params: event[person] });
    for (const link of links) await expect(visit(server.url, link)).rejects.toMatchObject({ status: 404 });
    expect(links).not.toContain(await linkFor(ann));
  });

  it.each(['ann', 'bea'] as const)(
    "handed out during a wrong merge is not %s's earlier one, and shows nobody once that is undone",
    async (person) => {
      const event = await party();
      const earlier = await linkFor(event[person]);
      const merge = { params: event.ann, body: { clusterIds: [event.bea.clusterId] } };
      await owner.api('POST /events/:id/clusters/:clusterId/merge', merge);
      const { url } = await owner.api('GET /events/:id/clusters/:clusterId/link', { params: event.ann });
      const meanwhile = url!.split('/').at(-1)!;
      expect([await linkFor(event.ann), await linkFor(event.bea)]).toEqual([meanwhile, meanwhile]);
      expect(idsOf(await (await visit(server.url, meanwhile)).personal())).toEqual(event.ids);

      await owner.api('POST /events/:id/clusters/:clusterId/unmerge', merge);
      await expect(visit(server.url, meanwhile)).rejects.toMatchObject({ status: 404 });
      expect(await linkFor(event[person])).toBe(earlier);
      const own = person === 'ann' ? event.annIds : event.ids.slice(2);
      expect(idsOf(await (await visit(server.url, earlier)).personal())).toEqual(own);
    },
  );

  it.each([
    [
      'a split',
      (params, photoIds) => owner.api('POST /events/:id/clusters/:clusterId/split', { params, body: { photoIds } }),
    ],
    ['hiding', (params) => owner.api('PATCH /events/:id/clusters/:clusterId', { params, body: { hidden: true } })],
    ['erasing', (params) => owner.api('DELETE /events/:id/clusters/:clusterId', { params })],
  ])('ends with %s, as a remembered match does', async (_, change) => {
    const { guest, ann, annIds } = await party();
    const holder = await visit(server.url, await linkFor(ann));
    const { photos, archiveUrl } = await holder.personal();
    const { matchId } = await guest.findMe(await portrait('ann'));

    await change(ann, [annIds[1]]);
    await expect(holder.personal()).rejects.toMatchObject({ status: 404 });
    for (const link of [photos![0]!.thumbUrl, archiveUrl]) expect((await holder.get(link)).status).toBe(404);
    await expect(guest.personal(matchId!)).rejects.toMatchObject({ status: 410 });
    expect(await owner.api('GET /events/:id/clusters/:clusterId/link', { params: ann })).toEqual({ url: null });
  });

  it("cannot be read, made or revoked through another account's event, nor a match used there", async () => {
    const { ann, guest } = await party();
    const link = await linkFor(ann);
    const { matchId } = await guest.findMe(await portrait('ann'));
    const other = await server.signUp();
    const elsewhere = await publishPhotos(other, []);
    const params = { ...ann, id: elsewhere.params.id };
    expect(await other.api('GET /events/:id/clusters/:clusterId/link', { params })).toEqual({ url: null });
    await expect(other.api('PUT /events/:id/clusters/:clusterId/link', { params })).rejects.toMatchObject({
      status: 409,
    });
    await other.api('DELETE /events/:id/clusters/:clusterId/link', { params });
    await visit(server.url, link);
    await expect((await visit(server.url, elsewhere.slug)).personal(matchId!)).rejects.toMatchObject({ status: 410 });
  });
});
