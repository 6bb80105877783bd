import { clamp } from '../clamp';
import { decoding, openImage } from '../image/open';
import type { ImageSource } from '../image/source';
import { type Box, boxCentre } from './geometry';

export interface FaceCropInput {
  source: ImageSource;
  /** From 0 to 1 across the photo. */
  box: Box;
  /** `body` takes in the chest too, since clothes help a person to tell who it is. */
  framing?: keyof typeof FRAMINGS;
}

const CROP_WIDTH = 320;
const JPEG_QUALITY = 82;
/** In faces: the crop's width, and how far below the face's centre its own lies. The detector's box ends at the brows. */
const FRAMINGS = {
  face: { margin: 1.8, drop: -0.1, tallness: 1 },
  body: { margin: 2.7, drop: 0.65, tallness: 4 / 3 },
};

/** A JPEG portrait of one face. */
export async function cropFace({ source, box, framing = 'face' }: FaceCropInput): Promise<Uint8Array> {
  const { margin, drop, tallness } = FRAMINGS[framing];
  const { width, height, pipeline } = await openImage(source);
  const faceSide = Math.max(box.width * width, box.height * height);
  const { x, y } = boxCentre(box);
  // At the photo's side the margin shrinks first: sliding inwards would put a neighbour in the middle.
  const room = Math.max(2 * Math.min(x, 1 - x) * width, faceSide);
  const across = Math.max(Math.floor(Math.min(margin * faceSide, room, width, height / tallness)), 1);
  const down = Math.floor(across * tallness);
  const below = Math.min(drop * faceSide, (down - faceSide) / 2);
  const start = (centre: number, side: number, length: number): number =>
    Math.round(clamp(centre - side / 2, 0, length - side));
  return decoding(
    pipeline()
      .extract({
        left: start(x * width, across, width),
        top: start(y * height + below, down, height),
        width: across,
        height: down,
      })
      .resize(CROP_WIDTH, Math.round(CROP_WIDTH * tallness))
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer(),
  );
}
