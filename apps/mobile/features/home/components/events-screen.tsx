import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, EmptyState, Input, QueryState } from '@/components/ui';
import { useEvents } from '@/features/events/hooks/use-events';
import { SentPicks } from '@/features/share/components/sent-picks';
import { StrandedShots } from '@/features/uploads/components/move-shots';
import { useRefetchOnReturn } from '@/hooks/use-refetch-on-return';
import { formatDay } from '@/utils/format';
import { search } from '@/utils/search';
import { EventCard } from './event-card';
import { EventSheet } from './event-sheet';

/** Fewer fit on a screen or two. */
const SEARCH_FROM = 8;
const SCREENS_DRAWN = 5;

export function EventsScreen(): ReactElement {
  const events = useEvents();
  const [creating, setCreating] = useState(false);
  const [pulled, setPulled] = useState(false);
  const [query, setQuery] = useState('');
  const count = events.data?.length ?? 0;
  const isSearchable = count >= SEARCH_FROM || query !== '';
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
      controls={
        count > 0 && (
          <View className="flex-row gap-2">
            {isSearchable && (
              <Input
                className="flex-1"
                label="Search events"
                hideLabel
                placeholder="Search"
                autoCorrect={false}
                returnKeyType="search"
                clearButtonMode="while-editing"
                value={query}
                onChangeText={setQuery}
              />
            )}
            <Button variant="secondary" className={isSearchable ? undefined : 'flex-1'} {...add} />
          </View>
        )
      }
    >
      <StrandedShots className="mx-5 mb-3" />
      <SentPicks className="mx-5 mb-3" />
      <QueryState query={events}>
        {(list) => (
          <FlatList
            data={search(list, query, ({ name, date }) => `${name} ${formatDay(date)}`)}
            keyboardShouldPersistTaps="handled"
            windowSize={SCREENS_DRAWN}
            renderItem={({ item }) => <EventCard event={item} />}
            contentContainerClassName="grow gap-3 px-5 pb-5"
            refreshing={pulled && !events.isPaused}
            onRefresh={refresh}
            ListEmptyComponent={
              count > 0 ? (
                <EmptyState icon={SearchX} title="No event has that name or date" />
              ) : (
                <EmptyState
                  icon={Images}
                  title="Create your first event"
                  message="An event holds one shoot: its photos, its people and its guest gallery."
                  action={add}
                />
              )
            }
          />
        )}
      </QueryState>
      {creating && <EventSheet onClose={() => setCreating(false)} />}
    </Screen>
  );
}
