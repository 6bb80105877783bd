import type { GalleryEvent } from '@gallery/contract';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ActionMenu, confirm, Icon, StatusDot, Text, toast } from '@/components/ui';
import { useDeleteEvent } from '@/features/events/hooks/use-events';
import { clearCachedPhotos } from '@/features/photos';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { shootingInto, stopTethering } from '@/features/tether';
import { useUnsafeCount } from '@/features/uploads';
import { formatDay, plural } from '@/utils/format';
import { EventSheet } from './event-sheet';

export function EventCard({ event }: { event: GalleryEvent }): ReactElement {
  const [editing, setEditing] = useState(false);
  const deletion = useDeleteEvent(event.id);
  const unsent = useUnsafeCount(event.id);
  const isPublished = event.galleryState === 'published';

  async function remove(): Promise<void> {
    const contents = event.photoCount ? `Its ${plural(event.photoCount, 'photo')}, edits and subjects go` : 'It goes';
    const cameras = await shootingInto(event.id);
    const warnings = [
      cameras.length > 0 &&
        `${cameras.join(' and ')} ${cameras.length === 1 ? 'is' : 'are'} shooting into it. Later shots will stay on the card.`,
      `${contents} for good, and its guest links stop working.`,
      unsent > 0 && `You can then move ${plural(unsent, 'file')} that this device has not uploaded to another event.`,
    ];
    const sure = await confirm({
      title: `Delete ${event.name}?`,
      message: warnings.filter(Boolean).join('\n\n'),
      confirmLabel: 'Delete event',
      destructive: true,
    });
    if (!sure) return;
    await deletion.mutateAsync();
    stopTethering(event.id);
    toast.success('Event deleted');
    await clearCachedPhotos(event.id);
  }

  return (
    <View className="flex-row items-center rounded-xl bg-card pr-1">
      <Pressable
        role="link"
        onPress={() => router.push(`/event/${event.id}`)}
        className="flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60"
      >
        <View className="h-16 w-16 items-center justify-center overflow-hidden rounded-lg bg-canvas">
          <Icon as={Camera} color="faint" size={24} />
          {event.coverUrl && <ServerPicture url={event.coverUrl} style={StyleSheet.absoluteFill} />}
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {event.name}
          </Text>
          <Text variant="caption">
            {formatDay(event.date)} · {plural(event.photoCount, 'photo').replace(' ', '\u00a0')}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <StatusDot tone={isPublished ? 'success' : 'muted'} />
            <Text variant="caption">{isPublished ? 'Published' : 'Draft'}</Text>
            {unsent > 0 && (
              <Text variant="caption" tone="warning" className="shrink">
                · {unsent} to upload
              </Text>
            )}
          </View>
        </View>
      </Pressable>
      <ActionMenu
        label={`Actions for ${event.name}`}
        title={event.name}
        color="muted"
        actions={[
          { label: 'Edit event', icon: Pencil, onPress: () => setEditing(true) },
          { label: 'Delete', icon: Trash2, destructive: true, onPress: () => remove().catch(toast.error) },
        ]}
      />
      {editing && <EventSheet event={event} onClose={() => setEditing(false)} />}
    </View>
  );
}
