import { PREVIEW_EDGE } from '@gallery/contract/rules';
import { openImage, toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import { smallCopy } from '../image/small-copy';
import type { ImageSource } from '../image/source';
import type { Embedder } from '../models/manifest';
import { lookClosely } from './close-look';
import { describeFace, deservesCare, isHard } from './describe';
import { detectFaces, MAX_FACES } from './detect';
import { inspectFace } from './find-faces';
import { type Box, boxArea, isSameFace, scaledBox } from './geometry';
import type { FaceRecord } from './record';

export interface RefineInput {
  /** The original. */
  source: ImageSource;
  embedder: Embedder;
  /** The faces that the quick reading found, from 0 to 1 across the photo. */
  known: Box[];
}

/** A face is small below the first width, and the embedder can use no more than the second. */
const FACE_PIXELS = { small: 52, ample: 96 };
/** Less would not repay a second decoding. */
const MIN_GAIN = 1.4;
const MAX_DECODED_PIXELS = 24e6;
const USUAL_ASPECT = 1.5;
const WIDE_ASPECT = 2;
/** A picture a hundred times as wide as it is high still ends soon. */
const MAX_PARTS = 16;

/** Searches overlapping parts of a usual photo's shape. The boxes run from 0 to 1, the surest first. */
async function searchInParts(image: RgbImage): Promise<Box[]> {
  const isLying = image.width > image.height;
  const [long, short] = isLying ? [image.width, image.height] : [image.height, image.width];
  const count = Math.min(Math.ceil(long / short), MAX_PARTS);
  const length = Math.round((USUAL_ASPECT * long) / (count + USUAL_ASPECT - 1));
  const found: { box: Box; score: number }[] = [];
  for (let index = 0; index < count; index++) {
    const start = Math.floor((index * (long - length)) / (count - 1));
    const part = isLying
      ? { left: start, top: 0, width: length, height: short }
      : { left: 0, top: start, width: short, height: length };
    for (const { box, score } of await detectFaces(await toRgbImage(toSharp(image).extract(part)))) {
      const placed = { ...box, x: box.x + part.left, y: box.y + part.top };
      found.push({ box: scaledBox(placed, 1 / image.width, 1 / image.height), score });
    }
  }
  return found.sort((a, b) => b.score - a.score).map(({ box }) => box);
}

/**
 * All of a photo's faces, with the small ones read from the original's pixels, the hard ones read with care, and a wide
 * picture searched again in parts. Null when there is nothing to gain, which the file's header shows.
 */
export async function refineFaces({ source, embedder, known }: RefineInput): Promise<FaceRecord[] | null> {
  const { width, height, decode } = await openImage(source);
  const long = Math.max(width, height);
  const aspect = long / Math.min(width, height);
  const isWide = aspect > WIDE_ASPECT;
  const widthAt = (edge: number, box: Box): number => (box.width * width * edge) / long;
  const isSmall = (box: Box): boolean => widthAt(PREVIEW_EDGE, box) < FACE_PIXELS.small;
  const gains = known.filter((box) => isSmall(box) && widthAt(long, box) >= FACE_PIXELS.small);
  if (!isWide && (gains.length === 0 || long < MIN_GAIN * PREVIEW_EDGE)) return null;

  const wanted = isWide ? long : Math.max(...gains.map((box) => FACE_PIXELS.ample / widthAt(1, box)));
  const full = await decode({ maxEdge: Math.floor(Math.min(wanted, Math.sqrt(MAX_DECODED_PIXELS * aspect))) });
  const working = await smallCopy(full, PREVIEW_EDGE);
  const boxes = [...known];
  for (const box of isWide ? await searchInParts(full) : []) {
    if (boxes.length < MAX_FACES && !boxes.some((other) => isSameFace(other, box))) boxes.push(box);
  }

  const records: FaceRecord[] = [];
  for (const [rank, box] of boxes.sort((a, b) => boxArea(b) - boxArea(a)).entries()) {
    const image = widthAt(PREVIEW_EDGE, box) < FACE_PIXELS.ample ? full : working;
    const face = await inspectFace(image, await lookClosely(image, scaledBox(box, image.width, image.height)));
    records.push(await describeFace(image, face, embedder, isHard(face) || deservesCare(rank, boxes.length)));
  }
  return records;
}
