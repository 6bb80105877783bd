import { isFileFault } from '../errors';
import { captureInstant, hasOffset } from './capture-time';
import { encodeThumbnail } from './encode';
import { glanceAt, isMono } from './glance';
import { readMetadata, type PhotoMetadata } from './metadata';
import { type OpenedImage, openImage } from './open';
import { fullSizeJpeg } from './print';
import { readSource } from './source';

export interface DescribeInput {
  path: string;
  /** The event's, for cameras that write no offset. */
  timeZone: string;
  /** Makes the thumbnail from the photo's own pixels, and not from its screen copy. */
  ownPixels?: boolean;
}

interface Capture extends Pick<PhotoMetadata, 'cameraId' | 'details' | 'marks' | 'origin'> {
  capturedAt: number | null;
  /** Without one, `capturedAt` depends on the event's zone. */
  hasOffset: boolean;
}

export type FileDescription = Capture & {
  /** For a HEIF or an AVIF, an ordinary JPEG that every later step reads in a fraction of the time. */
  converted: Uint8Array | null;
} & (
    | { width: number; height: number; thumb: Uint8Array; isMono: boolean; error: null }
    | { width: 0; height: 0; thumb: null; isMono?: undefined; error: string }
  );

/** A damaged copy must not cost a sound photo its thumbnail. */
function thumbnailOf({ screenCopy, pipeline }: OpenedImage, ownPixels: boolean): Promise<Buffer> {
  const copy = !ownPixels && screenCopy();
  const fromPhoto = (): Promise<Buffer> => encodeThumbnail(pipeline());
  return copy ? encodeThumbnail(copy).catch(fromPhoto) : fromPhoto();
}

/** The quick first look at an upload. A file that cannot be decoded still gives its metadata, with the reason. */
export async function describeFile({ path, timeZone, ownPixels = false }: DescribeInput): Promise<FileDescription> {
  const captureOf = ({ credits: { cameraTime }, cameraId, details, marks, origin }: PhotoMetadata): Capture => ({
    capturedAt: captureInstant(cameraTime, timeZone),
    hasOffset: hasOffset(cameraTime),
    cameraId,
    details,
    marks,
    origin,
  });
  const file = await readSource(path);
  try {
    const opened = await openImage(file);
    const { metadata, width, height } = opened;
    const converted = opened.kind === 'heif' || opened.kind === 'avif' ? await fullSizeJpeg(opened) : null;
    const thumb = await thumbnailOf(converted ? await openImage(converted) : opened, ownPixels);
    const picture = { width, height, thumb, isMono: isMono(await glanceAt(thumb)) };
    return { ...captureOf(metadata), converted, ...picture, error: null };
  } catch (error) {
    if (!isFileFault(error)) throw error;
    return {
      ...captureOf(await readMetadata(file)),
      converted: null,
      width: 0,
      height: 0,
      thumb: null,
      error: error.message,
    };
  }
}
