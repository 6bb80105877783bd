import type { Photo } from '@gallery/contract';
import { groupBy } from '@gallery/contract/lists';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, Notice, ProgressBar, Sheet, Text } from '@/components/ui';
import { formatBytes, plural } from '@/utils/format';
import { describeOutcome } from '../import-outcome';
import { LOW_STORAGE_BYTES } from '../services/device';
import { noticeAbandonedImport, stopImport } from '../services/importer';
import { NO_IMPORT, updateImport, useImports } from '../stores/import-store';
import { useUploads } from '../stores/upload-store';
import type { SkippedFile } from '../types';

/** A handful of files is copied before a bar could be read. */
const SHOW_PROGRESS_FROM = 5;

function SkippedList({ skipped }: { skipped: readonly SkippedFile[] }): ReactElement[] {
  return [...groupBy(skipped, ({ reason }) => reason)].map(([reason, files]) => (
    <View key={reason} className="gap-1 rounded-xl bg-card p-4">
      <Text variant="label">{reason}</Text>
      <Text variant="caption" selectable>
        {files.map(({ name }) => name).join('\n')}
      </Text>
    </View>
  ));
}

interface UploadNoticesProps {
  eventId: string;
  /** The event's photos by id, from which an import's outcome is told. */
  photos?: ReadonlyMap<string, Photo>;
}

/** Low storage, and an import's progress, its outcome and the files that it skipped. */
export function UploadNotices({ eventId, photos }: UploadNoticesProps): ReactElement {
  const { total, done, waitingForRoom, skipped, arrivals, abandoned } = useImports(
    (imports) => imports[eventId] ?? NO_IMPORT,
  );
  const littleLeft = useUploads(({ freeBytes }) =>
    freeBytes !== null && freeBytes < LOW_STORAGE_BYTES ? formatBytes(freeBytes) : null,
  );
  const [listing, setListing] = useState(false);
  const outcome = useMemo(() => photos && describeOutcome(arrivals, photos), [arrivals, photos]);
  useEffect(() => void noticeAbandonedImport(eventId).catch(() => {}), [eventId]);

  function dismiss(): void {
    setListing(false);
    updateImport(eventId, () => ({ skipped: [] }));
  }

  return (
    <>
      {littleLeft && (
        <Notice
          className="mx-5 mb-2"
          tone="warning"
          icon={HardDrive}
          message={`Only ${littleLeft} is free on this device. Make room, or get online so that uploads free it.`}
        />
      )}
      {done < total && (total >= SHOW_PROGRESS_FROM || waitingForRoom > 0) && (
        <View className="mx-5 mb-2 flex-row items-center gap-2 rounded-xl bg-card py-1 pl-4 pr-1">
          <View className="flex-1 gap-1.5 py-1.5">
            <Text variant="caption" tone="ink" className="tabular-nums">
              {`Importing ${(done + 1).toLocaleString('en')} of ${total.toLocaleString('en')}${waitingForRoom ? ' · waiting for uploads to make room' : ''}`}
            </Text>
            <ProgressBar label="Import" value={done / total} />
          </View>
          <Button variant="ghost" label="Stop" onPress={() => stopImport(eventId)} />
        </View>
      )}
      {abandoned && (
        <Notice
          className="mx-5 mb-2"
          tone="warning"
          message={`Import cut short: ${abandoned.left.toLocaleString('en')} of ${plural(abandoned.total, 'file')} left. Import them all again.`}
          action={{ label: 'Dismiss', onPress: () => stopImport(eventId) }}
        />
      )}
      {outcome && (
        <Notice
          className="mx-5 mb-2"
          tone="success"
          icon={CircleCheck}
          message={outcome}
          action={{ label: 'Dismiss', onPress: () => updateImport(eventId, () => ({ arrivals: [] })) }}
        />
      )}
      {skipped.length > 0 && (
        <Notice
          className="mx-5 mb-2"
          icon={FileX}
          message={`${plural(skipped.length, 'file')} skipped`}
          action={{ label: 'See why', onPress: () => setListing(true) }}
        />
      )}
      <Sheet open={listing} onClose={() => setListing(false)} title={`${plural(skipped.length, 'file')} skipped`}>
        <SkippedList skipped={skipped} />
        <Button variant="secondary" label="Clear this list" onPress={dismiss} />
      </Sheet>
    </>
  );
}
