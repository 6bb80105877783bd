import { describeSidecars, LIGHTROOM_STEPS, writeSidecars } from '@gallery/contract/sidecars';
import { useMutation } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { confirm, FormError, ListRow, ProgressBar, Text } from '@/components/ui';
import { api } from '@/services/api';
import { pickFolder } from '../services/pick-folder';

const PROBLEMS_SHOWN = 10;

export function SidecarRow({ eventId, disabled }: { eventId: string; disabled: boolean }): ReactElement {
  const [progress, setProgress] = useState<number | null>(null);
  const {
    mutate,
    data: report,
    error,
    isPending,
  } = useMutation({
    async mutationFn() {
      const isReady = await confirm({
        title: 'Choose the folder with your RAW files',
        message: `Only stars and labels are added: your edits and your own stars stay. ${LIGHTROOM_STEPS}`,
        confirmLabel: 'Choose folder',
      });
      const folder = isReady && (await pickFolder?.());
      if (!folder) return null;
      setProgress(0);
      const { photos } = await api('GET /events/:id/culling/export', { params: { id: eventId } });
      return writeSidecars(folder, photos, (done, total) => setProgress(done / total));
    },
    onSettled: () => setProgress(null),
  });

  return (
    <>
      <ListRow
        label="Add stars to your RAW files"
        hint={pickFolder ? 'Through their XMP sidecars' : 'Needs Chrome or Edge on a computer, or the sidecars command'}
        icon={Star}
        trailing={null}
        disabled={disabled || isPending}
        onPress={pickFolder ? () => mutate() : undefined}
      />
      {(progress !== null || report || error) && (
        <View aria-live="polite" className="gap-1 px-4 pb-3">
          {progress !== null && <ProgressBar label="Writing sidecars" value={progress} />}
          <FormError message={error?.message} />
          {report && <Text variant="label">{describeSidecars(report)}</Text>}
          {report?.leftAlone.slice(0, PROBLEMS_SHOWN).map(({ name, reason }, index) => (
            <Text key={index} variant="caption">{`${name}: ${reason}`}</Text>
          ))}
        </View>
      )}
    </>
  );
}
