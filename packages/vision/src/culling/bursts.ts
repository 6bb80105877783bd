import { BURST_WINDOW_MS } from '@gallery/contract/rules';
import { isNearIdentical } from './signature';

/**
 * Three seconds at 40 frames a second. It bounds the work when hundreds of imported photos carry the same time;
 * a faster camera's burst is split, which keeps one frame more.
 */
export const MAX_BURST_FRAMES = 120;

export interface Frame {
  id: string;
  time: number;
  signature: Uint8Array;
  /** The first frame of its burst, which for a lone photo is itself. */
  leadId: string;
}

/** Whether the frame at `later` is close enough in time and order to join a burst that starts at `earlier`. */
function withinReach(frames: Frame[], earlier: number, later: number): boolean {
  return later - earlier < MAX_BURST_FRAMES && frames[later]!.time - frames[earlier]!.time <= BURST_WINDOW_MS;
}

/**
 * Puts one camera's frames, in capture order, into bursts. Those before `start` keep the burst that they have.
 * A frame is compared with a burst's first frame, so a slow pan cannot chain different scenes together.
 */
export function groupBursts(frames: Frame[], start = 0): Frame[] {
  const grouped = frames.slice(0, start);
  for (let index = start; index < frames.length; index++) {
    const frame = frames[index]!;
    let leadId = frame.id;
    for (let earlier = index - 1; earlier >= 0 && withinReach(frames, earlier, index); earlier--) {
      const candidate = grouped[earlier]!;
      if (candidate.leadId === candidate.id && isNearIdentical(candidate.signature, frame.signature)) {
        leadId = candidate.id;
        break;
      }
    }
    grouped.push({ ...frame, leadId });
  }
  return grouped;
}
