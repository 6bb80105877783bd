import { decodeImage, toSharp } from '@gallery/vision';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { defocused, pushed, shifted, toJpeg } from '../../../packages/vision/test/support/derive';
import { sample, startTestServer, until, type Account, type TestServer } from './support';
import { runCulling } from './support/culling';
import { clonePhoto } from './support/guests';

let server: TestServer;
let account: Account;
let files: Record<'sharp' | 'soft' | 'softer' | 'blurred' | 'dark' | 'other', Buffer>;

beforeAll(async () => {
  server = await startTestServer();
  account = await server.signUp();
  const image = await decodeImage(sample(6), { maxEdge: 900 });
  files = {
    sharp: await toJpeg(await shifted(image, 0.5, 0.5)),
    soft: await toJpeg(await defocused(await shifted(image, 0.2, 0.7), 0.001)),
    softer: await toJpeg(await defocused(await shifted(image, 0.8, 0.3), 0.0015)),
    blurred: await toJpeg(await defocused(await shifted(image, 0.5, 0.4), 0.006)),
    dark: await toJpeg(pushed(image, -3.5)),
    other: await toJpeg(await decodeImage(sample(3), { maxEdge: 900 })),
  };
});
afterAll(() => server.close());

const at = (seconds: number) => new Date(Date.UTC(2027, 5, 19, 14) + seconds * 1000).toISOString();

async function shoot(patch: object = {}) {
  const { id } = await account.createEvent();
  const params = { id };
  await account.api('PATCH /events/:id', { params, body: patch });
  const ids: Record<string, string> = {};
  return {
    id,
    params,
    ids,
    async add(name: keyof typeof files, seconds: number) {
      ids[name] = await account.upload(id, files[name], { name: `${name}.jpg`, capturedAt: at(seconds) });
    },
    change: (name: string, body: object) => account.api('PATCH /photos/:id', { params: { id: ids[name] }, body }),
    pick: (name: string) => account.api('POST /photos/:id/pick', { params: { id: ids[name] } }),
    async verdicts() {
      const photos = (await account.analysed(id)).filter((photo) => !photo.deleted);
      return Object.fromEntries(photos.map((p) => [p.cameraFileName.split('.')[0], p.cullReason ?? p.cullState]));
    },
  };
}

describe('bursts', () => {
  test('a later and better frame takes over, and deleting the winner promotes the next', async () => {
    const event = await shoot();
    await event.add('softer', 0);
    await event.add('soft', 1);
    expect(await event.verdicts()).toEqual({ softer: 'duplicate', soft: 'kept' });
    await event.add('sharp', 2);
    await event.add('blurred', 2.5);
    await event.add('other', 2.7);
    const rest = { softer: 'duplicate', blurred: 'blur', other: 'kept' };
    expect(await event.verdicts()).toEqual({ ...rest, soft: 'duplicate', sharp: 'kept' });

    await event.change('sharp', { deleted: true });
    expect(await event.verdicts()).toEqual({ ...rest, soft: 'kept' });
    await event.change('sharp', { deleted: false });
    expect(await event.verdicts()).toEqual({ ...rest, soft: 'duplicate', sharp: 'kept' });
    await event.change('sharp', { cullState: 'rejected' });
    expect(await event.verdicts()).toEqual({ ...rest, soft: 'kept', sharp: 'rejected' });
  });

  test('a pick stands for its burst until another replaces it or it is cleared', async () => {
    const event = await shoot();
    for (const [seconds, name] of (['sharp', 'soft', 'softer'] as const).entries()) await event.add(name, seconds);
    await event.verdicts();

    const { burst } = await event.pick('soft');
    expect(burst.map((frame) => frame.cullState)).toEqual(['rejected', 'kept', 'rejected']);
    await event.pick('softer');
    await runCulling(account, event.id, 'low');
    expect(await event.verdicts()).toEqual({ sharp: 'duplicate', soft: 'duplicate', softer: 'kept' });

    await event.change('softer', { cullState: 'pending' });
    expect(await event.verdicts()).toEqual({ sharp: 'kept', soft: 'duplicate', softer: 'duplicate' });
    await event.change('softer', { cullState: 'kept' });
    expect(await event.verdicts()).toEqual({ sharp: 'kept', soft: 'duplicate', softer: 'kept' });

    await event.change('soft', { deleted: true });
    await expect(event.pick('soft')).rejects.toMatchObject({ status: 409 });
  });

  test('undoing the rejection of a pick restores the pick, and a rejection outlasts the next pick', async () => {
    const event = await shoot();
    for (const [seconds, name] of (['sharp', 'soft', 'softer'] as const).entries()) await event.add(name, seconds);
    await event.verdicts();
    await event.pick('soft');
    await event.change('soft', { cullState: 'rejected' });
    expect(await event.verdicts()).toEqual({ sharp: 'kept', soft: 'rejected', softer: 'duplicate' });
    await event.change('soft', { cullState: 'kept' });
    expect(await event.verdicts()).toEqual({ sharp: 'duplicate', soft: 'kept', softer: 'duplicate' });

    expect((await event.pick('softer')).burst.map(({ picked }) => picked)).toEqual([false, false, true]);
    await event.change('softer', { cullState: 'rejected' });
    await event.pick('soft');
    expect(await event.verdicts()).toEqual({ sharp: 'duplicate', soft: 'kept', softer: 'rejected' });
  });

  test('two cameras that shoot the same moment each keep their frame', async () => {
    const event = await shoot();
    const image = await decodeImage(files.sharp);
    for (const BodySerialNumber of ['1', '2']) {
      const exif = { IFD0: { Make: 'Canon', Model: 'R6' }, IFD2: { BodySerialNumber } };
      const bytes = await toSharp(image).withExif(exif).jpeg().toBuffer();
      await account.upload(event.id, bytes, { name: `${BodySerialNumber}.jpg`, capturedAt: at(0) });
    }
    expect(await event.verdicts()).toEqual({ 1: 'kept', 2: 'kept' });
  });
});

