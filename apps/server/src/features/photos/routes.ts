import { splitFileName, type Photo } from '@gallery/contract';
import { notFound } from '../../errors';
import type { Feature } from '../../feature';
import { sendStored } from '../../http/send-file';
import { ownerDownloadUrl, ownerImageUrl } from '../../store/media-urls';
import { originalKey } from './keys';
import { listCameras } from './clocks';
import { currentLook, isFullSize } from './look';
import { changedSince, countPhotos, latestVersion, newestPhotos } from './repository';
import type { PhotoRow } from './tables';
import { photoView } from './view';

const storedFiles = (photo: PhotoRow): PhotoRow['files'] =>
  photo.files.filter((file) => file.uploadState === 'uploaded');

function opensInBrowser(photo: PhotoRow): boolean {
  const kind = photo.editOutputKey ? 'jpeg' : photo.files.find(({ sha256 }) => photo.storageKey.endsWith(sha256))?.kind;
  return isFullSize(photo) && ['jpeg', 'png', 'webp', 'avif'].includes(kind ?? '');
}

export const photos: Feature = {
  routes(route, { db, signer, store }) {
    const view = (row: PhotoRow): Photo => photoView(signer, row);

    route('GET /events/:id/photos', async ({ event, query }) => {
      const since = Number(query.since ?? 0);
      const rows = await changedSince(db, event.id, since, query.limit + 1);
      const page = rows.slice(0, query.limit);
      return {
        photos: page.map(view),
        cursor: String(page.at(-1)?.version ?? Math.min(since, await latestVersion(db, event.id))),
        restoredAt: event.restoredAt?.toISOString(),
        hasMore: rows.length > page.length,
      };
    });

    route('GET /events/:id/photos/newest', async ({ event, query }) => {
      // Read first, so that following this cursor repeats a change rather than misses one.
      const cursor = String(await latestVersion(db, event.id));
      const rows = await newestPhotos(db, event.id, query.limit);
      const counts = await countPhotos(db, event.id);
      return { cursor, restoredAt: event.restoredAt?.toISOString(), photos: rows.map(view), counts };
    });

    route('GET /photos/:id', async ({ photo }) => {
      const downloads = storedFiles(photo).map(({ name, sha256 }) => ({
        name,
        key: originalKey(photo.eventId, sha256),
      }));
      if (photo.editOutputKey) {
        downloads.unshift({ name: `${splitFileName(photo.cameraFileName).stem}-edited.jpg`, key: photo.editOutputKey });
      }
      return {
        ...view(photo),
        details: photo.details,
        fullUrl: opensInBrowser(photo) ? ownerImageUrl(signer, currentLook(photo).fullKey) : null,
        downloads: downloads.map(({ name, key }) => ({ name, url: ownerDownloadUrl(signer, key, name) })),
      };
    });

    route('GET /photos/:id/thumb', async ({ photo, reply }) => {
      const { thumbKey } = currentLook(photo);
      if (!thumbKey) throw notFound('The thumbnail');
      return sendStored(store, reply, thumbKey);
    });

    route('GET /photos/:id/original', async ({ photo, query, reply }) => {
      const file = storedFiles(photo).find(({ kind }) => !query.kind || kind === query.kind);
      if (!file) throw notFound('The file');
      return sendStored(store, reply, originalKey(photo.eventId, file.sha256), {
        fileName: file.name,
        extension: file.kind,
      });
    });

    route('GET /events/:id/cameras', async ({ event }) => ({ cameras: await listCameras(db, event.id) }));
  },
};
