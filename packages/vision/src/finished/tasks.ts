import { THUMB_EDGE } from '../image/encode';
import { decodeImage, toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import type { ImageSource } from '../image/source';
import { bestFit, pyramidOf } from './locate';
import type { Likeness } from './match';
import { brightnessOf } from './patch';

const GLANCE_EDGE = 32;
/** Grey levels. A toned black and white has a colour, but one that follows its brightness. */
const MONO_SPREAD = 2.5;

const glanceAt = async (image: RgbImage): Promise<Uint8Array> =>
  (await toRgbImage(toSharp(image).resize(GLANCE_EDGE, GLANCE_EDGE, { fit: 'fill' }))).data;

function isMono(glance: Uint8Array): boolean {
  const pixels = Array.from({ length: GLANCE_EDGE ** 2 }, (_, at) => glance.subarray(3 * at, 3 * at + 3))
    .map(([red = 0, green = 0, blue = 0]) => ({ green, warmth: red - green, coolness: blue - green }))
    .sort((a, b) => a.green - b.green);
  const steps = pixels.slice(1).map(({ warmth, coolness }, at) => {
    const darker = pixels[at]!;
    return Math.abs(warmth - darker.warmth) + Math.abs(coolness - darker.coolness);
  });
  return steps.reduce((sum, step) => sum + step, 0) / steps.length < MONO_SPREAD;
}

/** Holds a picture against the thumbnails of the shots that it may have been made from. */
export async function comparePictures(input: {
  source: ImageSource;
  shots: Uint8Array[];
}): Promise<{ isMono: boolean; likenesses: Likeness[] }> {
  const picture = await decodeImage(input.source, { maxEdge: THUMB_EDGE });
  const pyramid = pyramidOf(brightnessOf(picture));
  const glance = await glanceAt(picture);
  const likenesses: Likeness[] = [];
  for (const thumb of input.shots) {
    const shot = await decodeImage(thumb);
    const change = (await glanceAt(shot)).reduce((sum, value, at) => sum + Math.abs(value - glance[at]!), 0);
    likenesses.push({ score: bestFit(pyramid, brightnessOf(shot)), difference: change / glance.length });
  }
  return { isMono: isMono(glance), likenesses };
}
