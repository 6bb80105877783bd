import { badness, leftToHigh, type Scale } from './scale';

/** The width of the eyes' edges, in the camera's own pixels. */
const AT_FULL_SIZE: Scale = { high: 3, medium: 4, low: 6 };
/** Two frames whose eyes differ by less than this are equally sharp. */
const PLAINLY_SOFTER = 1.06;

export const hasMissedFocus = (softness: number): boolean => softness > AT_FULL_SIZE.high;

/** A miss that shows only at 100% is for High to reject. */
export function focusScore(softness: number): number {
  return hasMissedFocus(softness) ? leftToHigh(badness(softness, AT_FULL_SIZE)) : 0;
}

export const isPlainlySofter = (softness: number, than: number): boolean => softness > PLAINLY_SOFTER * than;
