import { realpath, stat, statfs } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { folderJournal } from '@gallery/tether/node';
import { isUnfinished, reasonToSkip } from '@gallery/uploads';
import { untilStopped } from '../../until-stopped';
import { openDestination, shortHash } from '../destination';
import { say } from '../progress';
import { startUploading } from '../uploading';
import { type Arrival, arrivals } from './arrivals';

/** Left free for whatever is writing the photos. */
const RESERVE_BYTES = 2e9;
const ROOM_CHECK_MS = 1000;

export interface WatchJob {
  folder: string;
  server: string;
  eventId?: string;
  stateDir: string;
}

/** Runs until Ctrl-C. Each photo is copied into the queue, so its folder may be emptied or its card taken out. */
export async function runWatch({ folder, server, stateDir, ...job }: WatchJob): Promise<void> {
  if (!(await stat(folder).catch(() => null))?.isDirectory()) throw new Error(`${folder} is not a folder.`);
  const journal = folderJournal(join(stateDir, 'folders'));
  const destination = await openDestination(server, job.eventId, journal);
  const { eventId, eventName, key } = destination;
  const name = `watch-${shortHash(`${key} ${eventId} ${await realpath(folder)}`)}`;
  const { queue, ended, finish } = await startUploading(join(stateDir, name), server, destination);
  const taken = new Set((await journal.read(name)).split('\n'));
  const stopping = new AbortController();

  async function waitForRoom(byteSize: number): Promise<void> {
    while (queue.items().some(isUnfinished) && !stopping.signal.aborted) {
      const { bavail, bsize } = await statfs(stateDir);
      if (bavail * bsize > byteSize + RESERVE_BYTES) return;
      await sleep(ROOM_CHECK_MS);
    }
  }

  async function take({ path, bytes, byteSize, modifiedAt }: Arrival): Promise<void> {
    const shot = { eventId, name: basename(path), capturedAt: modifiedAt };
    const reason = await reasonToSkip({ ...shot, byteSize, readStart: async () => bytes });
    if (reason) return say(`Skipped ${path}. ${reason}`);
    await waitForRoom(byteSize);
    const writer = await queue.begin(shot);
    await writer.write(bytes).catch((error: unknown) => writer.abort().then(() => Promise.reject(error)));
    await writer.commit();
    say(`Found ${path}`);
  }

  async function follow(): Promise<void> {
    for await (const arrival of arrivals(folder, taken, stopping.signal)) {
      await take(arrival);
      taken.add(arrival.mark);
      // After a kill between the two steps the file is queued again, and the server knows its bytes.
      await journal.append(name, `\n${arrival.mark}`);
    }
  }

  say(`Watching ${folder} for ${eventName ?? 'the event'}. Ctrl-C stops.`);
  const following = follow();
  try {
    await Promise.race([untilStopped(), ended, following]);
  } finally {
    stopping.abort();
    await following.catch(() => {});
    await finish();
  }
}
