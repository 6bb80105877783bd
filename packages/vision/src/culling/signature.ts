import { alignFace } from '../faces/align';
import type { Face } from '../faces/find-faces';
import { warpToPlanes } from '../faces/warp';
import { toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import { type Luma, smoothed, toLuma } from './luma';

// A signature is a shape byte, a grid of colours, a grey thumbnail, and a coarse patch for each of a few main faces.
const COLOUR_SIDE = 3;
const SIDE = 32;
const FACE_SIDE = 12;
const FACE_SAMPLES = 4;
const COLOURS_AT = 1;
const THUMBNAIL_AT = COLOURS_AT + 3 * COLOUR_SIDE ** 2;
const FACES_AT = THUMBNAIL_AT + SIDE ** 2;
/** In a larger group, the thumbnail alone shows a change of people. */
const MAX_FACES = 3;
const SHAPE_STEPS = 64;

/** The camera or the subject may move by an eighth of the frame. */
const MAX_SHIFT = 4;
const MAX_COLOUR_DISTANCE = 32;
const MIN_SCENE_CORRELATION = 0.9;
const MIN_FACE_CORRELATION = 0.9;
/** Added to each variance, so that two blank frames do not match by their noise. */
const BLANK_VARIANCE = 1;

const squeeze = (image: RgbImage, side: number): Promise<RgbImage> =>
  toRgbImage(toSharp(image).resize(side, side, { fit: 'fill', kernel: 'linear' }));

/** Far too coarse to recognise anyone: it only tells that someone else has stepped before the same backdrop. */
function facePatch(image: RgbImage, { mesh }: Face): Float32Array {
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
  return patch;
}

/** `frame` is a small copy of `image`, in whose pixels the faces lie. */
export async function makeSignature(image: RgbImage, frame: RgbImage, mainFaces: Face[]): Promise<Uint8Array> {
  const thumbnail = await squeeze(frame, SIDE);
  const grey: Luma = smoothed(toLuma(thumbnail));
  const patches = mainFaces.length > MAX_FACES ? [] : mainFaces.map((face) => facePatch(image, face));
  return Uint8Array.from([
    Math.round((SHAPE_STEPS * image.width) / (image.width + image.height)),
    ...(await squeeze(thumbnail, COLOUR_SIDE)).data,
    ...grey.data,
    ...patches.flatMap((patch) => [...patch]),
  ]);
}

/** Pearson's correlation where two squares overlap, once the second has been moved. */
function correlation(a: Uint8Array, b: Uint8Array, side: number, dx = 0, dy = 0): number {
  let [count, sumA, sumB, sumAA, sumBB, sumAB] = [0, 0, 0, 0, 0, 0];
  for (let y = Math.max(0, -dy); y < Math.min(side, side - dy); y++) {
    for (let x = Math.max(0, -dx); x < Math.min(side, side - dx); x++, count++) {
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

export function colourDistance(a: Uint8Array, b: Uint8Array): number {
  let sum = 0;
  for (let at = COLOURS_AT; at < THUMBNAIL_AT; at++) sum += Math.abs(a[at]! - b[at]!);
  return sum / (THUMBNAIL_AT - COLOURS_AT);
}

export function sceneCorrelation(a: Uint8Array, b: Uint8Array): number {
  const [first, second] = [a.subarray(THUMBNAIL_AT), b.subarray(THUMBNAIL_AT)];
  let best = -1;
  for (let dy = -MAX_SHIFT; dy <= MAX_SHIFT; dy++) {
    for (let dx = -MAX_SHIFT; dx <= MAX_SHIFT; dx++) best = Math.max(best, correlation(first, second, SIDE, dx, dy));
  }
  return best;
}

function patchesOf(signature: Uint8Array): Uint8Array[] {
  const count = (signature.length - FACES_AT) / FACE_SIDE ** 2;
  return Array.from({ length: count }, (_, index) => signature.subarray(FACES_AT + index * FACE_SIDE ** 2));
}

export function faceCorrelation(a: Uint8Array, b: Uint8Array): number {
  const pairs = patchesOf(a).flatMap((first) => patchesOf(b).map((second) => correlation(first, second, FACE_SIDE)));
  return pairs.length === 0 ? 1 : Math.max(...pairs);
}

/** The cheap tests come first. */
export function isNearIdentical(a: Uint8Array, b: Uint8Array): boolean {
  return (
    Math.abs(a[0]! - b[0]!) <= 1 &&
    colourDistance(a, b) <= MAX_COLOUR_DISTANCE &&
    faceCorrelation(a, b) >= MIN_FACE_CORRELATION &&
    sceneCorrelation(a, b) >= MIN_SCENE_CORRELATION
  );
}
