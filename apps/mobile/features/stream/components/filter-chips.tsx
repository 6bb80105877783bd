import { CULL_REASONS } from '@gallery/contract/rules';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui';
import { REASONS } from '@/features/photos/reasons';
import { FILTER_NAMES, FILTERS, reasonOf } from '../filters';
import type { StreamFilter } from '../hooks/use-stream-filter';
import type { StreamTiles } from '../hooks/use-stream-tiles';

interface ChipsProps {
  view: StreamFilter;
  stream: StreamTiles;
}

interface FilterChipsProps extends ChipsProps {
  /** Waiting then keeps its place, though it empties and fills with each release. */
  isHolding: boolean;
  leading?: ReactNode;
}

export function FilterChips({ view, stream: { counts }, isHolding, leading }: FilterChipsProps): ReactElement {
  const names = FILTER_NAMES.filter(
    (name) => FILTERS[name].always || name === view.filter || counts[name] || (name === 'held' && isHolding),
  );
  return (
    <ChipRow>
      {leading}
      {names.map((name) => (
        <Chip
          key={name}
          label={FILTERS[name].label}
          count={counts[name]}
          selected={name === view.filter}
          onPress={() => view.show(name)}
        />
      ))}
    </ChipRow>
  );
}

/** Narrows Rejected to one reason, and a second press widens it again. */
export function ReasonChips({ view: { reason, show }, stream: { byFilter, isPartial } }: ChipsProps): ReactElement {
  const found = useMemo(() => byFilter.rejected.map(reasonOf), [byFilter]);
  return (
    <View role="group" aria-label="Reason">
      <ChipRow>
        {CULL_REASONS.map((name) => (
          <Chip
            key={name}
            {...REASONS[name]}
            count={isPartial ? undefined : found.filter((each) => each === name).length}
            selected={name === reason}
            onPress={() => show('rejected', name === reason ? undefined : name)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
