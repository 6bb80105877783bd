import { calibrate } from '../clustering/similarity';
import { added, dot, normalised } from '../clustering/vectors';
import type { RgbImage } from '../image/rgb-image';
import { embedderModel } from '../models/load';
import type { Embedder } from '../models/manifest';
import { alignFace } from './align';
import type { Face } from './find-faces';
import { type Affine, mirrored } from './geometry';
import { refitLandmarks } from './landmarks';
import { ramp } from './quality';
import { warpToPlanes } from './warp';

/** Similarity to a blank picture: a face counts for nothing at the first value, and in full from the second. */
const BLANKNESS = [0.55, 0.24] as const;

const blanks = new Map<string, Float32Array>();

async function embedCrop(image: RgbImage, toImage: Affine, embedder: Embedder): Promise<Float32Array> {
  const { size } = embedder.input;
  const model = await embedderModel(embedder);
  const [embedding] = await model({
    data: warpToPlanes(image, toImage, size, embedder.input),
    shape: [1, 3, size, size],
  });
  return embedding!;
}

/** Who a face is, as a direction of length 1. */
export async function embedFace(image: RgbImage, face: Face, embedder: Embedder): Promise<Float32Array> {
  return normalised(await embedCrop(image, alignFace(face.mesh, embedder.input.size), embedder));
}

/** Fits the mesh again and averages the face with its mirror image: a third fewer misses, in thrice the time. */
export async function embedFaceCarefully(image: RgbImage, face: Face, embedder: Embedder): Promise<Float32Array> {
  const { size } = embedder.input;
  const aligned = alignFace((await refitLandmarks(image, face)).mesh, size);
  const plain = await embedCrop(image, aligned, embedder);
  return normalised(added(plain, await embedCrop(image, mirrored(aligned, size), embedder)));
}

/**
 * A face's quality, lowered where the embedder could not read it. Dark, covered and false faces all embed near a blank
 * picture, and so near each other: left alone, they would gather strangers into one subject.
 */
export async function qualityAsRead(face: Face, embedding: Float32Array, embedder: Embedder): Promise<number> {
  if (!blanks.has(embedder.version)) {
    const { size } = embedder.input;
    const model = await embedderModel(embedder);
    const [blank] = await model({ data: new Float32Array(3 * size * size), shape: [1, 3, size, size] });
    blanks.set(embedder.version, normalised(blank!));
  }
  const blankness = calibrate(dot(embedding, blanks.get(embedder.version)!), embedder.calibration);
  return Math.min(face.quality, ramp(blankness, BLANKNESS));
}
