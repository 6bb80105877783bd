import { createRequire } from 'node:module';
import { CULL_THRESHOLDS, type Sensitivity } from '@gallery/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { BUNDLED_EMBEDDER, decodeImage, judgeScores, toRgbImage, toSharp, type RgbImage } from '../src';
import { analyse } from '../src/analysis/analyse';
import { assess } from '../src/analysis/assess';
import { measureFocus } from '../src/analysis/focus';
import { isNearIdentical } from '../src/culling/signature';
import { findFaces, type Face } from '../src/faces/find-faces';
import { defocused, noisy, pushed, shaken, shifted, toJpeg } from './support/derive';

const samplePath = (n: number) => createRequire(import.meta.url).resolve(`@vladmandic/face-api/demo/sample${n}.jpg`);
const sample = (n: number, maxEdge = 1200) => decodeImage(samplePath(n), { maxEdge });

const judge = async (image: RgbImage) => assess(image, await findFaces(image));
const reasonFor = async (image: RgbImage, level: Sensitivity = 'medium') =>
  judgeScores((await judge(image)).scores, level).cullReason;

const around = ({ box }: Face, scale: number) => ({
  left: Math.round(box.x + (box.width * (1 - scale)) / 2),
  top: Math.round(box.y + (box.height * (1 - scale)) / 2),
  width: Math.round(box.width * scale),
  height: Math.round(box.height * scale),
});

/** The `place`th face from the left, cut out with its hair. */
async function head(n: number, place: number, side: number) {
  const image = await sample(n, 2000);
  const face = (await findFaces(image)).sort((a, b) => a.box.x - b.box.x)[place];
  return toRgbImage(toSharp(image).extract(around(face, 1.8)).resize(side, side, { fit: 'fill' }));
}

const paste = (base: RgbImage, parts: [RgbImage, number, number][]) =>
  toRgbImage(
    toSharp(base)
      .composite(
        parts.map(([{ data, width, height }, left, top]) => ({
          input: Buffer.from(data),
          raw: { width, height, channels: 3 },
          left,
          top,
        })),
      )
      .removeAlpha(),
  );
const backdrop = (level: number, width = 1200, height = 800): RgbImage => ({
  data: new Uint8Array(width * height * 3).fill(level),
  width,
  height,
});

/** Paints a lid, in the colour of the cheek, and a line of lashes over each of the given eyes. */
async function withEyesShut(image: RgbImage, eyes: number[]) {
  const [{ eyes: found, mesh }] = await findFaces(image);
  const cheek = 3 * (Math.round(mesh[50].y) * image.width + Math.round(mesh[50].x));
  const skin = `rgb(${image.data.subarray(cheek, cheek + 3).join()})`;
  const lids = eyes.map((eye) => {
    const { contour } = found[eye];
    const points = (part: typeof contour) => part.map(({ x, y }) => `${x},${y}`).join(' ');
    const width = Math.abs(contour[0].x - contour[8].x);
    const outline = points([...contour.slice(0, 9), ...contour.slice(9).reverse()]);
    return `<polygon points="${outline}" fill="${skin}" stroke="${skin}" stroke-width="${width / 3}" stroke-linejoin="round"/>
      <polyline points="${points(contour.slice(0, 9))}" fill="none" stroke="#201010" stroke-width="${width / 12}"/>`;
  });
  const input = Buffer.from(`<svg width="${image.width}" height="${image.height}">${lids.join('')}</svg>`);
  return toRgbImage(toSharp(image).composite([{ input }]).removeAlpha());
}

describe('the analysis pass', () => {
  test('gives the preview, scores and faces, and the same scores with face matching off', async () => {
    const full = await analyse({ source: samplePath(3), embedder: BUNDLED_EMBEDDER });
    expect(await sharp(full.preview).metadata()).toMatchObject({ format: 'jpeg', width: full.width });
    expect(full.faces).toHaveLength(3);
    expect(full.evidence.faces.map(({ eyes }) => eyes)).toEqual(['open', 'open', 'open']);
    expect(await analyse({ source: samplePath(3), embedder: null })).toMatchObject({ scores: full.scores, faces: [] });
  });

  test.each([1, 2, 3, 4, 5, 6])('keeps sample %i on Medium', async (n) => {
    expect(await reasonFor(await sample(n, 2048))).toBeNull();
  });

  test.each([
    [1, 1],
    [3000, 2],
    [5, 900],
    [64, 64],
  ])('scores a blank %i × %i picture within range', async (width, height) => {
    const { scores } = await analyse({ source: await toJpeg(backdrop(128, width, height)), embedder: null });
    for (const score of Object.values(scores)) expect(score >= 0 && score <= 1).toBe(true);
  });
});

