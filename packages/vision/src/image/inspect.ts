import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { FileKind } from '@gallery/contract/rules';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { isRawTiff } from './exif';
import { asBuffer, type ImageSource } from './source';

// Each time it opens a camera's JPEG, libvips would search the whole file for an HDR gain map, which we never use.
sharp.block({ operation: ['VipsForeignLoadUhdr'] });

const KINDS: Record<string, FileKind> = {
  jpg: 'jpeg',
  png: 'png',
  apng: 'png',
  webp: 'webp',
  heic: 'heif',
  cr2: 'raw',
  cr3: 'raw',
  nef: 'raw',
  arw: 'raw',
  raf: 'raw',
  dng: 'raw',
};
const TIFF_HEAD_BYTES = 64 * 1024;

export interface FileType {
  kind: FileKind | null;
  /** The MIME type of a file that is recognisably something else, such as a video. */
  otherType: string | null;
}

export interface FileInspection extends FileType {
  /** Null for a RAW, and when the header cannot be read. */
  pixels: number | null;
}

export async function recogniseFile(source: ImageSource): Promise<FileType> {
  const isPath = typeof source === 'string';
  const type = await (isPath ? fileTypeFromFile(source) : fileTypeFromBuffer(source));
  if (!type) return { kind: null, otherType: null };
  let kind = KINDS[type.ext];
  // Most Nikon bodies' files look like any TIFF until their tags are read.
  if (type.ext === 'tif') {
    const head = isPath ? await buffer(createReadStream(source, { end: TIFF_HEAD_BYTES })) : asBuffer(source);
    if (isRawTiff(head)) kind = 'raw';
  }
  return kind ? { kind, otherType: null } : { kind: null, otherType: type.mime };
}

/** What a file is, from its headers alone: cheap enough for a request handler. */
export async function inspectFile(source: ImageSource): Promise<FileInspection> {
  const type = await recogniseFile(source);
  if (type.kind === null || type.kind === 'raw') return { ...type, pixels: null };
  const header = await sharp(source, { limitInputPixels: false, failOn: 'none' })
    .metadata()
    .catch(() => null);
  return { ...type, pixels: header && header.width * header.height };
}
