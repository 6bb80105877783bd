import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { seededFaces } from './derived-faces';
import { readZip } from './read-zip';
import { subjectEvent } from './subject-event';
import { startTestServer, until, type Account, type TestServer } from './support';
import {
  cornerLevels,
  flatJpeg,
  publishParty,
  publishPhotos,
  setBrandImage,
  slugOf,
  visit,
  whiteLogo,
} from './support/guests';
import { startMailServer } from './support/mail';

const { person, near } = seededFaces(21);
let server: TestServer;
let mail: Awaited<ReturnType<typeof startMailServer>>;
let owner: Account;
let party: Awaited<ReturnType<typeof publishParty>>;

beforeAll(async () => {
  mail = await startMailServer();
  server = await startTestServer({ SMTP_URL: mail.url });
  owner = await server.signUp();
  await server.admin('plan', owner.email, 'premium');
  party = await publishParty(owner, 'confetti');
  await owner.api('PATCH /events/:id', { params: party.params, body: { galleryState: 'draft', guestsSee: 'link' } });
});
afterAll(async () => {
  await server.close();
  await mail.close();
});

async function client(settings: object = {}, event = party.params) {
  const link = await owner.api('POST /events/:id/client-links', { params: event, body: { name: 'Jo', ...settings } });
  const phone = await visit(server.url, slugOf(link));
  const { api, params } = phone;
  return {
    ...phone,
    link: { ...event, linkId: link.id },
    choice: (query = {}) => api('GET /g/:slug/picks', { params, query }),
    pick: (photoId) => api('PUT /g/:slug/picks/:photoId', { params: { ...params, photoId } }),
    unpick: (photoId) => api('DELETE /g/:slug/picks/:photoId', { params: { ...params, photoId } }),
    note: (photoId, note) => api('PUT /g/:slug/notes/:photoId', { params: { ...params, photoId }, body: { note } }),
    send: () => api('POST /g/:slug/picks/send', { params }),
    change: (body: object) =>
      owner.api('PATCH /events/:id/client-links/:linkId', { params: { ...event, linkId: link.id }, body }),
    reopen: () => owner.api('POST /events/:id/client-links/:linkId/reopen', { params: { ...event, linkId: link.id } }),
    async book() {
      const { bookId } = await this.change({});
      return owner.api('GET /events/:id/books/:bookId', { params: { ...event, bookId: bookId! } });
    },
  };
}

const patchPhoto = (id: string, body: object) => owner.api('PATCH /photos/:id', { params: { id }, body });

it('opens a locked draft, outlives a new password and a new link, and ends when it is revoked', async () => {
  const jo = await client();
  await owner.api('PATCH /events/:id', { params: party.params, body: { password: 'bouquet' } });
  await owner.api('POST /events/:id/new-link', { params: party.params });
  const { photos } = await jo.list();
  expect(photos.map(({ id }) => id)).toEqual(party.ids);
  expect(photos[0]!.fileName).toMatch(/^IMG_\d+\.JPG$/);

  const cutOff = expect(jo.choice({ revision: (await jo.choice()).revision, wait: 25 })).rejects.toMatchObject({
    status: 404,
  });
  await owner.api('DELETE /events/:id/client-links/:linkId', { params: jo.link });
  await cutOff;
  expect((await jo.get(photos[0]!.thumbUrl)).status).toBe(404);
});

it('holds the limit when phones race, and tells a waiting phone at once', async () => {
  const jo = await client({ pickLimit: 2 });
  const waiting = jo.choice({ revision: (await jo.choice()).revision, wait: 25 });
  const tries = await Promise.all(
    party.ids.map((id) =>
      jo.pick(id).then(
        () => 200,
        ({ status }) => status,
      ),
    ),
  );
  expect(tries.toSorted()).toEqual([200, 200, 409]);
  expect((await waiting).photoIds.length).toBeGreaterThan(0);

  const [first, second] = (await jo.choice()).photoIds;
  await jo.pick(first);
  await jo.unpick(first);
  expect((await jo.unpick(first)).photoIds).toEqual([second]);

  const hide = (hidden: boolean) => owner.api('PATCH /photos/:id', { params: { id: second! }, body: { hidden } });
  await hide(true);
  expect((await jo.choice()).photoIds).toEqual([]);
  await hide(false);
  expect((await jo.choice()).photoIds).toEqual([second]);
});

