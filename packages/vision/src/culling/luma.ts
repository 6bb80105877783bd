import type { Box } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';

/** Brightness from 0 to 255, row by row. */
export interface Luma {
  data: Float32Array;
  width: number;
  height: number;
}

export const lumaOf = (red: number, green: number, blue: number): number => 0.299 * red + 0.587 * green + 0.114 * blue;

export function toLuma({ data, width, height }: RgbImage): Luma {
  const luma = new Float32Array(width * height);
  for (let at = 0, from = 0; at < luma.length; at++, from += 3) {
    luma[at] = lumaOf(data[from]!, data[from + 1]!, data[from + 2]!);
  }
  return { data: luma, width, height };
}

/** A 1-2-1 filter both ways. The outermost pixels are left as they are. */
export function smoothed({ data, width, height }: Luma): Luma {
  const across = data.slice();
  for (let y = 0; y < height; y++) {
    for (let at = y * width + 1; at < (y + 1) * width - 1; at++) {
      across[at] = (data[at - 1]! + 2 * data[at]! + data[at + 1]!) / 4;
    }
  }
  const down = across.slice();
  for (let at = width; at < down.length - width; at++) {
    down[at] = (across[at - width]! + 2 * across[at]! + across[at + width]!) / 4;
  }
  return { data: down, width, height };
}

type PixelRange = Record<'left' | 'top' | 'right' | 'bottom', number>;

/** The whole pixels of a box that lie at least `margin` inside the image. The far ends are exclusive. */
export function pixelRange(box: Box, { width, height }: Pick<Luma, 'width' | 'height'>, margin = 0): PixelRange {
  return {
    left: Math.max(Math.round(box.x), margin),
    top: Math.max(Math.round(box.y), margin),
    right: Math.min(Math.round(box.x + box.width), width - margin),
    bottom: Math.min(Math.round(box.y + box.height), height - margin),
  };
}
