import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** False on a tab. A function takes the place of going back. */
  back?: boolean | (() => void);
  actions?: ReactNode;
  /** A row beneath the title. */
  controls?: ReactNode;
}

/** A page opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({ title, subtitle, back = true, actions, controls }: HeaderProps): ReactElement {
  return (
    <View className="gap-2 px-5 pb-3 pt-3">
      <View className="min-h-12 flex-row items-center gap-1">
        {back && (
          <IconButton label="Back" icon={ChevronLeft} className="-ml-3.5" onPress={back === true ? goBack : back} />
        )}
        <View className="flex-1">
          <Text variant="title" numberOfLines={1} className={back ? 'text-xl' : undefined}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {controls}
    </View>
  );
}
