import { MAX_PICTURE_PIXELS } from '@gallery/contract';
import { inspectFile } from '@gallery/vision';
import { Refusal } from '../../errors';

/** For selfies and branding, from the header alone. A file without a header is left for the decoder to refuse. */
export async function requireFewPixels(picture: Uint8Array): Promise<void> {
  const pixels = await inspectFile(picture).then(
    (file) => file.pixels,
    () => 0,
  );
  if (!pixels || pixels <= MAX_PICTURE_PIXELS) return;
  const message = `The picture has more than ${MAX_PICTURE_PIXELS / 1e6} megapixels. Choose a smaller one.`;
  throw new Refusal('too-large', 'too_large', message);
}
