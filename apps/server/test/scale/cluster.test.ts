import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createApi } from '@gallery/contract';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import {
  newDataFolder,
  sample,
  sha256,
  signUp,
  spawnCli,
  spawnServer,
  startTestServer,
  unique,
  until,
} from '../support';
import { scaleBackends } from '../support/backends';
import { auditFiles, persist } from '../support/faults';
import { portrait } from '../support/guests';

const SHOTS = 24;

test(
  'the main job survives the death of one of two API processes and one of two workers',
  { timeout: 600_000 },
  async () => {
    const backends = await scaleBackends();
    const env = { ...backends, DATA_DIR: await newDataFolder(), VISION_THREADS: '1', RUN_JOBS: 'false' };
    const workers = [0, 1].map(() => spawnCli(['worker'], env));
    const [doomed, survivor] = await Promise.all([0, 1].map(() => spawnServer(env)));
    onTestFinished(async () => {
      await Promise.all([...workers, doomed, survivor].map((process) => process.stop('SIGKILL')));
      rmSync(env.DATA_DIR, { recursive: true });
    });
    await Promise.all(workers.map((worker) => worker.printed(/is ready/)));

    const owner = await signUp(survivor.url);
    const { id, shareSlug: slug } = await owner.createEvent();
    await owner.api('PATCH /events/:id', {
      params: { id },
      body: { galleryState: 'published', password: 'open sesame' },
    });
    const live = new Map<string, any>();
    const socket = new WebSocket(`${survivor.url}/events/${id}/stream?token=${owner.token}`);
    socket.on('message', (data) => {
      const { photo } = JSON.parse(String(data));
      if (photo) live.set(photo.id, photo);
    });
    await once(socket, 'open');

    // One limit counts the wrong passwords sent to both processes.
    const guess = (url: string, password: string, device: string) =>
      createApi({ baseUrl: () => url })('POST /g/:slug/unlock', { params: { slug }, body: { password, device } });
    await until(() => guess(doomed.url, 'wrong guess', 'a').catch(({ status }) => status === 429), 60_000, 1);
    await expect(guess(survivor.url, 'wrong guess', 'a')).rejects.toMatchObject({ status: 429 });

    // Each file is announced to one process and sent to the other, while that one lives.
    const picture = await sharp(sample(3)).resize(1280).jpeg().toBuffer();
    const files = Array.from({ length: SHOTS }, () => unique(picture));
    const ids: string[] = [];
    const lane = async (first: number) => {
      for (let n = first; n < SHOTS; n += 3) {
        const options = { capturedAt: new Date(n * 60_000).toISOString() };
        const { uploadUrl } = await owner.announce(id, files[n], options);
        await fetch(doomed.url + uploadUrl, { method: 'PUT', body: files[n] }).catch(() => {});
        ids[n] = await persist(() => owner.upload(id, files[n], options));
      }
    };
    const analysed = () => [...live.values()].filter(({ analysis }) => analysis === 'done').length;
    await Promise.all([
      ...[0, 1, 2].map(lane),
      until(() => live.size >= SHOTS / 2, 100_000, 2).then(() => doomed.stop('SIGKILL')),
      until(() => analysed() >= 4, 100_000, 2).then(() => workers[0].stop('SIGKILL')),
    ]);
    await until(() => analysed() === SHOTS, 300_000);
    socket.close();

    for (const [n, photoId] of ids.entries()) {
      const reply = await owner.api('GET /photos/:id/original', { params: { id: photoId } });
      expect(sha256(Buffer.from(await reply.arrayBuffer()))).toBe(sha256(files[n]));
    }
    const { clusters } = await owner.api('GET /events/:id/clusters', { params: { id } });
    expect(clusters.length).toBeGreaterThan(1);
    expect(clusters.map(({ photoIds }) => photoIds.length)).toEqual(clusters.map(() => SHOTS));

    const inspector = await startTestServer({ ...backends, RUN_JOBS: 'false' });
    onTestFinished(() => inspector.close());
    expect(await auditFiles(inspector.context)).toEqual({ stray: [], missing: [] });

    await owner.api('PATCH /events/:id/photos', { params: { id }, body: { photoIds: ids, cullState: 'kept' } });
    const { token } = await guess(survivor.url, 'open sesame', 'b');
    const body = new FormData();
    body.append('consent', 'true');
    body.append('selfie', new Blob([await portrait('ann')]), 'selfie.jpg');
    const guest = createApi({ baseUrl: () => survivor.url, token: () => token });
    expect((await guest('POST /g/:slug/findme', { params: { slug }, body })).photos).toHaveLength(SHOTS);
  },
);
