import type { Box } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import type { Channels, Plane } from './plane';

/** A change worked out on a small copy and stretched over `box`: each pixel becomes `pixel × (1 − remove) + add`. */
export interface Overlay {
  box: Box;
  add: Channels;
  remove: Plane | null;
}

/** An ordered dither, so that an evened wall does not break into bands. All below 1: a pixel left alone stays as it is. */
const DITHER = Float32Array.from([0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5], (step) => (step + 0.5) / 16);
const DITHER_SIDE = 4;
/** Red, green, blue and `remove`. */
const STRIDE = 4;

/** Blends two of the overlay's rows into `line`, with the first and last cells repeated at its ends. */
function sampleRow({ add, remove }: Overlay, position: number, line: Float32Array): void {
  const { width, height } = add[0];
  const clamped = Math.min(height - 1, Math.max(0, position));
  const upper = Math.floor(clamped) * width;
  const lower = Math.ceil(clamped) * width;
  const part = clamped - Math.floor(clamped);
  (remove ? [...add, remove] : add).forEach(({ data }, channel) => {
    for (let x = 0; x < width; x++) {
      line[(x + 1) * STRIDE + channel] = data[upper + x]! + (data[lower + x]! - data[upper + x]!) * part;
    }
  });
  line.copyWithin(0, STRIDE, 2 * STRIDE).copyWithin((width + 1) * STRIDE, width * STRIDE, (width + 1) * STRIDE);
}

/** Walks the row one cell at a time: within a cell every value changes by a fixed step, and most cells change nothing. */
function blendRow(row: Uint8ClampedArray, line: Float32Array, ditherRow: number): void {
  const width = row.length / 3;
  const cells = line.length / STRIDE - 2;
  const step = cells / width;
  for (let cell = 0, x = 0; cell <= cells; cell++) {
    const end = Math.min(width, Math.ceil((cell + 0.5) / step - 0.5));
    const at = cell * STRIDE;
    const red = line[at]!;
    const green = line[at + 1]!;
    const blue = line[at + 2]!;
    const remove = line[at + 3]!;
    const redRise = line[at + 4]! - red;
    const greenRise = line[at + 5]! - green;
    const blueRise = line[at + 6]! - blue;
    const removeRise = line[at + 7]! - remove;
    if (!(red || green || blue || remove || redRise || greenRise || blueRise || removeRise)) x = end;
    for (let part = (x + 0.5) * step + 0.5 - cell; x < end; x++, part += step) {
      const keep = 1 - remove - removeRise * part;
      const dither = DITHER[ditherRow + (x & (DITHER_SIDE - 1))]!;
      const pixel = x * 3;
      row[pixel] = (row[pixel]! * keep + red + redRise * part + dither) | 0;
      row[pixel + 1] = (row[pixel + 1]! * keep + green + greenRise * part + dither) | 0;
      row[pixel + 2] = (row[pixel + 2]! * keep + blue + blueRise * part + dither) | 0;
    }
  }
}

/** In place. The overlay is never larger than its `box`. */
export function applyOverlay(image: RgbImage, overlay: Overlay): void {
  const { box } = overlay;
  const { width, height } = overlay.add[0];
  const pixels = new Uint8ClampedArray(image.data.buffer, image.data.byteOffset, image.data.length);
  const line = new Float32Array((width + 2) * STRIDE);
  for (let y = 0; y < box.height; y++) {
    const start = ((box.y + y) * image.width + box.x) * 3;
    sampleRow(overlay, ((y + 0.5) * height) / box.height - 0.5, line);
    blendRow(pixels.subarray(start, start + box.width * 3), line, (y % DITHER_SIDE) * DITHER_SIDE);
  }
}
