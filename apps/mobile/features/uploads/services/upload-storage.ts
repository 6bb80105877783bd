import type { DraftFile, FileStore, Journal, Send, Shrink, UploadRecord } from '@gallery/uploads';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { createUploadTask, FileSystemSessionType } from 'expo-file-system/legacy';
import { copyFile, keepOutOfBackups, nativeClock, readStart, sha256File, syncFile } from '@/modules/camera-link';
import type { UploadStorage } from '../types';
import { shrinkPicture } from './shrink';

const DRAFT = '.part';
/** File handles are synchronous, so a copy goes in steps that the interface does not feel. */
const COPY_STEP_BYTES = 1024 ** 2;

function removeIfPresent(file: File): void {
  if (file.exists) file.delete();
}

/** One small key for each upload: Android limits a single value to about 2 MB. */
function openJournal(prefix: string): Journal {
  return {
    async load() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const pairs = await AsyncStorage.multiGet(keys);
      return pairs.flatMap(([, text]) => (text ? [JSON.parse(text) as UploadRecord] : []));
    },
    put: (record) => AsyncStorage.setItem(prefix + record.id, JSON.stringify(record)),
    remove: (id) => AsyncStorage.removeItem(prefix + id),
  };
}

function fill(file: File, bytes: Uint8Array): void {
  file.create({ overwrite: true });
  file.write(bytes);
}

/** The system's uploader takes whole files only. */
async function copyRange(from: File, to: File, start: number, end: number): Promise<void> {
  to.create({ overwrite: true });
  const [reader, writer] = [from.open(), to.open()];
  try {
    reader.offset = start;
    for (let at = start; at < end; at += COPY_STEP_BYTES) {
      writer.writeBytes(reader.readBytes(Math.min(COPY_STEP_BYTES, end - at)));
      await new Promise<void>((resolve) => nativeClock.after(0, resolve));
    }
  } finally {
    reader.close();
    writer.close();
  }
}

export function openUploadStorage(ownerId: string, resolveUrl: (url: string) => string): UploadStorage {
  // Not the cache folder, which the system empties when space runs short.
  const folder = new Directory(Paths.document, 'uploads', encodeURIComponent(ownerId));
  folder.create({ intermediates: true, idempotent: true });
  keepOutOfBackups(folder.uri).catch(() => {});
  for (const entry of folder.list()) if (entry.name.endsWith(DRAFT)) entry.delete();
  const at = (name: string): File => new File(folder, name);
  const uriOf = async (id: string): Promise<string | null> => (at(id).exists ? at(id).uri : null);
  let pieces = 0;
  const scratch = (): File => at(`piece-${pieces++}${DRAFT}`);

  function draftOf(id: string, close: () => void = () => {}): DraftFile {
    return {
      byteSize: () => at(id + DRAFT).size,
      async commit() {
        close();
        await syncFile(at(id + DRAFT).uri);
        at(id + DRAFT).move(at(id));
        await syncFile(at(id).uri);
      },
      async discard() {
        close();
        removeIfPresent(at(id + DRAFT));
        removeIfPresent(at(id));
      },
    };
  }

  const files: FileStore = {
    async create(id) {
      const draft = at(id + DRAFT);
      draft.create();
      let handle: ReturnType<File['open']> | null = draft.open();
      const close = (): void => {
        handle?.close();
        handle = null;
      };
      return { ...draftOf(id, close), write: async (bytes) => handle!.writeBytes(bytes) };
    },
    size: async (id) => (at(id).exists ? at(id).size : null),
    readStart: (id, length) => readStart(at(id).uri, length),
    sha256: (id) => sha256File(at(id).uri),
    remove: async (id) => removeIfPresent(at(id)),
    freeBytes: async () => Paths.availableDiskSpace,
  };

  const send: Send = async ({ url, method, headers, fileId, start, end, bytes, signal, onProgress }) => {
    const piece = bytes || method === 'PATCH' ? scratch() : null;
    try {
      if (piece && bytes) fill(piece, bytes);
      else if (piece) await copyRange(at(fileId), piece, start, end);
      if (signal.aborted) throw new Error('The upload was stopped.');
      // iOS starts a background request at its leisure, and cannot carry on with the next piece by itself anyway.
      const sessionType = piece ? FileSystemSessionType.FOREGROUND : FileSystemSessionType.BACKGROUND;
      const task = createUploadTask(
        resolveUrl(url),
        (piece ?? at(fileId)).uri,
        { httpMethod: method, headers, sessionType },
        ({ totalBytesSent }) => onProgress(totalBytesSent),
      );
      signal.addEventListener('abort', () => void task.cancelAsync());
      const reply = await task.uploadAsync();
      if (!reply) throw new Error('The upload was stopped.');
      return reply;
    } finally {
      if (piece) removeIfPresent(piece);
    }
  };

  const shrink: Shrink = async (source) => {
    if (typeof source === 'string') return shrinkPicture(at(source).uri);
    const embedded = scratch();
    fill(embedded, source);
    return shrinkPicture(embedded.uri).finally(() => removeIfPresent(embedded));
  };

  return {
    files,
    shrink,
    journal: openJournal(`upload:${ownerId}:`),
    send,
    uriOf,
    // The image view decodes at its own size.
    thumbnailOf: uriOf,
    readStart: ({ source }, length) => readStart(source as string, length),
    async copyIn(id, { source }) {
      const from = source as string;
      // A picker's copy in our own cache is moved, so that an import does not need its space twice.
      if (from.startsWith(Paths.cache.uri)) new File(from).move(at(id + DRAFT));
      else await copyFile(from, at(id + DRAFT).uri);
      return draftOf(id);
    },
  };
}
