import { type AttentionRegion, meshModel } from '../models/load';
import { FACE_MESH } from '../models/manifest';
import { type Affine, angleBetween, boundingRegion, cropToRegion, type Point, transform } from './geometry';

const MESH_POINTS = 468;

export interface CropMesh {
  /** In the crop's pixels. */
  points: Point[];
  /** Each point's distance behind the head's centre, in the crop's pixels. */
  depths: number[];
  faceLogit: number;
}

const FEATURE_SIZE = 48;
const FEATURE_CHANNELS = 32;
const FEATURE_STRIDE = FACE_MESH.input.size / FEATURE_SIZE;
const REGION_SIZE = 16;

/** MediaPipe's Landmarks2TransformMatrix: from a region's grid to the feature map. */
function locateRegion(points: Point[], region: AttentionRegion): Affine {
  const onMap = (index: number): Point => ({
    x: points[index]!.x / FEATURE_STRIDE,
    y: points[index]!.y / FEATURE_STRIDE,
  });
  const angle = angleBetween(onMap(region.left_rotation_idx), onMap(region.right_rotation_idx));
  const bounds = boundingRegion(region.subset_idxs.map(onMap), angle);
  const widened = { ...bounds, width: bounds.width * region.scale_x, height: bounds.height * region.scale_y };
  return cropToRegion(widened, REGION_SIZE);
}

/** MediaPipe's TransformTensorBilinear: zero outside the map. */
function sampleFeatures(features: Float32Array, toMap: Affine): Float32Array {
  const area = REGION_SIZE * REGION_SIZE;
  const last = FEATURE_SIZE - 1;
  const sampled = new Float32Array(FEATURE_CHANNELS * area);
  for (let at = 0; at < area; at++) {
    const { x, y } = transform(toMap, at % REGION_SIZE, Math.floor(at / REGION_SIZE));
    if (!(x >= 0 && y >= 0 && x < last && y < last)) continue;
    const across = x % 1;
    const down = y % 1;
    let p = Math.floor(y) * FEATURE_SIZE + Math.floor(x);
    for (let channel = 0; channel < FEATURE_CHANNELS; channel++, p += FEATURE_SIZE * FEATURE_SIZE) {
      const upper = features[p]! * (1 - across) + features[p + 1]! * across;
      const lower = features[p + FEATURE_SIZE]! * (1 - across) + features[p + FEATURE_SIZE + 1]! * across;
      sampled[channel * area + at] = upper * (1 - down) + lower * down;
    }
  }
  return sampled;
}

/** Fits the mesh to a face crop, then looks again closely at the lips and eyes: only that second look sees a blink. */
export async function fitMesh(crop: Float32Array): Promise<CropMesh> {
  const { trunk, heads, regions } = await meshModel();
  const { size } = FACE_MESH.input;
  const outputs = await trunk({ data: crop, shape: [1, 3, size, size] });
  const [coarse, features, flag] = outputs as [Float32Array, Float32Array, Float32Array];
  const points = Array.from({ length: MESH_POINTS }, (_, at) => ({ x: coarse[3 * at]!, y: coarse[3 * at + 1]! }));

  const placements = regions.map((region) => locateRegion(points, region));
  const shape = [1, FEATURE_CHANNELS, REGION_SIZE, REGION_SIZE];
  const refined = await heads(...placements.map((toMap) => ({ data: sampleFeatures(features, toMap), shape })));
  regions.forEach((region, index) => {
    // The heads answer in the crop's pixels, so only the shift is scaled up from the feature map.
    const [a, b, tx, c, d, ty] = placements[index]!;
    const toCrop: Affine = [a, b, tx * FEATURE_STRIDE, c, d, ty * FEATURE_STRIDE];
    const local = refined[index]!;
    region.subset_idxs.forEach((meshIndex, at) => {
      points[meshIndex] = transform(toCrop, local[2 * at]!, local[2 * at + 1]!);
    });
  });
  return { points, depths: points.map((_, at) => coarse[3 * at + 2]!), faceLogit: flag[0]! };
}
