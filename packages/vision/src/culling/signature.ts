import { alignFace } from '../faces/align';
import type { Face } from '../faces/find-faces';
import { warpToPlanes } from '../faces/warp';
import { toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import { smoothed, toLuma } from './luma';
import { mouthOf } from './mouth';

// A signature is a shape byte, a grid of colours, a grey thumbnail, and for each of a few main faces
// a coarse patch followed by the gap and width of its mouth.
const COLOUR_SIDE = 3;
const SIDE = 32;
const FACE_SIDE = 12;
const FACE_SAMPLES = 4;
const COLOURS_AT = 1;
const THUMBNAIL_AT = COLOURS_AT + 3 * COLOUR_SIDE ** 2;
const FACES_AT = THUMBNAIL_AT + SIDE ** 2;
const FACE_BYTES = FACE_SIDE ** 2 + 2;
/** In a larger group, the thumbnail alone shows a change of people. */
const MAX_FACES = 3;
const SHAPE_STEPS = 64;
const MOUTH_STEPS = 200;

/** The camera or the subject may move by an eighth of the frame. */
const MAX_SHIFT = 4;
/** A ninth of the pixels rules out most shifts, and no match correlates anywhere near this poorly in them. */
const GLANCE = { step: 3, minCorrelation: 0.6 };
const MAX_COLOUR_DISTANCE = 32;
/** What the scene and the best matching face may together lack of a perfect correlation. */
const MAX_MISMATCH = 0.06;
const FACE_WEIGHT = 0.5;
/** In eye spans. A smile and a straight face are two photos, however still the rest has stayed. */
const MAX_MOUTH_CHANGE = 0.08;
/** Beyond this gap, a mouth is simply open. */
const OPEN_MOUTH = 0.12;
/** The mesh, and so the patch, wavers from frame to frame on a face that is turned further. */
const MAX_YAW_DEGREES = 30;
/** Added to each variance, so that two blank frames do not match by their noise. */
const BLANK_VARIANCE = 1;

const squeeze = (image: RgbImage, side: number): Promise<RgbImage> =>
  toRgbImage(toSharp(image).resize(side, side, { fit: 'fill', kernel: 'linear' }));

/** Far too coarse to recognise anyone: it only tells that someone else has stepped before the same backdrop. */
function facePatch(image: RgbImage, { mesh }: Face): number[] {
  const side = FACE_SIDE * FACE_SAMPLES;
  const green = warpToPlanes(image, alignFace(mesh, side), side, { mean: 0, scale: 1 }).subarray(
    side ** 2,
    2 * side ** 2,
  );
  const patch = new Float32Array(FACE_SIDE ** 2);
  green.forEach((value, at) => {
    const [column, row] = [Math.floor((at % side) / FACE_SAMPLES), Math.floor(at / side / FACE_SAMPLES)];
    patch[row * FACE_SIDE + column]! += value / FACE_SAMPLES ** 2;
  });
  const { gap, width } = mouthOf(mesh);
  return [...patch, Math.min(gap, OPEN_MOUTH) * MOUTH_STEPS, Math.min(width, 1) * MOUTH_STEPS];
}

/** `frame` is a small copy of `image`, in whose pixels the faces lie. */
export async function makeSignature(image: RgbImage, frame: RgbImage, mainFaces: Face[]): Promise<Uint8Array> {
  const thumbnail = await squeeze(frame, SIDE);
  const grey = smoothed(toLuma(thumbnail));
  const facing = mainFaces.filter(({ pose }) => Math.abs(pose.yaw) <= MAX_YAW_DEGREES);
  const patches = mainFaces.length > MAX_FACES ? [] : facing.map((face) => facePatch(image, face));
  return Uint8Array.from([
    Math.round((SHAPE_STEPS * image.width) / (image.width + image.height)),
    ...(await squeeze(thumbnail, COLOUR_SIDE)).data,
    ...grey.data,
    ...patches.flat(),
  ]);
}

/** Pearson's correlation where two squares overlap, once the second has been moved. */
function correlation(a: Uint8Array, b: Uint8Array, side: number, dx = 0, dy = 0, step = 1): number {
  let [count, sumA, sumB, sumAA, sumBB, sumAB] = [0, 0, 0, 0, 0, 0];
  for (let y = Math.max(0, -dy); y < Math.min(side, side - dy); y += step) {
    for (let x = Math.max(0, -dx); x < Math.min(side, side - dx); x += step, count++) {
      const first = a[y * side + x]!;
      const second = b[(y + dy) * side + x + dx]!;
      sumA += first;
      sumB += second;
      sumAA += first * first;
      sumBB += second * second;
      sumAB += first * second;
    }
  }
  const variance = (sum: number, squares: number): number => squares / count - (sum / count) ** 2 + BLANK_VARIANCE;
  return (sumAB / count - (sumA * sumB) / count ** 2) / Math.sqrt(variance(sumA, sumAA) * variance(sumB, sumBB));
}

function colourDistance(a: Uint8Array, b: Uint8Array): number {
  let sum = 0;
  for (let at = COLOURS_AT; at < THUMBNAIL_AT; at++) sum += Math.abs(a[at]! - b[at]!);
  return sum / (THUMBNAIL_AT - COLOURS_AT);
}

function sceneCorrelation(a: Uint8Array, b: Uint8Array): number {
  const [first, second] = [a.subarray(THUMBNAIL_AT), b.subarray(THUMBNAIL_AT)];
  let best = -1;
  for (let dy = -MAX_SHIFT; dy <= MAX_SHIFT; dy++) {
    for (let dx = -MAX_SHIFT; dx <= MAX_SHIFT; dx++) {
      if (correlation(first, second, SIDE, dx, dy, GLANCE.step) < GLANCE.minCorrelation) continue;
      best = Math.max(best, correlation(first, second, SIDE, dx, dy));
    }
  }
  return best;
}

function patchesOf(signature: Uint8Array): Uint8Array[] {
  const count = (signature.length - FACES_AT) / FACE_BYTES;
  return Array.from({ length: count }, (_, index) => signature.subarray(FACES_AT + index * FACE_BYTES));
}

function faceMismatch(a: Uint8Array, b: Uint8Array): number {
  const change = (at: number): number => Math.abs(a[at]! - b[at]!) / MOUTH_STEPS;
  const isSameExpression = Math.max(change(FACE_SIDE ** 2), change(FACE_SIDE ** 2 + 1)) <= MAX_MOUTH_CHANGE;
  return isSameExpression ? FACE_WEIGHT * (1 - correlation(a, b, FACE_SIDE)) : Infinity;
}

/** The cheap tests come first. */
export function isNearIdentical(a: Uint8Array, b: Uint8Array): boolean {
  if (Math.abs(a[0]! - b[0]!) > 1 || colourDistance(a, b) > MAX_COLOUR_DISTANCE) return false;
  const pairs = patchesOf(a).flatMap((first) => patchesOf(b).map((second) => faceMismatch(first, second)));
  const faces = pairs.length === 0 ? 0 : Math.min(...pairs);
  return faces <= MAX_MISMATCH && faces + 1 - sceneCorrelation(a, b) <= MAX_MISMATCH;
}
