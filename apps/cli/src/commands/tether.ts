import { homedir } from 'node:os';
import { join } from 'node:path';
import type { Brand } from '@gallery/contract/rules';
import { type CameraAddress, parseAddress } from '@gallery/tether';
import { PTPIP_PORT } from '@gallery/tether/node';
import { type Command, InvalidArgumentError } from 'commander';
import { brandOption, portOption } from '../tether/options';
import { runTether } from '../tether/run';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

interface TetherOptions {
  brand: Brand;
  host: CameraAddress;
  port?: number;
  server: string;
  event: string;
  stateDir?: string;
}

function parseHost(typed: string): CameraAddress {
  const address = parseAddress(typed);
  if (!address) throw new InvalidArgumentError('Give an address such as 192.168.1.2.');
  return address;
}

function parseServer(typed: string): string {
  const text = typed.includes('://') ? typed.trim() : `http://${typed.trim()}`;
  if (!/^https?:/i.test(text) || !URL.canParse(text)) throw new InvalidArgumentError('Give an http or https address.');
  return new URL(text).origin;
}

/** The event's address in the web app holds its id, so that can be pasted whole. */
function parseEvent(typed: string): string {
  const id = UUID.exec(typed.toLowerCase())?.[0];
  if (!id) throw new InvalidArgumentError('Give the event’s id, or its address in the web app.');
  return id;
}

function tether({ brand, host, port = host.port, server, event, stateDir }: TetherOptions): Promise<void> {
  const { DATA_DIR } = process.env;
  const usualDir = DATA_DIR ? join(DATA_DIR, 'tether') : join(homedir(), '.tethered-gallery');
  return runTether({ brand, address: { ...host, port }, server, eventId: event, stateDir: stateDir ?? usualDir });
}

export function addTetherCommand(program: Command): void {
  program
    .command('tether')
    .description('tether a Wi-Fi camera to an event; signs in with GALLERY_EMAIL and GALLERY_PASSWORD')
    .addOption(brandOption())
    .requiredOption('--host <address>', 'the camera’s address', parseHost)
    .addOption(portOption(`the camera’s port (default: ${PTPIP_PORT}; a Fujifilm announces its own)`, 1))
    .requiredOption('--server <url>', 'the gallery server', parseServer)
    .requiredOption('--event <id>', 'the event’s id, or its address in the web app', parseEvent)
    .option(
      '--state-dir <folder>',
      'holds the queue and the pairing (default: DATA_DIR/tether, or ~/.tethered-gallery)',
    )
    .action(tether);
}
