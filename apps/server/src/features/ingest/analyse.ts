import { isFileFault, type Analysis, type ImageSource } from '@gallery/vision';
import type { Context } from '../../context';
import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { storeAssessment } from '../culling/service';
import { findEvent, inEvent } from '../events/repository';
import { findPhoto, updatePhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { indexPhoto } from '../subjects/indexing';
import { takeConverted } from './converted';
import { setAsideDamaged } from './damaged';
import { renditionKey } from './renditions';

const awaitsAnalysis = (photo: PhotoRow | undefined): photo is PhotoRow =>
  photo?.analysis === 'pending' && photo.thumbKey === renditionKey(photo.eventId, photo.storageKey, 'thumb');

/** Scores, verdict, faces and subjects commit together, so `done` means all of them, exactly once. */
export async function analysePhoto(context: Context, photoId: string, run: JobRun): Promise<void> {
  const { db, store, vision, metrics } = context;
  const photo = await findPhoto(db, photoId);
  const event = photo && (await findEvent(db, photo.eventId));
  if (!awaitsAnalysis(photo) || !event) return;

  const stopTimer = metrics.analysisSeconds.startTimer();
  const embedder = event.faceMatching ? context.embedder : null;
  const analyse = (source: ImageSource): Promise<Analysis> =>
    vision.run('analyse', { source, embedder }, 'analysis', run.signal);
  const converted = takeConverted(photo.storageKey);
  const analysing = converted ? analyse(converted) : store.withLocalFile(photo.storageKey, analyse);
  const outcome = await analysing.catch((error: unknown) => ({
    reason: finalReason(error, run.attempt),
    isDamaged: isFileFault(error),
  }));
  stopTimer();
  const previewKey = renditionKey(event.id, photo.storageKey, 'preview');
  if ('preview' in outcome) await store.put(previewKey, outcome.preview);
  const thumb = 'thumb' in outcome && outcome.thumb;
  const thumbKey = renditionKey(event.id, photo.storageKey, thumb ? 'final-thumb' : 'thumb');
  if (thumb) await store.put(thumbKey, thumb);

  await inEvent(db, event.id, async (tx, lockedEvent) => {
    const current = await findPhoto(tx, photoId);
    // The JPEG of this RAW may have arrived meanwhile, and brought its own job.
    if (!awaitsAnalysis(current) || current.storageKey !== photo.storageKey) return;
    if ('reason' in outcome) {
      if (outcome.isDamaged) await setAsideDamaged(context.jobs, tx, current, outcome.reason);
      else await updatePhoto(tx, photoId, { analysis: 'failed', analysisError: outcome.reason });
      return;
    }
    await updatePhoto(tx, photoId, { analysis: 'done', analysisError: null, thumbKey, previewKey });
    await storeAssessment(tx, lockedEvent, photoId, outcome);
    await indexPhoto(context, tx, lockedEvent, photoId, embedder && outcome.faces);
  });
}
