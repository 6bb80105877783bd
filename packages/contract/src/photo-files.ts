// What a photo's files are and what follows from them. The server and every device share these rules.
import type { Photo, PhotoFile, UploadState } from './api/photos';

export const FILE_KINDS = ['jpeg', 'png', 'webp', 'heif', 'avif', 'tiff', 'raw'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export const FILE_EXTENSIONS: Record<FileKind, readonly string[]> = {
  jpeg: ['jpg', 'jpeg', 'jpe', 'jfif'],
  png: ['png'],
  webp: ['webp'],
  heif: ['heic', 'heif', 'hif'],
  avif: ['avif'],
  tiff: ['tif', 'tiff'],
  raw: ['cr2', 'cr3', 'nef', 'arw', 'raf', 'dng'],
};

export const PHOTO_FORMATS = `JPEG, PNG, WebP, HEIF, AVIF, TIFF or RAW (${FILE_EXTENSIONS.raw.join(', ').toUpperCase()})`;

export const FILE_ROLES = ['preview', 'camera', 'raw', 'finished'] as const;
export type FileRole = (typeof FILE_ROLES)[number];

/** In order. `edited` has been through the event's preset, if it has one, and waits only to be released. */
export const STAGES = ['announced', 'described', 'analysed', 'edited', 'released'] as const;
export type Stage = (typeof STAGES)[number];

/** The RAW and the JPEG of one shot are stamped at most this far apart. */
export const PAIR_WINDOW_MS = 2000;

export function splitFileName(name: string): { stem: string; extension: string } {
  const trimmed = name.trim();
  const dot = trimmed.lastIndexOf('.');
  if (dot <= 0) return { stem: trimmed, extension: '' };
  return { stem: trimmed.slice(0, dot), extension: trimmed.slice(dot + 1).toLowerCase() };
}

/** What a RAW and its JPEG share. */
export const stemOf = (name: string): string => splitFileName(name).stem.trim().toLowerCase();

/** A first guess only: the bytes decide. */
export function kindOfName(name: string): FileKind | null {
  const { extension } = splitFileName(name);
  return FILE_KINDS.find((kind) => FILE_EXTENSIONS[kind].includes(extension)) ?? null;
}

/* eslint-disable no-control-regex -- these match bytes */
const SIGNATURES: [FileKind, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['raw', /^(FUJIFILMCCD-RAW|.{4}ftypcrx |II\*\0.{4}CR)/s],
  ['avif', /^.{4}ftyp(.{4})*avi[fs]/s],
  ['heif', /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s],
  ['tiff', /^(II[*+]\0|MM\0[*+])/],
];
const OTHER_FORMATS = /^(%PDF|PK|GIF8|RIFF|8BPS|BM|\xff\xfe|\0\x05\x16\x07|.{4}(ftyp|moov))/s;
/** ASCII or UTF-8, perhaps cut in its last character. */
const TEXT = /^([\t\n\r -~]|[\xc2-\xf4][\x80-\xbf]+)*[\xc2-\xf4]?$/;
export const PHOTO_HEAD_BYTES = 32;

/** The one rule for what is a photo, from a file's first `PHOTO_HEAD_BYTES`. Null for anything else. */
export function kindOfFile(name: string, head: Uint8Array): FileKind | null {
  const start = String.fromCharCode(...head.subarray(0, PHOTO_HEAD_BYTES));
  const kind = SIGNATURES.find(([, signature]) => signature.test(start))?.[0];
  // A photo whose header is damaged may be the only copy, so only what is plainly something else is refused.
  if (!kind) return OTHER_FORMATS.test(start) || TEXT.test(start) ? null : kindOfName(name);
  // Most RAW formats begin like any TIFF.
  return kind === 'tiff' && kindOfName(name) === 'raw' ? 'raw' : kind;
}

export interface ShotHalf {
  name: string;
  /** Milliseconds since 1970. */
  at: number;
  /** By the name, until the bytes are known. */
  kind?: FileKind;
  cameraId?: string | null;
}

/** Whether two files are the RAW and the JPEG of one shot. */
export function isPair(a: ShotHalf, b: ShotHalf): boolean {
  const isRaw = ({ name, kind }: ShotHalf): boolean => (kind ?? kindOfName(name)) === 'raw';
  if (isRaw(a) === isRaw(b) || stemOf(a.name) !== stemOf(b.name)) return false;
  if (a.cameraId && b.cameraId && a.cameraId !== b.cameraId) return false;
  return Math.abs(a.at - b.at) <= PAIR_WINDOW_MS;
}

const WORST_FIRST: UploadState[] = ['failed', 'uploading', 'queued', 'uploaded'];

/** A shot is only as safe as its least safe file. */
export function worstState(states: readonly UploadState[]): UploadState {
  return WORST_FIRST.find((state) => states.includes(state)) ?? 'queued';
}

type Weighed = Pick<PhotoFile, 'sha256' | 'role' | 'uploadState' | 'error' | 'hasPreview'> & {
  /** Null until the server has looked. */
  readable?: boolean | null;
};

export interface Weighing<File> {
  /** What tiles, guests and edits are made from. With the role `preview`, it is that file's preview. */
  shown: { file: File; role: FileRole } | null;
  /** The full-size picture. Null while only a preview is there. */
  exported: File | null;
  /** `uploaded` is safe: the server holds all of the camera's own bytes. */
  uploadState: UploadState;
}

/** Which file is shown, which is exported and whether the shot is safe. `finished` names the version chosen. */
export function weighFiles<File extends Weighed>(files: readonly File[], finished: string | null): Weighing<File> {
  const isSound = ({ uploadState, readable, error }: File): boolean =>
    uploadState === 'uploaded' && (readable === undefined ? !error : readable === true);
  const own = files.filter(({ role }) => role !== 'finished');
  const [camera, raw] = (['camera', 'raw'] as const).map((role) => own.find((file) => file.role === role));
  const chosen = files.find(({ sha256 }) => sha256 === finished);
  const exported = [chosen, camera, raw].find((file) => file && isSound(file)) ?? null;
  const previewed = [camera, raw].find((file) => file?.hasPreview);
  // The JPEG's preview is a better picture than the one inside the RAW.
  const showsPreview = previewed && (!exported || (exported === raw && previewed === camera && !camera.error));
  return {
    shown: showsPreview ? { file: previewed, role: 'preview' } : exported && { file: exported, role: exported.role },
    exported,
    uploadState: worstState((own.length > 0 ? own : files).map((file) => file.uploadState)),
  };
}

/** The server has a picture of it, though perhaps not yet the camera's file. */
export const isLive = (photo: Pick<Photo, 'shown'>): boolean => Boolean(photo.shown);

/** Guests would see it if it were released. */
export function isHeld(photo: Pick<Photo, 'stage' | 'cullState' | 'hidden' | 'deleted'>): boolean {
  return photo.stage === 'edited' && photo.cullState === 'kept' && !photo.hidden && !photo.deleted;
}

/** What became of an imported file, given the photo that holds it. Null until the server has read it. */
export function outcomeOf(photo: Photo, sha256: string): 'finished' | 'new' | 'to-check' | null {
  if (photo.candidates.length > 0) return 'to-check';
  if (photo.files.some((file) => file.sha256 === sha256 && file.role === 'finished')) return 'finished';
  return photo.stage === 'announced' && photo.analysis === 'pending' ? null : 'new';
}
