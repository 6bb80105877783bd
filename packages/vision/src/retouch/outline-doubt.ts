import { blur } from './blur';
import { reachable } from './components';
import { findPeople } from './people';
import { brighter, channelsOf, lumaOf, medianIn, ramp, rampPlane, subtract, type Plane } from './plane';
import { polygonMask } from './polygon';
import type { Scene } from './scene';

// Radii are shares of the photo's long edge.
/** This near to the outline, the two models differ even when both are right. */
const OUTLINE_BAND = 0.007;
/** A mistake of this size is plain to see. */
const BLEMISH = 0.025;
const DETAIL_RADIUS = 0.006;
/** Where the photo is plainer than this, in levels, blurring the wrong side would not show. */
const VISIBLE_DETAIL = [1, 4] as const;
const PERSON = [0.4, 0.8] as const;
const LIKELY = 0.5;
/** On the outline once it is blurred by that band. */
const OUTSIDE = [0.5, 0.15] as const;
/** Between these, the matte has not made up its mind. */
const UNDECIDED = { from: [0.05, 0.2], to: [0.85, 0.6] } as const;
/** The most of any one blemish that may be undecided. What is left out of the matte counts for more. */
const MAX_DOUBT = 0.95;
const LEFT_OUT_WEIGHT = 1.2;
const MIN_ON_FACE = 0.9;

function visibleDetail({ image, longEdge }: Scene): Plane {
  const luma = lumaOf(channelsOf(image));
  const detail = subtract(luma, blur(luma, DETAIL_RADIUS * longEdge));
  return rampPlane(blur({ ...detail, data: detail.data.map(Math.abs) }, OUTLINE_BAND * longEdge), VISIBLE_DETAIL);
}

/** False where the matte misses a sitter, wavers over something, or leaves out what a second model takes for a body. */
export async function isOutlineSure(scene: Scene): Promise<boolean> {
  const { image, longEdge, sitters, subject } = scene;
  if (sitters.some(({ oval }) => medianIn(subject, polygonMask(image, [oval])) < MIN_ON_FACE)) return false;

  const people = await findPeople(image, sitters);
  const attached = reachable(brighter(people, subject), LIKELY, rampPlane(subject, [LIKELY, 1])).data;
  const outside = rampPlane(blur(subject, OUTLINE_BAND * longEdge), OUTSIDE).data;
  const visible = visibleDetail(scene).data;
  const doubt = subject.data.map((matte, at) => {
    const leftOut = attached[at]! * outside[at]! * ramp(people.data[at]!, ...PERSON);
    return visible[at]! * (LEFT_OUT_WEIGHT * leftOut + ramp(matte, ...UNDECIDED.from) * ramp(matte, ...UNDECIDED.to));
  });
  return blur({ ...subject, data: doubt }, BLEMISH * longEdge).data.every((value) => value <= MAX_DOUBT);
}
