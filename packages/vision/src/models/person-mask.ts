import type { Box } from '../faces/geometry';
import { warpToPlanes } from '../faces/warp';
import type { RgbImage } from '../image/rgb-image';
import { personMaskModel } from './load';
import { PERSON_MASK } from './manifest';

export const PERSON_MASK_SIZE = PERSON_MASK.input.size;

/** How likely each point is to show a person, as a square grid stretched over the region, row by row. */
export async function personMask(
  image: RgbImage,
  region: Box = { x: 0, y: 0, width: image.width, height: image.height },
  mirrored = false,
): Promise<Float32Array> {
  const size = PERSON_MASK_SIZE;
  const [step, left] = mirrored ? [-region.width / size, region.x + region.width] : [region.width / size, region.x];
  const toImage = [step, 0, left, 0, region.height / size, region.y] as const;
  const model = await personMaskModel();
  const [mask] = await model({
    data: warpToPlanes(image, toImage, size, PERSON_MASK.input),
    shape: [1, 3, size, size],
  });
  if (mirrored) for (let row = 0; row < size; row++) mask!.subarray(row * size, (row + 1) * size).reverse();
  return mask!;
}
