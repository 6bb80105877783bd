import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Brand, TETHER_GIVE_UP_MS, TETHER_RETRY_MS } from '@gallery/contract/rules';
import {
  type CameraAddress,
  describeProblem,
  formatAddress,
  SessionReporter,
  TetherSession,
  type TetherSnapshot,
  wifiLink,
} from '@gallery/tether';
import { folderJournal, nodeNetwork } from '@gallery/tether/node';
import { summarise, systemClock as clock } from '@gallery/uploads';
import { openFolderQueue } from '@gallery/uploads/node';
import { untilStopped } from '../until-stopped';
import { openDestination } from './destination';
import { printUploads, say, sessionPrinter } from './progress';

/** At Ctrl-C, uploads that are nearly done get this long. */
const FINISH_UPLOADS_MS = 3000;
/** Shorter than between retries of a lost camera: the owner is standing by, waiting for it to connect. */
const FIRST_RETRY_MS = 1000;

export interface TetherJob {
  brand: Brand;
  address: CameraAddress;
  server: string;
  eventId: string;
  stateDir: string;
}

/** Runs until Ctrl-C, unless the camera never appears or the event is deleted. */
export async function runTether({ brand, address, server, eventId, stateDir }: TetherJob): Promise<void> {
  const journal = folderJournal(join(stateDir, 'cameras'));
  const { api, key, eventName } = await openDestination(server, eventId, journal);
  const queue = await openFolderQueue({ folder: join(stateDir, `uploads-${key}`), serverUrl: server, api });
  printUploads(queue);
  queue.retryAll();
  const leftOver = summarise(queue.items()).waiting;
  if (eventName === null) say('The server cannot be reached. Shots are kept on this computer until it can.');
  if (leftOver > 0) say(`Files left from an earlier run: ${leftOver}. Uploading them.`);
  say(`Connecting to ${formatAddress(address)} for ${eventName ?? 'the event'}. Ctrl-C stops.`);

  let fail: (error: Error) => void;
  const failed = new Promise<never>((_, reject) => (fail = reject));
  const onEventGone = (): void => fail(new Error('The event has been deleted.'));
  const reporter = new SessionReporter({ api, clock, eventId, sessionId: randomUUID(), onEventGone });
  const print = sessionPrinter();
  const giveUpAt = clock.now() + TETHER_GIVE_UP_MS;
  let cancelRetry = (): void => {};

  /** Nobody is at the keyboard to reopen a closed session, so a camera that was here once is waited for. */
  function onChange(snapshot: TetherSnapshot): void {
    const { state, problem, model } = snapshot;
    const hasEnded = problem && (state === 'idle' || state === 'closed');
    const mayAppear = (problem?.code === 'not-found' || problem?.code === 'link') && clock.now() < giveUpAt;
    reporter.update(snapshot);
    if (hasEnded && model === null && !mayAppear) return fail(new Error(describeProblem(problem)));
    print(snapshot);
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
    await Promise.race([untilStopped(), failed]);
  } finally {
    cancelRetry();
    await session.disconnect();
    await Promise.all([
      reporter.flushed(),
      Promise.race([queue.settled(), sleep(FINISH_UPLOADS_MS, null, { ref: false })]),
    ]);
    const { waiting, failed: refused } = summarise(queue.items());
    await queue.stop();
    say(`Shots received: ${session.snapshot.shotsReceived}.`);
    if (waiting + refused > 0)
      say(`Files not yet uploaded: ${waiting + refused}. Run this command again to send them.`);
  }
}
