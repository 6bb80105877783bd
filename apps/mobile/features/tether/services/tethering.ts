import type { Brand } from '@gallery/contract/rules';
import {
  type CameraAddress,
  type CameraLink,
  formatAddress,
  isActive,
  SessionReporter,
  TetherSession,
  type TetherSnapshot,
  usbLink,
  wifiLink,
} from '@gallery/tether';
import { beginShot } from '@/features/uploads';
import { cameraNetwork, hardware, keepRunning, nativeClock } from '@/modules/camera-link';
import { api } from '@/services/api';
import { haptics } from '@/services/haptics';
import { newId } from '@/services/ids';
import { notifier } from '@/services/notifier';
import { onSessionEnd } from '@/services/session';
import { toast } from '@/components/ui';
import { useCameraChoice } from '../stores/choice-store';
import { useTetherStore } from '../stores/tether-store';
import { journal } from './journal';

export interface TetherRequest {
  eventId: string;
  brand: Brand;
  /** Null for a cable. */
  address: CameraAddress | null;
}

let latest: { key: string; session: TetherSession } | null = null;

function linkFor({ eventId, brand, address }: TetherRequest): CameraLink {
  if (address) return wifiLink({ brand, eventId, address, network: cameraNetwork, journal, randomUuid: newId });
  return usbLink({ brand, eventId, usb: hardware!.usb, journal });
}

function announce({ eventId, brand, address }: TetherRequest, { state, problem, model }: TetherSnapshot): void {
  if (state === 'connected') {
    haptics.success();
    if (!address) return;
    useCameraChoice.setState(({ addresses }) => ({ addresses: { ...addresses, [brand]: formatAddress(address) } }));
  } else if (state === 'lost') haptics.warning();
  else if (state === 'closed' && problem) {
    haptics.warning();
    toast.info('Camera disconnected. New shots are not arriving.', { label: 'Reconnect', onPress: reconnect });
    void notifier.notify('camera-lost', { eventId, camera: model ?? undefined });
  }
}

function createSession(request: TetherRequest): TetherSession {
  const { eventId } = request;
  const sessionId = newId();
  const onEventGone = (): void => void session.disconnect();
  const reporter = new SessionReporter({ api, clock: nativeClock, eventId, sessionId, onEventGone });
  let release: (() => void) | null = null;
  let lastState = 'idle';
  const noticed = new Set<string>();

  const session = new TetherSession({
    link: linkFor(request),
    clock: nativeClock,
    beginShot: (shot) => beginShot({ ...shot, eventId }),
    onChange(snapshot) {
      reporter.update(snapshot);
      // A replaced session may still be finishing its last download.
      if (latest?.session === session) useTetherStore.setState({ current: { eventId, sessionId, snapshot } });
      for (const { kind, message } of snapshot.notices) {
        if ((kind === 'gap' || kind === 'older') && !noticed.has(kind)) toast.info(message);
        noticed.add(kind);
      }
      if (snapshot.state === lastState) return;
      lastState = snapshot.state;
      announce(request, snapshot);
      if (isActive(snapshot.state)) release ??= keepRunning();
      else {
        release?.();
        release = null;
      }
    },
  });
  return session;
}

/** The same request again reopens its session, which keeps its count of shots. */
export function connect(request: TetherRequest): void {
  const key = JSON.stringify(request);
  let leaving = Promise.resolve();
  if (latest?.key !== key) {
    leaving = disconnect();
    latest = { key, session: createSession(request) };
  }
  // Tethering works without notifications.
  notifier.register().catch(() => {});
  latest.session.connect(leaving);
}

export function reconnect(): void {
  latest?.session.connect();
}

export async function disconnect(): Promise<void> {
  await latest?.session.disconnect();
}

// A session that merely expired keeps shooting: the queue holds the shots until the owner signs in again.
onSessionEnd((reason) => {
  if (reason === 'expired') return;
  void disconnect();
  latest = null;
  useTetherStore.setState({ current: null });
});
