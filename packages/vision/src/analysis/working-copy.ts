import { PREVIEW_EDGE } from '@gallery/contract/rules';
import type { OpenedImage } from '../image/open';
import type { RgbImage } from '../image/rgb-image';

/** From this reduction on, sharp decodes a JPEG at half size, which saves a third of the time. */
const HALF_DECODE_SHRINK = 3;
/** A 24 MP photo just misses that reduction at the full preview size, so its preview is this little smaller. */
const MIN_PREVIEW_EDGE = 2000;

/** The pixels that analysis reads, and that become the preview. */
export function workingCopy({ width, height, decode }: OpenedImage): Promise<RgbImage> {
  const quick = Math.floor(Math.max(width, height) / HALF_DECODE_SHRINK);
  return decode({ maxEdge: quick >= MIN_PREVIEW_EDGE ? Math.min(quick, PREVIEW_EDGE) : PREVIEW_EDGE });
}
