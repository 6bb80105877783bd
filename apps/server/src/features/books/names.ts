// Reads a list of file names as people paste it: from Lightroom, a spreadsheet, a mail or one of our own exports.
import { FILE_EXTENSIONS, type UnmatchedName } from '@gallery/contract';

export interface NamedPhoto {
  id: string;
  /** Its RAW's and its finished versions' too. */
  names: string[];
  isKept: boolean;
}

const EXTENSIONS = [...Object.values(FILE_EXTENSIONS).flat(), 'psd', 'psb', 'xmp'];
const EXTENSION = new RegExp(`\\.(${EXTENSIONS.join('|')})$`);
const SEPARATORS = /[\n\r\t,;|，、]+/;
const EDGE = /[\s"'“”‘’`•*[\].]/;
const EXPORT_NUMBER = /^\d{3,}_/;
const ADDITIONS = /( \(small for print\)| \(finished\)|[-_ ]edit(ed)?(-\d+)?|-\d)$/;
/** What stands between names in a sentence or a numbered list. */
const FILLER = /^(and|or|&|\+|-|\d{1,3}[.)])?$/i;
/** A name with spaces has at most this many words. */
const MAX_WORDS = 8;

function keyOf(name: string): string {
  const chars = [...name.normalize('NFC').toLowerCase()];
  const inner = chars.slice(
    chars.findIndex((char) => !EDGE.test(char)),
    chars.findLastIndex((char) => !EDGE.test(char)) + 1,
  );
  return inner.join('').split(/[\\/]/).at(-1)!.replace(EXTENSION, '').replace(/\s+/g, ' ').trim();
}

function lookUpAmong(photos: NamedPhoto[]): (name: string) => NamedPhoto[] | undefined {
  const byKey = new Map<string, Set<NamedPhoto>>();
  const byNumber = new Map<string, Set<NamedPhoto>>();
  const file = (map: typeof byKey, key: string, photo: NamedPhoto): unknown =>
    map.set(key, (map.get(key) ?? new Set()).add(photo));
  for (const photo of photos) {
    for (const key of photo.names.map(keyOf)) {
      file(byKey, key, photo);
      const number = /\d{3,9}$/.exec(key)?.[0];
      if (number) file(byNumber, number, photo);
    }
  }
  return (name) => {
    const key = keyOf(name);
    const plain = key.replace(ADDITIONS, '');
    const keys = [key, plain, key.replace(EXPORT_NUMBER, ''), plain.replace(EXPORT_NUMBER, '')];
    const found = keys.map((each) => byKey.get(each)).find(Boolean) ?? byNumber.get(key);
    return found && [...found];
  };
}

/** The photos named, in the order given. A name that fits several photos picks none of them. */
export function matchNames(text: string, photos: NamedPhoto[]): { photoIds: string[]; unmatched: UnmatchedName[] } {
  const lookUp = lookUpAmong(photos);
  const photoIds = new Set<string>();
  const unmatched = new Map<string, UnmatchedName>();

  function take(name: string, found: NamedPhoto[] | undefined): void {
    const [photo, another] = found ?? [];
    if (photo?.isKept && !another) photoIds.add(photo.id);
    else unmatched.set(name, { name, reason: another ? 'several' : photo ? 'not-kept' : 'unknown' });
  }

  for (const piece of text.split(SEPARATORS).map((each) => each.trim())) {
    const words = piece.split(/\s+/);
    // A folder's name may have spaces too.
    const isOnePath =
      /[\\/]/.test(piece) &&
      !words.slice(0, -1).some((word) => EXTENSION.test(word.toLowerCase().replace(/["']$/, '')));
    if (isOnePath && lookUp(piece)) {
      take(piece, lookUp(piece));
      continue;
    }
    const unknown: string[] = [];
    let isAnyKnown = false;
    for (let at = 0; at < words.length;) {
      const phrase = (length: number): string => words.slice(at, at + length).join(' ');
      const isName = (length: number): boolean =>
        !words.slice(at + 1, at + length).some((word) => /[\\/]/.test(word)) && lookUp(phrase(length)) !== undefined;
      let length = FILLER.test(words[at]!) ? 0 : Math.min(MAX_WORDS, words.length - at);
      while (length > 0 && !isName(length)) length--;
      if (length > 0) take(phrase(length), lookUp(phrase(length)));
      else if (!FILLER.test(words[at]!)) unknown.push(words[at]!);
      isAnyKnown ||= length > 0;
      at += Math.max(length, 1);
    }
    const isOneName = !isAnyKnown && unknown.filter((word) => /\d/.test(word)).length <= 1;
    for (const name of isOneName && unknown.length > 0 ? [piece] : unknown) take(name, undefined);
  }
  return { photoIds: [...photoIds], unmatched: [...unmatched.values()] };
}
