import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, Notice, Sheet, Switch, Text } from '@/components/ui';
import { useEvents } from '@/features/events/hooks/use-events';
import { formatBytes, plural } from '@/utils/format';
import { useQueueSummary } from '../hooks/use-queue-summary';
import { HAS_MOBILE_DATA_SWITCH } from '../services/device';
import { retryAll } from '../services/queue';
import { removeUploads } from '../services/removal';
import { useUploads, useUploadSettings } from '../stores/upload-store';
import { StrandedShots } from './move-shots';
import { QueueRow } from './queue-row';

const ROWS_AT_A_TIME = 30;
const ROW_ORDER = ['failed', 'uploading', 'queued'] as const;

export function QueueOverview(): ReactElement {
  const { waiting, live, failed, bytesLeft, held, timeLeft, bytesPerSecond } = useQueueSummary();
  const { paused, mobileData, originalsOnWifi } = useUploadSettings();
  const pace = held ?? (timeLeft ? `${formatBytes(bytesPerSecond)}/s · ${timeLeft}` : 'Uploading');
  return (
    <View className="gap-3">
      {waiting > 0 && (
        <View>
          <Text variant="strong">{`${plural(waiting, 'file')} to go · ${formatBytes(bytesLeft)}`}</Text>
          {live > 0 && (
            <Text variant="caption">
              {`${live === waiting ? 'All' : live.toLocaleString('en')} live as previews. A shot is safe once its original has arrived.`}
            </Text>
          )}
          <Text variant="caption" tone={held ? 'warning' : 'muted'} className="tabular-nums">
            {pace}
          </Text>
        </View>
      )}
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          variant={paused ? 'primary' : 'secondary'}
          icon={paused ? Play : Pause}
          label={paused ? 'Resume' : 'Pause'}
          onPress={() => useUploadSettings.setState({ paused: !paused })}
        />
        {failed > 0 && <Button className="flex-1" icon={RotateCw} label="Retry all" onPress={retryAll} />}
      </View>
      {HAS_MOBILE_DATA_SWITCH && (
        <Switch
          label="Upload over mobile data"
          value={mobileData}
          onChange={(value) => useUploadSettings.setState({ mobileData: value })}
        />
      )}
      {HAS_MOBILE_DATA_SWITCH && mobileData && (
        <Switch
          label="Originals on Wi-Fi only"
          hint="Guests still get each shot at once, as a preview."
          value={originalsOnWifi}
          onChange={(value) => useUploadSettings.setState({ originalsOnWifi: value })}
        />
      )}
    </View>
  );
}

interface FilesProps {
  eventId: string;
  /** For naming the files of other events. */
  events?: readonly { id: string; name: string }[];
}

export function QueueFiles({ eventId, events }: FilesProps): ReactElement {
  const items = useUploads((state) => state.items);
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const rows = useMemo(() => ROW_ORDER.flatMap((state) => items.filter((item) => item.state === state)), [items]);
  const nameOf = (id: string): string | undefined =>
    id === eventId ? undefined : (events?.find((event) => event.id === id)?.name ?? 'another event');

  const own = rows.filter((item) => item.eventId === eventId);

  if (rows.length === 0) return <EmptyState icon={CloudCheck} title="Nothing waits on this device" />;
  return (
    <>
      <View role="list" className="gap-1.5">
        {rows.slice(0, limit).map((item) => (
          <QueueRow key={item.id} item={item} otherEvent={nameOf(item.eventId)} />
        ))}
      </View>
      {rows.length > limit && (
        <Button
          variant="ghost"
          label={`Show more (${(rows.length - limit).toLocaleString('en')})`}
          onPress={() => setLimit(limit * 2)}
        />
      )}
      {own.length > 1 && (
        <Button
          variant="ghost"
          label={`Remove ${plural(own.length, 'file')} from the queue`}
          onPress={() => void removeUploads(own)}
        />
      )}
    </>
  );
}

interface QueueSheetProps {
  eventId: string;
  /** The event's shots that are not safe and whose files are not on this device. */
  elsewhere: number;
  open: boolean;
  onClose: () => void;
}

export function QueueSheet({ eventId, elsewhere, open, onClose }: QueueSheetProps): ReactElement {
  const events = useEvents().data;
  return (
    <Sheet open={open} onClose={onClose} title="Upload queue">
      <QueueOverview />
      <StrandedShots />
      {elsewhere > 0 && (
        <Notice
          message={`${plural(elsewhere, 'shot')} still to come from another device. If it is not uploading, import the same files here.`}
        />
      )}
      <QueueFiles eventId={eventId} events={events} />
    </Sheet>
  );
}
