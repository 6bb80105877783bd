import type { Clock } from '@gallery/contract/clock';
import { type Api, ApiError } from '@gallery/contract/client';
import type { ShotGap } from '@gallery/contract/gaps';
import { TETHER_REPORT_MS } from '@gallery/contract/rules';
import type { Problem } from '../errors';
import { isActive, type TetherSnapshot } from './session';

const MIN_GAP_MS = 2000;
const REQUEST_LIMIT_MS = 5000;
const GONE: Record<string, string> = {
  not_found: 'The event has been deleted.',
  key_ended: 'The shooter’s key no longer works.',
};

const gapKey = ({ next }: ShotGap): string => `${next.name} ${next.byteSize}`;

export interface ReporterOptions {
  api: Api;
  clock: Clock;
  eventId: string;
  sessionId: string;
  /** The event was deleted or the shooter's key revoked, so there is nowhere for shots to go. */
  onEventGone(problem: Problem): void;
  onDelivered?(): void;
}

/** Tells the server, and so the owner's other devices, how a session is doing. Tethering never waits for it. */
export class SessionReporter {
  private latest: TetherSnapshot | null = null;
  private sentAt = -Infinity;
  private cancelNext = (): void => {};
  private sending = Promise.resolve();
  private readonly deliveredGaps = new Set<string>();
  private isStopped = false;

  constructor(private readonly options: ReporterOptions) {}

  update(snapshot: TetherSnapshot): void {
    const before = this.latest;
    this.latest = snapshot;
    if (snapshot.state !== before?.state || snapshot.gaps.at(-1) !== before.gaps.at(-1)) this.send();
    else if (snapshot.shotsReceived !== before.shotsReceived || snapshot.battery !== before.battery) {
      this.sendIn(this.sentAt + MIN_GAP_MS - this.options.clock.now());
    }
  }

  /** The gaps that the server has not been told of. */
  unreported(): ShotGap[] {
    return this.latest?.gaps.filter((gap) => !this.deliveredGaps.has(gapKey(gap))) ?? [];
  }

  /** Repeats nothing from now on. Resolves once what was due has been sent or given up. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.cancelNext();
    return this.sending;
  }

  private sendIn(ms: number): void {
    this.cancelNext();
    if (!this.isStopped) this.cancelNext = this.options.clock.after(Math.max(0, ms), () => this.send());
  }

  private send(): void {
    this.cancelNext();
    this.sentAt = this.options.clock.now();
    if (isActive(this.latest!.state)) this.sendIn(TETHER_REPORT_MS);
    // One at a time, so that an old state cannot overtake a newer one.
    this.sending = this.sending.then(() => this.put());
  }

  private async put(): Promise<void> {
    const { api, clock, eventId, sessionId, onEventGone, onDelivered } = this.options;
    const { brand, link, state, shotsReceived, model, battery } = this.latest!;
    const gaps = this.unreported();
    const request = new AbortController();
    const cancelLimit = clock.after(REQUEST_LIMIT_MS, () => request.abort());
    const body = { id: sessionId, brand, link, state, shotsReceived, model, battery, gaps };
    try {
      await api('PUT /events/:id/tether', { params: { id: eventId }, body, signal: request.signal });
      for (const gap of gaps) this.deliveredGaps.add(gapKey(gap));
      onDelivered?.();
    } catch (error) {
      // By code, since a camera's own Wi-Fi may answer 404 to anything.
      const why = error instanceof ApiError && GONE[error.code];
      if (why) onEventGone({ code: 'event-gone', message: `${why} New shots stay on the camera’s card.` });
      // Any other failure is made good by the next report. After the last one, only missed shots still matter.
      else if (!isActive(state) && gaps.length > 0) this.sendIn(TETHER_REPORT_MS);
    } finally {
      cancelLimit();
    }
  }
}
