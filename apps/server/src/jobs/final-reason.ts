import { isFileFault, VisionError } from '@gallery/vision';
import { MissingFileError } from '../store/media-store';

/** A crash may be another photo's doing, so a photo gets several tries before it is blamed. */
const MAX_CRASHES = 4;

/** The reason to show when trying again cannot help. Anything else is thrown, so that the job is retried. */
export function finalReason(error: unknown, attempt: number): string {
  if (isFileFault(error)) return error.message;
  const suspect =
    error instanceof MissingFileError || (error instanceof VisionError && ['crashed', 'timeout'].includes(error.code));
  if (suspect && attempt >= MAX_CRASHES) return error.message;
  throw error;
}
