import type { RgbImage } from '../image/rgb-image';
import { type Detection, detectFaces } from './detect';
import { type Box, boxArea } from './geometry';
import { findLandmarks, type Landmarks } from './landmarks';
import { faceQuality, faceSharpness } from './quality';

/** Everything is in the pixels of the image that was searched. */
export interface Face extends Landmarks {
  box: Box;
  /** The detector's belief that this is a face, from 0 to 1. */
  score: number;
  /** From 0 to 1, at the small scale that matters for identity. */
  sharpness: number;
  /** How far the face can be trusted to show who it is, from 0 to 1. */
  quality: number;
}

/** Bounds the time that a photo of a stadium can take. The surest faces are kept. */
const MAX_FACES = 200;
/** Below this score, the mesh model must agree that there is a face. */
const SURE_SCORE = 0.6;
const MIN_PRESENCE = 0.5;

/** Fits landmarks to a detection. Null when the two models together doubt that it is a face. */
export async function inspectFace(image: RgbImage, detection: Detection): Promise<Face | null> {
  const { box, score } = detection;
  const landmarks = await findLandmarks(image, detection);
  if (score < SURE_SCORE && landmarks.presence < MIN_PRESENCE) return null;
  const sharpness = faceSharpness(image, landmarks.mesh);
  return { ...landmarks, box, score, sharpness, quality: faceQuality(detection, landmarks, sharpness) };
}

/** Every face in the image, largest first. */
export async function findFaces(image: RgbImage): Promise<Face[]> {
  const faces: Face[] = [];
  for (const detection of (await detectFaces(image)).slice(0, MAX_FACES)) {
    const face = await inspectFace(image, detection);
    if (face) faces.push(face);
  }
  return faces.sort((a, b) => boxArea(b.box) - boxArea(a.box));
}
