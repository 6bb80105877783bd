import { centroid, distance, type Point } from '../faces/geometry';
import { eyeSpan } from './eyes';

/** MediaPipe's mesh indices. */
const LIPS = { upper: 13, lower: 14, left: 61, right: 291 };

/** The gap and the width are in eye spans. */
export function mouthOf(mesh: Point[]): { centre: Point; gap: number; width: number } {
  return {
    centre: centroid([mesh[LIPS.upper]!, mesh[LIPS.lower]!]),
    gap: distance(mesh[LIPS.upper]!, mesh[LIPS.lower]!) / eyeSpan(mesh),
    width: distance(mesh[LIPS.left]!, mesh[LIPS.right]!) / eyeSpan(mesh),
  };
}
