import { emptyPlane, mapChannels, planeOf, type Channels, type Plane } from './plane';
import { enlarge, shrink } from './resample';

/** Three box filters in a row are close to a Gaussian, and cost the same at any width. */
const PASSES = 3;

interface Box {
  radius: number;
  /** The weight of the two pixels just outside the box, which lets it take any variance. */
  rim: number;
}

function boxOfVariance(variance: number): Box {
  const radius = Math.floor(Math.sqrt(12 * variance + 1) / 2 - 0.5);
  const rim = ((2 * radius + 1) * (radius * (radius + 1) - 3 * variance)) / (6 * (variance - (radius + 1) ** 2));
  return { radius, rim };
}

/** Both lines have `radius + 1` spare places at each end. */
function boxLine(from: Float32Array, to: Float32Array, { radius, rim }: Box): void {
  const start = radius + 1;
  const end = from.length - start;
  const scale = 1 / (2 * (radius + rim) + 1);
  from.fill(from[start]!, 0, start).fill(from[end - 1]!, end);
  let sum = 0;
  for (let at = 1; at <= 2 * radius + 1; at++) sum += from[at]!;
  for (let at = start; at < end; at++) {
    const entering = from[at + start]!;
    to[at] = (sum + rim * (from[at - start]! + entering)) * scale;
    sum += entering - from[at - radius]!;
  }
}

/** Blurs the rows and writes them as columns, so that doing it twice blurs both ways. */
function blurAndTranspose({ data, width, height }: Plane, box: Box): Plane {
  const result = emptyPlane({ width: height, height: width });
  const out = result.data;
  const margin = box.radius + 1;
  const first = new Float32Array(width + 2 * margin);
  const second = new Float32Array(width + 2 * margin);
  for (let y = 0; y < height; y++) {
    first.set(data.subarray(y * width, (y + 1) * width), margin);
    boxLine(first, second, box);
    boxLine(second, first, box);
    boxLine(first, second, box);
    for (let x = 0; x < width; x++) out[x * height + y] = second[x + margin]!;
  }
  return result;
}

function blurExactly(plane: Plane, sigma: number): Plane {
  const box = boxOfVariance(sigma ** 2 / PASSES);
  return blurAndTranspose(blurAndTranspose(plane, box), box);
}

/** A wide blur is done on a copy shrunk until the blur is about this many of its pixels wide. */
const SHRUNK_SIGMA = 1.1;
/** What shrinking and enlarging blur by themselves, in squared pixels of the shrunk copy. */
const RESAMPLING_VARIANCE = 0.25;

function shrinkFactor(sigma: number): number {
  return Math.max(1, Math.floor(sigma / SHRUNK_SIGMA));
}

function blurShrunk(plane: Plane, sigma: number, weight?: Plane): Plane {
  const factor = shrinkFactor(sigma);
  const variance = (sigma / factor) ** 2 - (factor > 1 ? RESAMPLING_VARIANCE : 0);
  return blurExactly(shrink(plane, factor, weight), Math.sqrt(variance));
}

export function blur(plane: Plane, sigma: number): Plane {
  return enlarge(blurShrunk(plane, sigma), shrinkFactor(sigma), plane);
}

/** Keeps the average defined far from any weighted pixel. */
const LEAST_WEIGHT = 1e-4;

/** Averages only the weighted pixels, so that no colour leaks in from the others: that leak is what makes a halo. */
export function blurWithin(channels: Channels, weight: Plane, sigma: number): Channels {
  const floored = planeOf(weight, (at) => weight.data[at]! + LEAST_WEIGHT);
  const total = blurShrunk(floored, sigma).data;
  return mapChannels((channel) => {
    const sum = blurShrunk(channels[channel], sigma, floored);
    for (let at = 0; at < total.length; at++) sum.data[at]! /= total[at]!;
    return enlarge(sum, shrinkFactor(sigma), weight);
  });
}
