import type { UseQueryResult } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { checkConnection } from '@/services/connectivity';
import { errorMessage } from '@/utils/error-message';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-5 py-10">
      <Icon as={icon} color="faint" size={56} strokeWidth={1.1} />
      <Text variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-sm text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button className="mt-3 px-6" {...action} />}
      {children}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 py-10">
      <Spinner size="large" label={label} />
      {label ? <Text variant="caption">{label}</Text> : null}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactElement {
  const action = onRetry && { label: 'Try again', onPress: () => onRetry() };
  return (
    <EmptyState icon={CircleAlert} title="This could not be loaded" message={errorMessage(error)} action={action} />
  );
}

export function OfflineState({
  message = 'This needs a connection to your server.',
}: {
  message?: string;
}): ReactElement {
  const action = { label: 'Try again', variant: 'secondary', onPress: () => void checkConnection() } as const;
  return <EmptyState icon={CloudOff} title="You're offline" message={message} action={action} />;
}

/** Shows data whenever there is any, even stale, and otherwise why there is none. */
export function QueryState<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) return <OfflineState />;
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
