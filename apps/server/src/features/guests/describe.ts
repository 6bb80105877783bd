import { brandingInForce, DEFAULT_BOOK_TEXT, standardBannerText, type GuestGallery } from '@gallery/contract';
import type { Context } from '../../context';
import { digest } from '../branding/mark';
import { DEFAULT_BRANDING } from '../branding/repository';
import type { StoredPicture } from '../branding/tables';
import { suggestCover, type Suggested } from './cover-repository';
import type { Gallery } from './gallery';
import { fileLink, linksEdition, toGuestPhotos } from './links';
import { offersFindMe } from './personal';
import { createTogether } from './together';
import { findVisible } from './visible-photos';

export function bannerPicture({ owner, branding }: Gallery): StoredPicture | null {
  return brandingInForce(owner, 'customBanner') ? branding.banner : null;
}

const together = createTogether<Suggested | undefined>();

/** The chosen cover if this visitor may see it. */
async function findCover(context: Context, gallery: Gallery): Promise<GuestGallery['cover']> {
  const { db } = context;
  const { coverPhotoId, coverX, coverY } = gallery.branding;
  const [chosen] = toGuestPhotos(context, gallery, coverPhotoId ? await findVisible(db, gallery, [coverPhotoId]) : []);
  if (chosen) return { ...chosen, x: coverX, y: coverY };
  const best = await together(`${gallery.slug} ${linksEdition(gallery)}`, null, () => suggestCover(db, gallery));
  const [photo] = toGuestPhotos(context, gallery, best ? await findVisible(db, gallery, [best.id]) : []);
  return photo ? { ...photo, x: best?.x ?? DEFAULT_BRANDING.coverX, y: best?.y ?? DEFAULT_BRANDING.coverY } : null;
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
