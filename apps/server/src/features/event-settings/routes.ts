import type { Feature } from '../../feature';
import { handle } from '../../jobs/definition';
import type { RateRule } from '../../rate-limits';
import { copyLastBranding } from '../branding/inherit';
import { deleteEvent, deleteEventJob, finishDeleting } from '../events/deletion';
import { requireArrivalPreset } from '../presets/service';
import { changeEvent, createEvent, replaceLink } from './service';
import { eventView, eventViews } from './view';

const NEW_EVENTS: RateRule = {
  name: 'new-events',
  max: 500,
  windowSeconds: 3600,
  message: 'Too many new events. Try again later.',
};

export const eventSettings: Feature = {
  jobs: (context) => [handle(deleteEventJob, ({ eventId }) => finishDeleting(context, eventId))],

  routes(route, context) {
    const { db } = context;
    route('GET /events', async ({ user }) => ({ events: await eventViews(context, user.id) }));
    route('POST /events', async ({ user, body }) => {
      await context.limits.take(NEW_EVENTS, user.id);
      const event = await createEvent(db, user.id, body);
      await copyLastBranding(context, event);
      return eventView(context, event.id);
    });
    route('GET /events/:id', ({ event }) => eventView(context, event.id));
    route('PATCH /events/:id', async ({ user, event, body }) => {
      if (body.arrivalPresetId) await requireArrivalPreset(db, user, body.arrivalPresetId);
      await changeEvent(context, event.id, body);
      return eventView(context, event.id);
    });
    route('POST /events/:id/new-link', async ({ event }) => {
      await replaceLink(db, event.id);
      return eventView(context, event.id);
    });
    route('DELETE /events/:id', async ({ event }) => {
      await deleteEvent(context, event.id);
      return { ok: true };
    });
  },
};
