import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Button, Input } from '@/components/ui';
import { errorMessage } from '@/utils/error-message';
import { KeyScanner } from './key-scanner';

export function JoinForm({ joining }: { joining: UseMutationResult<void, Error, string> }): ReactElement {
  const [link, setLink] = useState('');
  return (
    <>
      <KeyScanner onScanned={joining.mutate} />
      <Input
        label="The key's link"
        value={link}
        onChangeText={setLink}
        onSubmitEditing={() => joining.mutate(link)}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        error={joining.error ? errorMessage(joining.error) : undefined}
      />
      <Button variant="secondary" label="Join" loading={joining.isPending} onPress={() => joining.mutate(link)} />
    </>
  );
}
