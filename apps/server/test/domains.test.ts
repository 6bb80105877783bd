import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import dns from 'dns-packet';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { checkDomainsJob } from '../src/features/domains/routes';
import { startTestServer, type TestServer } from './support';
import { addKeptPhoto, portrait, publishPhotos } from './support/guests';

const NXDOMAIN = 3;
const SERVFAIL = 2;
const records = new Map<string, string>();
const nameServer = createSocket('udp4', (message, { port, address }) => {
  const { id, questions } = dns.decode(message);
  const { name } = questions[0];
  const data = records.get(name.toLowerCase());
  const flags = data === 'broken' ? SERVFAIL : data ? 0 : NXDOMAIN;
  const answers = flags ? [] : [{ type: 'CNAME', name, data }];
  nameServer.send(dns.encode({ type: 'response', id, flags, questions, answers }), port, address);
});

let server: TestServer;
beforeAll(async () => {
  await once(nameServer.bind(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    PUBLIC_URL: 'https://gallery.test',
    SIGNUP: 'open',
    DNS_SERVERS: `127.0.0.1:${nameServer.address().port}`,
  });
});
afterAll(async () => {
  await server.close();
  nameServer.close();
});

async function studio() {
  const owner = await server.signUp();
  await server.admin('plan', owner.email, 'premium');
  const gallery = await publishPhotos(owner, []);
  const { params } = gallery;
  const claim = (hostname: string) => owner.api('PUT /events/:id/domain', { params, body: { hostname } });
  const check = () => owner.api('POST /events/:id/domain/check', { params });
  return {
    ...gallery,
    owner,
    claim,
    check,
    state: async () => (await owner.api('GET /events/:id/branding', { params })).domainState,
    shareUrl: async () => (await owner.api('GET /events/:id', { params })).shareUrl,
    async verify(hostname: string) {
      records.set(hostname, (await claim(hostname)).domainTarget!);
      expect((await check()).domainState).toBe('verified');
    },
  };
}

/** Goes to the test's own server, under another name. */
async function ask(host: string, path: string) {
  const [response] = (await once(get(server.url + path, { headers: { host } }), 'response')) as [IncomingMessage];
  response.resume();
  return response.headers.location ?? response.statusCode;
}
const caddyAsks = async (domain: string) => (await fetch(`${server.url}/domains/ask?domain=${domain}`)).status;

async function runHourlyCheck() {
  await server.context.jobs.send(server.context.db, checkDomainsJob, {});
  await server.idle();
}

it('takes a name as it is typed, and verifies it once the record is there', async () => {
  const { claim, check, state, shareUrl, slug } = await studio();
  const claimed = await claim(' https://Photos.One.test./gallery ');
  expect(claimed).toMatchObject({ customDomain: 'photos.one.test', domainState: 'pending' });
  expect(claimed.domainTarget).toMatch(/^[0-9a-f]{20}\.gallery\.test$/);
  expect(await caddyAsks('photos.one.test')).toBe(404);
  expect(await shareUrl()).toBe(`https://gallery.test/g/${slug}`);

  records.set('photos.one.test', 'gallery.test');
  expect(await check()).toMatchObject({
    domainState: 'pending',
    domainProblem: 'The record points at gallery.test instead.',
  });
  records.set('photos.one.test', claimed.domainTarget!.toUpperCase());
  await runHourlyCheck();
  expect(await state()).toBe('verified');
  expect(await caddyAsks('Photos.One.test')).toBe(200);
  expect(await shareUrl()).toBe(`https://photos.one.test/g/${slug}`);

  records.set('photos.one.test', 'broken');
  expect(await check()).toMatchObject({ domainState: 'verified', domainProblem: 'DNS did not answer.' });
  await expect(claim('www.gallery.test')).rejects.toMatchObject({ status: 400 });
});

it.each(['studio.com', 'https://Studio.co.uk/', 'photos.localhost'])(
  'refuses %s, which can hold no record',
  async (name) => {
    await expect((await studio()).claim(name)).rejects.toMatchObject({ status: 400 });
  },
);

