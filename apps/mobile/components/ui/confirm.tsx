import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';
import { Backdrop } from './backdrop';
import { Button } from './button';
import { Layer } from './layer';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** A third way, which answers no after it has run. */
  alternative?: { label: string; onPress(): void };
}

const useQuestion = create<{ open: (Question & { resolve: (yes: boolean) => void }) | null }>(() => ({ open: null }));

function answer(yes: boolean): void {
  useQuestion.getState().open?.resolve(yes);
  useQuestion.setState({ open: null });
}

export function confirm(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

export function ConfirmHost(): ReactElement | null {
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  const cancel = (): void => answer(false);
  const { alternative } = question;
  return (
    <Layer label={question.title} onClose={cancel}>
      <View className="flex-1 items-center justify-center p-5">
        <Backdrop onPress={cancel} />
        <View className="w-full max-w-sm gap-2 rounded-2xl bg-sheet p-5">
          <Text variant="heading">{question.title}</Text>
          <Text tone="muted">{question.message}</Text>
          <View className="mt-3 flex-row flex-wrap gap-3">
            <Button className="grow" variant="secondary" label={question.cancelLabel ?? 'Cancel'} onPress={cancel} />
            {alternative && (
              <Button
                className="grow"
                variant="secondary"
                label={alternative.label}
                onPress={() => {
                  alternative.onPress();
                  cancel();
                }}
              />
            )}
            <Button
              className="grow"
              variant={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </View>
    </Layer>
  );
}
