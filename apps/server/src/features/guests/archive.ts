import type { Context } from '../../context';
import { numberedStem } from '../../downloads/file-names';
import type { ZipEntry } from '../../downloads/zip';
import { Refusal } from '../../errors';
import { findGallery, type Gallery } from './gallery';
import { openImage, planImage, requireDownloads } from './images';
import { personalScope } from './personal';
import { findVisible, listNames, type Scope } from './visible-photos';

const ACCESS_ENDED = "The gallery's link or password changed during the download. Open it and download again.";

async function archiveScope(context: Context, gallery: Gallery, matchId: string | undefined): Promise<Scope> {
  requireDownloads(gallery);
  if (!gallery.client) return personalScope(context, gallery, matchId);
  if (gallery.client.fullSize) return gallery;
  throw new Refusal('forbidden', 'downloads_off', 'The photographer has not switched on Download all for this link.');
}

export async function archiveEntries(
  context: Context,
  gallery: Gallery,
  matchId: string | undefined,
): Promise<ZipEntry[]> {
  // A download can take many minutes, so the right to each photo is checked again when its turn comes.
  async function open(photoId: string): ReturnType<ZipEntry['open']> {
    const current = await findGallery(context.db, gallery.slug);
    if (current?.epoch !== gallery.epoch) throw new Refusal('forbidden', 'link_expired', ACCESS_ENDED);
    const [photo] = await findVisible(context.db, await archiveScope(context, current, matchId), [photoId]);
    if (!photo) throw new Refusal('missing', 'not_found', 'This photo is no longer in the gallery.');
    // A whole event's files are fetched once, and would push every other copy out.
    return (await openImage(context, planImage(current, photo, 'download'), { keep: !gallery.client })).content;
  }

  const photos = await listNames(context.db, await archiveScope(context, gallery, matchId));
  return photos.map(([id, cameraFileName, capturedAt], index) => ({
    names: [`${numberedStem(index, photos.length, cameraFileName)}.jpg`],
    modifiedAt: new Date(capturedAt),
    open: () => open(id),
  }));
}
