import { MAX_BOOK_PICKS } from '@gallery/contract';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Field, Input } from '@/components/ui';

const USUAL_COUNT = 30;

interface PickCountProps {
  picked: number;
  /** The book holds no picks but the client's, so a size is proposed. */
  isUnfilled: boolean;
  available: number;
  busy: boolean;
  onCount(count: number): void;
}

/** How many photos the book should have. */
export function PickCount({ picked, isUnfilled, available, busy, onCount }: PickCountProps): ReactElement {
  const [typed, setTyped] = useState<string | null>(null);
  const proposed = isUnfilled ? Math.min(USUAL_COUNT, Math.ceil(available / 2)) : 0;
  const text = typed ?? String(Math.max(picked, proposed));
  const wanted = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  const isChange = wanted > 0 && wanted !== picked;

  function submit(): void {
    if (!isChange) return;
    setTyped(null);
    onCount(Math.min(wanted, available, MAX_BOOK_PICKS));
  }

  return (
    <Field label="Photos in the book" error={wanted < 1 && typed ? 'Enter a whole number from 1.' : undefined}>
      <View className="flex-row items-center gap-2">
        <Input
          className="w-20"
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
        <Button
          className="flex-1"
          variant={picked === 0 || typed !== null ? 'primary' : 'secondary'}
          icon={Sparkles}
          label="Pick best"
          loading={busy}
          disabled={!isChange}
          onPress={submit}
        />
      </View>
    </Field>
  );
}
