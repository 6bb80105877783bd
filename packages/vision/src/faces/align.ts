import type { Detection } from './detect';
import { type Affine, centroid, distance, fitSimilarity, inverted, type Point } from './geometry';

/** Where ArcFace-style embedders expect the eyes, the nose and the mouth's corners, in a crop of 112 pixels. */
const TEMPLATE_SIZE = 112;
const TEMPLATE = [
  { x: 38.2946, y: 51.6963, mesh: [33, 133] },
  { x: 73.5318, y: 51.5014, mesh: [362, 263] },
  { x: 56.0252, y: 71.7366, mesh: [1] },
  { x: 41.5493, y: 92.3655, mesh: [61] },
  { x: 70.7299, y: 92.2041, mesh: [291] },
];
/** From between the eyes to the mouth, a little short, since the detector's mouth sits high. */
const EYES_TO_MOUTH = 39.1 / TEMPLATE_SIZE;
/** A corner's distance from the mouth's middle, in distances between the eyes. */
const MOUTH_CORNER = 0.41;

/** The template counts from the centre of the first pixel. */
const templateAt = (size: number): Point[] =>
  TEMPLATE.map(({ x, y }) => ({ x: ((x + 0.5) * size) / TEMPLATE_SIZE, y: ((y + 0.5) * size) / TEMPLATE_SIZE }));

/**
 * From a square crop in which every face has the same place and size, to the image. The face is fitted to the template,
 * as in the embedder's training: fitting the template to the face would enlarge a turned head, and cut off its chin.
 */
export function alignFace(mesh: Point[], size: number): Affine {
  const points = TEMPLATE.map((point) => centroid(point.mesh.map((index) => mesh[index]!)));
  return inverted(fitSimilarity(points, templateAt(size)));
}

/** The same from the detector's points. The scale comes from the face's height, which turning leaves alone. */
export function alignTurnedFace({ eyes, nose, mouth }: Detection, size: number): Affine {
  const corner = (side: number): Point => ({
    x: mouth.x + side * MOUTH_CORNER * (eyes[1].x - eyes[0].x),
    y: mouth.y + side * MOUTH_CORNER * (eyes[1].y - eyes[0].y),
  });
  const points = [...eyes, nose, corner(-1), corner(1)];
  const template = templateAt(size);
  const [fittedCos, , , fittedSin] = fitSimilarity(template, points);
  const stretch = distance(centroid(eyes), mouth) / (EYES_TO_MOUTH * size) / Math.hypot(fittedCos, fittedSin);
  const [cos, sin] = [fittedCos * stretch, fittedSin * stretch];
  const [from, to] = [centroid(template), centroid(points)];
  return [cos, -sin, to.x - cos * from.x + sin * from.y, sin, cos, to.y - sin * from.x - cos * from.y];
}

/** A face's crop at any size: by its mesh, or by the detector's points where the mesh has failed. */
export function cropOf({ mesh, keyPoints }: { mesh: Point[]; keyPoints: Detection | null }, size: number): Affine {
  return keyPoints ? alignTurnedFace(keyPoints, size) : alignFace(mesh, size);
}