describe('runs', () => {
  test('with culling on arrival off, photos wait for a run, which covers those still being analysed', async () => {
    const event = await shoot({ autoCull: false, faceMatching: false });
    await event.add('sharp', 0);
    expect(await event.verdicts()).toEqual({ sharp: 'pending' });
    await event.add('blurred', 10);
    await event.add('dark', 20);
    const broken = await account.upload(event.id, files.other.subarray(0, 700), { name: 'broken.jpg' });

    const job = await runCulling(account, event.id, 'medium', 'unculled');
    expect(job).toMatchObject({ total: 4, done: 4, failures: [{ photoId: broken }] });
    expect(await account.api('GET /events/:id/culling', event)).toMatchObject({
      kept: 1,
      rejected: 2,
      reasons: { blink: 0, blur: 1, exposure: 1, duplicate: 0 },
      unculled: 0,
      unreadable: 1,
      run: null,
    });
    await event.add('other', 30);
    expect((await event.verdicts()).other).toBe('pending');
  });

  test('an override survives every run, and clearing it brings the verdict back', async () => {
    const event = await shoot();
    await event.add('blurred', 0);
    await event.change('blurred', { cullState: 'kept' });
    await runCulling(account, event.id, 'high');
    expect(await event.verdicts()).toEqual({ blurred: 'kept' });
    expect(await account.api('GET /events/:id', event)).toMatchObject({ sensitivity: 'high' });

    expect(await event.change('blurred', { cullState: 'pending' })).toMatchObject({ cullReason: 'blur' });
    const verdict = await account.api('GET /photos/:id/verdict', { params: { id: event.ids.blurred } });
    expect(verdict).toMatchObject({ sensitivity: 'high', burst: [] });
    expect(verdict.evidence!.faces.length).toBeGreaterThan(0);
  });

  test('a run on an empty event ends at once, and an unknown sensitivity is refused', async () => {
    const event = await shoot();
    expect(await runCulling(account, event.id, 'low')).toMatchObject({ total: 0, done: 0 });
    await expect(runCulling(account, event.id, 'extreme' as any)).rejects.toMatchObject({ status: 400 });
  });

  test('progress reaches the stream', async () => {
    const event = await shoot();
    await event.add('other', 0);
    const heard: object[] = [];
    const stop = server.context.bus.subscribe(
      event.id,
      (notice) => notice.type === 'cull.progress' && heard.push(notice),
    );
    await runCulling(account, event.id, 'high');
    await until(() => heard.some((notice: any) => notice.done === 1));
    stop();
    expect(heard.at(-1)).toMatchObject({ done: 1, total: 1 });
  });
});

test("a change to very many photos reaches them all, and lets go of the event's lock between steps", async () => {
  const { db } = server.context;
  const params = { id: (await account.createEvent()).id };
  const first = await account.upload(params.id, files.other);
  await account.analysed(params.id);
  await clonePhoto(db, first, 600);
  await sql`update photos set camera_id = 'body' where event_id = ${params.id}`.execute(db);
  const transactions = async () =>
    (await sql`select distinct xmin::text from photos where event_id = ${params.id}`.execute(db)).rows.length;

  const photoIds = (await account.photos(params.id)).map(({ id }) => id);
  const body = { photoIds: [...photoIds, photoIds[0]!], hidden: true };
  const { photos } = await account.api('PATCH /events/:id/photos', { params, body });
  expect(photos.filter(({ hidden }) => hidden)).toHaveLength(601);
  expect(await transactions()).toBeGreaterThan(1);

  await account.api('PUT /events/:id/clock-offset', { params, body: { cameraId: 'body', offsetMs: 60_000 } });
  const shotAt = Date.parse(photos.find(({ id }) => id === first)!.capturedAt);
  const times = (await account.photos(params.id)).map(({ capturedAt }) => Date.parse(capturedAt));
  expect(new Set(times)).toEqual(new Set([shotAt + 60_000]));
  expect(await transactions()).toBeGreaterThan(1);

  const batch = { params: { contrast: 10 }, scope: 'all' } as const;
  const job = { id: (await account.api('POST /events/:id/batch', { params, body: batch })).jobId };
  expect(await account.api('GET /jobs/:id', { params: job })).toMatchObject({ state: 'running', total: 601 });
  const steps = await sql`select distinct created_at from edits where job_id = ${job.id}`.execute(db);
  expect(steps.rows).toHaveLength(2);
  await account.api('POST /jobs/:id/stop', { params: job });
});
