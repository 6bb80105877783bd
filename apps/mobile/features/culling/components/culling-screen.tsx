import type { GalleryEvent, Sensitivity } from '@gallery/contract';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout';
import { Card, Notice, QueryState, Switch, toast } from '@/components/ui';
import { useEvent, useEventId, useUpdateEvent } from '@/features/events/hooks/use-events';
import { useOnline } from '@/services/connectivity';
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
