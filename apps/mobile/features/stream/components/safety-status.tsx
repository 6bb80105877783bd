import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Cloud from 'lucide-react-native/icons/cloud';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { cn, Icon, Text } from '@/components/ui';
import { QueueSheet } from '@/features/uploads/components/queue-sheet';
import { useQueueSummary } from '@/features/uploads/hooks/use-queue-summary';
import { useUploadSettings } from '@/features/uploads/stores/upload-store';
import type { Tally } from '../feed/tiles';
import { describeSafety } from '../safety';

const LOOKS = {
  empty: { icon: Cloud, tone: 'muted', fill: 'bg-card' },
  safe: { icon: CloudCheck, tone: 'success', fill: 'bg-success/10' },
  moving: { icon: CloudUpload, tone: 'warning', fill: 'bg-warning/10' },
  held: { icon: CloudOff, tone: 'warning', fill: 'bg-warning/10' },
  failed: { icon: CloudAlert, tone: 'danger', fill: 'bg-danger/10' },
} as const;
const MAX_COUNTER = 999;

interface SafetyStatusProps {
  eventId: string;
  tally: Tally;
  /** False until the server's counts are known. */
  known: boolean;
}

/** Answers "is everything safe?" by colour, shape and words alike, and opens the queue. */
export function SafetyStatus({ eventId, tally, known }: SafetyStatusProps): ReactElement {
  const [open, setOpen] = useState(false);
  const queue = useQueueSummary();
  const paused = useUploadSettings((settings) => settings.paused);
  const { kind, title, detail } = describeSafety(tally, { ...queue, paused }, known);
  const { icon, tone, fill } = LOOKS[kind];
  const count = queue.waiting + queue.failed;
  return (
    <>
      <Pressable
        testID="safety-status"
        role="button"
        aria-label={`${title}. ${detail}. Upload queue`}
        onPress={() => setOpen(true)}
        className={cn('min-h-14 flex-1 flex-row items-center gap-3 rounded-xl px-3.5 py-1.5 active:opacity-60', fill)}
      >
        <Icon as={icon} color={tone} size={26} />
        <View className="flex-1">
          <Text variant="strong" tone={tone} numberOfLines={1} className="text-lg font-bold tabular-nums leading-6">
            {title}
          </Text>
          <Text variant="tiny" tone="muted" numberOfLines={1} className="tabular-nums">
            {detail}
          </Text>
        </View>
        {count > 0 && (
          <View
            className={cn(
              'min-h-8 min-w-8 items-center justify-center rounded-full px-2',
              queue.failed > 0 ? 'bg-danger' : 'bg-warning',
            )}
          >
            <Text variant="label" tone="on-primary" className="font-bold tabular-nums">
              {count > MAX_COUNTER ? `${MAX_COUNTER}+` : count}
            </Text>
          </View>
        )}
      </Pressable>
      <QueueSheet eventId={eventId} elsewhere={tally.elsewhere} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
