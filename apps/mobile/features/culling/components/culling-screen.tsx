import type { GalleryEvent, Sensitivity } from '@gallery/contract';
import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout';
import { Card, Notice, QueryState, Switch, toast } from '@/components/ui';
import { useEvent, useEventId, useUpdateEvent } from '@/features/events/hooks/use-events';
import { useEventPhotos } from '@/features/photos';
import { useOnline } from '@/services/connectivity';
import { plural } from '@/utils/format';
import { isCloseCall } from '../close-calls';
import { useCullSummary } from '../hooks/use-culling';
import { LevelPicker } from './level-picker';
import { RunControls } from './run-controls';
import { VerdictExport } from './verdict-export';
import { VerdictSummary } from './verdict-summary';

function ArrivalSwitch({ event, disabled }: { event: GalleryEvent; disabled: boolean }): ReactElement {
  const update = useUpdateEvent(event.id);
  const isOn = (update.isPending ? update.variables.autoCull : undefined) ?? event.autoCull;
  return (
    <Card>
      <Switch
        label="Cull photos as they arrive"
        hint={isOn ? 'Rejects are hidden, never deleted.' : 'New photos reach guests only after a run.'}
        value={isOn}
        disabled={disabled}
        onChange={(autoCull) => update.mutate({ autoCull }, { onError: (error) => toast.error(error) })}
      />
    </Card>
  );
}

function CloseCalls({ event: { id: eventId, sensitivity } }: { event: GalleryEvent }): ReactElement | null {
  const count = useEventPhotos(eventId).photos.filter(
    (photo) => !photo.deleted && isCloseCall(photo, sensitivity),
  ).length;
  if (count === 0) return null;
  const review = (): void => router.dismissTo({ pathname: '/event/[eventId]', params: { eventId, filter: 'close' } });
  return <Notice icon={Scale} message={plural(count, 'close call')} action={{ label: 'Review', onPress: review }} />;
}

function EventCulling({ event }: { event: GalleryEvent }): ReactElement {
  const query = useCullSummary(event.id);
  const isOnline = useOnline();
  const [chosen, setChosen] = useState<Sensitivity>();
  const level = chosen ?? event.sensitivity;
  const footer = query.data && <RunControls event={event} summary={query.data} level={level} />;
  return (
    <Screen title="Culling" subtitle={event.name} footer={footer}>
      <QueryState query={query}>
        {(summary) => (
          <>
            <LevelPicker value={level} inUse={event.sensitivity} levels={summary.levels} onChange={setChosen} />
            <ArrivalSwitch event={event} disabled={!isOnline} />
            {summary.kept + summary.rejected + summary.unculled + summary.unreadable === 0 ? (
              <Notice message="Nothing to cull yet. Tether a camera or import photos, and their verdicts appear here." />
            ) : (
              <>
                <CloseCalls event={event} />
                <VerdictSummary eventId={event.id} summary={summary} />
                <VerdictExport event={event} disabled={!isOnline || summary.kept === 0} />
              </>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function CullingScreen(): ReactElement {
  const query = useEvent(useEventId());
  if (query.data) return <EventCulling event={query.data} />;
  return (
    <Screen title="Culling">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
