import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export { plural } from '@gallery/contract/plural';

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

export function formatBytes(bytes: number): string {
  const power = Math.min(BYTE_UNITS.length - 1, Math.floor(Math.log10(Math.max(1, bytes)) / 3));
  return `${Number((bytes / 1000 ** power).toPrecision(3))} ${BYTE_UNITS[power]}`;
}

/** A date without a time stays that day in every time zone. */
export function formatDay(iso: string): string {
  return format(parseISO(iso), 'd MMM yyyy');
}
