// People who are left out, and the ways in which face data is erased or made again.
import { afterAll, beforeAll, expect, it } from 'vitest';
import { expireFaceData } from '../src/features/subjects/retention';
import { inProfile, poor, seededFaces } from './derived-faces';
import { closeUp, collage, openFindMe, type Person } from './selfies';
import { subjectEvent } from './subject-event';
import { type Account, startTestServer, type TestServer, tinyJpeg, until } from './support';

let server: TestServer;
let account: Account;
const { person, near } = seededFaces(3);

beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
  account = await server.signUp();
});
afterAll(() => server.close());

const newEvent = () => subjectEvent(server, account, near);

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

it('leaves an erased person out of later photos, and stores nothing of their face', async () => {
  const event = await newEvent();
  const leaving = person();
  await event.erase((await event.shoot(leaving, 3)).id);
  for (const face of [near(leaving), near(leaving, 0.55), poor(near(leaving, 0.7))]) await event.add(face);
  expect([await event.list(), await event.find(leaving), await event.storedVectors()]).toEqual([[], null, 0]);
});

it('hides a hidden person’s odd photos, earlier or later, until they are shown again or told apart', async () => {
  const event = await newEvent();
  const shy = person();
  const odd = [near(shy, 0.54), near(shy, 0.54), near(shy, 0.54)];
  const { id } = await event.shoot(shy, 3);
  await event.add(odd[0]);
  await event.patch(id, { hidden: true });
  for (const face of [odd[1], odd[2], person()]) await event.add(face);
  const hidden = async () => (await event.list()).map((subject) => subject.hidden);
  expect(await hidden()).toEqual([true, true, true, true, false]);
  expect([await event.find(shy), await event.find(odd[0]), await event.find(odd[1])]).toEqual([null, null, null]);

  const clusterIds: [string, string] = [id, (await event.list())[2].id];
  await account.api('POST /events/:id/merge-suggestions/dismiss', { params: { id: event.id }, body: { clusterIds } });
  expect(await hidden()).toEqual([true, true, false, true, false]);
  await event.patch(id, { hidden: false });
  expect(await hidden()).toEqual(Array(5).fill(false));
});

it('shows a look-alike again once a photo has them beside the hidden person', async () => {
  const event = await newEvent();
  const shy = person();
  const sister = near(shy, 0.54);
  await event.patch((await event.shoot(shy, 3)).id, { hidden: true });
  await event.add(sister);
  expect(await event.find(sister)).toBeNull();
  await event.add(near(shy), near(sister, 0.95));
  const [, second] = await event.list();
  expect([second.hidden, await event.find(sister), await event.find(shy)]).toEqual([false, second.id, null]);
});

it('erases the subject that a person’s profile had started, and lets settling start no other', async () => {
  const event = await newEvent();
  const leaving = person();
  await event.add(inProfile(near(leaving, 0.53)));
  await event.settle();
  const { id } = await event.shoot(leaving, 3);
  expect(await event.list()).toHaveLength(2);

  await event.erase(id);
  await event.add(inProfile(near(leaving, 0.53)));
  await event.settle();
  expect([await event.list(), await event.storedVectors()]).toEqual([[], 0]);
});

it('works an erased person out again from their photos after a restart', async () => {
  const event = await newEvent();
  const portrait = async (who: Person, size: number) =>
    account.upload(event.id, await collage(900, 700, [{ input: await closeUp(who, size), left: 150, top: 60 }]), {
      name: `${who} ${size}.jpg`,
    });
  await portrait('a', 500);
  await account.analysed(event.id);
  await event.erase((await event.list())[0].id);

  await server.restart();
  await portrait('a', 560);
  const other = await portrait('b', 560);
  await account.analysed(event.id);
  await server.idle();
  const findMe = await openFindMe(server.url, account, event.id);
  expect([await findMe(await closeUp('a', 400)), await findMe(await closeUp('b', 400))]).toEqual([[], [other]]);
  expect([await event.galleries(), await event.storedVectors()]).toEqual([[[other]], 2]);
});

it('reads the faces of an earlier release again at start, and keeps names, numbers and links', async () => {
  const event = await newEvent();
  await account.upload(event.id, await collage(900, 700, [{ input: await closeUp('a', 500), left: 150, top: 60 }]));
  await account.analysed(event.id);
  await server.idle();
  const [{ id }] = await event.list();
  const link = await event.handOut(id);
  const before = await event.patch(id, { label: 'Ana' });
  const scan = () => server.context.db.updateTable('faceScans').where('eventId', '=', event.id);
  await scan().set({ version: 0, refined: false }).execute();
  const toIndex = async () =>
    (await account.api('GET /events/:id/clusters', { params: { id: event.id } })).photosToIndex;
  expect(await toIndex()).toBe(1);

  await server.restart();
  await until(async () => (await toIndex()) === 0);
  expect([await event.get(id), await link()]).toMatchObject([
    { label: 'Ana', number: 1, faces: [{ id: before.faces[0].id }] },
    id,
  ]);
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
