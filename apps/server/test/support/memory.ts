// Reads Linux's /proc.
import { readdirSync, readFileSync } from 'node:fs';

/** A process or a thread can end while it is being read. */
function unlessGone<T>(read: () => T, otherwise: T) {
  try {
    return read();
  } catch {
    return otherwise;
  }
}

export const procFile = (pid: number, name: string) =>
  unlessGone(() => readFileSync(`/proc/${pid}/${name}`, 'utf8'), '');

/** A process, and then all that it started. */
export function family(pid: number): number[] {
  const parentOf = (other: number) => Number(/\) \S (\d+)/.exec(procFile(other, 'stat'))?.[1]);
  const children = readdirSync('/proc')
    .map(Number)
    .filter((other) => other > 0 && parentOf(other) === pid);
  return [pid, ...children];
}

/** Leaves out mapped files, which processes share and the system can drop. */
export function ownMegabytes(pids: number[]) {
  return pids.reduce((sum, pid) => sum + Number(/RssAnon:\s+(\d+)/.exec(procFile(pid, 'status'))?.[1] ?? 0) / 1000, 0);
}
