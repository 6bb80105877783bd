import type { Route } from '@react-navigation/native';
import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { MAIN_TABS, Sidebar, SideTabs } from '@/components/layout/main-navigation';
import { useEvent } from '@/features/events/hooks/use-events';
import { SECTIONS } from '../sections';

const STREAM_ROUTE = '[eventId]/index';

const sectionOf = ({ name }: Route<string>): number =>
  SECTIONS.findIndex(({ path }) => name.startsWith(`[eventId]/${path}`));

/** `routes` is the event's stack. Its screens take each other's place above the stream, and do not pile up. */
export function EventSidebar({ eventId, routes }: { eventId: string; routes: Route<string>[] }): ReactElement {
  const name = useEvent(eventId).data?.name;
  const top = routes.at(-1)!;

  function showStream(): void {
    const filters = routes.findLast((route) => route.name === STREAM_ROUTE)?.params;
    if (top.name !== STREAM_ROUTE) router.dismissTo({ pathname: '/event/[eventId]', params: { ...filters, eventId } });
  }

  const sections = SECTIONS.map((section) => ({
    ...section,
    onPress() {
      const href = `/event/${eventId}/${section.path}` as const;
      if (top.name === STREAM_ROUTE) router.push(href);
      else router.dismissTo(href);
    },
  }));
  return (
    <Sidebar>
      <SideTabs active={-1} items={MAIN_TABS.map((tab) => ({ ...tab, onPress: () => router.dismissTo(tab.href) }))} />
      <SideTabs
        title={name ?? 'Event'}
        active={sectionOf(top) + 1}
        items={[{ label: 'Photos', icon: LayoutGrid, onPress: showStream }, ...sections]}
      />
    </Sidebar>
  );
}
