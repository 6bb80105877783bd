// Opens a file or its preview, and changes no row.
import { PREVIEW_EDGE } from '@gallery/contract';
import { judgeOriginal, type FileDescription, type Lane } from '@gallery/vision';
import type { Context } from '../../context';
import type { JobRun } from '../../jobs/definition';
import type { EventRow } from '../events/tables';
import { originalKey } from '../photos/keys';
import { plausibleTime } from './announce';
import { convertedKey } from './keys';
import type { FileRow, Reading } from './tables';

type Deps = Pick<Context, 'store' | 'vision'>;
type Facts = Pick<FileRow, 'exifTime' | 'cameraId'> & { reading: Reading };

/** A smaller preview gives way to a picture from its original. */
const GOOD_PREVIEW_EDGE = 0.9 * PREVIEW_EDGE;

export async function readFile(
  { store, vision }: Deps,
  file: FileRow,
  { key, lane, ...options }: { key: string; lane: Lane; timeZone: string; ownPixels?: boolean },
  signal: AbortSignal,
): Promise<Pick<FileDescription, 'thumb' | 'error'> & { facts: Facts }> {
  const found = await store.withLocalFile(key, (path) => vision.run('describe', { path, ...options }, lane, signal));
  const { capturedAt, cameraId, converted, thumb, error, ...rest } = found;
  if (converted) await store.put(convertedKey(file), converted);
  const reading = { ...rest, isConverted: Boolean(converted) };
  return { thumb, error, facts: { exifTime: plausibleTime(capturedAt), cameraId, reading } };
}

export interface Look {
  facts?: Facts;
  thumb: Uint8Array | null;
  error: string | null;
  /** What the file is to the preview that stood in for it. */
  likeness?: ReturnType<typeof judgeOriginal>;
}

export async function lookAt(
  deps: Deps,
  { timeZone }: EventRow,
  { file, key, standIn }: Unread,
  run: JobRun,
): Promise<Look> {
  const lane = file.thumbKey ? 'analysis' : 'thumbnail';
  // The preview may have been made from the file's screen copy, which would then prove nothing.
  const read = await readFile(deps, file, { key, lane, timeZone, ownPixels: Boolean(standIn) }, run.signal);
  if (!standIn || !read.thumb) return read;

  const pictures = { source: read.thumb, shots: [await deps.store.read(standIn.thumbKey!)] };
  const verdict = judgeOriginal((await deps.vision.run('comparePictures', pictures, lane, run.signal))[0]!);
  const { reading, cameraId, exifTime } = read.facts;
  const edge = ({ width, height }: Reading): number => Math.max(width, height);
  const isSharpEnough = edge(standIn.reading!) >= Math.min(GOOD_PREVIEW_EDGE, edge(reading));
  // Bursts were grouped by what the preview said.
  const isSameMoment = standIn.cameraId === cameraId && standIn.exifTime?.getTime() === exifTime?.getTime();
  return { ...read, likeness: verdict === 'same' && !(isSharpEnough && isSameMoment) ? 'unclear' : verdict };
}

export interface Unread {
  file: FileRow;
  key: string;
  isOriginal: boolean;
  /** The file whose preview has stood in for this original: itself, or its other half. */
  standIn?: FileRow;
}

export const awaitsReading = ({ readable, thumbKey }: FileRow, isOriginal: boolean): boolean =>
  readable === null && (isOriginal || !thumbKey);

/** The file itself if it has arrived, and otherwise its preview. */
export function unreadOf(fileId: string, files: FileRow[]): Unread | null {
  const file = files.find(({ id }) => id === fileId);
  const isOriginal = file?.uploadState === 'uploaded';
  if (!file || !awaitsReading(file, isOriginal)) return null;
  if (!isOriginal) return file.previewKey ? { file, isOriginal, key: file.previewKey } : null;
  const halves = file.role === 'finished' ? [] : files.filter(({ role }) => role !== 'finished');
  const standIn = [file, ...halves].find(({ previewKey, thumbKey }) => previewKey && thumbKey);
  return { file, isOriginal, key: originalKey(file.eventId, file.sha256), standIn };
}
