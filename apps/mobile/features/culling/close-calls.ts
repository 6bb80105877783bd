import { CULL_THRESHOLDS, type Photo, type Sensitivity } from '@gallery/contract';

/** Wide enough to take in, on Medium, the plain faults that were left to High out of doubt. */
const MARGIN = 0.15;

/** Whether culling came near to the other verdict. What the photographer has decided is no longer a question. */
export function isCloseCall({ cullState, cullReason, cullScore, userOverride }: Photo, level: Sensitivity): boolean {
  if (userOverride || cullState === 'pending' || cullReason === 'duplicate') return false;
  return Math.abs(cullScore - CULL_THRESHOLDS[level]) < MARGIN;
}
