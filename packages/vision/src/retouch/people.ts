import { centroid, type Box, type Point } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { PERSON_MASK_SIZE, personMask } from '../models/person-mask';
import { boundsIn, wholeBox } from './crop';
import type { FaceRegions } from './face-regions';
import { emptyPlane, ramp, type Plane } from './plane';
import { valueAt } from './resample';

/**
 * The model was trained on selfies, and fades people who are small in the frame. So it also looks at a square around
 * each face: `side` is in face widths, and the face sits `faceAt` of the way down.
 */
const VIEWS = [
  { side: 4.5, faceAt: 0.3 },
  { side: 7.5, faceAt: 0.2 },
] as const;
/** The share of a view, from each edge, over which its opinion fades out. */
const VIEW_FADE = 0.08;
/** A view is skipped when an earlier one is this close in size and place, in shares of its side. */
const SAME_VIEW = 0.25;

function viewAround(centre: Point, side: number, faceAt: number, image: RgbImage): Box {
  const start = (wanted: number, length: number): number => Math.max(0, Math.min(length - side, wanted));
  const [x, y] = [start(centre.x - side / 2, image.width), start(centre.y - side * faceAt, image.height)];
  return boundsIn(image, [
    { x, y },
    { x: x + side, y: y + side },
  ]);
}

function isSameView(a: Box, b: Box): boolean {
  const slack = SAME_VIEW * Math.min(a.width, a.height);
  return (['x', 'y', 'width', 'height'] as const).every((measure) => Math.abs(a[measure] - b[measure]) < slack);
}

function viewsOf(image: RgbImage, faces: readonly FaceRegions[]): Box[] {
  const views = [wholeBox(image)];
  for (const { oval, size } of faces) {
    const { x, y } = centroid(oval);
    for (const { side, faceAt } of VIEWS) {
      const view = viewAround({ x, y }, side * size, faceAt, image);
      if (!views.some((earlier) => isSameView(earlier, view))) views.push(view);
    }
  }
  return views;
}

/** A view's edge fades only where the photo goes on beyond it. */
function fadeAt(position: number, start: number, length: number, limit: number): number {
  const part = (position - start) / length;
  return (start > 0 ? ramp(part, 0, VIEW_FADE) : 1) * (start + length < limit ? ramp(part, 1, 1 - VIEW_FADE) : 1);
}

function addView(mean: Plane, weights: Plane, mask: Plane, view: Box): void {
  for (let y = view.y; y < view.y + view.height; y++) {
    const row = ((y + 0.5 - view.y) / view.height) * mask.height;
    const rowFade = fadeAt(y, view.y, view.height, mean.height);
    for (let x = view.x, at = y * mean.width + x; x < view.x + view.width; x++, at++) {
      const weight = rowFade * fadeAt(x, view.x, view.width, mean.width);
      mean.data[at]! += weight * valueAt(mask, ((x + 0.5 - view.x) / view.width) * mask.width, row);
      weights.data[at]! += weight;
    }
  }
}

/** How likely each pixel is to show a person. The model errs differently on each view and on its mirror image. */
export async function findPeople(image: RgbImage, faces: readonly FaceRegions[]): Promise<Plane> {
  const [mean, weights] = [emptyPlane(image), emptyPlane(image)];
  for (const view of viewsOf(image, faces)) {
    for (const mirrored of [false, true]) {
      const data = await personMask(image, view, mirrored);
      addView(mean, weights, { data, width: PERSON_MASK_SIZE, height: PERSON_MASK_SIZE }, view);
    }
  }
  for (let at = 0; at < weights.data.length; at++) mean.data[at]! /= weights.data[at]!;
  return mean;
}
