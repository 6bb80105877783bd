import type { Readable } from 'node:stream';
import { splitFileName, type MarkedPhoto, type SidecarMarks } from '@gallery/contract';
import { mergeSidecar } from '@gallery/contract/sidecars';
import sanitize from 'sanitize-filename';
import { uniqueNames } from '../../downloads/file-names';
import { zipFromMemory } from '../../downloads/zip';
import type { ExportRow } from './repository';

/** Both programs read stars. XMP's -1 for a reject, and five stars, are left for the photographer. */
const STARS = { flagged: -1, rejected: 1, kept: 3, keptByHand: 4 };
const LABELS = { kept: 'Green', rejected: 'Red' };
const SHARED_NAMES_FOLDER = 'Shared names';

type Decided = ExportRow & { cullState: 'kept' | 'rejected' };

const isDecided = (row: ExportRow): row is Decided => !row.deleted && row.cullState !== 'pending';
const stemOf = ({ cameraFileName }: ExportRow): string => splitFileName(cameraFileName).stem;

export function keptNames(rows: ExportRow[]): string[] {
  return rows.filter((row) => isDecided(row) && row.cullState === 'kept').map((row) => row.cameraFileName);
}

/** In lower case, as most disks ignore it. Cameras reuse names, and two bodies share them. */
function repeatedKeys(rows: ExportRow[]): Set<string> {
  const [seen, repeated] = [new Set<string>(), new Set<string>()];
  for (const key of rows.map((row) => stemOf(row).toLowerCase())) (seen.has(key) ? repeated : seen).add(key);
  return repeated;
}

export function repeatedStems(rows: ExportRow[]): string[] {
  const repeated = repeatedKeys(rows);
  return rows.map(stemOf).filter((stem) => repeated.delete(stem.toLowerCase()));
}

/** The photographer's own stars, label and flag come before the verdict's. */
function marksOf({ cullState, userOverride, rating, label, flaggedReject }: Decided): SidecarMarks {
  const rejectFlag = flaggedReject && cullState === 'rejected';
  const stars = cullState === 'kept' && userOverride ? STARS.keptByHand : STARS[cullState];
  return { rating: rating || (rejectFlag ? STARS.flagged : stars), label: label ?? LABELS[cullState], rejectFlag };
}

export function markedPhotos(rows: ExportRow[]): MarkedPhoto[] {
  return rows.map((row) => ({
    name: row.cameraFileName,
    files: row.files.map(({ name, byteSize }) => ({ name, byteSize })),
    marks: isDecided(row) ? marksOf(row) : null,
  }));
}

/** A sidecar is matched by name alone, so one whose name is shared is set apart rather than rating the wrong photo. */
export function zipSidecars(rows: ExportRow[]): Readable {
  const repeated = repeatedKeys(rows);
  const unique = uniqueNames();
  // Most photos share one of a few texts.
  const texts = new Map<string, Buffer>();
  return zipFromMemory(
    rows.filter(isDecided).map((row) => {
      const stem = sanitize(stemOf(row), { replacement: '_' }) || 'photo';
      const time = row.capturedAt.toISOString().replaceAll(':', '-');
      const path = repeated.has(stemOf(row).toLowerCase())
        ? `${unique(`${SHARED_NAMES_FOLDER}/${time}`)}/${stem}`
        : unique(stem);
      const marks = marksOf(row);
      const key = JSON.stringify(marks);
      if (!texts.has(key)) texts.set(key, Buffer.from(mergeSidecar(null, marks).text));
      return { name: `${path}.xmp`, bytes: texts.get(key)! };
    }),
  );
}
