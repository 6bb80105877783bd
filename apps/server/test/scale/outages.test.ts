import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { sha256, startTestServer, tinyJpeg, until } from '../support';
import { scaleBackends } from '../support/backends';
import { auditFiles, persist } from '../support/faults';
import { cuttableLink } from '../support/network';

test.each(['DATABASE_URL', 'S3_ENDPOINT'])(
  'with %s away for a while, nothing is lost',
  { timeout: 300_000 },
  async (setting) => {
    const backends = await scaleBackends();
    const link = await cuttableLink(backends[setting]);
    const server = await startTestServer({ ...backends, [setting]: link.url, LOG_LEVEL: 'silent' });
    onTestFinished(() => server.close());
    const owner = await server.signUp();
    const { id } = await owner.createEvent();
    const files = await Promise.all(Array.from({ length: 24 }, () => tinyJpeg()));

    const ids: string[] = [];
    const uploading = (async () => {
      for (const bytes of files) ids.push(await persist(() => owner.upload(id, bytes)));
    })();
    for (const count of [5, 15]) {
      await until(() => ids.length >= count, 100_000, 2);
      link.cut();
      await expect(owner.upload(id, files.at(-1)!)).rejects.toMatchObject({ status: 503 });
      await setTimeout(3000);
      link.mend();
    }
    await uploading;

    expect((await owner.analysed(id, 200_000)).map(({ analysis }) => analysis)).toEqual(files.map(() => 'done'));
    for (const [n, photoId] of ids.entries()) {
      const reply = await owner.api('GET /photos/:id/original', { params: { id: photoId } });
      expect(sha256(Buffer.from(await reply.arrayBuffer()))).toBe(sha256(files[n]));
    }
    expect(await auditFiles(server.context)).toEqual({ stray: [], missing: [] });

    const heard: string[] = [];
    const socket = new WebSocket(`${server.url}/events/${id}/stream?token=${owner.token}`);
    await new Promise((resolve) => socket.on('message', (data) => heard.push(String(data))).once('open', resolve));
    await owner.api('PATCH /events/:id', { params: { id }, body: { name: 'Still live' } });
    await until(() => heard.some((message) => message.includes('"changed"')));
    socket.close();
  },
);
