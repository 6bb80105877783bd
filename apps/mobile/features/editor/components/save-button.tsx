import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { Button, FormError, toast } from '@/components/ui';
import { haptics } from '@/services/haptics';
import type { Draft } from '../hooks/use-draft';
import { useSaveEdit, type EditedPhoto, type Versions } from '../hooks/use-edits';
import { PhotoStepper } from './photo-stepper';

interface SaveButtonProps {
  photo: EditedPhoto;
  versions: Versions;
  draft: Draft;
}

export function SaveButton({ photo, versions, draft }: SaveButtonProps): ReactElement {
  const save = useSaveEdit(photo);
  const saved = versions.edits.find(({ id }) => id === save.data?.id);
  const state = saved?.state;
  const isSaving = save.isPending || state === 'pending';
  const failure = !isSaving && versions.editError ? `Not saved. ${versions.editError}` : undefined;

  useEffect(() => {
    if (state !== 'done') return;
    haptics.success();
    toast.success('Saved as a new version');
  }, [state]);

  return (
    <>
      <FormError message={save.error?.message ?? failure} />
      <PhotoStepper photo={photo} isChanged={draft.isChanged}>
        <Button
          label={isSaving ? 'Saving at full size' : draft.hasFailed ? 'Save again' : 'Save'}
          loading={isSaving}
          disabled={!draft.isChanged && !draft.hasFailed && !isSaving}
          onPress={() => save.mutate(draft.params)}
        />
      </PhotoStepper>
    </>
  );
}
