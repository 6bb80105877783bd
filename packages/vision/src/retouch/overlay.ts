import { clamp } from '../clamp';
import type { Box } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import type { Channels, Plane } from './plane';

/** A change worked out on a small copy and stretched over `box`: each pixel becomes `pixel × (1 − remove) + add`. */
export interface Overlay {
  box: Box;
  add: Channels;
  remove: Plane | null;
}

/** The blend is done in integers with this many bits of fraction. */
const BITS = 16;
const ONE = 1 << BITS;
/** An ordered dither, so that an evened wall does not break into bands. All below 1: a pixel left alone stays as it is. */
const DITHER = Int32Array.from(
  [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5],
  (step) => ((step + 0.5) / 16) * ONE,
);
const DITHER_SIDE = 4;
/** Red, green, blue and `remove`. */
const STRIDE = 4;

/** Blends two rows of a plane into one channel of `line`, whose first and last cells repeat their neighbours. */
function sampleRow({ data, width, height }: Plane, position: number, line: Int32Array, channel: number): void {
  const clamped = clamp(position, 0, height - 1);
  const upper = Math.floor(clamped) * width;
  const lower = Math.ceil(clamped) * width;
  const below = (clamped - Math.floor(clamped)) * ONE;
  const above = ONE - below;
  for (let x = 0; x < width; x++)
    line[(x + 1) * STRIDE + channel] = data[upper + x]! * above + data[lower + x]! * below;
  line[channel] = line[STRIDE + channel]!;
  line[(width + 1) * STRIDE + channel] = line[width * STRIDE + channel]!;
}

/** Where each cell's pixels end, and how far into the cell its first pixel lies. */
interface Columns {
  ends: Int32Array;
  firstParts: Float32Array;
  /** The width of a pixel, in cells. */
  step: number;
}

function columnsOf(cells: number, pixels: number): Columns {
  const step = cells / pixels;
  const ends = Int32Array.from({ length: cells + 1 }, (_, cell) =>
    Math.min(pixels, Math.ceil((cell + 0.5) / step - 0.5)),
  );
  return {
    ends,
    step,
    firstParts: Float32Array.from(ends, (_, cell) => ((ends[cell - 1] ?? 0) + 0.5) * step + 0.5 - cell),
  };
}

/** Walks the row one cell at a time: within a cell every value changes by a fixed step, and many cells change nothing. */
function blendRow(row: Uint8ClampedArray, line: Int32Array, columns: Columns, ditherRow: number): void {
  const { ends, firstParts, step } = columns;
  for (let cell = 0, x = 0; cell < ends.length; x = ends[cell++]!) {
    const at = cell * STRIDE;
    const redRise = line[at + 4]! - line[at]!;
    const greenRise = line[at + 5]! - line[at + 1]!;
    const blueRise = line[at + 6]! - line[at + 2]!;
    const removeRise = line[at + 7]! - line[at + 3]!;
    if (!(line[at]! | line[at + 1]! | line[at + 2]! | line[at + 3]! | redRise | greenRise | blueRise | removeRise))
      continue;
    const part = firstParts[cell]!;
    let red = (line[at]! + redRise * part) | 0;
    let green = (line[at + 1]! + greenRise * part) | 0;
    let blue = (line[at + 2]! + blueRise * part) | 0;
    let keep = (ONE - line[at + 3]! - removeRise * part) | 0;
    const redStep = (redRise * step) | 0;
    const greenStep = (greenRise * step) | 0;
    const blueStep = (blueRise * step) | 0;
    const removeStep = (removeRise * step) | 0;
    for (let pixel = x * 3, end = ends[cell]!; x < end; x++, pixel += 3) {
      const dither = DITHER[ditherRow + (x & (DITHER_SIDE - 1))]!;
      row[pixel] = (Math.imul(row[pixel]!, keep) + red + dither) >> BITS;
      row[pixel + 1] = (Math.imul(row[pixel + 1]!, keep) + green + dither) >> BITS;
      row[pixel + 2] = (Math.imul(row[pixel + 2]!, keep) + blue + dither) >> BITS;
      red = (red + redStep) | 0;
      green = (green + greenStep) | 0;
      blue = (blue + blueStep) | 0;
      keep = (keep - removeStep) | 0;
    }
  }
}

/** In place. The overlay is never larger than its `box`. */
export function applyOverlay(image: RgbImage, { box, add, remove }: Overlay): void {
  const { width, height } = add[0];
  const planes = remove ? [...add, remove] : add;
  const pixels = new Uint8ClampedArray(image.data.buffer, image.data.byteOffset, image.data.length);
  const line = new Int32Array((width + 2) * STRIDE);
  const columns = columnsOf(width, box.width);
  for (let y = 0; y < box.height; y++) {
    const start = ((box.y + y) * image.width + box.x) * 3;
    planes.forEach((plane, channel) => sampleRow(plane, ((y + 0.5) * height) / box.height - 0.5, line, channel));
    blendRow(pixels.subarray(start, start + box.width * 3), line, columns, (y % DITHER_SIDE) * DITHER_SIDE);
  }
}
