import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from './cn';
import { Text } from './text';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={cn('gap-3 rounded-xl bg-card p-4', className)} {...props} />;
}

/** A titled group on a screen. */
export function Section({
  title,
  accessory,
  children,
}: {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" variant="label" tone="muted">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
