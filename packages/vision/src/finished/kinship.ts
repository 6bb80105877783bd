import { stemOf } from '@gallery/contract/rules';

/** What a file says of itself. */
export interface Traits {
  name: string;
  /** The name of the file that an editor made it from. */
  originalName: string | null;
  /** An editor has left its marks in it. */
  isEdited: boolean;
  time: number | null;
  cameraId: string | null;
  width: number;
  height: number;
}

/** The closest first. `numbered` is the same name with another number, as a camera's next frame has. */
export const NAME_TIES = ['same', 'recorded', 'derived', 'none', 'numbered'] as const;

export interface Kinship {
  name: (typeof NAME_TIES)[number];
  isSameTime: boolean;
}

export const isNamed = ({ name }: Pick<Kinship, 'name'>): boolean => name !== 'none' && name !== 'numbered';

/** Time zones differ by multiples of this, and an editor may add or drop a file's offset. */
export const ZONE_STEP_MS = 15 * 60_000;
export const MAX_ZONE_SHIFT_MS = 14 * 3600_000;

const EDIT_WORD = /[-_ ]+(edit(ed)?|retouch(ed)?|final|bw|b&w|hdr|pano|enhanced|nr|dxo)(?=$|[-_ ])/;
const SUFFIX = new RegExp(`(${EDIT_WORD.source}|[-_ ]+(copy|v?\\d\\d?)| ?\\(\\d+\\))$`);
const MAX_WORDS = 12;

/** The stems that a file's shot may have: its own less editors' suffixes, and each run of words that holds a frame number. */
export function stemsWithin({ name, originalName }: Pick<Traits, 'name' | 'originalName'>): string[] {
  const stems = new Set([stemOf(name), stemOf(originalName ?? name)]);
  for (const stem of stems) stems.add(stem.replace(SUFFIX, ''));
  const words = [...stemOf(name).matchAll(/[^-_ ()]+/g)].slice(-MAX_WORDS);
  for (const [index, first] of words.entries()) {
    for (const last of words.slice(index)) {
      const run = first.input.slice(first.index, last.index + last[0].length);
      if (/\d{3}/.test(run)) stems.add(run);
    }
  }
  return [...stems];
}

export const looksEdited = ({ isEdited, name }: Traits): boolean => isEdited || EDIT_WORD.test(stemOf(name));

/** A name less editors' suffixes, if what is left holds a frame number. */
function frameOf(stem: string): string {
  const shorter = stem.replace(SUFFIX, '');
  return shorter !== stem && /\d{3}/.test(shorter) ? frameOf(shorter) : stem;
}

const framesOf = ({ name, originalName }: Traits): string[] => [name, originalName ?? name].map(stemOf).map(frameOf);
const patternOf = (stem: string): string => stem.replace(/\d+/g, '#');

function nameTie(file: Traits, held: Traits): Kinship['name'] {
  const [own, other] = [stemOf(file.name), stemOf(held.name)];
  if (own === other) return 'same';
  if (file.originalName && stemOf(file.originalName) === other) return 'recorded';
  if (stemsWithin(file).includes(other)) return 'derived';
  const [frames, others] = [framesOf(file), framesOf(held)];
  if (frames.some((frame) => others.includes(frame))) return 'none';
  return frames.some((frame) => others.map(patternOf).includes(patternOf(frame))) ? 'numbered' : 'none';
}

/** Some editors drop the sub-seconds. */
function isSameMoment(a: number, b: number, mayShift: boolean): boolean {
  const shift =
    mayShift && Math.abs(a - b) <= MAX_ZONE_SHIFT_MS ? Math.round((a - b) / ZONE_STEP_MS) * ZONE_STEP_MS : 0;
  const unit = a % 1000 === 0 || b % 1000 === 0 ? 1000 : 10;
  return Math.floor((a - shift) / unit) === Math.floor(b / unit);
}

/** An export may have lost the serial number. */
const isSameCamera = (a: string, b: string): boolean => `${a} `.startsWith(`${b} `) || `${b} `.startsWith(`${a} `);

/** Null when, whatever the pictures show, `file` was not made from `held`. */
export function kinshipOf(file: Traits, held: Traits): Kinship | null {
  if (file.cameraId && held.cameraId && !isSameCamera(file.cameraId, held.cameraId)) return null;
  const isEdited = looksEdited(file);
  const name = nameTie(file, held);
  const isSameTime =
    file.time !== null && held.time !== null && isSameMoment(file.time, held.time, isEdited || name === 'same');
  if (name === 'numbered' && (!isEdited || looksEdited(held))) return null;
  // A camera's own file has a time and no marks, and cameras reuse names.
  return isSameTime || (isNamed({ name }) && (isEdited || file.time === null)) ? { name, isSameTime } : null;
}
