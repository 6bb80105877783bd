import type { StreamTopic } from '@gallery/contract';
import type { FastifyRequest } from 'fastify';
import { forGuests } from '../../context';
import type { Feature } from '../../feature';
import { handle } from '../../jobs/definition';
import { listPage, narrowTo } from './browse';
import { prepareCards, renderCards } from './cards';
import { trimCopies, trimCopiesJob } from './copies';
import { describeGallery } from './describe';
import { addFileRoutes } from './file-routes';
import { addFindMeRoutes } from './find-me-routes';
import { findGallery, openGallery } from './gallery';
import { guardCustomHost } from './host-guard';
import { longPoll } from './long-poll';
import { sendClosedPage, sendGuestPage } from './page';
import { listPersonal, requireSharedLink } from './personal';
import { deleteMatch } from './repository';
import { describeSubjectLink, ensureSubjectLink, revokeSubjectLinks } from './subject-links';
import { unlockGallery } from './unlock';
import { readUpdates } from './updates';

const PRIVATE_HEADERS = { 'x-robots-tag': 'noindex, nofollow, noimageindex', 'cache-control': 'no-store' };
const NARROWING_TOPICS: StreamTopic[] = ['subjects', 'clients'];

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
      const { event, passwordHash } = await openGallery(db, params.slug);
      return { name: event.name, date: event.date, hasPassword: passwordHash !== null };
    });

    route('POST /g/:slug/unlock', async ({ params, body, request }) =>
      unlockGallery(context, await openGallery(db, params.slug), body, request.ip),
    );

    route('GET /g/:slug/gallery', ({ gallery }) => describeGallery(context, gallery));
    route('GET /g/:slug/photos', async ({ gallery, query }) =>
      listPage(context, await narrowTo(context, gallery, query.person), query.limit, query.cursor),
    );
    route('GET /g/:slug/updates', ({ gallery, query, reply }) => {
      const topics: StreamTopic[] = ['event', 'branding', ...(gallery.kind === 'shared' ? [] : NARROWING_TOPICS)];
      return longPoll(context.bus, { eventId: gallery.event.id, topics, seconds: query.wait, reply }, () =>
        readUpdates(context, gallery, query),
      );
    });
    route('GET /g/:slug/personal', ({ gallery, query }) => listPersonal(context, gallery, query));
    route('DELETE /g/:slug/personal', async ({ gallery, query }) => {
      requireSharedLink(gallery);
      await deleteMatch(db, gallery.event.id, query.matchId);
      return { ok: true };
    });
    // Selfies are rate-limited, and share the face index that the jobs keep up to date.
    addFindMeRoutes(route, shared);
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
    route('POST /events/:id/cards', ({ event }) => prepareCards(shared, event.id));
    route('GET /cards/:eventId', async ({ params, reply }) => {
      const html = await renderCards(shared, params.eventId);
      return reply.type('text/html; charset=utf-8').headers(PRIVATE_HEADERS).send(html);
    });
  },

  jobs: (context) => [handle(trimCopiesJob, () => trimCopies(context))],
};
