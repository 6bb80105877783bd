import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, Notice, ProgressBar, Sheet, Text } from '@/components/ui';
import { formatBytes, plural } from '@/utils/format';
import { LOW_STORAGE_BYTES } from '../services/device';
import { stopImport } from '../services/importer';
import { NO_IMPORT, updateImport, useImports } from '../stores/import-store';
import { useUploads } from '../stores/upload-store';
import type { SkippedFile } from '../types';

/** A handful of files is copied before a bar could be read. */
const SHOW_PROGRESS_FROM = 5;

function SkippedList({ skipped }: { skipped: readonly SkippedFile[] }): ReactElement[] {
  const byReason = new Map<string, string[]>();
  for (const { name, reason } of skipped) if (!byReason.get(reason)?.push(name)) byReason.set(reason, [name]);
  return [...byReason].map(([reason, names]) => (
    <View key={reason} className="gap-1 rounded-xl bg-card p-4">
      <Text variant="label">{reason}</Text>
      <Text variant="caption" selectable>
        {names.join('\n')}
      </Text>
    </View>
  ));
}

/** Low storage, an import's progress, and the files that it skipped. */
export function UploadNotices({ eventId }: { eventId: string }): ReactElement {
  const { total, done, waitingForRoom, skipped } = useImports((imports) => imports[eventId] ?? NO_IMPORT);
  const littleLeft = useUploads(({ freeBytes }) =>
    freeBytes !== null && freeBytes < LOW_STORAGE_BYTES ? formatBytes(freeBytes) : null,
  );
  const [listing, setListing] = useState(false);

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
