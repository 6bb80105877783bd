import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useSession } from '@/services/session';
import { Screen } from './screen';

export function NotFoundScreen(): ReactElement {
  const isSignedIn = useSession((state) => state.status === 'signed-in');
  const action = isSignedIn
    ? { label: 'Go to Events', onPress: () => router.replace('/') }
    : { label: 'Sign in', onPress: () => router.replace('/sign-in') };
  return (
    <Screen title="Not found" back={false}>
      <EmptyState icon={Compass} title="There is nothing at this address" action={action} />
    </Screen>
  );
}
