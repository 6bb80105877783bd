import { galleryPassword, type GalleryEvent } from '@gallery/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, FormError, FormField, Sheet, toast, useZodForm } from '@/components/ui';
import { useUpdateEvent } from '@/features/events/hooks/use-events';

const passwordForm = z.object({ password: galleryPassword });

export function PasswordSheet({ event, onClose }: { event: GalleryEvent; onClose: () => void }): ReactElement {
  const form = useZodForm(passwordForm, { password: '' });
  const update = useUpdateEvent(event.id);
  const submit = form.handleSubmit((body) =>
    update.mutate(body, {
      onSuccess() {
        toast.success('Password saved');
        onClose();
      },
    }),
  );
  return (
    <Sheet
      open
      onClose={onClose}
      title={event.hasPassword ? 'Change password' : 'Set a password'}
      dirty={form.formState.isDirty}
    >
      {/* In plain sight: it is told to every guest, and a typing error would lock them all out. */}
      <FormField
        control={form.control}
        name="password"
        label="Gallery password"
        hint="6 to 32 characters. It cannot be shown again. Guests who are in the gallery now will be asked for it."
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <FormError message={update.error?.message} />
      <Button label="Save password" loading={update.isPending} onPress={submit} />
    </Sheet>
  );
}
