import type { StreamTopic } from '@gallery/contract';
import { forGuests } from '../../context';
import type { Feature } from '../../feature';
import { handle } from '../../jobs/definition';
import { reopenGallery } from '../guests/guard';
import { longPoll } from '../guests/long-poll';
import { changePick, listPickedPhotos, readChoice, sendChoice } from './choice';
import { changeLink, createLink, describeLinks, describeUnseen, revokeLink } from './links';
import { mailPhotographer, picksSentJob } from './notice';

const CHOICE_TOPICS: StreamTopic[] = ['clients', 'subjects', 'event'];

export const clients: Feature = {
  routes(route, context) {
    route('GET /events/:id/client-links', async ({ event }) => ({ links: await describeLinks(context, event.id) }));
    route('POST /events/:id/client-links', ({ event, body }) => createLink(context, event.id, body));
    route('PATCH /events/:id/client-links/:linkId', ({ event, params, body }) =>
      changeLink(context, event.id, params.linkId, body),
    );
    route('POST /events/:id/client-links/:linkId/reopen', ({ event, params }) =>
      changeLink(context, event.id, params.linkId, { sentAt: null, unseen: false }),
    );
    route('DELETE /events/:id/client-links/:linkId', async ({ event, params }) => {
      await revokeLink(context, event.id, params.linkId);
      return { ok: true };
    });
    route('GET /sent-picks', async ({ user }) => ({ sent: await describeUnseen(context, user.id) }));
    route('POST /events/:id/client-links/:linkId/seen', async ({ event, params }) => {
      await changeLink(context, event.id, params.linkId, { unseen: false });
      return { ok: true };
    });

    const visiting = forGuests(context);
    route('GET /g/:slug/picks', ({ gallery, query, reply }) =>
      longPoll(
        context.bus,
        { eventId: gallery.event.id, topics: CHOICE_TOPICS, seconds: query.wait, reply },
        async () => {
          const answer = await readChoice(visiting.db, await reopenGallery(visiting, gallery));
          return { answer, matters: answer.revision !== query.revision };
        },
      ),
    );
    route('GET /g/:slug/picks/photos', async ({ gallery }) => ({ photos: await listPickedPhotos(visiting, gallery) }));
    route('PUT /g/:slug/picks/:photoId', ({ gallery, params }) =>
      changePick(visiting, gallery, params.photoId, { picked: true }),
    );
    route('DELETE /g/:slug/picks/:photoId', ({ gallery, params }) =>
      changePick(visiting, gallery, params.photoId, { picked: false }),
    );
    route('PUT /g/:slug/notes/:photoId', ({ gallery, params, body }) =>
      changePick(visiting, gallery, params.photoId, body),
    );
    route('POST /g/:slug/picks/send', ({ gallery }) => sendChoice(context, gallery));
  },

  jobs: (context) => [handle(picksSentJob, (sent) => mailPhotographer(context, sent))],
};
