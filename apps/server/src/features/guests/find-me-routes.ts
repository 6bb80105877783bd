import { finished } from 'node:stream';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import type { AddRoute } from '../../http/router';
import { requireFewPixels } from '../branding/picture-limit';
import { findMe, lookAgain, requireFindMe } from './find-me';
import { SELFIES_PER_ADDRESS, SELFIES_PER_VISITOR } from './limits';
import { longPoll } from './long-poll';
import { createSelfieLine } from './selfie-line';
import { createSelfieUploads } from './selfie-upload';

export function addFindMeRoutes(route: AddRoute, context: Context): void {
  const withSelfie = createSelfieUploads();
  const line = createSelfieLine(context.vision.threads.selfie);

  route('POST /g/:slug/findme', async ({ gallery, visitor, request, reply }) => {
    requireFindMe(gallery);
    const left = new AbortController();
    finished(reply.raw, () => left.abort(new Refusal('ended', 'left', 'The search was cancelled.')));
    await context.limits.take(SELFIES_PER_VISITOR, visitor);
    await context.limits.take(SELFIES_PER_ADDRESS, `${gallery.event.id} ${request.ip}`);
    return withSelfie(request, gallery.event.id, left.signal, async (selfie) => {
      await requireFewPixels(selfie);
      return line.join(visitor, left.signal, () => findMe(context, gallery, selfie, left.signal));
    });
  });

  route('GET /g/:slug/findme/line', async ({ visitor }) => ({ ahead: line.ahead(visitor) }));

  route('POST /g/:slug/findme/again', ({ gallery, query, body, reply }) =>
    longPoll(
      context.bus,
      { eventId: gallery.event.id, topics: ['event', 'subjects'], seconds: query.wait, reply },
      () => lookAgain(context, gallery, body),
    ),
  );
}
