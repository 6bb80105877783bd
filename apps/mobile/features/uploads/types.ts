import type { DraftFile, FileStore, Journal, Send, Shrink } from '@gallery/uploads';

/** A file that the user picked or dropped. */
export interface PickedFile {
  name: string;
  byteSize: number;
  modifiedAt?: number;
  /** A `content:` or `file:` URI on a phone; the file itself in a browser. */
  source: string | Blob;
}

/** Where one account's unfinished uploads wait on this device. */
export interface UploadStorage {
  files: FileStore;
  journal: Journal;
  send: Send;
  shrink: Shrink;
  readStart(file: PickedFile, length: number): Promise<Uint8Array>;
  copyIn(id: string, file: PickedFile): Promise<DraftFile>;
  /** Something that an image view can show; null when the file is gone. */
  uriOf(id: string): Promise<string | null>;
  /** The same, but cheap to show at a tile's size. */
  thumbnailOf(id: string, signal: AbortSignal): Promise<string | null>;
}

export interface SkippedFile {
  name: string;
  reason: string;
}
