import { request } from 'node:http';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { deleteAccount } from '../src/features/accounts/deletion';
import { sample, startTestServer, tinyJpeg, unique, until, type TestServer } from './support';
import { accountTables, allRows, furnish } from './support/furnish';

let server: TestServer;
let untouched: Awaited<ReturnType<typeof everything>>;

const everything = async () => ({ rows: await allRows(server), files: await server.storedKeys() });
const statusOf = async (path: string, token?: string) =>
  (await fetch(new URL(path, server.url), { headers: token ? { authorization: `Bearer ${token}` } : {} })).status;

/** The server holds the bystander's rows and files exactly as they were, and nothing else. */
async function expectNothingLeft() {
  await server.idle();
  expect(await everything()).toEqual(untouched);
  const { rows } = await sql`select data from pgboss.job where data::text ilike '%leaver%'`.execute(server.context.db);
  expect(rows).toEqual([]);
  await expect.poll(async () => await readdir(`${server.dataDir}/scratch/0/files`)).toEqual([]);
}

beforeAll(async () => {
  server = await startTestServer({ DATABASE_URL: '' });
  await furnish(server, 'bystander');
  untouched = await everything();
});
afterAll(() => server.close());

test('every table goes with its account, by a key that is never null', async () => {
  const { rows } = await sql<{ name: string }>`
    with recursive owned (id) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint
      join owned on confrelid = owned.id
      join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where confdeltype = 'c' and attnotnull)
    select id::regclass::text as name from owned`.execute(server.context.db);
  expect(rows.map(({ name }) => name).sort()).toEqual(await accountTables(server));
});

test('deleting an account ends its sessions and links at once, and leaves no row and no file', async () => {
  const { account, slug, guestToken, links } = await furnish(server, 'leaver');
  const { email, password } = account;
  const otherDevice = await server.api('POST /auth/email', { body: { email, password } });
  const statuses = () =>
    Promise.all([
      statusOf('/me', otherDevice.token),
      statusOf(`/g/${slug}/photos`, guestToken),
      ...links.map((link) => statusOf(link)),
    ]);
  expect(new Set(await statuses())).toEqual(new Set([200]));

  await account.api('DELETE /me');
  const [me, gallery, guestImage] = await statuses();
  expect({ me, gallery, guestImage }).toEqual({ me: 401, gallery: 404, guestImage: 404 });
  await expect(
    server.api('POST /auth/refresh', { body: { refreshToken: otherDevice.refreshToken } }),
  ).rejects.toMatchObject({ status: 401 });
  await expectNothingLeft();
  expect(await Promise.all(links.map((link) => statusOf(link)))).toEqual(links.map(() => 404));

  const again = await server.signUp(email);
  expect(await again.api('GET /events')).toEqual({ events: [] });
  expect(again.user).toMatchObject({ plan: 'free', storageBytes: 0 });
  await again.api('DELETE /me');
});

test('nothing is left by a deletion that comes during uploads, analysis and a batch', async () => {
  const account = await server.signUp('leaver@example.com');
  const { id } = await account.createEvent({ name: 'leaver', sensitivity: 'low' });
  for (let n = 0; n < 25; n++) await account.upload(id, await tinyJpeg(), { name: `IMG_${n}.JPG` });
  await account.analysed(id);

  const halfSent = unique(sample(2));
  const { uploadUrl } = await account.announce(id, halfSent, { name: 'HALF.JPG' });
  const put = request(new URL(uploadUrl!, server.url), {
    method: 'PUT',
    headers: { 'content-length': halfSent.length },
  });
  const answered = once(put, 'response');
  put.write(halfSent.subarray(0, 1000));

  const { jobId } = await account.api('POST /events/:id/batch', {
    params: { id },
    body: { params: { exposure: 1 }, scope: 'all' },
  });
  const uploads = Promise.allSettled(
    [3, 4, 5].map((n) => account.upload(id, unique(sample(n)), { name: `LATE_${n}.JPG` })),
  );
  const job = await until(
    async () => {
      const progress = await account.api('GET /jobs/:id', { params: { id: jobId } });
      return progress.done > 0 && progress;
    },
    undefined,
    1,
  );
  expect(job).toMatchObject({ state: 'running' });

  await account.api('DELETE /me');
  put.end(halfSent.subarray(1000));
  expect((await answered)[0].resume().statusCode).toBe(404);
  await uploads;
  await expectNothingLeft();
});

test('files go after a restart when the server stopped before it could remove them', async () => {
  const account = await server.signUp();
  const { id } = await account.createEvent();
  await account.upload(id, await tinyJpeg());
  await account.analysed(id);

  await server.context.jobs.stop();
  await deleteAccount(server.context, account.user.id);
  expect(await server.storedKeys(`events/${id}/`)).not.toEqual([]);
  await server.restart();
  await expectNothingLeft();
});

test('deleting an event leaves only what belongs to the account itself', async () => {
  const { account, ids } = await furnish(server, 'leaver');
  await account.api('DELETE /events/:id', { params: { id: ids.eventId } });
  await server.idle();
  const { rows, files } = await everything();
  const tables = rows.filter((row) => !untouched.rows.includes(row)).map((row) => row.split(':')[0]);
  expect(tables).toEqual(['feedback', 'presets', 'sessions', 'users']);
  expect(files.filter((key) => !untouched.files.includes(key))).toEqual([
    expect.stringMatching(/^users\/.*\/feedback\//),
  ]);
});
