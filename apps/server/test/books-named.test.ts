// Named books, on derived photos and embeddings.
import { randomUUID } from 'node:crypto';
import type { BookChange, ExportScope } from '@gallery/contract';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { saveClientPicks } from '../src/features/books/client-book';
import { inEvent } from '../src/features/events/repository';
import { seededFaces } from './derived-faces';
import { subjectEvent } from './subject-event';
import { type Account, startTestServer, type TestServer } from './support';

let server: TestServer;
let account: Account;
const { person, near } = seededFaces(8);

beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
  account = await server.signUp();
});
afterAll(() => server.close());

async function newEvent() {
  const event = await subjectEvent(server, account, near);
  const params = { id: event.id };
  const open = (bookId: string) => ({
    id: bookId,
    read: () => account.api('GET /events/:id/books/:bookId', { params: { ...params, bookId } }),
    change: (body: BookChange) =>
      account.api('PATCH /events/:id/books/:bookId', { params: { ...params, bookId }, body }),
  });
  return {
    ...event,
    books: async () => (await account.api('GET /events/:id/books', { params })).books,
    start: async (body: { name?: string; subjectIds?: string[] } = {}) =>
      open((await account.api('POST /events/:id/books', { params, body })).id),
    send: async (clientLinkId: string, picks: { photoId: string; picked: boolean; note: string }[]) =>
      open(
        await inEvent(server.context.db, event.id, (tx) =>
          saveClientPicks(tx, event.id, { clientLinkId, name: 'Ana', picks }),
        ),
      ),
    plan: (scope: ExportScope) => account.api('POST /events/:id/exports', { params, body: { scope } }),
  };
}
const patchPhoto = (id: string, body: object) => account.api('PATCH /photos/:id', { params: { id }, body });

it('lists books by name, and keeps both through a merge and a couple’s through an erasure', async () => {
  const event = await newEvent();
  const [ana, ben] = [person(), person()];
  const [a, b, twin] = [await event.shoot(ana, 2), await event.shoot(ben, 2), await event.shoot(person(), 2)];
  const both = await event.add(near(ana), near(ben));
  await event.patch(a.id, { label: 'Ana' });
  await event.patch(b.id, { label: 'Ben' });
  await event.start({ subjectIds: [b.id] });
  await (await event.start({ subjectIds: [a.id] })).change({ add: [a.photoIds[0]] });
  await (await event.start({ subjectIds: [twin.id] })).change({ add: [twin.photoIds[1]], name: 'Portraits' });
  const couple = await event.start({ subjectIds: [a.id, b.id] });
  await couple.change({ count: 5 });
  expect((await event.start({ subjectIds: [b.id, a.id] })).id).toBe(couple.id);

  await event.merge(a.id, twin.id);
  await event.erase(b.id);
  expect((await event.books()).map(({ name, subjectIds, photoIds }) => [name, subjectIds, photoIds])).toEqual([
    ['Ana', [a.id], [a.photoIds[0]]],
    ['Portraits', [a.id], [twin.photoIds[1]]],
    ['Ana', [a.id], [both]],
  ]);
  const query = { subjects: `${a.id},${b.id}` };
  expect((await account.api('GET /events/:id/book', { params: { id: event.id }, query })).picks.photoIds).toEqual([
    both,
  ]);
});

