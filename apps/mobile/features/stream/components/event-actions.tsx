import { router } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import ListChecks from 'lucide-react-native/icons/list-checks';
import QrCode from 'lucide-react-native/icons/qr-code';
import Stamp from 'lucide-react-native/icons/stamp';
import Users from 'lucide-react-native/icons/users';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { memo, type ReactElement } from 'react';
import { ActionBar } from '@/features/photos/components/action-bar';

const SCREENS = [
  { path: 'tether', label: 'Tether', icon: Cable },
  { path: 'culling', label: 'Cull', icon: ListChecks },
  { path: 'batch', label: 'Batch Retouch', short: 'Retouch', icon: WandSparkles },
  { path: 'subjects', label: 'Subjects', icon: Users },
  { path: 'share', label: 'Share', icon: QrCode },
  { path: 'branding', label: 'Branding', icon: Stamp },
] as const;

export const EventActions = memo(function EventActions({ eventId }: { eventId: string }): ReactElement {
  const actions = SCREENS.map((screen) => ({
    ...screen,
    onPress: () => router.push(`/event/${eventId}/${screen.path}`),
  }));
  return <ActionBar label="Event" actions={actions} />;
});
