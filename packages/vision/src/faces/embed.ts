import { added, normalised } from '../clustering/vectors';
import type { RgbImage } from '../image/rgb-image';
import { embedderModel } from '../models/load';
import type { Embedder } from '../models/manifest';
import { alignFace } from './align';
import type { Face } from './find-faces';
import { type Affine, mirrored } from './geometry';
import { refitLandmarks } from './landmarks';
import { warpToPlanes } from './warp';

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
