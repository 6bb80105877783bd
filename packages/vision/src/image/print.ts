import { encodeDelivery } from './encode';
import { openImage, type OpenedImage } from './open';

const PRINT_QUALITY = 95;

export function fullSizeJpeg({ kind, pipeline, metadata: { credits, marks } }: OpenedImage): Promise<Uint8Array> {
  return encodeDelivery(pipeline(), { credits, marks, quality: PRINT_QUALITY, isOwn: kind === 'heif' });
}

/** An unedited original as a full-size JPEG that any book printer accepts. */
export async function renderForPrint({ path }: { path: string }): Promise<Uint8Array> {
  return fullSizeJpeg(await openImage(path));
}
