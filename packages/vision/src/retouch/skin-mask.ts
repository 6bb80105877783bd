import { blur } from './blur';
import type { FaceRegions } from './face-regions';
import {
  emptyPlane,
  lumaOf,
  mapChannels,
  medianIn,
  multiply,
  ramp,
  rampPlane,
  type Channels,
  type Plane,
} from './plane';
import { fillPolygon, polygonMask } from './polygon';
import { enlarge, MASK_STEP, shrink } from './resample';

// Radii are shares of the face's width.
const COLOUR_RADIUS = 0.006;
const FEATHER = 0.012;
const RIM_RADIUS = 0.05;
const STRAND_RADIUS = 0.003;
const TEXTURE_RADIUS = 0.014;

// Each pair of limits runs from "surely skin" to "surely not". Colours are shares of the three channels' sum.
/** Fair hair is yellower than the skin under it. A blemish is redder, and is what smoothing is for. */
const YELLOWER = [0.012, 0.022] as const;
const REDDER = [0.04, 0.07] as const;
/** Shine is greyer than the skin, all the way to white, but never past grey. */
const PAST_GREY = [0.01, 0.04] as const;
const RICHER = [0.08, 0.14] as const;
/** Brightness over that of the cheeks. Shadowed skin passes; dark hair and the frames of glasses do not. */
const DARKER = [0.62, 0.4] as const;
/** Fine detail over that of the cheeks. Hair comes in from the rim, so the test is stricter there. */
const ROUGHER_AT_RIM = [1.5, 2.5] as const;
const ROUGHER_INSIDE = [2.2, 3.4] as const;

/** Keeps the colour of near-black pixels, which is mostly noise, from counting. */
const BLACK_LEVEL = 10;
const LEAST_ROUGHNESS = 0.6;
/** The mask fades within its outline, never beyond it. */
const FEATHER_INWARDS = [0.5, 0.95] as const;
const GREY = 1 / 3;

function passes(value: number, limits: readonly [skin: number, other: number]): number {
  return ramp(value, limits[1], limits[0]);
}

/** 1 where a pixel has the colour of this person's skin. No skin tone is assumed: the cheeks are the reference. */
function skinColour(channels: Channels, bare: Plane): Plane {
  const [{ data: red }, { data: green }, { data: blue }] = channels;
  const [luma, reds, blues, result] = [lumaOf(channels), emptyPlane(bare), emptyPlane(bare), emptyPlane(bare)];
  for (let at = 0; at < red.length; at++) {
    const sum = red[at]! + green[at]! + blue[at]! + 3 * BLACK_LEVEL;
    reds.data[at] = (red[at]! + BLACK_LEVEL) / sum - GREY;
    blues.data[at] = (blue[at]! + BLACK_LEVEL) / sum - GREY;
  }
  const [skinRed, skinBlue, skinLuma] = [medianIn(reds, bare), medianIn(blues, bare), medianIn(luma, bare) + 1];
  const richness = Math.hypot(skinRed, skinBlue) + Number.EPSILON;
  for (let at = 0; at < red.length; at++) {
    const along = (reds.data[at]! * skinRed + blues.data[at]! * skinBlue) / richness;
    const across = (blues.data[at]! * skinRed - reds.data[at]! * skinBlue) / richness;
    const hue = passes(-across, YELLOWER) * passes(across, REDDER);
    const saturation = passes(-along, PAST_GREY) * passes(along - richness, RICHER);
    result.data[at] = hue * saturation * passes(luma.data[at]! / skinLuma, DARKER);
  }
  return result;
}

/** 1 where a pixel is about as smooth as the cheeks, unlike hair and stubble. As small as `bare`. */
function skinTexture(luma: Plane, shape: Plane, bare: Plane, { size, oval, eyeCorners }: FaceRegions): Plane {
  const detail = blur(luma, size * STRAND_RADIUS);
  for (let at = 0; at < detail.data.length; at++) detail.data[at] = Math.abs(luma.data[at]! - detail.data[at]!);
  // Deep crow's feet are as rough as hair.
  for (const corner of eyeCorners) fillPolygon(detail, corner, 0);
  const result = blur(shrink(detail, MASK_STEP, shape), (size * TEXTURE_RADIUS) / MASK_STEP);
  const usual = Math.max(LEAST_ROUGHNESS, medianIn(result, bare));
  const inner = blur(polygonMask(bare, [oval], MASK_STEP), (size * RIM_RADIUS) / MASK_STEP).data;
  for (let at = 0; at < inner.length; at++) {
    const roughness = result.data[at]! / usual;
    const atRim = ramp(inner[at]!, 1, 0.8);
    result.data[at] = atRim * passes(roughness, ROUGHER_AT_RIM) + (1 - atRim) * passes(roughness, ROUGHER_INSIDE);
  }
  return result;
}

/** From 0 to 1, and exactly 0 on the eyes, brows, lips and nostrils and outside the face. */
export function skinMask(channels: Channels, luma: Plane, regions: FaceRegions): Plane {
  const size = regions.size / MASK_STEP;
  const shape = polygonMask(luma, [regions.reach]);
  for (const feature of regions.features) fillPolygon(shape, feature, 0);
  const colours = mapChannels((channel) => blur(shrink(channels[channel], MASK_STEP), size * COLOUR_RADIUS));
  const bare = polygonMask(colours[0], [regions.bareSkin], MASK_STEP);
  const looksLikeSkin = multiply(skinColour(colours, bare), skinTexture(luma, shape, bare, regions));
  const hard = multiply(looksLikeSkin, shrink(shape, MASK_STEP));
  const feathered = multiply(hard, rampPlane(blur(hard, size * FEATHER), FEATHER_INWARDS));
  return multiply(enlarge(feathered, MASK_STEP, luma), shape);
}
