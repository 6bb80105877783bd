import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StateTone } from './badge';
import { Button } from './button';
import { cn } from './cn';
import { Icon } from './icon';
import { Text } from './text';

interface NoticeProps {
  message: string;
  tone?: StateTone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void; loading?: boolean; disabled?: boolean };
  className?: string;
}

/** A banner within a screen. */
export function Notice({ message, tone = 'muted', icon, action, className }: NoticeProps): ReactElement {
  const isProblem = tone === 'warning' || tone === 'danger';
  return (
    <View
      role={isProblem ? 'alert' : undefined}
      className={cn('min-h-11 flex-row items-center gap-3 rounded-xl bg-card px-4', className)}
    >
      <Icon as={icon ?? (isProblem ? TriangleAlert : Info)} color={tone} size={18} />
      <Text variant="caption" tone="ink" className="flex-1 py-3">
        {message}
      </Text>
      {action && <Button variant="ghost" className="-mr-3" {...action} />}
    </View>
  );
}
