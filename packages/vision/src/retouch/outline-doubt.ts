import { blur } from './blur';
import type { Opinions } from './people';
import { emptyPlane, lumaOf, ramp, subtract, type Channels, type Plane } from './plane';

// Radii are shares of the photo's long edge.
/** This near to the outline, the model is unsure even when it is right. */
const OUTLINE_BAND = 0.007;
/** A mistake of this size is plain to see. */
const BLEMISH = 0.015;
const DETAIL_RADIUS = 0.01;
/** Where the photo is plainer than this, in levels, blurring the wrong side would not show. */
const VISIBLE_DETAIL = [1.5, 6] as const;
/** The model's belief at which something may be part of a sitter, another person, or mere backdrop. */
const BELIEF = { limb: [0.08, 0.4], stranger: [0.6, 0.9], backdrop: [0.8, 0.45] } as const;
/** On the outline once it is blurred by that band. */
const SIDES = { outside: [0.15, 0.03], inside: [0.5, 0.8] } as const;

/** How much the worst place depends on a guess, from 0 to 1: something that may be a person is left out, or the reverse. */
export function outlineDoubt(channels: Channels, { mean, highest }: Opinions, person: Plane, attached: Plane): number {
  const longEdge = Math.max(mean.width, mean.height);
  const luma = lumaOf(channels);
  const detail = subtract(luma, blur(luma, DETAIL_RADIUS * longEdge));
  for (let at = 0; at < detail.data.length; at++) detail.data[at] = Math.abs(detail.data[at]!);
  const busy = blur(detail, OUTLINE_BAND * longEdge).data;
  const inside = blur(person, OUTLINE_BAND * longEdge).data;

  const doubt = emptyPlane(mean);
  for (let at = 0; at < inside.length; at++) {
    const belief = mean.data[at]!;
    const mayBePerson = attached.data[at]
      ? ramp((belief + highest.data[at]!) / 2, ...BELIEF.limb)
      : ramp(belief, ...BELIEF.stranger);
    const leftOut = ramp(inside[at]!, ...SIDES.outside) * mayBePerson;
    const takenIn = ramp(inside[at]!, ...SIDES.inside) * ramp(belief, ...BELIEF.backdrop);
    doubt.data[at] = (leftOut + takenIn) * ramp(busy[at]!, ...VISIBLE_DETAIL);
  }
  return blur(doubt, BLEMISH * longEdge).data.reduce((most, value) => Math.max(most, value), 0);
}
