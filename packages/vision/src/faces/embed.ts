import { calibrate } from '../clustering/similarity';
import { added, dot, normalised } from '../clustering/vectors';
import type { RgbImage } from '../image/rgb-image';
import { embedderModel } from '../models/load';
import type { Embedder } from '../models/manifest';
import { alignFace, cropOf } from './align';
import type { Face } from './find-faces';
import { type Affine, mirrored } from './geometry';
import { findTurnedLandmarks, refitLandmarks } from './landmarks';
import { ramp } from './quality';
import { warpToPlanes } from './warp';

export interface Identity {
  /** Who a face is, as a direction of length 1. */
  embedding: Float32Array;
  /** How well the embedder could read the face, from 0 to 1. */
  clarity: number;
}

/** Similarity to a blank picture: a face counts for nothing at the first value, and in full from the second. */
const BLANKNESS = [0.55, 0.24] as const;

const blanks = new Map<string, Float32Array>();

async function embedPlanes(data: Float32Array, embedder: Embedder): Promise<Float32Array> {
  const { size } = embedder.input;
  const model = await embedderModel(embedder);
  const [embedding] = await model({ data, shape: [1, 3, size, size] });
  return embedding!;
}

/**
 * Dark, covered and false faces all embed near a blank picture, and so near each other: left alone, they would gather
 * strangers into one subject. That part of the embedding is taken out, and its size says how unclear the face is.
 */
async function identityFrom(raw: Float32Array, embedder: Embedder): Promise<Identity> {
  const blank =
    blanks.get(embedder.version) ??
    normalised(await embedPlanes(new Float32Array(3 * embedder.input.size ** 2), embedder));
  blanks.set(embedder.version, blank);
  const direction = normalised(raw);
  const blankness = dot(direction, blank);
  return {
    embedding: normalised(direction.map((value, at) => value - blankness * blank[at]!)),
    clarity: ramp(calibrate(blankness, embedder.calibration), BLANKNESS),
  };
}

async function embedCrops(image: RgbImage, crops: Affine[], embedder: Embedder): Promise<Identity> {
  const { input } = embedder;
  const readings: Float32Array[] = [];
  for (const crop of crops) readings.push(await embedPlanes(warpToPlanes(image, crop, input.size, input), embedder));
  return identityFrom(readings.reduce(added), embedder);
}

export function embedFace(image: RgbImage, face: Face, embedder: Embedder): Promise<Identity> {
  return embedCrops(image, [cropOf(face, embedder.input.size)], embedder);
}

/** Fits the mesh again and averages the face with its mirror image: a third fewer misses, in thrice the time. */
export async function embedFaceCarefully(image: RgbImage, face: Face, embedder: Embedder): Promise<Identity> {
  const { size } = embedder.input;
  const crop = face.turned ? cropOf(face, size) : alignFace((await refitLandmarks(image, face)).mesh, size);
  return embedCrops(image, [crop, mirrored(crop, size)], embedder);
}

/** Either alignment of a turned or covered face may be off, so the mirror image is aligned afresh. */
export async function embedHardFace(image: RgbImage, face: Face, embedder: Embedder): Promise<Identity> {
  const { size } = embedder.input;
  const { mesh } = await findTurnedLandmarks(image, face.box);
  return embedCrops(image, [cropOf(face, size), mirrored(alignFace(mesh, size), size)], embedder);
}
