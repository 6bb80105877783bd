import { clamp } from '../clamp';
import type { RgbImage } from '../image/rgb-image';
import type { ModelInput } from '../models/manifest';
import type { Affine } from './geometry';

/** Bilinear samples this far apart, in source pixels, still see most of what lies between them. */
const SAMPLE_SPACING = 1.5;
const MAX_SAMPLES_PER_SIDE = 3;

/** Adds one bilinear sample, times `gain`, to each point of the planes. `toPixel` counts from the first pixel's centre. */
function addSamples(
  { data, width, height }: RgbImage,
  toPixel: Affine,
  planes: Float32Array,
  size: number,
  gain: number,
  redPlane: number,
): void {
  // Local, so that the compiler folds them. Positions and weights are whole steps: integers blend faster than floats.
  const STEP_BITS = 8;
  const STEPS = 1 << STEP_BITS;
  // A pixel is read as one word. Red and blue lie 16 bits apart in it, so one multiplication weighs both.
  const RED_BLUE = 0xff00ff;
  const GREEN = 0xff00;
  const { imul } = Math;

  const [a, b, tx, c, d, ty] = toPixel.map((value) => value * STEPS) as [...Affine];
  const pixels = new DataView(data.buffer, data.byteOffset, data.byteLength);
  const stride = width * 3;
  const area = size * size;
  const bluePlane = 2 * area - redPlane;
  const toLevel = gain / STEPS;
  // A sample's right and lower neighbours must be inside the image.
  const maxX = (width - 1) * STEPS - 1;
  const maxY = (height - 1) * STEPS - 1;
  for (let row = 0, at = 0; row < size; row++) {
    for (let end = at + size, fineX = b * row + tx, fineY = d * row + ty; at < end; at++, fineX += a, fineY += c) {
      const x = Math.min(Math.max(fineX | 0, 0), maxX);
      const y = Math.min(Math.max(fineY | 0, 0), maxY);
      const across = x & (STEPS - 1);
      const down = y & (STEPS - 1);
      // The four pixels are p q above r s. The right ones are read a byte early, so as not to pass the image's end.
      const ofS = (across * down + STEPS / 2) >> STEP_BITS;
      const ofQ = across - ofS;
      const ofR = down - ofS;
      const ofP = STEPS - across - ofR;
      const from = (imul(y >> STEP_BITS, stride) + imul(x >> STEP_BITS, 3)) | 0;
      const p = pixels.getInt32(from, true);
      const q = pixels.getInt32(from + 2, true) >> 8;
      const r = pixels.getInt32(from + stride, true);
      const s = pixels.getInt32(from + stride + 2, true) >> 8;
      const green = imul(p & GREEN, ofP) + imul(q & GREEN, ofQ) + imul(r & GREEN, ofR) + imul(s & GREEN, ofS);
      const redBlue =
        imul(p & RED_BLUE, ofP) + imul(q & RED_BLUE, ofQ) + imul(r & RED_BLUE, ofR) + imul(s & RED_BLUE, ofS);
      planes[redPlane + at]! += (redBlue & 0xffff) * toLevel;
      planes[area + at]! += (green >> 8) * toLevel;
      planes[bluePlane + at]! += (redBlue >>> 16) * toLevel;
    }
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

  planes.fill(-mean * scale);
  const samples = clamp(Math.round(Math.hypot(a, c) / SAMPLE_SPACING), 1, MAX_SAMPLES_PER_SIDE);
  for (let sample = 0; sample < samples ** 2; sample++) {
    const u = ((sample % samples) + 0.5) / samples;
    const v = (Math.floor(sample / samples) + 0.5) / samples;
    const toPixel: Affine = [a, b, a * u + b * v + tx - 0.5, c, d, c * u + d * v + ty - 0.5];
    addSamples(image, toPixel, planes, size, scale / samples ** 2, bgr ? 2 * area : 0);
  }
  return planes;
}
