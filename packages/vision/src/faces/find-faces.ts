import type { RgbImage } from '../image/rgb-image';
import { lookClosely, yawOf } from './close-look';
import { type Detection, detectFaces } from './detect';
import { type Box, boxArea, centroid, type Point } from './geometry';
import { findLandmarks, type Landmarks } from './landmarks';
import { faceLegibility, faceQuality, faceSharpness } from './quality';

/** Everything is in the pixels of the image that was searched. */
export interface Face extends Landmarks {
  box: Box;
  /** The detector's belief that this is a face, from 0 to 1. */
  score: number;
  /** The head is turned too far for the mesh, or too much covered, so `mesh` and `eyes` cannot be trusted. */
  turned: boolean;
  /** The detector's own points, where they stand in for the mesh. */
  keyPoints: Detection | null;
  /** These hold for a turned head too. */
  eyeCentres: [Point, Point];
  /** The body is below this, and not below a face in profile. */
  neckX: number;
  /** From 0 to 1, at the small scale that matters for identity. */
  sharpness: number;
  /** How surely this is a face that can be recognised, from 0 to 1. */
  legibility: number;
  /** How far the face can be trusted to show who it is, from 0 to 1: its legibility, less for its pose. */
  quality: number;
}

const TRUSTED_PRESENCE = 0.9;
const MAX_MESH_YAW = 50;

export async function inspectFace(image: RgbImage, detection: Detection): Promise<Face> {
  const landmarks = await findLandmarks(image, detection);
  const keyPoints = landmarks.presence < TRUSTED_PRESENCE ? await lookClosely(image, detection.box) : null;
  const pose = keyPoints ? { ...landmarks.pose, yaw: yawOf(keyPoints) } : landmarks.pose;
  const score = keyPoints ? (detection.score + keyPoints.score) / 2 : detection.score;
  const sharpness = faceSharpness(image, { mesh: landmarks.mesh, keyPoints });
  const { box } = detection;
  const { eyes, ears } = keyPoints ?? detection;
  return {
    ...landmarks,
    box,
    score,
    pose,
    turned: keyPoints !== null || Math.abs(pose.yaw) > MAX_MESH_YAW,
    keyPoints,
    eyeCentres: eyes,
    neckX: centroid(ears).x,
    sharpness,
    legibility: faceLegibility({ box, score, sharpness }),
    quality: faceQuality({ box, score, sharpness, pose, presence: landmarks.presence }),
  };
}

/** Every face in the image, largest first. `small` is its small copy, if the caller has one. */
export async function findFaces(image: RgbImage, small?: RgbImage): Promise<Face[]> {
  const faces: Face[] = [];
  for (const detection of await detectFaces(image, small)) faces.push(await inspectFace(image, detection));
  return faces.sort((a, b) => boxArea(b.box) - boxArea(a.box));
}
