import { encodeDelivery } from './encode';
import { openImage } from './open';

const PRINT_QUALITY = 95;

/** An unedited original as a full-size JPEG that any book printer accepts. */
export async function renderForPrint({ path }: { path: string }): Promise<Uint8Array> {
  const { pipeline, metadata } = await openImage(path);
  return encodeDelivery(pipeline(), { credits: metadata.credits, marks: metadata.marks, quality: PRINT_QUALITY });
}
