import { PAIR_WINDOW_MS } from '@gallery/contract';
import type { Db } from '../../db/tables';
import { possiblePartners } from './repository';
import type { FileRow } from './tables';

type Shot = Pick<FileRow, 'kind' | 'reportedAt' | 'exifTime' | 'cameraId'>;

const gapMs = (a: Date | null, b: Date | null): number => (a && b ? Math.abs(a.getTime() - b.getTime()) : Infinity);

/** The files' own metadata decides once both have been read. Until then the clients' times must do. */
function distance(a: Shot, b: Shot): number {
  if ((a.kind === 'raw') === (b.kind === 'raw')) return Infinity;
  if (a.cameraId && b.cameraId && a.cameraId !== b.cameraId) return Infinity;
  if (a.exifTime && b.exifTime) return gapMs(a.exifTime, b.exifTime);
  return Math.min(gapMs(a.reportedAt, b.reportedAt), gapMs(a.exifTime, b.reportedAt), gapMs(a.reportedAt, b.exifTime));
}

export function isPair(a: Shot, b: Shot): boolean {
  return distance(a, b) <= PAIR_WINDOW_MS;
}

/** The other half of the shot, if it is still a photo of its own. */
export async function findPartner(
  db: Db,
  file: Shot & Pick<FileRow, 'eventId' | 'stem'>,
): Promise<FileRow | undefined> {
  return (await possiblePartners(db, file))
    .filter((other) => isPair(file, other))
    .sort((a, b) => distance(file, a) - distance(file, b))[0];
}
