const MESSAGES = {
  'not-a-photo': 'This file is not a JPEG, PNG, TIFF, WebP, HEIF, AVIF or supported RAW photo.',
  'too-many-pixels': 'This photo has more than 200 megapixels.',
  undecodable: 'This photo is damaged or incomplete, and cannot be shown.',
  'no-preview': 'This RAW file holds no usable preview. Add the JPEG of the same shot to show it.',
  unreadable: 'The stored file could not be read.',
  timeout: 'Working on this photo took too long.',
  crashed: 'The image worker stopped unexpectedly, perhaps for lack of memory.',
  closed: 'The server is shutting down.',
} as const;

export type VisionErrorCode = keyof typeof MESSAGES;

const FILE_FAULTS: readonly VisionErrorCode[] = ['not-a-photo', 'too-many-pixels', 'undecodable', 'no-preview'];

/** The message is fit to show to a user, and never holds a path. */
export class VisionError extends Error {
  override name = 'VisionError';

  constructor(
    readonly code: VisionErrorCode,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[code], options);
  }
}

/** True when the file itself is at fault, so that trying again cannot help. */
export function isFileFault(error: unknown): error is VisionError {
  return error instanceof VisionError && FILE_FAULTS.includes(error.code);
}
