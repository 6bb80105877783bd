import { MAX_GUEST_PAGE_SIZE, removalTag, type GuestUpdates } from '@gallery/contract';
import type { Context } from '../../context';
import { narrowTo, readPosition, type Listing } from './browse';
import type { Gallery } from './gallery';
import { reopenGallery } from './guard';
import { toGuestPhotos } from './links';
import type { Reading } from './long-poll';
import { createTogether } from './together';
import { changedSince, findVisible } from './visible-photos';

async function compare(context: Context, listing: Listing, seen: string): Promise<Reading<GuestUpdates>> {
  const { db } = context;
  const [seenVersion, seenCount] = seen.split('.').map(Number) as [number, number];
  const { version, count, edition, since } = await readPosition(context, listing);
  const changed =
    version > seenVersion ? await changedSince(db, listing.event.id, seenVersion, MAX_GUEST_PAGE_SIZE) : [];
  // A counter that has gone back means a restored backup.
  const reset = !seen.endsWith(edition) || version < seenVersion || changed.length === MAX_GUEST_PAGE_SIZE;
  const photos = reset || changed.length === 0 ? [] : await findVisible(db, listing, changed);
  const shown = new Set(photos.map((photo) => photo.id));
  const removed = reset ? [] : changed.filter((id) => !shown.has(id)).map(removalTag);
  return {
    answer: { photos: toGuestPhotos(context, listing, photos), removed, count, reset, since },
    // Photos that guests never saw change several times for each upload.
    matters: reset || photos.length > 0 || count !== seenCount,
  };
}

const together = createTogether<Reading<GuestUpdates>>();

export function readUpdates(
  context: Context,
  gallery: Gallery,
  { since, person }: { since: string; person?: string },
): Promise<Reading<GuestUpdates>> {
  return together([gallery.slug, gallery.epoch, person, since].join(' '), null, async () =>
    compare(context, await narrowTo(context, await reopenGallery(context, gallery), person), since),
  );
}
