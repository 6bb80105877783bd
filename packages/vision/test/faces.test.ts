import { createRequire } from 'node:module';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { isGoodFace, lookOf } from '../src/clustering';
import { dot } from '../src/clustering/vectors';
import { describeFaces, readFaces } from '../src/faces/describe';
import { findFaces } from '../src/faces/find-faces';
import { refineFaces } from '../src/faces/refine';
import { decodeImage } from '../src/image';
import { BUNDLED_EMBEDDER } from '../src/models/manifest';

const SAMPLE = createRequire(import.meta.url).resolve('@vladmandic/face-api/demo/sample3.jpg');
const embedder = BUNDLED_EMBEDDER;

it('counts a face that the embedder cannot read as poor, however sure the detector was', async () => {
  const image = await decodeImage(SAMPLE);
  const faces = await findFaces(image);
  const clear = await describeFaces(image, faces, BUNDLED_EMBEDDER);
  const inTheDark = await describeFaces(
    { ...image, data: image.data.map((level) => level / 100) },
    faces,
    BUNDLED_EMBEDDER,
  );

  expect(clear.map(isGoodFace)).toEqual([true, true, true]);
  expect(inTheDark.map(isGoodFace)).toEqual([false, false, false]);
  expect(lookOf(inTheDark[0].embedding!).length).toBeLessThan(lookOf(clear[0].embedding!).length);
});

it('finds the people of a panorama in its parts, and reads them from the original', async () => {
  const input = await sharp(SAMPLE).resize(640).toBuffer();
  const source = await sharp({ create: { width: 9000, height: 900, channels: 3, background: '#777' } })
    .composite([{ input, left: 4100, top: 200 }])
    .jpeg({ quality: 92 })
    .toBuffer();
  const quick = await readFaces({ source, embedder });
  expect(quick.filter(isGoodFace)).toEqual([]);

  const refined = (await refineFaces({ source, embedder, known: quick.map(({ box }) => box) }))!.filter(isGoodFace);
  expect(refined).toHaveLength(3);
  for (const { embedding } of await readFaces({ source: SAMPLE, embedder })) {
    expect(Math.max(...refined.map((face) => dot(face.embedding!, embedding!)))).toBeGreaterThan(0.7);
  }
});

it('does not read a photo again when its faces are large already', async () => {
  expect(
    await refineFaces({ source: SAMPLE, embedder, known: [{ x: 0.3, y: 0.3, width: 0.1, height: 0.15 }] }),
  ).toBeNull();
});
