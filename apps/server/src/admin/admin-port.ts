import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Fastify from 'fastify';
import type { Context } from '../context';
import { SetupError } from '../errors';
import { runTask, type AdminCall } from './tasks';

const addressFile = (dataDir: string): string => join(dataDir, 'admin-address');

/**
 * The embedded database admits one process, so a running server carries out the operator's commands itself. The port
 * is on loopback, and its secret path is readable only by the data folder's owner.
 */
export async function openAdminPort(context: Context): Promise<() => Promise<void>> {
  const path = `/${randomUUID()}`;
  const app = Fastify().post<{ Body: AdminCall }>(path, ({ body }) => runTask(context, body));
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const file = addressFile(context.config.DATA_DIR);
  await writeFile(file, origin + path, { mode: 0o600 });
  return async () => {
    await rm(file, { force: true });
    await app.close();
  };
}

/** Null when the process that holds the folder takes no commands, as while it starts. */
export async function callAdminPort(dataDir: string, call: AdminCall): Promise<string | null> {
  const response = await readFile(addressFile(dataDir), 'utf8')
    .then((url) =>
      fetch(url, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(call) }),
    )
    .catch(() => null);
  if (!response) return null;
  if (!response.ok) throw new SetupError(((await response.json()) as { message: string }).message);
  return response.text();
}
