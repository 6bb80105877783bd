import pLimit from 'p-limit';
import { publish } from '../../bus';
import type { Context } from '../../context';
import type { AdminTask } from '../../feature';
import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { inEvent } from '../events/repository';
import { recallErased } from './erased';
import { storeFaces } from './indexing';
import { queueRefinement, queueReindex } from './queueing';
import {
  countUnscanned,
  eventsToRefine,
  findUnscanned,
  isStillShown,
  type PhotoToScan,
  recordScan,
} from './repository/scans';

/** One job does this many and queues the next, so that events take turns. */
const PHOTOS_PER_JOB = 20;

async function reindexPhoto(context: Context, eventId: string, photo: PhotoToScan, run: JobRun): Promise<void> {
  const { db, store, vision, embedder, log } = context;
  const records = await store
    .withLocalFile(photo.storageKey, (source) => vision.run('readFaces', { source, embedder }, 'bulk', run.signal))
    .catch((error: unknown) => log.warn({ photoId: photo.id, reason: finalReason(error, run.attempt) }, 'not indexed'));

  await recallErased(context, eventId);
  await inEvent(db, eventId, async (tx, event) => {
    if (!event.faceMatching || !(await isStillShown(tx, photo))) return;
    // An unreadable photo keeps the subjects that it has, and must not hold up the rest.
    await (records
      ? storeFaces(context, tx, event, photo.id, records)
      : recordScan(tx, eventId, photo.id, embedder.version));
  });
}

/** Indexes the photos that the current model has not seen. Verdicts and renditions are left alone. */
export async function reindexEvent(context: Context, eventId: string, run: JobRun): Promise<void> {
  const { db, jobs, embedder } = context;
  const photos = await findUnscanned(db, eventId, embedder.version, PHOTOS_PER_JOB);
  if (photos.length === 0) return queueRefinement(jobs, db, eventId, { priority: -1 });
  const inTurn = pLimit(context.vision.threads.bulk);
  await Promise.all(photos.map((photo) => inTurn(() => reindexPhoto(context, eventId, photo, run))));
  await publish(db, eventId, { type: 'changed', topic: 'subjects' });
  await queueReindex(jobs, db, eventId);
}

/** After an upgrade or a change of model, and for work that a failure has left behind. */
export async function catchUp({ db, jobs, embedder }: Context): Promise<void> {
  for (const { eventId } of await countUnscanned(db, embedder.version)) await queueReindex(jobs, db, eventId);
  for (const id of await eventsToRefine(db, embedder.version)) await queueRefinement(jobs, db, id, { priority: -1 });
}

export const reindexTask: AdminTask = {
  name: 'reindex',
  args: [],
  summary: 'Show how many photos are left to index after a change of FACE_MODEL',
  async run({ db, jobs, embedder }) {
    const events = await countUnscanned(db, embedder.version);
    for (const { eventId } of events) await queueReindex(jobs, db, eventId);
    const photos = events.reduce((total, { count }) => total + count, 0);
    if (photos === 0) return `Every photo is indexed with ${embedder.version}.`;
    return `Photos left to index with ${embedder.version}: ${photos}. The server works through them; run this again to see how far it is.`;
  },
};
