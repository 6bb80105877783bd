import { clamp } from '../clamp';
import { centroid, type Point } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { blur, blurWithin } from './blur';
import { reachable } from './components';
import { regionsOf, type FaceRegions } from './face-regions';
import { findGlasses } from './glasses';
import { outlineDoubt } from './outline-doubt';
import type { Overlay } from './overlay';
import { findPeople } from './people';
import { brighter, channelsOf, lumaOf, multiply, ramp, rampPlane, type Channels, type Plane } from './plane';
import { polygonMask } from './polygon';

/** The blur's radius as a share of the largest face's width, within shares of the photo's long edge. */
const SOFTNESS = { ofFace: 0.07, least: 0.004, most: 0.016 };
/** Evening draws each part towards the average of a far wider area, and a little towards grey. */
const EVENING = { radius: 5, pull: 0.3, greying: 0.12 };
/** How far the model's outline may be from the real one, as a share of the photo's long edge. */
const OUTLINE_DOUBT = 0.005;
/** The distance in RGB between a person and what is behind: too close to tell apart, and plain. */
const CONTRAST_LIMITS = [20, 60] as const;
/** The model's belief, leaning towards keeping: a sharp patch of wall is a smaller fault than a blurred arm. */
const BELIEF_LIMITS = [0.25, 0.7] as const;
const PERSON_FROM = 0.35;
const ATTACHED_FROM = 0.2;
const MAX_DOUBT = 0.8;
/** Beside the largest face, those under this share belong to the background. */
const MIN_SHARE_OF_LARGEST = 0.4;
/** With this many face widths below a face, feet may be in the picture, and the model loses them. */
const FULL_LENGTH = 8.5;
/** On the model's outline once it is blurred by that doubt. */
const SPREAD = { surelyPerson: [0.6, 0.9], likelyPerson: [0.25, 0.65], surelyBackground: [0.5, 0.1] } as const;
/** The person's share of a pixel's colour. */
const MIX_LIMITS = [0.05, 0.6] as const;
const PURE_LIMITS = [0.7, 1] as const;
const OUTLINE_FEATHER = { least: 0.15, radiusPx: 0.7, limits: [0.9, 0] } as const;
const GLASSES_FEATHER = { radius: 0.04, limits: [0.6, 0] } as const;
const FACE_MARGIN = { radiusPx: 1.5, limits: [0.15, 0] } as const;

/**
 * The model's outline is coarse. Near it, a pixel belongs to the person as far as its colour lies towards the person's
 * and away from the background's, which keeps loose hair and leaves no sharp rim of background.
 */
function refineOutline(channels: Channels, people: Plane, doubt: number): Plane {
  const spread = blur(rampPlane(people, BELIEF_LIMITS), doubt);
  const [person, outside] = [rampPlane(spread, SPREAD.surelyPerson), rampPlane(spread, SPREAD.surelyBackground)];
  const [front, back] = [blurWithin(channels, person, 2 * doubt), blurWithin(channels, outside, 2 * doubt)];
  for (let at = 0; at < person.data.length; at++) {
    const least = person.data[at]!;
    const most = 1 - outside.data[at]!;
    if (least === most) continue;
    let along = 0;
    let gap = Number.EPSILON;
    for (let channel = 0; channel < channels.length; channel++) {
      const behind = back[channel]!.data[at]!;
      const difference = front[channel]!.data[at]! - behind;
      along += (channels[channel]!.data[at]! - behind) * difference;
      gap += difference * difference;
    }
    const trust = ramp(Math.sqrt(gap), ...CONTRAST_LIMITS);
    const guess =
      trust * ramp(along / gap, ...MIX_LIMITS) + (1 - trust) * ramp(spread.data[at]!, ...SPREAD.likelyPerson);
    person.data[at] = clamp(guess, least, most);
  }
  return person;
}

type Sitter = FaceRegions & { glasses: Point[] | null };

/** 1 on the background, and exactly 0 on every face, whatever the model thinks of it. Null where it cannot be trusted. */
async function backgroundMask(image: RgbImage, channels: Channels, faces: readonly Sitter[]): Promise<Plane | null> {
  if (faces.some(({ oval, size }) => image.height - centroid(oval).y > FULL_LENGTH * size)) return null;
  const opinions = await findPeople(image, faces);
  const ovals = polygonMask(
    image,
    faces.map(({ oval }) => oval),
  );
  const belief = brighter(opinions.mean, ovals);
  // Only what is joined to a face stays sharp, so that nothing floats in the blur.
  const joined = reachable(belief, PERSON_FROM, ovals);
  const doubt = outlineDoubt(channels, opinions, joined, reachable(opinions.highest, ATTACHED_FROM, joined));
  if (doubt > MAX_DOUBT) return null;

  const refined = refineOutline(
    channels,
    multiply(belief, joined),
    OUTLINE_DOUBT * Math.max(image.width, image.height),
  );
  const person = multiply(refined, reachable(refined, OUTLINE_FEATHER.least, ovals));
  const background = multiply(
    rampPlane(blur(person, OUTLINE_FEATHER.radiusPx), OUTLINE_FEATHER.limits),
    rampPlane(blur(ovals, FACE_MARGIN.radiusPx), FACE_MARGIN.limits),
  );
  // Glasses stand out from a turned head, too thin for the model to see.
  return faces.reduce(
    (mask, { glasses, size }) =>
      glasses
        ? multiply(
            mask,
            rampPlane(blur(polygonMask(image, [glasses]), GLASSES_FEATHER.radius * size), GLASSES_FEATHER.limits),
          )
        : mask,
    background,
  );
}

/** `meshes` are in the pixels of `image`, a reduced copy of the whole photo. Null where cleanup could do damage. */
export async function studyBackground(
  image: RgbImage,
  meshes: readonly Point[][],
): Promise<Omit<Overlay, 'box'> | null> {
  const channels = channelsOf(image);
  const luma = lumaOf(channels);
  const all = meshes.map((mesh) => ({ ...regionsOf(mesh), glasses: findGlasses(luma, mesh) }));
  const largest = Math.max(...all.map(({ size }) => size));
  const faces = all.filter(({ size }) => size >= MIN_SHARE_OF_LARGEST * largest);
  const remove = await backgroundMask(image, channels, faces);
  if (!remove) return null;
  const longEdge = Math.max(image.width, image.height);
  const radius = clamp(SOFTNESS.ofFace * largest, SOFTNESS.least * longEdge, SOFTNESS.most * longEdge);

  // Pixels on the outline are partly the person's colour.
  const pure = rampPlane(remove, PURE_LIMITS);
  const add = blurWithin(channels, pure, radius);
  const wide = blurWithin(channels, pure, radius * EVENING.radius);
  const grey = lumaOf(add).data;
  add.forEach(({ data }, channel) => {
    const average = wide[channel]!.data;
    for (let at = 0; at < data.length; at++) {
      const soft = data[at]!;
      data[at] =
        (soft + EVENING.pull * (average[at]! - soft) + EVENING.greying * (grey[at]! - soft)) * remove.data[at]!;
    }
  });
  return { add, remove };
}
