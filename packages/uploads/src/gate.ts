import type { Api } from '@gallery/contract/client';
import type { Hold } from './types';
import { type Clock, watched } from '@gallery/contract/clock';

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_INTERVAL_MS = 2000;
const REST_MS = 5000;

/** Keeps the reasons why nothing may be sent, and lifts those that pass by themselves. */
export class Gate {
  private readonly reasons = new Set<Hold>();
  private readonly timers = new Map<Hold, () => void>();
  private readonly closed = new AbortController();
  private probing: Promise<boolean> | null = null;

  constructor(
    private readonly api: Api,
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {}

  get isOpen(): boolean {
    return this.reasons.size === Number(this.originalsWait) && !this.closed.signal.aborted;
  }

  get originalsWait(): boolean {
    return this.reasons.has('previews-only');
  }

  holds(): Hold[] {
    return [...this.reasons];
  }

  set(hold: Hold, on: boolean): void {
    if (this.reasons.has(hold) === on) return;
    if (on) this.reasons.add(hold);
    else this.reasons.delete(hold);
    this.onChange();
  }

  rest(hold: Hold): void {
    this.set(hold, true);
    this.later(hold, REST_MS, () => this.set(hold, false));
  }

  /** Offline means that our own server does not answer, whatever the radio says. While so, it is asked again. */
  probe(): Promise<boolean> {
    const watch = { clock: this.clock, silenceMs: PROBE_TIMEOUT_MS, signal: this.closed.signal };
    return (this.probing ??= watched(watch, (signal) => this.api('GET /health', { signal }))
      .then(
        // A page that is not JSON comes back as a bare response: that is a Wi-Fi sign-in page, not our server.
        (reply) => !('headers' in reply),
        () => false,
      )
      .then((reachable) => {
        this.probing = null;
        this.set('offline', !reachable);
        if (reachable) this.timers.get('offline')?.();
        else this.later('offline', PROBE_INTERVAL_MS, () => void this.probe());
        return reachable;
      }));
  }

  close(): void {
    this.closed.abort();
    for (const cancel of this.timers.values()) cancel();
  }

  private later(hold: Hold, ms: number, callback: () => void): void {
    this.timers.get(hold)?.();
    if (!this.closed.signal.aborted) this.timers.set(hold, this.clock.after(ms, callback));
  }
}
