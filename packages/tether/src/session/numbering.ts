// Sony and Fujifilm send nothing that was shot while disconnected. Skipped file numbers tell which shots those are.
import { LAST_NUMBER, MAX_GAP_SHOTS, MAX_GAPS, namesInGap, type ShotGap } from '@gallery/contract/gaps';
import { splitFileName } from '@gallery/contract/rules';
import type { Camera } from '../camera-link';
import type { DialectContext } from '../dialects/dialect';
import { appendEntries, cameraKey, type Entry, readEntries } from './entries';

class Numbering {
  gaps: ShotGap[] = [];
  /** Without their extensions. */
  missed: string[] = [];
  private readonly received = new Set<string>();
  private last: { prefix: string; number: number } | null = null;
  private hasDropped = false;

  apply([kind, value]: Entry): void {
    if (kind === 'opened') this.hasDropped = this.last !== null;
    const [, byteSize, name] = (kind === 'shot' && /^(\d+) (.+)$/.exec(value)) || [];
    if (name) this.follow(name, Number(byteSize));
    if (kind === 'cut') this.follow(value, null);
  }

  /** `byteSize` is null for a download that broke off, which may have been the day's last. */
  private follow(name: string, byteSize: number | null): void {
    const { stem } = splitFileName(name);
    const [, prefix, digits] = /^(.*)(\d{4})$/.exec(stem) ?? [];
    if (byteSize !== null) {
      if (this.missed.includes(stem)) this.missed = this.missed.filter((other) => other !== stem);
      this.received.add(stem);
    } else if (this.received.has(stem) || this.missed.includes(stem)) return;
    if (prefix === undefined) return;
    const number = Number(digits);
    // Numbers start again at 0001 after 9999.
    const ahead = this.last?.prefix === prefix ? (number - this.last.number + LAST_NUMBER) % LAST_NUMBER : 0;
    if (ahead >= LAST_NUMBER - MAX_GAP_SHOTS) return;
    // A longer jump is a new card or a reset of the numbering.
    const skipped = this.hasDropped && ahead > 1 && ahead <= MAX_GAP_SHOTS ? ahead - 1 : 0;
    const following = prefix + String((number % LAST_NUMBER) + 1).padStart(4, '0');
    if (byteSize === null) this.miss({ count: skipped + 1, next: { name: following, byteSize: 0 } });
    else if (skipped > 0) this.miss({ count: skipped, next: { name, byteSize } });
    this.last = { prefix, number };
  }

  private miss(gap: ShotGap): void {
    this.gaps = [...this.gaps, gap].slice(-MAX_GAPS);
    this.missed = [...this.missed, ...namesInGap(gap).filter((name) => !this.received.has(name))];
  }
}

/** Kept in the journal, so that a restart of the app counts as the drop that it is. */
export async function withNumbering(camera: Camera, { journal, eventId, device }: DialectContext): Promise<Camera> {
  const name = `${eventId}-${cameraKey(device)}`;
  const numbering = new Numbering();
  for (const entry of await readEntries(journal, name)) numbering.apply(entry);
  const opened: Entry = ['opened', ''];
  let unwritten = [opened];
  numbering.apply(opened);

  async function note(entry: Entry): Promise<void> {
    numbering.apply(entry);
    await appendEntries(journal, name, [...unwritten, entry]);
    unwritten = [];
  }

  return {
    ...camera,
    status: () => ({ ...camera.status(), gaps: numbering.gaps, missed: numbering.missed }),
    poll: (save) =>
      camera.poll(async (file) => {
        // The size that a camera announces can be a placeholder.
        let byteSize = 0;
        const read: typeof file.read = (write) =>
          file.read((piece) => {
            byteSize += piece.length;
            return write(piece);
          });
        await save({ ...file, read }).catch(async (error: unknown) => {
          await note(['cut', file.name]);
          throw error;
        });
        await note(['shot', `${byteSize} ${file.name}`]);
      }),
  };
}
