// A maker's program fills the same folder at every job, so not all that lies there belongs to this event.
import { type Journal, ORDINARY_DROP_MS } from '@gallery/tether';

const EVERY_EVENT = 'watched-files';

type Entry = [kind: 'taken' | 'doubted', mark: string] | [kind: 'seen', at: number];

/** Each entry is a line between newlines, so one torn by a crash is ignored. */
async function read<Line>(journal: Journal, name: string): Promise<Line[]> {
  return [...(await journal.read(name)).matchAll(/^(\[.*\]);$/gm)].map(([, line]) => JSON.parse(line!) as Line);
}

const append = (journal: Journal, name: string, lines: unknown[]): Promise<void> =>
  journal.append(name, `\n${lines.map((line) => `${JSON.stringify(line)};\n`).join('')}`);

/** What one event knows of one folder's files, by their marks. */
export class History {
  readonly taken = new Set<string>();
  /** Sent to another event, or written while this one was long unwatched. */
  readonly doubted = new Set<string>();

  private constructor(
    private readonly journal: Journal,
    private readonly name: string,
    private readonly eventId: string,
  ) {}

  static async open(
    journal: Journal,
    { name, eventId }: { name: string; eventId: string },
    present: readonly { mark: string; modifiedAt: number }[],
    now: number,
  ): Promise<History> {
    const history = new History(journal, name, eventId);
    let seenAt = Infinity;
    for (const [kind, value] of await read<Entry>(journal, name)) {
      if (kind === 'seen') seenAt = value;
      else history[kind].add(value);
    }
    for (const [event, mark] of await read<[string, string]>(journal, EVERY_EVENT)) {
      if (event !== eventId) history.doubted.add(mark);
    }
    const absentFrom = seenAt + ORDINARY_DROP_MS;
    // A card's dates are by its camera's clock, which may be hours ahead.
    const late = now < absentFrom ? [] : present.filter(({ modifiedAt }) => modifiedAt >= absentFrom);
    for (const { mark } of late) history.doubted.add(mark);
    await append(journal, name, [...late.map(({ mark }) => ['doubted', mark]), ['seen', now]]);
    return history;
  }

  noteSeen(): Promise<void> {
    return append(this.journal, this.name, [['seen', Date.now()]]);
  }

  async add(mark: string): Promise<void> {
    await append(this.journal, EVERY_EVENT, [[this.eventId, mark]]);
    await append(this.journal, this.name, [['taken', mark]]);
  }
}
