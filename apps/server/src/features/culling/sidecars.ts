import type { Readable } from 'node:stream';
import { splitFileName } from '@gallery/contract';
import sanitize from 'sanitize-filename';
import { uniqueNames } from '../../downloads/file-names';
import { streamZip } from '../../downloads/zip';
import type { ExportRow } from './repository';

/** Stars, which both programs read, and not XMP's -1 for a reject. Five are left for the photographer. */
const STARS = { rejected: 1, kept: 3, keptByHand: 4 };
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

function sidecar({ cullState, userOverride }: Decided): Buffer {
  const stars = cullState === 'kept' && userOverride ? STARS.keptByHand : STARS[cullState];
  return Buffer.from(`<x:xmpmeta xmlns:x="adobe:ns:meta/">
 <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description rdf:about="" xmlns:xmp="http://ns.adobe.com/xap/1.0/">
   <xmp:Rating>${stars}</xmp:Rating>
   <xmp:Label>${LABELS[cullState]}</xmp:Label>
  </rdf:Description>
 </rdf:RDF>
</x:xmpmeta>
`);
}

/** A sidecar is matched by name alone, so one whose name is shared is set apart rather than rating the wrong photo. */
export function zipSidecars(rows: ExportRow[]): Readable {
  const repeated = repeatedKeys(rows);
  const unique = uniqueNames();
  return streamZip(
    rows.filter(isDecided).map((row) => {
      const stem = sanitize(stemOf(row), { replacement: '_' }) || 'photo';
      const time = row.capturedAt.toISOString().replaceAll(':', '-');
      const path = repeated.has(stemOf(row).toLowerCase())
        ? `${unique(`${SHARED_NAMES_FOLDER}/${time}`)}/${stem}`
        : unique(stem);
      return { names: [`${path}.xmp`], modifiedAt: new Date(), open: async () => sidecar(row) };
    }),
  );
}
