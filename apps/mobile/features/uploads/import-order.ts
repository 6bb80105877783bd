import type { PickedFile } from './types';

/**
 * By name, which keeps a RAW beside its JPEG. A file as large as one with a shorter name is probably its copy, such
 * as "IMG_1 copy.JPG", and goes last: the first to arrive names the photo.
 */
export function importOrder(files: readonly PickedFile[]): PickedFile[] {
  const shortest = new Map<number, number>();
  for (const { name, byteSize } of files)
    shortest.set(byteSize, Math.min(name.length, shortest.get(byteSize) ?? Infinity));
  const extra = ({ name, byteSize }: PickedFile): number => name.length - shortest.get(byteSize)!;
  return [...files].sort((a, b) => extra(a) - extra(b) || (a.name < b.name ? -1 : 1));
}

/** Keeps a probable copy from overtaking its original. Size alone is no sign of one: uncompressed RAWs all share it. */
export function copiesAfterOriginals(): <T>(file: PickedFile, work: () => Promise<T>) => Promise<T> {
  const bySize = new Map<number, { nameLength: number; done: Promise<unknown> }>();
  return ({ name, byteSize }, work) => {
    const { nameLength = name.length, done = Promise.resolve() } = bySize.get(byteSize) ?? {};
    const result = name.length > nameLength ? done.then(work) : work();
    bySize.set(byteSize, { nameLength, done: Promise.allSettled([done, result]) });
    return result;
  };
}
