import type { Command } from 'commander';
import { addUploadOptions, SIGNS_IN, uploadJob, type UploadOptions } from '../tether/options';
import { runWatch } from '../tether/watch/run';

export function addWatchCommand(program: Command): void {
  const command = program
    .command('watch')
    .summary('upload each photo that is in a folder or appears there')
    .description(`Uploads each photo that is in a folder or appears there, and changes nothing in it. ${SIGNS_IN}`)
    .argument('<folder>', 'watched with the folders below it');
  addUploadOptions(command).action((folder: string, options: UploadOptions) => runWatch(folder, uploadJob(options)));
}
