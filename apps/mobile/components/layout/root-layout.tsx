import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { LoadingState } from '@/components/ui';
import { ConfirmHost } from '@/components/ui/confirm';
import { LayerHost } from '@/components/ui/layer';
import { ToastHost } from '@/components/ui/toast';
import { ShooterWork } from '@/features/shooter';
import { useColors, useScheme, useThemeChoice } from '@/hooks/use-theme';
import { applyTheme } from '@/services/appearance';
import { watchConnection } from '@/services/connectivity';
import { crashReports } from '@/services/crash-reports';
import { persistOptions, queryClient } from '@/services/query-client';
import { restoreSession, useSession } from '@/services/session';
import { BackgroundWork } from './background-work';
import { ScreenStack } from './screen-stack';

function Routes(): ReactElement {
  const status = useSession((state) => state.status);
  const userId = useSession((state) => state.userId);
  useEffect(() => void restoreSession(), []);
  useEffect(() => crashReports.identify(userId), [userId]);
  const isRestored = status !== 'restoring';
  useEffect(() => (isRestored ? watchConnection() : undefined), [isRestored]);

  if (!isRestored) return <LoadingState />;
  return (
    <>
      {userId && <BackgroundWork key={userId} />}
      <ShooterWork />
      <ScreenStack>
        <Stack.Protected guard={status === 'signed-in'}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="event" />
          <Stack.Screen name="paywall" />
          <Stack.Screen name="help" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signed-out'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </ScreenStack>
    </>
  );
}

export function RootLayout(): ReactElement {
  const choice = useThemeChoice((state) => state.choice);
  const scheme = useScheme();
  const { canvas } = useColors();
  useLayoutEffect(() => applyTheme(choice, scheme), [choice, scheme]);
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: canvas }}>
      <KeyboardProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <ThemeProvider value={{ ...base, colors: { ...base.colors, background: canvas } }}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <LayerHost>
              <Routes />
              <ConfirmHost />
            </LayerHost>
            <ToastHost />
          </ThemeProvider>
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
