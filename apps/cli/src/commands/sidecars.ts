import { readdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createApi } from '@gallery/contract/client';
import { describeSidecars, LIGHTROOM_STEPS, writeSidecars, type Folder } from '@gallery/contract/sidecars';
import type { Command } from 'commander';
import { eventOption, serverOption } from '../tether/options';

function folderAt(path: string): Folder {
  return {
    async list() {
      const entries = (await readdir(path, { withFileTypes: true })).filter(({ name }) => !name.startsWith('.'));
      return {
        files: entries.filter((entry) => !entry.isDirectory()).map(({ name }) => name),
        folders: entries.filter((entry) => entry.isDirectory()).map(({ name }) => folderAt(join(path, name))),
      };
    },
    sizeOf: async (name) => (await stat(join(path, name))).size,
    read: (name) => readFile(join(path, name), 'utf8'),
    async replace(name, text) {
      const draft = join(path, `.${name}.new`);
      await writeFile(draft, text, { flush: true });
      await rename(draft, join(path, name));
    },
  };
}

async function sidecars(folder: string, { server, event }: { server: string; event: string }): Promise<void> {
  const { GALLERY_EMAIL: email, GALLERY_PASSWORD: password } = process.env;
  if (!email || !password)
    throw new Error('Set GALLERY_EMAIL and GALLERY_PASSWORD to the account that owns the event.');
  if (!(await stat(folder).catch(() => null))?.isDirectory()) throw new Error(`${folder} is not a folder.`);
  const baseUrl = (): string => server;
  const { token } = await createApi({ baseUrl })('POST /auth/email', { body: { email, password } });
  const api = createApi({ baseUrl, token: () => token });
  const { photos } = await api('GET /events/:id/culling/export', { params: { id: event } });

  const report = await writeSidecars(folderAt(folder), photos);
  for (const { name, reason } of report.leftAlone) console.error(`${name}: ${reason}`);
  console.log(`${describeSidecars(report)}.`);
  if (report.leftAlone.length > 0) process.exitCode = 1;
}

export function addSidecarsCommand(program: Command): void {
  program
    .command('sidecars')
    .summary('add an event’s verdicts, as stars and labels, to the XMP sidecars in a folder')
    .description(`Adds stars and labels to XMP sidecars, and changes nothing else in them. ${LIGHTROOM_STEPS}`)
    .argument('<folder>', 'holds the RAW files, in folders below it too')
    .addOption(serverOption())
    .addOption(eventOption())
    .action(sidecars);
}
