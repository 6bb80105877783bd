import type { TetherSessionRecord } from '@gallery/contract';
import type { TetherSnapshot } from '@gallery/tether';
import Cable from 'lucide-react-native/icons/cable';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, ProgressBar, StatusDot, Text } from '@/components/ui';
import { cameraName, LINK_NAMES, STATES } from '../wording';

type Shown = Pick<TetherSessionRecord, 'state' | 'brand' | 'link' | 'model' | 'battery' | 'shotsReceived'> &
  Partial<Pick<TetherSnapshot, 'progress' | 'receiving'> & Pick<TetherSessionRecord, 'shooter'>>;

const LOW_BATTERY = 15;

function Figure({ label, value, isLow }: { label: string; value: string; isLow?: boolean }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} className="flex-1">
      <Text variant="title" tone={isLow ? 'danger' : 'ink'}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function SessionCard({ session }: { session: Shown }): ReactElement {
  const { state, link, model, battery, shotsReceived, progress, receiving } = session;
  const isLow = battery !== null && battery <= LOW_BATTERY;
  const activity = progress?.label ?? (receiving ? `Receiving ${receiving}` : null);
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-xl bg-control">
          <Icon as={link === 'usb' ? Cable : Wifi} size={22} />
        </View>
        <View className="flex-1">
          <Text variant="strong">{cameraName(session)}</Text>
          <View aria-live="polite" className="flex-row items-center gap-2">
            <StatusDot tone={STATES[state].tone} />
            <Text variant="caption" tone="ink">
              {STATES[state].label}
            </Text>
            <Text variant="caption">{LINK_NAMES[link]}</Text>
          </View>
        </View>
      </View>
      {(model !== null || link === 'ftp') && (
        <View className="flex-row gap-3">
          <Figure label="Shots received" value={shotsReceived.toLocaleString()} />
          {battery !== null && <Figure label={isLow ? 'Battery low' : 'Battery'} value={`${battery}%`} isLow={isLow} />}
        </View>
      )}
      {(activity || (state === 'connected' && receiving === null)) && (
        <Text variant="caption" numberOfLines={2}>
          {activity ?? 'Waiting for the next shot'}
        </Text>
      )}
      {typeof progress?.fraction === 'number' && <ProgressBar label={progress.label} value={progress.fraction} />}
    </Card>
  );
}
