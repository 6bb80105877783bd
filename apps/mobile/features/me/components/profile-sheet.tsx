import { profile, type User } from '@gallery/contract';
import type { ReactElement } from 'react';
import { Button, FormError, FormField, Sheet, useZodForm } from '@/components/ui';
import { useUpdateProfile } from '../hooks/use-account';

export function ProfileSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { control, handleSubmit, formState } = useZodForm(profile, { displayName: user.displayName });
  const update = useUpdateProfile();
  const submit = (): void => void handleSubmit((values) => update.mutate(values, { onSuccess: onClose }))();
  return (
    <Sheet open title="Your name" dirty={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        onSubmitEditing={submit}
      />
      <FormError message={update.error?.message} />
      <Button label="Save" loading={update.isPending} onPress={submit} />
    </Sheet>
  );
}
