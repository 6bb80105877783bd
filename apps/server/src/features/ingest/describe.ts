import type { Context } from '../../context';
import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { queueRemake } from '../edits/queueing';
import { findEvent, inEvent } from '../events/repository';
import { correctedTime } from '../photos/clocks';
import { updatePhoto } from '../photos/repository';
import { plausibleTime } from '../uploads/announce';
import { originalKey } from '../uploads/keys';
import { summariseFiles } from '../uploads/photo-summary';
import { findFile, updateFile } from '../uploads/repository';
import { keepConverted } from './converted';
import { queueAnalysis } from './queueing';
import { regroup } from './regroup';
import { renditionKey } from './renditions';

type Deps = Pick<Context, 'db' | 'jobs' | 'store' | 'vision'>;

const NOTHING_READ = {
  capturedAt: null,
  cameraId: null,
  details: null,
  width: 0,
  height: 0,
  thumb: null,
  converted: null,
};

/** The quick first step: capture details and the thumbnail, on threads that analysis does not use. */
export async function describeUpload({ db, jobs, store, vision }: Deps, fileId: string, run: JobRun): Promise<void> {
  const uploaded = await findFile(db, fileId);
  const event = uploaded && (await findEvent(db, uploaded.eventId));
  if (!uploaded || !event) return;

  const key = originalKey(event.id, uploaded.sha256);
  const { capturedAt, cameraId, details, width, height, thumb, converted, error } = await store
    .withLocalFile(key, (path) => vision.run('describe', { path, timeZone: event.timeZone }, 'thumbnail', run.signal))
    .catch((cause: unknown) => ({ ...NOTHING_READ, error: finalReason(cause, run.attempt) }));
  const thumbKey = renditionKey(event.id, key, 'thumb');
  if (thumb) await store.put(thumbKey, thumb);
  if (converted) keepConverted(key, converted);

  await inEvent(db, event.id, async (tx, lockedEvent) => {
    const read = await updateFile(tx, fileId, {
      readable: Boolean(thumb),
      error,
      exifTime: plausibleTime(capturedAt),
      cameraId,
    });
    const file = await regroup(jobs, tx, lockedEvent, read);
    const photo = await summariseFiles(tx, file.photoId);
    const hasPicture = photo.files.some((half) => half.uploadState === 'uploaded' && !half.error);
    const isRepeat = photo.thumbKey === thumbKey || photo.thumbKey === renditionKey(event.id, key, 'final-thumb');
    const isShownByOtherHalf = hasPicture && photo.storageKey !== key;
    if (isRepeat || isShownByOtherHalf) return;

    const cameraTime = file.exifTime ?? file.reportedAt;
    await updatePhoto(tx, photo.id, {
      cameraId,
      cameraTime,
      capturedAt: await correctedTime(tx, event.id, cameraId, cameraTime),
      details: details && JSON.stringify(details),
      ...(thumb && { width, height, thumbKey }),
      analysis: thumb ? 'pending' : 'failed',
      analysisError: error,
    });
    if (thumb && photo.thumbKey) await queueRemake(jobs, tx, photo.id);
    if (thumb) await queueAnalysis(jobs, tx, { ...file, updatedAt: uploaded.updatedAt });
  });
}
