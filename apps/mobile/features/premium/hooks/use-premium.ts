import { standingOf, type PremiumFeature, type Standing } from '@gallery/contract';
import { router } from 'expo-router';
import { useMe } from '@/features/me/hooks/use-me';

export interface Premium {
  isPremium: boolean;
  standing: Standing;
  openPaywall: (feature?: PremiumFeature) => void;
}

function openPaywall(feature?: PremiumFeature): void {
  router.navigate({ pathname: '/paywall', params: feature ? { feature } : {} });
}

export function usePremium(): Premium {
  const { data: me } = useMe();
  const standing = me ? standingOf(me) : 'free';
  return { isPremium: standing === 'premium', standing, openPaywall };
}
