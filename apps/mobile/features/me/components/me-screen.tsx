import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout';
import { Card, ListRow } from '@/components/ui';
import { signOut } from '@/services/session';
import { useMe } from '../hooks/use-me';

export function MeScreen(): ReactElement {
  return (
    <Screen title="Me" subtitle={useMe().data?.email} back={false}>
      <Card className="p-0">
        <ListRow label="Sign out" icon={LogOut} trailing={null} onPress={signOut} />
      </Card>
    </Screen>
  );
}
