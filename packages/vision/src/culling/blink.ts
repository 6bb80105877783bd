import type { JudgedFace } from '@gallery/contract';
import { CULL_THRESHOLDS } from '@gallery/contract/rules';
import { clamp } from '../clamp';
import type { Face } from '../faces/find-faces';
import { distance } from '../faces/geometry';
import type { RgbImage } from '../image/rgb-image';
import { eyeSpan, measureOpenness, wearsSunglasses } from './eyes';
import type { Cast, MainFace } from './main-faces';
import { mouthOf } from './mouth';
import { badness, leftToHigh, type Scale } from './scale';

const OPENNESS: Scale = { high: 0.158, medium: 0.118, low: 0.05 };
/** Each face is one more chance of a false alarm, so every doubling of the faces asks this much more of a blink. */
const CROWD_MARGIN = 0.012;
/** A smile narrows the eyes, so each eye span between the lips asks this much more. */
const SMILE_MARGIN = 0.06;

/** Below this many pixels from corner to corner, the lids are less than a pixel apart. */
const MIN_EYE_SPAN = 20;
/** Below this many, a distant squint cannot be told from a blink. */
const SURE_EYE_SPAN = 36;
/** Between these shares of the long edge, a face goes from being part of a scene to being a close-up. */
const FACE_SIZES = { scene: 0.15, closeUp: 0.3 };
/**
 * Past these angles, in degrees, a head is busy with something other than the lens. Whoever sits for a close-up knows
 * of the camera, so more proof is asked there. `aside` is for a head that is both lowered and turned.
 */
const AWAY = {
  scene: { turned: 18, bowed: 16, aside: 12, tilted: 18 },
  closeUp: { turned: 35, bowed: 35, aside: 26, tilted: 28 },
};
/** In a scene, lids that leave more of a gap than this may be only lowered. */
const SURELY_SHUT = 0.68;
/** When most of the others look into the lens, the group is posing, which counts as half a close-up. */
const POSING = { share: 2 / 3, degrees: 21, nearness: 0.5 };
/** One in ten, or fewer. */
const GROUP_SHARE = 0.1;

// In eye spans. A posed smile parts the lips less, and a blink in one is a blink.
const LAUGH = { gap: 0.22, width: 0.64 };
const SHOUT_GAP = 0.3;
/** Lips this near to another face touch it. */
const KISS_REACH = 0.25;

export type EyeReading = Required<Pick<JudgedFace, 'eyes' | 'allowance' | 'closure' | 'blink'>>;

/** Null where the eyes cannot be seen. */
type Closures = Map<MainFace, number | null>;

function isLaughing({ mesh }: Face): boolean {
  const { gap, width } = mouthOf(mesh);
  return gap > SHOUT_GAP || (gap > LAUGH.gap && width > LAUGH.width);
}

function kisses({ mesh, box }: Face, other: Face): boolean {
  const lips = mouthOf(mesh).centre;
  return other.mesh.some((point) => distance(point, lips) < KISS_REACH * box.width);
}

function nearness(member: MainFace, closures: Closures): number {
  const others = [...closures].filter(([other]) => other !== member);
  const looking = others.filter(
    ([{ face }, closure]) =>
      closure !== null &&
      closure <= CULL_THRESHOLDS.high &&
      Math.max(Math.abs(face.pose.yaw), face.pose.pitch) < POSING.degrees,
  );
  const isPosing = others.length > 0 && looking.length >= POSING.share * others.length;
  return clamp(
    (member.size - FACE_SIZES.scene) / (FACE_SIZES.closeUp - FACE_SIZES.scene),
    isPosing ? POSING.nearness : 0,
    1,
  );
}

function allowanceFor(member: MainFace, closures: Closures, everyone: Face[]): EyeReading['allowance'] {
  const { face } = member;
  if (everyone.some((other) => other !== face && (kisses(face, other) || kisses(other, face)))) return 'kiss';
  if (isLaughing(face)) return 'laugh';
  const near = nearness(member, closures);
  const limit = (angle: keyof typeof AWAY.scene): number => (1 - near) * AWAY.scene[angle] + near * AWAY.closeUp[angle];
  const { pitch, yaw, roll } = face.pose;
  const isAway =
    Math.abs(yaw) > limit('turned') || pitch > limit('bowed') || Math.min(pitch, Math.abs(yaw)) > limit('aside');
  if (isAway || (near === 0 && closures.get(member)! < SURELY_SHUT)) return 'glance';
  // A photo that lies on its side tilts nobody's head.
  return Math.abs(roll - 90 * Math.round(roll / 90)) > limit('tilted') ? 'pose' : null;
}

async function measureClosure(image: RgbImage, { face, isTurned }: MainFace, cast: Cast): Promise<number | null> {
  if (isTurned || eyeSpan(face.mesh) < MIN_EYE_SPAN || wearsSunglasses(image, face)) return null;
  const margin =
    CROWD_MARGIN * Math.log2(cast.main.length) + SMILE_MARGIN * Math.min(mouthOf(face.mesh).gap, SHOUT_GAP);
  return badness(await measureOpenness(image, face, margin), OPENNESS);
}

function readFace(member: MainFace, closures: Closures, cast: Cast, photoBlur: number): EyeReading {
  const { face, blur, isDistant } = member;
  const closure = closures.get(member) ?? null;
  if (closure === null) return { closure, blink: 0, eyes: 'unclear', allowance: null };
  const plain = { closure, blink: closure, allowance: null };
  // Blur smears open eyes shut, so it must not be outscored by the blink that it may have caused.
  const isSmeared = blur > CULL_THRESHOLDS.medium;
  if (closure <= CULL_THRESHOLDS.high) return { ...plain, eyes: isSmeared ? 'unclear' : 'open' };

  const isDoubtful = Math.abs(face.pose.yaw) > AWAY.closeUp.turned || (isDistant && eyeSpan(face.mesh) < SURE_EYE_SPAN);
  if (isDoubtful) return { ...plain, blink: leftToHigh(closure), eyes: 'unclear' };
  const allowance = allowanceFor(member, closures, cast.everyone);
  if (allowance) return { closure, blink: leftToHigh(closure), eyes: 'closed', allowance };
  return isSmeared ? { ...plain, blink: Math.min(closure, photoBlur), eyes: 'unclear' } : { ...plain, eyes: 'closed' };
}

function sharedAllowance(readings: EyeReading[], cast: Cast): EyeReading['allowance'] {
  // Two people do not blink at once.
  if (readings.length > 1 && readings.every(({ closure }) => (closure ?? 0) > CULL_THRESHOLDS.medium)) return 'pose';
  const blinks = readings.filter(({ blink }) => blink > CULL_THRESHOLDS.medium).length;
  return blinks <= GROUP_SHARE * cast.groupSize ? 'group' : null;
}

/** One reading for each main face. The photo's blink score is the worst of them. */
export async function readEyes(image: RgbImage, cast: Cast, photoBlur: number): Promise<EyeReading[]> {
  const closures: Closures = new Map();
  for (const member of cast.main) closures.set(member, await measureClosure(image, member, cast));
  const readings = cast.main.map((member) => readFace(member, closures, cast, photoBlur));
  const allowance = sharedAllowance(readings, cast);
  return readings.map((reading) =>
    allowance && reading.blink > CULL_THRESHOLDS.medium
      ? { ...reading, blink: leftToHigh(reading.blink), allowance }
      : reading,
  );
}
