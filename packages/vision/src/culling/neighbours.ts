import type { JudgedFace, Scores } from '@gallery/contract';
import { CULL_THRESHOLDS } from '@gallery/contract/rules';
import { leftToHigh } from './scale';

/** No blink lasts this long. */
const HELD_MS = 400;

export type Lids = Pick<JudgedFace, 'closure' | 'blink' | 'allowance'>;

export interface Witness {
  time: number;
  scores: Scores;
  /** Null for a frame that was analysed without them. */
  lids: Lids[] | null;
}

/** From left to right, which is how one person is followed through a burst. */
export function lidsOf(faces: JudgedFace[]): Lids[] | null {
  if (faces.length === 0 || faces.some(({ blink }) => blink === undefined)) return null;
  return [...faces]
    .sort((a, b) => a.box.x - b.box.x)
    .map(({ closure, blink, allowance }) => ({ closure, blink, allowance }));
}

function blinkAmong({ closure, blink = 0, allowance }: Lids, others: { apart: number; closure: number }[]): number {
  if (!closure || closure <= CULL_THRESHOLDS.medium) return blink;
  if (others.some((other) => other.closure <= CULL_THRESHOLDS.high)) return allowance === 'glance' ? closure : blink;
  return others.some(({ apart }) => apart >= HELD_MS) ? Math.min(blink, leftToHigh(closure)) : blink;
}

/**
 * A blink lasts one frame. Eyes that stay closed throughout a burst are a pose, and those that passed for a glance
 * are a blink after all when another frame shows them open.
 */
export function scoresInBurst(frames: Witness[]): Scores[] {
  return frames.map((frame) => {
    const { time, scores, lids } = frame;
    if (!lids || scores.blink <= CULL_THRESHOLDS.high) return scores;
    const others = frames.filter((other) => other !== frame && other.lids?.length === lids.length);
    const blinks = lids.map((own, place) =>
      blinkAmong(
        own,
        others.flatMap((other) => {
          const closure = other.lids![place]!.closure;
          return typeof closure === 'number' ? [{ apart: Math.abs(other.time - time), closure }] : [];
        }),
      ),
    );
    return { ...scores, blink: Math.max(...blinks) };
  });
}
