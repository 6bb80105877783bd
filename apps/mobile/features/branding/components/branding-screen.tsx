import {
  brandingForm,
  DEFAULT_BOOK_TEXT,
  type Branding,
  type BrandingForm,
  type WatermarkPosition,
} from '@gallery/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import {
  Button,
  Field,
  FormError,
  FormField,
  LoadingState,
  QueryState,
  Section,
  SegmentedControl,
  Slider,
  toast,
  useZodForm,
} from '@/components/ui';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import { PremiumLock } from '@/features/premium/components/premium-lock';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useBranding, useSaveBranding } from '../hooks/use-branding';
import { BannerPreview, WatermarkPreview } from './branding-preview';
import { DomainSection } from './domain-section';
import { PictureField } from './picture-field';

const POSITIONS: { value: WatermarkPosition; label: string }[] = [
  { value: 'tl', label: 'Top left' },
  { value: 'tr', label: 'Top right' },
  { value: 'center', label: 'Centre' },
  { value: 'bl', label: 'Bottom left' },
  { value: 'br', label: 'Bottom right' },
];
const LINK_FIELD = { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

function WatermarkControls({ control }: { control: Control<BrandingForm> }): ReactElement {
  const { field: position } = useController({ control, name: 'watermarkPos' });
  const { field: opacity } = useController({ control, name: 'watermarkOpacity' });
  return (
    <PremiumLock feature="watermark">
      <View className="gap-3">
        <Field label="Position">
          <SegmentedControl label="Position" options={POSITIONS} value={position.value} onChange={position.onChange} />
        </Field>
        <Slider
          label="Opacity"
          min={0}
          max={100}
          value={opacity.value}
          onChange={opacity.onChange}
          format={(value) => `${value}%`}
        />
      </View>
    </PremiumLock>
  );
}

function BrandingEditor({ branding, eventName }: { branding: Branding; eventName?: string }): ReactElement {
  const form = useZodForm(brandingForm, brandingForm.parse(branding));
  const { control } = form;
  const { isDirty } = form.formState;
  const save = useSaveBranding(branding.eventId);
  useLeaveGuard(isDirty);

  const submit = form.handleSubmit(
    (values) =>
      save.mutate(values, {
        onSuccess(saved) {
          form.reset(brandingForm.parse(saved));
          toast.success('Branding saved');
        },
      }),
    // The field with the error may be scrolled out of sight.
    (errors) => toast.error(Object.values(errors)[0]?.message),
  );

  const footer = (
    <>
      <FormError message={save.error?.message} />
      <Button label="Save" disabled={!isDirty} loading={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen title="Branding" subtitle={eventName} footer={footer}>
      <Section title="Watermark">
        <WatermarkPreview branding={branding} control={control} />
        <PictureField branding={branding} kind="watermark" />
        {branding.watermark && <WatermarkControls control={control} />}
      </Section>
      <Section title="Banner and photo book">
        <View className="gap-3">
          <BannerPreview branding={branding} control={control} />
          <PictureField branding={branding} kind="banner" />
          <FormField control={control} name="bannerText" label="Banner text" />
          <FormField
            control={control}
            name="bannerLink"
            label="Banner link"
            placeholder="yourstudio.com"
            {...LINK_FIELD}
          />
          <FormField control={control} name="bookCtaText" label="Photo book button" placeholder={DEFAULT_BOOK_TEXT} />
          <FormField
            control={control}
            name="bookCtaUrl"
            label="Photo book link"
            placeholder="yourstudio.com/books"
            hint="Guests see the button once it has a link."
            {...LINK_FIELD}
          />
        </View>
      </Section>
      <DomainSection branding={branding} />
    </Screen>
  );
}

export function BrandingScreen(): ReactElement {
  const eventId = useEventId();
  const eventName = useEvent(eventId).data?.name;
  const branding = useBranding(eventId);
  // The form starts from what it is given, so it waits for the server rather than save an old copy back.
  const isCurrent = branding.isFetchedAfterMount || branding.isPaused;
  if (branding.data && isCurrent) return <BrandingEditor branding={branding.data} eventName={eventName} />;
  return (
    <Screen title="Branding" subtitle={eventName}>
      <QueryState query={branding}>{() => <LoadingState />}</QueryState>
    </Screen>
  );
}
