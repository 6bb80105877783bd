import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Screen } from '@/components/layout';
import { Button, Notice, Section } from '@/components/ui';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import { useCameraSetup } from '../hooks/use-camera-setup';
import { useFtpServer } from '../hooks/use-shooter-keys';
import { useOtherCameras, useOwnCamera, useShotsOnCard } from '../hooks/use-tether';
import { KeyList } from './key-list';
import { KeySheet, type KeyUse } from './key-sheet';
import { SessionCard } from './session-card';
import { SetupForm } from './setup-form';
import { ConnectButton, SessionStatus, ShareLogButton } from './tether-panel';

function OtherEventNotice({ eventId }: { eventId: string }): ReactElement {
  const name = useEvent(eventId).data?.name ?? 'another event';
  const message = `A camera is sending its shots to ${name}. Connecting here disconnects it.`;
  return (
    <Notice
      tone="warning"
      message={message}
      action={{ label: 'Open', onPress: () => router.push(`/event/${eventId}`) }}
    />
  );
}

export function TetherScreen(): ReactElement {
  const eventId = useEventId();
  const event = useEvent(eventId);
  const setup = useCameraSetup(eventId, { offersFtp: true });
  const { here, busyWith } = useOwnCamera(eventId);
  const others = useOtherCameras(eventId);
  const hasFtp = Boolean(useFtpServer(eventId).data);
  const onCard = useShotsOnCard(eventId).count;
  const [keyUse, setKeyUse] = useState<KeyUse | null>(null);
  const isBusyHere = busyWith === eventId;
  const wantsFtp = setup.link === 'ftp' && !isBusyHere;
  // Only the server knows that missed shots have since been imported or dismissed.
  const isSettled = (kind: string): boolean => kind === 'gap' && onCard === 0 && Boolean(here?.gaps.length);
  const session = here && { ...here, notices: here.notices.filter(({ kind }) => !isSettled(kind)) };

  const footer = wantsFtp ? (
    hasFtp && <Button label="Make an FTP login" onPress={() => setKeyUse('ftp')} />
  ) : (
    <ConnectButton eventId={eventId} setup={setup} />
  );
  return (
    <Screen title="Tether" subtitle={event.data?.name} footer={footer}>
      {session && <SessionStatus eventId={eventId} session={session} />}
      {busyWith && !isBusyHere && !wantsFtp ? <OtherEventNotice eventId={busyWith} /> : null}
      {others.length > 0 && (
        <Section title="Other cameras">
          {others.map((other) => (
            <SessionCard key={other.id} session={other} />
          ))}
        </Section>
      )}
      {!isBusyHere && <SetupForm eventId={eventId} setup={setup} />}
      <KeyList eventId={eventId} onAdd={() => setKeyUse('app')} />
      {here && <ShareLogButton />}
      {keyUse && <KeySheet eventId={eventId} use={keyUse} brand={setup.brand} onClose={() => setKeyUse(null)} />}
    </Screen>
  );
}
