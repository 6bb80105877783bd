import { centroid } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { blur, blurWithin } from './blur';
import { boundsIn } from './crop';
import type { FaceRegions } from './face-regions';
import type { Overlay } from './overlay';
import { findPeople } from './people';
import { channelsOf, emptyPlane, lumaOf, mapChannels, planeOf, ramp, type Channels, type Plane } from './plane';
import { fillPolygon } from './polygon';

/** The blur's radius as a share of the largest face's width, within shares of the photo's long edge. */
const SOFTNESS = { ofFace: 0.07, least: 0.004, most: 0.016 };
/** Evening draws each part towards the average of a far wider area, and a little towards grey. */
const EVENING = { radius: 5, pull: 0.3, greying: 0.12 };
/** How far the model's outline may be from the real one, as a share of the photo's long edge. */
const OUTLINE_DOUBT = 0.005;
/** The distance in RGB between a person and what is behind: too close to tell apart, and plain. */
const CONTRAST_LIMITS = [20, 60] as const;
const FACE_MARGIN_PX = 1.5;
const OUTLINE_FEATHER_PX = 0.7;
/** Where a standing person's legs are, in face widths from the middle of the face. */
const LEGS = { top: 4, bottom: 11.5, halfWidth: 1.4, feather: 0.6 };

/**
 * The model's outline is coarse. Near it, a pixel belongs to the person as far as its colour lies towards the person's
 * and away from the background's, which keeps loose hair and leaves no sharp rim of background.
 */
function refineOutline(channels: Channels, people: Plane, doubt: number): Plane {
  const rough = planeOf(people, (at) => ramp(people.data[at]!, 0.2, 0.6));
  const spread = blur(rough, doubt).data;
  const inside = planeOf(people, (at) => ramp(spread[at]!, 0.6, 0.9));
  const outside = planeOf(people, (at) => ramp(spread[at]!, 0.2, 0.03));
  const [front, back] = [blurWithin(channels, inside, 2 * doubt), blurWithin(channels, outside, 2 * doubt)];
  return planeOf(people, (at) => {
    const [least, most] = [inside.data[at]!, 1 - outside.data[at]!];
    if (least === most) return least;
    let along = 0;
    let gap = Number.EPSILON;
    for (let channel = 0; channel < channels.length; channel++) {
      const behind = back[channel]!.data[at]!;
      const difference = front[channel]!.data[at]! - behind;
      along += (channels[channel]!.data[at]! - behind) * difference;
      gap += difference * difference;
    }
    const trust = ramp(Math.sqrt(gap), CONTRAST_LIMITS[0], CONTRAST_LIMITS[1]);
    const person = trust * ramp(along / gap, 0.05, 0.6) + (1 - trust) * ramp(spread[at]!, 0.15, 0.6);
    return Math.min(most, Math.max(least, person));
  });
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
  const ovals = emptyPlane(people);
  for (const { oval } of faces) fillPolygon(ovals, oval, 1);
  const nearFace = blur(ovals, FACE_MARGIN_PX).data;
  const withFaces = planeOf(people, (at) => Math.max(people.data[at]!, ovals.data[at]!));
  const person = blur(
    refineOutline(channels, withFaces, OUTLINE_DOUBT * Math.max(people.width, people.height)),
    OUTLINE_FEATHER_PX,
  );
  const background = planeOf(people, (at) => ramp(person.data[at]!, 0.9, 0) * ramp(nearFace[at]!, 0.15, 0));
  for (const face of faces) spareLegs(background, face);
  return background;
}

/** `faces` are in the pixels of `image`, a reduced copy of the whole photo. */
export async function studyBackground(image: RgbImage, faces: readonly FaceRegions[]): Promise<Omit<Overlay, 'box'>> {
  const channels = channelsOf(image);
  const remove = backgroundMask(channels, await findPeople(image, faces), faces);
  const longEdge = Math.max(image.width, image.height);
  const wanted = SOFTNESS.ofFace * Math.max(...faces.map(({ size }) => size));
  const radius = Math.min(SOFTNESS.most * longEdge, Math.max(SOFTNESS.least * longEdge, wanted));

  const pure = planeOf(remove, (at) => remove.data[at]! ** 4);
  const soft = blurWithin(channels, pure, radius);
  const wide = blurWithin(channels, pure, radius * EVENING.radius);
  const grey = lumaOf(soft).data;
  const add = mapChannels((channel) =>
    planeOf(remove, (at) => {
      const value = soft[channel].data[at]!;
      const evened = value + EVENING.pull * (wide[channel].data[at]! - value) + EVENING.greying * (grey[at]! - value);
      return evened * remove.data[at]!;
    }),
  );
  return { add, remove };
}
