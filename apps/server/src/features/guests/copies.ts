// Marked and cleaned copies can be made again, so the store keeps only the latest, and gives way to uploads.
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { defineJob } from '../../jobs/definition';
import { copiesPast, forgetCopy, listCopy } from './copies-repository';

const MAX_COPIES_BYTES = 2 * 1024 ** 3;
/** Beyond the disk's reserve. Copies stop here and all go at half of it, well before an upload would be refused. */
const HEADROOM_BYTES = 1024 ** 3;
const TRIM_DELAY_SECONDS = 10;
const TRIM_EVERY_BYTES = 32 * 1024 ** 2;

export const trimCopiesJob = defineJob('trim-guest-copies', { coalesce: true, schedule: '*/10 * * * *' });

let bytesSinceTrim = 0;

/** A copy that cannot be kept is still served. */
export async function keepCopy(context: Context, eventId: string, key: string, bytes: Uint8Array): Promise<void> {
  const { db, jobs, log, scratch, store } = context;
  try {
    await scratch.requireRoom(HEADROOM_BYTES);
    // Listed first, so that a crash leaves no file that nothing would remove.
    await listCopy(db, { key, eventId, bytes: bytes.length });
    await store.put(key, bytes);
    bytesSinceTrim += bytes.length;
    if (bytesSinceTrim < TRIM_EVERY_BYTES) return;
    bytesSinceTrim = 0;
    await jobs.send(db, trimCopiesJob, {}, { key: 'all', delaySeconds: TRIM_DELAY_SECONDS });
  } catch (error) {
    if (!(error instanceof Refusal)) log.warn({ err: error }, 'a guest image was not cached');
  }
}

export async function trimCopies({ db, scratch, store }: Context, maxBytes = MAX_COPIES_BYTES): Promise<void> {
  const allowed = await scratch.requireRoom(HEADROOM_BYTES / 2).then(
    () => maxBytes,
    () => 0,
  );
  for (const key of await copiesPast(db, allowed)) {
    await (key.endsWith('/') ? store.removeFolder(key) : store.remove(key));
    await forgetCopy(db, key);
  }
}
