import type { CaptureDetails } from '@gallery/contract';
import { isFileFault } from '../errors';
import { encodeThumbnail } from './encode';
import { captureInstant, readMetadata, type PhotoMetadata } from './exif';
import { openImage } from './open';
import { readSource } from './source';

export interface DescribeInput {
  path: string;
  /** The event's, for cameras that write no offset. */
  timeZone: string;
}

interface Capture {
  capturedAt: number | null;
  cameraId: string | null;
  details: CaptureDetails;
}

export type FileDescription = Capture &
  (
    | { width: number; height: number; thumb: Uint8Array; error: null }
    | { width: 0; height: 0; thumb: null; error: string }
  );

/** The quick first look at an upload. A file that cannot be decoded still gives its metadata, with the reason. */
export async function describeFile({ path, timeZone }: DescribeInput): Promise<FileDescription> {
  const captureOf = (metadata: PhotoMetadata): Capture => ({
    capturedAt: captureInstant(metadata, timeZone),
    cameraId: metadata.cameraId,
    details: metadata.details,
  });
  const file = await readSource(path);
  try {
    const { metadata, width, height, pipeline } = await openImage(file);
    return { ...captureOf(metadata), width, height, thumb: await encodeThumbnail(pipeline()), error: null };
  } catch (error) {
    if (!isFileFault(error)) throw error;
    return { ...captureOf(readMetadata(file)), width: 0, height: 0, thumb: null, error: error.message };
  }
}
