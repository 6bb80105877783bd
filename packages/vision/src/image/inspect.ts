import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { FileKind } from '@gallery/contract/rules';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import sharp, { type Metadata } from 'sharp';
import { asBuffer, type ImageSource } from './source';
import { isRawTiff } from './tags';

// Each time it opens a camera's JPEG, libvips would search the whole file for an HDR gain map, which we never use.
sharp.block({ operation: ['VipsForeignLoadUhdr'] });

const KINDS: Record<string, FileKind> = {
  jpg: 'jpeg',
  png: 'png',
  apng: 'png',
  webp: 'webp',
  heic: 'heif',
  avif: 'avif',
  tif: 'tiff',
  cr2: 'raw',
  cr3: 'raw',
  nef: 'raw',
  arw: 'raw',
  raf: 'raw',
  dng: 'raw',
};
const TIFF_HEAD_BYTES = 64 * 1024;
/** Above a 12 MP HEIC and a 100 MP camera JPEG. */
const LARGE_BYTES = 320_000_000;
/** Above a 50 MP HEIC. */
export const HUGE_BYTES = 1_050_000_000;

export interface FileType {
  kind: FileKind | null;
  /** The MIME type of a file that is recognisably something else, such as a video. */
  otherType: string | null;
}

export interface FileInspection extends FileType {
  /** Null for a RAW, and when the header cannot be read. */
  pixels: number | null;
  /** Roughly what a decode takes. */
  memoryBytes: number;
  /** Too costly to open beside live shots. */
  isLarge: boolean;
  /** Past the memory that is set aside for large files, so it must be opened alone. */
  isHuge: boolean;
}

export async function recogniseFile(source: ImageSource): Promise<FileType> {
  const isPath = typeof source === 'string';
  const type = await (isPath ? fileTypeFromFile(source) : fileTypeFromBuffer(source));
  if (!type) return { kind: null, otherType: null };
  let kind = KINDS[type.ext];
  // Most Nikon bodies' files look like any TIFF until their tags are read.
  if (type.ext === 'tif') {
    const head = isPath ? await buffer(createReadStream(source, { end: TIFF_HEAD_BYTES })) : asBuffer(source);
    if (await isRawTiff(head)) kind = 'raw';
  }
  return kind ? { kind, otherType: null } : { kind: null, otherType: type.mime };
}

/** A HEIF's decoder holds its planes and two RGBA copies; a progressive JPEG's, two bytes for each coefficient. */
function bytesPerPixel({ format, isProgressive, chromaSubsampling, channels, depth }: Metadata): number {
  if (format === 'heif') return 18;
  const samples = channels * (depth === 'uchar' ? 1 : 2);
  if (!isProgressive) return samples;
  return chromaSubsampling === '4:2:0' ? 4 : 2 * samples;
}

const memoryOf = (header: Metadata): number => header.width * header.height * bytesPerPixel(header);
export const isLargePicture = (header: Metadata): boolean => memoryOf(header) > LARGE_BYTES;

/** What a file is, from its headers alone: cheap enough for a request handler. */
export async function inspectFile(source: ImageSource): Promise<FileInspection> {
  const type = await recogniseFile(source);
  // libvips counts the tiles of a phone's HEIC against a limit that is meant for decoding.
  const unlimited = type.kind === 'heif';
  const header =
    type.kind === null || type.kind === 'raw'
      ? null
      : await sharp(source, { limitInputPixels: false, failOn: 'none', unlimited })
          .metadata()
          .catch(() => null);
  const pixels = header && header.width * header.height;
  // HEIFs have another decoder, which may open one of any size that libvips cannot read.
  const memoryBytes = header ? memoryOf(header) : type.kind === 'heif' ? HUGE_BYTES : 0;
  return { ...type, pixels, memoryBytes, isLarge: memoryBytes > LARGE_BYTES, isHuge: memoryBytes > HUGE_BYTES };
}
