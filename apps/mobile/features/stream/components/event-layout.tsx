import type { Route } from '@react-navigation/native';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { ScreenStack } from '@/components/layout/screen-stack';
import { EmptyState } from '@/components/ui';
import { useIsEventGone } from '@/features/photos/hooks/use-event-photos';
import { MoveShots } from '@/features/uploads/components/move-shots';
import { useIsWide } from '@/hooks/use-is-wide';
import { EventSidebar } from './event-sidebar';

function EventGone({ eventId }: { eventId: string }): ReactElement {
  const leave = (): void => router.dismissTo('/');
  return (
    <Screen title="Event" back={leave}>
      <EmptyState
        icon={CalendarX}
        title="This event no longer exists"
        action={{ label: 'Back to events', variant: 'secondary', onPress: leave }}
      >
        <MoveShots eventId={eventId} />
      </EmptyState>
    </Screen>
  );
}

function EventFrame({ routes, children }: { routes: Route<string>[]; children: ReactNode }): ReactElement {
  const { eventId = '' } = (routes.at(-1)?.params ?? {}) as { eventId?: string };
  const isWide = useIsWide();
  if (useIsEventGone(eventId)) return <EventGone eventId={eventId} />;
  return (
    <View className="flex-1 flex-row">
      {isWide && <EventSidebar eventId={eventId} routes={routes} />}
      <View className="flex-1">{children}</View>
    </View>
  );
}

/** Around all of an event's screens. */
export function EventLayout(): ReactElement {
  return <ScreenStack layout={({ state, children }) => <EventFrame routes={state.routes}>{children}</EventFrame>} />;
}
