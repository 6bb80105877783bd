import type { ImageSource } from '../image/source';
import type { Embedder } from '../models/manifest';
import { readFaces } from './describe';
import type { Box } from './geometry';
import type { FaceRecord } from './record';

export interface RefineInput {
  /** The original. */
  source: ImageSource;
  embedder: Embedder;
  /** The faces that the quick reading found. */
  known: Box[];
}

/** All of a photo's faces, read with more care than a live shot has time for. Null when there is nothing to gain. */
export async function refineFaces(input: RefineInput): Promise<FaceRecord[] | null> {
  return input.known.length > 0 ? readFaces(input) : null;
}
