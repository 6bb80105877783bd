import sharp from 'sharp';
import { VisionError } from '../errors';
import * as tasks from '../tasks';
import type { TaskReply, TaskRequest } from './messages';

// Each photo is read once or twice, so libvips's cache would only hold memory.
sharp.cache(false);

const table = tasks as Record<string, (input: never) => unknown>;

export default async function runTask({ task, input }: TaskRequest): Promise<TaskReply> {
  try {
    const run = table[task];
    if (!run) throw new Error(`No vision task is named ${task}.`);
    return { result: await run(input as never) };
  } catch (error) {
    return error instanceof VisionError ? { code: error.code } : { error };
  }
}
