import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { Chip } from '@/components/ui';
import { SubjectPicker } from '@/features/subjects/components/subject-picker';
import { useLiveSubjects } from '@/features/subjects/hooks/use-live-subjects';
import { useSubject } from '@/features/subjects/hooks/use-subjects';

interface PersonChipProps {
  eventId: string;
  value: string | undefined;
  onChange: (subjectId: string | undefined) => void;
}

function Chosen({ eventId, value, onChange }: PersonChipProps & { value: string }): ReactElement {
  useLiveSubjects(eventId);
  const label = useSubject(eventId, value).data?.label ?? 'Person';
  return <Chip selected label={label} icon={X} onPress={() => onChange(undefined)} />;
}

export function PersonChip({ eventId, value, onChange }: PersonChipProps): ReactElement {
  const [open, setOpen] = useState(false);
  if (value) return <Chosen eventId={eventId} value={value} onChange={onChange} />;
  return (
    <>
      <Chip label="Person" icon={User} onPress={() => setOpen(true)} />
      {open && (
        <SubjectPicker
          eventId={eventId}
          title="Photos of"
          offers={() => true}
          onPick={({ id }) => onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
