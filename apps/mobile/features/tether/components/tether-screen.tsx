import { TETHER_GIVE_UP_MS, TETHER_RETRY_MS } from '@gallery/contract/rules';
import type { TetherSnapshot } from '@gallery/tether';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, Notice, Section, Text } from '@/components/ui';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import { useCameraSetup } from '../hooks/use-camera-setup';
import { useTether } from '../hooks/use-tether';
import { disconnect } from '../services/tethering';
import { ProblemNotice } from './problem-notice';
import { SessionCard } from './session-card';
import { SetupForm } from './setup-form';

const RETRYING = `The connection dropped. Trying again every ${TETHER_RETRY_MS / 1000} s for ${TETHER_GIVE_UP_MS / 1000} s.`;
const WHILE_CONNECTED = Platform.select({
  ios: 'Keep this app open: iOS pauses the camera in the background. The screen stays on, and other screens are fine.',
  android: 'Shots keep arriving on other screens, in other apps and with the screen off.',
  default: 'Shots keep arriving on other screens while this tab stays open.',
});

function SessionStatus({ session }: { session: TetherSnapshot }): ReactElement {
  const { state, problem, notices } = session;
  const isExpected = state === 'lost' && (problem?.code === 'link' || problem?.code === 'not-found');
  return (
    <>
      {(state !== 'idle' || session.model !== null) && <SessionCard session={session} />}
      {state === 'lost' && <Notice tone="warning" message={RETRYING} />}
      {problem && !isExpected && <ProblemNotice problem={problem} />}
      {notices
        .filter(({ message }) => message !== problem?.message)
        .map(({ message }) => (
          <Notice key={message} tone="warning" message={message} />
        ))}
      {state === 'connected' && <Text variant="caption">{WHILE_CONNECTED}</Text>}
    </>
  );
}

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
  const setup = useCameraSetup(eventId);
  const { here, elsewhere, busyWith } = useTether(eventId);
  const isBusyHere = busyWith === eventId;

  const footer = isBusyHere ? (
    <Button label={here?.state === 'connecting' ? 'Cancel' : 'Disconnect'} variant="secondary" onPress={disconnect} />
  ) : (
    <Button label={here?.model ? 'Reconnect' : 'Connect'} onPress={() => setup.submit()} />
  );
  return (
    <Screen title="Tether" subtitle={event.data?.name} footer={footer}>
      {here && <SessionStatus session={here} />}
      {busyWith && !isBusyHere ? <OtherEventNotice eventId={busyWith} /> : null}
      {elsewhere.length > 0 && (
        <Section title="On your other devices">
          {elsewhere.map((session) => (
            <SessionCard key={session.id} session={session} />
          ))}
        </Section>
      )}
      {!isBusyHere && <SetupForm setup={setup} />}
    </Screen>
  );
}
