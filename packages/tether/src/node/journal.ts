import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Journal } from '../platform';

export function folderJournal(folder: string): Journal {
  const pathOf = (name: string): string => join(folder, `${name}.txt`);
  return {
    read: (name) =>
      readFile(pathOf(name), 'utf8').catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return '';
        throw error;
      }),
    async append(name, text) {
      await mkdir(folder, { recursive: true });
      await appendFile(pathOf(name), text);
    },
  };
}
