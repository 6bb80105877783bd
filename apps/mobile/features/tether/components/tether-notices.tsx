import { describeHeldBack } from '@gallery/tether';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Text } from '@/components/ui';
import { useOwnCamera } from '../hooks/use-tether';
import { answerHeldBack } from '../services/tethering';

/** The one question about files that may be another job's. */
export function TetherNotices({
  eventId,
  className = 'mx-5 mb-2',
}: {
  eventId: string;
  className?: string;
}): ReactElement | null {
  const heldBack = useOwnCamera(eventId).here?.heldBack;
  if (!heldBack) return null;
  return (
    <Card role="alert" className={className}>
      <View className="gap-1">
        <Text variant="strong">Are these from this event?</Text>
        <Text variant="caption">{describeHeldBack(heldBack)} They stay on the card either way.</Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button className="grow" variant="secondary" label="Leave them out" onPress={() => answerHeldBack(false)} />
        <Button className="grow" variant="secondary" label="Add them" onPress={() => answerHeldBack(true)} />
      </View>
    </Card>
  );
}
