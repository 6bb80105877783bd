import { isActive } from '@gallery/tether';
import { router } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pill } from '@/components/ui';
import { useTether } from '../hooks/use-tether';
import { reconnect } from '../services/tethering';
import { STATES } from '../wording';

/** The camera's state for a header. It opens the Tether screen, or reopens a session that gave up. */
export function TetherPill({ eventId }: { eventId: string }): ReactElement {
  const { here, elsewhere } = useTether(eventId);
  const open = (): void => router.push(`/event/${eventId}/tether`);

  if (here?.state === 'closed' && here.problem) return <Pill label="Reconnect" tone="danger" onPress={reconnect} />;
  if (here?.state === 'connected' && here.notices.length > 0) {
    return <Pill label="Check camera" tone="warning" icon={TriangleAlert} onPress={open} />;
  }
  const shown = here && isActive(here.state) ? here : elsewhere[0];
  if (!shown) return <Pill label="Tether" icon={Cable} onPress={open} />;
  return <Pill {...STATES[shown.state]} onPress={open} />;
}
