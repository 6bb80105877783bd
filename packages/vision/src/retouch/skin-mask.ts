import { blur } from './blur';
import type { FaceRegions } from './face-regions';
import { emptyPlane, medianIn, planeOf, ramp, type Channels, type Plane } from './plane';
import { fillPolygon } from './polygon';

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
const GREY = 1 / 3;

function passes(value: number, limits: readonly [skin: number, other: number]): number {
  return ramp(value, limits[1], limits[0]);
}

/** 1 where a pixel has the colour of this person's skin. No skin tone is assumed: the cheeks are the reference. */
function skinColour([red, green, blue]: Channels, luma: Plane, bare: Plane, size: number): Plane {
  const shareOf = ({ data }: Plane): Plane => {
    const share = planeOf(luma, (at) => {
      const sum = red.data[at]! + green.data[at]! + blue.data[at]!;
      return (data[at]! + BLACK_LEVEL) / (sum + 3 * BLACK_LEVEL) - GREY;
    });
    return blur(share, size * COLOUR_RADIUS);
  };
  const [reds, blues] = [shareOf(red), shareOf(blue)];
  const [skinRed, skinBlue, skinLuma] = [medianIn(reds, bare), medianIn(blues, bare), medianIn(luma, bare) + 1];
  const richness = Math.hypot(skinRed, skinBlue) + Number.EPSILON;
  const light = blur(luma, size * COLOUR_RADIUS).data;
  return planeOf(luma, (at) => {
    const along = (reds.data[at]! * skinRed + blues.data[at]! * skinBlue) / richness;
    const across = (blues.data[at]! * skinRed - reds.data[at]! * skinBlue) / richness;
    const hue = passes(-across, YELLOWER) * passes(across, REDDER);
    return hue * passes(-along, PAST_GREY) * passes(along - richness, RICHER) * passes(light[at]! / skinLuma, DARKER);
  });
}

/** 1 where a pixel is about as smooth as the cheeks, unlike hair and stubble. */
function skinTexture(luma: Plane, shape: Plane, bare: Plane, { size, oval, eyeCorners }: FaceRegions): Plane {
  // Deep crow's feet are as rough as hair.
  const judged = { ...shape, data: shape.data.slice() };
  for (const corner of eyeCorners) fillPolygon(judged, corner, 0);
  const soft = blur(luma, size * STRAND_RADIUS).data;
  const detail = planeOf(luma, (at) => judged.data[at]! * Math.abs(luma.data[at]! - soft[at]!));
  const rough = blur(detail, size * TEXTURE_RADIUS);
  const usual = Math.max(LEAST_ROUGHNESS, medianIn(rough, bare));
  const inner = blur(fillPolygon(emptyPlane(luma), oval, 1), size * RIM_RADIUS).data;
  return planeOf(luma, (at) => {
    const roughness = rough.data[at]! / usual;
    const atRim = ramp(inner[at]!, 1, 0.8);
    return atRim * passes(roughness, ROUGHER_AT_RIM) + (1 - atRim) * passes(roughness, ROUGHER_INSIDE);
  });
}

/** From 0 to 1, and exactly 0 on the eyes, brows, lips and nostrils and outside the face. */
export function skinMask(channels: Channels, luma: Plane, regions: FaceRegions): Plane {
  const shape = fillPolygon(emptyPlane(luma), regions.reach, 1);
  for (const feature of regions.features) fillPolygon(shape, feature, 0);
  const bare = fillPolygon(emptyPlane(luma), regions.bareSkin, 1);
  const colour = skinColour(channels, luma, bare, regions.size).data;
  const texture = skinTexture(luma, shape, bare, regions).data;
  const hard = planeOf(luma, (at) => shape.data[at]! * colour[at]! * texture[at]!);
  const soft = blur(hard, regions.size * FEATHER).data;
  return planeOf(luma, (at) => hard.data[at]! * ramp(soft[at]!, 0.5, 0.95));
}
