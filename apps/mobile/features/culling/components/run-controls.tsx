import type { CullSummary, GalleryEvent, Sensitivity } from '@gallery/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ProgressBar, Text } from '@/components/ui';
import { useOnline } from '@/services/connectivity';
import { useRunCulling } from '../hooks/use-culling';
import { levelName } from '../wording';

interface RunControlsProps {
  event: GalleryEvent;
  summary: CullSummary;
  level: Sensitivity;
}

export function RunControls({ event, summary, level }: RunControlsProps): ReactElement {
  const { mutate, isPending, variables } = useRunCulling(event.id);
  const isOnline = useOnline();
  const { run, kept, rejected, unculled } = summary;
  const start = (scope: 'all' | 'unculled') => ({
    loading: isPending && variables.scope === scope,
    onPress: () => mutate({ sensitivity: level, scope }),
  });
  const isFirstRun = kept + rejected === 0;
  const isChange = level !== event.sensitivity;
  const rerunLabel = isFirstRun ? `Use ${levelName(level)}` : `Re-run on ${levelName(level)}`;
  return (
    <>
      {!isOnline && <Text variant="caption">You&apos;re offline. Culling needs a connection to your server.</Text>}
      {isOnline && run && (
        <View className="gap-2 pb-1">
          <Text variant="caption" aria-live="polite">{`Culling ${run.done} of ${run.total}`}</Text>
          <ProgressBar label="Culling progress" value={run.done / Math.max(run.total, 1)} />
        </View>
      )}
      <View className="flex-row gap-2">
        <Button
          label="Run on unculled"
          variant={unculled > 0 && !isChange ? 'primary' : 'secondary'}
          className="flex-1"
          disabled={!isOnline || unculled === 0}
          {...start('unculled')}
        />
        <Button
          label={rerunLabel}
          variant={isChange ? 'primary' : 'secondary'}
          className="flex-1"
          disabled={!isOnline || (isFirstRun && !isChange)}
          {...start('all')}
        />
      </View>
    </>
  );
}
