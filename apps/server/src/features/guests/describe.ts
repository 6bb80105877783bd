import { brandingInForce, DEFAULT_BOOK_TEXT, standardBannerText, type GuestGallery } from '@gallery/contract';
import type { Context } from '../../context';
import { digest } from '../branding/mark';
import { DEFAULT_BRANDING } from '../branding/repository';
import type { StoredPicture } from '../branding/tables';
import type { Gallery } from './gallery';
import { fileLink, toGuestPhotos } from './links';
import { offersFindMe } from './personal';
import { findFacesCentre } from './repository';
import { findVisible, listVisible } from './visible-photos';

export function bannerPicture({ owner, branding }: Gallery): StoredPicture | null {
  return brandingInForce(owner, 'customBanner') ? branding.banner : null;
}

/** The chosen cover if this visitor may see it. Otherwise the earliest photo, which stays put during an event. */
async function findCover(context: Context, gallery: Gallery): Promise<GuestGallery['cover']> {
  const { db } = context;
  const { coverPhotoId, coverX, coverY } = gallery.branding;
  const [chosen] = toGuestPhotos(context, gallery, coverPhotoId ? await findVisible(db, gallery, [coverPhotoId]) : []);
  if (chosen) return { ...chosen, x: coverX, y: coverY };
  const [first] = toGuestPhotos(context, gallery, await listVisible(db, { ...gallery, oldestFirst: true }, 1));
  if (!first) return null;
  const { x, y } = await findFacesCentre(db, first.id);
  return { ...first, x: x ?? DEFAULT_BRANDING.coverX, y: y ?? DEFAULT_BRANDING.coverY };
}

export async function describeGallery(context: Context, gallery: Gallery): Promise<GuestGallery> {
  const { event, owner, branding, kind, client } = gallery;
  const picture = bannerPicture(gallery);
  return {
    name: event.name,
    date: event.date,
    personal: kind === 'subject',
    browse: kind !== 'shared' || event.guestsSee === 'all',
    findMe: offersFindMe(gallery),
    client: client && {
      name: client.name,
      archiveUrl: client.fullSize ? fileLink(context, gallery, 'archive', {}) : null,
    },
    cover: kind === 'subject' ? null : await findCover(context, gallery),
    banner: {
      text: branding.bannerText || standardBannerText(owner.displayName),
      link: branding.bannerLink || null,
      image: picture && {
        url: fileLink(context, gallery, 'banner', { v: digest(picture.key) }),
        width: picture.width,
        height: picture.height,
      },
    },
    book: branding.bookCtaUrl ? { text: branding.bookCtaText || DEFAULT_BOOK_TEXT, url: branding.bookCtaUrl } : null,
  };
}
