import { safeName } from '../../downloads/file-names';
import { notFound } from '../../errors';
import type { Feature } from '../../feature';
import { sendZip } from '../../http/send-file';
import { findEvent } from '../events/repository';
import { cullingJobs, startRun } from './jobs';
import { findForExport } from './repository';
import { pickFrame } from './service';
import { keptNames, markedPhotos, repeatedStems, zipSidecars } from './sidecars';
import { explain, summarise } from './summary';

const SIDECARS_LINK_SECONDS = 600;

export const culling: Feature = {
  jobs: cullingJobs,

  routes(route, context) {
    const { db, signer } = context;

    route('POST /events/:id/cull', async ({ event, body }) => ({ jobId: await startRun(context, event.id, body) }));
    route('GET /events/:id/culling', ({ event }) => summarise(db, event.id));
    route('GET /photos/:id/verdict', ({ event, photo }) => explain(context, event, photo.id));

    route('POST /photos/:id/pick', async ({ event, photo }) => {
      await pickFrame(db, photo);
      return explain(context, event, photo.id);
    });

    route('GET /events/:id/culling/export', async ({ event }) => {
      const rows = await findForExport(db, event.id);
      const sidecarsUrl = signer.signUrl(`/sidecars/${event.id}`, {}, SIDECARS_LINK_SECONDS);
      return { names: keptNames(rows), repeated: repeatedStems(rows), photos: markedPhotos(rows), sidecarsUrl };
    });

    route('GET /sidecars/:eventId', async ({ params, reply }) => {
      const event = await findEvent(db, params.eventId);
      if (!event) throw notFound('The event');
      const rows = await findForExport(db, event.id);
      return sendZip(reply, `${safeName(event.name, 'Event')} sidecars.zip`, () => zipSidecars(rows));
    });
  },
};
