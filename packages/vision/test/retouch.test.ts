import { createRequire } from 'node:module';
import { NEUTRAL_EDIT, type EditParams } from '@gallery/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { findFaces, type Face } from '../src/faces/find-faces';
import { centroid, distance, type Point } from '../src/faces/geometry';
import { decodeImage, toRgbImage, toSharp, type RgbImage } from '../src/image';
import { MATTE } from '../src/models/matte';
import { backgroundBehind } from '../src/retouch/background';
import { blur } from '../src/retouch/blur';
import { gradeColour } from '../src/retouch/colour';
import { reachable } from '../src/retouch/components';
import { wholeBox } from '../src/retouch/crop';
import { defocus } from '../src/retouch/defocus';
import { regionsOf } from '../src/retouch/face-regions';
import { applyOverlay } from '../src/retouch/overlay';
import { channelsOf, emptyPlane, lumaOf, mapChannels } from '../src/retouch/plane';
import { fillPolygon } from '../src/retouch/polygon';
import { retouch } from '../src/retouch/retouch';
import { sceneAt } from '../src/retouch/scene';
import type { Study } from '../src/retouch/study';
import { previewEdit, renderEdit } from '../src/retouch/tasks';

const SAMPLE = createRequire(import.meta.url).resolve('@vladmandic/face-api/demo/sample1.jpg');
const ONE_SITTER = { left: 20, top: 180, width: 900, height: 600 };
const EVERYTHING = { ...NEUTRAL_EDIT, smooth: 100, wrinkle: 100, bgClean: true };

const copyOf = (image: RgbImage) => ({ ...image, data: new Uint8Array(image.data) });
const linear = (level: number) => (level <= 10 ? level / 255 / 12.92 : ((level / 255 + 0.055) / 1.055) ** 2.4);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

function graded(pixel: number[], params: Partial<EditParams>) {
  // Five pixels: four take the fast path and the last the slow one.
  const image = { data: Uint8Array.from({ length: 15 }, (_, at) => pixel[at % 3]!), width: 5, height: 1 };
  gradeColour(image, { ...NEUTRAL_EDIT, ...params });
  const result = [...image.data.subarray(12)];
  expect([...image.data]).toEqual(Array(5).fill(result).flat());
  return result as [number, number, number];
}

function pixelsIn(image: RgbImage, ...polygons: Point[][]) {
  const plane = emptyPlane(image);
  for (const polygon of polygons) fillPolygon(plane, polygon, 1);
  const pixels = [...plane.data.keys()].filter((at) => plane.data[at]);
  expect(pixels.length).toBeGreaterThan(20);
  return pixels;
}

const differs = (a: RgbImage, b: RgbImage, at: number) =>
  [0, 1, 2].some((c) => a.data[at * 3 + c] !== b.data[at * 3 + c]);

/** The mean strength of the detail that lies between two blur radii. */
function detail(image: RgbImage, pixels: number[], from: number, to: number) {
  const luma = lumaOf(channelsOf(image));
  const [fine, coarse] = [from ? blur(luma, from) : luma, blur(luma, to)];
  return mean(pixels.map((at) => Math.abs(fine.data[at]! - coarse.data[at]!)));
}

describe('colour', () => {
  it('doubles linear mid-tones at +1, and halves them at −1', () => {
    for (const level of [60, 90, 118, 150]) {
      expect(linear(graded([level, level, level], { exposure: 1 })[1]) / linear(level)).toBeCloseTo(2, 1);
      expect(linear(graded([level, level, level], { exposure: -1 })[1]) / linear(level)).toBeCloseTo(0.5, 1);
    }
  });

  it('keeps highlights apart when brightening', () => {
    const [a, b, c] = [190, 215, 255].map((level) => graded([level, level, level], { exposure: 1 })[0]);
    expect([a! < b!, b! < c!, c]).toEqual([true, true, 255]);
  });

  it('warms and tints grey without changing its luminance', () => {
    const warm = graded([118, 118, 118], { temp: 100 });
    const magenta = graded([118, 118, 118], { tint: 100 });
    expect(warm[0] - warm[2]).toBeGreaterThan(25);
    expect(magenta[0] - magenta[1]).toBeGreaterThan(10);
    for (const [r, g, b] of [warm, magenta]) {
      expect((0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b)) / linear(118)).toBeCloseTo(1, 1);
    }
  });

  it('spreads tones about mid-grey with contrast', () => {
    const [dark, middle, light] = graded([60, 117, 190], { contrast: 60 });
    expect([dark < 55, middle, light > 195]).toEqual([true, 117, true]);
  });

  it('never puts two tones out of order', () => {
    const slider = fc.integer({ min: -100, max: 100 });
    const params = fc.record({ temp: slider, tint: slider, contrast: slider, exposure: slider.map((n) => n / 50) });
    const ordered = fc.property(params, (colour) => {
      const ramp = { data: Uint8Array.from({ length: 768 }, (_, at) => at / 3), width: 256, height: 1 };
      gradeColour(ramp, colour);
      return ramp.data.every((level, at) => at < 3 || level >= ramp.data[at - 3]!);
    });
    fc.assert(ordered, { seed: 8 });
  });
});

