import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Brand } from '@gallery/contract/rules';
import { FUJIFILM_PORTS, PTPIP_PORT, startSimulator } from '@gallery/tether/node';
import { type Description, parseDescription } from '@gallery/tether/simulator';
import type { Command } from 'commander';
import { intervalOption, photosIn } from '../simulated-shoot';
import { brandOption, portOption } from '../tether/options';
import { untilStopped } from '../until-stopped';

const DEFAULT_INTERVAL_MS = 2000;

interface CameraOptions {
  brand: Brand;
  photos: string;
  port?: number;
  interval: number;
  like?: string;
}

async function readDescription(path: string, brand: Brand): Promise<Description> {
  const text = await readFile(path, 'latin1').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(`Cannot read ${path} (${code}).`);
  });
  const description = parseDescription(text);
  if (description?.brand !== brand)
    throw new Error(`${path} is not what gphoto2 --summary prints for a ${brand} camera.`);
  return description;
}

async function runCamera({ brand, photos, port, interval, like }: CameraOptions): Promise<void> {
  const paths = await photosIn(photos);
  const description = like === undefined ? undefined : await readDescription(like, brand);
  const stopped = untilStopped();
  // On its usual port a Fujifilm waits to be announced to, as a real one does.
  const fujifilmPorts = brand === 'fujifilm' && port === undefined ? FUJIFILM_PORTS : undefined;
  const camera = await startSimulator({ brand, port: port ?? PTPIP_PORT, fujifilmPorts, description }).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE' ? new Error('That port is in use. Choose another with --port.') : error;
    },
  );
  console.log(`Simulated ${camera.body.identity.model} is listening on ${camera.address}. Waiting for a client.`);
  const shooting = camera.shootFolder(paths, {
    intervalMs: interval,
    onShot(files, done, total) {
      console.log(`Shot ${done} of ${total}: ${files.map((path) => basename(path)).join(' + ')}`);
      if (done === total) console.log('That was the last one. The camera stays on until Ctrl-C.');
    },
  });
  await Promise.race([stopped, shooting.then(() => stopped)]).finally(() => camera.close());
}

export function addCameraCommand(program: Command): void {
  program
    .command('camera')
    .description('run a simulated camera on loopback, which shoots a folder once a client has connected')
    .addOption(brandOption())
    .requiredOption('--photos <folder>', 'shot in name order; a RAW and a JPEG of one name are one shot')
    .addOption(portOption(`takes TCP and WebSocket clients; 0 picks a free one (default: ${PTPIP_PORT})`, 0))
    .addOption(intervalOption(DEFAULT_INTERVAL_MS))
    .option('--like <file>', 'takes on the real camera that this output of gphoto2 --summary describes')
    .action(runCamera);
}
