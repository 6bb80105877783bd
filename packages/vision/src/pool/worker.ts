import { getPriority, setPriority } from 'node:os';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import sharp from 'sharp';
import { VisionError } from '../errors';
import * as tasks from '../tasks';
import type { TaskReply, TaskRequest } from './messages';
import { AS_PROCESS } from './own-process';

// Each photo is read once or twice, so libvips's cache would only hold memory.
sharp.cache(false);

/** A large file yields to live shots. */
const PROCESS_NICENESS = 10;

/** A thread with no work collects no garbage, and would hold its last photos' pixels for ever. */
const COLLECT_AFTER_MS = 2000;
setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc') as () => void;
let collection: NodeJS.Timeout | undefined;

const table = tasks as Record<string, (input: never) => unknown>;

export default async function runTask({ task, input }: TaskRequest): Promise<TaskReply> {
  clearTimeout(collection);
  try {
    const run = table[task];
    if (!run) throw new Error(`No vision task is named ${task}.`);
    return { result: await run(input as never) };
  } catch (error) {
    return error instanceof VisionError ? { code: error.code } : { error };
  } finally {
    collection = setTimeout(collectGarbage, COLLECT_AFTER_MS).unref();
  }
}

if (process.argv.includes(AS_PROCESS)) {
  setPriority(Math.max(getPriority(), PROCESS_NICENESS));
  // The server ends this process, once its own running tasks are done.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.once('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.once('message', (request: TaskRequest) => void runTask(request).then((reply) => process.send?.(reply)));
}
