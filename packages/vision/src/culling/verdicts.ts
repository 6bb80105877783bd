import type { Scores } from '@gallery/contract';
import { CULL_THRESHOLDS, type CullReason, SENSITIVITIES, type Sensitivity } from '@gallery/contract/rules';
import { focusScore, isPlainlySofter } from './focus';

export interface Verdict {
  cullState: 'kept' | 'rejected';
  cullReason: CullReason | null;
  cullScore: number;
}

/** A frame that is not deleted and has been through culling. */
export interface Contender {
  id: string;
  scores: Scores;
  sensitivity: Sensitivity;
  override: Verdict['cullState'] | null;
  /** The photographer chose this frame to stand for its burst. */
  picked: boolean;
  /** The width of the sharpest main face's eye edges at 100%, once that is known. */
  softness?: number | null;
}

const FAULTS = ['blur', 'exposure', 'blink'] as const;
const BLINK_WEIGHT = 4;
/** Light barely changes within a burst, and is the one flaw that editing can mend. */
const EXPOSURE_WEIGHT = 0.25;

export function judgeScores(scores: Scores, sensitivity: Sensitivity): Verdict {
  const worst = FAULTS.reduce((a, b) => (scores[b] > scores[a] ? b : a));
  const cullScore = scores[worst];
  return cullScore > CULL_THRESHOLDS[sensitivity]
    ? { cullState: 'rejected', cullReason: worst, cullScore }
    : { cullState: 'kept', cullReason: null, cullScore };
}

function withFocus({ scores, softness }: Contender): Scores {
  return softness ? { ...scores, blur: Math.max(scores.blur, focusScore(softness)) } : scores;
}

const passes = (frame: Contender, level: Sensitivity): boolean =>
  judgeScores(withFocus(frame), level).cullState === 'kept';
const levelsFailed = (frame: Contender): number => SENSITIVITIES.filter((level) => !passes(frame, level)).length;

/** Any gain in sharpness is real, while low blink and exposure scores differ only by the noise of their measures. */
function flaws({ scores: { blink, blur, exposure } }: Contender): number {
  return Math.sqrt(blur) + BLINK_WEIGHT * blink ** 3 + EXPOSURE_WEIGHT * exposure ** 3;
}

/**
 * Frames that pass a stricter level come first. The same frame then wins at every level that it passes,
 * so raising the sensitivity never brings back a frame that a lower one rejected.
 */
function bestOf(frames: Contender[]): Contender | undefined {
  const passing = frames.filter((frame) => frame.override !== 'rejected' && passes(frame, frame.sensitivity));
  const fewest = Math.min(...passing.map(levelsFailed));
  const leading = passing.filter((frame) => levelsFailed(frame) === fewest);
  const sharpest = Math.min(...leading.map(({ softness }) => softness ?? Infinity));
  const inFocus = leading.filter(({ softness }) => !softness || !isPlainlySofter(softness, sharpest));
  return inFocus.sort((a, b) => flaws(a) - flaws(b))[0];
}

/**
 * Focus is measured one frame at a time, and decides only between frames that have it. Otherwise each frame of a soft
 * burst would win until its own turn came, and guests would be given them all.
 */
function winnerOf(frames: Contender[]): Contender | undefined {
  const pick = frames.find(({ picked, override }) => picked && override === 'kept');
  const favourite = bestOf(frames.map((frame) => ({ ...frame, softness: null })));
  const measured = frames.filter(({ softness }) => softness);
  return pick ?? (measured.some(({ id }) => id === favourite?.id) ? bestOf(measured) : favourite);
}

/**
 * The verdicts of one burst's frames in capture order, or of a lone photo, leaving out those with an override.
 * Each comes with the scores that it rests on. Keeping an extra frame by override does not cost the best frame its place.
 */
export function decideBurst(frames: Contender[]): Map<string, Verdict & { scores: Scores }> {
  const winner = winnerOf(frames);
  const verdicts = new Map<string, Verdict & { scores: Scores }>();
  for (const frame of frames) {
    if (frame.override) continue;
    const scores = withFocus(frame);
    const alone = { ...judgeScores(scores, frame.sensitivity), scores };
    const isDuplicate = alone.cullState === 'kept' && frame.id !== winner?.id;
    verdicts.set(frame.id, isDuplicate ? { ...alone, cullState: 'rejected', cullReason: 'duplicate' } : alone);
  }
  return verdicts;
}