it('gives up after 72 hours, and starts again on "check now"', async () => {
  const { claim, check, state, params } = await studio();
  await claim('photos.two.test');
  const domains = server.context.db.selectFrom('domains').selectAll().where('eventId', '=', params.id);
  expect(((await domains.executeTakeFirstOrThrow()).checkUntil.getTime() - Date.now()) / 3600_000).toBeCloseTo(72, 0);
  expect(checkDomainsJob.schedule).toBe('0 * * * *');
  await runHourlyCheck();
  expect(await state()).toBe('pending');

  await server.context.db
    .updateTable('domains')
    .set({ checkUntil: new Date() })
    .where('eventId', '=', params.id)
    .execute();
  await runHourlyCheck();
  expect(await state()).toBe('failed');
  expect((await check()).domainState).toBe('pending');
});

it('gives a name to the one account that its record names', async () => {
  const [early, rightful] = [await studio(), await studio()];
  const { domainTarget: earlyTarget } = await early.claim('photos.three.test');
  await rightful.verify('photos.three.test');
  await runHourlyCheck();
  expect(await early.state()).toBe('pending');
  await expect(early.claim('PHOTOS.three.test')).rejects.toMatchObject({ status: 409 });
  const { id } = await rightful.owner.createEvent();
  const second = rightful.owner.api('PUT /events/:id/domain', {
    params: { id },
    body: { hostname: 'photos.three.test' },
  });
  await expect(second).rejects.toMatchObject({ status: 409, message: expect.stringContaining('Smith Wedding') });

  records.set('photos.three.test', earlyTarget!);
  expect((await early.check()).domainState).toBe('verified');
  expect(await rightful.state()).toBe('failed');
  expect(await ask('photos.three.test', `/g/${early.slug}/entry`)).toBe(200);
  expect(await ask('photos.three.test', `/g/${rightful.slug}/entry`)).toBe(404);
});

it('serves one gallery and nothing else on a verified host, until Premium lapses', async () => {
  const { verify, slug, owner, params, shareUrl } = await studio();
  const other = await publishPhotos(owner, []);
  const host = 'photos.four.test';
  await verify(host);

  expect(await ask('Photos.Four.test.:443', `/g/${slug}/entry`)).toBe(200);
  const foreign = [
    `/g/${other.slug}/entry`,
    `/%67/${other.slug}/entry`,
    '/health',
    '/events',
    '/openapi.json',
    '/app',
    '/app/',
    '/app/sign-in',
  ];
  for (const path of foreign) expect(await ask('Photos.Four.test.', path), path).toBe(404);
  expect(await ask('gallery.test', `/g/${other.slug}/entry`)).toBe(200);

  await server.admin('plan', owner.email, 'free');
  expect(await shareUrl()).toBe(`https://gallery.test/g/${slug}`);
  expect(await ask(host, `/g/${slug}`)).toBe(`https://gallery.test/g/${slug}`);
  expect(await ask(host, `/g/${slug}/entry`)).toBe(404);

  await owner.api('PATCH /events/:id', { params, body: { galleryState: 'draft' } });
  expect(await ask(host, `/g/${slug}`)).toBeTypeOf('number');
  await owner.api('DELETE /events/:id/domain', { params });
  expect(await caddyAsks(host)).toBe(404);
});

it('gives nothing away at the bare address, so that a new link ends the old access', async () => {
  const { verify, slug, owner, params } = await studio();
  const host = 'photos.six.test';
  await verify(host);
  // A redirect would show as its address, and the status depends on whether the guest page has been built.
  const closed = await ask('gallery.test', '/g/no-such-link');
  expect(await ask(host, '/')).toBe(closed);

  const { shareSlug } = await owner.api('POST /events/:id/new-link', { params });
  expect([await ask(host, '/'), await ask(host, `/g/${slug}`)]).toEqual([closed, closed]);
  expect([await ask(host, `/g/${slug}/entry`), await ask(host, `/g/${shareSlug}/entry`)]).toEqual([404, 200]);
  await server.admin('plan', owner.email, 'free');
  expect(await ask(host, '/')).toBe(closed);
});

it("keeps subjects' links off the domain", async () => {
  const { verify, owner, params } = await studio();
  await verify('photos.five.test');
  await addKeptPhoto(owner, params.id, await portrait('ann', 1));
  const { clusters } = await owner.api('GET /events/:id/clusters', { params });
  const { url } = await owner.api('PUT /events/:id/clusters/:clusterId/link', {
    params: { ...params, clusterId: clusters[0]!.id },
  });
  const { host, pathname } = new URL(url!);
  expect(host).toBe('gallery.test');
  expect(await ask(host, `${pathname}/entry`)).toBe(200);
  expect(await ask('photos.five.test', `${pathname}/entry`)).toBe(404);
});
