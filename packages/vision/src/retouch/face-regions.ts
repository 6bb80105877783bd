import { angleBetween, distance, type Point } from '../faces/geometry';

// Outlines as indices into MediaPipe's 468-point face mesh.
// prettier-ignore
const OVAL = [
  10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377,
  152, 148, 176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
];
/** Each eye with its lashes, its upper lid (which may wear make-up) and its brow. */
const EYES_AND_BROWS = [
  [226, 25, 110, 24, 23, 22, 26, 112, 243, 189, 221, 55, 107, 66, 105, 63, 70, 46, 113],
  [446, 255, 339, 254, 253, 252, 256, 341, 463, 413, 441, 285, 336, 296, 334, 293, 300, 276, 342],
];
const LIPS = [61, 146, 91, 181, 84, 17, 314, 405, 321, 375, 291, 409, 270, 269, 267, 0, 37, 39, 40, 185];
const NOSTRILS = [98, 97, 2, 326, 327, 358, 279, 344, 440, 275, 1, 45, 220, 115, 49, 129];
/** Cheeks and the bridge of the nose: skin on nearly everyone, beard or fringe. */
const BARE_SKIN = [
  117, 118, 119, 120, 121, 128, 188, 6, 412, 357, 350, 349, 348, 347, 346, 280, 266, 371, 5, 142, 36, 50,
];
const FOREHEAD_BASE = [162, 139, 70, 63, 105, 66, 107, 55, 193, 168, 417, 285, 336, 296, 334, 293, 300, 368, 389];
const UPPER_FOREHEAD_BASE = [162, 139, 70, 63, 105, 66, 108, 151, 337, 296, 334, 293, 300, 368, 389];
const FOREHEAD_TOP = [251, 284, 332, 297, 338, 10, 109, 67, 103, 54, 21];
const AROUND_EYES = [
  [139, 70, 226, 243, 245, 188, 114, 47, 100, 101, 50, 123, 116, 34],
  [368, 300, 446, 463, 465, 412, 343, 277, 329, 330, 280, 352, 345, 264],
];
// prettier-ignore
const AROUND_MOUTH = [
  129, 142, 36, 205, 207, 192, 135, 169, 170, 32, 199, 262, 395, 394, 364, 416, 427, 425, 266, 371, 358, 327, 2, 98,
];
const EYE_CORNERS = [
  [113, 124, 156, 143, 116, 123, 117, 229, 110, 25, 226],
  [342, 353, 383, 372, 345, 352, 346, 449, 339, 255, 446],
];
const [TOP, CHIN, RIGHT_EDGE, LEFT_EDGE] = [10, 152, 234, 454];

/** The mesh ends in mid-forehead. Its top is raised by this share of the face's height, to pass the hairline. */
const FOREHEAD_LIFT = 0.16;
/** A face's usual width over its height in the mesh. */
const FACE_ASPECT = 0.85;

export interface FaceRegions {
  /** The face's width in pixels, as if seen from the front. Every radius is a share of it. */
  size: number;
  oval: Point[];
  /** The oval with the upper forehead, and so perhaps with some hair. */
  reach: Point[];
  features: Point[][];
  bareSkin: Point[];
  lineZones: Point[][];
  /** Where crow's feet form. */
  eyeCorners: Point[][];
  /** Above the frown lines, where every wrinkle runs across. */
  upperForehead: Point[];
  /** The head's tilt, in radians. */
  roll: number;
}

export function regionsOf(mesh: readonly Point[]): FaceRegions {
  const [top, chin] = [mesh[TOP]!, mesh[CHIN]!];
  const outline = (indices: readonly number[]): Point[] => indices.map((index) => mesh[index]!);
  const lifted = (index: number): Point => {
    const place = FOREHEAD_TOP.indexOf(index);
    const lift = FOREHEAD_LIFT * Math.sin((Math.PI * (place + 1)) / (FOREHEAD_TOP.length + 1));
    const { x, y } = mesh[index]!;
    return { x: x + (top.x - chin.x) * lift, y: y + (top.y - chin.y) * lift };
  };
  return {
    size: Math.max(distance(mesh[RIGHT_EDGE]!, mesh[LEFT_EDGE]!), FACE_ASPECT * distance(top, chin)),
    oval: outline(OVAL),
    reach: OVAL.map(lifted),
    features: [...EYES_AND_BROWS, LIPS, NOSTRILS].map(outline),
    bareSkin: outline(BARE_SKIN),
    eyeCorners: EYE_CORNERS.map(outline),
    upperForehead: [...outline(UPPER_FOREHEAD_BASE), ...FOREHEAD_TOP.map(lifted)],
    roll: angleBetween(mesh[RIGHT_EDGE]!, mesh[LEFT_EDGE]!),
    lineZones: [
      [...outline(FOREHEAD_BASE), ...FOREHEAD_TOP.map(lifted)],
      ...[...AROUND_EYES, AROUND_MOUTH].map(outline),
    ],
  };
}
