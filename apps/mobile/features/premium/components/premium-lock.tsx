import { PREMIUM_FEATURE_NAMES, type PremiumFeature } from '@gallery/contract';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { usePremium } from '../hooks/use-premium';
import { Inert } from './inert';
import { PremiumBadge } from './premium-badge';

interface PremiumLockProps {
  feature: PremiumFeature;
  /** For a group that starts with a label: the badge shares that line, and the controls keep their width. */
  group?: boolean;
  children: ReactNode;
}

/** Without Premium the controls inside stay in sight, but any tap on them opens the Paywall. */
export function PremiumLock({ feature, group, children }: PremiumLockProps): ReactElement {
  const { isPremium, openPaywall } = usePremium();
  if (isPremium) return <>{children}</>;
  return (
    <View className="flex-row items-center gap-3">
      <Inert>{children}</Inert>
      <View className={group ? 'absolute -top-1 right-0' : undefined}>
        <PremiumBadge />
      </View>
      <Pressable
        role="button"
        aria-label={`${PREMIUM_FEATURE_NAMES[feature]}, needs Premium`}
        onPress={() => openPaywall(feature)}
        className="absolute inset-0 rounded-xl active:bg-line active:opacity-40"
      />
    </View>
  );
}
