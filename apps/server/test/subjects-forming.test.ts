// How subjects form, on derived embeddings. face-matching.test.ts covers the way from real pixels.
import { afterAll, beforeAll, expect, it } from 'vitest';
import { inEvent } from '../src/features/events/repository';
import { indexPhoto } from '../src/features/subjects/indexing';
import { matchEmbedding } from '../src/features/subjects/selfie';
import { addPhotoOf, faceRecords, poor, seededFaces } from './derived-faces';
import { subjectEvent } from './subject-event';
import { type Account, startTestServer, type TestServer } from './support';

let server: TestServer;
let account: Account;
const { person, near } = seededFaces(1);

beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
  account = await server.signUp();
});
afterAll(() => server.close());

const newEvent = () => subjectEvent(server, account, near);

/** A direction that is as near to one as to the other. */
function between(a: Float32Array, b: Float32Array) {
  const sum = a.map((value, at) => value + b[at]);
  return sum.map((value) => value / Math.hypot(...sum));
}

it('finds a guest seen once and a guest seen twenty times, one subject each', async () => {
  const event = await newEvent();
  const [rare, frequent] = [person(), person()];
  const often = await event.shoot(frequent, 20);
  const once = await event.shoot(rare, 1);
  expect(await event.list()).toMatchObject([
    { label: 'Subject 1', photoIds: often.photoIds, keptCount: 20 },
    { label: 'Subject 2', photoIds: once.photoIds },
  ]);
  expect(await event.find(near(rare))).toBe(once.id);
  expect(await event.find(near(frequent))).toBe(often.id);
  expect(await event.find(person())).toBeNull();
});

it('never makes one subject of two look-alikes in a photo, and refuses a selfie that fits both', async () => {
  const event = await newEvent();
  const twin = person();
  const otherTwin = near(twin, 0.85);
  await event.shoot(twin, 2);
  const together = await event.add(near(otherTwin, 0.95), near(twin, 0.95));
  for (let shot = 0; shot < 4; shot++) await event.add(near(twin, 0.95), near(otherTwin, 0.95));

  const [left, right] = await event.facesOf(together);
  expect([left.subject!.label, right.subject!.label]).toEqual(['Subject 2', 'Subject 1']);
  expect(await event.list()).toHaveLength(2);
  expect(await event.suggestions()).toEqual([]);
  expect(await event.find(between(twin, otherTwin))).toBeNull();
  expect(await event.find(otherTwin)).toBe(left.subject!.id);
  await expect(event.merge(left.subject!.id, right.subject!.id)).rejects.toMatchObject({ code: 'seen_together' });
});

it('refuses a near tie between look-alikes who were never photographed together', async () => {
  const event = await newEvent();
  const one = person();
  const other = near(one, 0.4);
  await event.shoot(one, 12);
  await event.shoot(other, 12);
  expect(await event.list()).toHaveLength(2);
  expect(await event.find(between(one, other))).toBeNull();
});

it('asks more of a match where all the guests look rather alike', async () => {
  const family = person();
  const guest = near(family, 0.45);
  const [mixed, alike] = [await newEvent(), await newEvent()];
  await mixed.add(guest, ...Array.from({ length: 24 }, person));
  await alike.add(guest, ...Array.from({ length: 24 }, () => near(family, 0.45)));

  const cousin = near(guest, 0.64);
  expect([await mixed.find(cousin), await alike.find(cousin)]).toEqual([expect.any(String), null]);
  expect(await alike.find(near(guest, 0.75))).toEqual(expect.any(String));
});

it('asks more of a match among many guests, where a stranger has more chances', async () => {
  const guest = person();
  const [small, large] = [await newEvent(), await newEvent()];
  await small.add(guest, ...Array.from({ length: 24 }, person));
  await large.add(guest, ...Array.from({ length: 199 }, person));

  const lookAlike = near(guest, 0.614);
  expect([await small.find(lookAlike), await large.find(lookAlike)]).toEqual([expect.any(String), null]);
  expect(await large.find(near(guest, 0.65))).toEqual(expect.any(String));
});

