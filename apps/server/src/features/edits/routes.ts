import type { Feature } from '../../feature';
import { ownedPhoto } from '../../http/guards';
import { ownerImageUrl } from '../../store/media-urls';
import { requireStorage } from '../accounts/storage';
import { findPhoto } from '../photos/repository';
import { photoView } from '../photos/view';
import { ownedJob } from '../progress/service';
import { countOwnWork, latestBatch } from './batch-repository';
import { retryFailures, startBatch, stopBatch, undoBatch } from './batches';
import { editJobs } from './jobs';
import { createPreviewer } from './previews';
import { editsOfPhoto } from './repository';
import { revert, saveEdit } from './service';
import { editView } from './view';

export const edits: Feature = {
  jobs: editJobs,

  routes(route, context) {
    const { db, signer } = context;
    const preview = createPreviewer(context);

    route('POST /edits', async ({ user, body }) => {
      const { photo } = await ownedPhoto(context, user, body.photoId);
      await requireStorage(context, user.id, 0);
      const edit = await saveEdit(context, user, photo, body.params);
      return { edit: editView(signer, edit), jobId: edit.jobId };
    });

    route('GET /photos/:id/edits', async ({ photo }) => {
      const { rows, currentEditId } = await editsOfPhoto(db, photo.id);
      // Read last, so that it is as new as the edits.
      const editError = (await findPhoto(db, photo.id))?.editError ?? null;
      return {
        editError,
        edits: rows.map((row) => editView(signer, row)),
        currentEditId,
        cameraFileName: photo.cameraFileName,
        originalThumbUrl: ownerImageUrl(signer, photo.thumbKey),
      };
    });

    route('POST /photos/:id/edit-preview', ({ user, photo, body }) => preview(user, photo, body));

    route('POST /photos/:id/revert', async ({ photo, body }) =>
      photoView(signer, await revert(context, photo, body.editId)),
    );

    route('POST /events/:id/batch', async ({ user, event, body }) => {
      await requireStorage(context, user.id, 0);
      return startBatch(context, user, event.id, body);
    });

    route('GET /events/:id/batch', async ({ event }) => {
      const batch = await latestBatch(db, event.id);
      return {
        batch: batch ? { ...batch, createdAt: batch.createdAt.toISOString() } : null,
        ownWork: { kept: await countOwnWork(db, event.id, 'kept'), all: await countOwnWork(db, event.id, 'all') },
      };
    });

    route('POST /jobs/:id/retry', async ({ user, params }) => {
      await retryFailures(context, user, await ownedJob(db, user.id, params.id));
      return { jobId: params.id };
    });

    route('POST /jobs/:id/stop', async ({ user, params }) => {
      await stopBatch(db, await ownedJob(db, user.id, params.id));
      return { ok: true };
    });

    route('POST /jobs/:id/undo', async ({ user, params }) => {
      await undoBatch(db, await ownedJob(db, user.id, params.id));
      return { ok: true };
    });
  },
};
