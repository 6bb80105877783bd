import { CULL_THRESHOLDS, type Sensitivity } from '@gallery/contract/rules';

/** The values of a measure at which each sensitivity starts to reject. They may rise or fall. */
export type Scale = Record<Sensitivity, number>;

/** The most that a doubtful fault can score: High rejects it and Medium does not. */
export const ONLY_HIGH = (CULL_THRESHOLDS.high + CULL_THRESHOLDS.medium) / 2;

/**
 * Turns a measure into badness from 0 to 1. The ends flatten without ever clamping,
 * so that two good frames of a burst, or two bad scores of a photo, can still be ranked.
 */
export function badness(value: number, scale: Scale): number {
  const { high, medium, low } = CULL_THRESHOLDS;
  const worse = (value - scale.medium) / (scale.low - scale.medium);
  if (worse >= 0) return worse <= 1 ? medium + worse * (low - medium) : 1 - (1 - low) / worse;
  const better = (value - scale.medium) / (scale.high - scale.medium);
  return better <= 1 ? medium - better * (medium - high) : high * Math.exp(1 - better);
}

/** Fits the scores above `from` under `to`. Their order is kept, so that a burst still prefers the better frame. */
export function squeezed(score: number, from: number, to: number): number {
  return score <= from ? score : from + ((score - from) * (to - from)) / (1 - from);
}

export const leftToHigh = (score: number): number => squeezed(score, CULL_THRESHOLDS.high, ONLY_HIGH);
