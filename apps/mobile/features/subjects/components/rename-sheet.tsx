import { subjectName, type Subject } from '@gallery/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, FormError, FormField, Notice, Sheet, useZodForm } from '@/components/ui';
import { useRenameSubject, useSubjectActions } from '../hooks/use-subject-actions';
import { useSubjects } from '../hooks/use-subjects';
import { isSameName } from '../subject-list';
import { FaceImage } from './face-image';

const schema = z.object({ name: subjectName });

interface RenameSheetProps {
  subject: Subject;
  onClose(): void;
  /** In place of closing after a save, to go on to the next person. */
  onSaved?(): void;
  onSkip?(): void;
}

export function RenameSheet({ subject: opened, onClose, onSaved = onClose, onSkip }: RenameSheetProps): ReactElement {
  // After a merge on another device, the screen behind goes on to the merged subject. The name is not meant for them.
  const [subject] = useState(opened);
  const rename = useRenameSubject(subject);
  const { merge, busy } = useSubjectActions(subject.eventId);
  const { control, handleSubmit, formState } = useZodForm(schema, { name: subject.name ?? '' });
  const typed = useWatch({ control, name: 'name' });
  const namesake = useSubjects(subject.eventId).data?.clusters.find(
    ({ id, name }) => id !== subject.id && name !== null && isSameName(name, typed),
  );

  const submit = handleSubmit(({ name }) => {
    if (!rename.isPending) rename.mutate(name, { onSuccess: () => onSaved() });
  });

  async function mergeInto(target: Subject): Promise<void> {
    // The name that was just typed is the one to keep.
    if (await merge([target, { ...subject, name: null }])) onSaved();
  }

  return (
    <Sheet
      open
      title={subject.name ? `Rename ${subject.label}` : `Name ${subject.label}`}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <FaceImage url={subject.coverUrl} size={112} className="self-center" />
      <FormField
        control={control}
        name="name"
        label="Name"
        hint="Guests never see names. A client with a client link does."
        placeholder={`Subject ${subject.number}`}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      {namesake && (
        <View className="flex-row items-center gap-2">
          <FaceImage url={namesake.coverUrl} size={44} />
          <Notice
            className="flex-1"
            message={`There is already a ${namesake.label}. Same person?`}
            action={{ label: 'Merge', loading: busy, onPress: () => void mergeInto(namesake) }}
          />
        </View>
      )}
      <FormError message={rename.error?.message} />
      <View className="flex-row gap-3">
        {onSkip && <Button className="flex-1" variant="secondary" label="Skip" onPress={onSkip} />}
        <Button className="flex-1" label="Save" loading={rename.isPending} onPress={() => submit()} />
      </View>
    </Sheet>
  );
}

/** Asks for one name after another. The order is fixed at the start, so that live counts cannot shuffle it. */
export function NameEachSheet({ subjects, onClose }: { subjects: Subject[]; onClose(): void }): ReactElement | null {
  const [[current, ...rest], setQueue] = useState(subjects);
  if (!current) return null;
  const next = (): void => (rest.length > 0 ? setQueue(rest) : onClose());
  return <RenameSheet key={current.id} subject={current} onClose={onClose} onSaved={next} onSkip={next} />;
}
