import { clamp } from '../clamp';
import { centroid } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { blur, blurWithin } from './blur';
import { boundsIn } from './crop';
import type { FaceRegions } from './face-regions';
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
const BELIEF_LIMITS = [0.2, 0.6] as const;
/** On the model's outline once it is blurred by that doubt. */
const SPREAD = { surelyPerson: [0.6, 0.9], likelyPerson: [0.15, 0.6], surelyBackground: [0.2, 0.03] } as const;
/** The person's share of a pixel's colour. */
const MIX_LIMITS = [0.05, 0.6] as const;
const PURE_LIMITS = [0.7, 1] as const;
const OUTLINE_FEATHER = { radiusPx: 0.7, limits: [0.9, 0] } as const;
const FACE_MARGIN = { radiusPx: 1.5, limits: [0.15, 0] } as const;
/** Where a standing person's legs are, in face widths from the middle of the face. */
const LEGS = { top: 4, bottom: 11.5, halfWidth: 1.4, feather: 0.6 };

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

/** The model often misses legs. Sparing the place where they would be looks like sharp ground under the person. */
function spareLegs(background: Plane, { oval, size }: FaceRegions): void {
  const face = centroid(oval);
  const reach = (LEGS.halfWidth + LEGS.feather) * size;
  const box = boundsIn(background, [
    { x: face.x - reach, y: face.y + (LEGS.top - LEGS.feather) * size },
    { x: face.x + reach, y: face.y + (LEGS.bottom + LEGS.feather) * size },
  ]);
  for (let y = box.y; y < box.y + box.height; y++) {
    const down = (y - face.y) / size;
    for (let x = box.x; x < box.x + box.width; x++) {
      const outside = Math.max(Math.abs(x - face.x) / size - LEGS.halfWidth, LEGS.top - down, down - LEGS.bottom);
      background.data[y * background.width + x]! *= ramp(outside, -LEGS.feather, LEGS.feather);
    }
  }
}

/** 1 on the background, and exactly 0 on every face, whatever the model thinks of it. */
function backgroundMask(channels: Channels, people: Plane, faces: readonly FaceRegions[]): Plane {
  const ovals = polygonMask(
    people,
    faces.map(({ oval }) => oval),
  );
  const person = refineOutline(
    channels,
    brighter(people, ovals),
    OUTLINE_DOUBT * Math.max(people.width, people.height),
  );
  const background = multiply(
    rampPlane(blur(person, OUTLINE_FEATHER.radiusPx), OUTLINE_FEATHER.limits),
    rampPlane(blur(ovals, FACE_MARGIN.radiusPx), FACE_MARGIN.limits),
  );
  for (const face of faces) spareLegs(background, face);
  return background;
}

/** `faces` are in the pixels of `image`, a reduced copy of the whole photo. */
export async function studyBackground(image: RgbImage, faces: readonly FaceRegions[]): Promise<Omit<Overlay, 'box'>> {
  const channels = channelsOf(image);
  const remove = backgroundMask(channels, await findPeople(image, faces), faces);
  const longEdge = Math.max(image.width, image.height);
  const wanted = SOFTNESS.ofFace * Math.max(...faces.map(({ size }) => size));
  const radius = clamp(wanted, SOFTNESS.least * longEdge, SOFTNESS.most * longEdge);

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
