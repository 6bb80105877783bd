// Results of an older version are made again in the background. No verdict changes, and no picture.
import { ANALYSIS_VERSION } from '@gallery/vision';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { OwnerDeleted } from '../../errors';
import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import type { JobQueue } from '../../jobs/queue';
import { MissingFileError } from '../../store/media-store';
import { shelveAssessment } from '../culling/service';
import { findEvent, inEvent } from '../events/repository';
import { originalKey } from '../photos/keys';
import { findPhoto, updatePhoto } from '../photos/repository';
import type { PhotoRow } from '../photos/tables';
import { DESCRIBE_VERSION } from './describe';
import { redoJob } from './queueing';
import { readFile } from './read';
import { countStale, findStale, updateFile } from './repository';
import { settle } from './settle';
import type { FileRow } from './tables';

const VERSIONS = { described: DESCRIBE_VERSION, analysed: ANALYSIS_VERSION };

export const redoProgress = (db: Db, eventId: string): ReturnType<typeof countStale> =>
  countStale(db, VERSIONS, eventId);

export async function queueRedo(jobs: JobQueue, db: Db): Promise<void> {
  const { files, photos } = await findStale(db, VERSIONS, 1);
  if (files.length + photos.length > 0) await jobs.send(db, redoJob, {}, { key: 'all' });
}

/** What cannot be read again keeps its old result, and holds up nothing else. */
function keepOld({ log }: Context, { attempt }: JobRun): (error: unknown) => null {
  return (error) => {
    log.warn({ reason: error instanceof MissingFileError ? error.message : finalReason(error, attempt) }, 'not redone');
    return null;
  };
}

async function describeAgain(context: Context, file: FileRow, run: JobRun): Promise<void> {
  const { db, jobs } = context;
  const before = await findEvent(db, file.eventId);
  if (!before) return;
  const key = originalKey(file.eventId, file.sha256);
  const read = await readFile(context, file, { key, lane: 'bulk', timeZone: before.timeZone }, run.signal).catch(
    keepOld(context, run),
  );
  await inEvent(db, file.eventId, async (tx, event) => {
    if (event.timeZone !== before.timeZone) return;
    const facts = read?.thumb && { ...read.facts, reading: JSON.stringify(read.facts.reading) };
    const { photoId } = await updateFile(tx, file.id, { ...facts, describedVersion: DESCRIBE_VERSION });
    if (facts) await settle({ jobs, tx, event }, photoId, { isRedo: true });
  });
}

async function analyseAgain(
  context: Context,
  { id, eventId, storageKey, shown }: PhotoRow,
  run: JobRun,
): Promise<void> {
  const { db, store, vision } = context;
  const analyse = (source: string) => vision.run('analyse', { source, embedder: null }, 'bulk', run.signal);
  const isCulled = shown !== null && shown !== 'finished';
  const found = isCulled && (await store.withLocalFile(storageKey, analyse).catch(keepOld(context, run)));
  await inEvent(db, eventId, async (tx, event) => {
    const photo = (await findPhoto(tx, id))!;
    if (found && photo.scores && photo.storageKey === storageKey) await shelveAssessment(tx, event, id, found);
    await updatePhoto(tx, id, { analysedVersion: ANALYSIS_VERSION });
  });
}

/** One file or photo to a job, so that a failure counts against it alone. Faces have a redo of their own. */
export async function redoNext(context: Context, run: JobRun): Promise<void> {
  const { files, photos } = await findStale(context.db, VERSIONS, 1);
  // An event that is deleted meanwhile must not end the others' turn.
  const unlessDeleted = (error: unknown): void => {
    if (!(error instanceof OwnerDeleted)) throw error;
  };
  if (files[0]) await describeAgain(context, files[0], run).catch(unlessDeleted);
  else if (photos[0]) await analyseAgain(context, photos[0], run).catch(unlessDeleted);
  await queueRedo(context.jobs, context.db);
}
