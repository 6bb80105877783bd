// The first stage, on threads that analysis does not use: capture details, the thumbnail, and which photo a file belongs to.
import { PREVIEW_EDGE } from '@gallery/contract';
import { judgeOriginal, looksEdited, type FileDescription, type Lane } from '@gallery/vision';
import type { Context } from '../../context';
import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { purgeFolderJob } from '../../store/purge';
import { findEvent, inEvent } from '../events/repository';
import type { EventRow } from '../events/tables';
import { originalKey } from '../photos/keys';
import { plausibleTime } from './announce';
import { findSource, placeFile, traitsOf, versionToShow } from './finished';
import { convertedKey, renditionKey, standInFolder } from './keys';
import { moveOut, pairAgain } from './pairing';
import { filesBeside, findFile, updateFile } from './repository';
import { settle } from './settle';
import type { FileRow, Reading } from './tables';

type Deps = Pick<Context, 'db' | 'jobs' | 'store' | 'vision'>;
export type Facts = Pick<FileRow, 'exifTime' | 'cameraId'> & { reading: Reading };

/** Raise it when a reading changes meaning, and stored files are read again. */
export const DESCRIBE_VERSION = 2;

/** A smaller preview gives way to a picture from its original. */
const GOOD_PREVIEW_EDGE = 0.9 * PREVIEW_EDGE;
/** Work that began on a preview can still read it for this long. */
const STAND_IN_SECONDS = 600;

export async function readFile(
  { store, vision }: Deps,
  { timeZone }: EventRow,
  file: FileRow,
  key: string,
  lane: Lane,
  signal: AbortSignal,
): Promise<Pick<FileDescription, 'thumb' | 'error'> & { facts: Facts }> {
  const found = await store.withLocalFile(key, (path) => vision.run('describe', { path, timeZone }, lane, signal));
  const { capturedAt, cameraId, width, height, details, marks, origin, hasOffset, converted, thumb, error } = found;
  if (converted) await store.put(convertedKey(file), converted);
  const reading = { width, height, details, marks, origin, hasOffset, isConverted: Boolean(converted) };
  return { thumb, error, facts: { exifTime: plausibleTime(capturedAt), cameraId, reading } };
}

/** Decodes the original's own pixels: its thumbnail may have come from the same screen copy as the preview. */
async function judgeAgainstPreview(
  { store, vision }: Deps,
  file: FileRow,
  facts: Facts,
  standIn: FileRow,
  run: JobRun,
) {
  const shots = [await store.read(standIn.thumbKey!)];
  const key = facts.reading.isConverted ? convertedKey(file) : originalKey(file.eventId, file.sha256);
  const { likenesses } = await store.withLocalFile(key, (source) =>
    vision.run('comparePictures', { source, shots }, 'analysis', run.signal),
  );
  const verdict = judgeOriginal(likenesses[0]!);
  if (verdict === 'other') return standIn.id === file.id ? verdict : 'unclear';
  const edge = ({ width, height }: Reading): number => Math.max(width, height);
  const isSharpEnough = edge(standIn.reading!) >= Math.min(GOOD_PREVIEW_EDGE, edge(facts.reading));
  // Bursts were grouped by what the preview said.
  const isSameMoment = standIn.cameraId === facts.cameraId && standIn.exifTime?.getTime() === facts.exifTime?.getTime();
  return isSharpEnough && isSameMoment ? verdict : 'unclear';
}

interface Look {
  facts?: Facts;
  thumb: Uint8Array | null;
  error: string | null;
  likeness?: ReturnType<typeof judgeOriginal>;
}

/** Reads the file itself if it has arrived, and otherwise its preview. */
export async function describeFile(deps: Deps, fileId: string, run: JobRun): Promise<void> {
  const { db, jobs, store } = deps;
  const files = await filesBeside(db, fileId);
  const file = files.find(({ id }) => id === fileId);
  const event = file && (await findEvent(db, file.eventId));
  if (!file || !event) return;
  const isOriginal = file.uploadState === 'uploaded';
  const isUnread = (row?: FileRow): row is FileRow => row?.readable === null && (isOriginal || !row.thumbKey);
  const key = isOriginal ? originalKey(event.id, file.sha256) : file.previewKey;
  if (!key || !isUnread(file)) return;

  const standIn = [file, ...(file.role === 'finished' ? [] : files)].find((each) => each.previewKey && each.thumbKey);
  async function look(): Promise<Look> {
    const read = await readFile(deps, event!, file!, key!, file!.thumbKey ? 'analysis' : 'thumbnail', run.signal);
    if (!standIn || !isOriginal || !read.thumb) return read;
    return { ...read, likeness: await judgeAgainstPreview(deps, file!, read.facts, standIn, run) };
  }
  const { facts, thumb, error, likeness } = await look().catch((cause: unknown): Look => ({
    thumb: null,
    error: finalReason(cause, run.attempt),
  }));
  const thumbKey = likeness === 'same' ? standIn!.thumbKey! : renditionKey(event.id, key, 'thumb');
  if (thumb && likeness !== 'same') await store.put(thumbKey, thumb);

  // An editor's marks settle it from the preview. Without them, only the original's size tells an export from a copy.
  const read = { ...file, ...facts };
  const wasMatched = file.reading !== null && looksEdited(traitsOf(file)) && likeness !== 'other';
  const mayBeFinished = file.role === 'camera' && !wasMatched && (isOriginal || looksEdited(traitsOf(read)));
  const source = thumb && mayBeFinished ? await findSource(deps, read, thumb, run) : null;

  await inEvent(db, event.id, async (tx, lockedEvent) => {
    const locked = { jobs, tx, event: lockedEvent };
    const current = await findFile(tx, fileId);
    if (!isUnread(current)) return;
    if (lockedEvent.timeZone !== event.timeZone) throw new Error("The event's time zone changed meanwhile.");
    if (!isOriginal && !thumb) return void (await updateFile(tx, fileId, { previewKey: null }));

    let changed = await updateFile(tx, fileId, {
      ...(facts &&
        (thumb || !current.reading) && { ...facts, reading: JSON.stringify({ ...current.reading, ...facts.reading }) }),
      ...(thumb && { thumbKey }),
      ...(isOriginal && { readable: Boolean(thumb), error }),
      ...(isOriginal && thumb && { previewKey: null, describedVersion: DESCRIBE_VERSION }),
    });
    if (current.previewKey && !changed.previewKey) {
      await jobs.send(tx, purgeFolderJob, { folder: standInFolder(file) }, { delaySeconds: STAND_IN_SECONDS });
    }
    // Its verdict, subjects and picks were the preview's, and end with it.
    if (likeness === 'other') {
      changed = await moveOut(
        locked,
        changed.role === 'finished' ? await updateFile(tx, fileId, { role: 'camera' }) : changed,
      );
    }
    const [paired, half] = changed.role === 'finished' ? [changed] : await pairAgain(locked, changed);
    const { photoId, candidates, versionId } = await placeFile(locked, paired, half, source);
    await settle(locked, photoId, { candidates, ...(await versionToShow(tx, photoId, versionId)) });
  });
}
