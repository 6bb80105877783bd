import { rm } from 'node:fs/promises';
import { createApi } from '@gallery/contract';
import { runTask } from '../../src/admin/tasks';
import { readConfig } from '../../src/config';
import { startServer } from '../../src/server';
import { signUp, until } from './account';
import { scaleBackends } from './backends';
import { newDataFolder } from './data-folder';
import { freePorts } from './network';

/** The real server in this process, on a free port. */
export async function startTestServer(settings: Record<string, string> = {}) {
  const dataDir = await newDataFolder();
  const env: Record<string, string> = {
    PORT: '0',
    DATA_DIR: dataDir,
    VISION_THREADS: '1',
    // Nothing listens there, and no look-up leaves this machine.
    DNS_SERVERS: `127.0.0.1:${(await freePorts(1))[0]}`,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    ...(await scaleBackends()),
    ...settings,
  };
  let running = await startServer(readConfig(env));
  const { url } = running;
  env.PORT = new URL(url).port;

  return {
    url,
    dataDir,
    env,
    get context() {
      return running.context;
    },
    /** With no token. */
    api: createApi({ baseUrl: () => url }),
    signUp: (email?: string) => signUp(url, email),
    admin: (name: string, ...args: string[]) => runTask(running.context, { name, args }),
    /** Resolves when no job is due or running. */
    idle: () => until(async () => Object.keys(await running.context.jobs.backlog()).length === 0),

    async storedKeys(folder = '') {
      const keys: string[] = [];
      for await (const { key } of running.context.store.list(folder)) keys.push(key);
      return keys.sort();
    },

    async restart(changes: Record<string, string> = {}) {
      await running.close();
      running = await startServer(readConfig(Object.assign(env, changes)));
    },

    async close() {
      await running.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
