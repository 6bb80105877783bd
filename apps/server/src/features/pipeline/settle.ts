// A photo's row follows from its files. Whatever changes a file calls `settle`, which also starts the work that follows.
import { randomUUID } from 'node:crypto';
import { weighFiles, type PhotoFile, type Weighing } from '@gallery/contract';
import type { Updateable } from 'kysely';
import type { Tx } from '../../db/tables';
import type { JobQueue } from '../../jobs/queue';
import { queueFocus } from '../culling/focus';
import { decideAgain } from '../culling/service';
import { queueRemake } from '../edits/queueing';
import { setAsideEdits } from '../edits/step';
import type { EventRow } from '../events/tables';
import { correctedTime } from '../photos/clocks';
import { originalKey } from '../photos/keys';
import { findPhoto, insertPhoto, updatePhoto } from '../photos/repository';
import type { PhotoRow, PhotosTable } from '../photos/tables';
import { queueRefinement } from '../subjects/queueing';
import { convertedKey } from './keys';
import { queueAnalysis } from './queueing';
import { filesOfPhoto } from './repository';
import type { FileRow } from './tables';

/** A transaction that holds the event's lock. */
export interface Locked {
  jobs: JobQueue;
  tx: Tx;
  event: EventRow;
}

type Changes = Updateable<PhotosTable>;
type Listed = Omit<PhotoFile, 'hasPreview'> & Pick<FileRow, 'previewKey' | 'thumbKey'>;

const NO_PICTURE = { stage: 'announced', shown: null, thumbKey: null, previewKey: null, width: 0, height: 0 } as const;

function viewOf({ role, kind, name, byteSize, sha256, uploadState, error, previewKey, thumbKey }: Listed): PhotoFile {
  return { role, kind, name, byteSize, sha256, uploadState, error, hasPreview: Boolean(previewKey && thumbKey) };
}

export function weigh(files: FileRow[], finished: string | null): Weighing<FileRow> {
  return weighFiles(
    files.map((file) => ({ ...file, ...viewOf(file) })),
    finished,
  );
}

function sourceKey({ file, role }: NonNullable<Weighing<FileRow>['shown']>): string {
  if (role === 'preview') return file.previewKey!;
  return file.reading?.isConverted ? convertedKey(file) : originalKey(file.eventId, file.sha256);
}

/** The client's id is used when it is free, so that the client's tile keeps its identity. */
export async function startPhoto(
  tx: Tx,
  file: Listed & Pick<FileRow, 'eventId' | 'reportedAt' | 'shooter'>,
  id: string = randomUUID(),
): Promise<PhotoRow> {
  const photo = await insertPhoto(tx, {
    id,
    eventId: file.eventId,
    cameraFileName: file.name,
    cameraTime: file.reportedAt,
    capturedAt: file.reportedAt,
    storageKey: originalKey(file.eventId, file.sha256),
    shooter: file.shooter,
    files: JSON.stringify([viewOf(file)]),
    stage: 'announced',
    shown: null,
  });
  return photo ?? startPhoto(tx, file);
}

/** For a photo that has lost its last file. The row stays, so that other devices hear of it. */
export async function retire({ tx, event }: Locked, id: string, mergedInto: string): Promise<PhotoRow> {
  const gone = { mergedInto, deleted: true, files: '[]', candidates: '[]', analysis: 'done' } as const;
  const photo = await updatePhoto(tx, id, { ...NO_PICTURE, ...gone, analysedVersion: null });
  if (photo.scores) await decideAgain(tx, event, [id]);
  return photo;
}

/** The camera's own file says when and how the shot was taken, also while a finished version is shown. */
async function captureOf(
  tx: Tx,
  before: PhotoRow,
  { reading, cameraId, exifTime, reportedAt }: FileRow,
): Promise<Changes> {
  if (!reading) return {};
  const cameraTime = exifTime ?? reportedAt;
  const details = reading.details && JSON.stringify(reading.details);
  if (cameraId === before.cameraId && +cameraTime === +before.cameraTime) return { details };
  return { details, cameraId, cameraTime, capturedAt: await correctedTime(tx, before.eventId, cameraId, cameraTime) };
}

