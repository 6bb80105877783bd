import { MATCH_SIMILARITY } from '@gallery/contract/rules';
import type { Calibration } from '../models/manifest';

/**
 * Puts a model's cosine on the product's scale, by two straight lines: strangers at 0, the operating point at 0.75 and
 * identical faces at 1. Every threshold is on this scale, so a substitute model needs only its two numbers.
 */
export function calibrate(cosine: number, { unrelated, match }: Calibration): number {
  if (cosine < match) return (MATCH_SIMILARITY * (cosine - unrelated)) / (match - unrelated);
  return MATCH_SIMILARITY + ((1 - MATCH_SIMILARITY) * (cosine - match)) / (1 - match);
}

/** Faces below this quality are poor: they may join a subject, but neither start one nor shape it. */
export const GOOD_QUALITY = 0.4;

/** Good faces are one person from this `sameness` up. */
export const SAME_PERSON = 0.675;
/** So much more is asked of a face beside one view of a person, and of two groups, than of a face beside many views. */
export const CAUTION = { oneView: 0.06, groups: 0.09 };
/** A subject comes apart only below that, so that a borderline face does not go back and forth. */
export const DIFFERENT_PEOPLE = 0.65;
/** A poor face needs this much, and a clear lead over every other subject. */
export const POOR_FACE_JOINS = 0.72;
/** Worth showing first to a photographer who is searching for more of one person. */
export const MAYBE_SAME_PERSON = 0.52;
/** A lead smaller than this is a near tie. */
export const CLEAR_LEAD = 0.04;
