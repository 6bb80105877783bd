import sharp from 'sharp';
import { toRgbImage } from './open';

const GLANCE_EDGE = 32;
/** Grey levels. A toned black and white has a colour, but one that follows its brightness. */
const MONO_SPREAD = 2.5;

/** A thumbnail's colours without its detail. */
export async function glanceAt(thumb: Uint8Array): Promise<Uint8Array> {
  const squeezed = sharp(thumb).resize(GLANCE_EDGE, GLANCE_EDGE, { fit: 'fill' }).toColourspace('srgb');
  return (await toRgbImage(squeezed)).data;
}

export function isMono(glance: Uint8Array): boolean {
  const pixels = Array.from({ length: GLANCE_EDGE ** 2 }, (_, at) => glance.subarray(3 * at, 3 * at + 3))
    .map(([red = 0, green = 0, blue = 0]) => ({ green, warmth: red - green, coolness: blue - green }))
    .sort((a, b) => a.green - b.green);
  const steps = pixels.slice(1).map(({ warmth, coolness }, at) => {
    const darker = pixels[at]!;
    return Math.abs(warmth - darker.warmth) + Math.abs(coolness - darker.coolness);
  });
  return steps.reduce((sum, step) => sum + step, 0) / steps.length < MONO_SPREAD;
}
