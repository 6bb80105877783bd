import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';

export function Steps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <Text tone="muted">{index + 1}</Text>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </Card>
  );
}
