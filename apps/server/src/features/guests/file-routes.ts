import { GUEST_IMAGE_SIZES, splitFileName } from '@gallery/contract';
import { create as contentDisposition } from 'content-disposition';
import type { Context } from '../../context';
import { safeName } from '../../downloads/file-names';
import { streamZip } from '../../downloads/zip';
import { notFound } from '../../errors';
import type { AddRoute } from '../../http/router';
import { sendStored, sendZip } from '../../http/send-file';
import { digest } from '../branding/mark';
import { archiveEntries } from './archive';
import { bannerPicture } from './describe';
import { openGallery, type Gallery } from './gallery';
import { openLinkedGallery, requireEpoch } from './guard';
import { openImage, planImage, readThumbnail } from './images';
import { personalScope } from './personal';
import { createTogether } from './together';
import { findVisible, type VisiblePhoto } from './visible-photos';

export function addFileRoutes(route: AddRoute, context: Context): void {
  const together = createTogether<{ gallery: Gallery; photos: VisiblePhoto[] }, string>();

  route('GET /g/:slug/photos/:photoId/:size', async ({ params, query, request, reply }) => {
    const { gallery, photos } = await together(`${params.slug} ${query.matchId}`, params.photoId, async (ids) => {
      const opened = await openGallery(context.db, params.slug);
      const scope = query.matchId ? await personalScope(context, opened, query.matchId) : opened;
      return { gallery: opened, photos: await findVisible(context.db, scope, ids) };
    });
    requireEpoch(gallery, query.epoch);
    const size = GUEST_IMAGE_SIZES.find((each) => each === params.size);
    const photo = photos.find(({ id }) => id === params.photoId);
    if (!photo || !size) throw notFound('The photo');

    // Browsers may keep a copy but must ask each time, so a rejection or a new watermark holds at once.
    const image = planImage(gallery, photo, size);
    const caching = { etag: `"${digest(image.key)}"`, 'cache-control': 'private, no-cache' };
    if (request.headers['if-none-match'] === caching.etag) return reply.code(304).headers(caching).send();

    const { content, size: length } = await (size === 'thumb' ? readThumbnail : openImage)(context, image);
    if (size === 'download') {
      const name = safeName(splitFileName(photo.cameraFileName).stem, 'photo');
      reply.header('content-disposition', contentDisposition(`${name}.jpg`));
    }
    return reply
      .type('image/jpeg')
      .headers({ ...caching, 'content-length': length })
      .send(content);
  });

  route('GET /g/:slug/banner', async ({ params, query, reply }) => {
    const picture = bannerPicture(await openLinkedGallery(context, params.slug, query.epoch));
    if (!picture) throw notFound('The banner');
    return sendStored(context.store, reply, picture.key);
  });

  route('GET /g/:slug/archive', async ({ params, query, reply }) => {
    const gallery = await openLinkedGallery(context, params.slug, query.epoch);
    const entries = await archiveEntries(context, gallery, query.matchId);
    return sendZip(reply, `${safeName(gallery.event.name, 'photos')}.zip`, () => streamZip(entries));
  });
}