it('names only those whom the photographer has named, and narrows to them', async () => {
  const { ann, bea, ids, annIds } = party;
  await owner.api('PATCH /events/:id/clusters/:clusterId', { params: ann, body: { label: 'Ann' } });
  const jo = await client();
  const photosOf = ({ clusterId: person }) => jo.api('GET /g/:slug/photos', { params: jo.params, query: { person } });
  expect((await jo.pick(ids[2])).people).toEqual([{ id: ann.clusterId, name: 'Ann', pickCount: 0 }]);
  expect((await jo.pick(ids[0])).people).toMatchObject([{ pickCount: 1 }]);
  expect((await photosOf(ann)).photos.map(({ id }) => id)).toEqual(annIds);
  await expect(photosOf(bea)).rejects.toMatchObject({ status: 404 });
  expect((await (await client({ clusterIds: [bea.clusterId] })).choice()).people).toEqual([]);
});

it('sends once, as a book with its notes, tells the photographer, and can be reopened', async () => {
  const { params, ids } = party;
  const jo = await client({ name: 'Jo and Sam' });
  const books = async () =>
    (await owner.api('GET /events/:id/books', { params })).books.filter((book) => book.clientLinkId === jo.link.linkId);
  await expect(jo.send()).rejects.toMatchObject({ status: 409 });
  await jo.pick(ids[2]);
  await jo.pick(ids[0]);
  await jo.note(ids[0], ' For the cover ');
  await Promise.all([jo.send(), jo.send()]);
  await expect(jo.unpick(ids[0])).rejects.toMatchObject({ status: 409, code: 'picks_sent' });

  const [book, ...others] = await books();
  expect([book, others]).toMatchObject([{ name: 'Jo and Sam', photoIds: [ids[0], ids[2]] }, []]);
  expect((await owner.api('GET /events/:id/books/:bookId', { params: { ...params, bookId: book!.id } })).notes).toEqual(
    [{ photoId: ids[0], note: 'For the cover' }],
  );
  expect((await owner.api('GET /sent-picks')).sent).toMatchObject([{ name: 'Jo and Sam', bookId: book!.id }]);
  await until(() => mail.messages.length);
  await server.idle();
  expect(mail.messages).toEqual([{ to: owner.email, text: expect.stringContaining('Jo and Sam sent 2 picks') }]);
  await owner.api('POST /events/:id/client-links/:linkId/seen', { params: jo.link });
  expect((await owner.api('GET /sent-picks')).sent).toEqual([]);

  await owner.api('POST /events/:id/client-links/:linkId/reopen', { params: jo.link });
  await jo.unpick(ids[0]);
  await jo.send();
  await owner.api('DELETE /events/:id/client-links/:linkId', { params: jo.link });
  expect(await books()).toMatchObject([{ id: book!.id, photoIds: [ids[2]] }]);
});

it('gives clean full-size files and Download all only where the photographer allows it', async () => {
  const { params, slug, ids } = await publishPhotos(owner, [await flatJpeg(3000, 2000)]);
  await setBrandImage(owner, params.id, 'watermark', await whiteLogo());
  const jo = await client({}, params);
  const look = async (file: Buffer) => [(await sharp(file).metadata()).width, (await cornerLevels(file)).br > 64];
  const archiveUrl = async () => (await jo.api('GET /g/:slug/gallery', { params: jo.params })).client!.archiveUrl;
  const allow = (fullSize: boolean) =>
    owner.api('PATCH /events/:id/client-links/:linkId', { params: jo.link, body: { fullSize } });
  const { downloadUrl } = (await jo.list()).photos[0]!;
  expect([await look(await jo.bytes(downloadUrl)), await archiveUrl()]).toEqual([[2048, true], null]);

  await allow(true);
  const all = await archiveUrl();
  const [zipped] = (await readZip(await jo.bytes(all))).values();
  for (const file of [zipped!, await jo.bytes(downloadUrl)]) expect(await look(file)).toEqual([3000, false]);
  await allow(false);
  expect((await jo.get(all)).status).toBe(403);

  const guest = await visit(server.url, slug);
  await expect(guest.api('PUT /g/:slug/picks/:photoId', { params: { slug, photoId: ids[0]! } })).rejects.toMatchObject({
    status: 403,
  });
});

