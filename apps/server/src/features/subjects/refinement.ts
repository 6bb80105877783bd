// The slower reading of faces from a photo's original. It runs behind the live shots, and brings older events up to date.
import { FACE_READING_VERSION, type FaceRecord } from '@gallery/vision';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { publish } from '../../bus';
import type { Context } from '../../context';
import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { inEvent } from '../events/repository';
import { recallErased } from './erased';
import { storeFaces } from './indexing';
import { queueRefinement } from './queueing';
import { findFaces } from './repository/faces';
import { awaitsAnalysis, findUnrefined, isStillShown, markRefined, type PhotoToRefine } from './repository/scans';
import { settleNow } from './settling';

/** One job does this many and queues the next, so that events take turns and a new shot soon has the machine. */
const PHOTOS_PER_JOB = 6;
/** Settling reads the whole event, so a large one rests this many times as long as that took. */
const REST_PER_WORK = 5;
const LEAST_REST_MS = 5000;
const restingUntil = new LRUCache<string, number>({ max: 1000 });

async function refinePhoto(context: Context, eventId: string, photo: PhotoToRefine, run: JobRun): Promise<void> {
  const { db, store, vision, embedder, log } = context;
  const known = (await findFaces(db, 'photoId', [photo.id])).flatMap(({ box, erasedFrom }) =>
    box && !erasedFrom ? box : [],
  );
  async function read(source: string): Promise<FaceRecord[] | null> {
    const refined = await vision.run('refineFaces', { source, embedder, known }, 'bulk', run.signal);
    if (refined || photo.version === FACE_READING_VERSION) return refined;
    return vision.run('readFaces', { source, embedder }, 'bulk', run.signal);
  }
  const records = await store
    .withLocalFile(photo.storageKey, read)
    .catch((error: unknown) => log.warn({ photoId: photo.id, reason: finalReason(error, run.attempt) }, 'not refined'));

  await recallErased(context, eventId);
  await inEvent(db, eventId, async (tx, event) => {
    if (!event.faceMatching || !(await isStillShown(tx, photo))) return;
    if (records) await storeFaces(context, tx, event, photo.id, records);
    await markRefined(tx, photo.id);
  });
}

async function settleWhenRested(context: Context, eventId: string, { signal }: JobRun): Promise<void> {
  const rest = (restingUntil.get(eventId) ?? 0) - Date.now();
  if (rest > LEAST_REST_MS) {
    return queueRefinement(context.jobs, context.db, eventId, { delaySeconds: Math.ceil(rest / 1000) });
  }
  const start = Date.now();
  await settleNow(context, eventId, signal);
  restingUntil.set(eventId, Date.now() + REST_PER_WORK * (Date.now() - start));
}

export async function refineEvent(context: Context, eventId: string, run: JobRun): Promise<void> {
  const { db, jobs, embedder, vision } = context;
  // The last of those photos queues this again.
  if (await awaitsAnalysis(db, eventId)) return;
  const photos = await findUnrefined(db, eventId, embedder.version, PHOTOS_PER_JOB);
  // A thread stays free for exports and batches, which somebody is waiting for.
  const inTurn = pLimit(Math.max(vision.threads.bulk - 1, 1));
  await Promise.all(photos.map((photo) => inTurn(() => refinePhoto(context, eventId, photo, run))));

  const isCatchingUp = photos.some(({ version }) => version < FACE_READING_VERSION);
  if (isCatchingUp) await publish(db, eventId, { type: 'changed', topic: 'subjects' });
  if (photos.length < PHOTOS_PER_JOB) await settleWhenRested(context, eventId, run);
  else await queueRefinement(jobs, db, eventId, { priority: isCatchingUp ? -1 : 0 });
}
