import { fitWithin, toRgbImage, toSharp } from './open';
import type { RgbImage } from './rgb-image';

/** Every camera is judged, and first searched for faces, at one size, at which sensor noise has mostly averaged out. */
export const SMALL_EDGE = 600;

export function smallCopy(image: RgbImage, maxEdge = SMALL_EDGE): Promise<RgbImage> {
  return toRgbImage(fitWithin(toSharp(image), maxEdge));
}
