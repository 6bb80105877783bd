import { emptyPlane, mapChannels, planeOf, type Channels, type Plane } from './plane';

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

export function blur(plane: Plane, sigma: number): Plane {
  const box = boxOfVariance(sigma ** 2 / PASSES);
  return blurAndTranspose(blurAndTranspose(plane, box), box);
}

/** Far from any weighted pixel, this lets a pixel keep its own value. */
const OWN_WEIGHT = 1e-3;

/** Averages only the weighted pixels, so that no colour leaks in from the others: that leak is what makes a halo. */
export function blurWithin(channels: Channels, weight: Plane, sigma: number): Channels {
  const total = blur(weight, sigma).data;
  return mapChannels((channel) => {
    const { data } = channels[channel];
    const weighted = planeOf(weight, (index) => data[index]! * weight.data[index]!);
    const sum = blur(weighted, sigma).data;
    return planeOf(weight, (index) => (sum[index]! + OWN_WEIGHT * data[index]!) / (total[index]! + OWN_WEIGHT));
  });
}
