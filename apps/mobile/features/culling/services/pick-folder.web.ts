import type { Folder } from '@gallery/contract/sidecars';

/** The parts of the File System Access API that TypeScript's library lacks. */
type Directory = FileSystemDirectoryHandle & { values(): AsyncIterable<Directory | FileSystemFileHandle> };
const { showDirectoryPicker } = globalThis as { showDirectoryPicker?: (options: object) => Promise<Directory> };

function folderOf(directory: Directory): Folder {
  const fileNamed = async (name: string): Promise<File> => (await directory.getFileHandle(name)).getFile();
  return {
    async list() {
      const listed = { files: [] as string[], folders: [] as Folder[] };
      for await (const entry of directory.values()) {
        if (entry.name.startsWith('.')) continue;
        if (entry.kind === 'file') listed.files.push(entry.name);
        else listed.folders.push(folderOf(entry));
      }
      return listed;
    },
    sizeOf: async (name) => (await fileNamed(name)).size,
    read: async (name) => (await fileNamed(name)).text(),
    async replace(name, text) {
      const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
      await stream.write(text);
      await stream.close();
    },
  };
}

/** Null where the browser cannot write to a folder. It resolves to null when the user cancels. */
export const pickFolder: (() => Promise<Folder | null>) | null = showDirectoryPicker
  ? () =>
      showDirectoryPicker({ id: 'sidecars', mode: 'readwrite' }).then(folderOf, (error: Error) =>
        error.name === 'AbortError' ? null : Promise.reject(error),
      )
  : null;
