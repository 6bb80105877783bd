import type { RgbImage } from '../image/rgb-image';

export interface Size {
  width: number;
  height: number;
}

/** One number a pixel, row by row. */
export interface Plane extends Size {
  data: Float32Array;
}

export type Channels = [red: Plane, green: Plane, blue: Plane];

export function emptyPlane({ width, height }: Size): Plane {
  return { data: new Float32Array(width * height), width, height };
}

export function planeOf(size: Size, valueOf: (index: number) => number): Plane {
  const plane = emptyPlane(size);
  for (let index = 0; index < plane.data.length; index++) plane.data[index] = valueOf(index);
  return plane;
}

export function mapChannels(make: (channel: 0 | 1 | 2) => Plane): Channels {
  return [make(0), make(1), make(2)];
}

export function channelsOf(image: RgbImage): Channels {
  return mapChannels((channel) => planeOf(image, (index) => image.data[index * 3 + channel]!));
}

export function lumaOf([red, green, blue]: Channels): Plane {
  return planeOf(red, (index) => 0.299 * red.data[index]! + 0.587 * green.data[index]! + 0.114 * blue.data[index]!);
}

/** 0 at `from`, 1 at `to`, and smooth between. `from` may be the larger. */
export function ramp(value: number, from: number, to: number): number {
  const part = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return part * part * (3 - 2 * part);
}

/** The middle value of the pixels where `region` is set, taken from an even sample of them. */
export function medianIn(plane: Plane, region: Plane): number {
  const SAMPLES = 5000;
  const step = Math.ceil(plane.data.length / SAMPLES);
  const values: number[] = [];
  for (let index = 0; index < plane.data.length; index += step) {
    if (region.data[index]! > 0.5) values.push(plane.data[index]!);
  }
  return Float32Array.from(values).sort()[values.length >> 1] ?? 0;
}
