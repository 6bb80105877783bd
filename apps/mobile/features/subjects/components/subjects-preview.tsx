import type { Subject } from '@gallery/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconButton, ListRow, QueryState, Section, Text } from '@/components/ui';
import { useEvent } from '@/features/events/hooks/use-events';
import { useLiveSubjects } from '../hooks/use-live-subjects';
import { useSubjects } from '../hooks/use-subjects';
import { openSubject, openSubjects } from '../navigation';
import { sortSubjects, SUBJECT_FILTERS } from '../subject-list';
import { FaceMatchingSwitch } from './face-matching-switch';
import { RenameSheet } from './rename-sheet';
import { SubjectRow } from './subject-row';

const SHOWN = 6;

/** Share's list of the most photographed subjects, with the event's face matching switch. */
export function SubjectsPreview({ eventId }: { eventId: string }): ReactElement {
  useLiveSubjects(eventId);
  const subjects = useSubjects(eventId);
  const isMatching = useEvent(eventId).data?.faceMatching;
  const [renaming, setRenaming] = useState<Subject | null>(null);
  return (
    <Section title="Subjects">
      <Card className="gap-0 px-0 pb-2">
        <View className="px-4 pb-2">
          <FaceMatchingSwitch eventId={eventId} />
        </View>
        <QueryState query={subjects}>
          {({ clusters }) => {
            const visible = sortSubjects(clusters.filter(SUBJECT_FILTERS.all.shows), 'most');
            return (
              <>
                {visible.slice(0, SHOWN).map((subject) => (
                  <View key={subject.id} className="flex-row items-center pr-2">
                    <View className="flex-1">
                      <SubjectRow subject={subject} onPress={() => openSubject(eventId, subject.id)} />
                    </View>
                    <IconButton
                      label={`Rename ${subject.label}`}
                      icon={Pencil}
                      color="muted"
                      onPress={() => setRenaming(subject)}
                    />
                  </View>
                ))}
                {clusters.length === 0 && isMatching && (
                  <Text variant="caption" className="px-4 py-2">
                    People appear here as their photos arrive.
                  </Text>
                )}
                <ListRow
                  label="All subjects"
                  icon={Users}
                  value={String(visible.length)}
                  onPress={() => openSubjects(eventId)}
                />
              </>
            );
          }}
        </QueryState>
      </Card>
      {renaming && <RenameSheet subject={renaming} onClose={() => setRenaming(null)} />}
    </Section>
  );
}
