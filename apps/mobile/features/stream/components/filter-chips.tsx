import { CULL_REASONS, type CullReason, type PhotoCounts } from '@gallery/contract';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui';
import { REASONS } from '@/features/photos/reasons';
import type { PhotoView } from '@/features/photos/feed/photo-set';
import { type Filter, FILTERS, reasonOf } from '@/features/photos/feed/tiles';

const LABELS: Record<Filter, string> = {
  all: 'All',
  kept: 'Kept',
  rejected: 'Rejected',
  edited: 'Edited',
  deleted: 'Deleted',
};

interface FilterChipsProps {
  filter: Filter;
  /** Absent until the server has told them. */
  counts: PhotoCounts | undefined;
  show: (filter: Filter) => void;
}

export function FilterChips({ filter, show, counts }: FilterChipsProps): ReactElement {
  return (
    <ChipRow>
      {FILTERS.map((name) => (
        <Chip
          key={name}
          label={LABELS[name]}
          count={counts?.[name]}
          selected={name === filter}
          onPress={() => show(name)}
        />
      ))}
    </ChipRow>
  );
}

interface ReasonChipsProps {
  feed: PhotoView;
  reason: CullReason | undefined;
  show: (reason: CullReason | undefined) => void;
}

/** Narrows Rejected to one reason, and a second press widens it again. */
export function ReasonChips({ feed: { photos, complete }, reason, show }: ReasonChipsProps): ReactElement {
  const found = useMemo(() => photos.flatMap((photo) => reasonOf(photo) ?? []), [photos]);
  return (
    <View role="group" aria-label="Reason" className="-mt-1 px-5 pb-1">
      <ChipRow>
        {CULL_REASONS.map((name) => (
          <Chip
            key={name}
            {...REASONS[name]}
            count={complete ? found.filter((each) => each === name).length : undefined}
            selected={name === reason}
            onPress={() => show(name === reason ? undefined : name)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
