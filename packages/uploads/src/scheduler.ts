import type { Photo } from '@gallery/contract';
import { PARALLEL_UPLOADS, UPLOAD_RETRY_DELAYS_MS } from '@gallery/contract/rules';
import { classify, EventGoneError } from './failure';
import type { Gate } from './gate';
import { Lane } from './lane';
import { PREVIEW_BYTES } from './preview/budget';
import type { Shrink } from './preview/make';
import { Previews, SMALL_FILE_BYTES } from './previews';
import { announce, sendPiece, sendPreview, type Ticket, type TransferParts } from './transfer';
import type { UploadItem } from './types';

const PARALLEL_ANNOUNCEMENTS = 2;
/** An older ticket is asked for again: meanwhile the same bytes may have arrived from elsewhere. */
const TICKET_FRESH_MS = 2000;
/** Where a preview takes longer than this, it gets the link to itself, from the moment that it is begun. */
const SLOW_PREVIEW_MS = 400;
/** Originals wait no longer than this for a shot that is coming from the camera. */
const ARRIVAL_MS = 1000;
const REVIEW_MS = 125;
/** The server keeps each piece apart until the last. */
const MAX_PIECES = 1000;

const isOwnPreview = ({ live, byteSize }: UploadItem): boolean => !live && byteSize <= SMALL_FILE_BYTES;
const identityOf = ({ eventId, sha256 }: UploadItem): string => `${eventId} ${sha256}`;

/**
 * Chooses each next request: previews, then JPEGs, then RAW files. An original goes a piece at a time and then waits
 * its turn again, which is how it yields the link. Announcing runs ahead of sending, so that other devices see a
 * backlog, a RAW is known to belong to its JPEG, and known bytes never wait for an upload slot.
 */
export class Scheduler {
  /** True while the app may be suspended at any moment, when only a request that is already running goes on. */
  wholeFiles = false;
  private readonly announcing = new Lane();
  private readonly previewing = new Lane();
  private readonly sending = new Lane();
  private readonly previews: Previews;
  private readonly tickets = new Map<string, Ticket>();
  /** Bytes that were sent, so that a twin's ticket is not trusted. */
  private readonly sent = new Set<string>();
  /** Items that may be shown as uploading. */
  private readonly shown = new Set<string>();
  private readonly timers = new Map<string, () => void>();
  private readonly steps = new Set<Promise<void>>();
  private cancelReview: (() => void) | null = null;
  private arrivalBeganAt = -Infinity;
  private stopped = false;

  constructor(
    private readonly parts: TransferParts,
    private readonly gate: Gate,
    private readonly options: { lingerMs: number; shrink?: Shrink },
  ) {
    this.previews = new Previews(parts, options.shrink, () => this.pump());
  }

  isRunning(id: string): boolean {
    return [this.announcing, this.previewing, this.sending].some((lane) => lane.running.has(id));
  }

  /** The link empties while a shot is being saved, so that its preview finds it free. */
  setArriving(isArriving: boolean): void {
    this.arrivalBeganAt = isArriving ? this.parts.clock.now() : -Infinity;
  }

  /** Gives an item the next step that its state calls for. */
  schedule(item: UploadItem): void {
    this.cancel(item.id);
    if (item.state === 'uploaded') this.later(item.id, this.options.lingerMs, () => this.erase(item.id));
    else if (item.state !== 'failed') this.enter(item);
    this.pump();
  }

  cancel(id: string): void {
    for (const line of [this.announcing, this.previewing, this.sending, this.previews]) line.drop(id);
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
    for (const lane of [this.announcing, this.previewing, this.sending]) lane.interrupt();
  }

  pump(): void {
    if (!this.gate.isOpen) return;
    const wasArriving = this.isArriving;
    if (!this.wholeFiles) this.previews.review(this.gate.originalsWait);
    this.makeWay();
    while (this.gate.isOpen && (this.startPreview() || this.startPiece() || this.startAnnouncement()));
    // A request or an arrival that becomes overdue raises no event.
    const isHeldUp = (this.steps.size > 0 || wasArriving) && this.sending.size > this.sending.running.size;
    if (this.cancelReview || !(isHeldUp || this.previews.mayComeDue)) return;
    this.cancelReview = this.parts.clock.after(REVIEW_MS, () => {
      this.cancelReview = null;
      this.pump();
    });
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.cancelReview?.();
    for (const { id, state } of this.parts.ledger.all()) {
      if (state === 'uploaded') this.erase(id);
      else this.cancel(id);
    }
    await Promise.all(this.steps);
  }

