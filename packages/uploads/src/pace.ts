import type { Clock } from '@gallery/contract/clock';

const KIB = 1024;
const MIN_PIECE = 256 * KIB;
const FIRST_PIECE = 2048 * KIB;
const MAX_PIECE = 32 * 1024 * KIB;
/** A dropped link wastes about this much work. */
const PIECE_MS = 10_000;
const MAX_GROWTH = 8;
/** Of time spent sending, so that the rate outlasts a drop or a pause as it was. */
const RATE_WINDOW_MS = 30_000;
/** A gap this short between two pieces is the next file's preparation, and a longer one is a break. */
const BREAK_MS = 2000;

/** Measures the link: pieces are small on one bar of signal, and a whole file on a fast network. */
export class Pace {
  pieceBytes = FIRST_PIECE;
  private ceiling = MAX_PIECE;
  private readonly samples: { ms: number; bytes: number }[] = [];
  private readonly total = { ms: 0, bytes: 0 };
  private confirmedAt = -Infinity;

  constructor(private readonly clock: Clock) {}

  confirmed(bytes: number, tookMs: number): void {
    this.measure(bytes, tookMs);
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

  /** Over all running uploads; 0 until a piece has arrived. */
  bytesPerSecond(): number {
    return (this.total.bytes * 1000) / Math.max(this.total.ms, 1);
  }

  /** Only confirmed pieces count: progress leaps while a socket's buffer fills, and is void after a drop. */
  private measure(bytes: number, tookMs: number): void {
    const { samples, total } = this;
    const sinceLast = this.clock.now() - this.confirmedAt;
    const ms = sinceLast >= 0 && sinceLast <= tookMs + BREAK_MS ? sinceLast : tookMs;
    this.confirmedAt = this.clock.now();
    samples.push({ ms, bytes });
    total.ms += ms;
    total.bytes += bytes;
    while (total.ms - samples[0]!.ms >= RATE_WINDOW_MS) {
      const oldest = samples.shift()!;
      total.ms -= oldest.ms;
      total.bytes -= oldest.bytes;
    }
  }

  private resize(bytes: number): void {
    this.pieceBytes = Math.round(Math.max(MIN_PIECE, Math.min(this.ceiling, bytes)));
  }
}
