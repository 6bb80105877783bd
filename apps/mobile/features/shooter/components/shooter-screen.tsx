import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, IconButton, Notice, Text, toast } from '@/components/ui';
import { TetherPanel } from '@/features/tether';
import { DropZone } from '@/features/uploads/components/drop-zone';
import { ImportSheet } from '@/features/uploads/components/import-sheet';
import { UploadNotices } from '@/features/uploads/components/upload-notices';
import { join, leave } from '../services/shooting';
import { useShooter } from '../stores/shooter-store';
import { JoinForm } from './join-form';
import { ShooterStatus } from './shooter-status';

const ENDED = 'This key has ended. With a new key for the same event, whatever waits on this device is sent.';

/** All that a key opens: tethering and importing into one event. */
export function ShooterScreen(): ReactElement {
  const { shooter, hasEnded } = useShooter();
  const [importing, setImporting] = useState(false);
  const joining = useMutation({ mutationFn: join, networkMode: 'always' });
  const { mutate } = joining;
  const linked = useLocalSearchParams<{ '#'?: string }>()['#'];
  useEffect(() => {
    if (!linked) return;
    // The key should not stay in the address bar, or in the browser's history.
    mutate(linked, { onSuccess: () => router.setParams({ '#': undefined }) });
  }, [linked, mutate]);

  if (!shooter) {
    return (
      <Screen title="Second shooter">
        <Text>The event’s photographer makes you a key under Tether. You need no account.</Text>
        <JoinForm joining={joining} />
      </Screen>
    );
  }

  const eventId = shooter.event.id;
  const importButton = <IconButton label="Import" icon={ImagePlus} onPress={() => setImporting(true)} />;
  return (
    <Screen title={shooter.event.name} subtitle={`Shooting as ${shooter.name}`} actions={!hasEnded && importButton}>
      <ShooterStatus eventId={eventId} />
      {hasEnded ? (
        <>
          <Notice tone="warning" message={ENDED} />
          <JoinForm joining={joining} />
        </>
      ) : (
        <>
          {joining.error && <Notice tone="danger" message={joining.error.message} />}
          <View className="-mx-5 -my-2.5">
            <UploadNotices eventId={eventId} />
          </View>
          <TetherPanel eventId={eventId} />
          <DropZone eventId={eventId} />
        </>
      )}
      <Button variant="ghost" label="Leave this event" onPress={() => void leave().catch(toast.error)} />
      <ImportSheet eventId={eventId} open={importing} onClose={() => setImporting(false)} />
    </Screen>
  );
}