describe('blink', () => {
  test('closed eyes reject, and a wink does not', async () => {
    const portrait = await head(6, 3, 300);
    const shut = await judge(await withEyesShut(portrait, [0, 1]));
    expect(judgeScores(shut.scores, 'medium').cullReason).toBe('blink');
    expect(shut.evidence.faces).toMatchObject([{ eyes: 'closed', allowance: null }]);
    expect(await reasonFor(await withEyesShut(portrait, [0]), 'high')).toBeNull();
  });

  test('sunglasses are not closed eyes', async () => {
    const portrait = await head(6, 3, 300);
    const [{ mesh }] = await findFaces(portrait);
    const radius = 0.26 * (mesh[263].x - mesh[33].x);
    const lenses = [145, 374].map((at) => `<circle cx="${mesh[at].x}" cy="${mesh[at].y}" r="${radius}" fill="#111"/>`);
    const input = Buffer.from(`<svg width="300" height="300">${lenses.join('')}</svg>`);
    const { scores, evidence } = await judge(await toRgbImage(toSharp(portrait).composite([{ input }]).removeAlpha()));
    expect([scores.blink, evidence.faces[0].eyes]).toEqual([0, 'unclear']);
  });

  test('closed eyes in a kiss, a laugh or a turned head are rejected by High alone', async () => {
    const image = await withEyesShut(await head(6, 3, 300), [0, 1]);
    const [face] = await findFaces(image);
    const half = face.box.width * 0.6;
    const partner = { ...face, presence: 0, score: 0, mesh: face.mesh.map(({ x, y }) => ({ x: x + half, y })) };
    // The lower lip drops.
    const laughing = { ...face, mesh: face.mesh.with(14, { ...face.mesh[14], y: face.mesh[14].y + half / 2 }) };
    const turned = { ...face, pose: { ...face.pose, pitch: 0, yaw: 40 } };
    for (const [faces, eyes, allowance] of [
      [[face, partner], 'closed', 'kiss'],
      [[laughing], 'closed', 'laugh'],
      [[turned], 'unclear', null],
    ] as const) {
      const { scores, evidence } = await assess(image, [...faces]);
      expect(evidence.faces).toMatchObject([{ eyes, allowance }]);
      expect([judgeScores(scores, 'medium').cullReason, judgeScores(scores, 'high').cullReason]).toEqual([
        null,
        'blink',
      ]);
    }
  });

  test('a couple who both close their eyes are posing', async () => {
    const shut = await withEyesShut(await head(6, 3, 300), [0, 1]);
    const { scores, evidence } = await judge(
      await paste(backdrop(120, 600, 300), [
        [shut, 0, 0],
        [shut, 300, 0],
      ]),
    );
    expect(evidence.faces.map(({ allowance }) => allowance)).toEqual(['pose', 'pose']);
    expect(judgeScores(scores, 'medium').cullReason).toBeNull();
  });

  test('a glance down is rejected by High alone', async () => {
    const { scores, evidence } = await judge(await sample(2, 2048));
    expect(evidence.faces.map(({ allowance }) => allowance)).toContain('glance');
    expect(scores.blink).toBeGreaterThan(CULL_THRESHOLDS.high);
    expect(scores.blink).toBeLessThanOrEqual(CULL_THRESHOLDS.medium);
  });

  test('a blink counts in a couple, not in the background, and in a group of twenty only on High', async () => {
    const [open, large] = [await head(3, 1, 300), await head(3, 1, 600)];
    const shut = await withEyesShut(await head(6, 3, 300), [0, 1]);
    const scene = (...parts: [RgbImage, number, number][]) => paste(backdrop(120, 1500, 1200), parts);
    expect(await reasonFor(await scene([open, 300, 300], [shut, 800, 300]))).toBe('blink');
    expect((await judge(await scene([large, 100, 300], [shut, 900, 300]))).scores.blink).toBeLessThan(0.1);

    const places = Array.from({ length: 20 }, (_, at): [RgbImage, number, number] => [
      at === 7 ? shut : open,
      300 * (at % 5),
      300 * Math.floor(at / 5),
    ]);
    const { scores } = await judge(await scene(...places));
    expect(judgeScores(scores, 'medium').cullReason).toBeNull();
    expect(judgeScores(scores, 'high').cullReason).toBe('blink');
  });
});

