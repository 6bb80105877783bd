import { type EventFace, unpackAppearance } from './event-face';
import { normalised } from './vectors';

/** A face as it differs from the others of its event. */
export interface Sighting {
  face: EventFace;
  identity: Float32Array;
  /** Hair and clothes. Null where the clothes are outside the picture. */
  outfit: Float32Array | null;
  legibility: number;
}

/** A subject's faces, or faces without one that seem to be one person. */
export interface Group {
  subjectId: string | null;
  sightings: Sighting[];
  sum: Float32Array;
  centre: Float32Array;
  photoIds: Set<string>;
  /** The subjects that it has taken in, its own among them. */
  subjectIds: Set<string>;
  /** Those that the photographer has said one of its faces is not. */
  excluded: Set<string>;
}

const HAIR_WEIGHT = 0.6;
/** With few people, the mean is largely each one's own face, so only part of it is taken away. */
const MEAN_PRIOR_PEOPLE = 12;
export const CLEAR_QUALITY = 0.9;
const WEAKEST_WEIGHT = 0.4;

/**
 * Takes away what the event's people have in common, each counting once. What is left of a family's faces, or of a
 * team's shirts, is what tells them apart.
 */
function centring(
  vectors: (Float32Array | null)[],
  shares: number[],
): (vector: Float32Array, part?: number) => Float32Array {
  const sum = new Float32Array(vectors.find(Boolean)?.length ?? 0);
  let people = MEAN_PRIOR_PEOPLE;
  vectors.forEach((vector, index) => {
    if (!vector) return;
    const share = shares[index]!;
    for (let at = 0; at < sum.length; at++) sum[at]! += vector[at]! * share;
    people += share;
  });
  return (vector, part = 1) => {
    const rest = new Float32Array(sum.length);
    for (let at = 0; at < sum.length; at++) rest[at] = vector[at]! - (part * sum[at]!) / people;
    return normalised(rest);
  };
}

function outfitOf(hair: Float32Array, clothes: Float32Array): Float32Array | null {
  if (!clothes.some(Boolean)) return null;
  const outfit = new Float32Array(hair.length + clothes.length);
  for (let at = 0; at < hair.length; at++) outfit[at] = hair[at]! * HAIR_WEIGHT;
  outfit.set(clothes, hair.length);
  return outfit;
}

function sightingsOf(faces: EventFace[]): Sighting[] {
  const sizes = new Map<string | null, number>();
  for (const { subjectId } of faces) sizes.set(subjectId, (sizes.get(subjectId) ?? 0) + 1);
  // Most faces without a subject are of people who have one.
  const shares = faces.map(({ subjectId }) => (subjectId ? 1 / sizes.get(subjectId)! : 0.25));
  const appearances = faces.map(({ appearance }) => appearance && unpackAppearance(appearance));
  const identities = faces.map(({ embedding }) => normalised(embedding));
  const outfits = appearances.map((each) => each && outfitOf(each.hair, each.clothes));
  const [centreIdentity, centreOutfit] = [centring(identities, shares), centring(outfits, shares)];
  const centred = identities.map((identity) => centreIdentity(identity));
  // Turned and weak faces have more in common still.
  const weakness = faces.map(({ quality }) => Math.max(1 - quality / CLEAR_QUALITY, 0));
  const centreWeak = centring(
    centred,
    weakness.map((weak, index) => weak * Math.sqrt(shares[index]!)),
  );
  return faces.map((face, index) => ({
    face,
    identity: centreWeak(centred[index]!, weakness[index]),
    outfit: outfits[index] ? centreOutfit(outfits[index]) : null,
    legibility: appearances[index]?.legibility ?? face.quality,
  }));
}

export function groupOf(subjectId: string | null, sightings: Sighting[]): Group {
  const sum = new Float32Array(sightings[0]!.identity.length);
  for (const { identity, legibility } of sightings) {
    const weight = WEAKEST_WEIGHT + (1 - WEAKEST_WEIGHT) * legibility;
    for (let at = 0; at < sum.length; at++) sum[at]! += identity[at]! * weight;
  }
  return {
    subjectId,
    sightings,
    sum,
    centre: normalised(sum),
    photoIds: new Set(sightings.map(({ face }) => face.photoId)),
    subjectIds: new Set(sightings.flatMap(({ face }) => face.subjectId ?? [])),
    excluded: new Set(sightings.flatMap(({ face }) => [...face.excluded])),
  };
}

/** One group for each subject, and one for each face that has none, in the order in which they were first seen. */
export function groupsOf(faces: EventFace[]): Group[] {
  const members = new Map<string, Sighting[]>();
  for (const sighting of sightingsOf(faces.toSorted((a, b) => (a.time ?? 0) - (b.time ?? 0)))) {
    const key = sighting.face.subjectId ?? sighting.face.id;
    if (!members.get(key)?.push(sighting)) members.set(key, [sighting]);
  }
  return [...members.values()].map((sightings) => groupOf(sightings[0]!.face.subjectId, sightings));
}

function meet(a: Set<string>, b: Set<string>): boolean {
  const [fewer, more] = a.size < b.size ? [a, b] : [b, a];
  for (const id of fewer) if (more.has(id)) return true;
  return false;
}

/** Nobody is in a photo twice, and the photographer's word holds. */
export const mayBeOne = (a: Group, b: Group): boolean =>
  !meet(a.photoIds, b.photoIds) && !meet(a.excluded, b.subjectIds) && !meet(b.excluded, a.subjectIds);
