import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Cloud from 'lucide-react-native/icons/cloud';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { cn, Icon, Text } from '@/components/ui';
import { GLANCE_FILLS } from '@/features/photos/components/glance-card';
import { useShotsOnCard } from '@/features/tether';
import { QueueSheet } from '@/features/uploads/components/queue-sheet';
import { useQueueSummary } from '@/features/uploads/hooks/use-queue-summary';
import { NO_IMPORT, useImports } from '@/features/uploads/stores/import-store';
import { useUploadSettings } from '@/features/uploads/stores/upload-store';
import { describeSafety, type Tally } from '../safety';

const LOOKS = {
  empty: { icon: Cloud, tone: 'muted' },
  safe: { icon: CloudCheck, tone: 'success' },
  moving: { icon: CloudUpload, tone: 'warning' },
  held: { icon: CloudOff, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'danger' },
} as const;
const MAX_COUNTER = 999;
/** "4,998 of 5,000 safe" needs smaller type to fit a phone. */
const LARGE_TITLE_LENGTH = 15;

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
  const { total, done } = useImports((imports) => imports[eventId] ?? NO_IMPORT);
  const facts = { ...tally, known, importing: total - done, onCard: useShotsOnCard(eventId).count };
  const { kind, title, detail } = describeSafety(facts, { ...queue, paused });
  const { icon, tone } = LOOKS[kind];
  const count = queue.waiting + queue.failed;
  return (
    <>
      <Pressable
        testID="safety-status"
        role="button"
        aria-label={`${title}. ${detail}. Upload queue`}
        onPress={() => setOpen(true)}
        className={cn(
          // As high with a second line of detail as without, or the grid would jump as shots come and go.
          'min-h-14 flex-1 flex-row items-center gap-2.5 rounded-xl px-3 py-1 active:opacity-60',
          GLANCE_FILLS[tone],
        )}
      >
        {count > 0 && kind !== 'safe' && kind !== 'empty' ? (
          <View
            className={cn(
              'min-h-8 min-w-8 items-center justify-center rounded-full px-1.5',
              kind === 'failed' ? 'bg-danger' : 'bg-warning',
            )}
          >
            <Text variant="label" tone="on-primary" className="font-bold tabular-nums">
              {count > MAX_COUNTER ? `${MAX_COUNTER}+` : count}
            </Text>
          </View>
        ) : (
          <View className="w-8 items-center">
            <Icon as={icon} color={tone} size={26} />
          </View>
        )}
        <View className="flex-1">
          <Text
            tone={tone}
            className={cn(title.length <= LARGE_TITLE_LENGTH && 'text-lg', 'font-bold tabular-nums leading-5')}
          >
            {title}
          </Text>
          <Text variant="tiny" tone="ink" numberOfLines={2} className="tabular-nums leading-[14px]">
            {detail}
          </Text>
        </View>
      </Pressable>
      <QueueSheet eventId={eventId} elsewhere={tally.elsewhere} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
