// Stands in for expo-file-system's native half on a real folder. It refuses what the Kotlin and the Swift refuse.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const root = fs.mkdtempSync(join(tmpdir(), 'gallery-phone-'));
for (const name of ['documents', 'cache']) fs.mkdirSync(join(root, name));

export const pathOf = (uri: string) => decodeURIComponent(uri.replace('file://', ''));
export const removeAll = () => fs.rmSync(root, { recursive: true });

class Entry {
  constructor(public uri: string) {}
  get path() {
    return pathOf(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  move(to: Entry) {
    if (to.exists) throw new Error('The destination already exists.');
    fs.renameSync(this.path, to.path);
    this.uri = to.uri;
  }
}

class FileSystemFile extends Entry {
  create({ overwrite = false, intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content: string | Uint8Array, { append = false } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  open() {
    const fd = fs.openSync(this.path, 'r+');
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(fd, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.subarray(0, count);
      },
      writeBytes(bytes: Uint8Array) {
        this.offset += fs.writeSync(fd, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(fd),
    };
  }
}

class FileSystemDirectory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('The folder already exists.');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => ({ uri: `file://${join(this.path, entry.name)}`, isDirectory: entry.isDirectory() }));
  }
}

export const nativeModule = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `file://${root}/documents/`,
  cacheDirectory: `file://${root}/cache/`,
  availableDiskSpace: 50e9,
};

export const legacy = {
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
  writeAsStringAsync: async (uri: string, text: string) => fs.writeFileSync(pathOf(uri), text),
  copyAsync: async ({ from, to }: { from: string; to: string }) => fs.copyFileSync(pathOf(from), pathOf(to)),
  createDownloadResumable: (url: string, uri: string) => ({
    async downloadAsync() {
      const reply = await fetch(url);
      fs.writeFileSync(pathOf(uri), new Uint8Array(await reply.arrayBuffer()));
      return { uri, status: reply.status };
    },
  }),
  createUploadTask: (url: string, uri: string, { httpMethod, headers }: any) => ({
    cancelAsync: async () => {},
    async uploadAsync() {
      const reply = await fetch(url, { method: httpMethod, headers, body: fs.readFileSync(pathOf(uri)) });
      return { status: reply.status, body: await reply.text(), headers: {} };
    },
  }),
};
