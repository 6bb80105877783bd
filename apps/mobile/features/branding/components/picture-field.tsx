import type { BrandImage, Branding } from '@gallery/contract';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, confirm, Field, toast } from '@/components/ui';
import { PremiumLock } from '@/features/premium/components/premium-lock';
import { pickImage } from '@/services/pick-image';
import { useSetPicture } from '../hooks/use-branding';

const KINDS = {
  watermark: {
    feature: 'watermark',
    name: 'watermark',
    hint: 'A PNG with a clear background works best. It goes on every photo that guests see or download.',
    removal: 'Guests will see and download the photos without it.',
  },
  banner: {
    feature: 'customBanner',
    name: 'banner image',
    hint: 'Shown whole. A wide picture, such as 1600 × 400, fits best.',
    removal: 'Guests will see the standard banner.',
  },
} as const;

/** A picture is saved as soon as it is chosen. Removing one never needs Premium. */
export function PictureField({ branding, kind }: { branding: Branding; kind: BrandImage }): ReactElement {
  const { feature, name, hint, removal } = KINDS[kind];
  const picture = useSetPicture(branding.eventId, kind);
  const isSet = branding[kind] !== null;

  async function choose(): Promise<void> {
    const picked = await pickImage().catch(toast.error);
    if (picked) picture.mutate(picked, { onSuccess: () => toast.success(`The ${name} is saved`) });
  }

  async function remove(): Promise<void> {
    const question = { title: `Remove the ${name}?`, message: removal, confirmLabel: 'Remove', destructive: true };
    if (await confirm(question)) picture.mutate(null);
  }

  return (
    <Field label={name} hideLabel hint={hint} error={picture.error?.message}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <PremiumLock feature={feature}>
            <Button
              variant="secondary"
              icon={ImagePlus}
              label={`${isSet ? 'Replace' : 'Choose'} ${name}`}
              loading={picture.isPending}
              onPress={choose}
            />
          </PremiumLock>
        </View>
        {isSet && <Button variant="danger" label="Remove" aria-label={`Remove ${name}`} onPress={remove} />}
      </View>
    </Field>
  );
}
