import { PREMIUM_FEATURE_NAMES, premiumRequiredMessage, type PremiumFeature } from '@gallery/contract';
import { format } from 'date-fns/format';
import { useLocalSearchParams } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eraser from 'lucide-react-native/icons/eraser';
import Focus from 'lucide-react-native/icons/focus';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { goBack, Screen } from '@/components/layout';
import { Button, Card, ListRow, Notice, QueryState, Text, toast } from '@/components/ui';
import { useMe } from '@/features/me/hooks/use-me';
import { haptics } from '@/services/haptics';
import { useGetPremium, useOffer } from '../hooks/use-billing';
import { usePremium } from '../hooks/use-premium';

const BENEFITS: Record<PremiumFeature, { icon: LucideIcon; hint: string }> = {
  smooth: { icon: Sparkles, hint: 'Even skin that keeps its texture' },
  wrinkle: { icon: Eraser, hint: 'Softer lines on the forehead, eyes and mouth' },
  bgClean: { icon: Focus, hint: 'A calm background behind everyone' },
  watermark: { icon: Stamp, hint: 'Your mark on the photos that guests see' },
  customBanner: { icon: Image, hint: 'Your own picture at the top of the gallery' },
  customDomain: { icon: Globe, hint: 'Galleries at your own address' },
};
const FEATURES = Object.keys(BENEFITS) as PremiumFeature[];

export function PaywallScreen(): ReactElement {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  const wanted = FEATURES.find((name) => name === feature);
  const { data: me } = useMe();
  const { isPremium, standing } = usePremium();
  const offer = useOffer();
  const { mutate, error, isPending, variables: way } = useGetPremium();
  const until = me?.premiumUntil && format(me.premiumUntil, 'd MMMM yyyy');

  function onSuccess(): void {
    haptics.success();
    toast.success('Premium is on');
    goBack();
  }

  const footer = (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      {offer.data?.provider && (
        <Button
          label="Subscribe"
          loading={isPending && way === 'purchase'}
          onPress={() => mutate('purchase', { onSuccess })}
        />
      )}
      <Button
        label={offer.data?.provider === null ? 'Check my plan' : 'Restore purchase'}
        variant={offer.data?.provider === null ? 'primary' : 'ghost'}
        loading={isPending && way === 'restore'}
        onPress={() => mutate('restore', { onSuccess })}
      />
    </>
  );

  return (
    <Screen title="Premium" footer={!isPremium && offer.data && footer}>
      {isPremium && (
        <Notice tone="success" icon={CircleCheck} message={`You have Premium${until ? ` until ${until}` : ''}.`} />
      )}
      {!isPremium && wanted && <Notice icon={Lock} message={premiumRequiredMessage([wanted])} />}
      {standing === 'lapsed' && <Notice message={`Premium ended on ${until}. Your edits and presets are kept.`} />}
      <Card className="gap-0 px-0 py-2">
        {FEATURES.map((name) => (
          <ListRow key={name} label={PREMIUM_FEATURE_NAMES[name]} {...BENEFITS[name]} />
        ))}
      </Card>
      {!isPremium && (
        <QueryState query={offer}>
          {({ provider, periodDays }) => (
            <Text tone="muted">
              {provider
                ? `This server offers ${periodDays} days of Premium as a test purchase.`
                : `On this server, Premium is granted by the person who runs it. Ask them to turn it on for ${me?.email ?? 'your account'}.`}
            </Text>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
