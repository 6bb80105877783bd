import { TETHER_GIVE_UP_MS, TETHER_RETRY_MS } from '@gallery/contract/rules';
import type { TetherSnapshot } from '@gallery/tether';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, Notice, Text, toast } from '@/components/ui';
import { saveFile } from '@/services/save-file';
import { type CameraSetup, useCameraSetup } from '../hooks/use-camera-setup';
import { useOwnCamera, useResumeTethering } from '../hooks/use-tether';
import { disconnect, sessionLog } from '../services/tethering';
import { ProblemNotice } from './problem-notice';
import { SessionCard } from './session-card';
import { SetupForm } from './setup-form';
import { TetherNotices } from './tether-notices';

const RETRYING = `The connection dropped. Trying again every ${TETHER_RETRY_MS / 1000} s for ${TETHER_GIVE_UP_MS / 1000} s.`;
const WHILE_CONNECTED = Platform.select({
  ios: 'Keep this app open: iOS pauses the camera in the background. The screen stays on, and other screens are fine.',
  android: 'Shots keep arriving on other screens, in other apps and with the screen off.',
  default: 'Shots keep arriving on other screens while this tab stays open.',
});

export function SessionStatus({ eventId, session }: { eventId: string; session: TetherSnapshot }): ReactElement {
  const { state, problem, notices } = session;
  const isExpected = state === 'lost' && (problem?.code === 'link' || problem?.code === 'not-found');
  return (
    <>
      {(state !== 'idle' || session.model !== null) && <SessionCard session={session} />}
      <TetherNotices eventId={eventId} className="" />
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

export function ConnectButton({ eventId, setup }: { eventId: string; setup: CameraSetup }): ReactElement {
  const { here, busyWith } = useOwnCamera(eventId);
  if (busyWith !== eventId)
    return <Button label={here?.model ? 'Reconnect' : 'Connect'} onPress={() => setup.submit()} />;
  return (
    <Button label={here?.state === 'connecting' ? 'Cancel' : 'Disconnect'} variant="secondary" onPress={disconnect} />
  );
}

export function ShareLogButton(): ReactElement {
  const share = (): Promise<void> => saveFile(sessionLog(), 'Tether log.txt', 'text/plain').catch(toast.error);
  return <Button variant="ghost" icon={ScrollText} label="Share a log of this session" onPress={share} />;
}

/** Tethering alone, for a second shooter, who has no account. */
export function TetherPanel({ eventId }: { eventId: string }): ReactElement {
  const setup = useCameraSetup(eventId, { offersFtp: false });
  const { here, busyWith } = useOwnCamera(eventId);
  useResumeTethering();
  return (
    <>
      {here && <SessionStatus eventId={eventId} session={here} />}
      {busyWith !== eventId && <SetupForm eventId={eventId} setup={setup} />}
      <ConnectButton eventId={eventId} setup={setup} />
      {here && <ShareLogButton />}
    </>
  );
}
