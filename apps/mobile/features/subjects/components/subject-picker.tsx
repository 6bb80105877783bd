import type { Subject } from '@gallery/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Input, QueryState, Sheet, Text } from '@/components/ui';
import { useSubjects } from '../hooks/use-subjects';
import { searchSubjects, sortSubjects } from '../subject-list';
import { SubjectRow } from './subject-row';

/** A sheet's content is not virtualised. */
const PAGE = 30;

interface SubjectPickerProps {
  eventId: string;
  title: string;
  offers(subject: Subject): boolean;
  /** These come first, marked as look-alikes. */
  likelyIds?: string[];
  onPick(subject: Subject): void;
  onClose(): void;
  /** Above the list. */
  children?: ReactNode;
}

function Choices({ eventId, offers, likelyIds = [], onPick }: SubjectPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE);
  const subjects = useSubjects(eventId);
  const isLikely = ({ id }: Subject): boolean => likelyIds.includes(id);
  return (
    <>
      <Input
        label="Search subjects"
        hideLabel
        placeholder="Search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <QueryState query={subjects}>
        {({ clusters }) => {
          const found = sortSubjects(searchSubjects(clusters.filter(offers), query), 'most');
          const ordered = [...found.filter(isLikely), ...found.filter((subject) => !isLikely(subject))];
          return (
            <View className="-mx-4 min-h-48">
              {ordered.slice(0, limit).map((subject) => (
                <View key={subject.id}>
                  <SubjectRow
                    subject={subject}
                    note={isLikely(subject) ? 'Looks alike' : undefined}
                    onPress={() => onPick(subject)}
                  />
                </View>
              ))}
              {ordered.length > limit && (
                <Button variant="ghost" label="Show more" onPress={() => setLimit(limit + PAGE)} />
              )}
              {ordered.length === 0 && (
                <Text tone="muted" className="p-4 text-center">
                  {query.trim() ? 'Nobody has that name.' : 'There is nobody else to choose.'}
                </Text>
              )}
            </View>
          );
        }}
      </QueryState>
    </>
  );
}

export function SubjectPicker(props: SubjectPickerProps): ReactElement {
  const { title, onPick, onClose, children } = props;
  function pick(subject: Subject): void {
    onClose();
    onPick(subject);
  }
  return (
    <Sheet open title={title} onClose={onClose}>
      {children}
      <Choices {...props} onPick={pick} />
    </Sheet>
  );
}
