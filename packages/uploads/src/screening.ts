import { kindOfFile, kindOfName, MAX_FILE_BYTES, PHOTO_FORMATS, PHOTO_HEAD_BYTES } from '@gallery/contract/rules';

export interface Candidate {
  name: string;
  byteSize: number;
  readStart(length: number): Promise<Uint8Array>;
}

/** Why the server would refuse a file, or null. */
export async function reasonToSkip({ name, byteSize, readStart }: Candidate): Promise<string | null> {
  if (byteSize === 0) return 'The file is empty.';
  const isTooLarge = byteSize > MAX_FILE_BYTES;
  const isPhoto = isTooLarge ? kindOfName(name) : kindOfFile(name, await readStart(PHOTO_HEAD_BYTES));
  if (!isPhoto) return `Not a ${PHOTO_FORMATS} photo.`;
  return isTooLarge ? `Larger than ${MAX_FILE_BYTES / 1024 ** 2} MB.` : null;
}
