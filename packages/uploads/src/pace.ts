import type { Clock } from './types';

const KIB = 1024;
const MIN_PIECE = 256 * KIB;
const FIRST_PIECE = 2048 * KIB;
const MAX_PIECE = 32 * 1024 * KIB;
/** A dropped link wastes about this much work. */
const PIECE_MS = 10_000;
const MAX_GROWTH = 8;
const RATE_WINDOW_MS = 15_000;
const SAMPLE_MS = 500;

/** Measures the link: pieces are small on one bar of signal, and a whole file on a fast network. */
export class Pace {
  pieceBytes = FIRST_PIECE;
  private ceiling = MAX_PIECE;
  private samples: { at: number; bytes: number }[] = [];

  constructor(private readonly clock: Clock) {}

  confirmed(bytes: number, tookMs: number): void {
    const fitting = (bytes / Math.max(tookMs, 1)) * PIECE_MS;
    // The short last piece of a file takes mostly latency, and says little about the link.
    if (fitting < this.pieceBytes && tookMs < PIECE_MS) return;
    this.resize(Math.min(fitting, this.pieceBytes * MAX_GROWTH));
  }

  dropped(): void {
    this.resize(this.pieceBytes / 2);
  }

  stayBelow(bytes: number): void {
    this.ceiling = Math.min(this.ceiling, bytes / 2);
    this.resize(this.pieceBytes);
  }

  moved(bytes: number): void {
    const now = this.clock.now();
    const last = this.samples.at(-1);
    if (last && now - last.at < SAMPLE_MS) last.bytes += bytes;
    else this.samples = [...this.recent(), { at: now, bytes }];
  }

  /** Over all running uploads; 0 when nothing has moved lately. */
  bytesPerSecond(): number {
    const recent = this.recent();
    if (!recent[0]) return 0;
    const bytes = recent.reduce((sum, sample) => sum + sample.bytes, 0);
    return (bytes * 1000) / Math.max(this.clock.now() - recent[0].at, SAMPLE_MS);
  }

  private recent(): { at: number; bytes: number }[] {
    const since = this.clock.now() - RATE_WINDOW_MS;
    return this.samples.filter((sample) => sample.at > since);
  }

  private resize(bytes: number): void {
    this.pieceBytes = Math.round(Math.max(MIN_PIECE, Math.min(this.ceiling, bytes)));
  }
}
