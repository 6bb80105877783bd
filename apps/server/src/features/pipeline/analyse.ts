// The stages after the first: analysed, edited and released.
import type { Stage } from '@gallery/contract';
import { isFileFault } from '@gallery/vision';
import type { Context } from '../../context';
import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { queueFocus } from '../culling/focus';
import { storeAssessment } from '../culling/service';
import { editOnArrival } from '../edits/step';
import { findEvent, inEvent } from '../events/repository';
import type { EventRow } from '../events/tables';
import { findPhoto, updatePhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { recallErased } from '../subjects/erased';
import { indexPhoto } from '../subjects/indexing';
import { renditionKey } from './keys';
import { queueArrivalEdit, type AnalysisOrder } from './queueing';
import { filesOfPhoto, moveStage, updateFile, type FileChanges } from './repository';
import { settle, weigh, type Locked } from './settle';

const awaitsAnalysis = (photo?: PhotoRow): photo is PhotoRow => photo?.analysis === 'pending' && photo.shown !== null;

const afterEditing = ({ holdForReview }: EventRow): Stage => (holdForReview ? 'edited' : 'released');

/** A photo passes each stage once: a new picture of one that guests already have stays with them. */
async function stageAfterAnalysis({ jobs, tx, event }: Locked, photo: PhotoRow): Promise<Stage> {
  if (photo.stage !== 'described' || photo.candidates.length > 0) return photo.stage;
  if (!event.arrivalPresetId) return afterEditing(event);
  await queueArrivalEdit(jobs, tx, event.id, photo.id);
  return 'analysed';
}

async function changeShownFile({ tx }: Locked, photo: PhotoRow, changes: FileChanges): Promise<void> {
  const { shown } = weigh(await filesOfPhoto(tx, photo.id), photo.finishedSha256);
  await updateFile(tx, shown!.file.id, changes);
}

/** A thumbnail may come from a screen copy, so damage can first show here. The photo's next best file then takes over. */
async function setAsideDamaged(locked: Locked, photo: PhotoRow, error: string): Promise<void> {
  const loss = photo.shown === 'preview' ? { previewKey: null } : { readable: false, error, describedVersion: null };
  await changeShownFile(locked, photo, { ...loss, thumbKey: null });
  await settle(locked, photo.id);
}

/** Scores, verdict, faces, subjects and the next stage commit together, so `done` means all of them, exactly once. */
export async function analysePhoto(context: Context, order: AnalysisOrder, run: JobRun): Promise<void> {
  const { db, jobs, store, vision, metrics } = context;
  const { photoId } = order;
  const photo = await findPhoto(db, photoId);
  const event = photo && (await findEvent(db, photo.eventId));
  if (!awaitsAnalysis(photo) || !event) return;

  const stopTimer = metrics.analysisSeconds.startTimer();
  const embedder = event.faceMatching ? context.embedder : null;
  const outcome = await store
    .withLocalFile(photo.storageKey, (source) => vision.run('analyse', { source, embedder }, 'analysis', run.signal))
    .catch((error: unknown) => ({ reason: finalReason(error, run.attempt), isDamaged: isFileFault(error) }));
  stopTimer();
  const previewKey = renditionKey(event.id, photo.storageKey, 'preview');
  const thumbKey = renditionKey(event.id, photo.storageKey, 'final-thumb');
  if ('preview' in outcome) {
    await Promise.all([store.put(previewKey, outcome.preview), outcome.thumb && store.put(thumbKey, outcome.thumb)]);
  }
  await recallErased(context, event.id);

  await inEvent(db, event.id, async (tx, lockedEvent) => {
    const locked = { jobs, tx, event: lockedEvent };
    const current = await findPhoto(tx, photoId);
    // Another picture may have arrived meanwhile, and brought its own job.
    if (!awaitsAnalysis(current) || current.thumbKey !== photo.thumbKey) return;
    if ('reason' in outcome && outcome.isDamaged) return setAsideDamaged(locked, current, outcome.reason);
    const stage = await stageAfterAnalysis(locked, current);
    if ('reason' in outcome) {
      return void (await updatePhoto(tx, photoId, { stage, analysis: 'failed', analysisError: outcome.reason }));
    }
    if (outcome.thumb) await changeShownFile(locked, current, { thumbKey });
    const pictures = { previewKey, ...(outcome.thumb && { thumbKey }) };
    await updatePhoto(tx, photoId, { ...pictures, stage, analysis: 'done', analysedVersion: outcome.version });
    // Until it is placed, it must not push its own shot out as a duplicate.
    if (current.candidates.length > 0) return;
    // A finished version is never culled, and going back from one finds the verdict as it was.
    const reframed = order.reframed || current.shown === 'finished';
    if (!reframed || !current.scores) await storeAssessment(tx, lockedEvent, photoId, outcome);
    await indexPhoto(context, tx, lockedEvent, photoId, embedder && outcome.faces, { reframed });
    if (!reframed && current.shown !== 'preview') await queueFocus(jobs, tx, photoId);
  });
  if (order.uploadedAt) metrics.uploadToVerdictSeconds.observe((Date.now() - order.uploadedAt) / 1000);
}

/** A preset that fails marks the photo, which then goes on unedited. */
export async function editPhoto(context: Context, photoId: string, { signal }: JobRun): Promise<void> {
  const photo = await findPhoto(context.db, photoId);
  if (photo?.stage !== 'analysed') return;
  if (!photo.mergedInto) await editOnArrival(context, photoId, signal);
  await inEvent(context.db, photo.eventId, (tx, event) =>
    moveStage(tx, event.id, 'analysed', afterEditing(event), [photoId]),
  );
}
