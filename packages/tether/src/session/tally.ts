import { PAIR_WINDOW_MS, splitFileName } from '@gallery/contract/rules';
import type { CameraFile } from '../camera-link';

/** A longer jump is a new card or a reset of the numbering. */
const LONGEST_GAP = 1000;
const NAMES_SHOWN = 4;

/** Counts shots, not files, and names those whose numbers were skipped over a drop. */
export class Tally {
  shots = 0;
  /** File names without their extensions. */
  readonly missed = new Set<string>();
  private readonly timesByStem = new Map<string, number[]>();
  private last: { prefix: string; number: number } | null = null;

  /** `mayHaveMissed` is set once the link has dropped on a camera that cannot catch up. */
  add({ name, capturedAt }: Pick<CameraFile, 'name' | 'capturedAt'>, now: number, mayHaveMissed: boolean): void {
    const { stem } = splitFileName(name);
    const time = capturedAt ?? now;
    const times = this.timesByStem.get(stem) ?? [];
    if (times.some((other) => Math.abs(other - time) <= PAIR_WINDOW_MS)) return;
    this.timesByStem.set(stem, [...times.slice(-1), time]);
    this.shots++;
    this.followNumbering(stem, mayHaveMissed);
  }

  private followNumbering(stem: string, mayHaveMissed: boolean): void {
    const [, prefix, digits] = /^(\D*)(\d{1,9})$/.exec(stem) ?? [];
    if (this.missed.delete(stem) || prefix === undefined || digits === undefined) return;
    const number = Number(digits);
    const last = this.last?.prefix === prefix ? this.last.number : null;
    if (last !== null && number < last && last - number <= LONGEST_GAP) return;
    if (last !== null && mayHaveMissed && number - last <= LONGEST_GAP) {
      for (let skipped = last + 1; skipped < number; skipped++) {
        const name = prefix + String(skipped).padStart(digits.length, '0');
        if (!this.timesByStem.has(name)) this.missed.add(name);
      }
    }
    this.last = { prefix, number };
  }

  describeMissed(): string {
    const names = [...this.missed];
    if (names.length === 0) return '';
    if (names.length <= NAMES_SHOWN) return ` Missing: ${names.join(', ')}.`;
    return ` Missing: ${names.length} shots from ${names[0]} to ${names[names.length - 1]}.`;
  }
}