it('asks more of a selfie that resembles many of the guests', async () => {
  const selfie = person();
  const lookAlike = near(selfie, 0.66);
  const [apart, among] = [await newEvent(), await newEvent()];
  await apart.add(lookAlike, ...Array.from({ length: 10 }, person));
  await among.add(lookAlike, ...Array.from({ length: 10 }, () => near(selfie, 0.48)));

  expect([await apart.find(selfie), await among.find(selfie)]).toEqual([expect.any(String), null]);
  expect(await among.find(near(lookAlike))).toEqual(expect.any(String));
});

it('only suggests a face beside one photo or one burst, at a likeness that lets it join a gallery', async () => {
  const one = person();
  const lookAlike = near(one, 0.58);
  const [lone, burst, gallery] = [await newEvent(), await newEvent(), await newEvent()];
  for (const face of [one, lookAlike]) await lone.add(face);
  for (const face of [one, lookAlike, near(one, 0.99)]) await burst.add(face);
  const views = Array.from({ length: 4 }, () => near(one, 0.9));
  for (const face of [...views, near(one, 0.58 / 0.9)]) await gallery.add(face);

  for (const event of [lone, burst]) {
    expect([(await event.list()).length, (await event.suggestions()).length]).toEqual([2, 1]);
  }
  expect(await gallery.list()).toHaveLength(1);
});

it('lets a poor face join on strong evidence, even later, but never start a subject', async () => {
  const event = await newEvent();
  const guest = person();
  const early = await event.add(poor(near(guest)));
  const doubtful = await event.add(poor(near(guest, 0.55)));
  expect(await event.list()).toEqual([]);

  const { id, photoIds } = await event.shoot(guest, 3);
  expect(await event.galleries()).toEqual([[early, ...photoIds]]);
  expect((await event.candidates(id)).map(({ photoId }) => photoId)).toEqual([doubtful]);
});

it('heals a split, keeping the name, the id and the links of both halves', async () => {
  const event = await newEvent();
  const front = person();
  const side = near(front, 0.45);
  const [first, second] = [await event.add(front), await event.add(side)];
  const [older, named] = await event.list();
  await event.patch(named.id, { label: 'Ana' });
  const link = await event.link(older.id);

  const bridge = await event.add(between(front, side));
  expect(await event.list()).toMatchObject([{ id: named.id, label: 'Ana', photoIds: [first, second, bridge] }]);
  expect(await link()).toBe(named.id);
  expect((await event.get(older.id)).id).toBe(named.id);
});

it('parts two strangers whose first photos looked alike, and ends the link that might be for either', async () => {
  const event = await newEvent();
  const oddPhoto = person();
  const otherOddPhoto = near(oddPhoto, 0.6);
  const away = (from: Float32Array, other: Float32Array) => {
    const pushed = from.map((value, at) => value - 0.3 * other[at]);
    return pushed.map((value) => value / Math.hypot(...pushed));
  };
  const [a, b] = [[await event.add(oddPhoto)], [await event.add(otherOddPhoto)]];
  const link = await event.link((await event.list())[0].id);
  expect(await event.galleries()).toEqual([[...a, ...b]]);

  a.push(await event.add(near(away(oddPhoto, otherOddPhoto), 0.95)));
  b.push(await event.add(near(away(otherOddPhoto, oddPhoto), 0.95)));
  expect(await event.galleries()).toEqual([a, b]);
  expect(await link()).toBeNull();
});

/** One person in two subjects, too unlike to be joined on arrival, among many others. */
async function splitPerson() {
  const event = await newEvent();
  const front = person();
  const side = near(front, 0.615);
  for (const face of [front, front]) await event.add(face);
  await event.add(...Array.from({ length: 60 }, person));
  const [{ id }] = await event.list();
  const [odd] = await event.facesOf(await event.add({ embedding: side.map((value) => value * 0.75), quality: 0.45 }));
  expect(odd.subject!.id).not.toBe(id);
  return { event, side, id, strayId: odd.subject!.id };
}

