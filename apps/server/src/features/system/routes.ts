import { createHash, timingSafeEqual } from 'node:crypto';
import { pingDatabase } from '../../db/database';
import { notFound } from '../../errors';
import type { Feature } from '../../feature';
import { bearerToken } from '../../http/guards';
import { sendStored } from '../../http/send-file';
import { defineJob, handle } from '../../jobs/definition';
import { purgeFolderJob } from '../../store/purge';

const forgetRateLimitsJob = defineJob('forget-rate-limits', { schedule: '7 * * * *' });

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

export const system: Feature = {
  routes(route, { db, store, metrics, config }, app) {
    route('GET /health', async ({ reply }) => {
      await pingDatabase(db);
      reply.header('cache-control', 'no-store');
      return { ok: true };
    });

    // A key's bytes never change, so a browser may keep them.
    route('GET /media', ({ query, reply }) =>
      sendStored(store, reply, query.key, {
        fileName: query.name,
        cacheControl: 'private, max-age=2592000, immutable',
      }),
    );

    app.get('/metrics', { schema: { hide: true } }, async (request) => {
      const { METRICS_TOKEN } = config;
      if (!METRICS_TOKEN || !timingSafeEqual(digest(METRICS_TOKEN), digest(bearerToken(request) ?? ''))) {
        throw notFound('That address');
      }
      return metrics.render();
    });
  },

  jobs: ({ store, limits }) => [
    handle(purgeFolderJob, ({ folder }) => store.removeFolder(folder)),
    handle(forgetRateLimitsJob, () => limits.forgetExpired()),
  ],
};
