import { toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import { SMALL_EDGE, smallCopy } from '../image/small-copy';
import { detectorModel } from '../models/load';
import { DETECTOR } from '../models/manifest';
import type { Planes } from '../models/session';
import {
  angleBetween,
  type Box,
  boxCentre,
  cropToRegion,
  isSameFace,
  overlap,
  type Point,
  SAME_FACE_OVERLAP,
} from './geometry';
import { warpToPlanes } from './warp';

export interface Detection {
  box: Box;
  score: number;
  /** The eye on the image's left first. */
  eyes: [Point, Point];
  nose: Point;
  mouth: Point;
  /** In profile, the far eye and the far ear are where they would be seen through the head. */
  ears: [Point, Point];
}

/** The detector sees faces of about 12 to 120 pixels, so it looks at each photo at these long edges. */
const USUAL_SIZES = [SMALL_EDGE, 256, 96];
/** Twice the cost of all the others together, so it is used only where small faces are likely. */
const FINE_SIZE = 1024;
/** Catches a hard close-up that falls between the usual sizes. */
const CLOSE_UP_SIZE = 128;
/** A face narrower than this share of the long edge suggests smaller ones that only the fine size can see. */
const SMALL_FACE = 1 / 40;
/** Enlarging more than this finds only faces that are too small to use. */
const MAX_ENLARGEMENT = 1.25;
/** Bounds the time that a photo of a stadium can take. The surest are kept. */
export const MAX_FACES = 300;

const CANDIDATE_SCORE = 0.2;
export const SURE_SCORE = 0.6;
/** A doubtful candidate is a face when its two looks average this. */
const CONFIRMED_SCORE = 0.4;
/** The second look sees the candidate upright, in the middle, and at the size that the detector knows best. */
const SECOND_LOOK = { size: 64, facePixels: 28, reachInCells: 2 };

const SIZE_MULTIPLE = 32;
export const CELL_PIXELS = 4;
/** For each cell: the box's centre and size, then six points, the eyes first. */
export const VALUES_PER_CELL = 16;

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));
const longEdge = ({ width, height }: { width: number; height: number }): number => Math.max(width, height);

async function resizeToLongEdge(image: RgbImage, size: number): Promise<RgbImage> {
  if (size === longEdge(image)) return image;
  const scaled = (length: number): number => Math.max(Math.round((length * size) / longEdge(image)), 1);
  return toRgbImage(
    toSharp(image).resize(scaled(image.width), scaled(image.height), { fit: 'fill', kernel: 'linear' }),
  );
}

/** Pads with black on the right and below, to the multiple that the model's strides need. */
function toPlanes({ data, width, height }: RgbImage): Planes {
  const { mean, scale } = DETECTOR.input;
  const paddedWidth = Math.ceil(width / SIZE_MULTIPLE) * SIZE_MULTIPLE;
  const paddedHeight = Math.ceil(height / SIZE_MULTIPLE) * SIZE_MULTIPLE;
  const area = paddedWidth * paddedHeight;
  const planes = new Float32Array(3 * area).fill(-mean * scale);
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0, to = y * paddedWidth; x < width; x++, to++, from += 3) {
      planes[to] = (data[from]! - mean) * scale;
      planes[area + to] = (data[from + 1]! - mean) * scale;
      planes[2 * area + to] = (data[from + 2]! - mean) * scale;
    }
  }
  return { data: planes, shape: [1, 3, paddedHeight, paddedWidth] };
}

