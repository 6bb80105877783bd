// Canon and Nikon write each shot to the card and let us browse it, so nothing is lost in a drop.
import { plural } from '@gallery/contract/plural';
import { type Brand, kindOfName } from '@gallery/contract/rules';
import { wrongMode } from '../advice';
import type { HeldBack, Notice, SaveFile } from '../camera-link';
import { isRefusal, optional, Refusal } from '../ptp/client';
import { Format, Op, Prop, Status } from '../ptp/codes';
import { type ObjectInfo, parseDate } from '../ptp/datasets';
import { Ledger, NOTE_SEEN_EVERY_MS } from '../session/ledger';
import { every } from '../waiting';
import { cameraFile, type DialectContext, isPhoto, skippedNotices, unreadableNotices } from './dialect';
import { Retries } from './retries';

/** A safety net for announcements that never arrive. */
const COMPARE_EVERY_MS = 30_000;
/** iOS may take the announcements for itself. */
const SHARED_COMPARE_EVERY_MS = 2000;
/** Files identified between two polls while catching up, so that a full card does not hold new shots back. */
const SCAN_BATCH = 25;
/** A file or two that appear this soon after the last look were shot, not brought in on another card. */
const TOO_SOON_FOR_A_SWAP_MS = 3000;
const FILES_PER_SHOT = 2;
const MODE_PROBES = 5;
const SLOT_IN_USE = 0xffff;

export async function storageIds({ client }: DialectContext): Promise<number[]> {
  return (await client.ids(Op.GetStorageIds)).filter((id) => (id & SLOT_IN_USE) !== 0);
}

function firstDue<T>(files: Map<number, T>, retries: Retries): [number, T] | undefined {
  for (const entry of files) if (retries.isDue(entry[0])) return entry;
  return undefined;
}

export class CardWatch {
  private listed = new Set<number>();
  private listedAt = -Infinity;
  /** Handles still to identify. `live` ones were shot while we were connected. */
  private readonly unidentified = { live: new Map<number, true>(), found: new Map<number, true>() };
  /** JPEGs go first, so that the stream shows a burst before its RAW files arrive. */
  private readonly wanted = { quick: new Map<number, ObjectInfo>(), raw: new Map<number, ObjectInfo>() };
  private readonly older = new Set<number>();
  private readonly doubtful = new Map<number, ObjectInfo>();
  /** What the photographer is being asked about, so that the answer covers no file found afterwards. */
  private question: { files: Map<number, ObjectInfo>; summary: HeldBack; belong?: boolean } | null = null;
  private skipped: string | null = null;
  private mustRescan = false;
  private readonly retries: Retries;
  private readonly compareIsDue: () => boolean;
  private readonly seenIsDue: () => boolean;

  private constructor(
    private readonly context: DialectContext,
    private readonly brand: Brand,
    private readonly ledger: Ledger,
  ) {
    const { scope, client } = context;
    this.retries = new Retries(scope.clock);
    this.seenIsDue = every(scope.clock, NOTE_SEEN_EVERY_MS);
    this.compareIsDue = every(
      scope.clock,
      client.transport.sharedWithSystem ? SHARED_COMPARE_EVERY_MS : COMPARE_EVERY_MS,
    );
  }

  static async start(context: DialectContext, brand: Brand): Promise<CardWatch> {
    const { client, device, scope } = context;
    const listedAt = scope.clock.now();
    const ledger = await Ledger.open(context.journal, context.eventId, device, listedAt);
    const watch = new CardWatch(context, brand, ledger);
    const handles = await watch.list();
    watch.compareIsDue();
    await watch.checkMode(handles);

    const clock = device.properties.includes(Prop.DateTime) ? await client.property(Prop.DateTime) : null;
    const cameraTime = parseDate(clock?.string() ?? '');
    if (cameraTime !== null) await ledger.learnClock(cameraTime, scope.clock.now());

    if (!ledger.hasJoined) await ledger.join(await watch.readBaseline(handles), listedAt);
    else {
      if (ledger.wasAbsent(listedAt)) await ledger.rejoin(await watch.readBaseline(handles), listedAt);
      watch.scan(handles);
    }
    watch.listed = new Set(handles);
    watch.listedAt = listedAt;
    return watch;
  }

  /** Newest first. */
  private async list(): Promise<number[]> {
    const slots: number[][] = [];
    for (const storage of await storageIds(this.context)) {
      try {
        slots.push(await this.context.client.ids(Op.GetObjectHandles, [storage, 0, 0]));
      } catch (error) {
        if (isRefusal(error, Status.AccessDenied)) throw wrongMode(this.brand);
        if (!isRefusal(error, Status.StoreUnavailable)) throw error;
      }
    }
    return slots.flat().reverse();
  }

  /** A Nikon in picture-transfer mode lists its card and then denies every object, folders included. */
  private async checkMode(handles: number[]): Promise<void> {
    for (const handle of handles.slice(-MODE_PROBES)) {
      try {
        await this.context.client.objectInfo(handle);
        return;
      } catch (error) {
        if (!isRefusal(error)) throw error;
        if (error.status !== Status.AccessDenied) return;
      }
    }
    if (handles.length > 0) throw wrongMode(this.brand);
  }

  private async readBaseline(handles: number[]): Promise<ObjectInfo[]> {
    const baseline: ObjectInfo[] = [];
    for (const [index, handle] of handles.entries()) {
      if (index % SCAN_BATCH === 0) {
        this.context.report({ label: 'Noting the photos already on the card', fraction: index / handles.length });
      }
      const info = await optional(this.context.client.objectInfo(handle));
      if (info && info.format !== Format.Folder) baseline.push(info);
    }
    return baseline;
  }