  private item(id: string): UploadItem {
    return this.parts.ledger.get(id)!;
  }

  private enter(item: UploadItem): void {
    this.announcing.push(item, !item.live);
    this.previews.consider(item);
  }

  private get hasFreeSlot(): boolean {
    return this.previewing.running.size + this.sending.running.size < PARALLEL_UPLOADS;
  }

  private get isLinkSlow(): boolean {
    return this.parts.link.msFor(PREVIEW_BYTES) > SLOW_PREVIEW_MS;
  }

  private get isArriving(): boolean {
    return Math.abs(this.parts.clock.now() - this.arrivalBeganAt) < ARRIVAL_MS;
  }

  private makeWay(): void {
    const { link } = this.parts;
    const oversized = this.previews.ready.size > 0 && !this.wholeFiles ? link.oversized() : [];
    for (const { id } of oversized) this.sending.running.get(id)?.abort();
    if (oversized.length > 0) link.measureAfresh();
  }

  private startPreview(): boolean {
    const { link, ledger } = this.parts;
    if (!this.hasFreeSlot || (this.isLinkSlow && link.carriesPreview())) return false;
    const busyPhotos = [...this.previewing.running.keys()].map((id) => ledger.get(id)?.photoId);
    for (const [id, bytes] of this.previews.ready) {
      const url = this.tickets.get(id)?.previewUploadUrl;
      if (!url || busyPhotos.includes(this.item(id).photoId)) continue;
      return this.run(this.previewing, id, (signal) =>
        sendPreview(this.parts, id, { url, bytes, signal }).then(
          () => this.becomeLive(id),
          (error: unknown) => this.recoverPreview(id, error, signal),
        ),
      );
    }
    return false;
  }

  private startPiece(): boolean {
    const { link, ledger, clock } = this.parts;
    if (!this.hasFreeSlot) return false;
    // Two copies of the same bytes share one upload on the server, and would only get in each other's way.
    const running = [...this.sending.running.keys()].map((id) => ledger.get(id)?.sha256);
    const id = this.sending.next((candidate) => {
      const waiting = this.item(candidate);
      return !running.includes(waiting.sha256) && (!this.gate.originalsWait || isOwnPreview(waiting));
    });
    if (!id) return false;
    const item = this.item(id);
    const piece = Math.max(link.pieceBytes(this.sending.size), Math.ceil(item.byteSize / MAX_PIECES));
    if (!isOwnPreview(item) && !this.originalsMayGo(piece)) return false;

    const ticket = this.tickets.get(id)!;
    const isFresh = ticket.isUsed || clock.now() - ticket.issuedAt < TICKET_FRESH_MS;
    const isTwinOfSent = this.sent.delete(identityOf(item));
    const size = this.wholeFiles
      ? 'whole'
      : isOwnPreview(item) && item.attempts === 0
        ? Math.max(piece, item.byteSize)
        : piece;
    this.showYielded(id);
    return this.run(this.sending, id, async (signal) => {
      const current = isFresh && !isTwinOfSent ? ticket : await announce(this.parts, id, signal);
      const next = current.uploadUrl ? await sendPiece(this.parts, item, { ticket: current, size, signal }) : current;
      if (!next?.uploadUrl) return this.finish(id, next?.photo ?? null);
      if (this.tickets.has(id)) this.tickets.set(id, next);
    });
  }

  private originalsMayGo(piece: number): boolean {
    const { link } = this.parts;
    if (this.wholeFiles) return true;
    const unsent = [...this.previews.ready.keys()].some((id) => !this.previewing.running.has(id));
    if (this.isLinkSlow && (this.isArriving || this.previews.isMaking || unsent || link.carriesPreview())) return false;
    return link.hasRoomFor(piece);
  }

  /** A file that has had to make way for others is shown as waiting again. */
  private showYielded(starting: string): void {
    const { ledger } = this.parts;
    this.shown.add(starting);
    for (const id of this.shown) {
      if (id === starting || this.sending.running.has(id)) continue;
      if (ledger.get(id)?.state !== 'uploading') this.shown.delete(id);
      else if (this.shown.size > PARALLEL_UPLOADS && this.shown.delete(id)) ledger.show(id, { state: 'queued' });
    }
  }

