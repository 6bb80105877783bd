// A file that was developed or edited from a shot that the event holds becomes a version of that photo.
import { isNamed, kinshipOf, looksEdited, placeAmong, stemsWithin, type Placing, type Traits } from '@gallery/vision';
import type { Context } from '../../context';
import type { Tx } from '../../db/tables';
import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { findPhoto, updatePhoto } from '../photos/repository';
import { filesOfPhoto, possibleSources, updateFile } from './repository';
import { retire, type Decided, type Locked } from './settle';
import type { FileRow } from './tables';

export interface Source extends Placing {
  isMono?: boolean;
  /** This is a camera's file, whose export came first. */
  exportId?: string;
}

/** Bounds the work where hundreds of files share one name or one second. */
const MAX_COMPARED = { ofItsTime: 40, byName: 8 };
/** Versions that arrive this close, one in colour and one not, were exported to be seen side by side. */
const TOGETHER_MS = 3600_000;

export function traitsOf({ name, reading, exifTime, cameraId }: FileRow): Traits {
  const { originalName = null, isEdited = false } = reading?.origin ?? {};
  const { width = 0, height = 0 } = reading ?? {};
  return { name, originalName, isEdited, time: exifTime?.getTime() ?? null, cameraId, width, height };
}

/** Null, after one query, for nearly every file that a camera wrote. */
export async function findSource(
  { db, store, vision }: Pick<Context, 'db' | 'store' | 'vision'>,
  file: FileRow,
  thumb: Uint8Array,
  run: JobRun,
): Promise<Source | null> {
  const traits = traitsOf(file);
  const isCameraLike = !looksEdited(traits) && traits.time !== null;
  const rows = await possibleSources(db, file, stemsWithin(traits), !isCameraLike);
  const isExport = (row: FileRow): boolean => isCameraLike && row.role !== 'raw' && looksEdited(traitsOf(row));
  const own = rows.find((row) => {
    const kinship = isExport(row) && row.role === 'camera' && kinshipOf(traitsOf(row), traits);
    return kinship && kinship.isSameTime && isNamed(kinship);
  });
  if (own) return { photoIds: [own.photoId], isSure: true, exportId: own.id };

  const relatives = rows
    .filter((row) => !isExport(row))
    .flatMap((row) => {
      // A RAW of the same name is its other half. Another finished version counts only when this is its re-export.
      if (row.stem === file.stem ? row.role === 'raw' && isCameraLike : row.role === 'finished') return [];
      const held = traitsOf(row);
      const kinship = kinshipOf(traits, held);
      return kinship ? [{ ...kinship, held, photoId: row.photoId, thumbKey: row.thumbKey! }] : [];
    })
    .sort((a, b) => Number(b.isSameTime) - Number(a.isSameTime))
    .filter(({ isSameTime }, index) => index < (isSameTime ? MAX_COMPARED.ofItsTime : MAX_COMPARED.byName));
  if (relatives.length === 0) return null;
  try {
    const shots = await Promise.all(relatives.map(({ thumbKey }) => store.read(thumbKey)));
    const { isMono, likenesses } = await vision.run(
      'comparePictures',
      { source: thumb, shots },
      'thumbnail',
      run.signal,
    );
    const leads = relatives.map((relative, index) => ({ ...relative, ...likenesses[index]! }));
    return { ...placeAmong(traits, leads), isMono };
  } catch (error) {
    finalReason(error, run.attempt);
    return null;
  }
}

function markFinished(tx: Tx, { id, reading }: FileRow, photoId: string, isMono?: boolean): Promise<FileRow> {
  return updateFile(tx, id, { photoId, role: 'finished', reading: reading && JSON.stringify({ isMono, ...reading }) });
}

/** The caller settles the shot. */
export async function moveIn(locked: Locked, files: FileRow[], shotId: string, isMono?: boolean): Promise<void> {
  for (const file of files) await markFinished(locked.tx, file, shotId, isMono);
  await retire(locked, files[0]!.photoId, shotId);
}

/** Says which photo a file that was just read belongs to, or which shots the photographer must choose from. */
export async function placeFile(
  locked: Locked,
  file: FileRow,
  half: FileRow | undefined,
  source: Source | null,
): Promise<{ photoId: string; candidates?: string[]; versionId?: string }> {
  const { tx } = locked;
  const { photoId } = file;
  if (file.role === 'finished') return { photoId, versionId: file.id };
  if (half) {
    // What looked like a RAW's JPEG was developed from it.
    const picture = file.role === 'raw' ? half : file;
    if (!picture.reading?.origin?.isEdited) return { photoId };
    return { photoId, versionId: (await markFinished(tx, picture, photoId, source?.isMono)).id };
  }
  const [shotId] = source?.photoIds ?? [];
  if (!source || !shotId || (await filesOfPhoto(tx, photoId)).length > 1) return { photoId };
  let shot = (await findPhoto(tx, shotId))!;
  if (shot.mergedInto) shot = (await findPhoto(tx, shot.mergedInto))!;
  if (shot.mergedInto || shot.id === photoId) return { photoId };
  if (!source.isSure) return { photoId, candidates: source.photoIds };

  const held = await filesOfPhoto(tx, shot.id);
  if (source.exportId) {
    const exported = held.find(({ id, role }) => id === source.exportId && role === 'camera');
    if (!exported) return { photoId };
    await markFinished(tx, exported, shot.id);
    await updateFile(tx, file.id, { photoId: shot.id });
    await retire(locked, photoId, shot.id);
    return { photoId: shot.id, versionId: exported.id, candidates: [] };
  }
  const versions = held.filter(({ role }) => role === 'finished');
  const isTwin = ({ reading, createdAt }: FileRow): boolean =>
    reading?.isMono === !source.isMono && Math.abs(+file.createdAt - +createdAt) < TOGETHER_MS;
  if (versions.some(isTwin) && !versions.some(({ stem }) => stem === file.stem)) {
    await markFinished(tx, file, photoId, source.isMono);
    const { hidden, deleted, userOverride, cullState } = shot;
    await updatePhoto(tx, photoId, { hidden, deleted, ...(userOverride && { userOverride, cullState }) });
    return { photoId, versionId: file.id };
  }
  await moveIn(locked, [file], shot.id, source.isMono);
  return { photoId: shot.id, versionId: file.id };
}

/** The newest finished version takes over, once, when it has just been read or placed. */
export async function versionToShow(tx: Tx, photoId: string, versionId?: string): Promise<Decided> {
  if (!versionId) return {};
  const newest = (await filesOfPhoto(tx, photoId)).findLast(({ role, readable }) => role === 'finished' && readable);
  return newest?.id === versionId ? { finishedSha256: newest.sha256 } : {};
}
