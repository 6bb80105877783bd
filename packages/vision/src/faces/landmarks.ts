import type { RgbImage } from '../image/rgb-image';
import { FACE_MESH } from '../models/manifest';
import { type CropMesh, fitMesh } from './attention-mesh';
import { type Detection, sigmoid } from './detect';
import {
  angleBetween,
  boundingRegion,
  type Box,
  boxCentre,
  cropToRegion,
  distance,
  type Point,
  type Region,
  transform,
} from './geometry';
import { warpToPlanes } from './warp';

export interface Eye {
  /** 0 to 8 run along the lower lid from the outer corner to the inner, and 9 to 15 along the upper lid. */
  contour: Point[];
  /** Height over width: about 0.3 when open and under 0.15 when closed. */
  openness: number;
}

/** In degrees. Positive yaw faces the image's right, positive pitch looks down and positive roll is clockwise. */
export interface Pose {
  yaw: number;
  pitch: number;
  roll: number;
}

export interface Landmarks {
  /** 468 points under MediaPipe's indices. */
  mesh: Point[];
  /** The eye on the image's left first. */
  eyes: [Eye, Eye];
  pose: Pose;
  /** The mesh model's own belief that this is a face, from 0 to 1. */
  presence: number;
}

const EYE_CONTOURS = [
  [33, 7, 163, 144, 145, 153, 154, 155, 133, 246, 161, 160, 159, 158, 157, 173],
  [263, 249, 390, 373, 374, 380, 381, 382, 362, 466, 388, 387, 386, 385, 384, 398],
] as const;
const INNER_CORNER = 8;
const FACING_LID_POINTS = [
  [3, 11],
  [4, 12],
  [5, 13],
] as const;
const MESH = { leftEyeCorner: 33, rightEyeCorner: 263, leftCheek: 234, rightCheek: 454, forehead: 10, chin: 152 };
/** The margin around the detector's box that the mesh model was trained with. */
const CROP_SCALE = 1.5;

const degrees = (radians: number): number => (radians * 180) / Math.PI;

function describeEye(mesh: Point[], indices: readonly number[]): Eye {
  const contour = indices.map((index) => mesh[index]!);
  const gaps = FACING_LID_POINTS.reduce((sum, [lower, upper]) => sum + distance(contour[lower]!, contour[upper]!), 0);
  return { contour, openness: gaps / FACING_LID_POINTS.length / distance(contour[0]!, contour[INNER_CORNER]!) };
}

/** How far the line between two points of the mesh leans into the picture. */
function lean({ points, depths }: CropMesh, near: number, far: number): number {
  return degrees(Math.atan2(depths[far]! - depths[near]!, distance(points[near]!, points[far]!)));
}

async function landmarksIn(image: RgbImage, region: Region): Promise<Landmarks> {
  const side = CROP_SCALE * Math.max(region.width, region.height);
  const { size } = FACE_MESH.input;
  const toImage = cropToRegion({ ...region, width: side, height: side }, size);
  const fitted = await fitMesh(warpToPlanes(image, toImage, size, FACE_MESH.input));
  const mesh = fitted.points.map(({ x, y }) => transform(toImage, x, y));
  return {
    mesh,
    eyes: [describeEye(mesh, EYE_CONTOURS[0]), describeEye(mesh, EYE_CONTOURS[1])],
    pose: {
      yaw: lean(fitted, MESH.leftCheek, MESH.rightCheek),
      pitch: lean(fitted, MESH.forehead, MESH.chin),
      roll: degrees(angleBetween(mesh[MESH.leftEyeCorner]!, mesh[MESH.rightEyeCorner]!)),
    },
    presence: sigmoid(fitted.faceLogit),
  };
}

export function findLandmarks(
  image: RgbImage,
  { box, eyes }: Pick<Detection, 'box' | 'eyes'> & Partial<Detection>,
): Promise<Landmarks> {
  return landmarksIn(image, { ...box, centre: boxCentre(box), angle: angleBetween(...eyes) });
}

/** Fits the mesh again, to a crop that the first fit has centred and levelled. */
export function refitLandmarks(image: RgbImage, { mesh }: Landmarks): Promise<Landmarks> {
  return landmarksIn(image, boundingRegion(mesh, angleBetween(mesh[MESH.leftEyeCorner]!, mesh[MESH.rightEyeCorner]!)));
}

/** In profile one eye is behind the other, and their line points anywhere. The line from forehead to chin holds. */
export async function findTurnedLandmarks(image: RgbImage, box: Box): Promise<Landmarks> {
  const { mesh } = await landmarksIn(image, { ...box, centre: boxCentre(box), angle: 0 });
  return landmarksIn(image, boundingRegion(mesh, angleBetween(mesh[MESH.forehead]!, mesh[MESH.chin]!) - Math.PI / 2));
}
