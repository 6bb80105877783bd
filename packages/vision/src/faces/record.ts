import type { Box } from './geometry';

/** Raise it when faces are found or read better, so that stored photos are read again. */
export const FACE_READING_VERSION = 3;

/** Somebody who is in one photo only, with less appeal than this, was in its background. */
export const PASSER_BY_APPEAL = 0.3;

/** What the server keeps of a face. */
export interface FaceRecord {
  /** From 0 to 1 across the upright photo. */
  box: Box;
  quality: number;
  /** How well the face would serve as a subject's cover, from 0 to 1. */
  appeal: number;
  /** Shorter than 1 for a weak face. Null for a face too small to recognise. */
  embedding: Float32Array | null;
  /** Hair and clothes, which may support the embedding within one event. It is face data too. */
  appearance?: Float32Array | null;
  /** The embedder's version. */
  model: string;
}
