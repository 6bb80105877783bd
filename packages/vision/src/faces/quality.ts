import { clamp } from '../clamp';
import type { RgbImage } from '../image/rgb-image';
import { cropOf } from './align';
import type { Face } from './find-faces';
import { warpToPlanes } from './warp';

const CROP_SIZE = 64;
/** The eyes, nose and mouth of an aligned crop: hair and background say nothing about the face's focus. */
const INNER = { left: 14, right: 50, top: 20, bottom: 58 };
/** Distances at which to measure detail, in the crop's pixels. */
const STEPS = { noise: 1, fine: 2, coarse: 5 };

/** Each measure counts for nothing at its first value and in full from its second. */
const SIZE_PIXELS = [20, 52] as const;
const SHARPNESS = [0.27, 0.42] as const;
const YAW_DEGREES = [58, 30] as const;
const PITCH_DEGREES = [60, 25] as const;
const DETECTOR_SCORE = [0.45, 0.8] as const;

export function ramp(value: number, [none, full]: readonly [number, number]): number {
  return clamp((value - none) / (full - none), 0, 1);
}

/**
 * Fine detail over coarse detail, in the direction that has less, so that contrast does not count. Sensor noise adds
 * the same energy at every step, so taking away the smallest step's energy cancels it.
 */
export function faceSharpness(image: RgbImage, face: Pick<Face, 'mesh' | 'keyPoints'>): number {
  const planes = warpToPlanes(image, cropOf(face, CROP_SIZE), CROP_SIZE, { mean: 0, scale: 1 });
  const green = planes.subarray(CROP_SIZE * CROP_SIZE);
  const energy = (step: number): number => {
    let sum = 0;
    for (let y = INNER.top; y < INNER.bottom; y++) {
      for (let at = y * CROP_SIZE + INNER.left; at < y * CROP_SIZE + INNER.right; at++) {
        sum += (green[at - step]! - 2 * green[at]! + green[at + step]!) ** 2;
      }
    }
    return sum;
  };
  const detail = (stride: number): number => {
    const noise = energy(STEPS.noise * stride);
    const [fine, coarse] = [energy(STEPS.fine * stride) - noise, energy(STEPS.coarse * stride) - noise];
    return fine > 0 && coarse > 0 ? Math.sqrt(fine / coarse) : 0;
  };
  return Math.min(detail(1), detail(CROP_SIZE), 1);
}

type Measures = Pick<Face, 'box' | 'score' | 'sharpness'>;

/** The weakest side decides, here and below. */
export function faceLegibility({ box, score, sharpness }: Measures): number {
  const size = Math.max(box.width, box.height);
  return Math.min(ramp(size, SIZE_PIXELS), ramp(sharpness, SHARPNESS), ramp(score, DETECTOR_SCORE));
}

export function faceQuality(face: Measures & Pick<Face, 'pose' | 'presence'>): number {
  const { pose, presence } = face;
  const frontality = Math.min(ramp(Math.abs(pose.yaw), YAW_DEGREES), ramp(Math.abs(pose.pitch), PITCH_DEGREES));
  return Math.min(faceLegibility(face), frontality, presence);
}
