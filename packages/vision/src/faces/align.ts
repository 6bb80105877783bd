import { type Affine, centroid, fitSimilarity, type Point } from './geometry';

/** Where ArcFace-style embedders expect the eyes, the nose and the mouth's corners, in a crop of 112 pixels. */
const TEMPLATE_SIZE = 112;
const TEMPLATE = [
  { x: 38.2946, y: 51.6963, mesh: [33, 133] },
  { x: 73.5318, y: 51.5014, mesh: [362, 263] },
  { x: 56.0252, y: 71.7366, mesh: [1] },
  { x: 41.5493, y: 92.3655, mesh: [61] },
  { x: 70.7299, y: 92.2041, mesh: [291] },
];

/** From a square crop in which every face has the same place and size, to the image. */
export function alignFace(mesh: Point[], size: number): Affine {
  const scale = size / TEMPLATE_SIZE;
  return fitSimilarity(
    // The template counts from the centre of the first pixel.
    TEMPLATE.map(({ x, y }) => ({ x: (x + 0.5) * scale, y: (y + 0.5) * scale })),
    TEMPLATE.map((point) => centroid(point.mesh.map((index) => mesh[index]!))),
  );
}
