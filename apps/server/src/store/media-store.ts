import type { Readable } from 'node:stream';

export class MissingFileError extends Error {
  constructor() {
    super('The stored file is missing.');
  }
}

/** What the SDK calls a connection that fell silent, and what S3 calls one. The latter comes with a 400. */
const STORE_TIMEOUTS = ['TimeoutError', 'RequestTimeout'];

/** Null unless this is an S3-compatible store's answer, or its silence. */
export function storeVerdict(error: Error & { $metadata?: { httpStatusCode?: number } }): 'busy' | 'refused' | null {
  const status = error.$metadata?.httpStatusCode ?? 0;
  if (status === 429 || status >= 500 || STORE_TIMEOUTS.includes(error.name)) return 'busy';
  return status ? 'refused' : null;
}

export interface StoredFile {
  key: string;
  size: number;
}

/** Keys are made by the server from ids and hashes, never from a name that a user gave. Writes are atomic and durable. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Stores a scratch file, which may be gone afterwards. */
  putFile(key: string, path: string): Promise<void>;
  /** These three throw `MissingFileError`. */
  open(key: string): Promise<{ stream: Readable; size: number }>;
  read(key: string): Promise<Buffer>;
  withLocalFile<T>(key: string, use: (path: string) => Promise<T>): Promise<T>;
  exists(key: string): Promise<boolean>;
  remove(key: string): Promise<void>;
  /** A folder is a key prefix that ends in a slash, or the empty string for everything. */
  removeFolder(folder: string): Promise<void>;
  list(folder: string): AsyncIterable<StoredFile>;
}

export const eventFolder = (eventId: string): string => `events/${eventId}/`;
export const photoFolder = (eventId: string, photoId: string): string => `${eventFolder(eventId)}photos/${photoId}/`;
export const userFolder = (userId: string): string => `users/${userId}/`;
