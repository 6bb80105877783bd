import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Text } from '@/components/ui';
import { useIsWide } from '@/hooks/use-is-wide';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** False on a tab. A function takes the place of going back. */
  back?: boolean | (() => void);
  /** Ends a mode, such as selecting. Its button takes the place of Back. */
  onDone?: () => void;
  actions?: ReactNode;
  /** A row beneath the title. */
  controls?: ReactNode;
}

/** A page opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({ title, subtitle, back = true, onDone, actions, controls }: HeaderProps): ReactElement {
  return (
    <View className="gap-2 px-5 pb-3 pt-3">
      <View className="min-h-12 flex-row items-center gap-1">
        {onDone ? (
          <IconButton label="Done" icon={X} className="-ml-3" onPress={onDone} />
        ) : (
          back && (
            <IconButton label="Back" icon={ChevronLeft} className="-ml-3.5" onPress={back === true ? goBack : back} />
          )
        )}
        <View className="flex-1">
          <Text variant="title" numberOfLines={subtitle ? 1 : 2} className={back ? 'text-xl leading-6' : undefined}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions ? <View className="-mr-2.5 flex-row items-center">{actions}</View> : null}
      </View>
      {controls}
    </View>
  );
}

/** An action in a header: its icon on a phone, and its label too where there is room. */
export function HeaderButton(props: ComponentProps<typeof IconButton>): ReactElement {
  const Action = useIsWide() ? Button : IconButton;
  return <Action variant="ghost" {...props} />;
}
