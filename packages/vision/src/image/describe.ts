import { isFileFault } from '../errors';
import { captureInstant, hasOffset } from './capture-time';
import { encodeThumbnail } from './encode';
import { readMetadata, type PhotoMetadata } from './metadata';
import { type OpenedImage, openImage } from './open';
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

export type FileDescription = Capture &
  Pick<OpenedImage, 'converted'> &
  (
    | { width: number; height: number; thumb: Uint8Array; error: null }
    | { width: 0; height: 0; thumb: null; error: string }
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
    const { metadata, converted, width, height } = opened;
    return {
      ...captureOf(metadata),
      converted,
      width,
      height,
      thumb: await thumbnailOf(opened, ownPixels),
      error: null,
    };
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
