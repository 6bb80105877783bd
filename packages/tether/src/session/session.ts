import type { Clock } from '@gallery/contract/clock';
import type { ShotGap } from '@gallery/contract/gaps';
import { type Brand, kindOfName, TETHER_GIVE_UP_MS, TETHER_RETRY_MS } from '@gallery/contract/rules';
import { describeMissed } from '../advice';
import type { Camera, CameraFile, CameraLink, HeldBack, LinkKind, Notice, Progress } from '../camera-link';
import { type Problem, problemOf } from '../errors';
import { Scope } from '../waiting';
import { SessionLog } from './log';
import { type BeginShot, saveFile } from './saving';
import { Tally } from './tally';

export type TetherState = 'idle' | 'connecting' | 'connected' | 'lost' | 'closed';

export function isActive(state: TetherState): boolean {
  return state !== 'idle' && state !== 'closed';
}

export interface TetherSnapshot {
  state: TetherState;
  brand: Brand;
  link: LinkKind;
  model: string | null;
  battery: number | null;
  shotsReceived: number;
  /** The file being downloaded. */
  receiving: string | null;
  /** What a slow connection is waiting for. */
  progress: Progress | null;
  /** Why the camera is not connected. Null after Disconnect. */
  problem: Problem | null;
  notices: Notice[];
  /** Waits for `answerHeldBack`, while the camera is connected. */
  heldBack: HeldBack | null;
  /** Shots that a drop cost us. They are on the camera's card. */
  gaps: ShotGap[];
}

export interface SessionOptions {
  link: CameraLink;
  clock: Clock;
  beginShot: BeginShot;
  onChange(snapshot: TetherSnapshot): void;
  /** The session as it was when the app last ran. */
  before?: TetherSnapshot;
}

/** How long Disconnect lets a download finish. A Sony never offers the same file twice. */
const LEAVE_LIMIT_MS = 15_000;

interface Run {
  scope: Scope;
  isConnected: boolean;
  stopping: boolean;
  camera?: Camera;
}

/**
 * idle → connecting → connected; a drop makes it lost, which retries every 5 s for 60 s and then becomes closed.
 * A first connection that fails goes back to idle.
 */
export class TetherSession {
  readonly log: SessionLog;
  private current: TetherSnapshot;
  private run: Run | null = null;
  private finished = Promise.resolve();
  private readonly tally: Tally;
  private missedNames: string[] = [];
  private hadGap = false;
  private storageNotice: Notice | null = null;

  constructor(private readonly options: SessionOptions) {
    const { brand, kind: link } = options.link;
    const { model = null, shotsReceived = 0, gaps = [] } = options.before ?? {};
    const unknown = { battery: null, receiving: null, progress: null, problem: null, heldBack: null };
    const state = options.before ? 'closed' : 'idle';
    this.current = { state, brand, link, model, shotsReceived, gaps, notices: [], ...unknown };
    this.tally = new Tally(shotsReceived);
    this.log = new SessionLog(options.clock);
    this.log.add(`${brand} by ${link}`);
  }

  get snapshot(): TetherSnapshot {
    return this.current;
  }

  /** The shots in `gaps` that have not arrived since, by name without extension. */
  get missed(): string[] {
    return this.missedNames;
  }

  /** Also reopens a closed session, which keeps its count. `after` is another session's leaving. */
  connect(after?: Promise<void>): void {
    this.start('connecting', after);
  }

  /** Carries on after a restart of the app as after any drop: the camera may take a while to let the old link go. */
  resume(): void {
    this.start('lost');
  }

  /** `belong` fetches the files that were held back. Otherwise this event never asks about them again. */
  answerHeldBack(belong: boolean): void {
    this.run?.camera?.answerHeldBack?.(belong);
  }

  private start(state: 'connecting' | 'lost', after?: Promise<void>): void {
    if (this.run) return;
    const run: Run = (this.run = { scope: new Scope(this.options.clock), isConnected: false, stopping: false });
    // A camera takes one client at a time, so the last connection must have left.
    this.finished = Promise.all([this.finished, after])
      .then(() => this.keepConnected(run, state === 'lost' ? this.options.clock.now() : null))
      .finally(() => run.scope.close());
    this.update({ state, problem: null });
  }

  /** The state is closed at once. Resolves when the camera has been handed back. */
  disconnect(problem: Problem | null = null): Promise<void> {
    const { run } = this;
    if (run) {
      run.stopping = true;
      if (run.isConnected) run.scope.closeAfter(LEAVE_LIMIT_MS);
      else run.scope.close();
      this.end({ state: 'closed', problem });
    }
    return this.finished;
  }

