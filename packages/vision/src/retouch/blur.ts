import { clamp } from '../clamp';
import { emptyPlane, mapChannels, type Channels, type Plane } from './plane';
import { enlarge, shrink } from './resample';

const REACH = 3;

/** A Gaussian of seven taps, from the middle one outwards. */
function kernelOf(sigma: number): Float64Array {
  const taps = Float64Array.from({ length: REACH + 1 }, (_, away) => Math.exp(-(away ** 2) / (2 * sigma ** 2)));
  const total = 2 * taps.reduce((sum, tap) => sum + tap) - taps[0]!;
  return taps.map((tap) => tap / total);
}

function blurNarrowly(plane: Plane, sigma: number): Plane {
  const { data, width, height } = plane;
  const [k0 = 0, k1 = 0, k2 = 0, k3 = 0] = kernelOf(sigma);
  const result = emptyPlane(plane);
  const out = result.data;
  const line = new Float32Array(width + 2 * REACH);
  for (let y = 0; y < height; y++) {
    const row = (away: number): number => clamp(y + away, 0, height - 1) * width;
    const [up3, up2, up1, here, down1, down2, down3] = [row(-3), row(-2), row(-1), row(0), row(1), row(2), row(3)];
    for (let x = 0; x < width; x++) {
      line[x + REACH] =
        k0 * data[here + x]! +
        k1 * (data[up1 + x]! + data[down1 + x]!) +
        k2 * (data[up2 + x]! + data[down2 + x]!) +
        k3 * (data[up3 + x]! + data[down3 + x]!);
    }
    line.fill(line[REACH]!, 0, REACH).fill(line[width + REACH - 1]!, width + REACH);
    for (let x = 0; x < width; x++) {
      out[here + x] =
        k0 * line[x + 3]! +
        k1 * (line[x + 2]! + line[x + 4]!) +
        k2 * (line[x + 1]! + line[x + 5]!) +
        k3 * (line[x]! + line[x + 6]!);
    }
  }
  return result;
}

/** A wide blur is done on a copy shrunk until the blur is about this many of its pixels wide. */
const SHRUNK_SIGMA = 1;
/** What shrinking and enlarging blur by themselves, in squared pixels of the shrunk copy. */
const RESAMPLING_VARIANCE = 0.25;

function shrinkFactor(sigma: number): number {
  return Math.max(1, Math.floor(sigma / SHRUNK_SIGMA));
}

function blurShrunk(plane: Plane, sigma: number, weight?: Plane): Plane {
  const factor = shrinkFactor(sigma);
  const variance = (sigma / factor) ** 2 - (factor > 1 ? RESAMPLING_VARIANCE : 0);
  return blurNarrowly(shrink(plane, factor, weight), Math.sqrt(variance));
}

export function blur(plane: Plane, sigma: number): Plane {
  return enlarge(blurShrunk(plane, sigma), shrinkFactor(sigma), plane);
}

/** Keeps the average defined far from any weighted pixel. */
const LEAST_WEIGHT = 1e-4;

/** Averages only the weighted pixels, so that no colour leaks in from the others: that leak is what makes a halo. */
export function blurWithin(channels: Channels, weight: Plane, sigma: number): Channels {
  const floored = { ...weight, data: weight.data.slice() };
  for (let at = 0; at < floored.data.length; at++) floored.data[at]! += LEAST_WEIGHT;
  const total = blurShrunk(floored, sigma).data;
  return mapChannels((channel) => {
    const sum = blurShrunk(channels[channel], sigma, floored);
    for (let at = 0; at < total.length; at++) sum.data[at]! /= total[at]!;
    return enlarge(sum, shrinkFactor(sigma), weight);
  });
}
