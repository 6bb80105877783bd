import { CULL_THRESHOLDS, type Photo } from '@gallery/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice, Text } from '@/components/ui';
import { useEvent } from '@/features/events/hooks/use-events';
import { plural } from '@/utils/format';
import { useVerdict } from '../hooks/use-verdict';
import { REASONS } from '@/features/photos/reasons';
import { explainVerdict, levelName } from '../wording';
import { BurstCompare } from './burst-compare';
import { FaceCloseUps } from './face-close-ups';
import { ScoreBar } from './score-bar';

const FAULTS = ['blink', 'blur', 'exposure'] as const;
const CLOSE_UPS = { gap: 8, largest: 170, most: 23 };

/** Explains a photo's badge. The scores travel with the photo, so they show offline too. */
export function VerdictDetails({ photo }: { photo: Photo }): ReactElement {
  const verdict = useVerdict(photo);
  const event = useEvent(photo.eventId);
  const [isComparing, setComparing] = useState(false);
  const [width, setWidth] = useState(0);
  const { scores } = photo;
  if (!scores) {
    const failure = photo.analysis === 'failed' && (photo.analysisError ?? 'This photo could not be analysed.');
    return <Text variant="caption">{failure || 'Scores appear once the photo is uploaded and analysed.'}</Text>;
  }

  const { evidence, burst = [] } = verdict.data ?? {};
  const level = verdict.data?.sensitivity ?? event.data?.sensitivity ?? 'medium';
  const threshold = CULL_THRESHOLDS[level];
  // A finished picture may be cropped, so the faces no longer lie where they were judged.
  const faces = photo.shown === 'finished' ? [] : (evidence?.faces ?? []);
  const columns = faces.length > 4 ? 3 : 2;
  const side = Math.min(Math.floor((width - (columns - 1) * CLOSE_UPS.gap) / columns), CLOSE_UPS.largest);
  return (
    <View className="gap-3" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {side > 0 && <FaceCloseUps photo={photo} faces={faces} side={side} limit={CLOSE_UPS.most} />}
      {verdict.data && <Text>{explainVerdict(photo, verdict.data)}</Text>}
      <View>
        {FAULTS.map((fault) => (
          <ScoreBar key={fault} fault={fault} score={scores[fault]} threshold={threshold} />
        ))}
      </View>
      <Text variant="caption">{`Lower is better. ${levelName(level)} rejects a score over ${Math.round(threshold * 100)}.`}</Text>
      {!verdict.data && verdict.isPaused && (
        <Notice message="You're offline. Close-ups and bursts need a connection." />
      )}
      {verdict.isError && (
        <Notice
          tone="warning"
          message="The close-ups could not be loaded."
          action={{ label: 'Try again', onPress: () => void verdict.refetch() }}
        />
      )}
      {burst.length > 1 && (
        <Button
          variant="secondary"
          icon={REASONS.duplicate.icon}
          label={`Compare ${plural(burst.length, 'frame')}`}
          onPress={() => setComparing(true)}
        />
      )}
      {isComparing && <BurstCompare eventId={photo.eventId} frames={burst} onClose={() => setComparing(false)} />}
    </View>
  );
}
