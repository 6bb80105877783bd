import type { FileKind, UploadState } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';
import type { OptionalJson } from '../../db/tables';

export interface Piece {
  key: string;
  size: number;
}

export interface PhotoFilesTable {
  id: Generated<string>;
  eventId: string;
  photoId: string;
  sha256: string;
  byteSize: number;
  name: string;
  /** The name without its extension, in lower case: what a RAW and its JPEG share. */
  stem: string;
  kind: FileKind;
  /** The capture time that the client gave, or else the time of its first announcement. */
  reportedAt: Date;
  /** Whether it gave a picture. Null until the server has looked. */
  readable: boolean | null;
  exifTime: Date | null;
  cameraId: string | null;
  uploadState: Generated<UploadState>;
  attempts: Generated<number>;
  error: string | null;
  /** The confirmed parts of an unfinished upload, in order. */
  pieces: OptionalJson<Piece[]>;
  updatedAt: Generated<Date>;
}

declare module '../../db/tables' {
  interface Tables {
    photoFiles: PhotoFilesTable;
  }
}

export type FileRow = Selectable<PhotoFilesTable>;
