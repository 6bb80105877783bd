import { MAX_PICTURE_PIXELS } from '@gallery/contract';
import { inspectFile } from '@gallery/vision';
import { Refusal } from '../../errors';

/** For selfies and branding, from the header alone. A file without a header is left for the decoder to refuse. */
export async function requireFewPixels(picture: Uint8Array): Promise<void> {
  const file = await inspectFile(picture).catch(() => null);
  if (!file?.pixels || (file.pixels <= MAX_PICTURE_PIXELS && !file.isHuge)) return;
  const message = `At ${Math.round(file.pixels / 1e6)} megapixels the picture is too large. Choose a smaller one.`;
  throw new Refusal('too-large', 'too_large', message);
}
