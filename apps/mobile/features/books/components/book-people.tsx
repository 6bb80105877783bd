import { MAX_SUBJECTS_TOGETHER, type Subject } from '@gallery/contract';
import type { LucideIcon } from 'lucide-react-native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Chip, ChipRow, cn, Icon, Text } from '@/components/ui';
import { FaceImage } from '@/features/subjects/components/face-image';
import { SubjectPicker } from '@/features/subjects/components/subject-picker';
import { plural } from '@/utils/format';

const MAX_MISSING_SHOWN = 16;

interface PersonChipProps {
  subject: Subject;
  label: string;
  icon?: LucideIcon;
  selected?: boolean;
  onPress(): void;
}

function PersonChip({ subject, label, icon, selected, onPress }: PersonChipProps): ReactElement {
  const tone = selected ? 'on-primary' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={selected}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center gap-2 rounded-full pl-0.5 pr-3',
          selected ? 'bg-primary' : 'bg-control',
        )}
      >
        <FaceImage url={subject.coverUrl} size={32} />
        <Text variant="label" tone={tone} numberOfLines={1} className="max-w-40">
          {subject.label}
        </Text>
        {icon && <Icon as={icon} color={tone} size={14} />}
      </View>
    </Pressable>
  );
}

interface BookPeopleProps {
  eventId: string;
  people: Subject[];
  photoIds: string[];
  onChange(subjectIds: string[]): void;
}

/** Whose book this is. Each person added narrows it to the photos that show them all. */
export function BookPeople({ eventId, people, photoIds, onChange }: BookPeopleProps): ReactElement {
  const [isAdding, setAdding] = useState(false);
  const ids = people.map(({ id }) => id);
  const inBook = new Set(isAdding ? photoIds : []);
  return (
    <>
      <ChipRow>
        {people.map((subject) => (
          <PersonChip
            key={subject.id}
            subject={subject}
            label={`Leave out ${subject.label}`}
            icon={X}
            onPress={() => onChange(ids.filter((id) => id !== subject.id))}
          />
        ))}
        <Chip
          label={ids.length > 0 ? 'Together with…' : 'Only photos of…'}
          icon={UserRoundPlus}
          disabled={ids.length >= MAX_SUBJECTS_TOGETHER}
          onPress={() => setAdding(true)}
        />
      </ChipRow>
      {isAdding && (
        <SubjectPicker
          eventId={eventId}
          title={ids.length > 0 ? 'Photographed together' : 'Whose photos?'}
          offers={(subject) => !ids.includes(subject.id) && subject.photoIds.some((id) => inBook.has(id))}
          onPick={({ id }) => onChange([...ids, id])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

interface MissingPeopleProps {
  missing: Subject[];
  chosenId?: string;
  onChoose(subject: Subject): void;
}

export function MissingPeople({ missing, chosenId, onChoose }: MissingPeopleProps): ReactElement | null {
  if (missing.length === 0) return null;
  return (
    <View>
      <Text variant="caption">
        {plural(missing.length, 'person is', 'people are')} in none of the picks
        {missing.length > MAX_MISSING_SHOWN && `. The ${MAX_MISSING_SHOWN} most photographed:`}
      </Text>
      <ChipRow>
        {missing.slice(0, MAX_MISSING_SHOWN).map((subject) => (
          <PersonChip
            key={subject.id}
            subject={subject}
            label={`Photos of ${subject.label}`}
            selected={subject.id === chosenId}
            onPress={() => onChoose(subject)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
