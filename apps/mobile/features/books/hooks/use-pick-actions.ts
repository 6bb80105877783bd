import type { BookDetails, Photo } from '@gallery/contract';
import { useState } from 'react';
import { confirm, toast } from '@/components/ui';
import { useEventPhotos } from '@/features/photos/hooks/use-event-photos';
import type { BookEditor } from './use-book';

export interface PickActions {
  /** The photo that the last swap brought in. */
  swappedInId: string | null;
  suggest(count: number): Promise<void>;
  toggle(photo: Photo): Promise<void>;
  swap(photo: Photo): Promise<void>;
  /** The photo takes that place, and the ones between move up. */
  move(photoId: string, place: number): void;
}

export function usePickActions(
  eventId: string,
  book: BookDetails,
  editor: BookEditor,
  includeHidden: boolean,
): PickActions {
  const { pickIds, change } = editor;
  const { byId } = useEventPhotos(eventId);
  const [swappedInId, setSwappedInId] = useState<string | null>(null);

  return {
    swappedInId,

    async suggest(count) {
      const size = (await change({ count, includeHidden }))?.photoIds.length ?? count;
      if (size < count) toast.info('No more to suggest: the rest repeat a pick or were taken out.');
      if (size > count) toast.info('The rest were chosen by hand or by the client, so they stay.');
    },

    async toggle({ id, cameraFileName }) {
      if (!pickIds.includes(id)) return void change({ add: [id] });
      const unlock = book.lockedIds.includes(id);
      const question = {
        title: `Take ${cameraFileName} out?`,
        message: 'The client chose it.',
        confirmLabel: 'Take out',
      };
      if (unlock && !(await confirm(question))) return;
      const undo = { add: [id], ...(book.isArranged && { order: pickIds }) };
      if (await change({ remove: [id], unlock })) {
        toast.info(`${cameraFileName} taken out`, { label: 'Undo', onPress: () => void change(undo) });
      }
    },

    async swap({ id, cameraFileName }) {
      const changed = await change({ swap: { out: id }, includeHidden });
      if (!changed) return;
      const { swappedIn } = changed;
      if (!swappedIn) return toast.info(`No other photo can take its place, so ${cameraFileName} stays.`);
      setSwappedInId(swappedIn);
      toast.success(`${byId.get(swappedIn)?.cameraFileName ?? 'Another photo'} replaces ${cameraFileName}`, {
        label: 'Undo',
        onPress: () => void change({ swap: { out: swappedIn, in: id } }),
      });
    },

    move(photoId, place) {
      if (place < 0 || place >= pickIds.length || pickIds[place] === photoId) return;
      const order = pickIds.filter((id) => id !== photoId);
      order.splice(place, 0, photoId);
      void change({ order });
    },
  };
}
