// Grouping and corrections, on derived embeddings. face-matching.test.ts covers the way from real pixels.
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { inEvent } from '../src/features/events/repository';
import { grantAccess } from '../src/features/subjects/access';
import { indexPhoto } from '../src/features/subjects/indexing';
import { expireFaceData } from '../src/features/subjects/retention';
import { matchEmbedding } from '../src/features/subjects/selfie';
import { addPhotoOf, faceRecords, POOR, seededFaces } from './derived-faces';
import { subjectEvent } from './subject-event';
import { type Account, startTestServer, type TestServer, tinyJpeg } from './support';

let server: TestServer;
let account: Account;
const { person, near } = seededFaces(1);
const poor = (embedding: Float32Array) => ({ embedding, quality: POOR });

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

describe('forming subjects', () => {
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
      addPhotoOf(shot % 2 ? elsewhere : server.context, event.id, [
        near(people[shot % 3]),
        near(people[(shot + 1) % 3]),
      ]),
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
});

describe('corrections', () => {
  it('keeps names, ids, merges, hiding and links as more photos arrive', async () => {
    const event = await newEvent();
    const [plain, masked, shy] = [person(), person(), person()];
    const [a, b, c] = [await event.shoot(plain, 3), await event.shoot(masked, 2), await event.shoot(shy, 2)];
    const link = await event.link(b.id);
    await event.patch(b.id, { label: '  Ana <b> ' });
    await event.merge(a.id, b.id);
    await event.patch(c.id, { hidden: true });

    for (const who of [plain, masked, shy, person()]) await event.shoot(who, 2);
    expect((await event.list()).map(({ id, label, hidden, photoIds }) => [id, label, hidden, photoIds.length])).toEqual(
      [
        [a.id, 'Ana <b>', false, 9],
        [c.id, 'Subject 3', true, 4],
        [expect.any(String), 'Subject 4', false, 2],
      ],
    );
    expect([await link(), await event.find(masked), await event.find(shy)]).toEqual([a.id, a.id, null]);
    expect((await event.patch(a.id, { label: '' })).label).toBe('Subject 1');
  });

  it('ends a link when its person is taken out photo by photo, but not for a stray photo', async () => {
    const event = await newEvent();
    const [a, b] = [await event.shoot(person(), 10), await event.shoot(person(), 2)];
    const link = await event.link(b.id);
    await event.merge(a.id, b.id);
    await event.remove(a.id, ...a.photoIds.slice(0, 2));
    await event.remove(a.id, b.photoIds[0]);
    expect(await link()).toBe(a.id);

    const other = await event.shoot(person(), 1);
    await event.put(other.id, b.photoIds[1], (await event.facesOf(b.photoIds[1]))[0].id);
    expect(await link()).toBeNull();
  });

  it('ends a link when a look-alike who was much of the subject is taken out', async () => {
    const event = await newEvent();
    const twins = await event.shoot(person(), 6);
    const link = await event.link(twins.id);
    await event.remove(twins.id, ...twins.photoIds.slice(3));
    expect(await link()).toBeNull();
  });

  it('ends a link for good on hiding or a split, also through an earlier merge', async () => {
    const event = await newEvent();
    const [a, b, c] = [await event.shoot(person(), 2), await event.shoot(person(), 2), await event.shoot(person(), 2)];
    const [throughMerge, toHidden] = [await event.link(b.id), await event.link(c.id)];
    await event.merge(a.id, b.id);
    const parted = await event.split(a.id, ...b.photoIds);
    await event.patch(c.id, { hidden: true });
    await event.patch(c.id, { hidden: false });

    expect(parted).toMatchObject({ label: 'Subject 4', photoIds: b.photoIds });
    expect([await throughMerge(), await toHidden()]).toEqual([null, null]);
    expect(await (await event.link(c.id))()).toBe(c.id);
  });

  it('hides the whole when a hidden subject is merged into a visible one', async () => {
    const event = await newEvent();
    const [a, b] = [await event.shoot(person(), 1), await event.shoot(person(), 1)];
    const link = await event.link(a.id);
    await event.patch(b.id, { hidden: true });
    expect((await event.merge(a.id, b.id)).hidden).toBe(true);
    await event.patch(a.id, { hidden: false });
    expect(await link()).toBeNull();
  });

  it('never heals a split that the photographer made, nor returns a photo that they took out', async () => {
    const event = await newEvent();
    const guest = person();
    const { id, photoIds } = await event.shoot(guest, 6);
    await expect(event.split(id, ...photoIds)).rejects.toMatchObject({ status: 400 });
    const parted = await event.split(id, photoIds[0], photoIds[1]);
    await event.remove(id, photoIds[2]);
    await event.shoot(guest, 6);
    await event.reindex(photoIds[2], near(guest));

    const kept = (await event.get(id)).photoIds;
    expect(photoIds.map((photoId) => kept.includes(photoId))).toEqual([false, false, false, true, true, true]);
    expect((await event.get(parted.id)).id).toBe(parted.id);
    expect(await event.suggestions(id)).toEqual([]);
  });

  it('suggests look-alikes until they are told apart or merged', async () => {
    const event = await newEvent();
    const centre = person();
    for (const face of [centre, near(centre, 0.54), near(centre, 0.5), person()]) await event.add(face);
    const [a, b, c] = (await event.list()).map(({ id }) => id);
    expect((await event.suggestions()).map(({ clusterIds }) => clusterIds)).toEqual([
      [a, b],
      [a, c],
    ]);
    expect((await event.suggestions(c)).map(({ clusterIds }) => clusterIds)).toEqual([[c, a]]);

    await account.api('POST /events/:id/merge-suggestions/dismiss', {
      params: { id: event.id },
      body: { clusterIds: [b, a] },
    });
    await event.merge(c, a);
    expect(await event.suggestions()).toEqual([]);
  });

  it('adds a missed face, a photo without a face, and a subject from a poor face', async () => {
    const event = await newEvent();
    const guest = person();
    const { id, photoIds } = await event.shoot(guest, 1);
    const [crowd, fromBehind] = [await event.add(poor(person()), poor(person())), await event.add()];
    const [missed, other] = await event.facesOf(crowd);

    await event.put(id, crowd, missed.id);
    const { faces } = await event.put(id, fromBehind);
    expect(faces).toMatchObject([{ photoId: photoIds[0] }, { id: missed.id, confirmed: true }, { box: null }]);
    await expect(event.put(id, crowd, other.id)).rejects.toMatchObject({ code: 'already_in_photo' });

    await event.reindex(fromBehind, near(guest));
    expect(await event.facesOf(fromBehind)).toMatchObject([{ subject: { id }, confirmed: true, box: { x: 0 } }]);
    const started = await account.api('POST /events/:id/clusters', {
      params: { id: event.id },
      body: { faceId: other.id },
    });
    expect(started).toMatchObject({ label: 'Subject 2', photoIds: [crowd], embeddingRef: '' });
  });

  it('covers a subject with its best kept face, or the chosen one, and counts only what is there', async () => {
    const event = await newEvent();
    const guest = person();
    const photoIds: string[] = [];
    for (const quality of [0.5, 1, 0.7]) photoIds.push(await event.add({ embedding: near(guest), quality }));
    const [{ id, coverPhotoId }] = await event.list();
    expect(coverPhotoId).toBe(photoIds[1]);

    await account.api('PATCH /photos/:id', { params: { id: photoIds[1] }, body: { cullState: 'rejected' } });
    expect(await event.get(id)).toMatchObject({ coverPhotoId: photoIds[2], keptCount: 2, photoIds });
    expect((await event.patch(id, { coverPhotoId: photoIds[0] })).coverPhotoId).toBe(photoIds[0]);
    await account.api('PATCH /photos/:id', { params: { id: photoIds[0] }, body: { deleted: true } });
    expect(await event.get(id)).toMatchObject({ coverPhotoId: photoIds[2], photoIds: photoIds.slice(1) });
    await expect(event.patch(id, { coverPhotoId: await event.add() })).rejects.toMatchObject({ status: 400 });
  });

  it('takes no subject, face or photo of another event', async () => {
    const [event, other] = [await newEvent(), await newEvent()];
    const [own, foreign] = [await event.shoot(person(), 1), await other.shoot(person(), 1)];
    const [face] = await other.facesOf(foreign.photoIds[0]);
    for (const attempt of [
      () => event.get(foreign.id),
      () => event.erase(foreign.id),
      () => event.merge(own.id, foreign.id),
      () => event.put(own.id, foreign.photoIds[0]),
      () => event.put(own.id, own.photoIds[0], face.id),
      () => event.candidates(foreign.id),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 404 });
    }
    expect(await grantAccess(server.context.db, event.id, foreign.id)).toBeNull();
  });

  it('keeps its promises through any run of photos and corrections', async () => {
    const pick = fc.nat(20);
    const step = fc.oneof(
      { weight: 4, arbitrary: fc.record({ shoot: fc.uniqueArray(fc.nat(3), { minLength: 1 }), isPoor: fc.boolean() }) },
      {
        weight: 3,
        arbitrary: fc.record({
          act: fc.constantFrom('merge', 'split', 'remove', 'move', 'erase', 'name'),
          a: pick,
          b: pick,
        }),
      },
    );
    const property = fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 20 }), async (steps) => {
      const event = await newEvent();
      const people = [person(), person(), person()];
      people.push(near(people[0], 0.75));
      const numbers = new Map<number, string>();
      const takenOut: [string, string][] = [];

      for (const step of steps) {
        const before = await event.list();
        if ('shoot' in step) {
          await event.add(...step.shoot.map((who) => (step.isPoor ? poor(near(people[who])) : near(people[who]))));
          const after = await event.list();
          for (const { id, name } of before)
            if (name) expect(after).toContainEqual(expect.objectContaining({ id, name }));
        } else if (before.length > 0) {
          const [subject, other] = [before[step.a % before.length], before[step.b % before.length]];
          const { faces } = await event.get(subject.id);
          const face = faces[step.b % faces.length];
          const actions = {
            merge: () => event.merge(subject.id, other.id).then(() => takenOut.splice(0)),
            move: () => event.put(other.id, face.photoId, face.id).then(() => takenOut.splice(0)),
            split: () => event.split(subject.id, face.photoId).then(() => takenOut.push([subject.id, face.id])),
            remove: () => event.remove(subject.id, face.photoId).then(() => takenOut.push([subject.id, face.id])),
            erase: () => event.erase(subject.id).then(() => takenOut.splice(0)),
            name: () => event.patch(subject.id, { label: `Name of ${subject.number}` }),
          };
          await actions[step.act]().catch((error) => expect([400, 409]).toContain(error.status));
        }

        for (const { id, number } of await event.list()) {
          expect(numbers.get(number) ?? id).toBe(id);
          numbers.set(number, id);
        }
        for (const [subjectId, faceId] of takenOut) {
          expect((await event.get(subjectId)).faces.map(({ id }) => id)).not.toContain(faceId);
        }
      }
    });
    await fc.assert(property, { seed: 5, numRuns: 8 });
  });
});

