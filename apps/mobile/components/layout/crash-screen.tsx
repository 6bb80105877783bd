import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components/ui';
import { crashReports } from '@/services/crash-reports';

export function CrashScreen({ error, retry, onLeave }: ErrorBoundaryProps & { onLeave?: () => void }): ReactElement {
  useEffect(() => crashReports.record(error), [error]);
  return (
    <View className="flex-1 bg-canvas">
      <EmptyState
        icon={CircleAlert}
        title="This screen stopped working"
        message="Your photos are safe, also those that wait for upload."
        action={{ label: 'Try again', onPress: retry }}
      >
        {onLeave && <Button variant="ghost" label="Go back" onPress={onLeave} />}
      </EmptyState>
    </View>
  );
}