it('takes a client’s picks locked and with their notes, and fills the rest around them', async () => {
  const event = await newEvent();
  const { photoIds } = await event.shoot(person(), 8);
  const link = randomUUID();
  const book = await event.send(link, [
    { photoId: photoIds[1], picked: true, note: 'For the cover' },
    { photoId: photoIds[2], picked: true, note: '' },
  ]);
  const chosen = photoIds.slice(1, 3);
  expect(await book.read()).toMatchObject({ name: 'Ana', lockedIds: chosen, notes: [{ note: 'For the cover' }] });
  const filled = (await book.change({ count: 5 })).photoIds;
  expect([filled.length, chosen.every((id) => filled.includes(id))]).toEqual([5, true]);
  expect((await book.change({ count: 1 })).photoIds).toEqual(chosen);
  expect((await book.change({ reset: true })).photoIds).toEqual(chosen);
  for (const change of [{ remove: [chosen[0]] }, { swap: { out: chosen[0] } }])
    await expect(book.change(change)).rejects.toMatchObject({ code: 'locked' });

  expect((await book.change({ remove: [chosen[0]], unlock: true })).lockedIds).toEqual([chosen[1]]);
  expect((await book.change({ add: [chosen[0]] })).lockedIds).toEqual(chosen);

  await book.change({ add: [photoIds[7]], remove: [chosen[0]], unlock: true });
  await event.send(link, [{ photoId: photoIds[0], picked: true, note: '' }]);
  expect(await event.books()).toMatchObject([{ id: book.id, photoIds: [photoIds[0], photoIds[7]] }]);
});

it('sets a rejected pick aside by name, and gives it its place back when it is kept again', async () => {
  const event = await newEvent();
  const [a, b, c, d] = (await event.shoot(person(), 4)).photoIds;
  const book = await event.start({ name: 'Album' });
  await book.change({ add: [a, b, d], order: [d, a, b] });
  await patchPhoto(a, { cullState: 'rejected' });
  expect(await book.change({ add: [c] })).toMatchObject({
    photoIds: [d, b, c],
    setAside: [{ photoId: a, reason: 'not-kept' }],
  });
  expect((await event.plan({ of: 'book', bookId: book.id })).leftOut[0].reason).toMatch(/no longer kept/);
  await patchPhoto(a, { cullState: 'kept' });
  expect((await book.read()).photoIds).toEqual([d, a, b, c]);
  expect((await book.change({ order: null })).photoIds).toEqual([a, b, c, d]);
});

it('swaps in place and back, and takes nothing out when there is no replacement', async () => {
  const event = await newEvent();
  const [a, b, c] = (await event.shoot(person(), 3)).photoIds;
  const book = await event.start();
  await book.change({ add: [a, b], order: [b, a] });
  expect(await book.change({ swap: { out: b } })).toMatchObject({ swappedIn: c, photoIds: [c, a] });
  expect(await book.change({ swap: { out: a } })).toMatchObject({ swappedIn: null, photoIds: [c, a] });
  expect((await book.change({ swap: { out: c, in: b } })).photoIds).toEqual([b, a]);
  expect(await book.change({ names: `${c}.CR3, nothing` })).toMatchObject({
    photoIds: [b, c, a],
    unmatched: [{ name: 'nothing' }],
  });
});

it('suggests no portrait of a hidden or erased person, and no hidden photo, unless asked', async () => {
  const event = await newEvent();
  const [shy, gone, guest] = [
    await event.shoot(person(), 1),
    await event.shoot(person(), 1),
    await event.shoot(person(), 2),
  ];
  await event.patch(shy.id, { hidden: true });
  await event.erase(gone.id);
  await patchPhoto(guest.photoIds[1], { hidden: true });
  const book = await event.start();
  const { photoIds, withheldIds } = await book.change({ count: 4 });
  expect([photoIds, withheldIds.length]).toEqual([[guest.photoIds[0]], 3]);
  expect((await book.change({ count: 4, includeHidden: true })).photoIds).toHaveLength(4);
  expect((await (await event.start({ subjectIds: [shy.id] })).change({ count: 1 })).photoIds).toEqual(shy.photoIds);
});

it('reaches no book, subject or photo of another event', async () => {
  const [event, other] = [await newEvent(), await newEvent()];
  const foreign = await other.shoot(person(), 1);
  const book = await event.start({ name: 'Album' });
  await expect(book.change({ add: foreign.photoIds })).rejects.toMatchObject({ status: 422 });
  for (const attempt of [
    () => book.change({ subjectIds: [foreign.id] }),
    () => event.start({ subjectIds: [foreign.id] }),
    () => other.plan({ of: 'book', bookId: book.id }),
  ])
    await expect(attempt()).rejects.toMatchObject({ status: 404 });
});