describe('blur', () => {
  test('defocus and motion reject, with or without a face, and grain hides neither', async () => {
    const people = await sample(6);
    const clothes = await toRgbImage(toSharp(people).extract({ left: 0, top: 500, width: 1200, height: 450 }));
    for (const image of [people, clothes]) {
      expect(await reasonFor(image)).toBeNull();
      expect(await reasonFor(noisy(image, 15))).toBeNull();
      expect(await reasonFor(noisy(await defocused(image, 0.004), 15))).toBe('blur');
      for (const degrees of [0, 55]) expect(await reasonFor(shaken(image, 0.02, degrees))).toBe('blur');
    }
  });

  test('crisp silhouettes against a smooth sky are kept, and soft ones are not', async () => {
    const svg = `<svg width="2000" height="1400"><linearGradient id="sky" x2="0" y2="1"><stop stop-color="#68a"/>
      <stop offset="1" stop-color="#fc8"/></linearGradient><rect width="2000" height="1400" fill="url(#sky)"/>
      <circle cx="500" cy="700" r="130" fill="#ffe"/><path d="M0 1150q600-300 1100 0t900-100v350H0z" fill="#232"/></svg>`;
    const scene = await toRgbImage(sharp(Buffer.from(svg)).removeAlpha());
    expect(await reasonFor(scene, 'high')).toBeNull();
    expect(await reasonFor(await defocused(scene, 0.002))).toBe('blur');
  });

  test('a plain scene is kept when its outlines are crisp and a closer look finds fine detail', async () => {
    const svg = `<svg width="2000" height="1400"><rect width="2000" height="1400" fill="#bbb"/>
      <circle cx="500" cy="500" r="100" fill="#333"/><circle cx="1400" cy="800" r="120" fill="#444"/>
      <path d="M1350 760h3v3h-3zM1440 800h3v3h-3zM1380 870h3v3h-3z" fill="#fff"/></svg>`;
    const scene = await toRgbImage(sharp(Buffer.from(svg)).removeAlpha());
    const [crisp, softer] = [await judge(scene), await judge(await defocused(scene, 0.0003))];
    expect(crisp.scores.blur).toBeLessThan(CULL_THRESHOLDS.high);
    expect(crisp.scores.blur).toBeLessThan(softer.scores.blur);
  });

  test('the eyes decide: shallow focus is kept, and focus on the background is not', async () => {
    const sharpImage = await sample(6);
    const soft = await defocused(sharpImage, 0.005);
    const faces = await findFaces(sharpImage);
    const cut = async (from: RgbImage, face: Face): Promise<[RgbImage, number, number]> => {
      const region = around(face, 1.5);
      return [await toRgbImage(toSharp(from).extract(region)), region.left, region.top];
    };
    expect(await reasonFor(await paste(soft, [await cut(sharpImage, faces[0])]), 'high')).toBeNull();
    expect(await reasonFor(await paste(sharpImage, await Promise.all(faces.map((face) => cut(soft, face)))))).toBe(
      'blur',
    );
  });
});

describe('focus', () => {
  test('a sharp head in profile before a soft face is the subject', async () => {
    const soft = await defocused(await head(3, 1, 300), 0.02);
    const image = await paste(backdrop(120), [
      [await head(6, 3, 340), 150, 200],
      [soft, 700, 200],
    ]);
    const [subject, behind] = (await findFaces(image)).sort((a, b) => a.box.x - b.box.x);
    const reasonWith = async (faces: Face[]) => judgeScores((await assess(image, faces)).scores, 'medium').cullReason;
    expect(await reasonWith([behind])).toBe('blur');
    expect(await reasonWith([{ ...subject, turned: true, presence: 0.2 }, behind])).toBeNull();
  });

  test('is measured on each face in the upright original', async () => {
    const crisp = await head(6, 3, 300);
    const image = await paste(backdrop(120), [
      [crisp, 100, 0],
      [await defocused(crisp, 0.004), 800, 450],
    ]);
    const source = await toSharp(image).rotate(-90).withMetadata({ orientation: 6 }).jpeg({ quality: 95 }).toBuffer();
    const { faces } = (await analyse({ source, embedder: null })).evidence;
    const regions = faces.sort((a, b) => a.box.x - b.box.x).map(({ eyeBand }) => eyeBand!);
    const [left, right] = await measureFocus({ source, regions });
    expect(right / left).toBeGreaterThan(1.1);
  });
});

describe('exposure', () => {
  test.each([
    [-3, 'dark'],
    [3, 'bright'],
  ])('%i stops is too %s', async (stops, direction) => {
    const { scores, evidence } = await judge(pushed(await sample(6), stops));
    expect([judgeScores(scores, 'medium').cullReason, evidence.exposure]).toEqual(['exposure', direction]);
  });

  test('a well lit face on black or on white is kept, and a dark one against the light is not', async () => {
    const face = await head(6, 3, 260);
    for (const level of [0, 255]) expect(await reasonFor(await paste(backdrop(level), [[face, 470, 200]]))).toBeNull();
    expect(await reasonFor(await paste(backdrop(230), [[pushed(face, -4), 470, 200]]))).toBe('exposure');
  });
});

describe('the duplicate signature', () => {
  test('survives a small move, and tells scenes and sitters apart', async () => {
    const signatureOf = async (image: RgbImage) => (await judge(image)).signature;
    const image = await sample(3);
    const first = await signatureOf(await shifted(image, 0, 0));
    expect(isNearIdentical(first, await signatureOf(pushed(await shifted(image, 1, 1), 0.3)))).toBe(true);
    expect(isNearIdentical(first, await signatureOf(await sample(5)))).toBe(false);

    const before = async (place: number) =>
      signatureOf(await paste(await defocused(image, 0.03), [[await head(6, place, 200), 500, 200]]));
    expect(isNearIdentical(await before(0), await before(3))).toBe(false);
  });
});
