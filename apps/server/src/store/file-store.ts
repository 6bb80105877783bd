import fs from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import { errorCode } from '../errors';
import { MissingFileError, type MediaStore, type StoredFile } from './media-store';
import type { Scratch } from './scratch';

const READ_CHUNK_BYTES = 512 * 1024;

async function sync(path: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await fs.open(path, flags);
  await handle.sync().finally(() => handle.close());
}

function rethrowMissing(error: unknown): never {
  throw errorCode(error) === 'ENOENT' ? new MissingFileError() : error;
}

function ignoreMissing(error: unknown): undefined {
  if (errorCode(error) !== 'ENOENT') throw error;
  return undefined;
}

export function createFileStore(root: string, scratch: Scratch): MediaStore {
  function pathOf(key: string): string {
    const path = join(root, key);
    if (!(path + sep).startsWith(root + sep)) throw new MissingFileError();
    return path;
  }

  async function putFile(key: string, source: string): Promise<void> {
    const path = pathOf(key);
    const [firstMade] = await Promise.all([fs.mkdir(dirname(path), { recursive: true }), sync(source, 'r+')]);
    await fs.rename(source, path);
    if (process.platform === 'win32') return;
    // A new name is durable only once its folder is, and so on up through every folder just made.
    const folders = [dirname(path)];
    while (firstMade && folders.at(-1) !== dirname(firstMade)) folders.push(dirname(folders.at(-1)!));
    await Promise.all(folders.map((folder) => sync(folder, 'r')));
  }

  async function* list(folder: string): AsyncIterable<StoredFile> {
    for (const entry of (await fs.readdir(pathOf(folder), { withFileTypes: true }).catch(ignoreMissing)) ?? []) {
      const key = folder + entry.name;
      if (entry.isDirectory()) {
        yield* list(`${key}/`);
      } else {
        const stats = await fs.stat(pathOf(key)).catch(ignoreMissing);
        if (stats) yield { key, size: stats.size };
      }
    }
  }

  return {
    putFile,
    list,
    put: (key, bytes) =>
      scratch.withSpareRoom(bytes.length, () =>
        scratch.withPath(async (path) => {
          await fs.writeFile(path, bytes);
          await putFile(key, path);
        }),
      ),
    async open(key) {
      const handle = await fs.open(pathOf(key)).catch(rethrowMissing);
      const { size } = await handle.stat();
      return { stream: handle.createReadStream({ highWaterMark: Math.min(size + 1, READ_CHUNK_BYTES) }), size };
    },
    read: async (key) => fs.readFile(pathOf(key)).catch(rethrowMissing),
    async withLocalFile(key, use) {
      await fs.access(pathOf(key)).catch(rethrowMissing);
      return use(pathOf(key));
    },
    exists: async (key) => Boolean(await fs.stat(pathOf(key)).catch(ignoreMissing)),
    remove: async (key) => fs.rm(pathOf(key), { force: true }),
    removeFolder: async (folder) => fs.rm(pathOf(folder), { recursive: true, force: true, maxRetries: 3 }),
  };
}