it('keeps a link when a second look that settling brought in is photographed again', async () => {
  const { event, side, id, strayId } = await splitPerson();
  const link = await event.handOut(strayId);
  await event.settle();
  await event.add({ embedding: side.map((value) => value * 0.75), quality: 0.45 });
  expect([await link(), (await event.get(id)).photoIds.length]).toEqual([id, 4]);
});

it('only suggests two subjects that each have a name or a link', async () => {
  const { event, id, strayId } = await splitPerson();
  await event.patch(id, { label: 'Ana' });
  const link = await event.handOut(strayId);
  await event.settle();
  expect(await link()).toBe(strayId);
  expect((await event.suggestions())[0].clusterIds.toSorted()).toEqual([id, strayId].sort());
});

it('merges no two galleries through one stranger’s face that was put in the wrong one', async () => {
  const event = await newEvent();
  const other = person();
  const [a, b] = [await event.shoot(person(), 3), await event.shoot(other, 3)];
  const photoId = await event.add(poor(person()));
  await event.put(a.id, photoId, (await event.facesOf(photoId))[0].id);
  await event.reindex(photoId, near(other));
  expect(await event.galleries()).toEqual([[...a.photoIds, photoId], b.photoIds]);
});

it('makes no doubles when two processes, each with its own copy of the index, work at once', async () => {
  const event = await newEvent();
  const elsewhere = {
    ...server.context,
    db: server.context.db.withPlugin({
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => result,
    }),
  };
  const people = [person(), person(), person()];
  const shots = Array.from({ length: 24 }, (_, shot) =>
    addPhotoOf(shot % 2 ? elsewhere : server.context, event.id, [near(people[shot % 3]), near(people[(shot + 1) % 3])]),
  );
  await Promise.all(shots);
  const subjects = await event.list();
  expect(subjects.map(({ number, photoIds }) => [number, photoIds.length])).toEqual([1, 2, 3].map((n) => [n, 16]));

  const erased = (await matchEmbedding(elsewhere, event.id, people[0]))!.subjectId;
  await event.erase(erased);
  expect(await matchEmbedding(elsewhere, event.id, people[0])).toBeNull();
});

it('remembers nothing of a transaction that rolled back', async () => {
  const event = await newEvent();
  const guest = person();
  const photoId = await event.add();
  const failing = inEvent(server.context.db, event.id, async (tx, row) => {
    await indexPhoto(server.context, tx, row, photoId, faceRecords(server.context, [guest]));
    throw new Error('cut off');
  });
  await expect(failing).rejects.toThrow('cut off');
  expect(await event.find(guest)).toBeNull();
  await event.reindex(photoId, guest);
  await event.reindex(photoId, guest);
  expect(await event.list()).toMatchObject([{ label: 'Subject 1', photoIds: [photoId] }]);
});

it('merges no galleries on a chance likeness halfway through a re-index', async () => {
  const event = await newEvent();
  const people = [person(), person()];
  const [a, b] = [await event.shoot(people[0], 4), await event.shoot(people[1], 4)];
  await event.patch(a.id, { label: 'Ana' });
  const context = { ...server.context, embedder: { ...server.context.embedder, version: 'another' } };
  for (let shot = 0; shot < 4; shot++) {
    for (const [who, { photoIds }] of [a, b].entries()) {
      const face = shot === 0 ? near(between(people[0], people[1]), 0.9) : near(people[who]);
      await inEvent(context.db, event.id, (tx, row) =>
        indexPhoto(context, tx, row, photoIds[shot], faceRecords(context, [face])),
      );
    }
  }
  expect(await event.list()).toMatchObject([a, b]);
});

it('compares faces neither across events nor across models', async () => {
  const [event, other] = [await newEvent(), await newEvent()];
  const guest = person();
  await event.shoot(guest, 2);
  expect(await other.find(guest)).toBeNull();
  const embedder = { ...server.context.embedder, version: 'another' };
  expect(await matchEmbedding({ ...server.context, embedder }, event.id, guest)).toBeNull();
});
