import { PREVIEW_EDGE } from '@gallery/contract/rules';
import { weighted } from '../clustering/looks';
import { decodeImage } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import type { ImageSource } from '../image/source';
import type { Embedder } from '../models/manifest';
import { describeAppearance } from './appearance';
import { embedFace, embedFaceCarefully, embedHardFace } from './embed';
import { type Face, findFaces } from './find-faces';
import type { Box } from './geometry';
import type { FaceRecord } from './record';

export type { FaceRecord };

/** Extra care goes to the largest faces of a photo of a few people. In a crowd, nobody stands out to deserve it. */
const CAREFUL_FACES = 2;
const CROWD = 8;
const EASY_QUALITY = 0.75;
/** A narrower face says nothing about who it is. */
const MIN_EMBED_PIXELS = 16;
const FULL_COVER_PIXELS = 320;
const FULL_OPENNESS = 0.25;
const PROFILE_DEGREES = 90;

function appealOf({ quality, box, eyes, pose }: Face, image: RgbImage): number {
  const toPreview = Math.min(PREVIEW_EDGE / Math.max(image.width, image.height), 1);
  const size = Math.sqrt(Math.min((box.width * toPreview) / FULL_COVER_PIXELS, 1));
  const open = Math.min(eyes[0].openness, eyes[1].openness, FULL_OPENNESS) / FULL_OPENNESS;
  return quality * size * open * (1 - Math.abs(pose.yaw) / PROFILE_DEGREES);
}

function relativeBox(box: Box, { width, height }: RgbImage): Box {
  const [x, y] = [Math.max(box.x / width, 0), Math.max(box.y / height, 0)];
  const [right, bottom] = [Math.min((box.x + box.width) / width, 1), Math.min((box.y + box.height) / height, 1)];
  return { x, y, width: right - x, height: bottom - y };
}

export const deservesCare = (rank: number, faces: number): boolean => rank < CAREFUL_FACES && faces < CROWD;

export const isHard = ({ quality }: Face): boolean => quality < EASY_QUALITY;

export async function describeFace(
  image: RgbImage,
  face: Face,
  embedder: Embedder,
  care: boolean,
): Promise<FaceRecord> {
  const embed = !care ? embedFace : isHard(face) ? embedHardFace : embedFaceCarefully;
  const identity = face.box.width < MIN_EMBED_PIXELS ? null : await embed(image, face, embedder);
  const quality = Math.min(face.quality, identity?.clarity ?? 0);
  return {
    box: relativeBox(face.box, image),
    quality,
    appeal: appealOf({ ...face, quality }, image),
    embedding: identity && weighted(identity.embedding, quality),
    appearance: identity && describeAppearance(image, face, Math.min(face.legibility, identity.clarity)),
    model: embedder.version,
  };
}

/** `faces` come largest first. */
export async function describeFaces(image: RgbImage, faces: Face[], embedder: Embedder): Promise<FaceRecord[]> {
  const records: FaceRecord[] = [];
  for (const [rank, face] of faces.entries()) {
    records.push(await describeFace(image, face, embedder, deservesCare(rank, faces.length)));
  }
  return records;
}

/** The faces that analysis finds in this photo, without the rest of the analysis. */
export async function readFaces({
  source,
  embedder,
}: {
  source: ImageSource;
  embedder: Embedder;
}): Promise<FaceRecord[]> {
  const image = await decodeImage(source, { maxEdge: PREVIEW_EDGE });
  return describeFaces(image, await findFaces(image), embedder);
}