function marksOf(...files: (FileRow | undefined)[]): Pick<PhotoRow, 'rating' | 'label' | 'flaggedReject'> {
  const marks = files.flatMap((file) => file?.reading?.marks ?? []);
  return {
    rating: marks.find(({ rating }) => rating)?.rating ?? null,
    label: marks.find(({ label }) => label)?.label ?? null,
    flaggedReject: marks[0]?.rejected ?? false,
  };
}

/** Finishing a photo, and stars or a reject flag in its file, are the photographer's own verdict. */
function ownVerdict(before: PhotoRow, marks: ReturnType<typeof marksOf>, isNewlyFinished: boolean): Changes | null {
  if (before.userOverride && (before.cullState === 'rejected' || !isNewlyFinished)) return null;
  const isFlagged = marks.flaggedReject && !before.flaggedReject;
  if (!isFlagged && !isNewlyFinished && (!marks.rating || before.rating)) return null;
  return { userOverride: true, cullState: isFlagged ? 'rejected' : 'kept', cullReason: null };
}

function failureOf(files: FileRow[]): Changes {
  const isUnread = files.some(({ uploadState, readable }) => uploadState === 'uploaded' && readable === null);
  const damaged = files.find(({ readable }) => readable === false);
  return damaged && !isUnread ? { analysis: 'failed', analysisError: damaged.error } : {};
}

export interface Decided extends Partial<Pick<PhotoRow, 'finishedSha256' | 'candidates'>> {
  /** Reading an old file again must not change a verdict. */
  isRedo?: boolean;
  /** Its preview showed something else, so a new picture must pass every stage before guests see it. */
  wasMistaken?: boolean;
}

export async function settle(locked: Locked, photoId: string, decided: Decided = {}): Promise<PhotoRow> {
  const { jobs, tx, event } = locked;
  const files = await filesOfPhoto(tx, photoId);
  if (files.length === 0) return retire(locked, photoId, photoId);
  const before = (await findPhoto(tx, photoId))!;
  const { finishedSha256 = before.finishedSha256, candidates = before.candidates } = decided;
  const { shown, uploadState } = weigh(files, finishedSha256);
  const first = files[0]!;
  const shot = weigh(files, null).shown?.file ?? shown?.file ?? first;

  const isPlaced = before.candidates.length > 0 && candidates.length === 0;
  const isNewPicture = shown !== null && (shown.file.thumbKey !== before.thumbKey || isPlaced);
  const startsOver = before.stage === 'announced' || candidates.length > 0 || (isNewPicture && decided.wasMistaken);
  const isFinished = shown?.role === 'finished';
  const reframed = isFinished || before.shown === 'finished';
  const marks = marksOf(shown?.file, shot);
  const verdict = decided.isRedo
    ? null
    : ownVerdict(before, marks, isFinished && (isNewPicture || before.shown !== 'finished'));
  const photo = await updatePhoto(tx, photoId, {
    files: JSON.stringify(files.map(viewOf)),
    cameraFileName: first.name,
    shooter: first.shooter,
    uploadState,
    uploadAttempts: Math.max(...files.map(({ attempts }) => attempts)),
    finishedSha256,
    candidates: JSON.stringify(candidates),
    ...(await captureOf(tx, before, shot)),
    ...marks,
    ...verdict,
    ...(shown
      ? {
          shown: shown.role,
          storageKey: sourceKey(shown),
          thumbKey: shown.file.thumbKey,
          width: shown.file.reading?.width,
          height: shown.file.reading?.height,
          stage: startsOver ? 'described' : before.stage,
        }
      : { ...NO_PICTURE, ...failureOf(files), storageKey: originalKey(event.id, first.sha256) }),
    ...(isNewPicture && { analysis: 'pending', analysisError: null }),
    ...(isNewPicture && reframed && { previewKey: null }),
  });

  if (verdict && photo.scores) await decideAgain(tx, event, [photoId]);
  if (isNewPicture) await queueAnalysis(jobs, tx, shown.file, reframed);
  if (!shown || (before.shown ? photo.storageKey === before.storageKey : !photo.currentEditId)) return photo;
  await (reframed ? setAsideEdits(tx, photoId) : queueRemake(jobs, tx, photoId));
  if (before.shown === 'preview' && photo.analysis === 'done') {
    await queueFocus(jobs, tx, photoId);
    await queueRefinement(jobs, tx, event.id);
  }
  return reframed ? (await findPhoto(tx, photoId))! : photo;
}
