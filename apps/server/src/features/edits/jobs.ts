import { setTimeout } from 'node:timers/promises';
import { BATCH_CHUNK } from '@gallery/contract';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { eachAtOnce } from '../../each-at-once';
import { handle, type JobHandler } from '../../jobs/definition';
import { chunkJob, remakeJob, saveJob } from './queueing';
import { remakeEdits } from './remake';
import { renderEdit, type RenderParts } from './render';
import { editsOfJob, isAnyShotWaiting } from './repository';

/** Before each photo a batch waits up to this long for new shots to be analysed: it gives way, but never stalls. */
const GIVE_WAY = { checks: 8, everyMs: 250 };

async function giveWayToNewShots(db: Db, signal: AbortSignal): Promise<void> {
  for (let check = 0; check < GIVE_WAY.checks && !signal.aborted && (await isAnyShotWaiting(db)); check++) {
    await setTimeout(GIVE_WAY.everyMs, undefined, { signal });
  }
}

/** The pending rows are the batch's only state, so after a restart it carries on where it was. */
async function renderChunk(parts: RenderParts, jobId: string, signal: AbortSignal): Promise<void> {
  const { db, jobs, vision } = parts;
  const waiting = await editsOfJob(db, jobId, 'pending', BATCH_CHUNK);
  if (waiting.length === 0) return;
  await eachAtOnce(waiting, vision.threads.bulk, async (edit) => {
    await giveWayToNewShots(db, signal);
    await renderEdit(parts, edit.id, 'bulk', signal);
  });
  // The next chunk goes to the back of the queue, so that batches take turns.
  await jobs.send(db, chunkJob, { jobId }, { key: jobId });
}

export function editJobs(context: Context): JobHandler[] {
  return [
    handle(saveJob, async ({ jobId }, { signal }) => {
      const [edit] = await editsOfJob(context.db, jobId, 'pending', 1);
      if (edit) await renderEdit(context, edit.id, 'interactive', signal);
    }),
    handle(chunkJob, ({ jobId }, { signal }) => renderChunk(context, jobId, signal)),
    handle(remakeJob, ({ photoId }, run) => remakeEdits(context, photoId, run)),
  ];
}
