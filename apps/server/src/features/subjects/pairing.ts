// Which of a photo's stored faces a new reading has found again.
import { type FaceRecord, likeness, lookOf, MAYBE_SAME_PERSON, sameFaceOverlap } from '@gallery/vision';
import { type Draft, embedded } from './draft';
import type { FaceRow } from './tables';

/** For each known face, the record that shows it: the one in its place, or in a new framing the one most like it. */
export function pairUp(
  draft: Draft,
  known: FaceRow[],
  records: FaceRecord[],
  reframed: boolean,
): Map<FaceRow, FaceRecord> {
  function scoresOf(face: FaceRow): number[] {
    if (!reframed) return records.map(({ box }) => (face.box ? sameFaceOverlap(face.box, box) : 0));
    const looks = embedded(draft, [face]).map(({ embedding }) => lookOf(embedding));
    return records.map(({ embedding }) =>
      embedding ? likeness([lookOf(embedding)], looks, draft.calibration) - MAYBE_SAME_PERSON : 0,
    );
  }
  const pairs = new Map<FaceRow, FaceRecord>();
  const taken = new Set<FaceRecord>();
  const options = known
    .flatMap((face) => scoresOf(face).map((score, at) => ({ face, record: records[at]!, score })))
    .filter(({ score }) => score > 0);
  for (const { face, record } of options.sort((a, b) => b.score - a.score)) {
    if (pairs.has(face) || taken.has(record)) continue;
    pairs.set(face, record);
    taken.add(record);
  }
  return pairs;
}

/** Whether the faces that were found again put this one's middle outside the new framing. */
export function isCutOff({ box }: FaceRow, pairs: Map<FaceRow, FaceRecord>): boolean {
  return [...pairs].some(([{ box: before }, { box: after }]) => {
    if (!box || !before) return false;
    const x = after.x + ((box.x + box.width / 2 - before.x) * after.width) / before.width;
    const y = after.y + ((box.y + box.height / 2 - before.y) * after.height) / before.height;
    return Math.min(x, y) < 0 || Math.max(x, y) > 1;
  });
}
