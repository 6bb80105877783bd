import type { Journal } from '../platform';
import { type DeviceInfo, type ObjectInfo, parseDate } from '../ptp/datasets';
import { appendEntries, cameraKey, type Entry, readEntries } from './entries';

const MINUTE_MS = 60_000;
/** How far a camera's clock may drift or be corrected without counting as another time. */
const CLOCK_SLACK_MS = 10 * MINUTE_MS;
/** Until the camera has shown its clock, it may be set to any time zone. */
const UNKNOWN_CLOCK_SLACK_MS = 14 * 60 * MINUTE_MS;
/** Longer than a battery swap or a walk out of range. After it, the camera may be at another job. */
export const ORDINARY_DROP_MS = 30 * MINUTE_MS;
export const NOTE_SEEN_EVERY_MS = MINUTE_MS;

/** Handles change between connections, so a file is known by what it is. */
function fingerprint({ name, size, captureDate }: ObjectInfo): string {
  return `${name} ${size} ${captureDate}`.replace(/\s/g, ' ');
}

const listed = (kind: string, files: readonly ObjectInfo[]): Entry[] => files.map((info) => [kind, fingerprint(info)]);

/** What one event knows of one camera's card. Times are by this device's clock. */
export class Ledger {
  /** On the card when it joined, fetched since, or turned down. */
  private readonly settled = new Set<string>();
  private readonly fetched = new Set<string>();
  private readonly doubted = new Set<string>();
  private readonly vouchedFor = new Set<string>();
  /** Spans in which the camera may have been at another job. */
  private readonly absences: { from: number; to: number }[] = [];
  private joinedAt: number | null = null;
  private seenAt = -Infinity;
  /** The camera's clock minus ours. */
  private clockOffset: number | null = null;
  /** The other events that the camera has been tethered to since it joined this one. */
  private others: Ledger[] = [];
  private leftAt = Infinity;

  private constructor(
    private readonly journal: Journal,
    private readonly name: string,
  ) {}

  private static async read(journal: Journal, eventId: string, device: DeviceInfo): Promise<Ledger> {
    const ledger = new Ledger(journal, `${eventId}-${cameraKey(device)}`);
    for (const entry of await readEntries(journal, ledger.name)) ledger.apply(entry);
    return ledger;
  }

  static async open(journal: Journal, eventId: string, device: DeviceInfo, now: number): Promise<Ledger> {
    const ledger = await Ledger.read(journal, eventId, device);
    const visitsName = `visits-${cameraKey(device)}`;
    const visits = (await readEntries(journal, visitsName)).map(([, value]) => {
      const [event = '', time] = value.split(' ');
      return { event, at: Number(time) };
    });
    if (visits.at(-1)?.event !== eventId) await appendEntries(journal, visitsName, [['visit', `${eventId} ${now}`]]);

    const elsewhere = visits.filter(({ event, at }) => event !== eventId && at >= (ledger.joinedAt ?? Infinity));
    const events = [...new Set(elsewhere.map(({ event }) => event))];
    ledger.others = await Promise.all(events.map((event) => Ledger.read(journal, event, device)));
    ledger.leftAt = elsewhere.find(({ at }) => at >= ledger.seenAt)?.at ?? Infinity;
    return ledger;
  }

  private apply([kind, value]: Entry): void {
    if (kind === 'file' || kind === 'declined') this.settled.add(value);
    if (kind === 'file' && this.hasJoined) this.fetched.add(value);
    if (kind === 'doubted') this.doubted.add(value);
    if (kind === 'accepted') this.vouchedFor.add(value);
    if (kind === 'joined') this.joinedAt = Number(value);
    if (kind === 'joined' || kind === 'seen') this.seenAt = Number(value);
    if (kind === 'clock') this.clockOffset = Number(value);
    if (kind === 'absent') {
      const [from = 0, to = 0] = value.split(' ').map(Number);
      this.absences.push({ from, to });
    }
  }

  private async write(entries: Entry[]): Promise<void> {
    await appendEntries(this.journal, this.name, entries);
    for (const entry of entries) this.apply(entry);
  }

  get hasJoined(): boolean {
    return this.joinedAt !== null;
  }

  get knowsClock(): boolean {
    return this.clockOffset !== null;
  }

  /** From when on the camera's shots cannot be taken for this event's without asking. */
  private get absentFrom(): number {
    return Math.min(this.seenAt + ORDINARY_DROP_MS, this.leftAt);
  }

  wasAbsent(now: number): boolean {
    return now >= this.absentFrom;
  }

  join(card: readonly ObjectInfo[], now: number): Promise<void> {
    return this.write([...listed('file', card), ['joined', `${now}`]]);
  }

  /** Doubts files by name and not only by date, since the camera's clock may have been changed meanwhile. */
  async rejoin(card: readonly ObjectInfo[], now: number): Promise<void> {
    const from = this.absentFrom;
    const shotBefore = (info: ObjectInfo): boolean =>
      this.clockOffset !== null && (parseDate(info.captureDate) ?? Infinity) - this.clockOffset < from;
    const doubtful = card.filter((info) => !this.has(info) && !shotBefore(info));
    await this.write([...listed('doubted', doubtful), ['absent', `${from} ${now}`], ['seen', `${now}`]]);
    this.leftAt = Infinity;
  }

  noteSeen(now: number): Promise<void> {
    return this.write([['seen', `${now}`]]);
  }

  has(info: ObjectInfo): boolean {
    return this.settled.has(fingerprint(info));
  }

  add(info: ObjectInfo): Promise<void> {
    return this.write(listed('file', [info]));
  }

  answer(files: readonly ObjectInfo[], belong: boolean): Promise<void> {
    return this.write(listed(belong ? 'accepted' : 'declined', files));
  }

  async learnClock(cameraTime: number, now: number): Promise<void> {
    const offset = cameraTime - now;
    if (this.clockOffset === null || Math.abs(offset - this.clockOffset) > CLOCK_SLACK_MS) {
      await this.write([['clock', `${offset}`]]);
    }
  }

  /**
   * Whose a file is that was not shot while connected. `older` is from before the camera joined, such as another
   * client's on a card put in later.
   */
  judge(info: ObjectInfo): 'ours' | 'older' | 'doubtful' {
    const print = fingerprint(info);
    if (this.vouchedFor.has(print)) return 'ours';
    const time = (parseDate(info.captureDate) ?? NaN) - (this.clockOffset ?? 0);
    const slack = this.knowsClock ? CLOCK_SLACK_MS : UNKNOWN_CLOCK_SLACK_MS;
    if (time < this.joinedAt! - slack) return 'older';
    const isDoubtful =
      this.doubted.has(print) ||
      this.others.some(({ fetched }) => fetched.has(print)) ||
      this.absences.some(({ from, to }) => time >= from && time < to);
    return isDoubtful ? 'doubtful' : 'ours';
  }
}
