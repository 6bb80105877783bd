import type { Face } from '../faces/find-faces';
import { boundingRegion, centroid, distance, type Point } from '../faces/geometry';
import { findLandmarks, type Landmarks } from '../faces/landmarks';
import { toRgbImage, toSharp } from '../image/open';
import type { RgbImage } from '../image/rgb-image';
import { pixelRange } from './luma';
import { tonesOf } from './tones';

// MediaPipe's mesh indices, for the image's left and then its right.
const OUTER_CORNERS = [33, 263] as const;
const LID_TO_BROW = [
  [159, 52],
  [386, 282],
] as const;
const UNDER_EYES = [230, 450];
const CHEEKS = [205, 425];
/** Places on an eye's contour. */
const EYE = { outer: 0, inner: 8, top: 12 };

/** The gap from upper lid to brow, in eye spans: the usual one for open eyes, and the most that a lid can fall. */
const USUAL_LID_DROP = 0.2;
const MAX_LID_DROP = 0.28;
const LID_DROP_WEIGHT = 0.55;
/** An eye this open needs neither a second look nor the lid's evidence, whatever the brows do. */
const PLAINLY_OPEN = 0.215;

/** Skin under the eyes that is this much darker than the cheeks lies behind dark glass. */
const SUNGLASSES_RATIO = 0.4;
const SKIN_SAMPLE = 0.12;

/** From one outer corner to the other: the unit of all lengths on a face. */
export const eyeSpan = (mesh: Point[]): number => distance(mesh[OUTER_CORNERS[0]]!, mesh[OUTER_CORNERS[1]]!);

/**
 * For each eye, the mean of the gap between its lids and of the upper lid's arch above the corners, which a closed lid
 * has lost. Both are in widths of the nearer eye: a turned head narrows the other without opening it.
 */
function apertures({ eyes, pose }: Landmarks): number[] {
  const roll = (pose.roll * Math.PI) / 180;
  const widths = eyes.map(({ contour }) => distance(contour[EYE.outer]!, contour[EYE.inner]!));
  return eyes.map(({ contour, openness }, eye) => {
    const [base, top] = [centroid([contour[EYE.outer]!, contour[EYE.inner]!]), contour[EYE.top]!];
    const arch = (top.x - base.x) * Math.sin(roll) - (top.y - base.y) * Math.cos(roll);
    return (openness * widths[eye]! + arch) / 2 / Math.max(...widths);
  });
}

/** The mesh model errs differently on a mirror image, so the mean of the two is steadier. */
async function mirroredApertures(image: RgbImage, { mesh }: Face): Promise<number[]> {
  const { centre, width, height } = boundingRegion(mesh, 0);
  const reach = Math.max(width, height);
  const { left, top, right, bottom } = pixelRange(
    { x: centre.x - reach, y: centre.y - reach, width: 2 * reach, height: 2 * reach },
    image,
  );
  const crop = toSharp(image).extract({ left, top, width: right - left, height: bottom - top });
  const mirror = ({ x, y }: Point): Point => ({ x: right - x, y: y - top });
  const fitted = await findLandmarks(await toRgbImage(crop.flop()), {
    box: { ...mirror({ x: centre.x + width / 2, y: centre.y - height / 2 }), width, height },
    eyes: [mirror(mesh[OUTER_CORNERS[1]]!), mirror(mesh[OUTER_CORNERS[0]]!)],
  });
  return apertures(fitted).reverse();
}

/**
 * The aperture of the more open eye, so that a wink counts as open, plus a `margin` of doubt.
 * A blink drops the lid away from the brow, while narrow or smiling eyes leave it there: that tells them apart.
 */
export async function measureOpenness(image: RgbImage, face: Face, margin: number): Promise<number> {
  const first = apertures(face).map((aperture) => aperture + margin);
  if (Math.max(...first) >= PLAINLY_OPEN) return Math.max(...first);
  const second = await mirroredApertures(image, face);
  const openness = Math.max(...first.map((value, eye) => (value + second[eye]! + margin) / 2));
  const [left, right] = LID_TO_BROW.map(([lid, brow]) => distance(face.mesh[lid]!, face.mesh[brow]!));
  const lidDrop = Math.min((left! + right!) / 2 / eyeSpan(face.mesh), MAX_LID_DROP);
  return Math.min(openness - LID_DROP_WEIGHT * (lidDrop - USUAL_LID_DROP), PLAINLY_OPEN);
}

export function wearsSunglasses(image: RgbImage, { mesh }: Face): boolean {
  const side = Math.max(SKIN_SAMPLE * eyeSpan(mesh), 2);
  const level = (index: number): number => {
    const { x, y } = mesh[index]!;
    return tonesOf(image, { x: x - side / 2, y: y - side / 2, width: side, height: side })?.quantile(0.5) ?? 0;
  };
  return UNDER_EYES.every((index, eye) => level(index) < SUNGLASSES_RATIO * level(CHEEKS[eye]!));
}
