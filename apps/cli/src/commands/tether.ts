import type { Brand } from '@gallery/contract/rules';
import { type CameraAddress, parseAddress } from '@gallery/tether';
import { PTPIP_PORT } from '@gallery/tether/node';
import { type Command, InvalidArgumentError } from 'commander';
import { usualStateDir } from '../tether/destination';
import { brandOption, eventOption, portOption, serverOption, SIGNS_IN, stateDirOption } from '../tether/options';
import { runTether } from '../tether/run';

interface TetherOptions {
  brand: Brand;
  host: CameraAddress;
  port?: number;
  server: string;
  event?: string;
  includeOlder?: boolean;
  includeStranded?: boolean;
  stateDir?: string;
}

function parseHost(typed: string): CameraAddress {
  const address = parseAddress(typed);
  if (!address) throw new InvalidArgumentError('Give an address such as 192.168.1.2.');
  return address;
}

function tether({ host, port = host.port, event, stateDir = usualStateDir(), ...job }: TetherOptions): Promise<void> {
  return runTether({ ...job, address: { ...host, port }, eventId: event, stateDir });
}

export function addTetherCommand(program: Command): void {
  program
    .command('tether')
    .summary('tether a Wi-Fi camera to an event')
    .description(`Tethers a Wi-Fi camera to an event. ${SIGNS_IN}`)
    .addOption(brandOption())
    .requiredOption('--host <address>', 'the camera’s address', parseHost)
    .addOption(portOption(`the camera’s port (default: ${PTPIP_PORT}; a Fujifilm announces its own)`, 1))
    .addOption(serverOption())
    .addOption(eventOption().makeOptionMandatory(false))
    .option('--include-older', 'also send the files that were shot during a long gap, or for another event')
    .option('--include-stranded', 'also send the queued files whose own event was deleted')
    .addOption(stateDirOption())
    .action(tether);
}
