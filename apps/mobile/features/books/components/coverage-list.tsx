import type { Subject } from '@gallery/contract';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn, Text } from '@/components/ui';
import { FaceImage } from '@/features/subjects/components/face-image';
import { describeCounts } from '@/features/subjects/subject-list';
import { plural } from '@/utils/format';
import type { Covered } from '../coverage';

interface CoverageListProps {
  coverage: Covered[];
  chosenId?: string;
  onChoose(subject: Subject): void;
}

/** Nobody misses a passer-by. */
const isMissing = ({ subject, picks }: Covered): boolean => picks === 0 && !subject.inBackground;

/** Everyone with their number of picks. It fills its parent. */
export function CoverageList({ coverage, chosenId, onChoose }: CoverageListProps): ReactElement {
  const missing = coverage.filter(isMissing).length;

  function renderPerson({ item }: { item: Covered }): ReactElement {
    const { subject, picks } = item;
    const count = picks > 0 ? plural(picks, 'pick') : 'No picks';
    const counts =
      subject.keptCount === 0 ? 'No kept photo' : subject.inBackground ? 'In the background' : describeCounts(subject);
    return (
      <Pressable
        role="button"
        aria-label={`${subject.label}, ${count}, ${counts}`}
        aria-pressed={subject.id === chosenId}
        onPress={() => onChoose(subject)}
        className={cn(
          'flex-row items-center gap-3 rounded-xl px-2 py-1.5 active:bg-control web:hover:bg-control',
          subject.id === chosenId && 'bg-control',
        )}
      >
        <FaceImage url={subject.coverUrl} size={40} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {subject.label}
          </Text>
          <Text variant="tiny" tone="muted" numberOfLines={1}>
            {counts}
          </Text>
        </View>
        <Text variant="caption" tone={isMissing(item) ? 'warning' : 'muted'} className="tabular-nums">
          {count}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="flex-1 gap-1">
      <Text role="heading" variant="label" tone="muted" className="px-2">
        {missing > 0 ? `${plural(missing, 'person is', 'people are')} in none of the picks` : 'Everyone is in the book'}
      </Text>
      <FlashList
        data={coverage}
        extraData={chosenId}
        keyExtractor={({ id }) => id}
        renderItem={renderPerson}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}