it("names nobody but its own subjects on a link for one child, and keeps the hearts when that child's subject is split", async () => {
  const event = await subjectEvent(server, owner, near);
  const [mine, classmate] = [person(), person()];
  const [child, other] = [await event.shoot(mine, 3), await event.shoot(classmate, 2)];
  await event.add(near(mine), near(classmate));
  await event.patch(child.id, { label: 'Ada' });
  await event.patch(other.id, { label: 'Ben' });
  const parent = await client({ clusterIds: [child.id] }, { id: event.id });
  expect((await parent.pick(child.photoIds[0])).people).toEqual([{ id: child.id, name: 'Ada', pickCount: 1 }]);
  await expect(
    parent.api('GET /g/:slug/photos', { params: parent.params, query: { person: other.id } }),
  ).rejects.toMatchObject({ status: 404 });

  await event.split(child.id, child.photoIds[2]);
  expect(await parent.change({ name: 'Ada’s parents' })).toMatchObject({ clusterIds: [], endedSubjects: 1 });
  expect((await parent.list()).count).toBe(0);
  expect(await parent.change({ clusterIds: [child.id] })).toMatchObject({ endedSubjects: 0, pickCount: 1 });
});

it('brings every heart and note to the book, also while a photo is rejected, and sends none past the limit', async () => {
  const event = await subjectEvent(server, owner, near);
  const [a, b, c, d] = (await event.shoot(person(), 4)).photoIds;
  const jo = await client({}, { id: event.id });
  for (const id of [a, b, c]) await jo.pick(id);
  await jo.note(d, 'Please leave this one out');
  await jo.change({ pickLimit: 2 });
  await expect(jo.send()).rejects.toMatchObject({ status: 409, message: 'You can pick 2. Take 1 heart off first.' });

  for (const id of [b, c]) await patchPhoto(id, { cullState: 'rejected' });
  await jo.unpick(c);
  await jo.send();
  await jo.reopen();
  await jo.send();
  expect(await jo.book()).toMatchObject({ photoIds: [a], setAside: [{ photoId: b }], notes: [{ photoId: d }] });
  for (const id of [b, c]) await patchPhoto(id, { cullState: 'kept' });
  const book = await jo.book();
  expect([book.photoIds, (await jo.choice()).photoIds]).toEqual([
    [a, b],
    [a, b],
  ]);

  await owner.api('DELETE /events/:id/books/:bookId', { params: { id: event.id, bookId: book.id } });
  expect((await jo.reopen()).bookId).toBeNull();
  await jo.send();
  expect((await jo.book()).photoIds).toEqual([a, b]);
});

it('keeps the heart, note, place and cover of a photo that becomes a version of another', async () => {
  const { params, ids } = await publishPhotos(owner, [await flatJpeg(60, 40), await flatJpeg(60, 40, 'teal')]);
  const [shotId, exported] = ids as [string, string];
  await owner.api('PATCH /events/:id/branding', { params, body: { coverPhotoId: exported } });
  const jo = await client({}, params);
  await jo.pick(exported);
  await jo.note(exported, 'Large, please');
  await jo.send();

  await owner.api('POST /photos/:id/place', { params: { id: exported }, body: { shotId } });
  expect(await jo.choice()).toMatchObject({ photoIds: [shotId], notes: { [shotId]: 'Large, please' } });
  expect(await jo.book()).toMatchObject({
    photoIds: [shotId],
    lockedIds: [shotId],
    setAside: [],
    notes: [{ photoId: shotId }],
  });
  expect((await owner.api('GET /events/:id/branding', { params })).coverPhotoId).toBe(shotId);
});
