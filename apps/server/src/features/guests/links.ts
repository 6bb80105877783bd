import type { GuestPhoto } from '@gallery/contract';
import type { Context } from '../../context';
import { digest } from '../branding/mark';
import { currentLook } from '../photos/look';
import type { Gallery } from './gallery';
import { lacksOriginal } from './images';
import type { VisiblePhoto } from './visible-photos';

/** A signed link stays the same for one lifetime, and works for one more. */
const LINK_SECONDS = 12 * 3600;

export function fileLink({ signer }: Context, gallery: Gallery, path: string, query: Record<string, string>): string {
  return signer.signUrl(`/g/${gallery.slug}/${path}`, { epoch: String(gallery.epoch), ...query }, LINK_SECONDS);
}

/** Changes whenever a gallery's terms or all of its links do, which tells an open page to fetch its list again. */
export function linksEdition({ epoch, mark, downloads, subjectIds, finishedOnly, oldestFirst }: Gallery): string {
  const period = Math.floor(Date.now() / 1000 / LINK_SECONDS);
  return digest(epoch, mark, downloads, subjectIds, finishedOnly, oldestFirst, period);
}

/** Where the gallery's own link shows nothing, `matchId` is the right to these photos. */
export function toGuestPhotos(
  context: Context,
  gallery: Gallery,
  photos: VisiblePhoto[],
  matchId?: string,
): GuestPhoto[] {
  const right: Record<string, string> = matchId && gallery.subjectIds?.length === 0 ? { matchId } : {};
  return photos.map((photo) => {
    const { id, width, height, capturedAt } = photo;
    // `v` only makes a page ask again. Any link, old or new, gets the current picture.
    const query = { ...right, v: digest(currentLook(photo).thumbKey, gallery.mark) };
    const link = (size: string): string => fileLink(context, gallery, `photos/${id}/${size}`, query);
    return {
      id,
      width,
      height,
      capturedAt: capturedAt.toISOString(),
      fileName: photo.cameraFileName,
      thumbUrl: link('thumb'),
      previewUrl: link('preview'),
      downloadUrl: gallery.downloads === 'off' ? null : link('download'),
      originalPending: lacksOriginal(gallery, photo),
    };
  });
}
