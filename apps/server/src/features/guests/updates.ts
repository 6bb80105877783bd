import { MAX_GUEST_PAGE_SIZE, removalTag, type GuestUpdates, type StreamTopic } from '@gallery/contract';
import type { Context } from '../../context';
import { latestVersion } from '../photos/repository';
import { countAt, requireWholeGallery, sinceMark } from './browse';
import { openGallery, type Gallery } from './gallery';
import { tokenRefused } from './guard';
import { linksEdition, toGuestPhotos } from './links';
import { createTogether } from './together';
import { changedSince, findVisible } from './visible-photos';

const WAKING_TOPICS: StreamTopic[] = ['event', 'branding'];

interface Reading {
  updates: GuestUpdates;
  /** False when only photos that guests never saw have changed, as they do several times for each upload. */
  matters: boolean;
}

async function readUpdates(context: Context, gallery: Gallery, since: string): Promise<Reading> {
  const { db } = context;
  const [seenVersion, seenCount] = since.split('.').map(Number) as [number, number];
  const version = await latestVersion(db, gallery.event.id);
  const count = await countAt(context, gallery, version);
  const changed =
    version > seenVersion ? await changedSince(db, gallery.event.id, seenVersion, MAX_GUEST_PAGE_SIZE) : [];
  // A counter that has gone back means a restored backup.
  const reset =
    !since.endsWith(linksEdition(gallery)) || version < seenVersion || changed.length === MAX_GUEST_PAGE_SIZE;
  const photos = reset || changed.length === 0 ? [] : await findVisible(db, gallery, changed);
  const shown = new Set(photos.map((photo) => photo.id));
  const removed = reset ? [] : changed.filter((id) => !shown.has(id)).map(removalTag);
  return {
    updates: {
      photos: toGuestPhotos(context, gallery, photos),
      removed,
      count,
      reset,
      since: sinceMark(gallery, version, count),
    },
    matters: reset || photos.length > 0 || count !== seenCount,
  };
}

const together = createTogether<Reading>();

/** The gallery is opened anew each time: it may have been locked or unpublished during the wait. */
function readAgain(context: Context, { slug, event }: Gallery, since: string): Promise<Reading> {
  return together(`${slug} ${event.guestEpoch} ${since}`, null, async () => {
    const gallery = await openGallery(context.db, slug);
    if (gallery.event.guestEpoch !== event.guestEpoch) throw tokenRefused();
    return readUpdates(context, gallery, since);
  });
}

/** Answers as soon as there is something to show or take away, and otherwise when `patience` ends. */
export async function awaitUpdates(
  context: Context,
  gallery: Gallery,
  since: string,
  patience: AbortSignal,
): Promise<GuestUpdates> {
  requireWholeGallery(gallery);
  let wake = (): void => {};
  const unsubscribe = context.bus.subscribe(gallery.event.id, (message) => {
    if (message.type === 'photos' || (message.type === 'changed' && WAKING_TOPICS.includes(message.topic))) wake();
  });
  patience.addEventListener('abort', () => wake());
  try {
    for (;;) {
      // Made before the reading, so that a change during it is not slept through.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const { updates, matters } = await readAgain(context, gallery, since);
      if (!matters && !patience.aborted) await woken;
      if (matters || patience.aborted) return updates;
    }
  } finally {
    unsubscribe();
  }
}
