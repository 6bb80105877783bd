import { blur } from './blur';
import type { FaceRegions } from './face-regions';
import { emptyPlane, planeOf, ramp, type Plane } from './plane';
import { fillPolygon } from './polygon';

// Radii are shares of the face's width.
const LINE_RADII = [0.004, 0.009] as const;
/** A line keeps its direction for this long. Pores and stubble do not. */
const LINE_LENGTH = 0.014;
const ZONE_FEATHER = 0.02;
/** Depth of a crease, over the brightness of the skin beside it: unseen, plain to see. */
const DEPTH_LIMITS = [0.002, 0.007] as const;
/** The share of the curving nearby that runs one way: texture, a line. */
const AGREEMENT_LIMITS = [0.3, 0.55] as const;
/** From −1 for a line across the face to 1 for one down it. */
const UPRIGHT_LIMITS = [-0.6, -0.2] as const;
/** The share of an area that strands cover: a stray mark, a fringe. */
const FRINGE_LIMITS = [0.1, 0.45] as const;
const LEAST_LINE_RADIUS_PX = 0.8;
const BLACK_LEVEL = 16;

interface Lines {
  strength: Float32Array;
  /** With `diagonal`, the doubled direction across the line. */
  straight: Float32Array;
  diagonal: Float32Array;
}

/**
 * Finds lines of one width from the Hessian: brightness that curves across one direction and not along it. The
 * direction is doubled before averaging, so that a crease and the bright ridges beside it add up, and noise cancels.
 */
function findLines(logLuma: Plane, skin: Plane, sigma: number, length: number): Lines {
  const { data, width, height } = blur(logLuma, sigma);
  const [straight, diagonal, any] = [emptyPlane(skin), emptyPlane(skin), emptyPlane(skin)];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, at = y * width + 1; x < width - 1; x++, at++) {
      const xx = data[at - 1]! + data[at + 1]! - 2 * data[at]!;
      const yy = data[at - width]! + data[at + width]! - 2 * data[at]!;
      const xy = (data[at - width - 1]! + data[at + width + 1]! - data[at - width + 1]! - data[at + width - 1]!) / 2;
      // The edge of a brow or of the hair is not a wrinkle.
      const weight = (xx + yy > 0 ? 1 : -1) * (sigma * skin.data[at]!) ** 2;
      straight.data[at] = (xx - yy) * weight;
      diagonal.data[at] = xy * weight;
      any.data[at] = Math.sqrt(straight.data[at]! ** 2 + diagonal.data[at]! ** 2);
    }
  }
  const [a, b, total] = [blur(straight, length).data, blur(diagonal, length).data, blur(any, length).data];
  const strength = planeOf(skin, (at) => {
    const depth = Math.sqrt(a[at]! ** 2 + b[at]! ** 2);
    const agreement = depth / (Math.abs(total[at]!) + Number.EPSILON);
    return ramp(depth, DEPTH_LIMITS[0], DEPTH_LIMITS[1]) * ramp(agreement, AGREEMENT_LIMITS[0], AGREEMENT_LIMITS[1]);
  });
  return { strength: strength.data, straight: a, diagonal: b };
}

/**
 * `wrinkles` is 1 on the lines of the forehead and around the eyes and mouth. `fringe` is 1 on fair hair that passed
 * for skin by its colour: its strands run down the forehead, where wrinkles run across.
 */
export function sortLines(luma: Plane, skin: Plane, regions: FaceRegions): { wrinkles: Plane; fringe: Plane } {
  const { size, lineZones, upperForehead, roll } = regions;
  // In logarithms a crease is as deep on dark skin as on light.
  const logLuma = planeOf(luma, (at) => Math.log(luma.data[at]! + BLACK_LEVEL));
  const linesAt = (radius: number): Lines =>
    findLines(logLuma, skin, Math.max(LEAST_LINE_RADIUS_PX, size * radius), size * LINE_LENGTH);
  const [fine, broad] = [linesAt(LINE_RADII[0]), linesAt(LINE_RADII[1])];

  const zones = emptyPlane(luma);
  for (const zone of lineZones) fillPolygon(zones, zone, 1);
  const inZone = blur(zones, size * ZONE_FEATHER).data;
  const wrinkles = planeOf(luma, (at) => Math.max(fine.strength[at]!, broad.strength[at]!) * inZone[at]!);

  const forehead = fillPolygon(emptyPlane(luma), upperForehead, 1).data;
  const [cos, sin] = [Math.cos(2 * roll), Math.sin(2 * roll)];
  const strands = planeOf(luma, (at) => {
    if (!forehead[at]) return 0;
    const straight = fine.straight[at]!;
    const diagonal = fine.diagonal[at]!;
    const upright = (straight * cos + diagonal * sin) / (Math.sqrt(straight ** 2 + diagonal ** 2) + Number.EPSILON);
    return fine.strength[at]! * ramp(upright, UPRIGHT_LIMITS[0], UPRIGHT_LIMITS[1]);
  });
  const density = blur(strands, size * LINE_LENGTH).data;
  return { wrinkles, fringe: planeOf(luma, (at) => ramp(density[at]!, FRINGE_LIMITS[0], FRINGE_LIMITS[1])) };
}
