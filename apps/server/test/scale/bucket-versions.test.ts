import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { S3 } from '@aws-sdk/client-s3';
import { expect, onTestFinished, test } from 'vitest';
import { sample, startTestServer } from '../support';
import { S3_CREDENTIALS, scaleBackends } from '../support/backends';

/** A real bucket, behind a proxy that is as strict as some stores about a batch delete's headers. */
async function strictBucket({ keepsVersions = true, listingVersions = '' }) {
  const backends = await scaleBackends();
  const { S3_BUCKET: Bucket, S3_ENDPOINT: endpoint } = backends;
  const s3 = new S3({ endpoint, region: 'us-east-1', forcePathStyle: true, credentials: S3_CREDENTIALS });
  if (keepsVersions) await s3.putBucketVersioning({ Bucket, VersioningConfiguration: { Status: 'Enabled' } });

  const proxy = createServer(async (incoming, reply) => {
    const { method, headers, url = '' } = incoming;
    const body = await buffer(incoming);
    const refuse = (status: number, code: string) =>
      void reply.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
    if (/[?&]delete/.test(url) && headers['content-md5'] !== createHash('md5').update(body).digest('base64')) {
      return refuse(400, 'MissingContentMD5');
    }
    if (/[?&]versions/.test(url) && listingVersions) {
      return refuse(listingVersions === 'AccessDenied' ? 403 : 501, listingVersions);
    }
    request(endpoint + url, { method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode!, answer.headers)),
    ).end(body);
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    settings: { ...backends, S3_ENDPOINT: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}` },
    async everyVersion(Prefix: string) {
      const { Versions = [], DeleteMarkers = [] } = await s3.listObjectVersions({ Bucket, Prefix });
      return [...Versions, ...DeleteMarkers].map(({ Key }) => Key!).filter((key) => !key.endsWith('/'));
    },
  };
}

test.each([
  ['keeps versions', {}],
  ['knows no versions', { keepsVersions: false, listingVersions: 'NotImplemented' }],
  ['keeps none and may not list them', { keepsVersions: false, listingVersions: 'AccessDenied' }],
])('deleted means gone on a bucket that %s', async (_, kind) => {
  const { settings, everyVersion } = await strictBucket(kind);
  const server = await startTestServer(settings);
  onTestFinished(() => server.close());
  const owner = await server.signUp();
  const { id } = await owner.createEvent();
  await owner.upload(id, sample(3));
  await server.idle();

  const key = `events/${id}/twice`;
  for (const name of [key, key, `${key}-more`]) await server.context.store.put(name, Buffer.from('x'));
  await server.context.store.remove(key);
  expect(await everyVersion(key)).toEqual([`${key}-more`]);

  await owner.api('DELETE /me');
  await expect.poll(() => everyVersion('events/')).toEqual([]);
});

test('a key that cannot reach the versions that its bucket keeps is refused at the start', async () => {
  const { settings } = await strictBucket({ listingVersions: 'AccessDenied' });
  await expect(startTestServer(settings)).rejects.toThrow(/s3:ListBucketVersions/);
});
