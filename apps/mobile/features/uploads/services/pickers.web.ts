import { sleep } from '@/utils/sleep';
import type { PickedFile } from '../types';
import type { DropHandlers, ImportSource } from './pickers';

export const IMPORT_SOURCES: ImportSource[] = ['files', 'folder'];
export const CAN_DROP_FILES: boolean = matchMedia('(pointer: fine)').matches;
/** The page stands still while the browser asks the disk for a file's size. */
const FILES_AT_A_TIME = 200;

function picked(file: File): PickedFile {
  return { name: file.name, byteSize: file.size, modifiedAt: file.lastModified, source: file };
}

async function allPicked(files: File[]): Promise<PickedFile[]> {
  const all: PickedFile[] = [];
  for (const file of files) if (all.push(picked(file)) % FILES_AT_A_TIME === 0) await sleep(0);
  return all;
}

export function pickFiles(source: ImportSource): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true });
  input.webkitdirectory = source === 'folder';
  document.body.append(input);
  return new Promise<PickedFile[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve(allPicked(Array.from(input.files ?? [])));
    input.click();
  }).finally(() => input.remove());
}

async function filesUnder(entry: FileSystemEntry): Promise<PickedFile[]> {
  if (entry.isFile) {
    const file = new Promise<File>((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject));
    // A broken link reads as an empty file, and is listed with the skipped ones.
    return [picked(await file.catch(() => new File([], entry.name)))];
  }
  const reader = (entry as FileSystemDirectoryEntry).createReader();
  const found: PickedFile[][] = [];
  // A folder is read in batches of about 100, until an empty one.
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
    if (batch.length === 0) return found.flat();
    found.push(...(await Promise.all(batch.map(filesUnder))));
  }
}

/** The items must be read before the drop event returns. */
async function filesOf({ items }: DataTransfer): Promise<PickedFile[]> {
  const lists = Array.from(items, (item) => {
    const entry = item.webkitGetAsEntry();
    const file = item.getAsFile();
    return entry?.isDirectory ? filesUnder(entry) : file ? [picked(file)] : [];
  });
  return (await Promise.all(lists)).flat();
}

export function watchDrops({ onHover, onDrop }: DropHandlers): () => void {
  const listening = new AbortController();
  let depth = 0;

  function on(type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle: (data: DataTransfer) => void): void {
    const listener = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      handle(event.dataTransfer);
      onHover(depth > 0);
    };
    window.addEventListener(type, listener, { signal: listening.signal });
  }

  on('dragenter', () => (depth += 1));
  on('dragleave', () => (depth = Math.max(0, depth - 1)));
  on('dragover', (data) => (data.dropEffect = 'copy'));
  on('drop', (data) => {
    depth = 0;
    onDrop(filesOf(data));
  });
  return () => listening.abort();
}

/** A page loses its picked files when it closes; only those already copied into the queue survive. */
export function warnBeforeLeaving(): () => void {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
