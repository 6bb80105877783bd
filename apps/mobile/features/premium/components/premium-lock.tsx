import { PREMIUM_FEATURE_NAMES, type PremiumFeature } from '@gallery/contract';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { usePremium } from '../hooks/use-premium';
import { Inert } from './inert';
import { PremiumBadge } from './premium-badge';

/** Without Premium the controls inside stay in sight, but any tap on them opens the Paywall. */
export function PremiumLock({ feature, children }: { feature: PremiumFeature; children: ReactNode }): ReactElement {
  const { isPremium, openPaywall } = usePremium();
  if (isPremium) return <>{children}</>;
  return (
    <View className="flex-row items-center gap-3">
      <Inert>{children}</Inert>
      <PremiumBadge />
      <Pressable
        role="button"
        aria-label={`${PREMIUM_FEATURE_NAMES[feature]}, needs Premium`}
        onPress={() => openPaywall(feature)}
        className="absolute inset-0 rounded-xl active:bg-line active:opacity-40"
      />
    </View>
  );
}
