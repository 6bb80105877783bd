import type { Box } from '../faces/geometry';
import { type Luma, pixelRange, smoothed } from './luma';

const DIRECTIONS = 8;
const COS = Float64Array.from({ length: DIRECTIONS }, (_, index) => Math.cos((index * Math.PI) / DIRECTIONS));
const SIN = Float64Array.from({ length: DIRECTIONS }, (_, index) => Math.sin((index * Math.PI) / DIRECTIONS));
/** Derivatives reach two pixels out, and the outermost pixel is not smoothed. */
const MARGIN = 3;
/** For each pixel: dx, dy, dxx, dyy and dxy. */
const DERIVATIVES = 5;

const NOISE_TILE = 24;
/** The quietest quarter of a photo holds little but noise. */
const QUIET_SHARE = 0.25;
/** More curvature than this all over a photo is texture, such as grass or lace. */
const MAX_NOISE = 1.5;
/** Rounding to 8 bits leaves this much. It also makes a blank patch neither sharp nor blurred. */
const FLOOR = 0.1;

/** A photo made ready for measuring edges. */
export interface EdgeMap extends Luma {
  /** The variance of the curvature that noise alone causes. */
  noise: number;
}

/**
 * Sums over a region, for each direction. Fourth powers let the strongest edges decide,
 * so smooth skin or a soft background beside a sharp edge does not count as blur.
 */
export interface EdgeSums {
  pixels: number;
  slope4: Float64Array;
  curvature2: Float64Array;
  curvature4: Float64Array;
}

function square(value: number): number {
  return value * value;
}

export function tilesOf({ width, height }: Luma, side: number): Box[][] {
  const [columns, rows] = [width, height].map((length) => Math.max(Math.round(length / side), 1)) as [number, number];
  const size = { width: width / columns, height: height / rows };
  return Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (_, column) => ({ x: column * size.width, y: row * size.height, ...size })),
  );
}

/** The lesser of the two axes, since motion leaves real detail along one of them. */
function curvatureVariance(image: Luma, box: Box): number {
  const { data, width } = image;
  const { left, top, right, bottom } = pixelRange(box, image, MARGIN);
  let across = 0;
  let down = 0;
  let pixels = 0;
  for (let y = top; y < bottom; y += 2) {
    for (let at = y * width + left; at < y * width + right; at += 2, pixels++) {
      across += square((data[at - 2]! - 2 * data[at]! + data[at + 2]!) / 4);
      down += square((data[at - 2 * width]! - 2 * data[at]! + data[at + 2 * width]!) / 4);
    }
  }
  return Math.min(across, down) / Math.max(pixels, 1);
}

export function mapEdges(luma: Luma): EdgeMap {
  const image = smoothed(luma);
  const variances = Float64Array.from(tilesOf(image, NOISE_TILE).flat(), (tile) => curvatureVariance(image, tile));
  const quiet = variances.sort()[Math.floor(variances.length * QUIET_SHARE)]!;
  return { ...image, noise: Math.min(quiet, MAX_NOISE ** 2) };
}

const noSums = (): EdgeSums => ({
  pixels: 0,
  slope4: new Float64Array(DIRECTIONS),
  curvature2: new Float64Array(DIRECTIONS),
  curvature4: new Float64Array(DIRECTIONS),
});

/** Adds a row's edges in one direction and at a right angle to it, since the two share most of their terms. */
function addCrossedPair(sums: EdgeSums, row: Float64Array, direction: number): void {
  const cos = COS[direction]!;
  const sin = SIN[direction]!;
  let slope4 = 0;
  let curvature2 = 0;
  let curvature4 = 0;
  let crossSlope4 = 0;
  let crossCurvature2 = 0;
  let crossCurvature4 = 0;
  for (let at = 0; at < row.length; at += DERIVATIVES) {
    const dx = row[at]!;
    const dy = row[at + 1]!;
    const dxx = row[at + 2]!;
    const dyy = row[at + 3]!;
    const slope = square(dx * cos + dy * sin);
    const crossSlope = square(dy * cos - dx * sin);
    const curvature = dxx * (cos * cos) + row[at + 4]! * (2 * cos * sin) + dyy * (sin * sin);
    const crossCurvature = dxx + dyy - curvature;
    slope4 += square(slope);
    curvature2 += square(curvature);
    curvature4 += square(square(curvature));
    crossSlope4 += square(crossSlope);
    crossCurvature2 += square(crossCurvature);
    crossCurvature4 += square(square(crossCurvature));
  }
  const cross = direction + DIRECTIONS / 2;
  sums.slope4[direction]! += slope4;
  sums.curvature2[direction]! += curvature2;
  sums.curvature4[direction]! += curvature4;
  sums.slope4[cross]! += crossSlope4;
  sums.curvature2[cross]! += crossCurvature2;
  sums.curvature4[cross]! += crossCurvature4;
}

export function sumEdges(map: EdgeMap, box: Box): EdgeSums {
  const { data, width } = map;
  const { left, top, right, bottom } = pixelRange(box, map, MARGIN);
  const sums = noSums();
  const length = Math.max(right - left, 0) * DERIVATIVES;
  const row = new Float64Array(length);
  for (let y = top; y < bottom; y++) {
    for (let at = y * width + left, to = 0; to < length; at++, to += DERIVATIVES, sums.pixels++) {
      row[to] = (data[at + 1]! - data[at - 1]!) / 2;
      row[to + 1] = (data[at + width]! - data[at - width]!) / 2;
      row[to + 2] = (data[at - 2]! - 2 * data[at]! + data[at + 2]!) / 4;
      row[to + 3] = (data[at - 2 * width]! - 2 * data[at]! + data[at + 2 * width]!) / 4;
      row[to + 4] = (data[at + width + 1]! - data[at + width - 1]! - data[at - width + 1]! + data[at - width - 1]!) / 4;
    }
    for (let direction = 0; direction < DIRECTIONS / 2; direction++) addCrossedPair(sums, row, direction);
  }
  return sums;
}

export function joinSums(parts: EdgeSums[]): EdgeSums {
  const total = noSums();
  for (const part of parts) {
    total.pixels += part.pixels;
    for (const key of ['slope4', 'curvature2', 'curvature4'] as const) {
      part[key].forEach((value, direction) => (total[key][direction]! += value));
    }
  }
  return total;
}

/** The height of a region's strongest edges, in levels per pixel. */
export function edgeStrength({ slope4, pixels }: EdgeSums): number {
  return (Math.max(...slope4) / Math.max(pixels, 1)) ** 0.25;
}

/**
 * Slope over curvature, which grows with an edge's width in pixels and ignores its contrast.
 * The softest direction decides: defocus widens edges in all of them, and motion in one.
 */
export function edgeWidth({ pixels, slope4, curvature2, curvature4 }: EdgeSums, { noise }: EdgeMap): number {
  const count = Math.max(pixels, 1);
  let widest = 0;
  for (let direction = 0; direction < DIRECTIONS; direction++) {
    const measured = curvature4[direction]! / count;
    // The fourth moment of a signal, from that of the signal plus Gaussian noise.
    const signal = measured - 6 * noise * (curvature2[direction]! / count) + 3 * noise ** 2;
    const curvature = Math.max(Math.min(signal, measured), noise ** 2 / 4) + FLOOR ** 4;
    widest = Math.max(widest, (slope4[direction]! / count + FLOOR ** 4) / curvature);
  }
  return widest ** 0.25;
}
