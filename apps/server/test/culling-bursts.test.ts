import { CULL_THRESHOLDS, SENSITIVITIES } from '@gallery/contract';
import { groupBursts, MAX_BURST_FRAMES } from '@gallery/vision';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sceneSignature } from '../../../packages/vision/test/support/scenes';
import { storeSoftness } from '../src/features/culling/focus';
import { shelveAssessment, storeAssessment } from '../src/features/culling/service';
import { inEvent } from '../src/features/events/repository';
import { startTestServer, type Account, type TestServer } from './support';
import { runCulling, storeShots, type AssessedShot } from './support/culling';

let server: TestServer;
let account: Account;
let signatures: Uint8Array[];

beforeAll(async () => {
  server = await startTestServer({ RATE_LIMIT_SCALE: '100' });
  account = await server.signUp();
  signatures = await Promise.all([1, 2].map(sceneSignature));
});
afterAll(() => server.close());

const shot = (index: number, time: number, scene = 0, blur = 0.1): AssessedShot => ({
  name: `IMG_${String(index).padStart(4, '0')}.JPG`,
  time,
  signature: signatures[scene],
  scores: { blink: 0, blur, exposure: 0 },
});

async function stored(shots: AssessedShot[]) {
  const { id } = await account.createEvent();
  return { id, photoIds: await storeShots(server.context.db, id, shots) };
}

/** By file name, so that two events can be compared. */
async function outcome(eventId: string) {
  const photos = await account.photos(eventId);
  const nameOf = (id: string | null) => photos.find((photo) => photo.id === id)?.cameraFileName ?? null;
  return Object.fromEntries(
    photos.map((photo) => [photo.cameraFileName, [photo.cullReason ?? photo.cullState, nameOf(photo.burstId)]]),
  );
}

