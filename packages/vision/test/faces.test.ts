import { createRequire } from 'node:module';
import { expect, it } from 'vitest';
import { isGoodFace, lookOf } from '../src/clustering';
import { describeFaces } from '../src/faces/describe';
import { findFaces } from '../src/faces/find-faces';
import { decodeImage } from '../src/image';
import { BUNDLED_EMBEDDER } from '../src/models/manifest';

it('counts a face that the embedder cannot read as poor, however sure the detector was', async () => {
  const image = await decodeImage(createRequire(import.meta.url).resolve('@vladmandic/face-api/demo/sample3.jpg'));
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
