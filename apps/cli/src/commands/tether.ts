import type { Brand } from '@gallery/contract/rules';
import { type CameraAddress, parseAddress } from '@gallery/tether';
import { PTPIP_PORT } from '@gallery/tether/node';
import { type Command, InvalidArgumentError } from 'commander';
import { addUploadOptions, brandOption, portOption, SIGNS_IN, uploadJob, type UploadOptions } from '../tether/options';
import { runTether } from '../tether/run';

interface TetherOptions extends UploadOptions {
  brand: Brand;
  host: CameraAddress;
  port?: number;
}

function parseHost(typed: string): CameraAddress {
  const address = parseAddress(typed);
  if (!address) throw new InvalidArgumentError('Give an address such as 192.168.1.2.');
  return address;
}

function tether({ brand, host, port = host.port, ...options }: TetherOptions): Promise<void> {
  return runTether({ ...uploadJob(options), brand, address: { ...host, port } });
}

export function addTetherCommand(program: Command): void {
  const command = program
    .command('tether')
    .summary('tether a Wi-Fi camera to an event')
    .description(`Tethers a Wi-Fi camera to an event. ${SIGNS_IN}`)
    .addOption(brandOption())
    .requiredOption('--host <address>', 'the camera’s address', parseHost)
    .addOption(portOption(`the camera’s port (default: ${PTPIP_PORT}; a Fujifilm announces its own)`, 1));
  addUploadOptions(command).action(tether);
}
