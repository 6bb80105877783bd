import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, EmptyState, QueryState } from '@/components/ui';
import { useRefetchOnReturn } from '@/hooks/use-refetch-on-return';
import { useEvents } from '../hooks/use-events';
import { EventCard } from './event-card';
import { EventSheet } from './event-sheet';

export function EventsScreen(): ReactElement {
  const events = useEvents();
  const [creating, setCreating] = useState(false);
  const [pulled, setPulled] = useState(false);
  useRefetchOnReturn(events.refetch);
  const add = { label: 'New event', icon: Plus, onPress: () => setCreating(true) };

  async function refresh(): Promise<void> {
    setPulled(true);
    await events.refetch();
    setPulled(false);
  }

  return (
    <Screen
      title="Events"
      back={false}
      scroll={false}
      controls={events.data?.length ? <Button variant="secondary" {...add} /> : null}
    >
      <QueryState query={events}>
        {(list) => (
          <FlatList
            data={list}
            renderItem={({ item }) => <EventCard event={item} />}
            contentContainerClassName="grow gap-3 px-5 pb-5"
            refreshing={pulled && !events.isPaused}
            onRefresh={refresh}
            ListEmptyComponent={
              <EmptyState
                icon={Images}
                title="Create your first event"
                message="An event holds one shoot: its photos, its people and its guest gallery."
                action={add}
              />
            }
          />
        )}
      </QueryState>
      {creating && <EventSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
