import type { Book } from '@gallery/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { useEventPhotos } from '@/features/photos/hooks/use-event-photos';
import { usePhotoActions } from '@/features/photos/hooks/use-photo-actions';
import { plural } from '@/utils/format';
import type { BookEditor } from '../hooks/use-book';

const THUMB = { width: 56, height: 56, borderRadius: 8 };

/** Picks that were rejected or deleted after they were picked. */
export function SetAside({
  eventId,
  book,
  editor,
}: {
  eventId: string;
  book: Book;
  editor: BookEditor;
}): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { byId } = useEventPhotos(eventId);
  const { change } = usePhotoActions(eventId);
  if (book.setAside.length === 0) {
    if (open) setOpen(false);
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        message={`${plural(book.setAside.length, 'pick has', 'picks have')} since been rejected or deleted.`}
        action={{ label: 'Review', onPress: () => setOpen(true) }}
      />
      <Sheet open={open} title="Set aside" onClose={() => setOpen(false)}>
        <Text variant="caption">A photo that you keep again returns to its place in the book.</Text>
        {book.setAside.map(({ photoId, name, reason }) => (
          <View key={photoId} className="flex-row flex-wrap items-center gap-2">
            <ServerPicture url={byId.get(photoId)?.thumbUrl} style={THUMB} />
            <View className="min-w-20 flex-1">
              <Text numberOfLines={1}>{name}</Text>
              <Text variant="caption">{reason === 'deleted' ? 'Deleted' : 'Not kept'}</Text>
            </View>
            <Button
              variant="ghost"
              className="px-2"
              label="Take out"
              aria-label={`Take ${name} out`}
              onPress={() => editor.change({ remove: [photoId], unlock: true })}
            />
            <Button
              variant="secondary"
              label="Keep"
              aria-label={`Keep ${name}`}
              onPress={() => change([photoId], { cullState: 'kept', ...(reason === 'deleted' && { deleted: false }) })}
            />
          </View>
        ))}
      </Sheet>
    </>
  );
}
