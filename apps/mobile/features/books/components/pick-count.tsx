import { MAX_BOOK_PICKS } from '@gallery/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Field, IconButton, Input } from '@/components/ui';

const USUAL_COUNT = 30;

interface PickCountProps {
  picked: number;
  available: number;
  busy: boolean;
  onCount(count: number): void;
}

/** How many photos the book should have. */
export function PickCount({ picked, available, busy, onCount }: PickCountProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const most = Math.min(available, MAX_BOOK_PICKS);
  const text = typed ?? String(picked || Math.min(USUAL_COUNT, Math.ceil(available / 2)));
  const wanted = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  const error = wanted < 1 && typed ? 'Enter a whole number from 1.' : undefined;

  function ask(count: number): void {
    setTyped(null);
    onCount(Math.min(count, most));
  }
  const submit = (): void => void (wanted > 0 && wanted !== picked && ask(wanted));
  const step = (by: number): void => (picked > 0 && typed === null ? ask(picked + by) : setTyped(String(wanted + by)));

  return (
    <Field label="Photos in the book" error={error}>
      <View className="flex-row flex-wrap items-center gap-2">
        <IconButton
          label="One fewer"
          variant="secondary"
          icon={Minus}
          disabled={busy || wanted <= 1}
          onPress={() => step(-1)}
        />
        <Input
          className="w-16 grow"
          label="Photos in the book"
          hideLabel
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={String(MAX_BOOK_PICKS).length}
          style={{ textAlign: 'center' }}
          value={text}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
        <IconButton
          label="One more"
          variant="secondary"
          icon={Plus}
          disabled={busy || wanted >= most}
          onPress={() => step(1)}
        />
        <Button
          className="grow-[4] px-2"
          label="Pick best"
          loading={busy}
          disabled={wanted < 1 || wanted === picked}
          onPress={submit}
        />
      </View>
    </Field>
  );
}
