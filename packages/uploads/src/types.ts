import type { Photo, UploadState } from '@gallery/contract';

export interface Shot {
  eventId: string;
  /** The camera's or the user's name for the file. It is shown and sent, and never used as a path. */
  name: string;
  /** Milliseconds since 1970; now by default. The server prefers the file's EXIF time. */
  capturedAt?: number;
}

/** What survives a restart. `id` also names the local file. */
export interface UploadRecord extends Required<Shot> {
  id: string;
  byteSize: number;
  queuedAt: number;
  sha256: string | null;
  /** The server's photo, once announced. It differs from `id` for known bytes and for the second file of a pair. */
  photoId: string | null;
  state: UploadState;
  /** Guests can have the shot: the server holds a picture of it, if not yet this file. */
  live?: boolean;
  /** It failed because its event was deleted, and can be moved to another. */
  eventGone?: boolean;
  /** Set only until the file has been committed, and so before anyone was told that it is saved. */
  isDraft?: boolean;
  /** Failed tries that count towards giving up. */
  attempts: number;
  error: string | null;
}

export interface UploadItem extends UploadRecord {
  sentBytes: number;
  retryAt: number | null;
}

/** A reason why nothing, or with `previews-only` no original, is being sent. No attempts are used meanwhile. */
export type Hold =
  | 'paused'
  | 'previews-only'
  | 'mobile-data'
  | 'other-tab'
  | 'signed-out'
  | 'key-ended'
  | 'offline'
  | 'session-expired'
  | 'server-busy';

export type QueueEvent =
  | { type: 'changed'; item: UploadItem }
  | { type: 'removed'; id: string }
  | { type: 'holds'; holds: Hold[] }
  | { type: 'announced'; photo: Photo }
  /** Its preview has arrived. */
  | { type: 'live'; item: UploadItem }
  /** `known` is set when the event held these bytes already, so that nothing was sent. */
  | { type: 'uploaded'; item: UploadItem; known: Photo | null }
  | { type: 'failed'; item: UploadItem };

/** A file that does not exist for the queue until it is committed. */
export interface DraftFile {
  byteSize(): number;
  /** Makes the whole file durable and visible in one step. */
  commit(): Promise<void>;
  discard(): Promise<void>;
}

export interface FileWriter extends DraftFile {
  write(bytes: Uint8Array): Promise<void>;
}

export interface FileStore {
  create(id: string): Promise<FileWriter>;
  /** Null when the file is gone. */
  size(id: string): Promise<number | null>;
  /** The first bytes, or all if there are fewer. */
  readStart(id: string, length: number): Promise<Uint8Array>;
  sha256(id: string): Promise<string>;
  remove(id: string): Promise<void>;
  /** Null where the platform does not tell. */
  freeBytes(): Promise<number | null>;
}

export interface Journal {
  load(): Promise<UploadRecord[]>;
  put(record: UploadRecord): Promise<void>;
  remove(id: string): Promise<void>;
  /** Tells other browser tabs of a record. Apart from `put`, since a new record is written before its file. */
  share?(record: UploadRecord): void;
  /** Reports what other tabs share or remove. Returns a function that stops watching. */
  watch?(listener: (id: string, record: UploadRecord | null) => void): () => void;
}

export interface SendRequest {
  /** As the server gave it, so possibly relative. */
  url: string;
  method: 'PUT' | 'PATCH';
  headers: Record<string, string>;
  fileId: string;
  start: number;
  /** Exclusive. */
  end: number;
  /** A preview, to be sent in place of the file. */
  bytes?: Uint8Array;
  signal: AbortSignal;
  onProgress(bytesOfThisRequest: number): void;
}

/** Sends part of a local file. Resolves with any HTTP reply, and rejects when there is none. */
export type Send = (request: SendRequest) => Promise<{ status: number; body: string }>;

export interface ShotWriter {
  /** Await each piece before writing the next. */
  write(bytes: Uint8Array): Promise<void>;
  /** Once this resolves, the shot is on disk and queued, and survives a kill. */
  commit(): Promise<UploadItem>;
  /** Leaves nothing behind. */
  abort(): Promise<void>;
}
