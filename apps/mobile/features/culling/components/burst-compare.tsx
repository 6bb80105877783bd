import { type PhotoVerdict, splitFileName } from '@gallery/contract';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/layout';
import { Badge, cn, Layer, Spinner, Text } from '@/components/ui';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { plural } from '@/utils/format';
import { usePickFrame } from '../hooks/use-verdict';
import { REASONS } from '@/features/photos/reasons';
import { FaceCloseUps } from './face-close-ups';

type Frame = PhotoVerdict['burst'][number];

const MIN_COLUMNS = 2;
const COLUMN_WIDTH = 400;
const CLOSE_UPS_A_ROW = 2;
/** The list's side margins, and a card's padding, border and gaps. */
const LIST_MARGIN = 14;
const CARD_CHROME = 41;
const MAX_CLOSE_UP = 140;
const MAX_CLOSE_UPS = 3;
/** Left off, so that the digits which tell frames apart fit beside the badge. */

function FrameBadge({ frame }: { frame: Frame }): ReactElement {
  if (frame.cullState === 'pending') return <Badge label="Not culled" />;
  if (frame.cullState === 'kept') {
    return (
      <Badge
        label={frame.picked ? 'Your pick' : frame.userOverride ? 'Kept by you' : 'Kept'}
        tone="success"
        icon={Check}
      />
    );
  }
  return <Badge tone="danger" {...(frame.cullReason ? REASONS[frame.cullReason] : { label: 'Rejected', icon: X })} />;
}

interface FrameCardProps {
  frame: Frame;
  closeUp: number;
  isSaving: boolean;
  onPick: () => void;
}

function FrameCard({ frame, closeUp, isSaving, onPick }: FrameCardProps): ReactElement {
  const isKept = frame.cullState === 'kept';
  return (
    <Pressable
      role="button"
      aria-label={`Pick ${frame.cameraFileName}`}
      aria-pressed={isKept}
      onPress={onPick}
      className={cn(
        'm-1.5 grow gap-2 rounded-xl border-2 bg-card p-2 active:opacity-60',
        isKept ? 'border-success' : 'border-transparent',
      )}
    >
      <ServerPicture
        recyclingKey={frame.id}
        url={frame.previewUrl}
        style={{ width: '100%', aspectRatio: frame.width / frame.height, borderRadius: 6 }}
      />
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-1">
        <Text variant="tiny" tone="muted" numberOfLines={1} ellipsizeMode="head" className="shrink">
          {splitFileName(frame.cameraFileName).stem}
        </Text>
        {isSaving ? <Spinner /> : <FrameBadge frame={frame} />}
      </View>
      <FaceCloseUps
        photo={frame}
        faces={frame.shown === 'finished' ? [] : frame.evidence.faces}
        side={closeUp}
        limit={MAX_CLOSE_UPS}
      />
    </Pressable>
  );
}

interface BurstCompareProps {
  eventId: string;
  frames: Frame[];
  onClose: () => void;
}

export function BurstCompare({ eventId, frames, onClose }: BurstCompareProps): ReactElement {
  const pick = usePickFrame(eventId);
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columns = Math.max(Math.min(Math.floor(width / COLUMN_WIDTH), frames.length), MIN_COLUMNS);
  const cardWidth = (width - insets.left - insets.right - 2 * LIST_MARGIN) / columns;
  const closeUp = Math.min(Math.floor((cardWidth - CARD_CHROME) / CLOSE_UPS_A_ROW), MAX_CLOSE_UP);
  const savingId = pick.isPending ? pick.variables : null;
  return (
    <Layer label="Burst" onClose={onClose}>
      <Screen
        title="Burst"
        subtitle={`${plural(frames.length, 'frame')}. Tap the one to keep.`}
        back={onClose}
        scroll={false}
        wide
      >
        <FlashList
          data={frames}
          numColumns={columns}
          extraData={savingId}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingHorizontal: LIST_MARGIN, paddingBottom: LIST_MARGIN + insets.bottom }}
          renderItem={({ item }) => (
            <FrameCard
              frame={item}
              closeUp={closeUp}
              isSaving={item.id === savingId}
              onPick={() => pick.mutate(item.id)}
            />
          )}
        />
      </Screen>
    </Layer>
  );
}
