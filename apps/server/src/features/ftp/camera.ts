import { TETHER_REPORT_MS } from '@gallery/contract';
import type { Context } from '../../context';
import { findLiveKey } from '../keys/repository';
import type { KeyRow } from '../keys/tables';
import { countShotsOfKey } from '../tether/repository';
import { reportSession } from '../tether/service';
import type { Control } from './control';

const LOOK_EVERY_MS = 2000;
/** Many cameras connect for each shot, and are not gone in between. */
const LINGER_MS = 60_000;
/** A camera that lost its network leaves a dead connection behind, so the oldest gives way. */
const MAX_CONNECTIONS = 8;
const SAME_CUTS_BELIEVED = 3;

/** Whoever is logged in with one key. It shows as a tether session, under the key's id. */
export class FtpCamera {
  private readonly connections = new Set<Control>();
  private readonly timer = setInterval(() => this.look(), LOOK_EVERY_MS);
  private reporting = Promise.resolve();
  private reportedAt = -Infinity;
  private leftAt = 0;
  private cut = { attempt: '', times: 0 };

  constructor(
    private readonly context: Pick<Context, 'db' | 'log'>,
    readonly key: KeyRow,
    private readonly onGone: () => void,
  ) {}

  add(control: Control): void {
    this.connections.add(control);
    control.once('gone', () => {
      this.connections.delete(control);
      this.leftAt = Date.now();
    });
    if (this.connections.size > MAX_CONNECTIONS) [...this.connections][0]!.commandSocket.destroy();
    if (this.reportedAt === -Infinity) this.look();
  }

  sentFile(): void {
    this.reportedAt = 0;
  }

  /** A file that is damaged on the card would hold up every shot behind it, so one that keeps ending alike is taken. */
  insists(attempt: string): boolean {
    this.cut = { attempt, times: attempt === this.cut.attempt ? this.cut.times + 1 : 1 };
    return this.cut.times >= SAME_CUTS_BELIEVED;
  }

  private look(): void {
    if (this.connections.size === 0 && Date.now() - this.leftAt > LINGER_MS) void this.close();
    else if (Date.now() - this.reportedAt >= TETHER_REPORT_MS) this.report('connected');
  }

  private report(state: 'connected' | 'closed'): void {
    const { db, log } = this.context;
    const { id, eventId } = this.key;
    this.reportedAt = Date.now();
    this.reporting = this.reporting
      .then(async () => {
        if (!(await findLiveKey(db, 'id', id)))
          return this.connections.forEach(({ commandSocket }) => commandSocket.destroy());
        const shotsReceived = await countShotsOfKey(db, eventId, id);
        const unknown = { brand: null, model: null, battery: null };
        await reportSession(db, { id, eventId, keyId: id, link: 'ftp', state, shotsReceived, ...unknown });
      })
      .catch((error: unknown) => log.warn({ err: error }, 'could not report an FTP camera'));
  }

  close(): Promise<void> {
    clearInterval(this.timer);
    this.onGone();
    this.report('closed');
    return this.reporting;
  }
}
