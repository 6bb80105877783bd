import { NEUTRAL_EDIT, sameEdit, type BatchScope } from '@gallery/contract';
import { useQuery } from '@tanstack/react-query';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout';
import {
  Button,
  Card,
  Checkbox,
  confirm,
  FormError,
  OfflineState,
  QueryState,
  Section,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { EditControls } from '@/features/editor/components/edit-controls';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import { useEventPhotos } from '@/features/photos';
import { jobQuery } from '@/hooks/job-query';
import { useOnline } from '@/services/connectivity';
import { plural } from '@/utils/format';
import { useLatestBatch, useStartBatch } from '../hooks/use-batch';
import { usePresets } from '@/features/editor/hooks/use-presets';
import { ArrivalPreset } from './arrival-preset';
import { BatchProgress } from './batch-progress';
import { PresetList } from './preset-list';
import { PresetNameSheet } from '@/features/editor/components/preset-name-sheet';

const SCOPES = [
  { value: 'kept', label: 'Kept photos' },
  { value: 'all', label: 'All photos' },
] as const;
/** Guests see each photo change at once, and every version takes room for good. */
const ASK_ABOVE = 50;

export function BatchScreen(): ReactElement {
  const eventId = useEventId();
  const online = useOnline();
  const { data: event } = useEvent(eventId);
  const { byId, counts } = useEventPhotos(eventId);
  const presets = usePresets();
  const { data: latest, refetch: reloadBatch } = useLatestBatch(eventId);
  const batch = latest?.batch;
  const { data: job } = useQuery(jobQuery(batch?.jobId));
  const start = useStartBatch(eventId);

  const [chosenId, setChosenId] = useState<string | null>();
  const [custom, setCustom] = useState(NEUTRAL_EDIT);
  const [scope, setScope] = useState<BatchScope>('kept');
  const [includeHandEdited, setIncludeHandEdited] = useState(false);
  const [includeFinished, setIncludeFinished] = useState(false);
  const [isNaming, setNaming] = useState(false);
  const preset = chosenId === null ? undefined : (presets.data?.find(({ id }) => id === chosenId) ?? presets.data?.[0]);
  const hasNoSettings = !preset && sameEdit(custom, NEUTRAL_EDIT);
  const isRunning = job?.state === 'running';
  const { handEdited = 0, finished = 0 } = latest?.ownWork[scope] ?? {};
  const count = Math.max(counts[scope] - (includeHandEdited ? 0 : handEdited) - (includeFinished ? 0 : finished), 0);

  // A batch's remarks are complete only at its end.
  useEffect(() => void reloadBatch(), [isRunning, reloadBatch]);

  async function retouch(): Promise<void> {
    const question = {
      title: `Retouch ${plural(count, 'photo')}?`,
      message: `${preset?.name ?? 'Your settings'} will replace how they look now, for guests too. You can stop the batch, and undo it.`,
      confirmLabel: 'Retouch',
    };
    if (count > ASK_ABOVE && !(await confirm(question))) return;
    start.mutate({
      scope,
      includeHandEdited,
      includeFinished,
      ...(preset ? { presetId: preset.id } : { params: custom }),
    });
  }

  const footer = (
    <>
      <FormError message={start.error?.message} />
      <Button
        label={job && isRunning ? `Retouching: ${job.done} of ${job.total}` : `Retouch ${plural(count, 'photo')}`}
        loading={start.isPending || isRunning}
        disabled={!isRunning && (count === 0 || hasNoSettings)}
        onPress={retouch}
      />
    </>
  );

  if (!online) {
    return (
      <Screen title="Batch Retouch" subtitle={event?.name}>
        <OfflineState message="Retouching needs your server. A batch that has started carries on there." />
      </Screen>
    );
  }
  return (
    // A new batch starts the list afresh at its top, where the progress is.
    <Screen key={batch?.jobId} title="Batch Retouch" subtitle={event?.name} footer={presets.data && footer}>
      {batch && job && (
        <BatchProgress eventId={eventId} batch={batch} job={job} nameOf={(id) => byId.get(id)?.cameraFileName} />
      )}
      <Section title="Apply to">
        <SegmentedControl label="Apply to" options={SCOPES} value={scope} onChange={setScope} />
        <Text variant="caption">
          {counts[scope] === 0
            ? 'There are no such photos yet. Add or keep some in the event, then come back.'
            : 'Each gets a new version, made from its original. Earlier versions stay in the Editor.'}
        </Text>
        {handEdited > 0 && (
          <Checkbox
            label={`Include ${plural(handEdited, 'photo')} that you edited by hand`}
            value={includeHandEdited}
            onChange={setIncludeHandEdited}
          />
        )}
        {finished > 0 && (
          <Checkbox
            label={`Include ${plural(finished, 'finished photo')}`}
            value={includeFinished}
            onChange={setIncludeFinished}
          />
        )}
      </Section>
      <QueryState query={presets}>
        {(list) => (
          <Section title="Preset">
            <PresetList presets={list} chosenId={preset?.id ?? null} onChoose={setChosenId} />
          </Section>
        )}
      </QueryState>
      {chosenId === null && (
        <Card>
          <EditControls params={custom} onChange={setCustom} />
          <Button
            label="Save as preset"
            icon={BookmarkPlus}
            variant="secondary"
            disabled={hasNoSettings}
            onPress={() => setNaming(true)}
          />
        </Card>
      )}
      {event && presets.data && <ArrivalPreset event={event} presets={presets.data} chosen={preset} />}
      {isNaming && (
        <PresetNameSheet params={custom} onSaved={({ id }) => setChosenId(id)} onClose={() => setNaming(false)} />
      )}
    </Screen>
  );
}
