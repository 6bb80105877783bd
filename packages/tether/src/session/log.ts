import type { Clock } from '@gallery/contract/clock';
import type { Problem } from '../errors';

/** The start tells how the camera came up, and the end what went wrong. */
const FIRST_LINES = 300;
const LAST_LINES = 700;

/** What happened in a session, for a fault report. It holds no pictures, file names, addresses, serial numbers or keys. */
export class SessionLog {
  private readonly lines: string[] = [];
  private readonly startedAt: number;

  constructor(private readonly clock: Clock) {
    this.startedAt = clock.now();
  }

  add(line: string): void {
    this.lines.push(`${((this.clock.now() - this.startedAt) / 1000).toFixed(3)} ${line}`);
    if (this.lines.length > FIRST_LINES + LAST_LINES) this.lines.splice(FIRST_LINES, 2, '…');
  }

  /** Other problems' words are our own advice, which may quote an address. A system's may hold one, or a path. */
  addProblem({ code, message }: Problem): void {
    const words = code === 'link' || code === 'storage' ? message : '';
    this.add(`problem ${code} ${words.replace(/\S*(?:[/\\@"']|\w[.:]+\w|::)\S*/g, '…')}`);
  }

  toString(): string {
    return this.lines.join('\n');
  }
}
