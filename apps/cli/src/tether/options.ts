import { type Brand, BRANDS } from '@gallery/contract/rules';
import { InvalidArgumentError, Option } from 'commander';

const MAX_PORT = 65535;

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
