import type { Command } from 'commander';
import { usualStateDir } from '../tether/destination';
import { eventOption, serverOption, SIGNS_IN, stateDirOption } from '../tether/options';
import { runWatch } from '../tether/watch/run';

interface WatchOptions {
  server: string;
  event?: string;
  stateDir?: string;
}

export function addWatchCommand(program: Command): void {
  program
    .command('watch')
    .summary('upload each photo that is in a folder or appears there')
    .description(`Uploads each photo that is in a folder or appears there, and changes nothing in it. ${SIGNS_IN}`)
    .argument('<folder>', 'watched with the folders below it')
    .addOption(serverOption())
    .addOption(eventOption().makeOptionMandatory(false))
    .addOption(stateDirOption())
    .action((folder: string, { server, event, stateDir = usualStateDir() }: WatchOptions) =>
      runWatch({ folder, server, eventId: event, stateDir }),
    );
}
