import { added, normalised } from '../clustering/vectors';
import type { RgbImage } from '../image/rgb-image';
import { embedderModel } from '../models/load';
import type { Embedder } from '../models/manifest';
import { alignFace } from './align';
import type { Face } from './find-faces';
import { type Affine, type Box, mirrored, type Point } from './geometry';
import { warpToPlanes } from './warp';

/** What the server keeps of a face. */
export interface FaceRecord {
  /** From 0 to 1 across the upright photo. */
  box: Box;
  quality: number;
  /** How well the face would serve as a subject's cover, from 0 to 1. */
  appeal: number;
  /** Of length 1. */
  embedding: Float32Array;
  /** The embedder's version. */
  model: string;
}

/** A photo of this many people can afford the mirrored look at each. */
const FEW_FACES = 2;
const FULL_COVER_PIXELS = 320;
const FULL_OPENNESS = 0.25;
const PROFILE_DEGREES = 90;

/** With `alsoMirrored`, the face and its mirror image are averaged: a little surer, for twice the time. */
export async function embedFace(
  image: RgbImage,
  mesh: Point[],
  embedder: Embedder,
  alsoMirrored: boolean,
): Promise<Float32Array> {
  const { size } = embedder.input;
  const model = await embedderModel(embedder);
  const embed = async (toImage: Affine): Promise<Float32Array> => {
    const [embedding] = await model({
      data: warpToPlanes(image, toImage, size, embedder.input),
      shape: [1, 3, size, size],
    });
    return embedding!;
  };
  const aligned = alignFace(mesh, size);
  const plain = await embed(aligned);
  return normalised(alsoMirrored ? added(plain, await embed(mirrored(aligned, size))) : plain);
}

function appealOf({ quality, box, eyes, pose }: Face): number {
  const size = Math.sqrt(Math.min(box.width / FULL_COVER_PIXELS, 1));
  const open = Math.min(eyes[0].openness, eyes[1].openness, FULL_OPENNESS) / FULL_OPENNESS;
  return quality * size * open * (1 - Math.abs(pose.yaw) / PROFILE_DEGREES);
}

function relativeBox(box: Box, { width, height }: RgbImage): Box {
  const [x, y] = [Math.max(box.x / width, 0), Math.max(box.y / height, 0)];
  const [right, bottom] = [Math.min((box.x + box.width) / width, 1), Math.min((box.y + box.height) / height, 1)];
  return { x, y, width: right - x, height: bottom - y };
}

export async function describeFaces(image: RgbImage, faces: Face[], embedder: Embedder): Promise<FaceRecord[]> {
  const records: FaceRecord[] = [];
  for (const face of faces) {
    records.push({
      box: relativeBox(face.box, image),
      quality: face.quality,
      appeal: appealOf(face),
      embedding: await embedFace(image, face.mesh, embedder, faces.length <= FEW_FACES),
      model: embedder.version,
    });
  }
  return records;
}
