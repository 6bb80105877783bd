import { passwordChange, type User } from '@gallery/contract';
import type { ReactElement } from 'react';
import { Button, FormError, FormField, Sheet, Text, toast, useZodForm } from '@/components/ui';
import { NEW_PASSWORD_FIELD, PASSWORD_FIELD } from '@/features/auth/components/field-kinds';
import { useChangePassword } from '../hooks/use-account';

export function PasswordSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { control, handleSubmit, formState } = useZodForm(passwordChange, { currentPassword: '', password: '' });
  const change = useChangePassword();

  function onSuccess(): void {
    toast.success('Password changed');
    onClose();
  }
  const submit = (): void => void handleSubmit((values) => change.mutate(values, { onSuccess }))();

  return (
    <Sheet
      open
      title={user.hasPassword ? 'Change password' : 'Set a password'}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      {user.hasPassword && (
        <FormField control={control} name="currentPassword" label="Current password" {...PASSWORD_FIELD} />
      )}
      <FormField
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={submit}
        {...NEW_PASSWORD_FIELD}
      />
      <Text variant="caption">Your other devices will be signed out.</Text>
      <FormError message={change.error?.message} />
      <Button label="Save password" loading={change.isPending} onPress={submit} />
    </Sheet>
  );
}
