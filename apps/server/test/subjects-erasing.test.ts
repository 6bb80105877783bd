// The three ways in which face data is erased, on derived embeddings.
import { afterAll, beforeAll, expect, it } from 'vitest';
import { expireFaceData } from '../src/features/subjects/retention';
import { poor, seededFaces } from './derived-faces';
import { subjectEvent } from './subject-event';
import { type Account, startTestServer, type TestServer, tinyJpeg } from './support';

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
