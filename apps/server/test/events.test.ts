import { routes } from '@gallery/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sample, startTestServer, type Account, type TestServer } from './support';

const METRICS_TOKEN = 'a token for the scraper'.replaceAll(' ', '-');
let server: TestServer;
let owner: Account;

beforeAll(async () => {
  server = await startTestServer({ METRICS_TOKEN });
  owner = await server.signUp();
});
afterAll(() => server.close());

test.each(['2027-06-09', '2027/6/9', ' 2027.06.09 '])('the date %j is read as typed', async (date) => {
  expect(await owner.createEvent({ name: '  Smith Wedding ', date })).toMatchObject({
    name: 'Smith Wedding',
    date: '2027-06-09',
    sensitivity: 'medium',
    galleryState: 'draft',
    photoCount: 0,
  });
});

test.each([
  [{ date: '06/09/2027' }, /year-month-day/],
  [{ date: '2027-02-30' }, /year-month-day/],
  [{ name: ' ' }, /name is required/],
  [{ name: 'x'.repeat(81) }, /at most 80/],
  [{ timeZone: 'Mars/Olympus' }, /time zone/],
])('%j is refused with its cause', async (fields, message) => {
  await expect(owner.createEvent(fields)).rejects.toMatchObject({
    status: 400,
    message: expect.stringMatching(message),
  });
});

test("a gallery's password is stored hashed and never returned", async () => {
  const { id } = await owner.createEvent();
  const event = await owner.api('PATCH /events/:id', { params: { id }, body: { password: 'open sesame' } });
  expect(event.hasPassword).toBe(true);
  expect(JSON.stringify(event)).not.toMatch(/argon2|sesame/);
  const row = await server.context.db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
  expect(row!.passwordHash).toMatch(/^\$argon2id\$/);
});

test('an event shows its cover and count, and deleting it removes its files and ends its links', async () => {
  const { id } = await owner.createEvent();
  const photoId = await owner.upload(id, sample(2));
  await owner.analysed(id);
  await owner.api('PATCH /photos/:id', { params: { id: photoId }, body: { cullState: 'kept' } });
  const { coverUrl, photoCount } = await owner.api('GET /events/:id', { params: { id } });
  expect(photoCount).toBe(1);
  expect((await fetch(server.url + coverUrl)).headers.get('content-type')).toBe('image/jpeg');
  expect((await fetch(server.url + coverUrl!.replace('thumbs', 'previews'))).status).toBe(403);

  await owner.api('DELETE /events/:id', { params: { id } });
  await server.idle();
  expect(await server.storedKeys(`events/${id}/`)).toEqual([]);
  expect((await fetch(server.url + coverUrl)).status).toBe(404);
});

test('the OpenAPI document has every route of the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const missing = Object.keys(routes).filter((name) => {
    const [method, path] = name.split(' ');
    return !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
  });
  expect(missing).toEqual([]);
});

test("metrics need the operator's token", async () => {
  const scrape = (token: string) => fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${token}` } });
  expect((await scrape(owner.token)).status).toBe(404);
  const text = await (await scrape(METRICS_TOKEN)).text();
  expect(text).toContain('gallery_queue_depth{job="analyse-photo"} 0');
  expect(text).toContain('gallery_upload_to_verdict_seconds_count 1');
});
