import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import ExifReader, { type ExpandedTags, type IncludeTagsOptions } from 'exifreader';

/** A value is a list of strings, a number, a numerator and denominator, or further tags. */
export type Tag = { value?: unknown; description?: unknown } | undefined;

export interface Tags {
  exif: Record<string, Tag>;
  xmp: Record<string, Tag>;
  /** A repeated field is a list. */
  iptc: Record<string, Tag | Tag[]>;
}

const MAX_TEXT_LENGTH = 1000;
const MAX_INFLATED_BYTES = 8 * 1024 * 1024;
const REDUCED_RESOLUTION = 1;
const FUJIFILM_MAGIC = 'FUJIFILMCCD-RAW';
const RAF_JPEG_POINTER = 84;
const HEAD_BYTES = 256 * 1024;
/** The Multi-Picture Format's large thumbnails. Its other types are not the picture: gain maps, depth and other views. */
const SCREEN_COPY_TYPES = [0x010001, 0x010002];

async function load(bytes: Buffer, includeTags: IncludeTagsOptions): Promise<ExpandedTags> {
  try {
    return await ExifReader.load(bytes, {
      expanded: true,
      includeTags,
      async: true,
      decompress: { maxDecompressedSize: MAX_INFLATED_BYTES },
      domParser: new DOMParser({ onError: onErrorStopParsing }),
    });
  } catch {
    // Missing or damaged metadata does not make the picture unusable.
    return {};
  }
}

/** RAF and CR3 wrap their metadata in containers that the reader does not know. */
function carriers(bytes: Buffer): Buffer[] {
  if (bytes.length > RAF_JPEG_POINTER + 4 && bytes.toString('latin1', 0, FUJIFILM_MAGIC.length) === FUJIFILM_MAGIC) {
    return [bytes.subarray(bytes.readUInt32BE(RAF_JPEG_POINTER))];
  }
  if (bytes.toString('latin1', 4, 11) !== 'ftypcrx') return [bytes];
  const head = bytes.subarray(0, HEAD_BYTES);
  const boxes = ['CMT1', 'CMT2'].filter((box) => head.includes(box));
  const packet = /<\?xpacket begin[^]*?<\/x:xmpmeta>/.exec(head.toString())?.[0];
  return [
    ...boxes.map((box) => head.subarray(head.indexOf(box) + box.length)),
    ...(packet ? [Buffer.from(packet)] : []),
  ];
}

export async function readTags(bytes: Buffer): Promise<Tags> {
  const wanted = { exif: true, xmp: true, iptc: true };
  const loaded = await Promise.all(carriers(bytes).map((carrier) => load(carrier, wanted)));
  const group = (name: keyof Tags) => Object.assign({}, ...loaded.map((each) => each[name]));
  return { exif: group('exif'), xmp: group('xmp'), iptc: group('iptc') };
}

function clean(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  const text = value.replace(/[\p{Cc}\uFFFE\uFFFF]+/gu, ' ').trim();
  return text.slice(0, MAX_TEXT_LENGTH).replace(/\p{Cs}/gu, '') || null;
}

export function exifText(tag: Tag): string | null {
  return Array.isArray(tag?.value) ? clean(tag.value.join(' ')) : null;
}

export function exifNumber(tag: Tag): number | null {
  const [numerator, denominator = 1] = [tag?.value].flat().map(Number);
  const value = (numerator ?? NaN) / denominator;
  return Number.isFinite(value) && value > 0 ? value : null;
}

/** The items of a list, or the one value. Of several languages, the default comes first. */
export function xmpTexts(tag: Tag): string[] {
  const items = Array.isArray(tag?.value) ? (tag.value as Tag[]) : [tag];
  return items.flatMap((item) => clean(item?.value) ?? []);
}

export function iptcTexts(tag: Tag | Tag[]): string[] {
  return [tag].flat().flatMap((item) => clean(item?.description) ?? []);
}

/** The screen-sized JPEG that a camera appends to its JPEG. */
export async function readScreenCopy(jpeg: Buffer): Promise<Buffer | null> {
  // Given the whole file, the reader would copy the photo out of it too.
  const images = (await load(jpeg.subarray(0, HEAD_BYTES), { mpf: true })).mpf?.Images ?? [];
  const copy = images.find(({ ImageType }) => SCREEN_COPY_TYPES.includes(ImageType.value));
  return copy ? jpeg.subarray(copy.ImageOffset.value).subarray(0, copy.ImageSize.value) : null;
}

/** A RAW's first image is a small preview; a TIFF exported from an editor begins with the picture itself. */
export async function isRawTiff(head: Buffer): Promise<boolean> {
  const exif = ((await load(head, { exif: true })).exif ?? {}) as Tags['exif'];
  return exifNumber(exif.SubfileType) === REDUCED_RESOLUTION;
}
