import type { FastifyRequest } from 'fastify';
import { forGuests } from '../../context';
import type { Feature } from '../../feature';
import { describeGallery, listPage } from './browse';
import { addFileRoutes } from './file-routes';
import { addFindMeRoute } from './find-me-route';
import { findGallery, openGallery } from './gallery';
import { guardCustomHost } from './host-guard';
import { sendClosedPage, sendGuestPage } from './page';
import { forgetMatch, listPersonal } from './personal';
import { describeSubjectLink, ensureSubjectLink, revokeSubjectLinks } from './subject-links';
import { unlockGallery } from './unlock';
import { awaitUpdates } from './updates';

const PRIVATE_HEADERS = { 'x-robots-tag': 'noindex, nofollow, noimageindex', 'cache-control': 'no-store' };

const isForGuests = ({ routeOptions }: FastifyRequest): boolean => Boolean(routeOptions.url?.startsWith('/g/'));

export const guests: Feature = {
  routes(route, shared, app) {
    const context = forGuests(shared);
    const { db } = context;
    app.addHook('onRequest', async (request, reply) => {
      if (isForGuests(request)) reply.headers(PRIVATE_HEADERS);
    });
    app.addHook('onRequest', (request, reply) =>
      guardCustomHost(isForGuests(request) ? context : shared, request, reply),
    );

    route('GET /g/:slug', async ({ params, reply }) => {
      const gallery = await findGallery(db, params.slug);
      return gallery ? sendGuestPage(context, gallery, reply) : sendClosedPage(reply);
    });

    app.get<{ Params: { slug: string } }>('/g/:slug/', { schema: { hide: true } }, ({ params }, reply) =>
      reply.redirect(`/g/${encodeURIComponent(params.slug)}`),
    );

    route('GET /g/:slug/entry', async ({ params }) => {
      const { name, date, passwordHash } = (await openGallery(db, params.slug)).event;
      return { name, date, hasPassword: passwordHash !== null };
    });

    route('POST /g/:slug/unlock', async ({ params, body, request }) =>
      unlockGallery(context, await openGallery(db, params.slug), body, request.ip),
    );

    route('GET /g/:slug/gallery', async ({ gallery }) => describeGallery(context, gallery));
    route('GET /g/:slug/photos', ({ gallery, query }) => listPage(context, gallery, query.limit, query.cursor));
    route('GET /g/:slug/updates', ({ gallery, query, reply }) => {
      const patience = new AbortController();
      const timer = setTimeout(() => patience.abort(), query.wait * 1000);
      reply.raw.once('close', () => patience.abort());
      return awaitUpdates(context, gallery, query.since, patience.signal).finally(() => clearTimeout(timer));
    });
    route('GET /g/:slug/personal', ({ gallery, query }) => listPersonal(context, gallery, query));
    route('DELETE /g/:slug/personal', async ({ gallery, query }) => {
      await forgetMatch(context, gallery, query.matchId);
      return { ok: true };
    });
    // Selfies are rate-limited, and share the face index that the jobs keep up to date.
    addFindMeRoute(route, shared);
    addFileRoutes(route, context);

    route('GET /events/:id/clusters/:clusterId/link', ({ event, params }) =>
      describeSubjectLink(shared, event.id, params.clusterId),
    );
    route('PUT /events/:id/clusters/:clusterId/link', ({ event, params }) =>
      ensureSubjectLink(shared, event.id, params.clusterId),
    );
    route('DELETE /events/:id/clusters/:clusterId/link', ({ event, params }) =>
      revokeSubjectLinks(shared, event.id, params.clusterId),
    );
  },
};
