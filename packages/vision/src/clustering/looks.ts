import type { Calibration } from '../models/manifest';
import { calibrate, CAUTION, SAME_PERSON } from './similarity';
import { added, dot } from './vectors';

/**
 * A group of faces that the model takes for one person, as the sum of their embeddings. A subject usually has one look.
 * One that the photographer has merged or added to keeps several, so that each is still recognised.
 */
export interface Look {
  sum: Float32Array;
  count: number;
  /** The length of `sum`. */
  length: number;
}

export function lookOf(sum: Float32Array, count = 1): Look {
  return { sum, count, length: Math.sqrt(dot(sum, sum)) };
}

const WEAKEST_LENGTH = 0.7;
const FULL_QUALITY = 0.8;

/**
 * Shortens a weak face's embedding. It then sways a centre less, and needs a higher cosine to reach any linkage, as it
 * should: weak faces of strangers resemble each other more than clear ones do.
 */
export function weighted(embedding: Float32Array, quality: number): Float32Array {
  const length = WEAKEST_LENGTH + (1 - WEAKEST_LENGTH) * Math.min(quality / FULL_QUALITY, 1);
  return embedding.map((value) => value * length);
}

export const joined = (a: Look, b: Look): Look => lookOf(added(a.sum, b.sum), a.count + b.count);

/**
 * How alike two groups are: the geometric mean of their average pairwise cosine and the cosine of their centres. The
 * first alone splits people whose photos vary, and the second alone joins look-alikes once both have many photos.
 */
function linkage(a: Look, b: Look): number {
  return dot(a.sum, b.sum) / Math.sqrt(a.count * b.count * a.length * b.length);
}

/** Of the nearest pair of looks, on the calibrated scale. Below every threshold when either side has no look. */
export type Measure = (a: readonly Look[], b: readonly Look[], calibration: Calibration) => number;

function nearestPair(caution: (a: Look, b: Look) => number): Measure {
  return (a, b, calibration) => {
    let best = -1;
    for (const left of a) {
      for (const right of b) {
        best = Math.max(best, calibrate(linkage(left, right), calibration) - caution(left, right));
      }
    }
    return best;
  };
}

export const likeness = nearestPair(() => 0);

/** Faces whose mean is this long hardly differ: they are frames of one pose, and show no more than the first did. */
const ONE_VIEW_LENGTH = 0.96;

const viewsIn = ({ length, count }: Look): number => (length / count > ONE_VIEW_LENGTH ? 1 : count);

/**
 * Likeness as a ground for joining unasked. A stranger may happen to resemble one or two views of a person, and a face
 * can wait for more to settle it. Two groups of one person score far higher than a lone face does, and a mistake would
 * mix two whole galleries.
 */
export const sameness = nearestPair((a, b) =>
  a.count > 1 && b.count > 1 ? CAUTION.groups : CAUTION.oneView / Math.max(viewsIn(a), viewsIn(b)),
);

/** The calibrated cosine between a selfie and the centre of the nearest look. */
export function selfieSimilarity(embedding: Float32Array, looks: readonly Look[], calibration: Calibration): number {
  let best = -1;
  for (const { sum, length } of looks) best = Math.max(best, dot(embedding, sum) / length);
  return calibrate(best, calibration);
}

/** Adds looks to a subject's own. Each joins the nearest that is the same person, or else stands beside them. */
export function withLooks(looks: readonly Look[], more: readonly Look[], calibration: Calibration): Look[] {
  const all = [...looks];
  for (let look of more) {
    for (;;) {
      const scores = all.map((other) => sameness([look], [other], calibration));
      const best = Math.max(...scores);
      if (best < SAME_PERSON) break;
      const [nearest] = all.splice(scores.indexOf(best), 1) as [Look];
      look = joined(nearest, look);
    }
    all.push(look);
  }
  return all;
}

export const countFaces = (looks: readonly Look[]): number => looks.reduce((total, { count }) => total + count, 0);
