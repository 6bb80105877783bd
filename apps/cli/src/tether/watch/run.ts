import { realpath, stat, statfs } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { plural } from '@gallery/contract/plural';
import { describeDates, NOTE_SEEN_EVERY_MS } from '@gallery/tether';
import { folderJournal } from '@gallery/tether/node';
import { isUnfinished, reasonToSkip } from '@gallery/uploads';
import { untilStopped } from '../../until-stopped';
import { openDestination, shortHash } from '../destination';
import { say } from '../progress';
import { startUploading, type UploadJob } from '../uploading';
import { type Arrival, arrivals, type Listed, listPhotos } from './arrivals';
import { History } from './history';

/** Left free for whatever is writing the photos. */
const RESERVE_BYTES = 2e9;
const ROOM_CHECK_MS = 1000;

function sayLeftOut(files: readonly Listed[]): void {
  const times = files.map(({ modifiedAt }) => modifiedAt).sort((a, b) => a - b);
  const which = `${files.length === 1 ? files[0]!.path : plural(files.length, 'file')}${describeDates(times[0]!, times.at(-1)!)}`;
  say(`Left out ${which}: sent to another event, or written long after the last watch. --include-older sends these.`);
}

/** Runs until Ctrl-C. Each photo is copied into the queue, so its folder may be emptied or its card taken out. */
export async function runWatch(folder: string, job: UploadJob): Promise<void> {
  const { server, stateDir } = job;
  if (!(await stat(folder).catch(() => null))?.isDirectory()) throw new Error(`${folder} is not a folder.`);
  const journal = folderJournal(join(stateDir, 'folders'));
  const destination = await openDestination(server, job.eventId, journal);
  const { eventId, eventName, key } = destination;
  const root = await realpath(folder);
  const name = `watch-${shortHash(`${key} ${eventId} ${root}`)}`;
  const present = await listPhotos(root);
  const history = await History.open(journal, { name, eventId }, present, Date.now());
  const isDoubted = ({ mark }: Listed): boolean => !job.includeOlder && history.doubted.has(mark);
  const leftOut = present.filter((file) => isDoubted(file) && !history.taken.has(file.mark));
  const settled = new Set([...history.taken, ...leftOut.map(({ mark }) => mark)]);
  const cutShort = new Set<string>();
  const { queue, ended, finish } = await startUploading(`watch-${shortHash(`${key} ${root}`)}`, job, destination);
  const stopping = new AbortController();

  async function waitForRoom(byteSize: number): Promise<void> {
    while (queue.items().some(isUnfinished) && !stopping.signal.aborted) {
      const { bavail, bsize } = await statfs(stateDir);
      if (bavail * bsize > byteSize + RESERVE_BYTES) return;
      await sleep(ROOM_CHECK_MS);
    }
  }

  async function take({ path, mark, bytes, byteSize, modifiedAt }: Arrival): Promise<void> {
    const shot = { eventId, name: basename(path), capturedAt: modifiedAt };
    const reason = await reasonToSkip({ ...shot, byteSize, readStart: async () => bytes });
    if (reason) return say(`Skipped ${path}. ${reason}`);
    await waitForRoom(byteSize);
    const writer = await queue.begin(shot);
    await writer.write(bytes).catch((error: unknown) => writer.abort().then(() => Promise.reject(error)));
    await writer.commit();
    // After a kill between the two steps the file is queued again, and the server knows its bytes.
    await history.add(mark);
    say(`Found ${path}`);
  }

  async function follow(): Promise<void> {
    for await (const arrival of arrivals(root, settled, stopping.signal)) {
      const { path, mark, isCut } = arrival;
      settled.add(mark);
      cutShort[isCut ? 'add' : 'delete'](path);
      if (isCut) say(`Waiting for the rest of ${path}. If that is all there is, import it in the app.`);
      else if (isDoubted(arrival)) sayLeftOut([arrival]);
      else await take(arrival);
    }
  }

  say(`Watching ${folder} for ${eventName ?? 'the event'}. Ctrl-C stops.`);
  if (leftOut.length > 0) sayLeftOut(leftOut);
  const following = follow();
  // A missed note only makes the next start more careful.
  const noting = setInterval(() => void history.noteSeen().catch(() => {}), NOTE_SEEN_EVERY_MS);
  try {
    await Promise.race([untilStopped(), ended, following]);
  } finally {
    clearInterval(noting);
    stopping.abort();
    await following.catch(() => {});
    await finish();
    if (cutShort.size > 0) say(`Cut short, and not sent: ${[...cutShort].join(', ')}`);
  }
}
