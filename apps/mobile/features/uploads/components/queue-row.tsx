import type { UploadItem } from '@gallery/uploads';
import { Image } from 'expo-image';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileImage from 'lucide-react-native/icons/file-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, ProgressBar, Text } from '@/components/ui';
import { describeUpload } from '../describe';
import { useLocalPicture } from '../hooks/use-local-picture';
import { uploadsOfItem } from '../services/queue';
import { removeUploads } from '../services/removal';
import { useUploads } from '../stores/upload-store';

interface QueueRowProps {
  item: UploadItem;
  /** Set when the file belongs to an event other than the open one. */
  otherEvent?: string;
}

export const QueueRow = memo(function QueueRow({ item, otherEvent }: QueueRowProps): ReactElement {
  const { id, name, state, error } = item;
  const sentBytes = useUploads(({ sent }) => sent[id] ?? 0);
  const failed = state === 'failed';
  const tone = failed ? 'danger' : 'warning';
  const picture = useLocalPicture([item], 'tile');
  return (
    <View role="listitem" className="gap-1.5 rounded-xl bg-card py-2 pl-2 pr-1">
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-lg bg-control">
          <Icon as={FileImage} color="muted" />
          {picture ? <Image source={picture} accessibilityLabel="" style={StyleSheet.absoluteFill} /> : null}
        </View>
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {otherEvent ? `${name} · ${otherEvent}` : name}
          </Text>
          <Text variant="caption" className="tabular-nums">
            {describeUpload(item, sentBytes)}
          </Text>
          {state === 'uploading' && <ProgressBar className="mt-1" label={name} value={sentBytes / item.byteSize} />}
        </View>
        <View className="flex-row">
          {(failed || item.retryAt !== null) && !item.eventGone && (
            <IconButton label={`Retry ${name}`} icon={RotateCw} onPress={() => uploadsOfItem(id)?.queue.retry(id)} />
          )}
          <IconButton label={`Remove ${name}`} icon={X} color="muted" onPress={() => void removeUploads([item])} />
        </View>
      </View>
      {error && state !== 'uploading' ? (
        <View className="flex-row items-center gap-2 px-1">
          <Icon as={CircleAlert} color={tone} size={16} />
          <Text variant="caption" tone={tone} className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
});
