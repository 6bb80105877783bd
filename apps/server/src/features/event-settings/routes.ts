import type { Feature } from '../../feature';
import type { RateRule } from '../../rate-limits';
import { deleteEvent } from '../events/deletion';
import { inEvent } from '../events/repository';
import { changeEvent, createEvent, replaceLink } from './service';
import { eventView, eventViews } from './view';

const NEW_EVENTS: RateRule = {
  name: 'new-events',
  max: 500,
  windowSeconds: 3600,
  message: 'Too many new events. Try again later.',
};

export const eventSettings: Feature = {
  routes(route, context) {
    const { db } = context;
    route('GET /events', async ({ user }) => ({ events: await eventViews(context, user.id) }));
    route('POST /events', async ({ user, body }) => {
      await context.limits.take(NEW_EVENTS, user.id);
      return eventView(context, (await createEvent(db, user.id, body)).id);
    });
    route('GET /events/:id', ({ event }) => eventView(context, event.id));
    route('PATCH /events/:id', async ({ event, body }) => {
      await changeEvent(context, event.id, body);
      return eventView(context, event.id);
    });
    route('POST /events/:id/new-link', async ({ event }) => {
      await replaceLink(db, event.id);
      return eventView(context, event.id);
    });
    route('DELETE /events/:id', async ({ event }) => {
      await inEvent(db, event.id, (tx) => deleteEvent(context, tx, event.id));
      return { ok: true };
    });
  },
};
