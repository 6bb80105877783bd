/** Pixels from the image's top left corner: the centre of the first pixel is (0.5, 0.5). */
export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

/** Maps (x, y) to (a·x + b·y + tx, c·x + d·y + ty). */
export type Affine = readonly [a: number, b: number, tx: number, c: number, d: number, ty: number];

/** A rectangle turned about its centre, in radians. */
export interface Region {
  centre: Point;
  width: number;
  height: number;
  angle: number;
}

export const distance = (a: Point, b: Point): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
export const angleBetween = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x);
export const boxCentre = (box: Box): Point => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });
export const boxArea = (box: Box): number => box.width * box.height;

export function centroid(points: Point[]): Point {
  const mean = (axis: keyof Point): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: mean('x'), y: mean('y') };
}

function sharedArea(a: Box, b: Box): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

/** Intersection over union. */
export function overlap(a: Box, b: Box): number {
  const shared = sharedArea(a, b);
  return shared / (boxArea(a) + boxArea(b) - shared);
}

export const SAME_FACE_OVERLAP = 0.3;
const SAME_FACE_CONTAINMENT = 0.7;

export function isSameFace(a: Box, b: Box): boolean {
  return (
    overlap(a, b) > SAME_FACE_OVERLAP || sharedArea(a, b) > SAME_FACE_CONTAINMENT * Math.min(boxArea(a), boxArea(b))
  );
}

/** The overlap of two boxes around one face, and 0 for two faces. */
export const sameFaceOverlap = (a: Box, b: Box): number => (isSameFace(a, b) ? overlap(a, b) : 0);

export function transform([a, b, tx, c, d, ty]: Affine, x: number, y: number): Point {
  return { x: a * x + b * y + tx, y: c * x + d * y + ty };
}

/** The smallest rectangle at that angle around the points. */
export function boundingRegion(points: Point[], angle: number): Region {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = points.map(({ x, y }) => cos * x + sin * y);
  const across = points.map(({ x, y }) => cos * y - sin * x);
  const [left, right, top, bottom] = [Math.min(...along), Math.max(...along), Math.min(...across), Math.max(...across)];
  const centre = transform([cos, -sin, 0, sin, cos, 0], (left + right) / 2, (top + bottom) / 2);
  return { centre, width: right - left, height: bottom - top, angle };
}

/** From a square crop of `size` pixels to the region that it shows. */
export function cropToRegion({ centre, width, height, angle }: Region, size: number): Affine {
  const [cos, sin] = [Math.cos(angle) / size, Math.sin(angle) / size];
  const [a, b, c, d] = [cos * width, -sin * height, sin * width, cos * height];
  return [a, b, centre.x - ((a + b) * size) / 2, c, d, centre.y - ((c + d) * size) / 2];
}

/** The same square crop, flipped from left to right. */
export function mirrored([a, b, tx, c, d, ty]: Affine, size: number): Affine {
  return [-a, b, tx + a * size, -c, d, ty + c * size];
}

/** The rotation, scale and shift that carry `from` nearest to `to`, by least squares. */
export function fitSimilarity(from: Point[], to: Point[]): Affine {
  const [source, target] = [centroid(from), centroid(to)];
  let [dot, cross, spread] = [0, 0, 0];
  from.forEach((point, index) => {
    const [x, y] = [point.x - source.x, point.y - source.y];
    const [u, v] = [to[index]!.x - target.x, to[index]!.y - target.y];
    dot += x * u + y * v;
    cross += x * v - y * u;
    spread += x * x + y * y;
  });
  const [cos, sin] = [dot / spread, cross / spread];
  return [cos, -sin, target.x - cos * source.x + sin * source.y, sin, cos, target.y - sin * source.x - cos * source.y];
}

export function inverted([a, b, tx, c, d, ty]: Affine): Affine {
  const scale = 1 / (a * d - b * c);
  return [d * scale, -b * scale, (b * ty - d * tx) * scale, -c * scale, a * scale, (c * tx - a * ty) * scale];
}

export const scaledBox = ({ x, y, width, height }: Box, across: number, down = across): Box => ({
  x: x * across,
  y: y * down,
  width: width * across,
  height: height * down,
});
