// A file sent under a temporary name waits in the store for its real one, which pairs a RAW with its JPEG.
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { defineJob } from '../../jobs/definition';
import { eventFolder, MissingFileError } from '../../store/media-store';
import { takeFile, withArrival } from '../pipeline/intake';

const RENAME_LIMIT_SECONDS = 60;

export interface Arrival {
  eventId: string;
  name: string;
  sender: { id: string; name: string };
}

export type Parked = Arrival & { storageKey: string };

/** Takes a file that was never renamed, also after a crash. */
export const unparkJob = defineJob<Parked>('take-parked-ftp-file');

export async function park(context: Context, arrival: Arrival, bytes: AsyncIterable<Buffer>): Promise<Parked> {
  const { db, jobs, store } = context;
  const parked = { ...arrival, storageKey: `${eventFolder(arrival.eventId)}ftp/${randomUUID()}` };
  await withArrival(context, { ...arrival, bytes }, (path) => store.putFile(parked.storageKey, path));
  await jobs.send(db, unparkJob, parked, { delaySeconds: RENAME_LIMIT_SECONDS });
  return parked;
}

/** Safe to repeat. */
export async function unpark(context: Context, { storageKey, ...arrival }: Parked): Promise<void> {
  const stored = await context.store.open(storageKey).catch((error: unknown) => {
    if (!(error instanceof MissingFileError)) throw error;
  });
  if (!stored) return;
  await takeFile(context, { ...arrival, bytes: stored.stream }).finally(() => stored.stream.destroy());
  await context.store.remove(storageKey);
}
