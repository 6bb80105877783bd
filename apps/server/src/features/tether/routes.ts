import type { Feature } from '../../feature';
import { listSessions, reportSession } from './service';

export const tether: Feature = {
  routes(route, { db }) {
    route('GET /events/:id/tether', async ({ event }) => ({ sessions: await listSessions(db, event.id) }));
    route('PUT /events/:id/tether', async ({ event, body }) => {
      await reportSession(db, event.id, body);
      return { ok: true };
    });
  },
};
