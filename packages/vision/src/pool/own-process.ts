import { fork } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { TaskReply, TaskRequest } from './messages';

/** The argument that tells the worker's module to serve its parent process. */
export const AS_PROCESS = '--vision-process';

/**
 * Runs one task in a process that then ends. All of its memory goes back to the system, which a thread's does not, and
 * running out of memory ends this process and not the server.
 */
export async function runInOwnProcess(
  workerUrl: string,
  request: TaskRequest,
  signal: AbortSignal,
): Promise<TaskReply> {
  const child = fork(fileURLToPath(workerUrl), [AS_PROCESS], {
    execArgv: [],
    serialization: 'advanced',
    signal,
    killSignal: 'SIGKILL',
  });
  const closed = once(child, 'close');
  let reply: TaskReply | undefined;
  child.once('message', (message) => {
    reply = message as TaskReply;
    child.kill('SIGKILL');
  });
  child.send(request, () => {});
  // Only Linux has this file. It makes the child the kernel's first choice.
  void writeFile(`/proc/${child.pid}/oom_score_adj`, '1000').catch(() => {});
  const [code, killedBy] = await closed;
  if (!reply) throw new Error(`The process ended with ${killedBy ?? code}.`);
  return reply;
}
