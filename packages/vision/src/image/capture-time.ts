import { DateTime } from 'luxon';
import { exifText, iptcTexts, xmpTexts, type Tags } from './tags';

interface Stamp {
  day: string;
  clock?: string;
  fraction?: string;
  offset?: string;
}

/** EXIF's, XMP's and IPTC's spellings, which writers mix. */
const STAMP = /^(\d{4})\D(\d\d)\D(\d\d)(?:\D(\d\d)\D(\d\d)(?::(\d\d))?(?:[.,](\d{1,9}))?\s*(Z|[+-]\d\d:?\d\d)?)?/;
/** A day without a time stays on that day in nearly every zone. */
const NOON = '12:00:00';

const isoOf = ({ day, clock = NOON, fraction = '0', offset = '' }: Stamp): string =>
  `${day}T${clock}.${fraction}${offset}`;

function parse(text: string | null | undefined): Stamp | null {
  const [, year, month, day, hour, minute, second = '00', fraction, offset] = STAMP.exec(text ?? '') ?? [];
  const stamp = { day: `${year}-${month}-${day}`, clock: hour && `${hour}:${minute}:${second}`, fraction, offset };
  return DateTime.fromISO(isoOf(stamp)).isValid ? stamp : null;
}

function exifStamp(exif: Tags['exif'], which: 'Original' | 'Digitized' | ''): Stamp | null {
  const stamp = parse(exifText(exif[`DateTime${which}`]));
  const fraction = exifText(exif[`SubSecTime${which}`])?.match(/^\d{1,9}/)?.[0];
  const offset = exifText(exif[`OffsetTime${which}`])?.match(/^[+-]\d\d:\d\d$/)?.[0];
  return stamp && { ...stamp, fraction: fraction ?? stamp.fraction, offset: offset ?? stamp.offset };
}

/** The camera's wall clock as ISO text, with its offset if the file gives one for that date. */
export function readCameraTime({ exif, xmp, iptc }: Tags): string | null {
  const inIptc = (day: string, time: string) => parse([...iptcTexts(iptc[day]), ...iptcTexts(iptc[time])].join('T'));
  const stamps = [
    exifStamp(exif, 'Original'),
    parse(xmpTexts(xmp.DateTimeOriginal)[0]),
    parse(xmpTexts(xmp.DateCreated)[0]),
    inIptc('Date Created', 'Time Created'),
    exifStamp(exif, 'Digitized'),
    parse(xmpTexts(xmp.CreateDate)[0]),
    inIptc('Digital Creation Date', 'Digital Creation Time'),
  ].filter((stamp) => stamp !== null);
  const first = stamps[0];
  const taken = stamps.find(({ day, clock }) => clock && day === first?.day) ?? first;
  if (!taken) return null;
  // Only another record of the same moment may supply what this one lacks. The last change is often months later.
  const same = [...stamps, exifStamp(exif, '')].filter((each) => each?.day === taken.day && each.clock === taken.clock);
  const known = (part: 'fraction' | 'offset') => same.find((each) => each?.[part])?.[part];
  return isoOf({ ...taken, fraction: known('fraction'), offset: known('offset') });
}

export const hasOffset = (cameraTime: string | null): boolean => /T.*[Z+-]/.test(cameraTime ?? '');

/** Milliseconds since 1970. A time without an offset is read in `timeZone`. */
export function captureInstant(cameraTime: string | null, timeZone: string): number | null {
  const time = cameraTime === null ? null : DateTime.fromISO(cameraTime, { zone: timeZone });
  return time?.isValid ? time.toMillis() : null;
}
