import type { EditParams } from '@gallery/contract';
import { premiumSettingsIn } from '@gallery/contract/plans';
import { findFaces, type Face } from '../faces/find-faces';
import { centroid, type Point } from '../faces/geometry';
import { findLandmarks } from '../faces/landmarks';
import type { RgbImage } from '../image/rgb-image';
import { studyBackground, type Background } from './background';
import { regionsOf } from './face-regions';
import { rescale } from './scene';
import { studySkin, type SkinLayer } from './skin';

/** The Editor's preview and the saved result look for people in the same copy, so they find the same ones. */
export const STUDY_EDGE = 1440;
/** A face narrower than this share of the photo's long edge has no skin detail to work on. */
const MIN_SKIN_FACE = 0.02;
/** A mesh that its own model doubts may have the eyes in the wrong place. */
const MIN_SKIN_PRESENCE = 0.5;
/** Bounds the time and memory that a crowd can take. The largest faces come first. */
const MAX_SKIN_FACES = 60;
/** Below this the mesh model saw an enlargement, so it looks again at the full size. */
const SHARP_FACE_PX = 128;

/** What is known about one photo at one output size. It fills as settings need it, and holds for any of their values. */
export interface Study {
  /** A small copy of the untouched photo. */
  reduced: RgbImage;
  faces?: Face[];
  background?: Background;
  skin?: SkinLayer[];
}

export function needsStudy(params: EditParams): boolean {
  return premiumSettingsIn(params).length > 0;
}

/** The part that needs only the small copy. */
export async function studyScene(study: Study, params: EditParams): Promise<Study> {
  const { reduced } = study;
  study.faces ??= await findFaces(reduced);
  if (params.bgClean && study.faces.length > 0) study.background ??= await studyBackground(reduced, study.faces);
  return study;
}

async function meshIn(image: RgbImage, reduced: RgbImage, { box, score, mesh, eyes }: Face): Promise<Point[]> {
  const place = (point: Point): Point => rescale(point, reduced, image);
  if (image.width === reduced.width || box.width >= SHARP_FACE_PX) return mesh.map(place);
  const { x: width, y: height } = place({ x: box.width, y: box.height });
  const eyeCentres: [Point, Point] = [place(centroid(eyes[0].contour)), place(centroid(eyes[1].contour))];
  return (await findLandmarks(image, { box: { ...place(box), width, height }, score, eyes: eyeCentres })).mesh;
}

/** `image` is the untouched photo at the output size. */
export async function studyFaces(image: RgbImage, { reduced, faces = [] }: Study): Promise<SkinLayer[]> {
  const least = MIN_SKIN_FACE * Math.max(reduced.width, reduced.height);
  const clear = faces.filter(({ mesh, presence }) => presence >= MIN_SKIN_PRESENCE && regionsOf(mesh).size >= least);
  const meshes: Point[][] = [];
  for (const face of clear.slice(0, MAX_SKIN_FACES)) meshes.push(await meshIn(image, reduced, face));
  return Promise.all(meshes.map((mesh) => studySkin(image, mesh)));
}
