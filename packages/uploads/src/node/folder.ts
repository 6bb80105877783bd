import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { FileStore, FileWriter, Journal, UploadRecord } from '../types';

const DRAFT = '.part';
const RECORD = '.json';
/** A younger draft may belong to another process that is using the folder. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals its renames anyway.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

async function createDurably(path: string): Promise<FileWriter> {
  const draft = `${path}.${process.pid}${DRAFT}`;
  const handle = await open(draft, 'w', 0o600);
  let written = 0;
  return {
    byteSize: () => written,
    async write(bytes) {
      await handle.appendFile(bytes);
      written += bytes.length;
    },
    async commit() {
      await handle.sync();
      await handle.close();
      await rename(draft, path);
      await syncFolder(dirname(path));
    },
    async discard() {
      await handle.close();
      await rm(draft, { force: true });
    },
  };
}

function orNullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** Keeps each unfinished upload as two files in one folder: its bytes, and its record. */
export async function openFolder(folder: string): Promise<{ files: FileStore; journal: Journal }> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const at = (name: string): string => join(folder, name);
  const endingIn = async (suffix: string): Promise<string[]> =>
    (await readdir(folder)).filter((name) => name.endsWith(suffix)).map(at);

  for (const draft of await endingIn(DRAFT)) {
    const found = await stat(draft).catch(orNullIfMissing);
    if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER_MS) await rm(draft, { force: true });
  }

  const files: FileStore = {
    create: (id) => createDurably(at(id)),
    size: (id) => stat(at(id)).then(({ size }) => size, orNullIfMissing),
    readStart: (id, length) => buffer(createReadStream(at(id), { end: length - 1, highWaterMark: 1024 ** 2 })),
    async sha256(id) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(at(id), { highWaterMark: 1024 ** 2 }), hash);
      return hash.digest('hex');
    },
    remove: (id) => rm(at(id), { force: true }),
    freeBytes: () => statfs(folder).then(({ bavail, bsize }) => bavail * bsize),
  };

  const journal: Journal = {
    async load() {
      const records: UploadRecord[] = [];
      for (const path of await endingIn(RECORD)) {
        const text = await readFile(path, 'utf8').catch(orNullIfMissing);
        if (text) records.push(JSON.parse(text) as UploadRecord);
      }
      return records;
    },
    async put(record) {
      const file = await createDurably(at(record.id + RECORD));
      try {
        await file.write(Buffer.from(JSON.stringify(record)));
        await file.commit();
      } catch (error) {
        await file.discard();
        throw error;
      }
    },
    remove: (id) => rm(at(id + RECORD), { force: true }),
  };

  return { files, journal };
}
