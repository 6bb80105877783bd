import type { GuestPhoto } from '@gallery/contract';
import type { Context } from '../../context';
import { digest, markOf } from '../branding/mark';
import { currentLook } from '../photos/look';
import type { Gallery } from './gallery';
import type { VisiblePhoto } from './visible-photos';

/** A signed link stays the same for one lifetime, and works for one more. */
const LINK_SECONDS = 12 * 3600;

export function fileLink({ signer }: Context, gallery: Gallery, path: string, query: Record<string, string>): string {
  const epoch = String(gallery.event.guestEpoch);
  return signer.signUrl(`/g/${gallery.slug}/${path}`, { epoch, ...query }, LINK_SECONDS);
}

/** Changes whenever all of a gallery's links do, which tells an open page to fetch them again. */
export function linksEdition({ event, branding }: Gallery): string {
  return digest(event.guestEpoch, markOf(branding), Math.floor(Date.now() / 1000 / LINK_SECONDS));
}

export function toGuestPhotos(context: Context, gallery: Gallery, photos: VisiblePhoto[]): GuestPhoto[] {
  const mark = markOf(gallery.branding);
  return photos.map((photo) => {
    const { id, width, height, capturedAt } = photo;
    // Only makes a page ask again. Any link, old or new, gets the current picture.
    const query = { v: digest(currentLook(photo).thumbKey, mark) };
    return {
      id,
      width,
      height,
      capturedAt: capturedAt.toISOString(),
      thumbUrl: fileLink(context, gallery, `photos/${id}/thumb`, query),
      previewUrl: fileLink(context, gallery, `photos/${id}/preview`, query),
      downloadUrl: fileLink(context, gallery, `photos/${id}/download`, query),
    };
  });
}
