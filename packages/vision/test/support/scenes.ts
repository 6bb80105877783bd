import { makeSignature } from '../../src/culling/signature';
import { toRgbImage, toSharp } from '../../src/image';

const SIDE = 8;

/** The signature of a made-up scene of coloured patches, a different one for each seed. */
export async function sceneSignature(seed: number): Promise<Uint8Array> {
  let state = seed * 7919 + 1;
  const data = Uint8Array.from({ length: 3 * SIDE * SIDE }, () => (state = (state * 48_271) % 0x7fffffff) >> 8);
  const image = await toRgbImage(toSharp({ data, width: SIDE, height: SIDE }).resize(96, 64, { fit: 'fill' }));
  return makeSignature(image, image, []);
}