describe('an overlay', () => {
  it('changes every pixel of its box and no other, at any scale', () => {
    const side = fc.integer({ min: 1, max: 9 });
    const exact = fc.property(side, side, side, side, (width, height, wider, taller) => {
      const image = { data: new Uint8Array(30 * 30 * 3).fill(100), width: 30, height: 30 };
      const box = { x: 3, y: 2, width: width + wider - 1, height: height + taller - 1 };
      const flat = (value: number) => ({ width, height, data: new Float32Array(width * height).fill(value) });
      applyOverlay(image, { box, add: mapChannels(() => flat(20)), remove: flat(0.5) });
      return image.data.every((level, at) => {
        const [x, y] = [Math.floor(at / 3) % 30, Math.floor(at / 90)];
        return level === (x >= 3 && x < 3 + box.width && y >= 2 && y < 2 + box.height ? 70 : 100);
      });
    });
    fc.assert(exact, { seed: 8 });
  });
});

describe('a group photo', () => {
  let study: Study;
  let photo: RgbImage;
  let faces: Face[];

  async function edited(params: Partial<EditParams>) {
    const image = copyOf(photo);
    expect(await retouch(image, { ...NEUTRAL_EDIT, ...params }, study)).toEqual([]);
    return image;
  }

  beforeAll(async () => {
    photo = await decodeImage(SAMPLE);
    study = { reduced: photo };
    faces = await findFaces(photo);
    expect(faces.length).toBeGreaterThanOrEqual(3);
  });

  it('is unchanged by neutral settings', async () => {
    expect(Buffer.compare((await edited({})).data, photo.data)).toBe(0);
  });

  it('keeps eyes, lips and all but the faces unchanged under smoothing and wrinkle removal', async () => {
    const after = await edited({ smooth: 100, wrinkle: 100 });
    for (const { mesh } of faces) {
      const eyes = [33, 160, 158, 133, 153, 144].map((n) => mesh[n]!);
      const otherEye = [263, 387, 385, 362, 380, 373].map((n) => mesh[n]!);
      const lips = [78, 39, 0, 269, 308, 405, 17, 181].map((n) => mesh[n]!);
      expect(pixelsIn(photo, eyes, otherEye, lips).filter((at) => differs(photo, after, at))).toEqual([]);
    }
    const heads = new Set(pixelsIn(photo, ...faces.map(({ mesh }) => regionsOf(mesh).reach)));
    let changedElsewhere = 0;
    for (let at = 0; at < photo.width * photo.height; at++)
      if (differs(photo, after, at) && !heads.has(at)) changedElsewhere++;
    expect(changedElsewhere).toBe(0);
  });

  it('gets the other steps on a server without the matting model, which says so', async () => {
    const { path } = MATTE;
    MATTE.path += '.absent';
    onTestFinished(() => void (MATTE.path = path));
    const after = copyOf(photo);
    expect(await retouch(after, EVERYTHING, { ...study })).toEqual(['noMatteModel']);
    expect(Buffer.compare(after.data, (await edited({ smooth: 100, wrinkle: 100 })).data)).toBe(0);
  });

  it('has a preview that matches the saved result', async () => {
    const params = { ...EVERYTHING, bgClean: false, exposure: 0.5, temp: 30 };
    expect(await previewEdit({ key: 'sample', params })).toBeNull();
    await previewEdit({ key: 'sample', params: NEUTRAL_EDIT, source: SAMPLE });
    const { preview } = (await previewEdit({ key: 'sample', params }))!;
    const { full } = await renderEdit({ source: SAMPLE, params });
    expect(await sharp(full).metadata()).toMatchObject({ width: photo.width, height: photo.height });
    const small = (jpeg: Uint8Array) => sharp(jpeg).resize(600, 400, { fit: 'fill' }).raw().toBuffer();
    const [a, b] = await Promise.all([small(preview), small(full)]);
    expect(mean(Array.from(a, (level, at) => Math.abs(level - b[at]!)))).toBeLessThan(2);
  });

  describe.each([1, 0.45])('with marks drawn on one enlarged face, at %f of its brightness', (brightness) => {
    let portraitStudy: Study;
    let portrait: RgbImage;
    let size: number;
    let cheeks: number[];
    let crease: number[];

    beforeAll(async () => {
      const { x, y, width } = faces.toSorted((a, b) => Math.abs(a.pose.yaw) - Math.abs(b.pose.yaw))[0]!.box;
      const [left, top, side] = [x - width / 2, y - width / 2, 2 * width].map(Math.round) as [number, number, number];
      const crop = toSharp(photo).extract({ left, top, width: side, height: side });
      portrait = await toRgbImage(crop.resize(800).linear(brightness, 0));
      const [{ mesh }] = (await findFaces(portrait)) as [Face];
      portraitStudy = { reduced: portrait };
      size = regionsOf(mesh).size;
      const [from, to] = [
        centroid([mesh[107]!, mesh[108]!, mesh[108]!]),
        centroid([mesh[336]!, mesh[337]!, mesh[337]!]),
      ];
      crease = pixelsIn(portrait, [from, to, { ...to, y: to.y + 4 }, { ...from, y: from.y + 4 }]);
      const patches = [50, 280].map((n) => mesh[n]!);
      const pointOf = (at: number) => ({ x: at % 800, y: Math.floor(at / 800) });
      cheeks = [...Array(800 * 800).keys()].filter((at) => patches.some((p) => distance(p, pointOf(at)) < size / 16));
      const scale = (at: number, by: number) =>
        [0, 1, 2].forEach(
          (c) => (portrait.data[at * 3 + c] = Math.min(255, Math.round(portrait.data[at * 3 + c]! * by))),
        );
      for (const at of crease) scale(at, 0.92);
      for (const at of cheeks) {
        const { x, y } = pointOf(at);
        scale(at, 1 + 0.03 * Math.sin(x / 4) * Math.sin(y / 4) + 0.02 * Math.sin(x * 2.3) * Math.sin(y * 1.9));
      }
    });

    async function retouched(params: Partial<EditParams>) {
      const image = copyOf(portrait);
      await retouch(image, { ...NEUTRAL_EDIT, ...params }, portraitStudy);
      return image;
    }

    it('evens blotches, keeps pores and does not lighten the skin', async () => {
      const after = await retouched({ smooth: 100 });
      expect(detail(after, cheeks, 1.5, 6) / detail(portrait, cheeks, 1.5, 6)).toBeLessThan(0.8);
      expect(detail(after, cheeks, 0, 0.7) / detail(portrait, cheeks, 0, 0.7)).toBeGreaterThan(0.9);
      const both = await retouched({ smooth: 100, wrinkle: 100 });
      const changes = Array.from(both.data, (level, at) => level - portrait.data[at]!).filter(Boolean);
      expect(Math.abs(mean(changes))).toBeLessThan(0.1);
    });

    it('fades a forehead line with wrinkle removal, more so at a higher setting', async () => {
      const depth = (image: RgbImage) => detail(image, crease, 0, 5);
      const [half, full] = [depth(await retouched({ wrinkle: 50 })), depth(await retouched({ wrinkle: 100 }))];
      expect(full).toBeLessThan(half);
      expect(full / depth(portrait)).toBeLessThan(0.65);
    });
  });
});

