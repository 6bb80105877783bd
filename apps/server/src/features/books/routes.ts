import type { Feature } from '../../feature';
import { sendZip } from '../../http/send-file';
import { defineJob, handle } from '../../jobs/definition';
import type { RateRule } from '../../rate-limits';
import { deleteBook } from './book-repository';
import { changeByPeople, readByPeople } from './by-people';
import { forgetExportsBefore } from './export-repository';
import { openExport, PLAN_LIFETIME_MS, planExport, readProgress } from './exports';
import { bookIn, listBooks, readBook } from './open-book';
import { changeBook, startBook } from './service';
import { rankPhotos } from './suggestions';

const EXPORT_PLANS: RateRule = {
  name: 'export-plans',
  max: 120,
  windowSeconds: 600,
  message: 'Too many exports were started. Try again in a few minutes.',
};

const forgetExportsJob = defineJob('forget-exports', { schedule: '23 * * * *' });

export const books: Feature = {
  routes(route, context) {
    const { db, limits } = context;

    route('GET /events/:id/books', async ({ event }) => ({ books: await listBooks(db, event.id) }));
    route('POST /events/:id/books', async ({ event, body }) =>
      readBook(db, event.id, await startBook(db, event.id, body)),
    );
    route('GET /events/:id/books/:bookId', ({ event, params }) => readBook(db, event.id, params.bookId));
    route('PATCH /events/:id/books/:bookId', ({ event, params, body }) =>
      changeBook(db, event.id, params.bookId, body),
    );
    route('DELETE /events/:id/books/:bookId', async ({ event, params }) => {
      await deleteBook(db, await bookIn(db, event.id, params.bookId));
      return { ok: true };
    });

    route('GET /events/:id/clusters/:clusterId/best-photos', async ({ event, params }) => ({
      photoIds: await rankPhotos(db, event.id, params.clusterId),
    }));

    route('GET /events/:id/book', ({ event, query }) =>
      readByPeople(db, event.id, query.subjects.toLowerCase().split(',').filter(Boolean)),
    );

    route('PATCH /events/:id/book/picks', ({ event, body: { subjectIds, ...change } }) =>
      changeByPeople(db, event.id, subjectIds, change),
    );

    route('POST /events/:id/exports', async ({ user, event, body }) => {
      await limits.take(EXPORT_PLANS, user.id);
      return planExport(context, event, body);
    });

    route('GET /events/:id/exports/:exportId', ({ event, params }) => readProgress(db, event.id, params.exportId));

    route('GET /exports/:exportId/zip', async ({ params, reply }) => {
      const { fileName, stream } = await openExport(context, params.exportId);
      return sendZip(reply, fileName, stream);
    });
  },

  jobs: ({ db }) => [handle(forgetExportsJob, () => forgetExportsBefore(db, new Date(Date.now() - PLAN_LIFETIME_MS)))],
};
