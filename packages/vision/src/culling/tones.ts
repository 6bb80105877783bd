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
  const counts = new Uint32Array(256);
  let [pixels, clipped] = [0, 0];
  for (let y = top; y < bottom; y++) {
    for (let at = (y * width + left) * 3; at < (y * width + right) * 3; at += 3, pixels++) {
      counts[Math.round(lumaOf(data[at]!, data[at + 1]!, data[at + 2]!))]!++;
      if (Math.max(data[at]!, data[at + 1]!, data[at + 2]!) >= CLIPPED_LEVEL) clipped++;
    }
  }
  if (pixels === 0) return null;
  const quantile = (share: number): number => {
    let below = 0;
    return counts.findIndex((count) => (below += count) >= share * pixels);
  };
  return { quantile, clippedShare: clipped / pixels };
}
