import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { sample, sha256, startTestServer } from '../support';
import { scaleBackends } from '../support/backends';

const STATUS = { InternalError: 500, SlowDown: 503, RequestTimeout: 400, AccessDenied: 403 };

/** The real store, behind a proxy that answers the next writes of originals with the errors in `ahead`. */
async function withFailingStore(...ahead: (keyof typeof STATUS)[]) {
  const backends = await scaleBackends();
  const proxy = createServer((incoming, reply) => {
    const { method, headers, url = '' } = incoming;
    const code = method === 'PUT' && url.includes('/originals/') && ahead.shift();
    if (code) {
      incoming.resume().once('end', () => reply.writeHead(STATUS[code]).end(`<Error><Code>${code}</Code></Error>`));
      return;
    }
    const onward = request(backends.S3_ENDPOINT + url, { method, headers }, (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode!, answer.headers)),
    );
    incoming.pipe(onward.on('error', () => reply.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  const S3_ENDPOINT = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  const server = await startTestServer({ ...backends, S3_ENDPOINT, LOG_LEVEL: 'silent' });
  onTestFinished(() => server.close());
  const owner = await server.signUp();
  const { id } = await owner.createEvent();
  return {
    ahead,
    upload: () => owner.upload(id, sample(3)),
    async storedHash(photoId: string) {
      const reply = await owner.api('GET /photos/:id/original', { params: { id: photoId } });
      return sha256(Buffer.from(await reply.arrayBuffer()));
    },
  };
}

test('a passing error of the store does not make the phone send its photo again', async () => {
  const { ahead, upload, storedHash } = await withFailingStore('InternalError', 'RequestTimeout');
  expect(await storedHash(await upload())).toBe(sha256(sample(3)));
  expect(ahead).toEqual([]);
});

test('a store that keeps failing gives a 503, and the photo can be sent later', async () => {
  const { ahead, upload, storedHash } = await withFailingStore(...Array(10).fill('SlowDown'));
  await expect(upload()).rejects.toMatchObject({ status: 503, code: 'unavailable' });
  ahead.length = 0;
  expect(await storedHash(await upload())).toBe(sha256(sample(3)));
});

test('a write that the store refuses is not repeated', async () => {
  const { ahead, upload } = await withFailingStore('AccessDenied', 'AccessDenied');
  await expect(upload()).rejects.toMatchObject({ status: 500 });
  expect(ahead).toHaveLength(1);
});
