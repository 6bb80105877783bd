import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

/** Left out of the reading order, since each dialog has a button that closes it. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-black/60 web:cursor-default web:outline-none"
    />
  );
}
