import type { CaptureDetails, CullReason, CullState, Photo, PhotoFile, Scores, UploadState } from '@gallery/contract';
import type { Generated, Selectable } from 'kysely';
import type { OptionalJson } from '../../db/tables';

export interface PhotosTable {
  id: string;
  eventId: string;
  /** Set by a trigger on every change, which also wakes the event's streams. */
  version: Generated<number>;
  createdVersion: Generated<number>;
  cameraFileName: string;
  cameraId: string | null;
  /** By the camera's own clock; `capturedAt` adds the photographer's correction. */
  cameraTime: Date;
  capturedAt: Date;
  details: OptionalJson<CaptureDetails | null>;
  width: Generated<number>;
  height: Generated<number>;
  /** The original that renditions and edits are made from: a pair's JPEG, once it has been read. */
  storageKey: string;
  /** These three summarise `photoFiles`, so that a list reads one table. */
  files: OptionalJson<PhotoFile[]>;
  uploadState: Generated<UploadState>;
  uploadAttempts: Generated<number>;
  analysis: Generated<Photo['analysis']>;
  analysisError: string | null;
  scores: OptionalJson<Scores | null>;
  cullState: Generated<CullState>;
  cullReason: CullReason | null;
  cullScore: Generated<number>;
  userOverride: Generated<boolean>;
  burstId: string | null;
  thumbKey: string | null;
  previewKey: string | null;
  currentEditId: string | null;
  editThumbKey: string | null;
  editPreviewKey: string | null;
  editOutputKey: string | null;
  hidden: Generated<boolean>;
  deleted: Generated<boolean>;
  /** Its own id when its only file was withdrawn. */
  mergedInto: string | null;
}

declare module '../../db/tables' {
  interface Tables {
    photos: PhotosTable;
    clockOffsets: { eventId: string; cameraId: string; offsetMs: number };
  }
}

export type PhotoRow = Selectable<PhotosTable>;
