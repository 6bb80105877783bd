import type { RgbImage } from '../image/rgb-image';
import type { ModelInput } from '../models/manifest';
import type { Affine } from './geometry';

/** Bilinear samples this far apart, in source pixels, still see most of what lies between them. */
const SAMPLE_SPACING = 1.5;
const MAX_SAMPLES_PER_SIDE = 3;
/** Keeps a sample's right and lower neighbours inside the image. */
const EDGE_MARGIN = 1.001;

/**
 * Samples a square crop as three colour planes for a model. `toImage` maps the crop's coordinates to the image's.
 * Shrinking averages several samples, and points outside the image repeat its edge.
 */
export function warpToPlanes(
  { data, width, height }: RgbImage,
  toImage: Affine,
  size: number,
  { mean, scale, bgr }: Omit<ModelInput, 'size'>,
): Float32Array {
  const [a, b, tx, c, d, ty] = toImage;
  const area = size * size;
  const planes = new Float32Array(3 * area);
  if (width < 2 || height < 2) return planes;

  const samples = Math.min(Math.max(Math.round(Math.hypot(a, c) / SAMPLE_SPACING), 1), MAX_SAMPLES_PER_SIDE);
  const step = 1 / samples;
  const gain = scale / (samples * samples);
  const offset = mean * scale;
  const redPlane = bgr ? 2 * area : 0;
  const bluePlane = 2 * area - redPlane;
  const stride = width * 3;
  const maxX = width - EDGE_MARGIN;
  const maxY = height - EDGE_MARGIN;

  for (let row = 0, at = 0; row < size; row++) {
    for (let column = 0; column < size; column++, at++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let j = 0; j < samples; j++) {
        const v = row + (j + 0.5) * step;
        for (let i = 0; i < samples; i++) {
          const u = column + (i + 0.5) * step;
          let x = a * u + b * v + tx - 0.5;
          let y = c * u + d * v + ty - 0.5;
          x = x < 0 ? 0 : x > maxX ? maxX : x;
          y = y < 0 ? 0 : y > maxY ? maxY : y;
          const left = x | 0;
          const top = y | 0;
          const lowerRight = (x - left) * (y - top);
          const upperRight = x - left - lowerRight;
          const lowerLeft = y - top - lowerRight;
          const upperLeft = 1 - upperRight - lowerLeft - lowerRight;
          const p = top * stride + left * 3;
          const q = p + stride;
          red += data[p]! * upperLeft + data[p + 3]! * upperRight + data[q]! * lowerLeft + data[q + 3]! * lowerRight;
          green +=
            data[p + 1]! * upperLeft + data[p + 4]! * upperRight + data[q + 1]! * lowerLeft + data[q + 4]! * lowerRight;
          blue +=
            data[p + 2]! * upperLeft + data[p + 5]! * upperRight + data[q + 2]! * lowerLeft + data[q + 5]! * lowerRight;
        }
      }
      planes[redPlane + at] = red * gain - offset;
      planes[area + at] = green * gain - offset;
      planes[bluePlane + at] = blue * gain - offset;
    }
  }
  return planes;
}
