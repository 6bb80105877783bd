import { PREVIEW_EDGE } from '@gallery/contract';
import { hasMissedFocus } from '@gallery/vision';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import { defineJob, handle, type JobHandler, type JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import type { JobQueue } from '../../jobs/queue';
import { inEvent } from '../events/repository';
import type { EventRow } from '../events/tables';
import { findPhoto, findPhotos } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { changedVerdicts } from './decide';
import { findFrame, leadsOf, updateFrame } from './frames';
import { findMembers, updateSettings } from './repository';
import { decideBursts } from './service';

type Parts = Pick<Context, 'db' | 'store' | 'vision' | 'log'>;

const focusJob = defineJob<{ photoId: string }>('measure-focus', { coalesce: true });

/** A picture no larger than the one that analysis reads has nothing more to show at 100%. */
const hasMoreToShow = ({ width, height }: PhotoRow): boolean => Math.max(width, height) > PREVIEW_EDGE;

/** Call once the photo is analysed, and shown from the camera's own file. */
export async function queueFocus(jobs: JobQueue, tx: Tx, photoId: string): Promise<void> {
  const photo = await findPhoto(tx, photoId);
  if (!photo || !hasMoreToShow(photo)) return;
  const frame = await findFrame(tx, photoId);
  if (frame?.evidence.faces.some(({ eyeBand }) => eyeBand))
    await jobs.send(tx, focusJob, { photoId }, { key: photoId });
}

const guestsHave = (event: EventRow, photo: PhotoRow): boolean =>
  event.galleryState === 'published' && photo.stage === 'released' && photo.cullState === 'kept' && !photo.hidden;

/** Decides the burst again. A photo that guests already have is not taken from them for its focus alone. */
export async function storeSoftness(tx: Tx, event: EventRow, photoId: string, softness: number): Promise<void> {
  await updateFrame(tx, photoId, { softness });
  const leadIds = await leadsOf(tx, [photoId]);
  const losing = changedVerdicts(await findMembers(tx, leadIds)).filter(({ cullState }) => cullState === 'rejected');
  const photos = await findPhotos(
    tx,
    event.id,
    losing.map(({ id }) => id),
  );
  await updateSettings(
    tx,
    photos.filter((photo) => guestsHave(event, photo)).map(({ id }) => id),
    { spared: true },
  );
  await decideBursts(tx, leadIds);
}

async function measureFocus({ db, store, vision, log }: Parts, photoId: string, run: JobRun): Promise<void> {
  const [photo, frame] = [await findPhoto(db, photoId), await findFrame(db, photoId)];
  const regions = frame?.evidence.faces.flatMap(({ eyeBand }) => eyeBand ?? []) ?? [];
  if (!photo || photo.shown === 'finished' || !frame || regions.length === 0) return;
  const widths = await store
    .withLocalFile(photo.storageKey, (source) => vision.run('measureFocus', { source, regions }, 'bulk', run.signal))
    .catch((error: unknown) =>
      log.warn({ photoId, reason: finalReason(error, run.attempt) }, 'focus was not measured'),
    );
  if (!widths) return;

  await inEvent(db, photo.eventId, async (tx, event) => {
    // It may have turned out to be another picture meanwhile.
    const current = await findFrame(tx, photoId);
    if (!current || Buffer.compare(current.signature, frame.signature) !== 0) return;
    const faces = frame.evidence.faces.map((face, index) => ({
      ...face,
      focus: hasMissedFocus(widths[index]!) ? 'soft' : 'sharp',
    }));
    await updateFrame(tx, photoId, { evidence: JSON.stringify({ ...frame.evidence, faces }) });
    await storeSoftness(tx, event, photoId, Math.min(...widths));
  });
}

export const focusHandler = (parts: Parts): JobHandler =>
  handle(focusJob, ({ photoId }, run) => measureFocus(parts, photoId, run));
