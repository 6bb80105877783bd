import { skippedMessage, type Batch, type JobProgress } from '@gallery/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, ProgressBar, Text } from '@/components/ui';
import { plural } from '@/utils/format';
import { BatchActions } from './batch-actions';

const FAILURES_SHOWN = 20;

interface BatchProgressProps {
  eventId: string;
  batch: Batch;
  job: JobProgress;
  nameOf: (photoId: string) => string | undefined;
}

function remarksOn({ skipped, leftAlone, untouched, withoutFace, withoutCleanup }: Batch): string[] {
  const photos = (count: number): string => plural(count, 'photo');
  return [
    skipped.length > 0 && skippedMessage(skipped),
    untouched > 0 && `${photos(untouched)} skipped: these settings could do nothing there.`,
    leftAlone.handEdited > 0 && `${photos(leftAlone.handEdited)} left as you edited by hand.`,
    leftAlone.finished > 0 && `${plural(leftAlone.finished, 'finished photo')} left alone.`,
    withoutFace > 0 && `No clear face was found in ${photos(withoutFace)}, so portrait steps were left out there.`,
    withoutCleanup > 0 && `The background was left in ${photos(withoutCleanup)}, where it could not be cleaned safely.`,
  ].filter((remark) => remark !== false);
}

export function BatchProgress({ eventId, batch, job, nameOf }: BatchProgressProps): ReactElement {
  const { state, total, done, failures } = job;
  const isRunning = state === 'running';
  const name = batch.presetName ?? 'Custom';
  if (batch.ending === 'undone') {
    return (
      <Card>
        <View aria-live="polite">
          <Text variant="strong">Batch undone</Text>
          <Text variant="caption">{name} · Its versions stay in the Editor</Text>
        </View>
      </Card>
    );
  }
  const ending = batch.ending === 'stopped' ? 'Stopped' : 'Finished';
  return (
    <Card>
      <View aria-live="polite">
        <Text variant="strong">
          {done} of {plural(total, 'photo')} retouched{failures.length > 0 && `, ${failures.length} failed`}
        </Text>
        <Text variant="caption">
          {name} · {isRunning ? 'Runs on the server, so you can leave this screen' : ending}
        </Text>
      </View>
      {isRunning && <ProgressBar label="Batch progress" value={(done + failures.length + batch.untouched) / total} />}
      {remarksOn(batch).map((remark) => (
        <Text key={remark} variant="caption">
          {remark}
        </Text>
      ))}
      <BatchActions eventId={eventId} jobId={batch.jobId} job={job} />
      {failures.slice(0, FAILURES_SHOWN).map(({ photoId, message }) => (
        <View key={photoId} className="flex-row items-center gap-3">
          <Icon as={CircleAlert} color="danger" size={18} />
          <View className="flex-1">
            <Text variant="label">{nameOf(photoId) ?? 'A photo'}</Text>
            <Text variant="caption">{message}</Text>
          </View>
        </View>
      ))}
      {failures.length > FAILURES_SHOWN && <Text variant="caption">And {failures.length - FAILURES_SHOWN} more.</Text>}
    </Card>
  );
}
