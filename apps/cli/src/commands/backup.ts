import { resolve } from 'node:path';
import type { Command } from 'commander';

const FILES_BETWEEN_LINES = 500;

function showProgress(files: number): void {
  if (process.stderr.isTTY) process.stderr.write(`${files} files copied\r`);
  else if (files % FILES_BETWEEN_LINES === 0) console.error(`${files} files copied`);
}

async function copy(direction: 'backUp' | 'restore', folder: string): Promise<void> {
  const server = await import('@gallery/server');
  const { rows, files, bytes } = await server[direction](server.readConfig(process.env), resolve(folder), showProgress);
  const size = `${(bytes / 1e6).toFixed(1)} MB`;
  console.log(
    `${direction === 'backUp' ? 'Backed up' : 'Restored'} ${rows.photos} photos in ${files} files (${size}).`,
  );
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <folder>')
    .description('copy the database and every file into a new folder; the server may keep running')
    .action((folder: string) => copy('backUp', folder));
  program
    .command('restore <folder>')
    .description('load a backup into an empty DATA_DIR, or into DATABASE_URL and S3_BUCKET')
    .action((folder: string) => copy('restore', folder));
}
