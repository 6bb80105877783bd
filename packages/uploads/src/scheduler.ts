import type { Photo } from '@gallery/contract';
import { PARALLEL_UPLOADS, UPLOAD_RETRY_DELAYS_MS } from '@gallery/contract/rules';
import { classify } from './failure';
import type { Gate } from './gate';
import { Lane } from './lane';
import { announce, type Ticket, type TransferParts, upload } from './transfer';
import type { UploadItem } from './types';

const PARALLEL_ANNOUNCEMENTS = 2;

/**
 * Moves each item through two lanes. Announcing runs ahead of sending, so that other devices see a backlog, a RAW is
 * known to belong to its JPEG, and known bytes never wait for an upload slot.
 */
export class Scheduler {
  private readonly announcing = new Lane(PARALLEL_ANNOUNCEMENTS);
  private readonly sending = new Lane(PARALLEL_UPLOADS);
  private readonly tickets = new Map<string, Ticket>();
  private readonly timers = new Map<string, () => void>();
  private readonly steps = new Set<Promise<void>>();
  private stopped = false;

  constructor(
    private readonly parts: TransferParts,
    private readonly gate: Gate,
    private readonly lingerMs: number,
  ) {}

  isRunning(id: string): boolean {
    return this.announcing.running.has(id) || this.sending.running.has(id);
  }

  /** Gives an item the next step that its state calls for. */
  schedule(item: UploadItem): void {
    this.cancel(item.id);
    if (item.state === 'uploaded') this.later(item.id, this.lingerMs, () => this.erase(item.id));
    else if (item.state !== 'failed') this.announcing.push(item);
    this.pump();
  }

  cancel(id: string): void {
    this.announcing.drop(id);
    this.sending.drop(id);
    this.tickets.delete(id);
    this.timers.get(id)?.();
    this.timers.delete(id);
  }

  erase(id: string): void {
    this.cancel(id);
    this.parts.ledger.erase(id, () => this.parts.files.remove(id));
  }

  /** Running uploads go back in line without using an attempt. */
  interrupt(): void {
    this.announcing.interrupt();
    this.sending.interrupt();
  }

  pump(): void {
    while (this.gate.isOpen) {
      const toSend = this.sending.take((id) => !this.hasTwinRunning(id));
      const next = toSend ?? this.announcing.take();
      if (!next) return;
      const step = this.run(toSend ? this.sending : this.announcing, next.id, next.signal);
      this.steps.add(step);
      void step.finally(() => this.steps.delete(step));
    }
  }

  async stop(): Promise<void> {
    this.stopped = true;
    for (const { id, state } of this.parts.ledger.all()) {
      if (state === 'uploaded') this.erase(id);
      else this.cancel(id);
    }
    await Promise.all(this.steps);
  }

  /** Two copies of the same bytes share one upload on the server, and would only get in each other's way. */
  private hasTwinRunning(id: string): boolean {
    const { ledger } = this.parts;
    return [...this.sending.running.keys()].some((other) => ledger.get(other)?.sha256 === ledger.get(id)?.sha256);
  }

  private async run(lane: Lane, id: string, signal: AbortSignal): Promise<void> {
    try {
      if (lane === this.sending) return this.finish(id, await upload(this.parts, id, this.tickets.get(id)!, signal));
      const ticket = await announce(this.parts, id, signal);
      const item = this.parts.ledger.get(id);
      if (!ticket.uploadUrl) return this.finish(id, ticket.photo);
      this.tickets.set(id, ticket);
      if (item) this.sending.push(item);
    } catch (error) {
      await this.recover(id, error, signal);
    } finally {
      lane.running.delete(id);
      this.pump();
    }
  }

  private finish(id: string, known: Photo | null): void {
    const { ledger } = this.parts;
    const sentBytes = ledger.get(id)?.byteSize;
    const item = ledger.save(id, { state: 'uploaded', sentBytes, error: null, retryAt: null });
    if (!item) return;
    ledger.emit({ type: 'uploaded', item, known });
    this.schedule(item);
  }

  private async recover(id: string, error: unknown, signal: AbortSignal): Promise<void> {
    const { ledger, clock } = this.parts;
    const failure = classify(error);
    this.tickets.delete(id);
    if (failure.kind === 'session-expired' || failure.kind === 'server-busy') this.gate.rest(failure.kind);
    const counts =
      !signal.aborted && (failure.kind === 'refused' || (failure.kind === 'passing' && (await this.gate.probe())));

    const item = ledger.get(id);
    if (!item || item.state === 'uploaded') return;
    if (!counts || signal.aborted || !('message' in failure)) {
      return this.announcing.push(ledger.show(id, { state: 'queued' })!);
    }

    const outcome = { attempts: item.attempts + 1, error: failure.message };
    const delay = failure.kind === 'passing' ? UPLOAD_RETRY_DELAYS_MS[item.attempts] : undefined;
    if (delay === undefined) {
      return ledger.emit({ type: 'failed', item: ledger.save(id, { ...outcome, state: 'failed' })! });
    }
    ledger.save(id, { ...outcome, state: 'queued', retryAt: clock.now() + delay });
    this.later(id, delay, () => this.schedule(ledger.show(id, { retryAt: null })!));
  }

  private later(id: string, ms: number, callback: () => void): void {
    if (!this.stopped) this.timers.set(id, this.parts.clock.after(ms, callback));
  }
}
