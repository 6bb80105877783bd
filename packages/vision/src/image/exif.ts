import type { CaptureDetails } from '@gallery/contract';
import ExifReader, { type ExpandedTags, type IncludeTagsOptions } from 'exifreader';
import { DateTime } from 'luxon';

/** Tag values by name: a list of strings, a number, or a numerator and denominator. */
type Tags = Record<string, { value?: unknown; description?: unknown } | undefined>;

export interface PhotoMetadata {
  details: CaptureDetails;
  cameraId: string | null;
  /** The camera's wall clock as ISO text, with its offset if it gave one. */
  cameraTime: string | null;
  orientation: number;
  /** Cameras mark Adobe RGB with tags, and embed no profile. */
  isAdobeRgb: boolean;
}

const MAX_TEXT_LENGTH = 1000;
const MAX_CAMERA_ID_LENGTH = 300;
const UNCALIBRATED = 0xffff;
const ADOBE_RGB = 2;
const REDUCED_RESOLUTION = 1;
const FUJIFILM_MAGIC = 'FUJIFILMCCD-RAW';
const RAF_JPEG_POINTER = 84;
const HEAD_BYTES = 256 * 1024;
/** The Multi-Picture Format's large thumbnails. Its other types are not the picture: gain maps, depth and other views. */
const SCREEN_COPY_TYPES = [0x010001, 0x010002];

function loadTags(bytes: Buffer, includeTags: IncludeTagsOptions = { exif: true, xmp: true }): ExpandedTags {
  try {
    return ExifReader.load(bytes, { expanded: true, includeTags });
  } catch {
    // Missing or damaged metadata does not make the picture unusable.
    return {};
  }
}

/** RAF and CR3 wrap their EXIF in containers that the reader does not know. */
function exifCarriers(bytes: Buffer): Buffer[] {
  if (bytes.length > RAF_JPEG_POINTER + 4 && bytes.toString('latin1', 0, FUJIFILM_MAGIC.length) === FUJIFILM_MAGIC) {
    return [bytes.subarray(bytes.readUInt32BE(RAF_JPEG_POINTER))];
  }
  if (bytes.toString('latin1', 4, 11) !== 'ftypcrx') return [bytes];
  const head = bytes.subarray(0, HEAD_BYTES);
  return ['CMT1', 'CMT2'].flatMap((box) => {
    const at = head.indexOf(box);
    return at < 0 ? [] : [head.subarray(at + box.length)];
  });
}

function clean(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  const text = value.replace(/\p{Cc}+/gu, ' ').trim();
  return text.slice(0, MAX_TEXT_LENGTH) || null;
}

function textOf(tag: Tags[string]): string | null {
  return Array.isArray(tag?.value) ? clean(tag.value.join(' ')) : null;
}

function numberOf(tag: Tags[string]): number | null {
  const [numerator, denominator = 1] = [tag?.value].flat().map(Number);
  const value = (numerator ?? NaN) / denominator;
  return Number.isFinite(value) && value > 0 ? value : null;
}

function cameraName(make: string | null, model: string | null): string | null {
  const brand = make?.split(' ')[0];
  if (!brand || !model) return model ?? make;
  return model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

function cameraTime(tags: Tags, which: 'Original' | 'Digitized'): string | null {
  const stamp = textOf(tags[`DateTime${which}`]);
  const parts = stamp?.match(/^(\d{4})\D(\d\d)\D(\d\d)\D(\d\d)\D(\d\d)\D(\d\d)/);
  if (!parts) return null;
  const fraction = textOf(tags[`SubSecTime${which}`])?.match(/^\d{1,9}/)?.[0] ?? '0';
  const offset = textOf(tags[`OffsetTime${which}`] ?? tags.OffsetTime)?.match(/^[+-]\d\d:\d\d$/)?.[0] ?? '';
  const iso = `${parts.slice(1, 4).join('-')}T${parts.slice(4).join(':')}.${fraction}${offset}`;
  return DateTime.fromISO(iso).isValid ? iso : null;
}

/** One reader for every kind of file, so that the RAW and the JPEG of a shot name the same camera and time. */
export function readMetadata(bytes: Buffer): PhotoMetadata {
  const loaded = exifCarriers(bytes).map((carrier) => loadTags(carrier));
  const tags: Tags = Object.assign({}, ...loaded.map(({ exif }) => exif));
  const xmp: Tags = Object.assign({}, ...loaded.map((each) => each.xmp));
  const [make, model] = [textOf(tags.Make), textOf(tags.Model)];
  const identity = [make, model, textOf(tags.BodySerialNumber)];
  const colourSpace = numberOf(tags.ColorSpace);
  const interop = textOf(tags.InteroperabilityIndex);
  return {
    details: {
      camera: cameraName(make, model),
      lens: textOf(tags.LensModel),
      focalLength: numberOf(tags.FocalLength),
      aperture: numberOf(tags.FNumber),
      exposureSeconds: numberOf(tags.ExposureTime),
      iso: numberOf({ value: [tags.ISOSpeedRatings?.value].flat()[0] }),
      copyright: clean(xmp.rights?.description) ?? textOf(tags.Copyright),
      artist: clean(xmp.creator?.description) ?? textOf(tags.Artist),
    },
    cameraId: identity.filter(Boolean).join(' ').slice(0, MAX_CAMERA_ID_LENGTH) || null,
    cameraTime: cameraTime(tags, 'Original') ?? cameraTime(tags, 'Digitized'),
    orientation: numberOf(tags.Orientation) ?? 1,
    // The standard's mark is R03; older Canon bodies leave R98 beside an uncalibrated colour space.
    isAdobeRgb: interop === 'R03' || colourSpace === ADOBE_RGB || (colourSpace === UNCALIBRATED && interop === 'R98'),
  };
}

/** The screen-sized JPEG that a camera appends to its JPEG. */
export function readScreenCopy(jpeg: Buffer): Buffer | null {
  // Given the whole file, the reader would copy the photo out of it too.
  const images = loadTags(jpeg.subarray(0, HEAD_BYTES), { mpf: true }).mpf?.Images ?? [];
  const copy = images.find(({ ImageType }) => SCREEN_COPY_TYPES.includes(ImageType.value));
  return copy ? jpeg.subarray(copy.ImageOffset.value).subarray(0, copy.ImageSize.value) : null;
}

/** A RAW's first image is a small preview; a TIFF exported from an editor begins with the picture itself. */
export function isRawTiff(head: Buffer): boolean {
  const tags = (loadTags(head).exif ?? {}) as Tags;
  return /^(nikon|sony)/i.test(textOf(tags.Make) ?? '') && numberOf(tags.SubfileType) === REDUCED_RESOLUTION;
}

/** Milliseconds since 1970. A time without an offset is read in `timeZone`. */
export function captureInstant({ cameraTime }: PhotoMetadata, timeZone: string): number | null {
  const time = cameraTime === null ? null : DateTime.fromISO(cameraTime, { zone: timeZone });
  return time?.isValid ? time.toMillis() : null;
}
