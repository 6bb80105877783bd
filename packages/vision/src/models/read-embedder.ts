// Apart from the manifest, so that the threads do not each load zod.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { z } from 'zod';
import { BUNDLED_EMBEDDER, type Embedder } from './manifest';

const cosine = z.number().gt(-1).lt(1);

const embedder = z.object({
  version: z.string().trim().min(1).max(100),
  file: z.string().min(1),
  input: z.object({
    size: z.int().min(32).max(512),
    mean: z.number(),
    scale: z.number().positive(),
    bgr: z.boolean().optional(),
  }),
  calibration: z
    .object({ unrelated: cosine, match: cosine })
    .refine(({ unrelated, match }) => unrelated < match, '`match` must be above `unrelated`.'),
});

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