describe('a portrait', () => {
  let portrait: RgbImage;
  let faces: Face[];
  let mesh: Point[];

  beforeAll(async () => {
    const group = await decodeImage(SAMPLE.replace('sample1', 'sample3'));
    portrait = await toRgbImage(toSharp(group).extract(ONE_SITTER));
    faces = await findFaces(portrait);
    mesh = faces[0]!.mesh;
  });

  // The matting model needs a hub, so it has its own test among the peers. These mattes are drawn.
  const drawnMatte = (valueAt: (x: number, y: number) => number) => ({
    width: 90,
    height: 60,
    data: Float32Array.from({ length: 90 * 60 }, (_, at) => valueAt((at % 90) * 10, Math.floor(at / 90) * 10)),
  });

  it('keeps the subject and the ground under it, and softens the rest, specks and all', async () => {
    const matte = drawnMatte((x, y) => Number((x >= 250 && x < 750 && y < 500) || (x === 100 && y === 100)));
    const after = copyOf(portrait);
    applyOverlay(after, { box: wholeBox(after), ...defocus(await sceneAt(900, portrait, faces, matte)) });
    const within = (left: number, top: number, right: number, bottom: number) =>
      [...Array(900 * 600).keys()].filter(
        (at) => at % 900 >= left && at % 900 < right && at >= top * 900 && at < bottom * 900,
      );
    const kept = [
      ...within(260, 0, 740, 490),
      ...within(0, 500, 900, 600),
      ...pixelsIn(portrait, regionsOf(mesh).bareSkin),
    ];
    expect(kept.filter((at) => differs(portrait, after, at))).toEqual([]);
    for (const behind of [within(0, 0, 230, 200), within(100, 100, 110, 110)])
      expect(detail(after, behind, 1, 3)).toBeLessThan(0.7 * detail(portrait, behind, 1, 3));
  });

  it('is left alone when the matte misses the face, loses the body, or wavers', async () => {
    const { box } = faces[0]!;
    const isHead = (x: number, y: number) => distance({ x, y }, centroid(mesh)) < 0.6 * box.width;
    const outcome = (valueAt: (x: number, y: number) => number) =>
      backgroundBehind(drawnMatte(valueAt), portrait, faces);
    expect(await outcome(() => 1)).toHaveProperty('remove');
    expect(await outcome((x, y) => Number(!isHead(x, y)))).toBe('unsureOutline');
    expect(await outcome((x, y) => Number(isHead(x, y)))).toBe('unsureOutline');
    expect(await outcome((x, y) => (isHead(x, y) ? 1 : 0.55))).toBe('unsureOutline');
  });

  it('keeps the thin rims of glasses under the skin sliders', async () => {
    const span = distance(mesh[33]!, mesh[263]!);
    const lenses = [145, 374].map((at) => `<circle cx="${mesh[at]!.x}" cy="${mesh[at]!.y}" r="${0.22 * span}"/>`);
    const bridge = `<path d="M${mesh[193]!.x} ${mesh[193]!.y}L${mesh[417]!.x} ${mesh[417]!.y}"/>`;
    const svg = `<svg width="${portrait.width}" height="${portrait.height}"><g fill="none" stroke="#dcb" stroke-width="${span / 40}">${lenses.join('')}${bridge}</g></svg>`;
    const wearing = await toRgbImage(
      toSharp(portrait)
        .composite([{ input: Buffer.from(svg) }])
        .removeAlpha(),
    );
    const after = copyOf(wearing);
    expect(await retouch(after, { ...NEUTRAL_EDIT, smooth: 100, wrinkle: 100 })).toEqual([]);
    const rims = [...Array(portrait.width * portrait.height).keys()].filter((at) => differs(portrait, wearing, at));
    expect(rims.filter((at) => differs(wearing, after, at)).length / rims.length).toBeLessThan(0.02);
  });
});

describe('only what is joined to a seed', () => {
  it('is reachable', () => {
    const plane = (...data: number[]) => ({ width: 3, height: 3, data: Float32Array.from(data) });
    const reached = reachable(plane(1, 0, 1, 1, 0, 0, 1, 1, 0), 0.5, plane(1, 0, 0, 0, 0, 0, 0, 0, 0));
    expect([...reached.data]).toEqual([1, 0, 0, 1, 0, 0, 1, 1, 0]);
  });
});

describe('a photo with no face', () => {
  it.each([400, 1])('is left alone by the portrait steps, which say so (%i px)', async (side) => {
    const noise = { type: 'gaussian', mean: 120, sigma: 10 } as const;
    const wall = await toRgbImage(
      sharp({ create: { width: side, height: side, channels: 3, background: 'grey', noise } }),
    );
    const after = copyOf(wall);
    expect(await retouch(after, EVERYTHING)).toEqual(['smooth', 'wrinkle', 'bgClean']);
    expect(Buffer.compare(after.data, wall.data)).toBe(0);
  });
});
