import type { PhotoCounts } from '@gallery/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui';
import { type Filter, FILTERS } from '../feed/tiles';
import type { StreamFilter } from '../hooks/use-stream-filter';

const LABELS: Record<Filter, string> = {
  all: 'All',
  kept: 'Kept',
  rejected: 'Rejected',
  edited: 'Edited',
  deleted: 'Deleted',
};

export function FilterChips({ filter, reason, show, counts }: StreamFilter & { counts: PhotoCounts }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5 grow-0"
      contentContainerClassName="gap-1.5 px-5"
    >
      {reason && <Chip selected icon={X} label={`Only ${reason}`} onPress={() => show('rejected')} />}
      {FILTERS.map((name) => (
        <Chip
          key={name}
          label={LABELS[name]}
          count={counts[name]}
          selected={name === filter}
          onPress={() => show(name)}
        />
      ))}
    </ScrollView>
  );
}