describe('erasing', () => {
  it('erases one person for good, poor faces included, and leaves the others', async () => {
    const event = await newEvent();
    const [leaving, staying] = [person(), person()];
    const faces = [near(leaving), near(staying)];
    const photoId = await event.add(...faces);
    const blurred = poor(near(faces[0], 0.57));
    const unplaced = await event.add(blurred);
    const [{ id }, other] = await event.list();
    const link = await event.link(id);

    await event.erase(id);
    await event.reindex(photoId, ...faces);
    await event.reindex(unplaced, blurred);
    expect((await event.list()).map((subject) => subject.id)).toEqual([other.id]);
    expect([await link(), await event.find(leaving), await event.find(staying)]).toEqual([null, null, other.id]);
    expect([(await event.facesOf(photoId)).length, (await event.facesOf(unplaced)).length]).toEqual([1, 0]);
    expect(await event.storedVectors()).toBe(2);
  });

  it('erases embeddings and ends links when matching is switched off, and stores none from an analysis under way', async () => {
    const event = await newEvent();
    const guest = person();
    const { id, photoIds } = await event.shoot(guest, 2);
    const link = await event.link(id);
    await account.api('PATCH /events/:id', { params: { id: event.id }, body: { faceMatching: false } });
    await event.add(near(guest));

    expect([await event.storedVectors(), await link(), await event.find(guest)]).toEqual([0, null, null]);
    expect(await event.list()).toMatchObject([{ id, photoIds, embeddingRef: '' }]);
  });

  it('lets face data expire a year after the last upload, and keeps the lists and links', async () => {
    const event = await newEvent();
    const guest = person();
    const { id, photoIds } = await event.shoot(guest, 2);
    const link = await event.link(id);
    await account.upload(event.id, await tinyJpeg());
    await account.analysed(event.id);
    async function expireAfter(days: number) {
      const updatedAt = new Date(Date.now() - days * 86_400_000);
      await server.context.db.updateTable('photoFiles').set({ updatedAt }).where('eventId', '=', event.id).execute();
      await expireFaceData(server.context);
      return event.find(guest);
    }

    expect(await expireAfter(364)).toBe(id);
    expect(await expireAfter(366)).toBeNull();
    expect([await event.storedVectors(), await link(), await event.galleries()]).toEqual([0, id, [photoIds]]);
    expect(await server.admin('reindex')).toMatch(/^Every photo is indexed/);
  });
});
