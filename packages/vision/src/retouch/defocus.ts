import { clamp } from '../clamp';
import { centroid } from '../faces/geometry';
import { blur, blurWithin } from './blur';
import { distanceFrom } from './distance';
import { findGlasses } from './glasses';
import type { Overlay } from './overlay';
import { brighter, channelsOf, lumaOf, multiply, ramp, rampPlane, type Channels, type Plane } from './plane';
import { polygonMask } from './polygon';
import type { Scene } from './scene';

/** The blur's radius as a share of the largest face's width, within shares of the photo's long edge. */
const SOFTNESS = { ofFace: 0.06, least: 0.005, most: 0.011 };
/** Between the plane of focus and the far background, the blur passes through these shares of its radius. */
const STEPS = [0.2, 0.48] as const;
/**
 * Beside the people the blur is at its first step, and it grows over this share of the long edge: too slowly to show as
 * a halo. So a held thing that the matte missed is not smeared, and background that it took in does not stand out.
 */
const REACH = 0.28;
/** The matte's values that are wholly kept and wholly blurred. It leans towards keeping, for the sake of loose hair. */
const BACKGROUND = [0.5, 0.06] as const;
/** Where glasses stand out from a head, the faintest trace of them is kept. The radius is in face widths. */
const GLASSES = { radius: 0.006, limits: [0.02, 0.15] } as const;
/** Pixels on the outline are partly the person's colour. */
const PURE = [0.9, 1] as const;
/** Evening draws each part towards the average of a far wider area, and a little towards grey. */
const EVENING = { radius: 5, pull: 0.25, greying: 0.1 };
/** From a person's face down to a table before them, in face widths. */
const FACE_TO_TABLE = 5;
/** The blur grows between these shares of the way up from the ground to the faces. */
const ABOVE_GROUND = [0.08, 0.55] as const;

/**
 * For each row, from 0 where it stays sharp to 1. The floor that people stand on, or the table that they sit behind,
 * is as near as they are: blurred, it would leave them floating. It is also down there that the matte errs most.
 */
function aboveGround({ subject: { data, width, height }, sitters }: Scene): Float32Array {
  const lowest = Math.floor(data.findLastIndex((value) => value > BACKGROUND[0]) / width);
  const { oval, size } = sitters.reduce((a, b) => (b.size > a.size ? b : a));
  const face = centroid(oval).y;
  const ground = lowest < height - 2 ? lowest : Math.max(height, face + FACE_TO_TABLE * size);
  return Float32Array.from({ length: height }, (_, y) => ramp((ground - y) / (ground - face), ...ABOVE_GROUND));
}

/** The subject, with all of each face whatever the matte makes of it. */
function withFaces({ image, sitters, subject }: Scene, luma: Plane): Plane {
  return sitters
    .filter(({ turned }) => !turned)
    .reduce((kept, { mesh, oval, size }) => {
      const withFace = brighter(kept, polygonMask(image, [oval]));
      const glasses = findGlasses(luma, mesh);
      if (!glasses) return withFace;
      const traces = rampPlane(blur(subject, GLASSES.radius * size), GLASSES.limits);
      return brighter(withFace, multiply(traces, polygonMask(image, [glasses])));
    }, subject);
}

function evened(channels: Channels, pure: Plane, radius: number): Channels {
  const soft = blurWithin(channels, pure, radius);
  const wide = blurWithin(channels, pure, radius * EVENING.radius);
  const grey = lumaOf(soft).data;
  soft.forEach(({ data }, channel) => {
    const average = wide[channel]!.data;
    for (let at = 0; at < data.length; at++) {
      const level = data[at]!;
      data[at]! += EVENING.pull * (average[at]! - level) + EVENING.greying * (grey[at]! - level);
    }
  });
  return soft;
}

/** Softens and evens what lies behind the scene's subject. */
export function defocus(scene: Scene): Omit<Overlay, 'box'> {
  const { image, longEdge, sitters } = scene;
  const largest = Math.max(...sitters.map(({ size }) => size));
  const radius = clamp(SOFTNESS.ofFace * largest, SOFTNESS.least * longEdge, SOFTNESS.most * longEdge);
  const channels = channelsOf(image);
  const kept = withFaces(scene, lumaOf(channels));
  const remove = rampPlane(kept, BACKGROUND);
  const pure = rampPlane(remove, PURE);
  const add = evened(channels, pure, radius);
  const layers = [...STEPS.map((share) => blurWithin(channels, pure, share * radius)), add];

  const away = distanceFrom(kept, BACKGROUND[1]).data;
  const rows = aboveGround(scene);
  for (let at = 0; at < away.length; at++) {
    const depth = 1 + STEPS.length * Math.min(away[at]! / (REACH * longEdge), 1);
    // The first step leads from the photo's own pixels to the first layer.
    const step = rows[Math.floor(at / image.width)]! * depth - 1;
    const layer = clamp(Math.floor(step), 0, layers.length - 2);
    const part = Math.max(step - layer, 0);
    remove.data[at]! *= Math.min(step + 1, 1);
    for (let channel = 0; channel < add.length; channel++) {
      const near = layers[layer]![channel]!.data[at]!;
      add[channel]!.data[at] = (near + part * (layers[layer + 1]![channel]!.data[at]! - near)) * remove.data[at]!;
    }
  }
  return { add, remove };
}
