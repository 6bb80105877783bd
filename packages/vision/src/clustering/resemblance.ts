import { clamp } from '../clamp';
import type { Calibration } from '../models/manifest';
import type { Look } from './looks';
import { dot } from './vectors';

/** With fewer subjects, the mean is mostly chance, and one person who was split would sway it. */
const MIN_SUBJECTS = 8;
/** A mixed crowd's mean cosine strays about this far above the model's `unrelated`. */
const USUAL_EXCESS = 0.03;
const MAX_EXCESS = 0.25;
/** At the model's own `match`, about one stranger in a thousand matches one of this many subjects. */
export const CALIBRATED_SUBJECTS = 120;
/** Raising `match` by this share of its distance from 1 halves the chance that two strangers reach it. */
const RISE_PER_DOUBLING = 0.033;

/** The mean cosine over all pairs, from the length of the sum. */
function meanCosine(looks: Look[]): number {
  const total = new Float32Array(looks[0]!.sum.length);
  for (const { sum, length } of looks) for (let at = 0; at < total.length; at++) total[at]! += sum[at]! / length;
  return (dot(total, total) - looks.length) / (looks.length * (looks.length - 1));
}

const raised = (cosine: number, share: number): number => cosine + share * (1 - cosine);

/**
 * The scale moves up, and never down, where strangers have better chances. The model sees the guests of some events as
 * all rather alike: a family, a school class, or people whom its training data neglected. And each further subject is
 * one more that a stranger may happen to resemble.
 */
export function calibrationAmong(subjects: Iterable<readonly Look[]>, base: Calibration): Calibration {
  const looks = Array.from(subjects, ([first]) => first!);
  if (looks.length < MIN_SUBJECTS) return base;
  const excess = clamp(meanCosine(looks) - base.unrelated - USUAL_EXCESS, 0, MAX_EXCESS);
  const doublings = Math.max(Math.log2(looks.length / CALIBRATED_SUBJECTS), 0);
  return {
    unrelated: raised(base.unrelated, excess),
    match: raised(raised(base.match, excess), RISE_PER_DOUBLING * doublings),
  };
}
