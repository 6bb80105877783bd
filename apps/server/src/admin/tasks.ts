import { dumpTask } from '../backup/dump-database';
import type { Context } from '../context';
import { SetupError } from '../errors';
import type { AdminTask } from '../feature';
import { features } from '../features';

export interface AdminCall {
  name: string;
  args: string[];
}

export const adminTasks: AdminTask[] = features.flatMap((feature) => feature.admin ?? []);

export async function runTask(context: Context, { name, args }: AdminCall): Promise<string> {
  const task = [...adminTasks, dumpTask].find((candidate) => candidate.name === name);
  if (!task) throw new SetupError(`There is no admin task named ${name}.`);
  return task.run(context, args);
}
