import type { JudgedFace } from '@gallery/contract';
import { CULL_THRESHOLDS } from '@gallery/contract/rules';
import type { Face } from '../faces/find-faces';
import { distance } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { eyeSpan, measureOpenness, wearsSunglasses } from './eyes';
import type { Cast, MainFace } from './main-faces';
import { mouthOf } from './mouth';
import { badness, ONLY_HIGH, type Scale, squeezed } from './scale';

const OPENNESS: Scale = { high: 0.158, medium: 0.13, low: 0.05 };
/** Each face is one more chance of a false alarm, so every doubling of the faces asks this much more of a blink. */
const CROWD_MARGIN = 0.012;

/** Below this many pixels from corner to corner, the lids are less than a pixel apart. */
const MIN_EYE_SPAN = 20;
/** Below this many, a distant squint cannot be told from a blink. */
const SURE_EYE_SPAN = 36;
/** Turned this far, a face is not posing for the lens, and the mesh model only guesses at its far eye. */
const PROFILE_DEGREES = 35;
const BOWED_DEGREES = 29;
/** A head that is both lowered and turned by this much looks at something. In company, less is proof enough. */
const ASIDE_DEGREES = { alone: 20, inCompany: 14 };
/** One in ten, or fewer. */
const GROUP_SHARE = 0.1;

// In eye spans. A posed smile parts the lips less, and a blink in one is a blink.
const LAUGH = { gap: 0.2, width: 0.64 };
const SHOUT_GAP = 0.3;
/** Lips this near to another face touch it. */
const KISS_REACH = 0.25;

export type EyeReading = Pick<JudgedFace, 'eyes' | 'allowance'> & { score: number };

function isLaughing({ mesh }: Face): boolean {
  const { gap, width } = mouthOf(mesh);
  return gap > SHOUT_GAP || (gap > LAUGH.gap && width > LAUGH.width);
}

function kisses({ mesh, box }: Face, other: Face): boolean {
  const lips = mouthOf(mesh).centre;
  return other.mesh.some((point) => distance(point, lips) < KISS_REACH * box.width);
}

function allowanceFor(face: Face, others: Face[]): EyeReading['allowance'] {
  if (others.some((other) => kisses(face, other) || kisses(other, face))) return 'kiss';
  if (isLaughing(face)) return 'laugh';
  const { pitch, yaw } = face.pose;
  const aside = others.length > 0 ? ASIDE_DEGREES.inCompany : ASIDE_DEGREES.alone;
  return pitch > BOWED_DEGREES || Math.min(pitch, Math.abs(yaw)) > aside ? 'glance' : null;
}

const excused = (score: number): number => squeezed(score, CULL_THRESHOLDS.high, ONLY_HIGH);

async function readFace(image: RgbImage, member: MainFace, cast: Cast, photoBlur: number): Promise<EyeReading> {
  const { face, blur, isDistant } = member;
  if (eyeSpan(face.mesh) < MIN_EYE_SPAN || wearsSunglasses(image, face)) {
    return { score: 0, eyes: 'unclear', allowance: null };
  }
  const openness = await measureOpenness(image, face, CROWD_MARGIN * Math.log2(cast.main.length));
  const score = badness(openness, OPENNESS);
  // Blur smears open eyes shut, so it must not be outscored by the blink that it may have caused.
  const isSmeared = blur > CULL_THRESHOLDS.medium;
  if (score <= CULL_THRESHOLDS.high) return { score, eyes: isSmeared ? 'unclear' : 'open', allowance: null };

  const allowance = allowanceFor(
    face,
    cast.everyone.filter((other) => other !== face),
  );
  if (allowance) return { score: excused(score), eyes: 'closed', allowance };
  const isDoubtful = Math.abs(face.pose.yaw) > PROFILE_DEGREES || (isDistant && eyeSpan(face.mesh) < SURE_EYE_SPAN);
  if (isDoubtful) return { score: excused(score), eyes: 'unclear', allowance };
  if (isSmeared) return { score: Math.min(score, photoBlur), eyes: 'unclear', allowance };
  return { score, eyes: 'closed', allowance };
}

/** One reading for each main face. The photo's blink score is the worst of them. */
export async function readEyes(image: RgbImage, cast: Cast, photoBlur: number): Promise<EyeReading[]> {
  const readings: EyeReading[] = [];
  for (const member of cast.main) readings.push(await readFace(image, member, cast, photoBlur));
  const isBlink = ({ score }: EyeReading): boolean => score > CULL_THRESHOLDS.medium;
  if (readings.filter(isBlink).length > GROUP_SHARE * cast.groupSize) return readings;
  return readings.map((reading) =>
    isBlink(reading) ? { ...reading, score: excused(reading.score), allowance: 'group' } : reading,
  );
}
