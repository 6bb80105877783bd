import { ApiError, passwordReset } from '@gallery/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, FormError, FormField, toast, useZodForm } from '@/components/ui';
import { publicApi, startSession } from '@/services/session';
import { NEW_PASSWORD_FIELD } from './field-kinds';
import { WelcomeFrame } from './welcome-frame';

export function ResetPasswordScreen(): ReactElement {
  // The token is the link's fragment, which no server or proxy logs.
  const token = useLocalSearchParams<{ '#'?: string }>()['#'] ?? '';
  const { control, handleSubmit } = useZodForm(passwordReset.pick({ password: true }), { password: '' });
  const { error: checked } = useQuery({
    queryKey: ['reset-link', token],
    queryFn: () => publicApi('POST /auth/reset/check', { body: { token } }),
    retry: false,
    gcTime: 0,
  });
  const reset = useMutation({
    gcTime: 0,
    mutationFn: async (password: string) =>
      startSession(await publicApi('POST /auth/reset', { body: { token, password } })),
    onSuccess: () => {
      toast.success('Password changed');
      router.replace('/');
    },
  });
  const submit = (): void => void handleSubmit(({ password }) => reset.mutate(password))();

  const back = (): void => router.replace('/sign-in');

  if (reset.isIdle && checked instanceof ApiError && checked.code === 'link_expired') {
    return (
      <WelcomeFrame title="This link no longer works" message={checked.message}>
        <Button label="Back to sign in" onPress={back} />
      </WelcomeFrame>
    );
  }
  return (
    <WelcomeFrame title="Choose a new password" message="This signs your account out on every other device.">
      <FormField
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={submit}
        {...NEW_PASSWORD_FIELD}
      />
      <FormError message={reset.error?.message} />
      <Button label="Save password" loading={reset.isPending} onPress={submit} />
      {reset.isError && <Button variant="ghost" label="Back to sign in" onPress={back} />}
    </WelcomeFrame>
  );
}
