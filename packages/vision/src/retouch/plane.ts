import type { RgbImage } from '../image/rgb-image';

export interface Size {
  width: number;
  height: number;
}

/** One number a pixel, row by row. */
export interface Plane extends Size {
  data: Float32Array;
}

/** The values at which a soft test gives 0 and 1. The first may be the larger. */
export type Limits = readonly [zeroAt: number, oneAt: number];

export type Channels = [red: Plane, green: Plane, blue: Plane];

export function emptyPlane({ width, height }: Size): Plane {
  return { data: new Float32Array(width * height), width, height };
}

// Each operation has its own loop: one loop with a callback a pixel costs several times as much.

export function multiply(a: Plane, { data: b }: Plane): Plane {
  const data = a.data.slice();
  for (let at = 0; at < data.length; at++) data[at]! *= b[at]!;
  return { ...a, data };
}

export function subtract(a: Plane, { data: b }: Plane): Plane {
  const data = a.data.slice();
  for (let at = 0; at < data.length; at++) data[at]! -= b[at]!;
  return { ...a, data };
}

export function brighter(a: Plane, { data: b }: Plane): Plane {
  const data = a.data.slice();
  for (let at = 0; at < data.length; at++) if (b[at]! > data[at]!) data[at] = b[at]!;
  return { ...a, data };
}

export function rampPlane(plane: Plane, [from, to]: Limits): Plane {
  const data = plane.data.slice();
  for (let at = 0; at < data.length; at++) data[at] = ramp(data[at]!, from, to);
  return { ...plane, data };
}

export function mapChannels(make: (channel: 0 | 1 | 2) => Plane): Channels {
  return [make(0), make(1), make(2)];
}

export function channelsOf(image: RgbImage): Channels {
  return mapChannels((channel) => {
    const plane = emptyPlane(image);
    const [from, to] = [image.data, plane.data];
    for (let at = 0; at < to.length; at++) to[at] = from[at * 3 + channel]!;
    return plane;
  });
}

export function lumaOf([{ data: red }, green, { data: blue }]: Channels): Plane {
  const data = green.data.slice();
  for (let at = 0; at < data.length; at++) data[at] = 0.299 * red[at]! + 0.587 * data[at]! + 0.114 * blue[at]!;
  return { ...green, data };
}

/** 0 at `from`, 1 at `to`, and smooth between. `from` may be the larger. */
export function ramp(value: number, from: number, to: number): number {
  const part = (value - from) / (to - from);
  return part <= 0 ? 0 : part >= 1 ? 1 : part * part * (3 - 2 * part);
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
