import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Raise this when the converters' output changes. */
const CONVERTER_VERSION = 3;
const DIGEST_BYTES = 32;

const sha256 = (bytes: Uint8Array): Buffer => createHash('sha256').update(bytes).digest();

async function readIntact(path: string): Promise<Uint8Array | null> {
  const file = await readFile(path).catch(() => null);
  const model = file?.subarray(DIGEST_BYTES);
  return file && model && sha256(model).equals(file.subarray(0, DIGEST_BYTES)) ? model : null;
}

/** Threads that convert at once each write a file of their own, and the renames leave one whole copy. */
async function writeWhole(path: string, model: Uint8Array): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(draft, [sha256(model), model]);
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Converts a model once for each source, and keeps the result in `folder` behind its checksum. */
export async function convertOnce(
  folder: string,
  name: string,
  source: Uint8Array,
  convert: () => Uint8Array,
): Promise<Uint8Array> {
  const path = join(folder, `${name}-${CONVERTER_VERSION}-${sha256(source).toString('hex', 0, 8)}`);
  const cached = await readIntact(path);
  if (cached) return cached;
  const model = convert();
  // A read-only installation still works: it converts at every start.
  await writeWhole(path, model).catch(() => undefined);
  return model;
}
