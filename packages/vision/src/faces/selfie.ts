import { PREVIEW_EDGE } from '@gallery/contract/rules';
import { openImage, toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import type { Embedder } from '../models/manifest';
import { confirmFaces, type Detection, detectFaces, scanAtSizes, SURE_SCORE } from './detect';
import { embedFaceCarefully } from './embed';
import { inspectFace } from './find-faces';
import type { Box } from './geometry';
import { findLandmarks } from './landmarks';

export interface SelfieInput {
  bytes: Uint8Array;
  embedder: Embedder;
}

export type SelfieReading = { outcome: 'face'; embedding: Float32Array } | { outcome: 'no-face' | 'several-faces' };

/** Enough for a close-up, and much quicker to decode than the size that a distant face needs. */
const QUICK_EDGE = 640;
const ENOUGH_FACE_PIXELS = 96;
/** A selfie's face is large, so small sizes find it. */
const SELFIE_SIZES = [192, 96];
/** Sideways faces score up to about 0.75. Above this, the selfie is upright and no other turn is tried. */
const UPRIGHT_SCORE = 0.8;
const TURNS = [0, 90, 270, 180];
const MAX_UPRIGHT_ROLL = 50;
/** Blurred and tiny faces look like each other, and could be given a stranger's photos. */
const MIN_QUALITY = 0.15;
/** A face at least this share of another's width is its equal. */
const EQUAL_WIDTH = 0.75;
/** A face over the middle of the picture, at least this share of its long edge, is the one that the picture is of. */
const CLOSE_UP = 0.25;

interface View {
  image: RgbImage;
  /** How far the picture has been turned clockwise. */
  degrees: number;
  detections: Detection[];
}

async function turn(image: RgbImage, degrees: number): Promise<RgbImage> {
  return degrees ? toRgbImage(toSharp(image).rotate(degrees)) : image;
}

/** How surely the picture shows an upright face. The detector alone also scores sideways faces well. */
async function uprightness({ image, detections: [surest] }: View): Promise<number> {
  if (!surest || surest.score >= UPRIGHT_SCORE) return surest?.score ?? 0;
  const { presence, pose } = await findLandmarks(image, surest);
  return Math.abs(pose.roll) < MAX_UPRIGHT_ROLL ? surest.score * presence : 0;
}

/** Some apps drop the orientation tag and leave the pixels sideways. */
async function turnUpright(image: RgbImage): Promise<View | null> {
  let best: View | null = null;
  let bestScore = 0;
  for (const degrees of TURNS) {
    const turned = await turn(image, degrees);
    const view = {
      image: turned,
      degrees,
      detections: await confirmFaces(turned, await scanAtSizes(turned, SELFIE_SIZES)),
    };
    const score = await uprightness(view);
    if (score >= UPRIGHT_SCORE) return view;
    if (score > bestScore) [best, bestScore] = [view, score];
  }
  return best;
}

async function lookAt(bytes: Uint8Array): Promise<View> {
  const { width, height, decode } = await openImage(bytes);
  const quick = await turnUpright(await decode({ maxEdge: QUICK_EDGE }));
  const isEnough = ({ box }: Detection): boolean =>
    box.width >= ENOUGH_FACE_PIXELS || Math.max(width, height) <= QUICK_EDGE;
  if (quick?.detections.some(isEnough)) return quick;

  // Not a close-up: perhaps a full-length photo.
  const degrees = quick?.degrees ?? 0;
  const image = await turn(await decode({ maxEdge: PREVIEW_EDGE }), degrees);
  return { image, degrees, detections: await detectFaces(image) };
}

function isCloseUp(box: Box, { width, height }: RgbImage): boolean {
  const coversMiddle =
    box.x < width / 2 && box.x + box.width > width / 2 && box.y < height / 2 && box.y + box.height > height / 2;
  return coversMiddle && box.width >= CLOSE_UP * Math.max(width, height);
}

/** The one face that the picture is of, or null among equals. */
function dominantFace({ image, detections }: View): Detection | null {
  const sure = detections.filter(({ score }) => score >= SURE_SCORE);
  const faces = sure.length > 0 ? sure : detections;
  const widest = Math.max(...faces.map(({ box }) => box.width));
  const equals = faces.filter(({ box }) => box.width >= EQUAL_WIDTH * widest);
  const contenders = equals.length === 1 ? equals : equals.filter(({ box }) => isCloseUp(box, image));
  return contenders.length === 1 ? contenders[0]! : null;
}

/** Works in memory alone: neither the picture nor its embedding may be kept. */
export async function readSelfie({ bytes, embedder }: SelfieInput): Promise<SelfieReading> {
  const view = await lookAt(bytes);
  if (view.detections.length === 0) return { outcome: 'no-face' };
  const detection = dominantFace(view);
  if (!detection) return { outcome: 'several-faces' };
  const face = await inspectFace(view.image, detection);
  const { embedding, clarity } = await embedFaceCarefully(view.image, face, embedder);
  const isUsable = Math.min(face.quality, clarity) >= MIN_QUALITY;
  return isUsable ? { outcome: 'face', embedding } : { outcome: 'no-face' };
}
