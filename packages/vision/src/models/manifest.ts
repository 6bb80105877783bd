import { fileURLToPath } from 'node:url';

/** Where the build puts the models: in the package's `dist`, or beside the bundled command. */
export const MODELS_FOLDER = fileURLToPath(
  new URL(import.meta.url.endsWith('.ts') ? '../../dist/models' : './models', import.meta.url),
);

/** A model's input is (pixel − mean) × scale, as square planes of red, green and blue. */
export interface ModelInput {
  size: number;
  mean: number;
  scale: number;
  /** Blue first, as models trained through OpenCV expect. */
  bgr?: boolean;
}

export const DETECTOR: { input: ModelInput } = { input: { size: 192, mean: 127.5, scale: 1 / 127.5 } };
export const FACE_MESH: { input: ModelInput } = { input: { size: 192, mean: 0, scale: 1 / 255 } };
export const PERSON_MASK: { input: ModelInput } = { input: { size: 256, mean: 0, scale: 1 / 255 } };

/** Two measured cosines that put any embedder on the product's similarity scale. `npm run eval` prints them. */
export interface Calibration {
  /** The median between two strangers. */
  unrelated: number;
  /** Between a selfie and a subject, the operating point: similarity 0.75. */
  match: number;
}

export interface Embedder {
  /** Faces are compared only with faces of the same version. */
  version: string;
  file: string;
  input: ModelInput;
  calibration: Calibration;
}

export const BUNDLED_EMBEDDER: Embedder = {
  version: 'mobilefacenet-1',
  file: 'embedder.onnx',
  input: { size: 112, mean: 127.5, scale: 1 / 128 },
  // Measured on Labeled Faces in the Wild: see docs/accuracy.md.
  calibration: { unrelated: 0.01, match: 0.61 },
};
