import { Stack } from 'expo-router';
import { Try } from 'expo-router/build/views/Try';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { CrashScreen } from './crash-screen';
import { goBack } from './header';

function ScreenCrash(props: ErrorBoundaryProps): ReactElement {
  return <CrashScreen {...props} onLeave={goBack} />;
}

/** Each screen has its own error boundary, so that a fault in one leaves the camera and the uploads running. */
export function ScreenStack({
  children,
  layout,
}: Pick<ComponentProps<typeof Stack>, 'children' | 'layout'>): ReactElement {
  return (
    <Stack
      layout={layout}
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <Try catch={ScreenCrash}>{screen.children}</Try>}
    >
      {children}
    </Stack>
  );
}
