import type { Clock } from '@gallery/contract/clock';
import { PARALLEL_UPLOADS } from '@gallery/contract/rules';

const KIB = 1024;
const MIN_PIECE = 64 * KIB;
const FIRST_PIECE = 128 * KIB;
const MAX_PIECE = 32 * 1024 * KIB;
const MAX_GROWTH = 8;
/**
 * How much of the link's time originals may take up in advance. Bytes that a socket has taken cannot be called back,
 * so this is how long a preview waits for them.
 */
const AHEAD_MS = { shooting: 500, resting: 2000 };
/** The link rests for a round trip after each piece of a lone file, and on average half of that piece has gone. */
const LONE_PIECE_WINDOWS = 1.8;
const SHOOTING_LASTS_MS = 5 * 60_000;
/** Of time spent sending, so that the rate outlasts a drop or a pause as it was. */
const RATE_WINDOW_MS = 20_000;
/** A shorter measurement is mostly latency. */
const KNOWN_AFTER_MS = 250;
const OVERDUE = { afterMs: 1500, times: 3 };

export interface Request {
  kind: 'preview' | 'original';
  id: string;
  bytes: number;
  overdueAt: number;
}

/** Measures the uplink, and says how much may be on its way at once. */
export class Link {
  private readonly requests = new Set<Request>();
  private samples: { ms: number; bytes: number }[] = [];
  private total = { ms: 0, bytes: 0 };
  /** The last confirmation, or the end of a rest. */
  private busySince = 0;
  private previewedAt = -Infinity;
  private roundTripMs = Infinity;
  private largestPiece = FIRST_PIECE;
  private ceiling = MAX_PIECE;

  constructor(private readonly clock: Clock) {}

  begin(kind: Request['kind'], id: string, bytes: number): Request {
    const now = this.clock.now();
    if (this.requests.size === 0) this.busySince = now;
    const expectedMs = ((this.bytesOnTheWay() + bytes) * 1000) / (this.bytesPerSecond() || Infinity);
    const request = { kind, id, bytes, overdueAt: now + Math.max(OVERDUE.afterMs, expectedMs * OVERDUE.times) };
    this.requests.add(request);
    return request;
  }

  /** Only confirmed bytes count: progress leaps while a socket's buffer fills, and is void after a drop. */
  end(request: Request, outcome: 'confirmed' | 'dropped' | 'stopped'): void {
    this.requests.delete(request);
    if (outcome === 'dropped') this.largestPiece = Math.min(this.largestPiece, request.bytes) / 2;
    if (outcome !== 'confirmed') return;
    this.largestPiece = Math.max(this.largestPiece, request.bytes * MAX_GROWTH);
    const { samples, total } = this;
    const ms = Math.max(0, this.clock.now() - this.busySince);
    this.busySince = this.clock.now();
    samples.push({ ms, bytes: request.bytes });
    total.ms += ms;
    total.bytes += request.bytes;
    while (total.ms - samples[0]!.ms >= RATE_WINDOW_MS) {
      const oldest = samples.shift()!;
      total.ms -= oldest.ms;
      total.bytes -= oldest.bytes;
    }
  }

  answeredIn(ms: number): void {
    this.roundTripMs = Math.min(this.roundTripMs, Math.max(0, ms));
  }

  expectPreviews(): void {
    this.previewedAt = this.clock.now();
  }

  /** For a link that has turned out far slower than it was. */
  measureAfresh(): void {
    this.samples = [];
    this.total = { ms: 0, bytes: 0 };
    this.roundTripMs = Infinity;
    this.largestPiece = FIRST_PIECE;
  }

  stayBelow(bytes: number): void {
    this.ceiling = Math.min(this.ceiling, bytes / 2);
  }

  /** Over all running uploads; 0 until something has arrived. */
  bytesPerSecond(): number {
    return (this.total.bytes * 1000) / Math.max(this.total.ms, 1);
  }

  /** How long so many bytes would take, allowing for what has not arrived although it should have. 0 if unknown. */
  msFor(bytes: number): number {
    const silentMs = this.requests.size > 0 ? this.clock.now() - this.busySince : 0;
    if (this.total.ms + silentMs < KNOWN_AFTER_MS) return 0;
    return bytes * Math.max(this.total.ms / (this.total.bytes || Infinity), silentMs / (this.bytesOnTheWay() || 1));
  }

  /** For one of so many files that share the link. */
  pieceBytes(files: number): number {
    const windows = files === 1 ? LONE_PIECE_WINDOWS : 1 / Math.min(files, PARALLEL_UPLOADS);
    const share = this.total.bytes ? this.window() * windows : FIRST_PIECE;
    return Math.round(Math.max(MIN_PIECE, Math.min(share, this.largestPiece, this.ceiling)));
  }

  /** One stalled request must not stop the others, so an overdue one takes no room. */
  hasRoomFor(bytes: number): boolean {
    const taken = this.punctual().reduce((sum, request) => sum + request.bytes, 0);
    // One piece at a time leaves the link idle in between, and the rate measured so would never allow a second.
    const isSecond = taken + bytes <= 2 * MIN_PIECE && this.bytesPerSecond() >= MIN_PIECE;
    return taken === 0 || isSecond || taken + bytes / 2 <= this.window();
  }

  carriesPreview(): boolean {
    return this.punctual().some(({ kind }) => kind === 'preview');
  }

  /** Pieces that were cut for a faster link than this has become. */
  oversized(): Request[] {
    const now = this.clock.now();
    return [...this.requests].filter(
      ({ kind, bytes, overdueAt }) => kind === 'original' && now >= overdueAt && bytes > FIRST_PIECE * MAX_GROWTH,
    );
  }

  private window(): number {
    const isShooting = this.clock.now() - this.previewedAt < SHOOTING_LASTS_MS;
    // Only a floor: a round trip that was timed behind originals would otherwise lengthen its own wait.
    const latency = Number.isFinite(this.roundTripMs) ? 2 * this.roundTripMs : 0;
    return (this.bytesPerSecond() * Math.max(AHEAD_MS[isShooting ? 'shooting' : 'resting'], latency)) / 1000;
  }

  private punctual(): Request[] {
    return [...this.requests].filter(({ overdueAt }) => this.clock.now() < overdueAt);
  }

  private bytesOnTheWay(): number {
    return [...this.requests].reduce((sum, { bytes }) => sum + bytes, 0);
  }
}
