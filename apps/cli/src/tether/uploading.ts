import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { summarise, type UploadItem, type UploadQueue } from '@gallery/uploads';
import { openFolderQueue } from '@gallery/uploads/node';
import type { Destination } from './destination';
import { printUploads, say } from './progress';

/** At Ctrl-C, uploads that are nearly done get this long. */
const FINISH_UPLOADS_MS = 3000;

export interface UploadJob {
  server: string;
  /** A shooter's key names its own. */
  eventId?: string;
  stateDir: string;
  includeOlder?: boolean;
  includeStranded?: boolean;
}

export interface Uploading {
  queue: UploadQueue;
  /** Rejects once nothing more can be sent to the event. */
  ended: Promise<never>;
  /** Says what is left for the next run. */
  finish(): Promise<void>;
}

/** That another event was deleted may show only now, when its files are tried. */
function settleStranded(queue: UploadQueue, eventId: string, belong = false): void {
  let isSaid = false;
  function settle(item: UploadItem): void {
    if (!item.eventGone || item.eventId === eventId) return;
    if (belong) queue.move(item.id, eventId);
    else if (!isSaid) say('Files of a deleted event wait in the queue. --include-stranded sends them to this one.');
    isSaid = true;
  }
  queue.items().forEach(settle);
  queue.subscribe((event) => event.type === 'failed' && settle(event.item));
}

/** A queue that prints its progress, and that has taken up what an earlier run left in its folder. */
export async function startUploading(folder: string, job: UploadJob, to: Destination): Promise<Uploading> {
  const queue = await openFolderQueue({ folder: join(job.stateDir, folder), serverUrl: job.server, api: to.api });
  const ended = new Promise<never>((_, reject) =>
    queue.subscribe((event) => {
      const isGone = event.type === 'failed' && event.item.eventGone && event.item.eventId === to.eventId;
      if (isGone) reject(new Error('The event has been deleted. --include-stranded sends its files to another.'));
      if (event.type === 'holds' && event.holds.includes('key-ended')) reject(new Error('The key has ended.'));
    }),
  );
  ended.catch(() => {});
  printUploads(queue);
  settleStranded(queue, to.eventId, job.includeStranded);
  queue.retryAll();
  const leftOver = summarise(queue.items()).waiting;
  if (to.eventName === null) say('The server cannot be reached. Shots are kept on this computer until it can.');
  if (leftOver > 0) say(`Files left from an earlier run: ${leftOver}. Uploading them.`);

  async function finish(): Promise<void> {
    const over = new AbortController();
    await Promise.race([queue.settled(), sleep(FINISH_UPLOADS_MS, null, { signal: over.signal })]);
    over.abort();
    const { waiting, failed } = summarise(queue.items());
    await queue.stop();
    if (waiting + failed > 0) say(`Files not yet uploaded: ${waiting + failed}. Run this command again to send them.`);
  }
  return { queue, ended, finish };
}
