import type { PhotoPatch } from '@gallery/contract';
import { within } from '@gallery/contract/client';
import { isHeld } from '@gallery/contract/rules';
import { useMemo } from 'react';
import { toast } from '@/components/ui';
import { removeUploads } from '@/features/uploads/services/removal';
import { api } from '@/services/api';
import { isOnline } from '@/services/connectivity';
import { haptics } from '@/services/haptics';
import { plural } from '@/utils/format';
import type { EventFeed } from '../feed/event-feed';
import { applyPatch, type Change, describePatch, inverseOf } from '../feed/patches';
import type { Tile } from '../feed/tiles';
import { feedOf } from '../services/feeds';

const REQUEST_TIMEOUT_MS = 60_000;

export interface PhotoActions {
  /** Shows the change at once, and offers to undo it. False when it was not made; the user has then been told why. */
  change(photoIds: readonly string[], patch: PhotoPatch): Promise<boolean>;
  /** The same for shots of which some may be only on this device. Deleting takes those out of the queue, after asking. */
  changeTiles(tiles: readonly Tile[], patch: PhotoPatch): Promise<boolean>;
  undo(): void;
}

interface History {
  undoable: Change[][];
  /** Requests go one at a time, so that a quick Keep and then Reject cannot arrive the other way round. */
  lastRequest: Promise<unknown>;
}

const histories = new WeakMap<EventFeed, History>();

function createActions(eventId: string, feed: EventFeed): PhotoActions {
  if (!histories.has(feed)) histories.set(feed, { undoable: [], lastRequest: Promise.resolve() });
  const history = histories.get(feed)!;

  function send({ photoIds, patch }: Change): Promise<void> {
    if (!isOnline()) return Promise.reject(new Error("You're offline"));
    const reply = history.lastRequest.then(async () => {
      const input = { params: { id: eventId }, body: { ...patch, photoIds } };
      return (await within(REQUEST_TIMEOUT_MS, (signal) => api('PATCH /events/:id/photos', { ...input, signal })))
        .photos;
    });
    history.lastRequest = reply.catch(() => {});
    return feed.change(photoIds, (photo) => applyPatch(photo, patch), reply);
  }

  function forget(step: Change[]): void {
    history.undoable = history.undoable.filter((other) => other !== step);
  }

  function revert(step: Change[]): void {
    Promise.all(step.map(send)).then(
      () => toast.info('Undone'),
      (error: unknown) => {
        history.undoable.push(step);
        toast.error(error);
      },
    );
    forget(step);
  }

  async function change(ids: readonly string[], patch: PhotoPatch, removed = 0): Promise<boolean> {
    const photos = ids.flatMap((id) => feed.getState().byId.get(id) ?? []);
    if (photos.length === 0) {
      if (ids.length > 0) toast.info('The server does not have this yet. Try again once it is uploaded.');
      return false;
    }
    const step = inverseOf(photos, patch);
    history.undoable.push(step);
    haptics.tap();
    try {
      await send({ photoIds: photos.map((photo) => photo.id), patch });
    } catch (error) {
      forget(step);
      toast.error(error);
      return false;
    }
    const unsent = ids.length - photos.length;
    const said = [
      describePatch(patch, photos.length),
      removed > 0 && `${plural(removed, 'shot')} removed from the queue`,
      unsent > 0 && `${plural(unsent, 'shot')} not changed, as the server lacks ${unsent === 1 ? 'it' : 'them'}`,
    ];
    toast.success(said.filter(Boolean).join('; '), { label: 'Undo', onPress: () => revert(step) });
    return true;
  }

  return {
    change,
    async changeTiles(chosen, patch) {
      const tiles = patch.released ? chosen.filter(({ photo }) => photo && isHeld(photo)) : chosen;
      const local = patch.deleted ? tiles.filter(({ photo }) => !photo) : [];
      if (local.length === 0)
        return change(
          tiles.map(({ id }) => id),
          patch,
        );
      if (!(await removeUploads(local.flatMap(({ uploads }) => uploads)))) return false;
      // One that reached the server while the question was open is deleted there.
      const { byId } = feed.getState();
      const ids = tiles.map(({ id }) => id).filter((id) => byId.get(id)?.mergedInto === null);
      return ids.length === 0 || change(ids, patch, tiles.length - ids.length);
    },
    undo() {
      const step = history.undoable.at(-1);
      if (step) revert(step);
    },
  };
}

export function usePhotoActions(eventId: string): PhotoActions {
  const feed = feedOf(eventId);
  return useMemo(() => createActions(eventId, feed), [eventId, feed]);
}
