import type { Context } from '../../context';
import { numberedStem } from '../../downloads/file-names';
import type { ZipEntry } from '../../downloads/zip';
import { notFound } from '../../errors';
import type { Gallery } from './gallery';
import { openLinkedGallery } from './guard';
import { openImage, planImage } from './images';
import { personalScope } from './personal';
import { findVisible, listInTimeOrder } from './visible-photos';

export async function archiveEntries(
  context: Context,
  gallery: Gallery,
  matchId: string | undefined,
): Promise<ZipEntry[]> {
  // A download can take many minutes, so the right to each photo is checked again when its turn comes.
  async function open(photoId: string): ReturnType<ZipEntry['open']> {
    const current = await openLinkedGallery(context, gallery.slug, gallery.event.guestEpoch);
    const [photo] = await findVisible(context.db, await personalScope(context, current, matchId), [photoId]);
    if (!photo) throw notFound('The photo');
    return (await openImage(context, planImage(current, photo, 'download'))).content;
  }

  const photos = await listInTimeOrder(context.db, await personalScope(context, gallery, matchId));
  return photos.map((photo, index) => ({
    names: [`${numberedStem(index, photos.length, photo.cameraFileName)}.jpg`],
    modifiedAt: photo.capturedAt,
    open: () => open(photo.id),
  }));
}
