import type { EditParams } from '@gallery/contract';
import { MIN_PRINT_EDGE } from '@gallery/contract/rules';
import { clamp } from '../clamp';
import type { Box, Point } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { blur, blurWithin } from './blur';
import { boundsIn, cropImage } from './crop';
import { regionsOf } from './face-regions';
import { findGlasses } from './glasses';
import type { Overlay } from './overlay';
import { channelsOf, emptyPlane, lumaOf, mapChannels, multiply, subtract, type Channels, type Plane } from './plane';
import { skinMask } from './skin-mask';
import { sortLines } from './wrinkles';

/**
 * A face is studied at the width that it has in a print, within these limits. What is finer than that, such as pores,
 * passes through untouched.
 */
const WORKING_FACE_PX = { least: 256, most: 340 };

/**
 * Skin is split by the size of its detail. `radius` is where a band ends, as a share of the face's width; `smooth`
 * and `wrinkle` are how much of it each slider takes at its top. Detail stronger than `shape`, over the skin's
 * brightness, is the face's own form (the side of the nose, a dimple, a mole), and smoothing leaves it.
 */
const BANDS = [
  { name: 'pores', radius: 0.004, smooth: 0, wrinkle: 0.3, shape: 0 },
  { name: 'lines', radius: 0.016, smooth: 0.6, wrinkle: 0.8, shape: 0.035 },
  { name: 'blotches', radius: 0.045, smooth: 0.55, wrinkle: 0.1, shape: 0.022 },
] as const;
const SHAPE_RADIUS = 0.01;
const BLACK_LEVEL = 16;

interface Band {
  detail: Channels;
  /** Where smoothing may take this band away. */
  evenness: Plane;
}

/** All that the two skin sliders need for one face, whatever their values. */
export interface SkinLayer {
  box: Box;
  mask: Plane;
  lines: Plane;
  bands: Band[];
}

function evennessOf(detail: Channels, level: Plane, mask: Plane, shape: number, size: number): Plane {
  const power = lumaOf(detail);
  for (let at = 0; at < power.data.length; at++)
    power.data[at] = (power.data[at]! / (level.data[at]! + BLACK_LEVEL) / shape) ** 2;
  const result = blur(power, size * SHAPE_RADIUS);
  for (let at = 0; at < result.data.length; at++) result.data[at] = mask.data[at]! / (1 + result.data[at]! ** 2);
  return result;
}

function splitBands(channels: Channels, mask: Plane, size: number): Band[] {
  let finer = channels;
  return BANDS.map(({ radius, smooth, shape }) => {
    const coarser = blurWithin(channels, mask, size * radius);
    const detail = mapChannels((channel) => subtract(finer[channel], coarser[channel]));
    finer = coarser;
    return { detail, evenness: smooth > 0 ? evennessOf(detail, lumaOf(coarser), mask, shape, size) : mask };
  });
}

/** `mesh` is in the image's pixels. */
export async function studySkin(image: RgbImage, mesh: readonly Point[]): Promise<SkinLayer> {
  const whole = regionsOf(mesh);
  const box = boundsIn(image, whole.reach);
  const printed = (whole.size * MIN_PRINT_EDGE) / Math.max(image.width, image.height);
  const working = clamp(printed, WORKING_FACE_PX.least, WORKING_FACE_PX.most);
  const crop = await cropImage(image, box, working / whole.size);
  const [scaleX, scaleY] = [crop.width / box.width, crop.height / box.height];
  const placed = mesh.map(({ x, y }) => ({ x: (x - box.x) * scaleX, y: (y - box.y) * scaleY }));
  const regions = regionsOf(placed);
  const channels = channelsOf(crop);
  const luma = lumaOf(channels);
  // A thin rim passes for a wrinkle.
  const glasses = findGlasses(luma, placed);
  if (glasses) regions.features.push(glasses);
  const skin = skinMask(channels, luma, regions);
  const { wrinkles, hairless } = sortLines(luma, skin, regions);
  const mask = multiply(skin, hairless);
  return { box, mask, lines: multiply(wrinkles, mask), bands: splitBands(channels, mask, regions.size) };
}

/** Filling creases adds light. Taking it back evenly keeps the skin's tone exactly. */
function keepTone({ data }: Plane, { data: mask }: Plane): void {
  let added = 0;
  let area = Number.EPSILON;
  for (let at = 0; at < data.length; at++) {
    added += data[at]!;
    area += mask[at]!;
  }
  for (let at = 0; at < data.length; at++) data[at]! -= (added / area) * mask[at]!;
}

export function skinOverlay(layer: SkinLayer, params: Pick<EditParams, 'smooth' | 'wrinkle'>): Overlay {
  const add = mapChannels(() => emptyPlane(layer.mask));
  const [red, green, blue] = [add[0].data, add[1].data, add[2].data];
  const lines = layer.lines.data;
  layer.bands.forEach(({ detail, evenness }, band) => {
    const smooth = (BANDS[band]!.smooth * params.smooth) / 100;
    const wrinkle = (BANDS[band]!.wrinkle * params.wrinkle) / 100;
    for (let at = 0; at < lines.length; at++) {
      const taken = 1 - (1 - smooth * evenness.data[at]!) * (1 - wrinkle * lines[at]!);
      red[at]! -= taken * detail[0].data[at]!;
      green[at]! -= taken * detail[1].data[at]!;
      blue[at]! -= taken * detail[2].data[at]!;
    }
  });
  for (const channel of add) keepTone(channel, layer.mask);
  return { box: layer.box, add, remove: null };
}
