import type { GalleryEntry as Entry } from '@gallery/contract';
import { describeFailure, formatEventDate, guestText, useUnlock } from '@gallery/guest-client';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Input } from '@/components/ui';
import { GuestFrame } from './guest-frame';

export function GalleryEntry({ entry }: { entry: Entry }): ReactElement {
  const unlock = useUnlock();
  const [password, setPassword] = useState('');
  const [missing, setMissing] = useState(false);

  function submit(): void {
    setMissing(!password.trim());
    if (password.trim()) unlock.mutate(password);
  }

  return (
    <GuestFrame title={entry.name} subtitle={formatEventDate(entry.date)}>
      <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
        <View className="w-full max-w-md gap-5 self-center p-5">
          <Input
            label="Password"
            hint={guestText.locked}
            error={missing ? guestText.passwordMissing : unlock.error ? describeFailure(unlock.error) : undefined}
            value={password}
            onChangeText={setPassword}
            secureTextEntry
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <Button label="Open gallery" loading={unlock.isPending} onPress={submit} />
        </View>
      </ScrollView>
    </GuestFrame>
  );
}
