import { clamp } from '../clamp';
import { packAppearance } from '../clustering/event-face';
import type { RgbImage } from '../image/rgb-image';
import type { Face } from './find-faces';
import { boxCentre } from './geometry';
import { warpToPlanes } from './warp';

/** In faces, from the face's centre. */
interface Area {
  halfWidth: number;
  top: number;
  bottom: number;
  /** Samples along each side. */
  size: number;
}

const SKIN: Area = { halfWidth: 0.25, top: -0.15, bottom: 0.3, size: 6 };
const HAIR: Area = { halfWidth: 0.4, top: -0.85, bottom: -0.45, size: 12 };
const CLOTHES: Area = { halfWidth: 0.8, top: 0.8, bottom: 2.1, size: 24 };
/** Lightness, red against blue, and green against both. */
const BINS = { hair: [6, 4, 2], clothes: [8, 6, 4] } as const;

/** Colours are logarithms, in which a change of light is a shift. This keeps black finite. */
const BLACK_LEVEL = 12;
const USUAL_SKIN = [170, 125, 105].map(Math.log);
/** A person's own skin shows the light that they stand in, though not all of its colour is the light's. */
const LIGHT_FROM_SKIN = 0.6;

/** The colours of those samples that are inside the picture. */
function coloursOf(image: RgbImage, { box }: Face, middle: number, { halfWidth, top, bottom, size }: Area): number[][] {
  const side = Math.max(box.width, box.height);
  const [left, upper] = [middle - halfWidth * side, boxCentre(box).y + top * side];
  const [across, down] = [(2 * halfWidth * side) / size, ((bottom - top) * side) / size];
  const planes = warpToPlanes(image, [across, 0, left, 0, down, upper], size, { mean: -BLACK_LEVEL, scale: 1 });
  const colours: number[][] = [];
  for (let at = 0; at < size * size; at++) {
    const [x, y] = [left + ((at % size) + 0.5) * across, upper + (Math.floor(at / size) + 0.5) * down];
    if (x < 0 || y < 0 || x > image.width || y > image.height) continue;
    colours.push([0, 1, 2].map((plane) => Math.log(planes[plane * size * size + at]!)));
  }
  return colours;
}

/** Each colour is shared among its eight nearest bins. Square roots make a cosine a fair measure of two histograms. */
function histogram(colours: number[][], light: number[], bins: readonly [number, number, number]): Float32Array {
  const counts = new Float32Array(bins[0] * bins[1] * bins[2]);
  for (const colour of colours) {
    const [red, green, blue] = colour.map((level, plane) => level - light[plane]!) as [number, number, number];
    const shares = [
      ((red + green + blue) / 3 - 2.6) / 3,
      (Math.tanh(1.5 * (red - blue)) + 1) / 2,
      (Math.tanh(4 * green - 2 * (red + blue)) + 1) / 2,
    ];
    const places = shares.map((share, axis) => clamp(share, 0, 0.999) * (bins[axis]! - 1));
    for (let corner = 0; corner < 8; corner++) {
      let [bin, weight] = [0, 1];
      for (let axis = 0; axis < 3; axis++) {
        const isUpper = (corner >> axis) & 1;
        bin = bin * bins[axis]! + Math.floor(places[axis]!) + isUpper;
        weight *= isUpper ? places[axis]! % 1 : 1 - (places[axis]! % 1);
      }
      counts[bin]! += weight / colours.length;
    }
  }
  return counts.map(Math.sqrt);
}

/** The colours of a person's hair and clothes, with how well their face can be read. */
export function describeAppearance(image: RgbImage, face: Face, legibility: number): Float32Array {
  const skin = coloursOf(image, face, boxCentre(face.box).x, SKIN);
  const light = USUAL_SKIN.map((usual, plane) => {
    const median = skin.map((colour) => colour[plane]!).sort((a, b) => a - b)[skin.length >> 1] ?? usual;
    return LIGHT_FROM_SKIN * (median - usual);
  });
  return packAppearance({
    legibility,
    hair: histogram(coloursOf(image, face, face.neckX, HAIR), light, BINS.hair),
    clothes: histogram(coloursOf(image, face, face.neckX, CLOTHES), light, BINS.clothes),
  });
}
