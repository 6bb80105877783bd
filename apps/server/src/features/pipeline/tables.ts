import type { CaptureDetails, FileKind, PhotoFile, UploadState } from '@gallery/contract';
import type { Marks, Origin } from '@gallery/vision';
import type { Generated, Selectable } from 'kysely';
import type { OptionalJson } from '../../db/tables';

export interface Piece {
  key: string;
  size: number;
}

/** What describing a file found, in the original or until then in its preview. Older releases kept only the first three. */
export interface Reading {
  width: number;
  height: number;
  details: CaptureDetails | null;
  marks?: Marks;
  origin?: Origin;
  /** Without an offset, the capture time was read in the event's zone. */
  hasOffset?: boolean;
  isConverted?: boolean;
  isMono?: boolean;
}

export interface PhotoFilesTable {
  id: string;
  eventId: string;
  photoId: string;
  sha256: string;
  byteSize: number;
  name: string;
  /** The name without its extension, in lower case: what a RAW and its JPEG share. */
  stem: string;
  kind: FileKind;
  role: PhotoFile['role'];
  /** The shooter's key that sent it, and that key's name. Null for the owner. */
  keyId: string | null;
  shooter: string | null;
  /** Too costly to open beside live shots. */
  isLarge: Generated<boolean>;
  /** The preview that a device sent, until the file itself gives a picture. */
  previewKey: string | null;
  /** Names its picture: an original that shows the same as its preview keeps the preview's. */
  thumbKey: string | null;
  reading: OptionalJson<Reading | null>;
  describedVersion: number | null;
  /** The capture time that the client gave, or else the time of its first announcement. */
  reportedAt: Date;
  /** Whether the file itself gave a picture. Null until the server has looked. */
  readable: boolean | null;
  exifTime: Date | null;
  cameraId: string | null;
  uploadState: Generated<UploadState>;
  attempts: Generated<number>;
  error: string | null;
  /** The confirmed parts of an unfinished upload, in order. */
  pieces: OptionalJson<Piece[]>;
  createdAt: Generated<Date>;
  updatedAt: Generated<Date>;
}

declare module '../../db/tables' {
  interface Tables {
    photoFiles: PhotoFilesTable;
  }
}

export type FileRow = Selectable<PhotoFilesTable>;
