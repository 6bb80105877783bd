import type { Box } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { lumaOf, pixelRange } from './luma';

const CLIPPED_LEVEL = 250;

export interface Tones {
  quantile(share: number): number;
  clippedShare: number;
}

/** Null when the box lies outside the image. */
export function tonesOf(image: RgbImage, box: Box): Tones | null {
  const { data, width } = image;
  const { left, top, right, bottom } = pixelRange(box, image);
  if (left >= right || top >= bottom) return null;
  const pixels = (right - left) * (bottom - top);
  const counts = new Uint32Array(256);
  let clipped = 0;
  for (let y = top; y < bottom; y++) {
    for (let at = (y * width + left) * 3, end = (y * width + right) * 3; at < end; at += 3) {
      const red = data[at]!;
      const green = data[at + 1]!;
      const blue = data[at + 2]!;
      // Math.round takes twice as long as all the rest.
      counts[(lumaOf(red, green, blue) + 0.5) | 0]!++;
      if (red >= CLIPPED_LEVEL || green >= CLIPPED_LEVEL || blue >= CLIPPED_LEVEL) clipped++;
    }
  }
  const quantile = (share: number): number => {
    let below = 0;
    return counts.findIndex((count) => (below += count) >= share * pixels);
  };
  return { quantile, clippedShare: clipped / pixels };
}
