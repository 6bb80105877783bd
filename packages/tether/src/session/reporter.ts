import { type Api, ApiError } from '@gallery/contract/client';
import { TETHER_REPORT_MS } from '@gallery/contract/rules';
import type { Clock } from '../platform';
import { isActive, type TetherSnapshot } from './session';

const MIN_GAP_MS = 2000;
const REQUEST_LIMIT_MS = 5000;

export interface ReporterOptions {
  api: Api;
  clock: Clock;
  eventId: string;
  sessionId: string;
  /** The event was deleted, so there is nowhere for shots to go. */
  onEventGone(): void;
}

/** Tells the server, and so the owner's other devices, how a session is doing. Tethering never waits for it. */
export class SessionReporter {
  private latest: TetherSnapshot | null = null;
  private sentAt = -Infinity;
  private cancelNext = (): void => {};
  private sending = Promise.resolve();

  constructor(private readonly options: ReporterOptions) {}

  update(snapshot: TetherSnapshot): void {
    const before = this.latest;
    this.latest = snapshot;
    if (snapshot.state !== before?.state) this.send();
    else if (snapshot.shotsReceived !== before.shotsReceived || snapshot.battery !== before.battery) {
      this.sendIn(this.sentAt + MIN_GAP_MS - this.options.clock.now());
    }
  }

  /** Resolves once what was due has been sent or given up. */
  flushed(): Promise<void> {
    return this.sending;
  }

  private sendIn(ms: number): void {
    this.cancelNext();
    this.cancelNext = this.options.clock.after(Math.max(0, ms), () => this.send());
  }

  private send(): void {
    this.cancelNext();
    this.sentAt = this.options.clock.now();
    if (isActive(this.latest!.state)) this.sendIn(TETHER_REPORT_MS);
    // One at a time, so that an old state cannot overtake a newer one.
    this.sending = this.sending.then(() => this.put());
  }

  private async put(): Promise<void> {
    const { api, clock, eventId, sessionId, onEventGone } = this.options;
    const { brand, link, state, shotsReceived, model, battery } = this.latest!;
    const request = new AbortController();
    const cancelLimit = clock.after(REQUEST_LIMIT_MS, () => request.abort());
    const body = { id: sessionId, brand, link, state, shotsReceived, model, battery };
    try {
      await api('PUT /events/:id/tether', { params: { id: eventId }, body, signal: request.signal });
    } catch (error) {
      // Any other failure is made good by the next report. A camera's own Wi-Fi may answer 404 to anything.
      if (error instanceof ApiError && error.status === 404 && error.code !== 'http_error') onEventGone();
    } finally {
      cancelLimit();
    }
  }
}
