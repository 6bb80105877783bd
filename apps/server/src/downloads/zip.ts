import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { VisionError } from '@gallery/vision';
import { ZipFile } from 'yazl';
import { Refusal } from '../errors';

export const MISSING_FILES_NOTE = '_MISSING FILES.txt';
/** A whole photo in one piece would hold the event loop while its checksum is worked out. */
const SLICE_BYTES = 256 * 1024;

export interface ZipEntry {
  /** One file may go into several folders. Bytes are then made once; a stream is opened for each name. */
  names: string[];
  modifiedAt: Date;
  /** The signal aborts when the reader goes away. */
  open(signal: AbortSignal): Promise<Readable | Uint8Array>;
}

export interface MissingFile {
  name: string;
  reason: string;
}

export interface ZipOptions {
  /** How many entries are opened ahead of the one being written. */
  lookAhead?: number;
  /** Files known beforehand to be missing, for the note. */
  leftOut?: MissingFile[];
  /** After each entry. `failure` says why it was left out. */
  onEntry?(entry: ZipEntry, failure?: { missing: MissingFile[]; error: unknown }): void;
}

type Opened = { content: Readable | Uint8Array } | { error: unknown };

function* slices(bytes: Uint8Array): Generator<Uint8Array> {
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) yield bytes.subarray(at, at + SLICE_BYTES);
}

function missingNote(missing: MissingFile[]): Buffer {
  const lines = missing.map(({ name, reason }) => `${name}: ${reason}`);
  return Buffer.from(['These files are not in this ZIP:', '', ...lines, ''].join('\r\n'));
}

/**
 * A ZIP (ZIP64 past 4 GiB) that is made only as fast as it is read. It is never silently short: a file that cannot be
 * opened is named in a note inside it, and one that breaks halfway fails the whole stream.
 */
export function streamZip(entries: ZipEntry[], { lookAhead = 1, leftOut = [], onEntry }: ZipOptions = {}): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const reader = new AbortController();
  const { signal } = reader;
  const sources = new Set<Readable>();
  zip.on('error', (error: Error) => output.destroy(error));
  output.once('close', () => {
    reader.abort();
    for (const source of sources) source.destroy();
  });

  async function open(entry: ZipEntry): Promise<Opened> {
    try {
      const content = await entry.open(signal);
      if (content instanceof Readable) {
        // Until its turn nobody else listens; `finished` reports the error then.
        sources.add(content.on('error', () => {}));
        if (signal.aborted) content.destroy();
      }
      return { content };
    } catch (error) {
      return { error };
    }
  }

  async function write(name: string, modifiedAt: Date, content: Readable | Uint8Array): Promise<void> {
    const source = content instanceof Readable ? content : Readable.from(slices(content), { objectMode: false });
    // Photos are compressed already.
    zip.addReadStream(source, name, { mtime: modifiedAt, compress: false });
    await finished(source, { signal });
    sources.delete(source);
  }

  async function writeAll(): Promise<void> {
    const missing = [...leftOut];
    const ahead = entries.slice(0, lookAhead).map(open);
    for (const [index, entry] of entries.entries()) {
      // Small files from memory would otherwise all be written before any other request got a turn.
      await setImmediate();
      signal.throwIfAborted();
      const upcoming = entries[index + lookAhead];
      if (upcoming) ahead.push(open(upcoming));
      const opened = await ahead.shift()!;
      if ('error' in opened) {
        const { error } = opened;
        const known = error instanceof VisionError || error instanceof Refusal ? error : new VisionError('unreadable');
        if (known.code === 'closed' || signal.aborted) throw known;
        const left = entry.names.map((name) => ({ name, reason: known.message }));
        missing.push(...left);
        onEntry?.(entry, { missing: left, error: opened.error });
        continue;
      }
      for (const [copy, name] of entry.names.entries()) {
        const again = copy > 0 && opened.content instanceof Readable ? await open(entry) : opened;
        if ('error' in again) throw again.error;
        await write(name, entry.modifiedAt, again.content);
      }
      onEntry?.(entry);
    }
    if (missing.length > 0) zip.addBuffer(missingNote(missing), MISSING_FILES_NOTE);
    zip.end();
  }

  writeAll().catch((error: Error) => output.destroy(error));
  return output;
}

/** For many small files that are at hand, where a stream for each would cost far more than its bytes. */
export function zipFromMemory(files: { name: string; bytes: Buffer }[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;

  async function writeAll(): Promise<void> {
    for (const { name, bytes } of files) {
      // Other requests get a turn between files.
      await setImmediate();
      if (output.destroyed) return;
      zip.addBuffer(bytes, name, { compress: false });
    }
    zip.end();
  }

  writeAll().catch((error: Error) => output.destroy(error));
  return output;
}
