import type { Journal } from '../platform';
import type { DeviceInfo, ObjectInfo } from '../ptp/datasets';
import { storing } from './saving';

const MINUTE_MS = 60_000;
/** How far a camera's clock may drift or be corrected without counting as another time. */
const CLOCK_SLACK_MS = 10 * MINUTE_MS;
/** Until the camera has shown its clock, it may be set to any time zone. */
const UNKNOWN_CLOCK_SLACK_MS = 14 * 60 * MINUTE_MS;
const MAX_NAME_CHARS = 64;

/** Handles change between connections, so a file is known by what it is. */
function fingerprint({ name, size, captureDate }: ObjectInfo): string {
  return `${name} ${size} ${captureDate}`.replace(/\s/g, ' ');
}

export function cameraKey({ model, serial }: DeviceInfo): string {
  return `${model}-${serial}`.replace(/[^a-z0-9]+/gi, '-').slice(0, MAX_NAME_CHARS);
}

/**
 * What one event knows of one camera's card: the files that were there when it joined, and those fetched since.
 * Each entry is a line between newlines, so one torn by a crash is ignored and costs only a second download.
 */
export class Ledger {
  private readonly files = new Set<string>();
  private joinedAt: number | null = null;
  /** The camera's clock minus ours. */
  private clockOffset: number | null = null;

  private constructor(
    private readonly journal: Journal,
    private readonly name: string,
  ) {}

  static async open(journal: Journal, eventId: string, device: DeviceInfo): Promise<Ledger> {
    const ledger = new Ledger(journal, `${eventId}-${cameraKey(device)}`);
    for (const line of (await journal.read(ledger.name)).split('\n')) ledger.apply(line);
    return ledger;
  }

  private apply(line: string): void {
    const [, kind, value = ''] = /^(file|joined|clock) (.*);$/.exec(line) ?? [];
    if (kind === 'file') this.files.add(value);
    if (kind === 'joined') this.joinedAt = Number(value);
    if (kind === 'clock') this.clockOffset = Number(value);
  }

  private async write(entries: string[]): Promise<void> {
    const lines = entries.map((entry) => `${entry};`);
    await storing(this.journal.append(this.name, `\n${lines.join('\n')}\n`));
    for (const line of lines) this.apply(line);
  }

  get hasJoined(): boolean {
    return this.joinedAt !== null;
  }

  get knowsClock(): boolean {
    return this.clockOffset !== null;
  }

  join(baseline: readonly ObjectInfo[], now: number): Promise<void> {
    return this.write([...baseline.map((info) => `file ${fingerprint(info)}`), `joined ${now}`]);
  }

  has(info: ObjectInfo): boolean {
    return this.files.has(fingerprint(info));
  }

  add(info: ObjectInfo): Promise<void> {
    return this.write([`file ${fingerprint(info)}`]);
  }

  async learnClock(cameraTime: number, now: number): Promise<void> {
    const offset = cameraTime - now;
    if (this.clockOffset === null || Math.abs(offset - this.clockOffset) > CLOCK_SLACK_MS) {
      await this.write([`clock ${offset}`]);
    }
  }

  /** True for a photo from before the camera joined, such as another client's on a card put in later. */
  predates(capturedAt: number): boolean {
    const slack = this.knowsClock ? CLOCK_SLACK_MS : UNKNOWN_CLOCK_SLACK_MS;
    return this.joinedAt !== null && capturedAt < this.joinedAt + (this.clockOffset ?? 0) - slack;
  }
}
