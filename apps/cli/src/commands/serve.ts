import { isLoopback } from '@gallery/contract/loopback';
import type { Command } from 'commander';
import { drawQrCode } from '../qr-code';
import { untilStopped } from '../until-stopped';

const SETTINGS_HELP = `
Settings are environment variables:
  PORT           default 4780
  HOST           default 127.0.0.1; 0.0.0.0 serves the local network
  PUBLIC_URL     the address in guests' links, behind a proxy
  DATA_DIR       default ./data
  DATABASE_URL   PostgreSQL, in place of the embedded database
  S3_BUCKET      with S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, in place of files
All of them are listed in docs/operating.md.`;

// The server is imported on use, so that the camera commands start quickly.
async function serve(): Promise<void> {
  const { firstAccountLink, readConfig, startServer } = await import('@gallery/server');
  const config = readConfig(process.env);
  const stopped = untilStopped();
  const server = await startServer(config);
  const { url } = server.context.site;
  const firstLink = await firstAccountLink(server.context);
  console.log(`Tethered Photo Gallery is ready at ${url}`);
  if (firstLink) {
    console.log(
      `Create the first account with this link. It works once:\n${firstLink}\n${await drawQrCode(firstLink)}`,
    );
  } else if (isLoopback(new URL(url).hostname)) {
    console.log('Only this computer can reach it. For phones and guests, see docs/operating.md.');
  } else {
    console.log(`Scan this on the phone, or type the address into the app:\n`);
    console.log(await drawQrCode(url));
  }
  await stopped;
  await server.close();
  process.exit(0);
}

async function work(): Promise<void> {
  const { readConfig, startWorker, usesPostgres } = await import('@gallery/server');
  const config = readConfig(process.env);
  if (!usesPostgres(config)) throw new Error('A worker needs DATABASE_URL. Without it, `serve` runs the jobs itself.');
  const stopped = untilStopped();
  const worker = await startWorker(config);
  console.log(`The worker is ready, with ${config.VISION_THREADS} analysis threads.`);
  await stopped;
  await worker.close();
  process.exit(0);
}

export function addServeCommands(program: Command): void {
  program
    .command('serve')
    .description('serve the API, the web app and the guest galleries')
    .addHelpText('after', SETTINGS_HELP)
    .action(serve);
  program
    .command('worker')
    .description('run jobs for servers that share its DATABASE_URL and store')
    .addHelpText('after', SETTINGS_HELP)
    .action(work);
}
