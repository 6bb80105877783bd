import type { Subject } from '@gallery/contract';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionMenu, Chip, ChipRow, Input } from '@/components/ui';
import { SUBJECT_FILTERS, SUBJECT_ORDERS, type SubjectFilter, type SubjectOrder } from '../subject-list';

export interface SubjectView {
  query: string;
  filter: SubjectFilter;
  order: SubjectOrder;
}

interface SubjectFinderProps {
  subjects: Subject[];
  view: SubjectView;
  onChange(view: SubjectView): void;
}

/** Search, sort and filters. */
export function SubjectFinder({ subjects, view, onChange }: SubjectFinderProps): ReactElement {
  return (
    <View className="gap-1 lg:flex-row lg:items-center lg:gap-5">
      <View className="flex-row items-center gap-1 lg:w-96">
        <Input
          className="flex-1"
          label="Search subjects"
          hideLabel
          placeholder="Search by name or number"
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={view.query}
          onChangeText={(query) => onChange({ ...view, query })}
        />
        <ActionMenu
          label={`Sort: ${SUBJECT_ORDERS[view.order].label}`}
          title="Sort by"
          icon={ArrowUpDown}
          actions={(Object.keys(SUBJECT_ORDERS) as SubjectOrder[]).map((order) => ({
            label: SUBJECT_ORDERS[order].label,
            icon: order === view.order ? CircleCheck : Circle,
            onPress: () => onChange({ ...view, order }),
          }))}
        />
      </View>
      <ChipRow>
        {(Object.keys(SUBJECT_FILTERS) as SubjectFilter[]).map((filter) => {
          const { label, shows } = SUBJECT_FILTERS[filter];
          const count = subjects.filter(shows).length;
          const selected = filter === view.filter;
          if (count === 0 && !selected && filter !== 'all') return null;
          return <Chip key={filter} {...{ label, count, selected }} onPress={() => onChange({ ...view, filter })} />;
        })}
      </ChipRow>
    </View>
  );
}
