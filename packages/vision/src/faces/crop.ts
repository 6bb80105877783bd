import { clamp } from '../clamp';
import { decoding, openImage } from '../image/open';
import type { ImageSource } from '../image/source';
import { type Box, boxCentre } from './geometry';

export interface FaceCropInput {
  source: ImageSource;
  /** From 0 to 1 across the photo. */
  box: Box;
}

const CROP_SIZE = 320;
const JPEG_QUALITY = 82;
/** Room for the hair and the shoulders. */
const MARGIN = 1.8;
/** The detector's box ends at the brows, so the head's middle is above its centre. */
const LIFT = 0.1;

/** A square JPEG portrait of one face. */
export async function cropFace({ source, box }: FaceCropInput): Promise<Uint8Array> {
  const { width, height, pipeline } = await openImage(source);
  const faceSide = Math.max(box.width * width, box.height * height);
  const { x, y } = boxCentre(box);
  // At the photo's side the margin shrinks first: sliding inwards would put a neighbour in the middle.
  const room = Math.max(2 * Math.min(x, 1 - x) * width, faceSide);
  const side = Math.max(Math.round(Math.min(MARGIN * faceSide, room, width, height)), 1);
  const start = (centre: number, length: number): number => Math.round(clamp(centre - side / 2, 0, length - side));
  return decoding(
    pipeline()
      .extract({
        left: start(x * width, width),
        top: start(y * height - LIFT * faceSide, height),
        width: side,
        height: side,
      })
      .resize(CROP_SIZE, CROP_SIZE)
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer(),
  );
}
