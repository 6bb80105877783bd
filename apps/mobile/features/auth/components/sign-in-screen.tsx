import { emailSignIn } from '@gallery/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { Screen } from '@/components/layout';
import { Button, FormError, FormField, useZodForm } from '@/components/ui';
import { publicApi, startSession } from '@/services/session';

export function SignInScreen(): ReactElement {
  const { control, handleSubmit } = useZodForm(emailSignIn, { email: '', password: '' });
  const signIn = useMutation({
    mutationFn: async (body: z.output<typeof emailSignIn>) =>
      startSession(await publicApi('POST /auth/email', { body })),
  });
  const submit = handleSubmit((values) => signIn.mutate(values));
  return (
    <Screen title="Sign in" back={false}>
      <FormField control={control} name="email" label="Email" />
      <FormField control={control} name="password" label="Password" secureTextEntry />
      <FormError message={signIn.error?.message} />
      <Button label="Sign in" loading={signIn.isPending} onPress={() => submit()} />
    </Screen>
  );
}
