// Which of an event's files a new one may have been made from, or may be the shot of.
import {
  isNamed,
  kinshipOf,
  looksEdited,
  stemsWithin,
  type Kinship,
  type Lead,
  type Likeness,
  type Traits,
} from '@gallery/vision';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import type { JobRun } from '../../jobs/definition';
import { finalReason } from '../../jobs/final-reason';
import { possibleSources } from './repository';
import type { FileRow } from './tables';

interface Relative extends Kinship {
  row: FileRow;
}

export interface Kin {
  /** An export of this camera's file, which came first. */
  exported?: FileRow;
  relatives: Relative[];
}

/** How a new picture compared with thumbnails, by their keys. Null for one that it could not be held against. */
export type Compared = Map<string, Likeness | null>;

/** Bounds the work where hundreds of files share one name or one second. */
const MAX_COMPARED = { ofItsTime: 40, byName: 8 };

export function traitsOf({ name, reading, exifTime, cameraId }: FileRow): Traits {
  const { originalName = null, isEdited = false } = reading?.origin ?? {};
  const { width = 0, height = 0 } = reading ?? {};
  return { name, originalName, isEdited, time: exifTime?.getTime() ?? null, cameraId, width, height };
}

/** Finds none, with one query, for nearly every file that a camera wrote. */
export async function findKin(db: Db, file: FileRow): Promise<Kin> {
  const traits = traitsOf(file);
  const isCameraLike = (file.role === 'raw' || !looksEdited(traits)) && traits.time !== null;
  const rows = await possibleSources(db, file, stemsWithin(traits), !isCameraLike);
  const isExport = (row: FileRow): boolean => isCameraLike && row.role !== 'raw' && looksEdited(traitsOf(row));
  const exported = rows.find((row) => {
    const kinship = isExport(row) && row.role === 'camera' && kinshipOf(traitsOf(row), traits);
    return kinship && kinship.isSameTime && isNamed(kinship) && (!row.keyId || row.keyId === file.keyId);
  });

  const relatives = rows
    .filter((row) => !isExport(row))
    .flatMap((row) => {
      // A RAW of the same name is its other half. Another finished version counts only when this is its re-export.
      if (row.stem === file.stem ? row.role === 'raw' && isCameraLike : row.role === 'finished') return [];
      const kinship = kinshipOf(traits, traitsOf(row));
      return kinship ? [{ ...kinship, row }] : [];
    })
    .sort((a, b) => Number(b.isSameTime) - Number(a.isSameTime))
    .filter(({ isSameTime }, index) => index < (isSameTime ? MAX_COMPARED.ofItsTime : MAX_COMPARED.byName));
  return { exported, relatives };
}

export const uncompared = ({ relatives }: Kin, compared: Compared): string[] =>
  relatives.map(({ row }) => row.thumbKey!).filter((key) => !compared.has(key));

export async function compareWith(
  { store, vision }: Pick<Context, 'store' | 'vision'>,
  source: Uint8Array,
  thumbKeys: string[],
  run: JobRun,
): Promise<Compared> {
  const likenesses = await Promise.all(thumbKeys.map((key) => store.read(key)))
    .then((shots) => vision.run('comparePictures', { source, shots }, 'thumbnail', run.signal))
    .catch((error: unknown) => void finalReason(error, run.attempt));
  return new Map(thumbKeys.map((key, index) => [key, likenesses?.[index] ?? null]));
}

export function leadsOf({ relatives }: Kin, compared: Compared): (Lead & Relative)[] {
  return relatives.flatMap((relative) => {
    const { row } = relative;
    const likeness = compared.get(row.thumbKey!);
    return likeness ? [{ ...relative, ...likeness, held: traitsOf(row), photoId: row.photoId }] : [];
  });
}
