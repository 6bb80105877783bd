import {
  brandingForm,
  DEFAULT_BOOK_TEXT,
  type Branding,
  type BrandingForm,
  type WatermarkPosition,
} from '@gallery/contract';
import { useEffect, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import {
  Button,
  Chip,
  Field,
  FormError,
  FormField,
  QueryState,
  Section,
  Slider,
  toast,
  useZodForm,
} from '@/components/ui';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import { PremiumLock } from '@/features/premium/components/premium-lock';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useBranding, useSaveBranding } from '../hooks/use-branding';
import { BannerPreview, WatermarkPreview } from './branding-preview';
import { CoverSection } from './cover-section';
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
    <PremiumLock group feature="watermark">
      <View className="gap-3">
        <Field label="Position">
          <View className="flex-row flex-wrap gap-x-2">
            {POSITIONS.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                selected={value === position.value}
                onPress={() => position.onChange(value)}
              />
            ))}
          </View>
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
  const { control, reset } = form;
  const { dirtyFields } = form.formState;
  const isDirty = Object.keys(dirtyFields).length > 0;
  const save = useSaveBranding(branding.eventId);
  useLeaveGuard(isDirty);
  // The screen may open on a saved copy. Newer values take its place, except where the user has typed.
  useEffect(() => reset(brandingForm.parse(branding), { keepDirtyValues: true }), [branding, reset]);

  const submit = form.handleSubmit(
    (values) =>
      save.mutate(Object.fromEntries(Object.entries(values).filter(([field]) => field in dirtyFields)), {
        onSuccess(saved) {
          reset(brandingForm.parse(saved));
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
      <CoverSection eventId={branding.eventId} form={form} />
      <Section title="Watermark">
        <WatermarkPreview branding={branding} control={control} />
        <PictureField branding={branding} kind="watermark" />
        {branding.watermark && <WatermarkControls control={control} />}
      </Section>
      <Section title="Banner and photo book">
        <View className="gap-3">
          <BannerPreview branding={branding} control={control} />
          <PictureField branding={branding} kind="banner" />
          <FormField
            control={control}
            name="bannerText"
            label="Banner text"
            hint="Left empty, it gives your name from Me."
          />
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
  if (branding.data) return <BrandingEditor branding={branding.data} eventName={eventName} />;
  return (
    <Screen title="Branding" subtitle={eventName}>
      <QueryState query={branding}>{() => null}</QueryState>
    </Screen>
  );
}
