import type { UploadItem } from '@gallery/uploads';
import FolderInput from 'lucide-react-native/icons/folder-input';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, ListRow, Notice, Sheet, Text, toast } from '@/components/ui';
import { useEvents } from '@/features/events/hooks/use-events';
import { plural } from '@/utils/format';
import { currentUploads, uploadsOfItem } from '../services/queue';
import { removeUploads } from '../services/removal';
import { useUploads } from '../stores/upload-store';

interface MoveSheetProps {
  items: readonly UploadItem[];
  open: boolean;
  onClose: () => void;
}

function MoveSheet({ items, open, onClose }: MoveSheetProps): ReactElement {
  const events = useEvents().data?.filter(({ id }) => !items.some((item) => item.eventId === id)) ?? [];

  function move(eventId: string, name: string): void {
    for (const { id } of items) uploadsOfItem(id)?.queue.move(id, eventId);
    toast.success(`Uploading ${plural(items.length, 'file')} to ${name}`);
    onClose();
  }

  function remove(): void {
    onClose();
    void removeUploads(items);
  }

  return (
    <Sheet open={open} onClose={onClose} title={`Move ${plural(items.length, 'file')} to`}>
      {events.length === 0 && <Text tone="muted">Create an event first. The files stay on this device meanwhile.</Text>}
      <View className="-mx-4">
        {events.map(({ id, name, date }) => (
          <ListRow key={id} label={name} hint={date} onPress={() => move(id, name)} />
        ))}
      </View>
      <Button variant="danger" label="Remove from this device" onPress={remove} />
    </Sheet>
  );
}

/** For the screen of an event that no longer exists. */
export function MoveShots({ eventId }: { eventId: string }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const items = useUploads((state) => state.items).filter(
    (item) => item.eventId === eventId && item.state !== 'uploaded',
  );
  if (items.length === 0) return null;
  return (
    <>
      <Button
        icon={FolderInput}
        label={`Move ${plural(items.length, 'file')} to another event`}
        onPress={() => setOpen(true)}
      />
      <MoveSheet items={items} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

/** Files whose event was deleted before they were uploaded. */
export function StrandedShots({ className }: { className?: string }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const { data: events, isFetchedAfterMount, isSuccess } = useEvents();
  // A queue that is paused does not hear of it from the server.
  const isUnlisted = ({ id, eventId, state }: UploadItem): boolean =>
    isSuccess &&
    isFetchedAfterMount &&
    state !== 'uploaded' &&
    !events.some((event) => event.id === eventId) &&
    uploadsOfItem(id) === currentUploads();
  const items = useUploads((state) => state.items).filter((item) => item.eventGone || isUnlisted(item));
  if (items.length === 0) return null;
  return (
    <>
      <Notice
        className={className}
        tone="warning"
        message={`${plural(items.length, 'file')} of a deleted event, still on this device.`}
        action={{ label: 'Move', onPress: () => setOpen(true) }}
      />
      <MoveSheet items={items} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
