import { PAIR_WINDOW_MS, splitFileName } from '@gallery/contract/rules';
import type { CameraFile } from '../camera-link';

/** Counts shots, not files. */
export class Tally {
  private readonly timesByStem = new Map<string, number[]>();

  constructor(public shots = 0) {}

  add({ name, capturedAt }: Pick<CameraFile, 'name' | 'capturedAt'>, now: number): void {
    const { stem } = splitFileName(name);
    const time = capturedAt ?? now;
    const times = this.timesByStem.get(stem) ?? [];
    if (times.some((other) => Math.abs(other - time) <= PAIR_WINDOW_MS)) return;
    this.timesByStem.set(stem, [...times.slice(-1), time]);
    this.shots++;
  }
}
