import { isActive, type NoticeKind } from '@gallery/tether';
import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { CameraGlance } from '@/features/photos/components/glance-card';
import { useOtherCameras, useOwnCamera } from '../hooks/use-tether';
import { reconnect } from '../services/tethering';
import { STATES } from '../wording';

/** The other notices tell of something past, and would keep the warning lit for the whole shoot. */
const ONGOING: NoticeKind[] = ['card-off', 'reduced', 'unreadable', 'storage'];

/** The camera's state for a header. It opens the Tether screen, or reopens a session that gave up. */
export function TetherPill({ eventId }: { eventId: string }): ReactElement {
  const { here, busyWith } = useOwnCamera(eventId);
  const others = useOtherCameras(eventId);
  const other = others.find(({ state }) => state === 'connected') ?? others[0];
  const open = (): void => router.push(`/event/${eventId}/tether`);

  if (here?.problem && here.model !== null && !isActive(here.state))
    return <CameraGlance label="Reconnect" tone="danger" onPress={reconnect} />;
  if (here?.state === 'connected' && here.notices.some(({ kind }) => ONGOING.includes(kind))) {
    return <CameraGlance label="Check camera" tone="warning" icon={TriangleAlert} onPress={open} />;
  }
  if (here && isActive(here.state)) return <CameraGlance {...STATES[here.state]} onPress={open} />;
  if (busyWith) return <CameraGlance label="Other event" tone="warning" onPress={open} />;
  if (other?.shooter) return <CameraGlance {...STATES[other.state]} onPress={open} />;
  if (other) return <CameraGlance label="Other device" tone={STATES[other.state].tone} onPress={open} />;
  return <CameraGlance label="No camera" onPress={open} />;
}
