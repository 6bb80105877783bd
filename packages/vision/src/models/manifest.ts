import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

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

const cosine = z.number().gt(-1).lt(1);

/** Two measured cosines that put any embedder on the product's similarity scale. `npm run eval` prints them. */
const calibration = z
  .object({
    /** The median between two strangers. */
    unrelated: cosine,
    /** Between a selfie and a subject, the operating point: similarity 0.75. */
    match: cosine,
  })
  .refine(({ unrelated, match }) => unrelated < match, '`match` must be above `unrelated`.');
export type Calibration = z.infer<typeof calibration>;

const embedder = z.object({
  /** Faces are compared only with faces of the same version. */
  version: z.string().trim().min(1).max(100),
  file: z.string().min(1),
  input: z.object({
    size: z.int().min(32).max(512),
    mean: z.number(),
    scale: z.number().positive(),
    bgr: z.boolean().optional(),
  }),
  calibration,
});
export type Embedder = z.infer<typeof embedder>;

export const BUNDLED_EMBEDDER: Embedder = {
  version: 'mobilefacenet-1',
  file: 'embedder.onnx',
  input: { size: 112, mean: 127.5, scale: 1 / 128 },
  // Measured on Labeled Faces in the Wild: see docs/accuracy.md.
  calibration: { unrelated: 0.01, match: 0.61 },
};

/** Reads an operator's manifest, whose `file` is an ONNX model beside it. Without one, the bundled model serves. */
export async function readEmbedder(manifestPath: string | undefined): Promise<Embedder> {
  if (!manifestPath) return BUNDLED_EMBEDDER;
  try {
    const manifest = embedder.parse(JSON.parse(await readFile(manifestPath, 'utf8')));
    const file = resolve(dirname(manifestPath), manifest.file);
    // Embeddings of two models must never be compared, even if the operator forgets to change the version.
    const digest = createHash('sha256')
      .update(await readFile(file))
      .update(JSON.stringify(manifest.input));
    return { ...manifest, file, version: `${manifest.version}+${digest.digest('hex').slice(0, 8)}` };
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`The face model manifest ${manifestPath} cannot be used: ${cause}`, { cause: error });
  }
}
