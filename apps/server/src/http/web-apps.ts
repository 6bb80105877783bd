import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';

/** The checkout and the installed package both keep the builds in `apps/<name>/dist`. */
function findRoot(dir = dirname(fileURLToPath(import.meta.url))): string {
  return existsSync(join(dir, 'apps')) || dir === dirname(dir) ? dir : findRoot(dirname(dir));
}

const OWNER_APP_DIR = join(findRoot(), 'apps/mobile/dist');
export const GUEST_APP_DIR = join(findRoot(), 'apps/guest/dist');

const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

export async function serveWebApps(app: FastifyInstance): Promise<void> {
  for (const [prefix, root] of [
    ['/app/', OWNER_APP_DIR],
    ['/guest/', GUEST_APP_DIR],
  ] as const) {
    await app.register(fastifyStatic, {
      root,
      prefix,
      decorateReply: root === OWNER_APP_DIR,
      cacheControl: false,
      preCompressed: true,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          HASHED_FILE.test(path.slice(root.length)) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  for (const url of ['/', '/app']) app.get(url, { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  app.setNotFoundHandler((request, reply) => {
    // The app routes in the browser, so each of its screens is the one page.
    const isScreen = request.method === 'GET' && /^\/app\/[^.?]+(\?|$)/.test(request.url);
    if (isScreen && existsSync(OWNER_APP_DIR)) return reply.sendFile('index.html');
    throw notFound('That address');
  });
}
