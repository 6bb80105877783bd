import { Command } from 'commander';
import { addAdminCommand } from './commands/admin';
import { addBackupCommands } from './commands/backup';
import { addCameraCommand } from './commands/camera';
import { addDemoCommand } from './commands/demo';
import { addServeCommands } from './commands/serve';
import { addSidecarsCommand } from './commands/sidecars';
import { addTetherCommand } from './commands/tether';
import { addWatchCommand } from './commands/watch';

const program = new Command('tethered-gallery').description(
  'Event photo delivery: tethered upload, culling, face matching and guest galleries.',
);
addServeCommands(program);
addCameraCommand(program);
addTetherCommand(program);
addWatchCommand(program);
addSidecarsCommand(program);
addAdminCommand(program);
addBackupCommands(program);
addDemoCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(process.env.LOG_LEVEL === 'debug' || !(error instanceof Error) ? error : error.message);
  process.exit(1);
}
