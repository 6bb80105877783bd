import { describeFailure } from '@gallery/guest-client';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '@/components/layout';
import { ErrorState, LoadingState } from '@/components/ui';

interface GuestFrameProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** Not `Screen`, whose banner is about the account's server: a guest may have neither. */
export function GuestFrame({ children, ...header }: GuestFrameProps): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-canvas"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: bottom }}
    >
      <Header {...header} />
      {children}
    </View>
  );
}

export function Waiting({ error, retry }: { error: Error | null; retry: () => void }): ReactElement {
  return error ? <ErrorState error={describeFailure(error)} onRetry={retry} /> : <LoadingState />;
}
