import type { JobProgress } from '@gallery/contract';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, confirm, FormError } from '@/components/ui';
import { plural } from '@/utils/format';
import { useEndBatch, useRetryBatch } from '../hooks/use-batch';

interface BatchActionsProps {
  eventId: string;
  jobId: string;
  job: JobProgress;
}

export function BatchActions({ eventId, jobId, job }: BatchActionsProps): ReactElement | null {
  const retry = useRetryBatch(eventId);
  const stop = useEndBatch(eventId, 'stop');
  const undo = useEndBatch(eventId, 'undo');
  const isRunning = job.state === 'running';

  async function mayUndo(): Promise<boolean> {
    const message = `${plural(job.done, 'photo')} will look as before the batch, for guests too. Any that you have edited since stay as they are.`;
    return confirm({ title: 'Undo this batch?', message, confirmLabel: 'Undo' });
  }

  const actions = [
    { label: 'Stop', icon: CircleStop, request: stop, isOffered: isRunning },
    { label: 'Retry', icon: RotateCw, request: retry, isOffered: !isRunning && job.failures.length > 0 },
    { label: 'Undo batch', icon: Undo2, request: undo, isOffered: !isRunning && job.done > 0, ask: mayUndo },
  ].filter(({ isOffered }) => isOffered);
  if (actions.length === 0) return null;

  return (
    <>
      <FormError message={actions.find(({ request }) => request.error)?.request.error?.message} />
      <View className="flex-row gap-3">
        {actions.map(({ label, icon, request, ask }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant="secondary"
            className="flex-1"
            loading={request.isPending}
            onPress={async () => (!ask || (await ask())) && request.mutate(jobId)}
          />
        ))}
      </View>
    </>
  );
}