  private startAnnouncement(): boolean {
    const { ledger } = this.parts;
    if (this.announcing.running.size >= PARALLEL_ANNOUNCEMENTS) return false;
    // Of two copies of one file, the first in line gives the photo its name.
    const sizes = [...this.announcing.running.keys()].map((id) => ledger.get(id)?.byteSize);
    const id = this.announcing.next((candidate) => !this.isRunning(candidate));
    if (!id || sizes.includes(this.item(id).byteSize)) return false;
    return this.run(this.announcing, id, async (signal) => {
      const ticket = await announce(this.parts, id, signal);
      if (!ticket.uploadUrl) return this.finish(id, ticket.photo);
      if (signal.aborted) return;
      this.announcing.leave(id);
      this.tickets.set(id, ticket);
      this.sending.push(this.item(id), isOwnPreview(this.item(id)));
    });
  }

  private run(lane: Lane, id: string, work: (signal: AbortSignal) => Promise<void>): true {
    const signal = lane.start(id);
    const step: Promise<void> = work(signal)
      .catch((error: unknown) => this.recover(id, error, signal))
      .finally(() => {
        lane.running.delete(id);
        this.steps.delete(step);
        this.pump();
      });
    this.steps.add(step);
    return true;
  }

  private becomeLive(id: string): void {
    const { ledger } = this.parts;
    const item = !ledger.get(id)?.live && ledger.save(id, { live: true });
    if (!item) return;
    this.previews.markLive(item);
    ledger.emit({ type: 'live', item });
  }

  private finish(id: string, known: Photo | null): void {
    const { ledger } = this.parts;
    const sentBytes = ledger.get(id)?.byteSize;
    const item = ledger.save(id, { state: 'uploaded', live: true, sentBytes, error: null, retryAt: null });
    if (!item) return;
    this.previews.markLive(item);
    this.sent.add(identityOf(item));
    ledger.emit({ type: 'uploaded', item, known });
    this.schedule(item);
  }

  /** The failure, if it was the file's own and not the network's or the session's. */
  private async blame(error: unknown, signal: AbortSignal): Promise<{ isFinal: boolean; message: string } | null> {
    const failure = classify(error);
    if (failure.kind === 'session-expired' || failure.kind === 'server-busy') this.gate.rest(failure.kind);
    if (failure.kind === 'key-ended') this.gate.set(failure.kind, true);
    if (signal.aborted || !('message' in failure)) return null;
    const isFinal = failure.kind === 'refused';
    return (isFinal || (await this.gate.probe())) && !signal.aborted ? { isFinal, message: failure.message } : null;
  }

  private async recoverPreview(id: string, error: unknown, signal: AbortSignal): Promise<void> {
    const failure = await this.blame(error, signal);
    if (failure) this.previews.failed(id, failure.isFinal);
  }

  private async recover(id: string, error: unknown, signal: AbortSignal): Promise<void> {
    const { ledger, clock } = this.parts;
    const failure = await this.blame(error, signal);
    const item = ledger.get(id);
    if (!item || item.state === 'uploaded' || item.state === 'failed' || this.stopped) return;
    if (!failure) {
      this.sending.leave(id);
      if (item.retryAt === null) this.enter(ledger.show(id, { state: 'queued' })!);
      return;
    }

    this.cancel(id);
    const outcome = { attempts: item.attempts + 1, error: failure.message };
    const delay = failure.isFinal ? undefined : UPLOAD_RETRY_DELAYS_MS[item.attempts];
    if (delay === undefined) {
      const eventGone = error instanceof EventGoneError;
      return ledger.emit({ type: 'failed', item: ledger.save(id, { ...outcome, state: 'failed', eventGone })! });
    }
    ledger.save(id, { ...outcome, state: 'queued', retryAt: clock.now() + delay });
    this.later(id, delay, () => this.schedule(ledger.show(id, { retryAt: null })!));
  }

  private later(id: string, ms: number, callback: () => void): void {
    if (!this.stopped) this.timers.set(id, this.parts.clock.after(ms, callback));
  }
}
