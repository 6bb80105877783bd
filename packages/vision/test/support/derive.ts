// Faults made to order from a good photo, for tests and for the evaluation. Lengths are shares of the long edge.
import { toRgbImage, toSharp, type RgbImage } from '../../src';

const longEdge = ({ width, height }: RgbImage): number => Math.max(width, height);
const toLinear = (value: number): number => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
const toGamma = (light: number): number => (light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055);

export const toJpeg = (image: RgbImage): Promise<Buffer> => toSharp(image).jpeg({ quality: 90 }).toBuffer();

export function defocused(image: RgbImage, sigma: number): Promise<RgbImage> {
  return toRgbImage(toSharp(image).blur({ sigma: sigma * longEdge(image), minAmplitude: 0.02 }));
}

/** The mean of the photo at each pixel along a straight path. */
export function shaken(image: RgbImage, length: number, degrees: number): RgbImage {
  const { data, width, height } = image;
  const steps = Math.round(length * longEdge(image));
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const sums = new Uint32Array(data.length);
  for (let step = 0; step < steps; step++) {
    const [dx, dy] = [Math.round((step - steps / 2) * cos), Math.round((step - steps / 2) * sin)];
    for (let y = 0, to = 0; y < height; y++) {
      const row = Math.min(Math.max(y + dy, 0), height - 1) * width;
      for (let x = 0; x < width; x++, to += 3) {
        const from = 3 * (row + Math.min(Math.max(x + dx, 0), width - 1));
        sums[to]! += data[from]!;
        sums[to + 1]! += data[from + 1]!;
        sums[to + 2]! += data[from + 2]!;
      }
    }
  }
  return { data: data.map((_, at) => Math.round(sums[at]! / steps)), width, height };
}

/** Scales the light, as another shutter speed would. */
export function pushed(image: RgbImage, stops: number): RgbImage {
  const table = Uint8Array.from({ length: 256 }, (_, level) =>
    Math.round(255 * toGamma(Math.min(toLinear(level / 255) * 2 ** stops, 1))),
  );
  return { ...image, data: image.data.map((level) => table[level]!) };
}

/** Grey grain with this standard deviation, the same on every run. */
export function noisy(image: RgbImage, sigma: number): RgbImage {
  let state = 1;
  const uniform = (): number => (state = (state * 48_271) % 0x7fffffff) / 0x7fffffff - 0.5;
  const data = new Uint8ClampedArray(image.data);
  for (let at = 0; at < data.length; at += 3) {
    const grain = 2 * sigma * (uniform() + uniform() + uniform());
    for (let channel = at; channel < at + 3; channel++) data[channel]! += grain;
  }
  return { ...image, data: new Uint8Array(data.buffer) };
}

const CROP = 0.94;

/** A hand-held camera's next frame: `x` and `y`, from 0 to 1, place a slightly smaller crop. */
export function shifted(image: RgbImage, x: number, y: number): Promise<RgbImage> {
  const [width, height] = [Math.floor(image.width * CROP), Math.floor(image.height * CROP)];
  const [left, top] = [Math.round(x * (image.width - width)), Math.round(y * (image.height - height))];
  return toRgbImage(toSharp(image).extract({ left, top, width, height }));
}

/** A JPEG with a second image appended and listed in a Multi-Picture index, by default as a camera's screen copy. */
export function withSecondImage(jpeg: Buffer, second: Buffer, type = 0x010002): Buffer {
  const words = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  const head = Buffer.from('ffd8ffe200404d50460049492a00080000000100', 'hex');
  const [indexAt, length] = [10, jpeg.length + 66];
  const entryTag = words(0xb002 | (7 << 16), 32, 26, 0);
  const entries = words(0x030000, length, 0, 0, type, second.length, length - indexAt, 0);
  return Buffer.concat([head, entryTag, entries, jpeg.subarray(2), second]);
}
