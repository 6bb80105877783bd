// The photographer's corrections to subjects, on derived embeddings.
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { grantAccess } from '../src/features/subjects/access';
import { poor, seededFaces } from './derived-faces';
import { subjectEvent } from './subject-event';
import { type Account, startTestServer, type TestServer } from './support';

let server: TestServer;
let account: Account;
const { person, near } = seededFaces(2);

beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
  account = await server.signUp();
});
afterAll(() => server.close());

const newEvent = () => subjectEvent(server, account, near);

it('keeps names, ids, merges, hiding and links as more photos arrive', async () => {
  const event = await newEvent();
  const [plain, masked, shy] = [person(), person(), person()];
  const [a, b, c] = [await event.shoot(plain, 3), await event.shoot(masked, 2), await event.shoot(shy, 2)];
  const link = await event.link(b.id);
  await event.patch(b.id, { label: '  Ana <b> ' });
  await event.merge(a.id, b.id);
  await event.patch(c.id, { hidden: true });

  for (const who of [plain, masked, shy, person()]) await event.shoot(who, 2);
  expect((await event.list()).map(({ id, label, hidden, photoIds }) => [id, label, hidden, photoIds.length])).toEqual([
    [a.id, 'Ana <b>', false, 9],
    [c.id, 'Subject 3', true, 4],
    [expect.any(String), 'Subject 4', false, 2],
  ]);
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

it('undoes a merge: earlier links show their own subjects, and those made meanwhile end', async () => {
  const event = await newEvent();
  const [ana, bea] = [person(), person()];
  const [a, b, c] = [await event.shoot(ana, 3), await event.shoot(bea, 2), await event.shoot(person(), 1)];
  const links = [await event.link(a.id), await event.link(b.id), await event.link(c.id)];
  await event.patch(b.id, { label: 'Béa', coverPhotoId: b.photoIds[1] });
  await event.merge(b.id, c.id);
  const before = await event.list();

  await event.merge(a.id, b.id);
  links.push(await event.link(a.id), await event.link(b.id));
  const shown = () => Promise.all(links.map((link) => link()));
  expect(await shown()).toEqual(Array(5).fill(a.id));
  await event.unmerge(a.id, b.id);
  expect(await event.list()).toEqual(before);
  expect(await shown()).toEqual([a.id, b.id, b.id, null, null]);
  expect([await event.find(ana), await event.find(bea)]).toEqual([a.id, b.id]);

  await event.merge(a.id, b.id);
  const [ofAna, ofBea] = [await event.add(near(ana)), await event.add(near(bea))];
  expect(await shown()).toEqual([a.id, a.id, a.id, null, null]);
  await event.unmerge(a.id, b.id);
  expect(await event.galleries()).toEqual([
    [...a.photoIds, ofAna],
    [...b.photoIds, ...c.photoIds, ofBea],
  ]);
});

it('undoes only the latest merge, once, and revives no link that has ended', async () => {
  const event = await newEvent();
  const [a, b, c] = [await event.shoot(person(), 2), await event.shoot(person(), 2), await event.shoot(person(), 2)];
  const refused = (id: string) =>
    expect(event.unmerge(a.id, id)).rejects.toMatchObject({ code: 'changed_since_merge' });
  const [own, hidden] = [await event.link(a.id), await event.link(c.id)];
  await event.patch(c.id, { hidden: true });
  await event.merge(a.id, b.id);
  await event.merge(a.id, c.id);
  await refused(b.id);
  await event.unmerge(a.id, c.id);
  await refused(c.id);
  expect((await event.get(a.id)).lastMerged).toEqual([{ id: b.id, label: 'Subject 2' }]);
  expect([await own(), await hidden(), (await event.get(c.id)).hidden]).toEqual([a.id, null, true]);

  await event.merge(a.id, c.id);
  await event.split(a.id, a.photoIds[0]);
  await refused(c.id);
});

it('can still undo a merge after more photos, a healed stray and hiding, and revives no link that hiding ended', async () => {
  const event = await newEvent();
  const ana = person();
  const [a, b] = [await event.shoot(ana, 1), await event.shoot(person(), 2)];
  const link = await event.link(b.id);
  await event.patch(b.id, { label: 'Bea' });
  await event.patch(a.id, { label: 'Ana' });
  await event.merge(a.id, b.id);
  await event.add(near(ana, 0.65));
  await event.shoot(ana, 8);
  await event.patch(a.id, { hidden: true });
  await event.patch(a.id, { hidden: false });

  expect((await event.get(a.id)).lastMerged).toEqual([{ id: b.id, label: 'Bea' }]);
  await event.unmerge(a.id, b.id);
  expect(await event.get(b.id)).toMatchObject({ id: b.id, label: 'Bea', photoIds: b.photoIds, lastMerged: [] });
  expect(await link()).toBeNull();
});

it('renames and erases nobody else when a subject has been merged meanwhile', async () => {
  const event = await newEvent();
  const [a, b] = [await event.shoot(person(), 1), await event.shoot(person(), 1)];
  await event.patch(b.id, { label: 'Bea' });
  await event.merge(a.id, b.id);
  await expect(event.patch(b.id, { label: 'Cy' })).rejects.toMatchObject({ code: 'merged_since' });
  await expect(event.erase(b.id)).rejects.toMatchObject({ code: 'merged_since' });
  await expect(event.patch(a.id, { label: 'Ana', ifLabel: 'Subject 1' })).rejects.toMatchObject({ status: 409 });
  expect((await event.patch(a.id, { label: 'Béa', ifLabel: 'Bea' })).label).toBe('Béa');
});

it('still finds each of 20 people, with their later photos, after a true photo was taken out by mistake', async () => {
  const event = await newEvent();
  for (let count = 0; count < 20; count++) {
    const guest = person();
    const faces = Array.from({ length: 3 }, () => near(guest));
    const photoIds: string[] = [];
    for (const face of faces) photoIds.push(await event.add(face));
    const { id } = (await event.facesOf(photoIds[0]))[0].subject!;
    await event.remove(id, photoIds[2]);
    // As like the stray photo as the others.
    const selfie = near(
      guest.map((value, at) => (value + faces[2][at]) / Math.sqrt(3.74)),
      0.9,
    );
    expect(await event.find(selfie)).toBe(id);
    const later = await event.add(selfie);
    expect((await event.get(id)).photoIds).toEqual([photoIds[0], photoIds[1], later]);
  }
});

it('gives a look-alike who was taken out their own photo, and not the other person’s', async () => {
  const event = await newEvent();
  const guest = person();
  const { id } = await event.shoot(guest, 4);
  const lookAlike = near(guest, 0.72);
  const photoId = await event.add(lookAlike);
  await event.remove(id, photoId);
  expect(await event.find(near(lookAlike, 0.95))).toBe((await event.facesOf(photoId))[0].subject!.id);
});

it('keeps a link that was handed out when a stranger is taken out', async () => {
  const event = await newEvent();
  const [own, stranger] = [await event.shoot(person(), 4), await event.shoot(person(), 1)];
  const link = await event.handOut(own.id);
  await event.merge(own.id, stranger.id);
  await event.remove(own.id, ...stranger.photoIds);
  await event.remove(own.id, own.photoIds[0]);
  expect(await link()).toBe(own.id);
});

it('asks before it ends a link that is in doubt, and restores it with the photos', async () => {
  const event = await newEvent();
  const { id, photoIds } = await event.shoot(person(), 4);
  const link = await event.handOut(id);
  const leaving = photoIds.slice(2);
  const putBack = async (photoId: string) => event.put(id, photoId, (await event.facesOf(photoId))[0].id);
  await expect(event.remove(id, ...leaving)).rejects.toMatchObject({ code: 'link_in_doubt' });
  expect([await link(), (await event.get(id)).photoIds]).toEqual([id, photoIds]);

  await event.removeAnswering('end', id, ...leaving);
  await putBack(leaving[0]);
  expect(await link()).toBeNull();
  await putBack(leaving[1]);
  expect(await link()).toBe(id);
  await event.removeAnswering('keep', id, ...leaving);
  expect(await link()).toBe(id);
});

it('takes answers to "Is this Ana?", and leads a stray’s link on to her', async () => {
  const event = await newEvent();
  const ana = person();
  const { id, photoIds } = await event.shoot(ana, 4);
  const [blurred, other] = [await event.add(poor(near(ana, 0.58))), await event.add(poor(near(ana, 0.56)))];
  const turned = await event.add(near(ana, 0.54));
  const link = await event.handOut((await event.facesOf(turned))[0].subject!.id);
  const asked = await event.candidates(id);
  const faceIn = (photo: string) => asked.find(({ photoId }) => photoId === photo)!.id;

  const answered = await event.answer(id, { yes: [faceIn(blurred), faceIn(turned)], no: [faceIn(other)] });
  expect(answered.photoIds).toEqual([...photoIds, blurred, turned]);
  expect([await link(), await event.candidates(id), (await event.list()).length]).toEqual([id, [], 1]);
});

it('keeps each face’s subject and corrections in a crop, where the faces have moved', async () => {
  const event = await newEvent();
  const faces = [person(), person(), person()];
  const photoId = await event.add(...faces);
  const [left, middle, right] = await event.facesOf(photoId);
  await event.reframe(photoId, near(faces[2], 0.9), near(faces[1], 0.9));
  expect(await event.facesOf(photoId)).toMatchObject([
    { id: right.id, subject: right.subject, box: { x: 0 } },
    { id: middle.id, subject: middle.subject, box: { x: 0.5 } },
  ]);
  expect((await event.get(left.subject!.id)).photoIds).toEqual([]);
});

it('leaves a reframed photo with somebody who is still in it, though their face is not found again', async () => {
  const event = await newEvent();
  const faces = [person(), person(), person()];
  const photoId = await event.add(...faces);
  await event.reframe(photoId, near(faces[0], 0.9), poor(person()), near(faces[2], 0.9));
  expect(await event.galleries()).toEqual([[photoId], [photoId], [photoId]]);
});

it('lists apart somebody who is seen once and small', async () => {
  const event = await newEvent();
  const photoId = await event.add(person(), person());
  const [, far] = await event.facesOf(photoId);
  await server.context.db.updateTable('faces').set({ appeal: 0.1 }).where('id', '=', far.id).execute();
  expect((await event.list()).map(({ inBackground }) => inBackground)).toEqual([false, true]);
  expect((await event.patch(far.subject!.id, { label: 'Cy' })).inBackground).toBe(false);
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
  for (const face of [centre, near(centre, 0.595), near(centre, 0.56), near(centre, 0.52)]) await event.add(face);
  const [a, b, c, faint] = (await event.list()).map(({ id }) => id);
  const suggested = async () => (await event.suggestions()).map(({ clusterIds }) => clusterIds.toSorted());
  expect((await suggested())[0]).toEqual([a, b].sort());
  expect((await event.suggestions(c))[0].clusterIds).toEqual([c, a]);
  expect((await event.suggestions(faint))[0].clusterIds).toEqual([faint, a]);

  await account.api('POST /events/:id/merge-suggestions/dismiss', {
    params: { id: event.id },
    body: { clusterIds: [b, a] },
  });
  await event.merge(c, a);
  expect((await suggested()).filter((pair) => !pair.includes(faint))).toEqual([]);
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
