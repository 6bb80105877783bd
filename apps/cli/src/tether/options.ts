import { type Brand, BRANDS } from '@gallery/contract/rules';
import { InvalidArgumentError, Option } from 'commander';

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

export function stateDirOption(): Option {
  return new Option('--state-dir <folder>', 'holds the queue (default: DATA_DIR/tether, or ~/.tethered-gallery)');
}
