import { join } from 'node:path';
import { MAX_PIXELS, PREVIEW_EDGE } from '@gallery/contract/rules';
import { encodeWithinBudget } from '../preview/budget';
import type { Shrink } from '../preview/make';

/** sharp works on threads of its own. It is loaded on first need, since a fast link has none. */
export function shrinkInFolder(folder: string): Shrink {
  return async (source) => {
    const { default: sharp } = await import('sharp');
    const options = { autoOrient: true, failOn: 'error', limitInputPixels: MAX_PIXELS } as const;
    const { data, info } = await sharp(typeof source === 'string' ? join(folder, source) : source, options)
      .resize(PREVIEW_EDGE, PREVIEW_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return encodeWithinBudget((quality) => sharp(data, { raw: info }).jpeg({ quality }).toBuffer());
  };
}
