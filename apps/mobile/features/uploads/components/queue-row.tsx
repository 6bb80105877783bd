import type { UploadItem } from '@gallery/uploads';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, ProgressBar, Text } from '@/components/ui';
import { describeUpload } from '../describe';
import { currentUploads } from '../services/queue';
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
  return (
    <View role="listitem" className="min-h-14 flex-row items-center gap-3 rounded-xl bg-card py-2.5 pl-4 pr-1">
      <Icon
        as={failed ? CircleAlert : state === 'uploading' ? CloudUpload : Clock}
        color={failed ? 'danger' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={1}>
          {otherEvent ? `${name} · ${otherEvent}` : name}
        </Text>
        <Text variant="caption" className="tabular-nums">
          {describeUpload(item, sentBytes)}
        </Text>
        {error && state !== 'uploading' ? (
          <Text variant="caption" tone={failed ? 'danger' : 'warning'}>
            {error}
          </Text>
        ) : null}
        {state === 'uploading' && <ProgressBar className="mt-1" label={name} value={sentBytes / item.byteSize} />}
      </View>
      <View className="flex-row">
        {(failed || item.retryAt !== null) && (
          <IconButton label={`Retry ${name}`} icon={RotateCw} onPress={() => currentUploads()?.queue.retry(id)} />
        )}
        <IconButton label={`Remove ${name}`} icon={X} color="muted" onPress={() => void removeUploads([item])} />
      </View>
    </View>
  );
});
