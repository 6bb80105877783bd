import { createRequire } from 'node:module';
import { NEUTRAL_EDIT } from '@gallery/contract';
import { expect, it } from 'vitest';
import { decodeImage, toRgbImage, toSharp, type RgbImage } from '../../src/image';
import { hasMatteModel } from '../../src/models/matte';
import { regionsOf } from '../../src/retouch/face-regions';
import { polygonMask } from '../../src/retouch/polygon';
import { retouch } from '../../src/retouch/retouch';
import type { Study } from '../../src/retouch/study';

const group = await decodeImage(createRequire(import.meta.url).resolve('@vladmandic/face-api/demo/sample3.jpg'));
const portrait = await toRgbImage(toSharp(group).extract({ left: 20, top: 180, width: 900, height: 600 }));

async function cleaned(photo: RgbImage) {
  const after = { ...photo, data: new Uint8Array(photo.data) };
  const study: Study = { reduced: photo };
  const idle = await retouch(after, { ...NEUTRAL_EDIT, bgClean: true }, study);
  const changed = [...Array(photo.width * photo.height).keys()].filter(
    (at) => after.data[at * 3] !== photo.data[at * 3],
  );
  return { idle, changed, faces: study.faces! };
}

function withModel(name: string, check: () => Promise<void>) {
  it(name, ({ skip }) => {
    skip(!hasMatteModel(), 'set-up could not fetch the matting model');
    return check();
  });
}

withModel('cleans behind a portrait, and leaves the face as it is', async () => {
  const { idle, changed, faces } = await cleaned(portrait);
  expect(idle).toEqual([]);
  expect(changed.length / (portrait.width * portrait.height)).toBeGreaterThan(0.15);
  const { features, bareSkin } = regionsOf(faces[0]!.mesh);
  const face = polygonMask(portrait, [...features, bareSkin]).data;
  expect(changed.filter((at) => face[at])).toEqual([]);
});

withModel('leaves a wide scene alone, and says so', async () => {
  const scene = await toRgbImage(
    toSharp(portrait).resize(300).extend({ right: 1700, bottom: 800, background: 'grey' }),
  );
  expect(await cleaned(scene)).toMatchObject({ idle: ['unsureOutline'], changed: [] });
});
