import { blur } from './blur';
import type { FaceRegions } from './face-regions';
import { brighter, emptyPlane, multiply, ramp, rampPlane, type Plane } from './plane';
import { polygonMask } from './polygon';
import { enlarge, MASK_STEP, shrink } from './resample';

// Radii are shares of the face's width.
const FINE_RADIUS = 0.004;
const BROAD_RADIUS = 0.009;
/** A line keeps its direction for this long. Pores and stubble do not. */
const LINE_LENGTH = 0.014;
const ZONE_FEATHER = 0.02;
/** Depth of a crease, over the brightness of the skin beside it: unseen, plain to see. */
const DEPTH_LIMITS = [0.002, 0.007] as const;
/** The share of the curving nearby that runs one way: texture, a line. */
const AGREEMENT_LIMITS = [0.3, 0.55] as const;
/** From −1 for a line across the face to 1 for one down it. */
const UPRIGHT_LIMITS = [-0.6, -0.2] as const;
/** The share of an area that strands cover: a fringe, a stray mark. */
const FRINGE_LIMITS = [0.45, 0.1] as const;
const LEAST_LINE_RADIUS_PX = 0.8;
const BLACK_LEVEL = 16;

interface Lines {
  strength: Plane;
  /** With `diagonal`, the doubled direction across the line. */
  straight: Float32Array;
  diagonal: Float32Array;
}

/**
 * Finds lines of one width from the Hessian: brightness that curves across one direction and not along it. The
 * direction is doubled before averaging, so that a crease and the bright ridges beside it add up, and noise cancels.
 * The result is `step` times smaller than the input, and `length` is in its pixels.
 */
function findLines(logLuma: Plane, skin: Plane, radius: number, step: number, length: number): Lines {
  const sigma = Math.max(LEAST_LINE_RADIUS_PX, radius);
  const { data, width, height } = blur(logLuma, sigma);
  const [straight, diagonal, any] = [emptyPlane(skin), emptyPlane(skin), emptyPlane(skin)];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const xx = data[at - 1]! + data[at + 1]! - 2 * data[at]!;
      const yy = data[at - width]! + data[at + width]! - 2 * data[at]!;
      const xy = (data[at - width - 1]! + data[at + width + 1]! - data[at - width + 1]! - data[at + width - 1]!) / 2;
      // The edge of a brow or of the hair is not a wrinkle.
      const weight = (sigma * skin.data[at]!) ** 2;
      const signed = xx + yy > 0 ? weight : -weight;
      straight.data[at] = (xx - yy) * signed;
      diagonal.data[at] = xy * signed;
      any.data[at] = Math.sqrt((xx - yy) ** 2 + xy ** 2) * weight;
    }
  }
  const along = (plane: Plane): Plane => blur(shrink(plane, step), length);
  const [a, b, strength] = [along(straight).data, along(diagonal).data, along(any)];
  for (let at = 0; at < a.length; at++) {
    const depth = Math.sqrt(a[at]! ** 2 + b[at]! ** 2);
    const agreement = depth / (strength.data[at]! + Number.EPSILON);
    strength.data[at] =
      ramp(depth, DEPTH_LIMITS[0], DEPTH_LIMITS[1]) * ramp(agreement, AGREEMENT_LIMITS[0], AGREEMENT_LIMITS[1]);
  }
  return { strength, straight: a, diagonal: b };
}

/** Fair hair can pass for skin by its colour, but its strands run down the forehead, where wrinkles run across. */
function findStrands({ strength, straight, diagonal }: Lines, { upperForehead, roll }: FaceRegions): Plane {
  const strands = polygonMask(strength, [upperForehead], MASK_STEP);
  const [cos, sin] = [Math.cos(2 * roll), Math.sin(2 * roll)];
  for (let at = 0; at < straight.length; at++) {
    if (!strands.data[at]) continue;
    const depth = Math.sqrt(straight[at]! ** 2 + diagonal[at]! ** 2) + Number.EPSILON;
    const upright = (straight[at]! * cos + diagonal[at]! * sin) / depth;
    strands.data[at] = strength.data[at]! * ramp(upright, UPRIGHT_LIMITS[0], UPRIGHT_LIMITS[1]);
  }
  return strands;
}

/** `wrinkles` is 1 on the lines of the forehead and around the eyes and mouth. `hairless` is 0 under a fringe. */
export function sortLines(luma: Plane, skin: Plane, regions: FaceRegions): { wrinkles: Plane; hairless: Plane } {
  const size = regions.size / MASK_STEP;
  const length = size * LINE_LENGTH;
  // In logarithms a crease is as deep on dark skin as on light.
  const logLuma = emptyPlane(luma);
  for (let at = 0; at < luma.data.length; at++) logLuma.data[at] = Math.log(luma.data[at]! + BLACK_LEVEL);
  const fine = findLines(logLuma, skin, regions.size * FINE_RADIUS, MASK_STEP, length);
  const broad = findLines(shrink(logLuma, MASK_STEP), shrink(skin, MASK_STEP), size * BROAD_RADIUS, 1, length);

  const zones = blur(polygonMask(fine.strength, regions.lineZones, MASK_STEP), size * ZONE_FEATHER);
  const wrinkles = multiply(brighter(fine.strength, broad.strength), zones);
  const hairless = rampPlane(blur(findStrands(fine, regions), length), FRINGE_LIMITS);
  return { wrinkles: enlarge(wrinkles, MASK_STEP, luma), hairless: enlarge(hairless, MASK_STEP, luma) };
}
