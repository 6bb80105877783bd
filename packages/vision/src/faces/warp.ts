import { clamp } from '../clamp';
import type { RgbImage } from '../image/rgb-image';
import type { ModelInput } from '../models/manifest';
import type { Affine } from './geometry';

/** Bilinear samples this far apart, in source pixels, still see most of what lies between them. */
const SAMPLE_SPACING = 1.5;
const MAX_SAMPLES_PER_SIDE = 3;
/** Positions are whole numbers of this many steps to a pixel, since integers blend faster than floats. */
const SUBPIXEL_BITS = 8;
const SUBPIXELS = 1 << SUBPIXEL_BITS;

/** Adds one row of bilinear samples to `sums`, which holds red, green and blue in turn. Positions are in subpixels. */
function addRow(
  { data, width, height }: RgbImage,
  sums: Int32Array,
  startX: number,
  startY: number,
  stepX: number,
  stepY: number,
): void {
  const stride = width * 3;
  // A sample's right and lower neighbours must be inside the image.
  const maxX = (width - 1) * SUBPIXELS - 1;
  const maxY = (height - 1) * SUBPIXELS - 1;
  for (let at = 0, fineX = startX, fineY = startY; at < sums.length; at += 3, fineX += stepX, fineY += stepY) {
    const x = fineX < 0 ? 0 : fineX > maxX ? maxX : fineX | 0;
    const y = fineY < 0 ? 0 : fineY > maxY ? maxY : fineY | 0;
    const across = x & (SUBPIXELS - 1);
    const down = y & (SUBPIXELS - 1);
    const lowerRight = across * down;
    const upperRight = across * SUBPIXELS - lowerRight;
    const lowerLeft = down * SUBPIXELS - lowerRight;
    const upperLeft = SUBPIXELS * SUBPIXELS - upperRight - lowerLeft - lowerRight;
    const p = (y >> SUBPIXEL_BITS) * stride + (x >> SUBPIXEL_BITS) * 3;
    const q = p + stride;
    sums[at]! +=
      (data[p]! * upperLeft + data[p + 3]! * upperRight + data[q]! * lowerLeft + data[q + 3]! * lowerRight) | 0;
    sums[at + 1]! +=
      (data[p + 1]! * upperLeft + data[p + 4]! * upperRight + data[q + 1]! * lowerLeft + data[q + 4]! * lowerRight) | 0;
    sums[at + 2]! +=
      (data[p + 2]! * upperLeft + data[p + 5]! * upperRight + data[q + 2]! * lowerLeft + data[q + 5]! * lowerRight) | 0;
  }
}

/**
 * Samples a square crop as three colour planes for a model. `toImage` maps the crop's coordinates to the image's.
 * Shrinking averages several samples, and points outside the image repeat its edge.
 */
export function warpToPlanes(
  image: RgbImage,
  toImage: Affine,
  size: number,
  { mean, scale, bgr }: Omit<ModelInput, 'size'>,
): Float32Array {
  const [a, b, tx, c, d, ty] = toImage;
  const area = size * size;
  const planes = new Float32Array(3 * area);
  if (image.width < 2 || image.height < 2) return planes;

  const samples = clamp(Math.round(Math.hypot(a, c) / SAMPLE_SPACING), 1, MAX_SAMPLES_PER_SIDE);
  const gain = scale / (samples * SUBPIXELS) ** 2;
  const offset = mean * scale;
  const redPlane = bgr ? 2 * area : 0;
  const bluePlane = 2 * area - redPlane;
  const sums = new Int32Array(3 * size);

  for (let row = 0; row < size; row++) {
    sums.fill(0);
    for (let sample = 0; sample < samples * samples; sample++) {
      const u = ((sample % samples) + 0.5) / samples;
      const v = row + (Math.floor(sample / samples) + 0.5) / samples;
      const x = a * u + b * v + tx - 0.5;
      const y = c * u + d * v + ty - 0.5;
      addRow(image, sums, x * SUBPIXELS, y * SUBPIXELS, a * SUBPIXELS, c * SUBPIXELS);
    }
    for (let from = 0, to = row * size; from < sums.length; from += 3, to++) {
      planes[redPlane + to] = sums[from]! * gain - offset;
      planes[area + to] = sums[from + 1]! * gain - offset;
      planes[bluePlane + to] = sums[from + 2]! * gain - offset;
    }
  }
  return planes;
}
