import { decodeImage, toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import type { Embedder } from '../models/manifest';
import { embedFace } from './describe';
import { confirmFaces, type Detection, detectFaces, scanAtSizes } from './detect';
import { type Face, inspectFace } from './find-faces';
import { boundingRegion, type Box } from './geometry';
import { findLandmarks } from './landmarks';

export interface SelfieInput {
  bytes: Uint8Array;
  embedder: Embedder;
}

export type SelfieReading = { outcome: 'face'; embedding: Float32Array } | { outcome: 'no-face' | 'several-faces' };

const WORKING_EDGE = 1024;
/** A selfie's face is large, so small sizes find it. */
const SELFIE_SIZES = [256, 96];
/** Sideways faces score up to about 0.75. Above this, the selfie is upright and no other turn is tried. */
const UPRIGHT_SCORE = 0.8;
const OTHER_TURNS = [90, 270, 180];
/** Blurred and tiny faces look like each other, and could be given a stranger's photos. */
const MIN_QUALITY = 0.15;
/** A face at least this share of another's width is its equal. */
const EQUAL_WIDTH = 0.75;
/** A face over the middle of the picture, at least this share of its long edge, is the one that the picture is of. */
const CLOSE_UP = 0.25;

interface View {
  image: RgbImage;
  detections: Detection[];
}

const bestScore = ({ detections }: View): number => Math.max(0, ...detections.map(({ score }) => score));

/** Some apps drop the orientation tag and leave the pixels sideways. */
async function turnUpright(image: RgbImage): Promise<View> {
  const look = async (turned: RgbImage): Promise<View> => ({
    image: turned,
    detections: await confirmFaces(turned, await scanAtSizes(turned, SELFIE_SIZES)),
  });
  let best = await look(image);
  for (const degrees of OTHER_TURNS) {
    if (bestScore(best) >= UPRIGHT_SCORE) break;
    const view = await look(await toRgbImage(toSharp(image).rotate(degrees)));
    if (bestScore(view) > bestScore(best)) best = view;
  }
  // Not a close-up at all: perhaps a full-length photo.
  return best.detections.length > 0 ? best : { image, detections: await detectFaces(image) };
}

function isCloseUp(box: Box, { width, height }: RgbImage): boolean {
  const coversMiddle =
    box.x < width / 2 && box.x + box.width > width / 2 && box.y < height / 2 && box.y + box.height > height / 2;
  return coversMiddle && box.width >= CLOSE_UP * Math.max(width, height);
}

/** The one face that the picture is of, or null among equals. */
function dominantFace({ image, detections }: View): Detection | null {
  const widest = Math.max(...detections.map(({ box }) => box.width));
  const equals = detections.filter(({ box }) => box.width >= EQUAL_WIDTH * widest);
  const contenders = equals.length === 1 ? equals : equals.filter(({ box }) => isCloseUp(box, image));
  return contenders.length === 1 ? contenders[0]! : null;
}

/** The mesh fitted again, to a crop that its first fit has centred and levelled. */
async function refit(image: RgbImage, { mesh, eyes, pose, score }: Face): Promise<Face['mesh']> {
  const { centre, width, height } = boundingRegion(mesh, (pose.roll * Math.PI) / 180);
  const box = { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
  return (await findLandmarks(image, { box, score, eyes: [eyes[0].contour[0]!, eyes[1].contour[0]!] })).mesh;
}

/** Works in memory alone: neither the picture nor its embedding may be kept. */
export async function readSelfie({ bytes, embedder }: SelfieInput): Promise<SelfieReading> {
  const view = await turnUpright(await decodeImage(bytes, { maxEdge: WORKING_EDGE }));
  if (view.detections.length === 0) return { outcome: 'no-face' };
  const detection = dominantFace(view);
  if (!detection) return { outcome: 'several-faces' };
  const face = await inspectFace(view.image, detection);
  if (face.quality < MIN_QUALITY) return { outcome: 'no-face' };
  return { outcome: 'face', embedding: await embedFace(view.image, await refit(view.image, face), embedder, true) };
}
