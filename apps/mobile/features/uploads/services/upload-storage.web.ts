import type { DraftFile, FileStore, Journal, Send, Shrink, UploadRecord } from '@gallery/uploads';
import { createStore, del, get, promisifyRequest, type UseStore, values } from 'idb-keyval';
import { sha256File } from '@/modules/camera-link';
import type { UploadStorage } from '../types';
import { shrinkPicture } from './shrink';
import { beginThumbnail, thumbnailOf } from './web-thumbnails';

// IndexedDB and BroadcastChannel, unlike OPFS and Web Locks, also exist on a page served over plain HTTP.

/** Browsers acknowledge a write before it reaches the disk unless they are asked not to. */
function putDurably(store: UseStore, entries: [key: string, value: unknown][]): Promise<void> {
  return store('readonly', ({ transaction, name }) => {
    const write = transaction.db.transaction(name, 'readwrite', { durability: 'strict' });
    for (const [key, value] of entries) write.objectStore(name).put(value, key);
    return promisifyRequest(write);
  });
}

const startOf = async (file: Blob, length: number): Promise<Uint8Array> =>
  new Uint8Array(await file.slice(0, length).arrayBuffer());

/** Unlike `sha256File` it does not hold up the page, but browsers withhold it on plain HTTP. */
async function nativeSha256(file: Blob): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function openJournal(name: string): Journal {
  const store = createStore(name, 'records');
  const otherTabs = new BroadcastChannel(name);
  const waiting: [string, UploadRecord][] = [];
  let lastWrite = Promise.resolve();
  const writeWaiting = (): Promise<void> => putDurably(store, waiting.splice(0));
  return {
    load: () => values<UploadRecord>(store),
    // Records that come while the disk confirms one write share the next.
    put(record) {
      if (waiting.push([record.id, record]) === 1) lastWrite = lastWrite.then(writeWaiting, writeWaiting);
      return lastWrite;
    },
    share: (record) => otherTabs.postMessage({ id: record.id, record }),
    async remove(id) {
      await del(id, store);
      otherTabs.postMessage({ id, record: null });
    },
    watch(listener) {
      otherTabs.onmessage = ({ data }: MessageEvent<{ id: string; record: UploadRecord | null }>) =>
        listener(data.id, data.record);
      return () => (otherTabs.onmessage = null);
    },
  };
}

export function openUploadStorage(ownerId: string, resolveUrl: (url: string) => string): UploadStorage {
  const store = createStore(`upload-files:${ownerId}`, 'files');
  const uris = new Map<string, string>();
  /** Reading a shot back from the database is slow, so these are begun while it is being saved. */
  const inPassing = new Map<string, { sha256: Promise<string | null>; preview?: Promise<Uint8Array | null> }>();
  let lastShotNeededPreview = false;
  const read = (id: string): Promise<Blob | undefined> => get<Blob>(id, store);

  async function required(id: string): Promise<Blob> {
    const blob = await read(id);
    if (!blob) throw new Error('The file cannot be read.');
    return blob;
  }

  function draftOf(id: string, parts: Blob[]): DraftFile {
    return {
      byteSize: () => parts.reduce((sum, part) => sum + part.size, 0),
      commit: () => putDurably(store, [[id, new Blob(parts)]]),
      discard: async () => void parts.splice(0),
    };
  }

  async function uriOf(id: string): Promise<string | null> {
    const blob = uris.has(id) ? undefined : await read(id);
    if (blob && !uris.has(id)) uris.set(id, URL.createObjectURL(blob));
    return uris.get(id) ?? null;
  }

  const files: FileStore = {
    async create(id) {
      const parts: Blob[] = [];
      const draft = draftOf(id, parts);
      const thumbnail = beginThumbnail(id);
      return {
        ...draft,
        async write(bytes) {
          parts.push(new Blob([bytes as BlobPart]));
          thumbnail.write(bytes);
        },
        commit() {
          const file = new Blob(parts);
          thumbnail.end(file);
          const preview = lastShotNeededPreview ? shrinkPicture(file).catch(() => null) : undefined;
          lastShotNeededPreview = false;
          inPassing.set(id, { sha256: nativeSha256(file).catch(() => null), preview });
          return draft.commit();
        },
        discard() {
          thumbnail.end();
          return draft.discard();
        },
      };
    },
    size: async (id) => (await read(id))?.size ?? null,
    readStart: async (id, length) => startOf(await required(id), length),
    async sha256(id) {
      const known = await inPassing.get(id)?.sha256;
      if (known) return known;
      const uri = await uriOf(id);
      if (!uri) throw new Error('The file cannot be read.');
      return sha256File(uri);
    },
    async remove(id) {
      await del(id, store);
      URL.revokeObjectURL(uris.get(id) ?? '');
      uris.delete(id);
      inPassing.delete(id);
    },
    async freeBytes() {
      const { quota, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
      return quota === undefined ? null : quota - usage;
    },
  };

  // Not `fetch`, which reports no upload progress.
  const send: Send = async ({ url, method, headers, fileId, start, end, bytes, signal, onProgress }) => {
    const blob = bytes ? new Blob([bytes as BlobPart]) : await required(fileId);
    if (signal.aborted) throw new Error('The file was not sent.');
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, resolveUrl(url));
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded }) => onProgress(loaded);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The connection was lost.'));
      signal.addEventListener('abort', () => request.abort());
      request.send(blob.slice(start, end));
    });
  };

  const shrink: Shrink = async (source) => {
    lastShotNeededPreview = true;
    if (typeof source !== 'string') return shrinkPicture(new Blob([source as BlobPart]));
    const passed = inPassing.get(source);
    const preview = await passed?.preview;
    delete passed?.preview;
    return preview ?? shrinkPicture(await required(source));
  };

  return {
    files,
    journal: openJournal(`upload-records:${ownerId}`),
    send,
    shrink,
    uriOf,
    thumbnailOf: (id, signal) => thumbnailOf(id, () => read(id), signal),
    readStart: ({ source }, length) => startOf(source as Blob, length),
    copyIn: async (id, { source }) => draftOf(id, [source as Blob]),
  };
}
