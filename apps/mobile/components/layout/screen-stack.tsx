import { Stack } from 'expo-router';
import { Try } from 'expo-router/build/views/Try';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { CrashScreen } from './crash-screen';
import { goBack } from './header';

function ScreenCrash(props: ErrorBoundaryProps): ReactElement {
  return <CrashScreen {...props} onLeave={goBack} />;
}

/** Each screen has its own error boundary, so that a fault in one leaves the camera and the uploads running. */
export function ScreenStack({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <Try catch={ScreenCrash}>{screen.children}</Try>}
    >
      {children}
    </Stack>
  );
}
