import { TETHER_REPORT_MS } from '@gallery/contract/rules';
import {
  type CameraLink,
  formatAddress,
  isActive,
  SessionReporter,
  TetherSession,
  type TetherSnapshot,
  usbLink,
  wifiLink,
} from '@gallery/tether';
import { Platform } from 'react-native';
import { apiOfEvent, beginShot } from '@/features/uploads';
import { uploadsOfEvent } from '@/features/uploads/services/queue';
import { cameraNetwork, hardware, keepRunning, nativeClock } from '@/modules/camera-link';
import { haptics } from '@/services/haptics';
import { newId } from '@/services/ids';
import { notifier } from '@/services/notifier';
import { onSessionEnd, useSession } from '@/services/session';
import { toast } from '@/components/ui';
import { useCameraChoice } from '../stores/choice-store';
import { type Tethering, type TetherRequest, useTetherStore } from '../stores/tether-store';
import { journal } from './journal';
import { watchUploadRoute } from './upload-route';

/** An app that is opened later than this may be at another job, whose shots must not go to the last one's event. */
const RESUME_WITHIN_MS = 10 * 60_000;

let latest: { key: string; session: TetherSession } | null = null;

const keyOf = ({ eventId, brand, address }: TetherRequest): string => JSON.stringify([eventId, brand, address]);

function isOnWifi(): boolean {
  const snapshot = latest?.session.snapshot;
  return snapshot?.link === 'wifi' && isActive(snapshot.state);
}

function linkFor({ eventId, brand, address }: TetherRequest): CameraLink {
  if (address) return wifiLink({ brand, eventId, address, network: cameraNetwork, journal, randomUuid: newId });
  return usbLink({ brand, eventId, usb: hardware!.usb, journal });
}

function announce({ eventId, brand, address }: TetherRequest, { state, problem, model }: TetherSnapshot): void {
  if (state === 'connected') {
    haptics.success();
    if (!address) return;
    void watchUploadRoute(uploadsOfEvent(eventId), isOnWifi);
    useCameraChoice.setState(({ addresses }) => ({ addresses: { ...addresses, [brand]: formatAddress(address) } }));
  } else if (state === 'lost') haptics.warning();
  else if (problem?.code === 'event-gone') toast.info(problem.message);
  else if (state === 'closed' && problem) {
    haptics.warning();
    toast.info('Camera disconnected. New shots are not arriving.', { label: 'Reconnect', onPress: reconnect });
    void notifier.notify('camera-lost', { eventId, camera: model ?? undefined });
  }
}

function createSession(request: TetherRequest, before?: Tethering): { session: TetherSession; publish(): void } {
  const { eventId, brand, address } = request;
  const sessionId = before?.sessionId ?? newId();
  const { userId } = useSession.getState();
  const noticed = new Set<string>();
  let release: (() => void) | null = null;
  let cancelBeat = (): void => {};
  let lastState = 'idle';

  function store(): void {
    cancelBeat();
    // A replaced session may still be finishing its last download.
    if (latest?.session !== session) return;
    const { snapshot } = session;
    const unreported = reporter.unreported().reduce((sum, { count }) => sum + count, 0);
    const current = { eventId, brand, address, sessionId, userId, snapshot, unreported, aliveAt: nativeClock.now() };
    useTetherStore.setState({ current, before: null });
    if (isActive(snapshot.state)) cancelBeat = nativeClock.after(TETHER_REPORT_MS, store);
  }

  function publish(): void {
    reporter.update(session.snapshot);
    store();
  }

  const reporter = new SessionReporter({
    api: apiOfEvent(eventId),
    clock: nativeClock,
    eventId,
    sessionId,
    onEventGone: (problem) => void session.disconnect(problem),
    onDelivered: store,
  });
  const session = new TetherSession({
    link: linkFor(request),
    clock: nativeClock,
    before: before?.snapshot,
    beginShot: (shot) => beginShot({ ...shot, eventId }),
    onChange(snapshot) {
      publish();
      for (const { kind, message } of snapshot.notices) {
        // Once there are names, the stream counts those shots.
        const isNews = kind === 'older' || (kind === 'gap' && snapshot.gaps.length === 0);
        if (isNews && !noticed.has(kind)) toast.info(message);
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
  return { session, publish };
}

/** Under its old id, so that the server does not go on showing it as another device's. */
export function resumeTethering(): void {
  const { before } = useTetherStore.getState();
  if (!before || latest || before.userId !== useSession.getState().userId) return;
  const wasActive = isActive(before.snapshot.state);
  if (!wasActive && before.unreported === 0) return void useTetherStore.setState({ before: null });
  const { session, publish } = createSession(before, before);
  latest = { key: keyOf(before), session };
  if (wasActive && Math.abs(nativeClock.now() - before.aliveAt) < RESUME_WITHIN_MS) session.resume();
  else publish();
}

/** The same request again reopens its session, which keeps its count of shots. */
export function connect(request: TetherRequest): void {
  const key = keyOf(request);
  let leaving = Promise.resolve();
  if (latest?.key !== key) {
    leaving = disconnect();
    latest = { key, session: createSession(request).session };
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

export async function stopTethering(eventId: string): Promise<void> {
  if (useTetherStore.getState().current?.eventId === eventId) await disconnect();
}

export function answerHeldBack(belong: boolean): void {
  latest?.session.answerHeldBack(belong);
}

export function sessionLog(): string {
  return `Tether log, ${Platform.OS} ${Platform.Version}\n${latest?.session.log.toString() ?? ''}\n`;
}

// A session that merely expired keeps shooting: the queue holds the shots until the owner signs in again.
onSessionEnd((reason) => {
  if (reason === 'expired') return;
  void disconnect();
  latest = null;
  useTetherStore.setState({ current: null, before: null });
});
