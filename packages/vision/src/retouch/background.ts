import type { CleanupRefusal } from '@gallery/contract';
import type { Face } from '../faces/find-faces';
import type { RgbImage } from '../image/rgb-image';
import { findMatte, hasMatteModel, MATTE } from '../models/matte';
import { defocus } from './defocus';
import { isOutlineSure } from './outline-doubt';
import type { Overlay } from './overlay';
import type { Plane } from './plane';
import { sceneAt } from './scene';

const CHECK_EDGE = 384;
/** With no face of this share of the long edge, the photo is of a place, and the matte loses its people. */
const MIN_FACE = 0.04;

export type Background = Omit<Overlay, 'box'> | CleanupRefusal;

export async function backgroundBehind(matte: Plane, photo: RgbImage, faces: readonly Face[]): Promise<Background> {
  if (!(await isOutlineSure(await sceneAt(CHECK_EDGE, photo, faces, matte)))) return 'unsureOutline';
  return defocus(await sceneAt(MATTE.input.size, photo, faces, matte));
}

/** `faces` are in the pixels of `photo`, a reduced copy of the whole picture. */
export async function studyBackground(photo: RgbImage, faces: readonly Face[]): Promise<Background> {
  if (!hasMatteModel()) return 'noMatteModel';
  if (faces.every(({ box }) => box.width < MIN_FACE * Math.max(photo.width, photo.height))) return 'unsureOutline';
  const { size } = MATTE.input;
  return backgroundBehind({ data: await findMatte(photo), width: size, height: size }, photo, faces);
}
