import type { Photo } from '@gallery/contract';
import type { Feature } from '../../feature';
import type { PhotoRow } from '../photos/tables';
import { photoView } from '../photos/view';
import { changePhotos, correctClock, releaseHeld } from './choices';
import { pipelineJobs } from './jobs';
import { redoProgress } from './redo';
import { uploadRoutes } from './upload-routes';
import { listVersions, placePhoto, showVersion } from './versions';

export const pipeline: Feature = {
  jobs: pipelineJobs,

  routes(route, context) {
    const { db, signer } = context;
    const view = (row: PhotoRow): Photo => photoView(signer, row);
    uploadRoutes(route, context);

    route('PATCH /events/:id/photos', async ({ event, body: { photoIds, ...patch } }) => ({
      photos: (await changePhotos(db, event.id, photoIds, patch)).map(view),
    }));

    route('PATCH /photos/:id', async ({ photo, body }) =>
      view((await changePhotos(db, photo.eventId, [photo.id], body))[0]!),
    );

    route('POST /events/:id/release', async ({ event }) => ({ photoIds: await releaseHeld(db, event.id) }));

    route('PUT /events/:id/clock-offset', async ({ event, body }) => {
      await correctClock(db, { eventId: event.id, ...body });
      return { ok: true };
    });

    route('GET /events/:id/redo', ({ event }) => redoProgress(db, event.id));

    route('GET /photos/:id/files', async ({ photo }) => ({ versions: await listVersions(context, photo) }));

    route('PUT /photos/:id/shown', async ({ photo, body }) => view(await showVersion(context, photo, body.sha256)));

    route('POST /photos/:id/place', async ({ photo, body }) => view(await placePhoto(context, photo, body)));
  },
};
