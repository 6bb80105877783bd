import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { routes, type Route } from '@gallery/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { fakeNef } from '../../../packages/vision/test/patches';
import { startTestServer, tinyJpeg, type TestServer } from './support';
import { mangled, nearly, oddText } from './support/bad-values';
import { portrait, publishPhotos, setBrandImage, visit } from './support/guests';

const SEED = 42;
const TRIES_A_ROUTE = 30;
const LEAKED_PATH = /node_modules|\/tmp\/|\.ts:\d|gallery-test-/;
/** These end the account, the event or its link, so each gets a world of its own. */
const ENDS_THE_WORLD = /^DELETE \/(me|events\/:id)$|new-link|password|^PATCH \/events\/:id$/;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ RATE_LIMIT_SCALE: '1000', BILLING: 'local' })));
afterAll(() => server.close());

async function makeWorld(pictures: Uint8Array[]) {
  const owner = await server.signUp();
  await server.admin('plan', owner.email, 'premium');
  const { event, ids, params, slug } = await publishPhotos(owner, pictures);
  const { clusters } = await owner.api('GET /events/:id/clusters', { params });
  const subjects = clusters.map(({ id }) => id);
  const guest = await visit(server.url, slug);
  const known = [event.id, ...ids, ...subjects, randomUUID()];
  const byName: Record<string, string[]> = {
    events: [event.id],
    photos: ids,
    clusters: subjects,
    g: [slug],
    branding: ['watermark', 'banner'],
    ':photoId': ['thumb', 'preview', 'download'],
  };
  return { owner, event, guest, known, byName };
}

function requests(name: string, route: Route, { known, byName }: Awaited<ReturnType<typeof makeWorld>>) {
  const like = (schema: unknown) =>
    schema instanceof z.ZodType
      ? nearly(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), known)
      : fc.constant(undefined);
  const segments = name
    .split(' ')[1]
    .split('/')
    .map((segment, at, all) => {
      if (!segment.startsWith(':')) return fc.constant(segment);
      const fitting = byName[all[at - 1]]?.length ? byName[all[at - 1]] : known;
      const odd = oddText.map((text) => encodeURIComponent(text.toWellFormed()));
      return fc.oneof({ arbitrary: fc.constantFrom(...fitting), weight: 9 }, { arbitrary: odd, weight: 1 });
    });
  const body = typeof route.body === 'string' ? oddText : like(route.body);
  return fc.sample(fc.tuple(fc.tuple(...segments), like(route.query), body), { seed: SEED, numRuns: TRIES_A_ROUTE });
}

test('seeded bad input to every route never gives a 5xx or leaks a path', { timeout: 400_000 }, async () => {
  const shared = await makeWorld([await portrait('ann', 1), await portrait('bea', 1)]);
  const faults: string[] = [];
  let accepted = 0;
  const deletesLast = Object.entries<Route>(routes).sort(
    ([a], [b]) => +a.startsWith('DELETE') - +b.startsWith('DELETE'),
  );
  for (const [name, route] of deletesLast) {
    const world = ENDS_THE_WORLD.test(name) ? await makeWorld([]) : shared;
    const token = route.access === 'guest' ? world.guest.token : world.owner.token;
    for (const [segments, query, body] of requests(name, route, world)) {
      const search = Object.fromEntries(
        Object.entries(query ?? {}).map(([key, value]) => [key, JSON.stringify(value).replaceAll('"', '')]),
      );
      const path = segments.join('/');
      const url =
        route.access === 'signed'
          ? server.context.signer.signUrl(path, search, 60)
          : `${path}?${new URLSearchParams(search)}`;
      const type = route.body === 'multipart' ? 'multipart/form-data; boundary=x' : 'application/json';
      const response = await fetch(server.url + url, {
        method: name.split(' ')[0],
        headers: { authorization: `Bearer ${token}`, 'content-type': type },
        body: JSON.stringify(body),
        redirect: 'manual',
      });
      const text = await response.text();
      if (response.ok) accepted++;
      if (response.status >= 500 || (!response.ok && LEAKED_PATH.test(text))) {
        faults.push(`${name} ${response.status} ${url.slice(0, 150)} ${JSON.stringify(body)?.slice(0, 200)}`);
      }
    }
  }
  expect(faults).toEqual([]);
  // Otherwise only the validators would have been tested.
  expect(accepted).toBeGreaterThan(400);
  await server.idle();
});

test('truncated and mangled images never give a 5xx or a hang on any image route', { timeout: 400_000 }, async () => {
  const { owner, event, guest } = await makeWorld([]);
  const jpeg = await tinyJpeg({
    IFD0: { Make: 'Maker', Orientation: '6' },
    IFD2: { DateTimeOriginal: '2027:06:19 12:00:00' },
  });
  const sources = {
    jpg: jpeg,
    png: await sharp(jpeg).png().toBuffer(),
    webp: await sharp(jpeg).webp().toBuffer(),
    heic: readFileSync(new URL('../../../packages/vision/test/fixtures/patches-p3-rotated.heic', import.meta.url)),
    nef: fakeNef(1, await sharp(jpeg).resize(1000).jpeg().toBuffer()),
  };
  function feedback(bytes: Buffer) {
    const body = new FormData();
    body.set('text', 'A screenshot is attached.');
    body.set('screenshot', new Blob([bytes as BlobPart]), 'shot.png');
    return owner.api('POST /feedback', { body });
  }

  for (const [extension, source] of Object.entries(sources)) {
    for (const bytes of fc.sample(mangled(source), { seed: SEED, numRuns: 10 })) {
      const outcomes = await Promise.allSettled([
        owner.upload(event.id, bytes, { name: `${randomUUID()}.${extension}` }),
        guest.findMe(bytes),
        setBrandImage(owner, event.id, 'watermark', bytes),
        feedback(bytes),
      ]);
      for (const { reason } of outcomes.filter((outcome) => outcome.status === 'rejected')) {
        expect(reason).toMatchObject({ status: expect.toSatisfy((status) => status >= 400 && status < 500) });
        expect(reason.message).not.toMatch(LEAKED_PATH);
      }
    }
  }
  const photos = await owner.analysed(event.id, 200_000);
  expect(photos.filter(({ analysis }) => analysis === 'failed').length).toBeGreaterThan(5);
  for (const { analysisError } of photos) expect(analysisError ?? '').not.toMatch(LEAKED_PATH);
});

test.each([
  ['too large', JSON.stringify({ name: 'x'.repeat(1_100_000) }), 413],
  ['too deep', `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 400],
  ['not JSON', '{"name":', 400],
  ['aimed at the prototype', '{"__proto__":{"a":1}}', 400],
])('a body that is %s is refused', async (_, body, status) => {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/auth/email`, { method: 'POST', headers, body });
  expect([response.status, Object.keys(await response.json())]).toEqual([status, ['code', 'message']]);
});

test('replies carry security headers', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  expect(headers.get('content-security-policy')).toMatch(/default-src 'self'/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});
