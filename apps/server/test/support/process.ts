import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BIN = fileURLToPath(new URL('../../../cli/bin/', import.meta.url));

/** The `tethered-gallery` command in a process of its own. */
export function spawnCli(args: string[], env: Record<string, string> = {}) {
  const launch = ['-r', `${BIN}thread-pool.cjs`, `${BIN}from-source.mjs`];
  return watch(spawn(process.execPath, [...launch, ...args], { env: { ...process.env, ...env } }));
}

export function watch(child: ChildProcessWithoutNullStreams) {
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));

  return {
    child,
    exited,
    output: () => output,
    /** Rejects when the process ends first. */
    printed: (pattern: RegExp) =>
      new Promise<RegExpExecArray>((resolve, reject) => {
        const check = () => pattern.test(output) && resolve(pattern.exec(output)!);
        for (const stream of [child.stdout, child.stderr]) stream.on('data', check);
        void exited.then(() => reject(new Error(`The command ended without printing ${pattern}:\n${output}`)));
        check();
      }),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export async function spawnServer(env: Record<string, string>) {
  const cli = spawnCli(['serve'], { PORT: '0', ...env });
  return { ...cli, url: (await cli.printed(/ready at (\S+)\n/))[1]! };
}
