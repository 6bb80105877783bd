import { splitFileName } from '@gallery/contract';
import sanitize from 'sanitize-filename';

/** Leaves room for a number, a note and an extension within 255 bytes, at four bytes a character. */
const MAX_NAME_CHARACTERS = 50;
const MIN_NUMBER_DIGITS = 3;

/** A user's text as one file or folder name that Windows, macOS and Linux all accept. */
export function safeName(text: string, fallback: string): string {
  const visible = text.normalize('NFC').replace(/[\p{Bidi_Control}\p{Cs}]/gu, '');
  const short = [...sanitize(visible, { replacement: '_' })].slice(0, MAX_NAME_CHARACTERS).join('');
  // A leading dot hides a file, and Windows drops a trailing one.
  return sanitize(short.replace(/^[\s.]+|[\s.]+$/g, ''), { replacement: '_' }) || fallback;
}

/** Hands out names that differ even on a disk that ignores letter case. */
export function uniqueNames(): (name: string) => string {
  const taken = new Set<string>();
  return (name) => {
    let unique = name;
    for (let copy = 2; taken.has(unique.toLowerCase()); copy++) unique = `${name} (${copy})`;
    taken.add(unique.toLowerCase());
    return unique;
  };
}

export const safeStem = (cameraFileName: string): string => safeName(splitFileName(cameraFileName).stem, 'photo');

/** `007_`. It makes a name unique, and sorts the files in the order given. */
export function numberPrefix(index: number, count: number): string {
  return `${String(index + 1).padStart(Math.max(MIN_NUMBER_DIGITS, String(count).length), '0')}_`;
}

/** `007_IMG_1234`, without an extension. */
export function numberedStem(index: number, count: number, cameraFileName: string): string {
  return numberPrefix(index, count) + safeStem(cameraFileName);
}
