import { watched } from '@gallery/contract/clock';
import { UPLOAD_RETRY_DELAYS_MS } from '@gallery/contract/rules';
import { Lane } from './lane';
import { PREVIEW_BYTES } from './preview/budget';
import { makePreview, type Shrink } from './preview/make';
import type { TransferParts } from './transfer';
import type { UploadItem } from './types';

/** A file no larger than this is its own preview. */
export const SMALL_FILE_BYTES = 2 * PREVIEW_BYTES;
/** About what it takes to make and send a preview on a good link. */
const QUICK_ENOUGH_MS = 1500;
const MADE_AHEAD = 2;
const MAKING_LIMIT_MS = 20_000;

/** Decides which shots need a preview, and makes each just before its turn. They are kept in memory only. */
export class Previews {
  readonly ready = new Map<string, Uint8Array>();
  private readonly line = new Lane();
  private readonly failures = new Map<string, { count: number; retryAt: number }>();
  /** One preview serves both files of a pair. */
  private readonly livePhotos = new Set<string>();

  constructor(
    private readonly parts: TransferParts,
    private readonly shrink: Shrink | undefined,
    private readonly onReady: () => void,
  ) {}

  get isMaking(): boolean {
    return this.line.running.size > 0;
  }

  /** Whether time alone may call for one: the link slows down, or a retry falls due. */
  get mayComeDue(): boolean {
    return this.line.size > 0;
  }

  consider(item: UploadItem): void {
    if (this.shrink && !item.live && item.byteSize > SMALL_FILE_BYTES) this.line.push(item);
  }

  drop(id: string): void {
    this.line.drop(id);
    this.ready.delete(id);
  }

  markLive({ id, photoId }: UploadItem): void {
    this.drop(id);
    this.failures.delete(id);
    if (photoId) this.livePhotos.add(photoId);
  }

  /** It is tried again at the original's retry times, with none of the original's attempts. */
  failed(id: string, isFinal: boolean): void {
    const count = this.failures.get(id)?.count ?? 0;
    const delay = UPLOAD_RETRY_DELAYS_MS[count];
    this.ready.delete(id);
    if (isFinal || delay === undefined) this.line.leave(id);
    else this.failures.set(id, { count: count + 1, retryAt: this.parts.clock.now() + delay });
  }

  /** Forgets those that are no longer needed, and begins the next. */
  review(originalsWait: boolean): void {
    const { ledger, link, clock } = this.parts;
    const isWanted = (id: string): boolean => {
      const item = ledger.get(id);
      if (!item || item.live || this.livePhotos.has(item.photoId ?? '')) return (this.line.leave(id), false);
      if (this.ready.has(id)) return true;
      if (clock.now() < (this.failures.get(id)?.retryAt ?? 0)) return false;
      return originalsWait || link.msFor(item.byteSize) > QUICK_ENOUGH_MS;
    };
    for (const id of this.ready.keys()) if (!isWanted(id)) this.ready.delete(id);
    if (this.isMaking || this.ready.size >= MADE_AHEAD) return;
    const id = this.line.next((candidate) => !this.ready.has(candidate) && isWanted(candidate));
    if (id) void this.make(ledger.get(id)!);
  }

  private async make(item: UploadItem): Promise<void> {
    const { files, link, clock } = this.parts;
    const signal = this.line.start(item.id);
    link.expectPreviews();
    // Where none can be made, the original simply goes in its turn.
    const bytes = await watched({ clock, silenceMs: MAKING_LIMIT_MS, signal }, () =>
      makePreview(item, files, this.shrink!),
    ).catch(() => null);
    this.line.running.delete(item.id);
    if (!signal.aborted) {
      if (bytes) this.ready.set(item.id, bytes);
      else this.line.leave(item.id);
    }
    this.onReady();
  }
}