  private scan(handles: number[]): void {
    this.older.clear();
    for (const handle of handles) this.unidentified.found.set(handle, true);
  }

  /** The camera says that it has just written this object. */
  announce(handle: number): void {
    this.listed.add(handle);
    this.unidentified.found.delete(handle);
    this.unidentified.live.set(handle, true);
  }

  cardChanged(): void {
    this.mustRescan = true;
  }

  private async compare(): Promise<void> {
    const handles = await optional(this.list());
    if (!handles) return;
    const added = handles.filter((handle) => !this.listed.has(handle));
    // If anything has gone, this may be another card, whose handles mean other files.
    const sameCard = this.listed.size > 0 && handles.length - added.length === this.listed.size;
    const now = this.context.scope.clock.now();
    const justShot = now - this.listedAt <= TOO_SOON_FOR_A_SWAP_MS && added.length <= FILES_PER_SHOT;
    if (this.mustRescan || !sameCard) {
      this.doubtful.clear();
      this.question = null;
      this.scan(handles);
    } else for (const handle of added) this.unidentified[justShot ? 'live' : 'found'].set(handle, true);
    this.listed = new Set(handles);
    this.listedAt = now;
    this.mustRescan = false;
  }

  private async identify(handle: number, isLive: boolean): Promise<void> {
    const { client, scope } = this.context;
    const info = await client.objectInfo(handle);
    if (info.format === Format.Folder || this.ledger.has(info)) return;
    if (!isPhoto(info)) {
      if (isLive) this.skipped = info.name;
      return;
    }
    const capturedAt = parseDate(info.captureDate);
    if (capturedAt !== null && isLive) {
      // What looked old by our clock may be new by the camera's.
      if (!this.ledger.knowsClock) this.scan([...this.older]);
      await this.ledger.learnClock(capturedAt, scope.clock.now());
    }
    const whose = isLive ? 'ours' : this.ledger.judge(info);
    if (whose === 'older') this.older.add(handle);
    else if (whose === 'doubtful') this.doubtful.set(handle, info);
    else this.want(handle, info);
  }

  private want(handle: number, info: ObjectInfo): void {
    this.wanted[kindOfName(info.name) === 'raw' ? 'raw' : 'quick'].set(handle, info);
  }

  /** Asks once the whole card has been looked at, so that the question gives the true number. */
  private async settleDoubts(): Promise<void> {
    const { files, belong } = this.question ?? {};
    if (files && belong !== undefined) {
      await this.ledger.answer([...files.values()], belong);
      for (const [handle, info] of files) {
        this.doubtful.delete(handle);
        if (belong) this.want(handle, info);
      }
      this.question = null;
    }
    const isScanning = firstDue(this.unidentified.found, this.retries) !== undefined;
    if (isScanning || this.doubtful.size === (this.question?.files.size ?? 0)) return;
    const dates = [...this.doubtful.values()].flatMap(({ captureDate }) => parseDate(captureDate) ?? []);
    dates.sort((a, b) => a - b);
    const summary = { files: this.doubtful.size, from: dates[0] ?? null, to: dates.at(-1) ?? null };
    this.question = summary.files > 0 ? { files: new Map(this.doubtful), summary } : null;
  }

  heldBack(): HeldBack | null {
    return this.question && this.question.belong === undefined ? this.question.summary : null;
  }

  answerHeldBack(belong: boolean): void {
    if (this.question) this.question.belong ??= belong;
  }

  private async fetch(handle: number, listed: ObjectInfo, save: SaveFile): Promise<void> {
    const { client } = this.context;
    // A file that was still being written had no size yet.
    const info = listed.size > 0 ? listed : await client.objectInfo(handle);
    if (info.size === 0) throw new Refusal(Status.Busy, Op.GetObjectInfo);
    // A body that records to two cards lists each shot twice.
    if (this.ledger.has(info)) return;
    await save(cameraFile(info, (write) => client.readInChunks(handle, info.size, write)));
    await this.ledger.add(info);
  }

  /** Works on the first file that is due. One that the camera refuses stays for a later try. */
  private async advance<T>(files: Map<number, T>, work: (handle: number, value: T) => Promise<void>): Promise<boolean> {
    const next = firstDue(files, this.retries);
    if (!next) return false;
    const [handle, value] = next;
    try {
      await work(handle, value);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.status !== Status.InvalidHandle) {
        this.retries.fail(handle);
        return true;
      }
    }
    files.delete(handle);
    this.retries.forget(handle);
    return true;
  }

  /** Does a short piece of work. False when there was none. */
  async step(save: SaveFile): Promise<boolean> {
    const { live, found } = this.unidentified;
    if (this.seenIsDue()) await this.ledger.noteSeen(this.context.scope.clock.now());
    await this.settleDoubts();
    let worked = false;
    while (await this.advance(live, (handle) => this.identify(handle, true))) worked = true;
    for (const files of [this.wanted.quick, this.wanted.raw]) {
      if (await this.advance(files, (handle, info) => this.fetch(handle, info, save))) return true;
    }
    for (let count = 0; count < SCAN_BATCH; count++) {
      if (!(await this.advance(found, (handle) => this.identify(handle, false)))) break;
      worked = true;
    }
    if (!worked && (this.compareIsDue() || this.mustRescan)) await this.compare();
    return worked;
  }

  notices(): Notice[] {
    const notices = [...unreadableNotices(this.brand, this.retries.stuck), ...skippedNotices(this.skipped)];
    if (this.older.size === 0) return notices;
    const message =
      `Left out ${plural(this.older.size, 'file')} dated before this camera joined the event. ` +
      'If they belong here, import them from the card and check the camera’s date.';
    return [...notices, { kind: 'older', message }];
  }
}
