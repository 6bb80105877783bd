import { posix } from 'node:path';
import { kindOfName, MAX_FILE_BYTES } from '@gallery/contract';
import type { Context } from '../../context';
import { requireLiveKey } from '../keys/service';
import { tooLarge } from '../pipeline/announce';
import { takeFile } from '../pipeline/intake';
import type { FtpCamera } from './camera';
import { park, type Parked, unpark, unparkJob } from './parked';
import { cutShort } from './upload';
import { FileEnds } from './whole';

const MAX_NAME_CHARS = 255;
const TEMPORARY_PARTS = /^(?:\.in\.|[.~])|(?:[._](?:tmp|temp|part|filepart|partial|uploading)|~)$/gi;
/** A camera sends one with its photo unasked, and a refusal would hold up every shot behind it. */
const VOICE_MEMO = /\.wav$/i;
const TEMPORARY_PREFIX = /^(?:tmp|temp|upload)\d*[._-]/i;

interface Entry {
  size: number;
  isDirectory(): boolean;
}

const missing = (): Error => new Error('No such file.');
const fileName = (path: string): string => posix.basename(path).slice(-MAX_NAME_CHARS);

/** The photo's name within a temporary one, or null if it holds none. */
function photoName(path: string): string | null {
  const name = fileName(path).replace(TEMPORARY_PARTS, '');
  return kindOfName(name) && !TEMPORARY_PREFIX.test(name) ? name : null;
}

async function discard(pieces: AsyncIterable<Buffer>): Promise<void> {
  let size = 0;
  for await (const { length } of pieces) if ((size += length) > MAX_FILE_BYTES) throw tooLarge();
}

/**
 * The files that a camera sees: every folder exists and is empty, and nothing can be read. Only the file just sent is
 * known, so that it can be checked and renamed.
 */
export class DropBox {
  private folder = '/';
  private latest: { path: string; size: number; parked: Parked | null } | null = null;

  constructor(
    private readonly context: Context,
    private readonly camera: FtpCamera,
  ) {}

  private resolve(path: string | null): string {
    return posix.resolve(this.folder, (path ?? '.').replaceAll('\\', '/')).slice(-4 * MAX_NAME_CHARS);
  }

  currentDirectory(): string {
    return this.folder;
  }

  chdir(path: string): string {
    return (this.folder = this.resolve(path));
  }

  mkdir(path: string): string {
    return this.resolve(path);
  }

  get(path: string): Entry {
    const resolved = this.resolve(path);
    if (resolved === this.latest?.path) return { size: this.latest.size, isDirectory: () => false };
    throw missing();
  }

  /** A photo stays, whatever the camera says: only its owner deletes one. */
  delete(path: string): void {
    this.get(path);
  }

  async rename(from: string, to: string): Promise<void> {
    this.get(from);
    const latest = this.latest!;
    if (latest.parked) {
      await unpark(this.context, { ...latest.parked, name: photoName(to) ?? fileName(to) }).catch((error: unknown) => {
        this.context.log.warn({ err: error }, 'FTP rename failed');
        // The library sends this to the client.
        throw new Error('The file could not be renamed. Try again.');
      });
    }
    this.latest = { ...latest, path: this.resolve(to), parked: null };
    this.camera.sentFile();
  }

  /** No rename is coming for the last file. */
  async close(): Promise<void> {
    const { parked } = this.latest ?? {};
    this.latest = null;
    if (parked) await this.context.jobs.send(this.context.db, unparkJob, parked);
  }

  async keep(sentAs: string, pieces: AsyncIterable<Buffer>): Promise<void> {
    const path = this.resolve(sentAs);
    const { context, camera } = this;
    const { key } = camera;
    const ends = new FileEnds();
    async function* bytes(): AsyncGenerator<Buffer> {
      for await (const piece of pieces) {
        ends.add(piece);
        yield piece;
      }
      if (ends.isCut && !camera.insists(`${path} ${ends.size}`)) throw cutShort();
    }
    await this.close();
    await requireLiveKey(context.db, key.id);
    const name = photoName(path);
    const arrival = { eventId: key.eventId, name: name ?? fileName(path), sender: { id: key.id, name: key.name } };
    let parked: Parked | null = null;
    if (name) await takeFile(context, { ...arrival, bytes: bytes() });
    else if (VOICE_MEMO.test(path)) await discard(bytes());
    else parked = await park(context, arrival, bytes());
    this.latest = { path, size: ends.size, parked };
    this.camera.sentFile();
  }
}
