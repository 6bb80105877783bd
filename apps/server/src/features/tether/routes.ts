import type { Feature } from '../../feature';
import { dismissShotsOnCard, listSessions, reportSession, shotsOnCard } from './service';

export const tether: Feature = {
  routes(route, { db }) {
    route('GET /events/:id/tether', async ({ event }) => ({
      sessions: await listSessions(db, event.id),
      onCard: await shotsOnCard(db, event.id),
    }));
    route('PUT /events/:id/tether', async ({ event, shooter, body: { gaps, ...session } }) => {
      await reportSession(db, { ...session, eventId: event.id, keyId: shooter.key?.id ?? null }, gaps);
      return { ok: true };
    });
    route('DELETE /events/:id/tether/missed', async ({ event }) => {
      await dismissShotsOnCard(db, event.id);
      return { ok: true };
    });
  },
};
