import type { Face } from '../faces/find-faces';
import type { Point } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { blur } from './blur';
import { reachable } from './components';
import { reduceImage } from './crop';
import { regionsOf, type FaceRegions } from './face-regions';
import { multiply, rampPlane, type Plane, type Size } from './plane';
import { stretch } from './resample';

/** Beside the largest face, those under this share belong to the background. */
const MIN_SHARE_OF_LARGEST = 0.5;
/** What is thinner than this share of the long edge is a speck, unless it is joined to something thicker. */
const SOLID = { radius: 0.012, limits: [0.85, 0.9] } as const;
const JOINED_FROM = 0.04;

/** A photo and its people, at one size. */
export interface Scene {
  image: RgbImage;
  longEdge: number;
  sitters: (FaceRegions & Pick<Face, 'mesh' | 'turned'>)[];
  /** The matte without its specks, which would float sharp in the blur. */
  subject: Plane;
}

export function rescale({ x, y }: Point, from: Size, to: Size): Point {
  return { x: (x * to.width) / from.width, y: (y * to.height) / from.height };
}

export async function sceneAt(maxEdge: number, photo: RgbImage, faces: readonly Face[], matte: Plane): Promise<Scene> {
  const image = await reduceImage(photo, maxEdge);
  const longEdge = Math.max(image.width, image.height);
  const all = faces.map((face) => {
    const mesh = face.mesh.map((point) => rescale(point, photo, image));
    return { ...regionsOf(mesh), mesh, turned: face.turned };
  });
  const least = MIN_SHARE_OF_LARGEST * Math.max(...all.map(({ size }) => size));
  const fitted = stretch(matte, image);
  const solid = rampPlane(blur(fitted, SOLID.radius * longEdge), SOLID.limits);
  return {
    image,
    longEdge,
    sitters: all.filter(({ size }) => size >= least),
    subject: multiply(fitted, reachable(fitted, JOINED_FROM, solid)),
  };
}
