import type { RgbImage } from '../image/rgb-image';
import { detectorModel } from '../models/load';
import { DETECTOR } from '../models/manifest';
import { CELL_PIXELS, type Detection, sigmoid, VALUES_PER_CELL } from './detect';
import { type Box, boxCentre, centroid, cropToRegion, distance, type Point, transform } from './geometry';
import type { Pose } from './landmarks';
import { warpToPlanes } from './warp';

const SIZE = 96;
const FACE_PIXELS = 44;
/** Cells that put the face's centre farther off than this are seeing a neighbour. */
const REACH = 0.3 * FACE_PIXELS;
/** On a usual head, the eyes are this share of the distance between the ears in front of them. */
const EYES_BEFORE_EARS = 0.52;

/** The detector's points for the face in this box, averaged over every cell that sees it. They hold in full profile. */
export async function lookClosely(image: RgbImage, box: Box): Promise<Detection> {
  const side = (Math.max(box.width, box.height) * SIZE) / FACE_PIXELS;
  const toImage = cropToRegion({ centre: boxCentre(box), width: side, height: side, angle: 0 }, SIZE);
  const model = await detectorModel();
  const planes = { data: warpToPlanes(image, toImage, SIZE, DETECTOR.input), shape: [1, 3, SIZE, SIZE] };
  const [cells, logits] = (await model(planes)) as [Float32Array, Float32Array];

  const columns = SIZE / CELL_PIXELS;
  const pointAt = (cell: number, index: number): Point => ({
    x: ((cell % columns) + 0.5) * CELL_PIXELS + cells[cell * VALUES_PER_CELL + index]!,
    y: (Math.floor(cell / columns) + 0.5) * CELL_PIXELS + cells[cell * VALUES_PER_CELL + index + 1]!,
  });
  const offCentre = Array.from(logits, (_, cell) => distance(pointAt(cell, 0), { x: SIZE / 2, y: SIZE / 2 }));
  const reach = Math.max(REACH, Math.min(...offCentre));
  const seeing = [...logits.keys()].filter((cell) => offCentre[cell]! <= reach);
  const surest = Math.max(...seeing.map((cell) => logits[cell]!));
  const weights = seeing.map((cell) => Math.exp(2 * (logits[cell]! - surest)));
  const total = weights.reduce((sum, weight) => sum + weight);
  const point = (index: number): Point => {
    const mean = (axis: keyof Point): number =>
      seeing.reduce((sum, cell, at) => sum + weights[at]! * pointAt(cell, index)[axis], 0) / total;
    return transform(toImage, mean('x'), mean('y'));
  };
  const [eyes, ears]: [[Point, Point], [Point, Point]] = [
    [point(4), point(6)],
    [point(12), point(14)],
  ];
  return { box, score: sigmoid(surest), eyes, nose: point(8), mouth: point(10), ears };
}

/** Turning brings the ears together, and moves the eyes away from between them. */
export function yawOf({ eyes, ears }: Detection): Pose['yaw'] {
  const ahead = (centroid(eyes).x - centroid(ears).x) / EYES_BEFORE_EARS;
  return (Math.atan2(ahead, Math.max(ears[1].x - ears[0].x, 0)) * 180) / Math.PI;
}