  private end(change: Pick<TetherSnapshot, 'state' | 'problem'>): void {
    this.run = null;
    this.update({ ...change, progress: null, receiving: null, battery: null, heldBack: null });
  }

  private update(change: Partial<TetherSnapshot>): void {
    const next = { ...this.current, ...change };
    if (JSON.stringify(next) === JSON.stringify(this.current)) return;
    if (next.state !== this.current.state) this.log.add(next.state);
    const kinds = ({ notices }: TetherSnapshot): string => notices.map(({ kind }) => kind).join();
    if (kinds(next) !== kinds(this.current)) this.log.add(`notices ${kinds(next)}`);
    this.current = next;
    this.options.onChange(next);
  }

  private async keepConnected(run: Run, lostAt: number | null): Promise<void> {
    const { clock } = this.options;
    while (!run.stopping) {
      const startedAt = clock.now();
      const giveUpAt = lostAt === null ? null : Math.max(lostAt + TETHER_GIVE_UP_MS, startedAt + TETHER_RETRY_MS);
      const problem = await this.connectOnce(run, giveUpAt);
      if (run.stopping) return;
      const now = clock.now();
      if (run.isConnected) lostAt = now;
      run.isConnected = false;
      if (lostAt === null) return this.end({ state: 'idle', problem });
      // Trying again after a refusal would only show the same prompt again.
      const isRefused = problem?.code === 'permission';
      if (isRefused || now - lostAt >= TETHER_GIVE_UP_MS) return this.end({ state: 'closed', problem });
      this.update({ state: 'lost', problem, progress: null, receiving: null, heldBack: null });
      const sinceLastTick = Math.max(0, now - lostAt) % TETHER_RETRY_MS;
      await Promise.allSettled([run.scope.sleep(TETHER_RETRY_MS - sinceLastTick)]);
    }
  }

  /** Opens the camera and receives from it until the link ends. Returns why it did. */
  private async connectOnce(run: Run, giveUpAt: number | null): Promise<Problem | null> {
    const scope = run.scope.child();
    const keepWaiting = giveUpAt === null ? () => {} : scope.closeAfter(giveUpAt - scope.clock.now());
    const report = (progress: Progress): void => {
      // The camera is there, and what it is doing may take minutes.
      keepWaiting();
      if (!scope.closed) this.update({ progress });
    };
    try {
      const camera = await scope.guard(this.options.link.open({ scope, report, log: (line) => this.log.add(line) }));
      keepWaiting();
      if (run.stopping) return null;
      run.isConnected = true;
      run.camera = camera;
      await this.receive(run, camera);
      return null;
    } catch (error) {
      const problem = problemOf(error);
      this.log.addProblem(problem);
      if (problem.code === 'storage') this.storageNotice = { kind: 'storage', message: problem.message };
      return problem;
    } finally {
      scope.close();
    }
  }

  private async receive(run: Run, camera: Camera): Promise<void> {
    const { brand, model } = camera;
    const publish = (): void => {
      const { battery, notices, heldBack = null, gaps = [], missed = [] } = camera.status();
      this.missedNames = missed;
      const shared = { shotsReceived: this.tally.shots, gaps, notices: [...this.ownNotices(brand), ...notices] };
      this.update(run.stopping ? shared : { ...shared, battery, heldBack, receiving: null });
    };
    const save = async (file: CameraFile): Promise<void> => {
      if (!run.stopping) this.update({ receiving: file.name });
      const startedAt = run.scope.clock.now();
      await saveFile(file, this.options.beginShot);
      this.log.add(`saved ${kindOfName(file.name)} of ${file.size} bytes in ${run.scope.clock.now() - startedAt} ms`);
      this.tally.add(file, run.scope.clock.now());
      this.storageNotice = null;
    };

    this.update({ state: 'connected', brand, model, battery: camera.status().battery, problem: null, progress: null });
    try {
      publish();
      while (!run.stopping) {
        await camera.poll(save);
        publish();
      }
    } catch (error) {
      this.hadGap ||= !camera.catchesUp;
      publish();
      throw error;
    }
    await camera.leave();
  }

  private ownNotices(brand: Brand): Notice[] {
    const notices = this.storageNotice ? [this.storageNotice] : [];
    if (!this.hadGap && this.missed.length === 0) return notices;
    return [...notices, { kind: 'gap', message: describeMissed(brand, this.missed) }];
  }
}
