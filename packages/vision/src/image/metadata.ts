import type { CaptureDetails } from '@gallery/contract';
import { readCameraTime } from './capture-time';
import { exifNumber, exifText, iptcTexts, readTags, xmpTexts, type Tag, type Tags } from './tags';

/** All that a delivered picture says about itself. */
export interface Credits {
  creators: string[];
  copyright: string | null;
  credit: string | null;
  usageTerms: string | null;
  website: string | null;
  /** The camera's wall clock as ISO text, with its offset if it gave one. */
  cameraTime: string | null;
}

/** What the photographer set, in the camera or in an editor. */
export interface Marks {
  rating: number | null;
  label: string | null;
  rejected: boolean;
}

export interface Origin {
  /** The camera file's name, which editors keep when they rename an export. */
  originalName: string | null;
  software: string | null;
  isEdited: boolean;
}

export interface PhotoMetadata {
  details: CaptureDetails;
  cameraId: string | null;
  credits: Credits;
  marks: Marks;
  origin: Origin;
  orientation: number;
  /** Cameras mark Adobe RGB with tags, and embed no profile. */
  isAdobeRgb: boolean;
}

const MAX_CAMERA_ID_LENGTH = 300;
const MAX_CREATORS = 10;
const MAX_STARS = 5;
const UNCALIBRATED = 0xffff;
const ADOBE_RGB = 2;
/** Cameras put their firmware in the same field. */
const EDITORS =
  /lightroom|photoshop|camera raw|capture one|darktable|rawtherapee|dxo|luminar|affinity|gimp|on1|pixelmator|photomator|digital photo professional|nx studio|capture nx|imaging edge|silkypix|snapseed|exposure x|topaz|evoto/i;

const fieldsOf = (tag: Tag): Record<string, Tag> => Object(tag?.value);

function cameraName(make: string | null, model: string | null): string | null {
  const brand = make?.split(' ')[0];
  if (!brand || !model) return model ?? make;
  return model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

/** XMP comes first, since it holds any script and editors keep it up to date. */
function readCredits(tags: Tags): Credits {
  const { exif, xmp, iptc } = tags;
  const artist = exifText(exif.Artist);
  const creators = [xmpTexts(xmp.creator), iptcTexts(iptc['By-line']), artist ? [artist] : []];
  return {
    creators: creators.find((names) => names.length > 0)?.slice(0, MAX_CREATORS) ?? [],
    copyright: xmpTexts(xmp.rights)[0] ?? iptcTexts(iptc['Copyright Notice'])[0] ?? exifText(exif.Copyright),
    credit: xmpTexts(xmp.Credit)[0] ?? iptcTexts(iptc.Credit)[0] ?? null,
    usageTerms: xmpTexts(xmp.UsageTerms)[0] ?? null,
    website: xmpTexts(fieldsOf(xmp.CreatorContactInfo).CiUrlWork)[0] ?? null,
    cameraTime: readCameraTime(tags),
  };
}

function readMarks({ exif, xmp }: Tags): Marks {
  const stars = Math.round(Number(xmpTexts(xmp.Rating)[0] ?? exifNumber(exif.Rating) ?? NaN));
  const is = (tag: Tag, value: string): boolean => xmpTexts(tag)[0]?.toLowerCase() === value;
  return {
    // Cameras write 0 into every file, for "not rated".
    rating: stars > 0 ? Math.min(stars, MAX_STARS) : null,
    label: xmpTexts(xmp.Label)[0] ?? null,
    // The XMP standard's mark, Lightroom's two, and digiKam's.
    rejected: stars < 0 || is(xmp.pick, '-1') || is(xmp.good, 'false') || is(xmp.PickLabel, '1'),
  };
}

function readOrigin({ exif, xmp }: Tags): Origin {
  const programs = [...xmpTexts(xmp.CreatorTool), exifText(exif.Software)];
  const editor = programs.find((name) => name && EDITORS.test(name));
  const names = [xmp.RawFileName, xmp.PreservedFileName, xmp.DerivedFrom, fieldsOf(xmp.DerivedFrom).filePath];
  return {
    originalName: names.flatMap(xmpTexts)[0]?.split(/[\\/]/).at(-1) || null,
    software: editor ?? programs[0] ?? null,
    isEdited: Boolean(editor ?? xmp.DerivedFrom ?? xmp.AlreadyApplied),
  };
}

/** One reader for every kind of file, so that the RAW and the JPEG of a shot name the same camera and time. */
export async function readMetadata(bytes: Buffer): Promise<PhotoMetadata> {
  const tags = await readTags(bytes);
  const { exif, xmp } = tags;
  const text = (name: string): string | null => exifText(exif[name]) ?? xmpTexts(xmp[name])[0] ?? null;
  const [make, model] = [text('Make'), text('Model')];
  const identity = [make, model, text('BodySerialNumber')];
  const colourSpace = exifNumber(exif.ColorSpace);
  const interop = exifText(exif.InteroperabilityIndex);
  const credits = readCredits(tags);
  return {
    details: {
      camera: cameraName(make, model),
      lens: text('LensModel'),
      focalLength: exifNumber(exif.FocalLength),
      aperture: exifNumber(exif.FNumber),
      exposureSeconds: exifNumber(exif.ExposureTime),
      iso: exifNumber({ value: [exif.ISOSpeedRatings?.value].flat()[0] }),
      copyright: credits.copyright,
      artist: credits.creators.join(', ') || null,
    },
    cameraId: identity.filter(Boolean).join(' ').slice(0, MAX_CAMERA_ID_LENGTH) || null,
    credits,
    marks: readMarks(tags),
    origin: readOrigin(tags),
    orientation: exifNumber(exif.Orientation) ?? 1,
    // The standard's mark is R03; older Canon bodies leave R98 beside an uncalibrated colour space.
    isAdobeRgb: interop === 'R03' || colourSpace === ADOBE_RGB || (colourSpace === UNCALIBRATED && interop === 'R98'),
  };
}