test('any order of arrival gives the bursts and verdicts of capture order', async () => {
  const frame = fc.record({
    gap: fc.constantFrom(0, 500, 1000, 2000, 3000, 3001),
    scene: fc.constantFrom(0, 0, 0, 1),
    blur: fc.constantFrom(0.1, 0.2, 0.5, 0.9),
    arrival: fc.nat(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(frame, { minLength: 6, maxLength: 12 }), async (frames) => {
      let time = 0;
      const shots = frames.map(({ gap, scene, blur, arrival }, at) => ({
        ...shot(at, (time += gap), scene, blur),
        arrival,
      }));
      const shuffled = await outcome((await stored(shots.toSorted((a, b) => a.arrival - b.arrival))).id);
      expect(shuffled).toEqual(await outcome((await stored(shots)).id));
      for (const { id, leadId } of groupBursts(shots.map((one) => ({ ...one, id: one.name, leadId: '' })))) {
        expect(shuffled[id][1] ?? id).toBe(leadId);
      }
    }),
    { seed: 4, numRuns: 12 },
  );
});

test('an early frame that arrives last shifts every burst of a long sequence', async () => {
  const shots = Array.from({ length: 12 }, (_, at) => shot(at, at * 2000));
  const result = await outcome((await stored([...shots.slice(1), shots[0]])).id);
  expect(shots.map(({ name }) => result[name][1])).toEqual(shots.map((_, at) => shots[at - (at % 2)].name));
});

test('a frame that is analysed again leaves its old burst', async () => {
  const { id, photoIds } = await stored([shot(0, 0), shot(1, 1000), shot(2, 2000)]);
  const { scores, signature } = shot(0, 0, 1);
  await inEvent(server.context.db, id, (tx, event) =>
    storeAssessment(tx, event, photoIds[0], {
      version: 1,
      scores,
      signature,
      evidence: { faces: [], exposure: 'dark' },
    }),
  );
  expect(await outcome(id)).toEqual({
    'IMG_0000.JPG': ['kept', null],
    'IMG_0001.JPG': ['kept', 'IMG_0001.JPG'],
    'IMG_0002.JPG': ['duplicate', 'IMG_0001.JPG'],
  });
});

test('a newer analysis changes no verdict until a re-run asks for it', async () => {
  const { id, photoIds } = await stored([shot(0, 0)]);
  const newer = { ...shot(0, 0, 0, 0.9), version: 99, evidence: { faces: [], exposure: 'dark' as const } };
  await inEvent(server.context.db, id, (tx, event) => shelveAssessment(tx, event, photoIds[0], newer));
  await storeShots(server.context.db, id, [shot(1, 1000, 0, 0.2)]);
  expect((await outcome(id))['IMG_0000.JPG'][0]).toBe('kept');
  await runCulling(account, id, 'medium');
  expect((await outcome(id))['IMG_0000.JPG'][0]).toBe('blur');
});

test.each([
  ['draft', ['duplicate', 'kept', 'blur']],
  ['published', ['kept', 'kept', 'kept']],
] as const)('missed focus in a %s gallery never takes a photo from guests', async (galleryState, expected) => {
  const { id, photoIds } = await stored([shot(0, 0), shot(1, 1000, 0, 0.15), shot(2, 10_000)]);
  await runCulling(account, id, 'high');
  await account.api('PATCH /events/:id', { params: { id }, body: { galleryState } });
  for (const [at, softness] of [2.4, 1.8, 8].entries()) {
    await inEvent(server.context.db, id, (tx, event) => storeSoftness(tx, event, photoIds[at], softness));
  }
  const verdicts = async () =>
    Object.entries(await outcome(id))
      .sort()
      .map(([, [verdict]]) => verdict);
  expect(await verdicts()).toEqual(expected);
  await runCulling(account, id, 'high');
  expect(await verdicts()).toEqual(['duplicate', 'kept', 'blur']);
});

test.each(['medium', 'high'] as const)(
  'on %s, guests get one frame of a burst that is soft throughout',
  async (level) => {
    const { id, photoIds } = await stored([0, 1, 2, 3].map((at) => shot(at, at * 200, 0, 0.1 + at / 100)));
    await runCulling(account, id, level);
    await account.api('PATCH /events/:id', { params: { id }, body: { galleryState: 'published' } });
    for (const [at, photoId] of photoIds.entries()) {
      await inEvent(server.context.db, id, (tx, event) => storeSoftness(tx, event, photoId, 4 - at / 100));
    }
    expect(await account.api('GET /events/:id/culling', { params: { id } })).toMatchObject({ kept: 1 });
  },
);

test('more frames at one time than a burst can hold make a second burst', async () => {
  const { id } = await stored(Array.from({ length: MAX_BURST_FRAMES + 2 }, (_, at) => shot(at, 0)));
  expect(await account.api('GET /events/:id/culling', { params: { id } })).toMatchObject({ kept: 2 });
});

test("each level's preview is what its run leaves, and a score at the threshold is kept", async () => {
  const blurs = [0.1, CULL_THRESHOLDS.high, 0.5, CULL_THRESHOLDS.medium, 0.7, 0.9];
  const { id } = await stored([...blurs.map((blur, at) => shot(at, at * 10_000, 0, blur)), shot(9, 1000, 0, 0.2)]);
  const summary = () => account.api('GET /events/:id/culling', { params: { id } });
  const { levels } = await summary();
  expect(SENSITIVITIES.map((level) => levels[level].kept)).toEqual([5, 4, 2]);
  for (const level of SENSITIVITIES) {
    await runCulling(account, id, level);
    expect(await summary()).toMatchObject(levels[level]);
  }
});

test('a run on the unculled leaves the others at the level that decided them', async () => {
  const { id } = await stored([shot(0, 0, 0, 0.5)]);
  await account.api('PATCH /events/:id', { params: { id }, body: { autoCull: false } });
  await storeShots(server.context.db, id, [shot(1, 10_000, 0, 0.5)]);
  expect(await runCulling(account, id, 'high', 'unculled')).toMatchObject({ total: 1 });
  expect(await outcome(id)).toEqual({ 'IMG_0000.JPG': ['kept', null], 'IMG_0001.JPG': ['blur', null] });
});

test('overrides made while runs are under way stand', async () => {
  const { id, photoIds } = await stored(Array.from({ length: 10 }, (_, at) => shot(at, at * 10_000, 0, 0.5)));
  await Promise.all(
    photoIds.flatMap((photoId, at) => [
      runCulling(account, id, at % 2 ? 'high' : 'low'),
      account.api('PATCH /photos/:id', { params: { id: photoId }, body: { cullState: at % 2 ? 'kept' : 'rejected' } }),
    ]),
  );
  expect(await account.api('GET /events/:id/culling', { params: { id } })).toMatchObject({
    overrides: { kept: 5, rejected: 5 },
    reasons: { blur: 0 },
    run: null,
  });
});
