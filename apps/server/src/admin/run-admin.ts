import type { Config } from '../config';
import { FolderLockedError } from '../db/folder-lock';
import { openWith } from '../server';
import { callAdminPort } from './admin-port';
import { runTask, type AdminCall } from './tasks';

/** Works whether or not a server is running on the same data. */
export async function runAdmin(config: Config, call: AdminCall): Promise<string> {
  try {
    const { output, close } = await openWith(config, async (context) => ({ output: await runTask(context, call) }));
    await close();
    return output;
  } catch (error) {
    const output = error instanceof FolderLockedError ? await callAdminPort(config.DATA_DIR, call) : null;
    if (output === null) throw error;
    return output;
  }
}
