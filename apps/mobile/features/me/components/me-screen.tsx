import { standingOf, type User } from '@gallery/contract';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Server from 'lucide-react-native/icons/server';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout';
import { Card, ListRow, QueryState, Section, SegmentedControl } from '@/components/ui';
import { useRefetchOnReturn } from '@/hooks/use-refetch-on-return';
import { useThemeChoice } from '@/hooks/use-theme';
import { CAN_CHOOSE_SERVER, serverUrl } from '@/services/server-address';
import { formatBytes, formatDay } from '@/utils/format';
import { useMe } from '../hooks/use-me';
import { LeaveRows } from './leave-rows';
import { PasswordSheet } from './password-sheet';
import { ProfileSheet } from './profile-sheet';

const THEMES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

function Account({ user }: { user: User }): ReactElement {
  const [sheet, setSheet] = useState<'profile' | 'password' | null>(null);
  const close = (): void => setSheet(null);
  const isPremium = standingOf(user) === 'premium';
  const term = user.premiumUntil
    ? `${isPremium ? 'Until' : 'Premium ended on'} ${formatDay(user.premiumUntil)}`
    : undefined;
  const limit = user.storageLimitBytes ? ` of ${formatBytes(user.storageLimitBytes)}` : '';
  return (
    <Section title="Account">
      <Card className="gap-0 p-0">
        <ListRow label={user.displayName} hint={user.email} icon={UserRound} onPress={() => setSheet('profile')} />
        <ListRow
          label="Plan"
          hint={term}
          value={isPremium ? 'Premium' : 'Free'}
          icon={Sparkles}
          onPress={() => router.push('/paywall')}
        />
        <ListRow
          label={user.hasPassword ? 'Change password' : 'Set a password'}
          icon={KeyRound}
          onPress={() => setSheet('password')}
        />
        <ListRow label="Storage used" value={formatBytes(user.storageBytes) + limit} icon={HardDrive} />
        {CAN_CHOOSE_SERVER && <ListRow label="Server" hint={serverUrl()} icon={Server} />}
      </Card>
      {sheet === 'profile' && <ProfileSheet user={user} onClose={close} />}
      {sheet === 'password' && <PasswordSheet user={user} onClose={close} />}
    </Section>
  );
}

export function MeScreen(): ReactElement {
  const me = useMe();
  const theme = useThemeChoice((state) => state.choice);
  useRefetchOnReturn(me.refetch);
  return (
    <Screen title="Me" back={false}>
      <QueryState query={me}>{(user) => <Account user={user} />}</QueryState>
      <Section title="Appearance">
        <SegmentedControl
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={(choice) => useThemeChoice.setState({ choice })}
        />
      </Section>
      <Section title="More">
        <Card className="gap-0 p-0">
          <ListRow label="Shoot for another photographer" icon={Camera} onPress={() => router.push('/shoot')} />
          <ListRow label="Help & Feedback" icon={LifeBuoy} onPress={() => router.push('/help')} />
        </Card>
      </Section>
      <LeaveRows />
    </Screen>
  );
}
