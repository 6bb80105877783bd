import type {
  CaptureDetails,
  CullReason,
  CullState,
  FileRole,
  Photo,
  PhotoFile,
  Scores,
  Stage,
  UploadState,
} from '@gallery/contract';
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
  /** The file that is shown, which renditions and edits are made from, and its role. Null until there is a picture. */
  storageKey: string;
  shown: Generated<FileRole | null>;
  /** The finished version that the photographer is showing. */
  finishedSha256: string | null;
  /** The shots that it may be a finished version of. */
  candidates: OptionalJson<string[]>;
  stage: Generated<Stage>;
  analysedVersion: number | null;
  /** The name of the key that sent it. */
  shooter: string | null;
  /** The photographer's own marks, from the file. */
  rating: number | null;
  label: string | null;
  flaggedReject: Generated<boolean>;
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
  /** The file that the shown edit was rendered from. Null for edits of older releases. */
  editSourceKey: string | null;
  editError: string | null;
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
