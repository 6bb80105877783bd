import sharp from 'sharp';
import type { RgbImage } from '../image/rgb-image';
import { detectorModel } from '../models/load';
import { DETECTOR } from '../models/manifest';
import type { Planes } from '../models/session';
import { type Box, boxArea, overlap, type Point, sharedArea } from './geometry';

export interface Detection {
  box: Box;
  score: number;
  /** The eye on the image's left first. */
  eyes: [Point, Point];
}

/** The detector sees faces of about 12 to 120 pixels, so it looks at each photo at several sizes. */
const LONG_EDGES = [1024, 384, 128];
/** Enlarging more than this finds only faces that are too small to use. */
const MAX_ENLARGEMENT = 1.25;
const MIN_SCORE = 0.4;

const SIZE_MULTIPLE = 32;
const CELL_PIXELS = 4;
/** For each cell: the box's centre and size, then six points, the eyes first. */
const VALUES_PER_CELL = 16;
const SAME_FACE_OVERLAP = 0.3;
const SAME_FACE_CONTAINMENT = 0.7;

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

async function resize(image: RgbImage, scale: number): Promise<RgbImage> {
  const [width, height] = [image.width, image.height].map((length) => Math.max(Math.round(length * scale), 1));
  if (width === image.width && height === image.height) return image;
  const data = await sharp(image.data, { raw: { width: image.width, height: image.height, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'linear' })
    .raw()
    .toBuffer();
  return { data, width: width!, height: height! };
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

async function detectAtOneSize(level: RgbImage, toImage: number, minScore: number): Promise<Detection[]> {
  const planes = toPlanes(level);
  const model = await detectorModel();
  const [cells, logits] = (await model(planes)) as [Float32Array, Float32Array];
  const columns = planes.shape[3]! / CELL_PIXELS;
  const minLogit = Math.log(minScore / (1 - minScore));
  const found: Detection[] = [];
  for (let cell = 0; cell < logits.length; cell++) {
    if (logits[cell]! < minLogit) continue;
    const value = (index: number): number => cells[cell * VALUES_PER_CELL + index]! * toImage;
    const point = (index: number): Point => ({
      x: ((cell % columns) + 0.5) * CELL_PIXELS * toImage + value(index),
      y: (Math.floor(cell / columns) + 0.5) * CELL_PIXELS * toImage + value(index + 1),
    });
    const [centre, width, height] = [point(0), value(2), value(3)];
    if (width <= 0 || height <= 0) continue;
    const box = { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
    found.push({ box, score: sigmoid(logits[cell]!), eyes: [point(4), point(6)] });
  }
  return found;
}

export function isSameFace(a: Box, b: Box): boolean {
  return (
    overlap(a, b) > SAME_FACE_OVERLAP || sharedArea(a, b) > SAME_FACE_CONTAINMENT * Math.min(boxArea(a), boxArea(b))
  );
}

/** Keeps the surest of the detections that show one face. */
function suppressRepeats(detections: Detection[]): Detection[] {
  const kept: Detection[] = [];
  for (const detection of detections.sort((a, b) => b.score - a.score)) {
    if (!kept.some(({ box }) => isSameFace(box, detection.box))) kept.push(detection);
  }
  return kept;
}

/** Likely faces, surest first. `longEdges` are the sizes to look at, largest first. */
export async function detectFaces(image: RgbImage, longEdges = LONG_EDGES, minScore = MIN_SCORE): Promise<Detection[]> {
  const longEdge = Math.max(image.width, image.height);
  const sizes = new Set(longEdges.map((size) => Math.min(size, Math.round(longEdge * MAX_ENLARGEMENT))));
  const found: Detection[] = [];
  let level = image;
  for (const size of sizes) {
    level = await resize(level, size / Math.max(level.width, level.height));
    found.push(...(await detectAtOneSize(level, longEdge / size, minScore)));
  }
  return suppressRepeats(found);
}
