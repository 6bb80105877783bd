import { emailSignIn } from '@gallery/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button, FormError, FormField, Notice, useZodForm } from '@/components/ui';
import { CAN_CHOOSE_SERVER, serverUrl } from '@/services/server-address';
import { useSession } from '@/services/session';
import { useEmailSignIn, useSignInOptions, useSocialSignIn } from '../hooks/use-sign-in';
import { keepInvitation } from '../invitation';
import { serverField } from '../server-field';
import { ADDRESS_FIELD, EMAIL_FIELD, NEW_PASSWORD_FIELD, PASSWORD_FIELD } from './field-kinds';
import { ForgotPasswordSheet } from './forgot-password-sheet';
import { WelcomeFrame } from './welcome-frame';

const address = CAN_CHOOSE_SERVER ? serverField : z.string();
const signInForm = emailSignIn.safeExtend({ server: address });

/** So that a half-typed address is not called. */
const TYPING_PAUSE_MS = 700;

function useSettled<T>(value: T): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

export function SignInScreen(): ReactElement {
  const endedBy = useSession((state) => state.endedBy);
  const invitation = useLocalSearchParams<{ '#'?: string }>()['#'];
  const { control, handleSubmit, setValue, getValues, clearErrors } = useZodForm(signInForm, {
    server: serverUrl(),
    email: '',
    password: '',
    create: false,
  });
  const [typedServer, isNew] = useWatch({ control, name: ['server', 'create'] });
  const server = address.safeParse(useSettled(typedServer)).data;
  const options = useSignInOptions(server).data;
  const [forgot, setForgot] = useState(false);
  const byEmail = useEmailSignIn();
  const social = useSocialSignIn();
  const { mutate: continueWith } = social;
  useEffect(() => continueWith(null), [continueWith]);
  useEffect(() => {
    if (!invitation) return;
    void keepInvitation(invitation);
    setValue('create', true);
  }, [invitation, setValue]);

  function submit(): void {
    if (!byEmail.isPending) void handleSubmit((values) => byEmail.mutate(values))();
  }

  function switchMode(): void {
    setValue('create', !isNew);
    clearErrors();
    byEmail.reset();
  }

  return (
    <WelcomeFrame
      title={isNew ? 'Create your account' : 'Tethered Gallery'}
      message="From your camera to your guests, while the event is still on."
    >
      {endedBy === 'deleted' && <Notice message="Your account has been deleted." />}
      {endedBy === 'expired' && <Notice message="Sign in again to carry on." />}
      {CAN_CHOOSE_SERVER && (
        <FormField
          control={control}
          name="server"
          label="Server address"
          hint="Your server shows it when it starts."
          {...ADDRESS_FIELD}
        />
      )}
      <FormField control={control} name="email" label="Email" onSubmitEditing={submit} {...EMAIL_FIELD} />
      <FormField
        control={control}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={submit}
        {...(isNew ? NEW_PASSWORD_FIELD : PASSWORD_FIELD)}
      />
      <FormError message={byEmail.error?.message} />
      <Button label={isNew ? 'Create account' : 'Sign in'} loading={byEmail.isPending} onPress={submit} />
      {server &&
        options?.providers.map((provider) => (
          <Button
            key={provider.id}
            variant="secondary"
            label={`Continue with ${provider.name}`}
            disabled={social.isPending}
            onPress={() => continueWith({ server, provider })}
          />
        ))}
      <FormError message={social.error?.message} />
      <View className="-mx-4 flex-row flex-wrap justify-between">
        <Button
          variant="ghost"
          label={isNew ? 'I already have an account' : 'Create an account'}
          onPress={switchMode}
        />
        {!isNew && <Button variant="ghost" label="Forgot password?" onPress={() => setForgot(true)} />}
      </View>
      <Button variant="ghost" label="Second shooter? Use your key" onPress={() => router.push('/shoot')} />
      {forgot && <ForgotPasswordSheet server={server} email={getValues('email')} onClose={() => setForgot(false)} />}
    </WelcomeFrame>
  );
}
