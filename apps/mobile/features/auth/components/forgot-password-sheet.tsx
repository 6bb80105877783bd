import { resetRequest } from '@gallery/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, FormError, FormField, Sheet, Text, useZodForm } from '@/components/ui';
import { publicApi } from '@/services/session';
import { chooseServer, useSignInOptions } from '../hooks/use-sign-in';
import { EMAIL_FIELD } from './field-kinds';

interface ForgotPasswordProps {
  /** Undefined while no valid address is typed. */
  server?: string;
  email: string;
  onClose: () => void;
}

export function ForgotPasswordSheet({ server, email, onClose }: ForgotPasswordProps): ReactElement {
  const { control, handleSubmit } = useZodForm(resetRequest, { email });
  const options = useSignInOptions(server).data;
  const request = useMutation({
    mutationFn: async (body: { email: string }) => {
      if (server === undefined) throw new Error("Enter your server's address first.");
      await chooseServer(server);
      await publicApi('POST /auth/forgot', { body });
    },
  });
  const submit = (): void => void handleSubmit((body) => request.mutate(body))();
  const lastWord =
    options?.canResetByEmail === false
      ? 'Ask whoever runs your server for a new password. They make one with “tethered-gallery admin password” and your email address.'
      : request.isSuccess &&
        `If ${request.variables.email} has an account, a link is on its way. It works for one hour.`;

  return (
    <Sheet open title="Reset your password" onClose={onClose}>
      {lastWord ? (
        <>
          <Text role="status" tone="muted">
            {lastWord}
          </Text>
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <FormField control={control} name="email" label="Email" onSubmitEditing={submit} {...EMAIL_FIELD} />
          <FormError message={request.error?.message} />
          <Button label="Email me a link" loading={request.isPending} onPress={submit} />
        </>
      )}
    </Sheet>
  );
}
