import type { EditParams } from '@gallery/contract';
import { findFaces } from '../faces/find-faces';
import type { Point } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { studyBackground } from './background';
import { gradeColour } from './colour';
import { reduceImage, wholeBox } from './crop';
import { regionsOf } from './face-regions';
import { applyOverlay, type Overlay } from './overlay';
import { skinOverlay, studySkin, type SkinLayer } from './skin';

const FACE_SEARCH_EDGE = 2048;
const BACKGROUND_EDGE = 768;
/** A face narrower than this share of the photo's long edge has no skin detail to work on. */
const MIN_SKIN_FACE = 0.02;
/** A mesh that its own model doubts may have the eyes in the wrong place. */
const MIN_SKIN_PRESENCE = 0.5;
/** Bounds the time and memory that a crowd can take. The largest faces come first. */
const MAX_SKIN_FACES = 60;

interface FoundFace {
  /** In the pixels of the studied image. */
  mesh: Point[];
  presence: number;
}

/** What has been learned about one image's untouched pixels. It fills as settings need it, and holds for any values. */
export interface Study {
  reduced?: RgbImage;
  faces?: FoundFace[];
  skin?: SkinLayer[];
  background?: Overlay;
}

export type PortraitStep = 'smooth' | 'wrinkle' | 'bgClean';

function rescale(mesh: readonly Point[], from: RgbImage, to: RgbImage): Point[] {
  return mesh.map(({ x, y }) => ({ x: (x * to.width) / from.width, y: (y * to.height) / from.height }));
}

async function reducedCopy(image: RgbImage, study: Study): Promise<RgbImage> {
  return (study.reduced ??= await reduceImage(image, FACE_SEARCH_EDGE));
}

async function facesIn(image: RgbImage, study: Study): Promise<FoundFace[]> {
  const reduced = await reducedCopy(image, study);
  study.faces ??= (await findFaces(reduced)).map(({ mesh, presence }) => ({
    mesh: rescale(mesh, reduced, image),
    presence,
  }));
  return study.faces;
}

async function skinLayers(image: RgbImage, study: Study): Promise<SkinLayer[]> {
  const least = MIN_SKIN_FACE * Math.max(image.width, image.height);
  const clear = (await facesIn(image, study)).filter(
    ({ mesh, presence }) => presence >= MIN_SKIN_PRESENCE && regionsOf(mesh).size >= least,
  );
  return Promise.all(clear.slice(0, MAX_SKIN_FACES).map(({ mesh }) => studySkin(image, mesh)));
}

async function backgroundOverlay(image: RgbImage, study: Study): Promise<Overlay | undefined> {
  const faces = await facesIn(image, study);
  if (faces.length === 0) return undefined;
  const small = await reduceImage(await reducedCopy(image, study), BACKGROUND_EDGE);
  const regions = faces.map(({ mesh }) => regionsOf(rescale(mesh, image, small)));
  return { box: wholeBox(image), ...(await studyBackground(small, regions)) };
}

/**
 * Changes the image in place, and returns the steps that were asked for but found no face to work on. To try many
 * settings on one photo, pass a fresh copy of its pixels and the same `study` each time.
 */
export async function retouch(image: RgbImage, params: EditParams, study: Study = {}): Promise<PortraitStep[]> {
  const skinSteps = (['smooth', 'wrinkle'] as const).filter((step) => params[step] > 0);
  const skin = skinSteps.length > 0 ? (study.skin ??= await skinLayers(image, study)) : [];
  const background = params.bgClean ? (study.background ??= await backgroundOverlay(image, study)) : undefined;
  // It may be the image itself, which changes from here on.
  study.reduced = undefined;

  for (const layer of skin) applyOverlay(image, skinOverlay(layer, params));
  if (background) applyOverlay(image, background);
  gradeColour(image, params);
  return [...(skin.length === 0 ? skinSteps : []), ...(params.bgClean && !background ? ['bgClean' as const] : [])];
}
