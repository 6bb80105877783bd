import type { RgbImage } from '../image/rgb-image';
import { type Detection, detectFaces } from './detect';
import { type Box, boxArea, type Point } from './geometry';
import { findLandmarks, type Landmarks } from './landmarks';
import { faceQuality, faceSharpness } from './quality';

/** Everything is in the pixels of the image that was searched. */
export interface Face extends Landmarks {
  box: Box;
  /** The detector's belief that this is a face, from 0 to 1. */
  score: number;
  /** The head is turned too far for the mesh, so `mesh` and `eyes` cannot be trusted. */
  turned: boolean;
  /** These hold for a turned head too. */
  eyeCentres: [Point, Point];
  /** From 0 to 1, at the small scale that matters for identity. */
  sharpness: number;
  /** How far the face can be trusted to show who it is, from 0 to 1. */
  quality: number;
}

export async function inspectFace(image: RgbImage, detection: Detection): Promise<Face> {
  const { box, score } = detection;
  const landmarks = await findLandmarks(image, detection);
  const sharpness = faceSharpness(image, landmarks.mesh);
  const turned = landmarks.presence < 0.5 || Math.abs(landmarks.pose.yaw) > 50;
  return {
    ...landmarks,
    box,
    score,
    turned,
    eyeCentres: detection.eyes,
    sharpness,
    quality: faceQuality(detection, landmarks, sharpness),
  };
}

/** Every face in the image, largest first. `small` is its small copy, if the caller has one. */
export async function findFaces(image: RgbImage, small?: RgbImage): Promise<Face[]> {
  const faces: Face[] = [];
  for (const detection of await detectFaces(image, small)) faces.push(await inspectFace(image, detection));
  return faces.sort((a, b) => boxArea(b.box) - boxArea(a.box));
}
