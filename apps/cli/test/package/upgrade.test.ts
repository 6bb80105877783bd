// The last release, checked out and run, writes a data folder and a backup. This one must open both whole.
import { execFile, spawn, spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { fakeNef } from '../../../../packages/vision/test/patches';
import { readConfig, restore } from '../../../server/src';
import { sample, sha256, signUp, startTestServer, until, watch, type Account } from '../../../server/test/support';
import { portrait, visit } from '../../../server/test/support/guests';

const RELEASE = '47c0ab6';
const ROOT = fileURLToPath(new URL('../../../../', import.meta.url));
const hasRelease = spawnSync('git', ['cat-file', '-e', RELEASE], { cwd: ROOT }).status === 0;
const scratch = mkdtempSync(join(tmpdir(), 'gallery-upgrade-'));
const [checkout, dataDir, backup] = ['release', 'data', 'backup'].map((name) => join(scratch, name));
const run = (program: string, ...args: string[]) => promisify(execFile)(program, args, { cwd: checkout });

function released(args: string[], settings = {}) {
  const env = { ...process.env, DATA_DIR: dataDir, PORT: '0', VISION_THREADS: '1', BILLING: 'local', ...settings };
  return watch(spawn(process.execPath, ['apps/cli/bin/from-source.mjs', ...args], { cwd: checkout, env }));
}

/** Links are signed anew, and a version moves on whenever a row does. */
const lasting = (value: unknown) =>
  JSON.parse(JSON.stringify(value, (key, item) => (/Url$|^url$|^version$|^storageKey$/.test(key) ? undefined : item)));

const kept = {
  email: 'ana@example.com',
  eventId: '',
  slug: '',
  subjectId: '',
  linkSlug: '',
  waitingId: '',
  halfSent: sample(5),
};
let before: Awaited<ReturnType<typeof allThatIsSeen>>;

async function allThatIsSeen(url: string, { api, photos }: Account) {
  const params = { id: kept.eventId };
  const all = (await photos(kept.eventId))
    .filter(({ id }) => id !== kept.waitingId)
    .sort((a, b) => a.id.localeCompare(b.id));
  const hashOf = async (id: string, kind: any) =>
    sha256(
      Buffer.from(await (await api('GET /photos/:id/original', { params: { id }, query: { kind } })).arrayBuffer()),
    );
  const stored = all.flatMap(({ id, files }) =>
    files.filter((file) => file.uploadState === 'uploaded').map(({ kind }) => hashOf(id, kind)),
  );
  async function shownAt(slug: string) {
    const guest = await visit(url, slug);
    const { photos } = await guest.api('GET /g/:slug/photos', { params: { slug } });
    for (const { thumbUrl, downloadUrl } of photos)
      for (const link of [thumbUrl, downloadUrl!]) await guest.bytes(link);
    return photos.map(({ id }) => id).sort();
  }
  const { clusters } = await api('GET /events/:id/clusters', { params });
  const book = await api('GET /events/:id/book', { params, query: { subjects: kept.subjectId } });
  return lasting({
    event: await api('GET /events/:id', { params }),
    photos: all,
    originals: await Promise.all(stored),
    edits: await Promise.all(all.map(({ id }) => api('GET /photos/:id/edits', { params: { id } }))),
    presets: (await api('GET /presets')).presets.filter(({ ownerId }) => ownerId),
    banner: (await api('GET /events/:id/branding', { params })).bannerText,
    named: clusters
      .filter(({ label }) => !/^Subject \d/.test(label))
      .map(({ id, label, photoIds, hidden }) => ({ id, label, hidden, photoIds: photoIds.sort() })),
    book: book.picks.photoIds,
    gallery: await shownAt(kept.slug),
    subjectLink: await shownAt(kept.linkSlug),
    found: (await (await visit(url, kept.slug)).findMe(await portrait('ann'))).photos.map(({ id }) => id).sort(),
  });
}

async function workAnEvent(owner: Account) {
  const { api } = owner;
  await api('POST /billing/purchase', { body: { provider: 'local' } });
  const event = await owner.createEvent({ name: 'Zoë’s day', timeZone: 'Europe/Berlin' });
  const params = { id: (kept.eventId = event.id) };
  const add = (name: string, bytes: Uint8Array, minute: number) =>
    owner.upload(event.id, bytes, { name, capturedAt: `2027-06-19T12:${10 + minute}:00.000Z` });
  const ann = await add('ANN_1.JPG', await portrait('ann', 1), 0);
  await add('ANN_2.JPG', await portrait('ann', 2), 1);
  const bea = await add('BEA_1.JPG', await portrait('bea', 1), 2);
  const pair = await add('DSC_1.JPG', sample(2), 3);
  await add('DSC_1.NEF', fakeNef(1, sample(2)), 3);
  const [hidden, deleted] = [await add('DSC_2.JPG', sample(4), 4), await add('DSC_3.JPG', sample(1), 5)];
  await owner.analysed(event.id);
  await owner.announce(event.id, kept.halfSent, { name: 'UNSENT.JPG' });

  await api('PATCH /events/:id/photos', { params, body: { photoIds: [ann, bea], cullState: 'kept' } });
  await api('PATCH /photos/:id', { params: { id: hidden }, body: { hidden: true } });
  await api('PATCH /photos/:id', { params: { id: deleted }, body: { deleted: true, cullState: 'rejected' } });
  await api('POST /presets', { body: { name: 'Warm', params: { temp: 20 } } });
  const { jobId } = await api('POST /edits', { body: { photoId: pair, params: { exposure: 0.5 } } });
  await until(async () => (await api('GET /jobs/:id', { params: { id: jobId } })).state === 'done');
  await api('PATCH /events/:id/branding', { params, body: { bannerText: 'By Ana' } });
  kept.slug = (await api('PATCH /events/:id', { params, body: { galleryState: 'published' } })).shareSlug;

  const { clusters } = await api('GET /events/:id/clusters', { params });
  const of = (photoId: string) => ({
    ...params,
    clusterId: clusters.find(({ photoIds }) => photoIds.includes(photoId))!.id,
  });
  await api('PATCH /events/:id/clusters/:clusterId', { params: of(ann), body: { label: 'Ann' } });
  await api('PATCH /events/:id/clusters/:clusterId', { params: of(bea), body: { label: 'Bea', hidden: true } });
  kept.subjectId = of(ann).clusterId;
  kept.linkSlug = (await api('PUT /events/:id/clusters/:clusterId/link', { params: of(ann) })).url!.split('/').at(-1)!;
  await api('PATCH /events/:id/book/picks', { params, body: { subjectIds: [kept.subjectId], add: [ann] } });
}

beforeAll(async () => {
  if (!hasRelease) return;
  mkdirSync(checkout);
  await run('git', '-C', ROOT, 'archive', '--output', join(scratch, 'release.tar'), RELEASE);
  await run('tar', '-xf', join(scratch, 'release.tar'));
  await run(process.execPath, 'scripts/run.mjs');

  async function withRelease(settings: object, work: (url: string, owner: Account) => Promise<void>) {
    const server = released(['serve'], settings);
    try {
      const url = (await server.printed(/ready at (\S+)\n/))[1];
      await work(url, await signUp(url, kept.email));
    } finally {
      await server.stop();
    }
  }
  await withRelease({}, async (url, owner) => {
    await workAnEvent(owner);
    before = await allThatIsSeen(url, owner);
  });
  // A shot whose jobs have not run yet.
  await withRelease({ RUN_JOBS: 'false' }, async (_, owner) => {
    kept.waitingId = await owner.upload((await owner.createEvent()).id, sample(6));
  });
  expect(await released(['backup', backup]).exited).toMatchObject({ code: 0 });
}, 900_000);
afterAll(() => rmSync(scratch, { recursive: true }));

test.for(['data folder', 'backup'])(
  "the last release's %s opens whole",
  { timeout: 400_000 },
  async (kind, { skip }) => {
    skip(!hasRelease, `this clone's history lacks ${RELEASE}`);
    const DATA_DIR = kind === 'backup' ? join(scratch, 'restored') : dataDir;
    if (kind === 'backup') await restore(readConfig({ DATA_DIR }), backup, () => {});
    const server = await startTestServer({ DATA_DIR });
    onTestFinished(() => server.close());
    const owner = await server.signUp(kept.email);
    expect(before).toMatchObject({ named: { length: 2 }, originals: { length: 7 }, book: { length: 1 } });
    expect(before.found.length).toBeGreaterThan(0);

    // At once, and again when the background has redone what it would.
    expect(await allThatIsSeen(server.url, owner)).toMatchObject(before);
    await server.idle();
    expect(await allThatIsSeen(server.url, owner)).toMatchObject(before);

    expect(await owner.api('GET /photos/:id', { params: { id: kept.waitingId } })).toMatchObject({ analysis: 'done' });
    await owner.upload(kept.eventId, kept.halfSent, { name: 'UNSENT.JPG' });
    expect(await owner.analysed(kept.eventId)).toHaveLength(before.photos.length);
  },
);
