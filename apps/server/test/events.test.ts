import { afterAll, beforeAll, expect, test } from 'vitest';
import { sample, startTestServer, type Account, type TestServer } from './support';

let server: TestServer;
let owner: Account;
beforeAll(async () => {
  server = await startTestServer({ DATABASE_URL: process.env.TEST_DATABASE_URL ? undefined! : '' });
  owner = await server.signUp();
});
afterAll(() => server.close());

test('smoke', async () => {
  const event = await owner.createEvent();
  await owner.upload(event.id, sample(1));
  console.log(await owner.analysed(event.id), await owner.api('GET /events'), await server.storedKeys());
  expect((await fetch(server.url + '/openapi.json')).status).toBe(200);
  await owner.api('DELETE /events/:id', { params: { id: event.id } });
  await server.idle();
  expect(await server.storedKeys()).toEqual([]);
});
