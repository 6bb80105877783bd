import { kindOfName, MAX_FILE_BYTES } from '@gallery/contract/rules';

/** How JPEG, PNG, WebP, HEIF, CR3, RAF and the TIFF-based RAW kinds begin, read as Latin-1. */
const PHOTO_START = /^(?:\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(?:hei[cxms]|mif1|crx )|FUJIFILM|II\*\0|MM\0\*)/s;
export const SCREENING_BYTES = 16;

export interface Candidate {
  name: string;
  byteSize: number;
  /** The file's first `SCREENING_BYTES` bytes. */
  readStart(): Promise<Uint8Array>;
}

/** Why a picked file is not worth sending, or null. It errs towards sending: the server has the last word. */
export async function reasonToSkip({ name, byteSize, readStart }: Candidate): Promise<string | null> {
  if (byteSize === 0) return 'The file is empty.';
  // macOS leaves a "._" file of the same name beside each photo on a card.
  const namedAsPhoto = kindOfName(name) !== null && !name.startsWith('._');
  if (!namedAsPhoto && !PHOTO_START.test(String.fromCharCode(...(await readStart())))) {
    return 'Not a JPEG, PNG, WebP, HEIF or RAW photo.';
  }
  return byteSize > MAX_FILE_BYTES ? `Larger than ${MAX_FILE_BYTES / 1024 ** 2} MB.` : null;
}