async function scan(level: RgbImage, toImage: number): Promise<Detection[]> {
  const planes = toPlanes(level);
  const model = await detectorModel();
  const [cells, logits] = (await model(planes)) as [Float32Array, Float32Array];
  const columns = planes.shape[3]! / CELL_PIXELS;
  const minLogit = Math.log(CANDIDATE_SCORE / (1 - CANDIDATE_SCORE));
  const found: Detection[] = [];
  for (let cell = 0; cell < logits.length; cell++) {
    if (logits[cell]! < minLogit) continue;
    const value = (index: number): number => cells[cell * VALUES_PER_CELL + index]! * toImage;
    const point = (index: number): Point => ({
      x: ((cell % columns) + 0.5) * CELL_PIXELS * toImage + value(index),
      y: (Math.floor(cell / columns) + 0.5) * CELL_PIXELS * toImage + value(index + 1),
    });
    const [centre, width, height] = [point(0), value(2), value(3)];
    const isInside = centre.x < level.width * toImage && centre.y < level.height * toImage;
    if (!isInside || Math.min(centre.x, centre.y, width, height) <= 0) continue;
    const box = { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
    const score = sigmoid(logits[cell]!);
    found.push({
      box,
      score,
      eyes: [point(4), point(6)],
      nose: point(8),
      mouth: point(10),
      ears: [point(12), point(14)],
    });
  }
  return found;
}

/** Every cell that may hold a face, at each of these long edges, which come largest first. `start` is a copy no smaller. */
export async function scanAtSizes(image: RgbImage, sizes: number[], start = image): Promise<Detection[]> {
  const limit = Math.round(longEdge(image) * MAX_ENLARGEMENT);
  const found: Detection[][] = [];
  let level = start;
  for (const size of new Set(sizes.map((wanted) => Math.min(wanted, limit)))) {
    level = await resizeToLongEdge(level, size);
    found.push(await scan(level, longEdge(image) / size));
  }
  return found.flat();
}

async function secondLook(image: RgbImage, { box, eyes }: Detection): Promise<number> {
  const { size, facePixels, reachInCells } = SECOND_LOOK;
  const side = (longEdge(box) * size) / facePixels;
  const toImage = cropToRegion(
    { centre: boxCentre(box), width: side, height: side, angle: angleBetween(...eyes) },
    size,
  );
  const model = await detectorModel();
  const [, logits] = await model({
    data: warpToPlanes(image, toImage, size, DETECTOR.input),
    shape: [1, 3, size, size],
  });
  const columns = size / CELL_PIXELS;
  const isCentral = (position: number): boolean => Math.abs(position + 0.5 - columns / 2) < reachInCells;
  const central = logits!.filter((_, cell) => isCentral(cell % columns) && isCentral(Math.floor(cell / columns)));
  return sigmoid(Math.max(...central));
}

/** Adds the surest candidate for each face that is not yet settled, and looks again at the doubtful ones. */
export async function confirmFaces(
  image: RgbImage,
  candidates: Detection[],
  settled: Detection[] = [],
): Promise<Detection[]> {
  const faces = [...settled];
  const doubted: Box[] = [];
  for (const candidate of candidates.toSorted((a, b) => b.score - a.score)) {
    if (faces.length + doubted.length >= MAX_FACES) break;
    if (faces.some(({ box }) => isSameFace(box, candidate.box))) continue;
    if (doubted.some((box) => overlap(box, candidate.box) > SAME_FACE_OVERLAP)) continue;
    const { score: first } = candidate;
    const score = first >= SURE_SCORE ? first : (first + (await secondLook(image, candidate))) / 2;
    if (score >= CONFIRMED_SCORE) faces.push({ ...candidate, score });
    else doubted.push(candidate.box);
  }
  return faces;
}

/** The box of every face in the image. `small` is its small copy, if the caller has one. */
export async function detectFaces(image: RgbImage, small?: RgbImage): Promise<Detection[]> {
  const faces = await confirmFaces(image, await scanAtSizes(image, USUAL_SIZES, small ?? (await smallCopy(image))));
  const isSmall = ({ box }: Detection): boolean => box.width < SMALL_FACE * longEdge(image);
  const isUnsure = faces.every(({ score }) => score < SURE_SCORE);
  const needsFine = (isUnsure || faces.some(isSmall)) && longEdge(image) > USUAL_SIZES[0]!;
  const more = await scanAtSizes(image, [...(needsFine ? [FINE_SIZE] : []), ...(isUnsure ? [CLOSE_UP_SIZE] : [])]);
  if (more.length === 0) return faces;
  const settled = faces.filter((face) => !isSmall(face));
  return confirmFaces(image, [...faces.filter(isSmall), ...more], settled);
}
