import { glanceAt } from '../image/glance';
import { decodeImage } from '../image/open';
import { bestFit, fitInPlace, pyramidOf } from './locate';
import type { Likeness } from './match';
import { brightnessOf } from './patch';

/** Holds a thumbnail against those of the shots that it may have been made from. */
export async function comparePictures(input: { source: Uint8Array; shots: Uint8Array[] }): Promise<Likeness[]> {
  const pyramid = pyramidOf(brightnessOf(await decodeImage(input.source)));
  const glance = await glanceAt(input.source);
  const likenesses: Likeness[] = [];
  for (const thumb of input.shots) {
    const shot = brightnessOf(await decodeImage(thumb));
    const change = (await glanceAt(thumb)).reduce((sum, value, at) => sum + Math.abs(value - glance[at]!), 0);
    likenesses.push({
      score: bestFit(pyramid, shot),
      inPlace: fitInPlace(pyramid, shot),
      difference: change / glance.length,
    });
  }
  return likenesses;
}
