import type { CaptureDetails } from '@gallery/contract';
import { PREVIEW_EDGE } from '@gallery/contract/rules';
import escapeXml from 'escape-html';
import sharp, { type Sharp } from 'sharp';
import { withProfile } from './jpeg-segments';
import { decoding, fitWithin, toRgbImage, toSharp, type DecodeOptions } from './open';
import type { RgbImage } from './rgb-image';

export const THUMB_EDGE = 480;

const THUMB_QUALITY = 76;
const PREVIEW_QUALITY = 84;
const DELIVERY_QUALITY = 92;

/** Decoded pixels, or a pipeline that yields upright sRGB. */
export type Picture = RgbImage | Sharp;

export type Credits = Pick<CaptureDetails, 'copyright' | 'artist'>;

export interface DeliveryOptions extends DecodeOptions {
  /** `metadata.details` of the opened original will do. */
  credits: Credits | null;
  quality?: number;
}

function sized(picture: Picture, maxEdge: number | undefined): Sharp {
  return fitWithin('data' in picture ? toSharp(picture) : picture, maxEdge);
}

/** No metadata. */
export function encodeThumbnail(picture: Picture): Promise<Buffer> {
  return decoding(sized(picture, THUMB_EDGE).jpeg({ quality: THUMB_QUALITY }).toBuffer());
}

/** No metadata. Optimised coding would triple the time, to save a few percent. */
export function encodePreview(picture: Picture): Promise<Buffer> {
  return decoding(sized(picture, PREVIEW_EDGE).jpeg({ quality: PREVIEW_QUALITY, optimiseCoding: false }).toBuffer());
}

let srgbProfile: Promise<Buffer | undefined> | undefined;

/** Asking sharp to attach its profile to each photo would also convert every pixel from sRGB to sRGB. */
function loadSrgbProfile(): Promise<Buffer | undefined> {
  srgbProfile ??= sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } })
    .withIccProfile('srgb')
    .jpeg()
    .toBuffer()
    .then(async (jpeg) => (await sharp(jpeg).metadata()).icc);
  return srgbProfile;
}

/** EXIF text is ASCII, so XMP carries the credits too: it keeps © and every script. */
function creditsXmp({ copyright, artist }: Credits): string {
  const rights = copyright && `<rdf:Alt><rdf:li xml:lang="x-default">${escapeXml(copyright)}</rdf:li></rdf:Alt>`;
  const creator = artist && `<rdf:Seq><rdf:li>${escapeXml(artist)}</rdf:li></rdf:Seq>`;
  return [
    '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">',
    '<rdf:Description rdf:about="" xmlns:dc="http://purl.org/dc/elements/1.1/">',
    rights && `<dc:rights>${rights}</dc:rights>`,
    creator && `<dc:creator>${creator}</dc:creator>`,
    '</rdf:Description></rdf:RDF></x:xmpmeta>',
  ].join('');
}

/** The JPEG that guests and books receive: tagged sRGB, with the credits as its only metadata. */
export async function encodeDelivery(picture: Picture, options: DeliveryOptions): Promise<Buffer> {
  const { credits, maxEdge, quality = DELIVERY_QUALITY } = options;
  let pipeline = sized(picture, maxEdge);
  if (credits?.copyright || credits?.artist) {
    // Writing EXIF from a file's pipeline would bring back the camera's unedited thumbnail; bare pixels have none.
    if (!('data' in picture)) pipeline = toSharp(await decoding(toRgbImage(pipeline.removeAlpha())));
    const { copyright, artist } = credits;
    pipeline.withExif({ IFD0: { ...(copyright && { Copyright: copyright }), ...(artist && { Artist: artist }) } });
    pipeline.withXmp(creditsXmp(credits));
  }
  // Optimised coding holds the whole image's coefficients in memory, to save a few percent.
  const jpeg = await decoding(pipeline.jpeg({ quality, optimiseCoding: false }).toBuffer());
  const profile = await loadSrgbProfile();
  return profile ? withProfile(jpeg, profile) : jpeg;
}
