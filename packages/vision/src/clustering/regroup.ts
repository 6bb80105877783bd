import type { Calibration } from '../models/manifest';
import { joined, type Look, lookOf, sameness } from './looks';
import { DIFFERENT_PEOPLE } from './similarity';

interface Group<Face> {
  faces: Face[];
  look: Look;
}

/** Joins the likest two groups until no two reach `floor`. Cubic, so only for a few dozen faces. */
function agglomerate<Face>(start: Group<Face>[], floor: number, calibration: Calibration): Group<Face>[] {
  let groups = start;
  for (;;) {
    let likest: [Group<Face>, Group<Face>] | null = null;
    let best = floor;
    for (const [index, a] of groups.entries()) {
      for (const b of groups.slice(index + 1)) {
        const similarity = sameness([a.look], [b.look], calibration);
        if (similarity >= best) [likest, best] = [[a, b], similarity];
      }
    }
    if (!likest) return groups;
    const [a, b] = likest;
    const union = { faces: [...a.faces, ...b.faces], look: joined(a.look, b.look) };
    groups = groups.flatMap((group) => (group === a ? [union] : group === b ? [] : [group]));
  }
}

/**
 * Groups one subject's faces afresh, strongest ties first, whatever order they came in. Two strangers whose first photos
 * happened to look alike come apart here once there are more photos of them. The largest group is first.
 */
export function regroup<Face extends { embedding: Float32Array }>(faces: Face[], calibration: Calibration): Face[][] {
  const singles = faces.map((face) => ({ faces: [face], look: lookOf(face.embedding) }));
  return agglomerate(singles, DIFFERENT_PEOPLE, calibration)
    .map((group) => group.faces)
    .sort((a, b) => b.length - a.length);
}

/**
 * The groups of a subject's faces that are somebody else. Faces that came on the evidence of the whole event were never
 * alike enough by themselves, so their group stays until later faces outnumber them and still stand apart.
 */
export function strangersAmong<Face extends { embedding: Float32Array; inferred: boolean }>(
  faces: Face[],
  calibration: Calibration,
): Face[][] {
  const direct = (group: Face[]): number => group.filter(({ inferred }) => !inferred).length;
  const [, ...others] = regroup(faces, calibration).sort((a, b) => direct(b) - direct(a));
  return others.filter((group) => direct(group) > group.length / 2);
}
