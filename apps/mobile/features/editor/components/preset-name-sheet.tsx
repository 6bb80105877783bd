import { presetNaming, type EditParams, type Preset } from '@gallery/contract';
import type { ReactElement } from 'react';
import { Button, FormError, FormField, Sheet, toast, useZodForm } from '@/components/ui';
import { describeEdit } from '../describe-edit';
import { useSavePreset } from '../hooks/use-presets';

interface PresetNameSheetProps {
  params: EditParams;
  /** Given when renaming. */
  preset?: Preset;
  onSaved?: (preset: Preset) => void;
  onClose: () => void;
}

export function PresetNameSheet({ params, preset, onSaved, onClose }: PresetNameSheetProps): ReactElement {
  const { mutate, error, isPending } = useSavePreset();
  const { control, handleSubmit, formState } = useZodForm(presetNaming, { name: preset?.name ?? '' });

  function onSuccess(saved: Preset): void {
    toast.success(preset ? 'Preset renamed' : 'Preset saved');
    onSaved?.(saved);
    onClose();
  }

  const submit = handleSubmit(({ name }) => {
    if (!isPending) mutate({ id: preset?.id, name, params }, { onSuccess });
  });

  return (
    <Sheet open title={preset ? 'Rename preset' : 'Save as preset'} dirty={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Name"
        hint={describeEdit(params)}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <FormError message={error?.message} />
      <Button label={preset ? 'Rename' : 'Save preset'} loading={isPending} onPress={() => submit()} />
    </Sheet>
  );
}
