import { MAX_SUBJECTS_TOGETHER, type Subject } from '@gallery/contract';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Chip, Icon, Text } from '@/components/ui';
import { FaceImage } from '@/features/subjects/components/face-image';
import { SubjectPicker } from '@/features/subjects/components/subject-picker';

function PersonChip({ subject, onRemove }: { subject: Subject; onRemove(): void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`Leave out ${subject.label}`}
      onPress={onRemove}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className="min-h-9 flex-row items-center gap-2 rounded-full bg-control pl-0.5 pr-3">
        <FaceImage url={subject.coverUrl} size={32} />
        <Text variant="label" numberOfLines={1} className="max-w-40">
          {subject.label}
        </Text>
        <Icon as={X} size={14} />
      </View>
    </Pressable>
  );
}

interface BookPeopleProps {
  eventId: string;
  people: Subject[];
  /** Those that show them all; null for the whole event. */
  photoIds: string[] | null;
  onChange(subjectIds: string[]): void;
}

/** Chips for whose book this is. Each person added narrows it to the photos that show them all. */
export function BookPeople({ eventId, people, photoIds, onChange }: BookPeopleProps): ReactElement {
  const [isAdding, setAdding] = useState(false);
  const ids = people.map(({ id }) => id);
  const inBook = new Set(isAdding ? photoIds : []);
  return (
    <>
      {people.map((subject) => (
        <PersonChip
          key={subject.id}
          subject={subject}
          onRemove={() => onChange(ids.filter((id) => id !== subject.id))}
        />
      ))}
      <Chip
        label={ids.length > 0 ? 'Together with…' : 'Only photos of…'}
        icon={UserRoundPlus}
        disabled={ids.length >= MAX_SUBJECTS_TOGETHER}
        onPress={() => setAdding(true)}
      />
      {isAdding && (
        <SubjectPicker
          eventId={eventId}
          title={ids.length > 0 ? 'Photographed together' : 'Whose photos?'}
          offers={(subject) =>
            !ids.includes(subject.id) && (!photoIds || subject.photoIds.some((id) => inBook.has(id)))
          }
          onPick={({ id }) => onChange([...ids, id])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
