import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { systemClock as clock } from '@gallery/contract/clock';
import { type Brand, TETHER_GIVE_UP_MS, TETHER_RETRY_MS } from '@gallery/contract/rules';
import {
  type CameraAddress,
  describeHeldBack,
  describeProblem,
  formatAddress,
  type Problem,
  SessionReporter,
  TetherSession,
  type TetherSnapshot,
  wifiLink,
} from '@gallery/tether';
import { folderJournal, nodeNetwork } from '@gallery/tether/node';
import { untilStopped } from '../until-stopped';
import { openDestination } from './destination';
import { say, sessionPrinter } from './progress';
import { startUploading, type UploadJob } from './uploading';

/** Shorter than between retries of a lost camera: the owner is standing by, waiting for it to connect. */
const FIRST_RETRY_MS = 1000;

export interface TetherJob extends UploadJob {
  brand: Brand;
  address: CameraAddress;
}

/** Runs until Ctrl-C, unless the camera never appears or the event is deleted. */
export async function runTether({ brand, address, ...job }: TetherJob): Promise<void> {
  const journal = folderJournal(join(job.stateDir, 'cameras'));
  const destination = await openDestination(job.server, job.eventId, journal);
  const { api, key, eventId, eventName } = destination;
  const { queue, ended, finish } = await startUploading(`uploads-${key}`, job, destination);
  say(`Connecting to ${formatAddress(address)} for ${eventName ?? 'the event'}. Ctrl-C stops.`);

  let fail: (error: Error) => void;
  const failed = new Promise<never>((_, reject) => (fail = reject));
  const onEventGone = (problem: Problem): void => fail(new Error(problem.message));
  const reporter = new SessionReporter({ api, clock, eventId, sessionId: randomUUID(), onEventGone });
  const print = sessionPrinter();
  const giveUpAt = clock.now() + TETHER_GIVE_UP_MS;
  let cancelRetry = (): void => {};

  let leftOut = '';

  /** They are never refused for good, so that a later run with the flag still finds them. */
  function settleOlder(files: string): void {
    if (job.includeOlder) queueMicrotask(() => session.answerHeldBack(true));
    else if (files !== leftOut) say(`${(leftOut = files)} They were left out; --include-older sends them.`);
  }

  /** Nobody is at the keyboard to reopen a closed session, so a camera that was here once is waited for. */
  function onChange(snapshot: TetherSnapshot): void {
    const { state, problem, model } = snapshot;
    const hasEnded = problem && (state === 'idle' || state === 'closed');
    const mayAppear = (problem?.code === 'not-found' || problem?.code === 'link') && clock.now() < giveUpAt;
    reporter.update(snapshot);
    if (hasEnded && model === null && !mayAppear) return fail(new Error(describeProblem(problem)));
    print(snapshot);
    if (snapshot.heldBack) settleOlder(describeHeldBack(snapshot.heldBack));
    if (hasEnded) cancelRetry = clock.after(model === null ? FIRST_RETRY_MS : TETHER_RETRY_MS, () => session.connect());
  }

  const session = new TetherSession({
    link: wifiLink({ brand, eventId, address, network: nodeNetwork, journal, randomUuid: randomUUID }),
    clock,
    onChange,
    async beginShot(shot) {
      const writer = await queue.begin({ ...shot, eventId });
      return { ...writer, commit: () => writer.commit().then(() => say(`Received ${shot.name}`)) };
    },
  });
  session.connect();
  try {
    await Promise.race([untilStopped(), failed, ended]);
  } finally {
    cancelRetry();
    await session.disconnect();
    await Promise.all([reporter.stop(), finish()]);
    say(`Shots received: ${session.snapshot.shotsReceived}.`);
  }
}
