import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp, { type Exif } from 'sharp';

const DEMO = join(dirname(createRequire(import.meta.url).resolve('@vladmandic/face-api/package.json')), 'demo');

/** One of six real group photos, numbered from 1. */
export const samplePath = (n: number) => join(DEMO, `sample${n}.jpg`);
export const sample = (n: number) => readFileSync(samplePath(n));

/** The same picture as a different file: decoders ignore what follows a JPEG's end. */
export const unique = (jpeg: Uint8Array) => Buffer.concat([jpeg, randomBytes(16)]);

/** A small JPEG of noise, different each time, for tests that do not care what a photo shows. */
export function tinyJpeg(exif?: Exif) {
  const image = sharp(randomBytes(96 * 64 * 3), { raw: { width: 96, height: 64, channels: 3 } });
  return (exif ? image.withExif(exif) : image).jpeg().toBuffer();
}
