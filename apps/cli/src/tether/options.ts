import { type Brand, BRANDS } from '@gallery/contract/rules';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { usualStateDir } from './destination';
import type { UploadJob } from './uploading';

const MAX_PORT = 65535;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

export const SIGNS_IN = 'Signs in with GALLERY_EMAIL and GALLERY_PASSWORD, or with a shooter’s key in GALLERY_KEY.';

function parseBrand(typed: string): Brand {
  const name = typed.trim().toLowerCase();
  const brand = name === 'fuji' ? 'fujifilm' : BRANDS.find((known) => known === name);
  if (!brand) throw new InvalidArgumentError(`Choose one of ${BRANDS.join(', ')}.`);
  return brand;
}

export function brandOption(): Option {
  return new Option('--brand <brand>', BRANDS.join(', ')).argParser(parseBrand).makeOptionMandatory();
}

export function wholeNumber(min: number, max: number): (typed: string) => number {
  return (typed) => {
    const value = /^\s*\d+\s*$/.test(typed) ? Number(typed) : NaN;
    if (value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
  };
}

export function portOption(description: string, min: number): Option {
  return new Option('--port <port>', description).argParser(wholeNumber(min, MAX_PORT));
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

export function serverOption(): Option {
  return new Option('--server <url>', 'the gallery server').argParser(parseServer).makeOptionMandatory();
}

export function eventOption(): Option {
  const description = 'the event’s id, or its address in the web app';
  return new Option('--event <id>', description).argParser(parseEvent).makeOptionMandatory();
}

export interface UploadOptions extends Omit<UploadJob, 'eventId' | 'stateDir'> {
  event?: string;
  stateDir?: string;
}

export function addUploadOptions(command: Command): Command {
  return command
    .addOption(serverOption())
    .addOption(eventOption().makeOptionMandatory(false))
    .option('--include-older', 'also send the files that are from a long gap, or from another event')
    .option('--include-stranded', 'also send the queued files whose own event was deleted')
    .option('--state-dir <folder>', 'holds the queue (default: DATA_DIR/tether, or ~/.tethered-gallery)');
}

export function uploadJob({ event, stateDir = usualStateDir(), ...options }: UploadOptions): UploadJob {
  return { ...options, eventId: event, stateDir };
}
