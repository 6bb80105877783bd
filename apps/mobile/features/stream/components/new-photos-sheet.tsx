import { type EventPatch, type GalleryEvent, premiumSettingsIn } from '@gallery/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow, confirm, FormError, QueryState, Section, Sheet, Switch } from '@/components/ui';
import { describeEdit } from '@/features/editor/describe-edit';
import { usePresets } from '@/features/editor/hooks/use-presets';
import { useEvent, useUpdateEvent } from '@/features/events/hooks/use-events';
import { useEventPhotos } from '@/features/photos';
import { PremiumBadge } from '@/features/premium/components/premium-badge';
import { usePremium } from '@/features/premium/hooks/use-premium';
import { plural } from '@/utils/format';

interface NewPhotosSheetProps {
  eventId: string;
  open: boolean;
  onClose: () => void;
}

function Settings({ event, onLeave }: { event: GalleryEvent; onLeave: () => void }): ReactElement {
  const update = useUpdateEvent(event.id);
  const presets = usePresets();
  const { standing, isPremium, openPaywall } = usePremium();
  const { held } = useEventPhotos(event.id).counts;
  const { holdForReview, arrivalPresetId } = { ...event, ...(update.isPending && update.variables) };
  const save = (patch: EventPatch): void => update.mutate(patch);

  async function hold(on: boolean): Promise<void> {
    const question = {
      title: `Release ${plural(held, 'waiting photo')}?`,
      message: 'Guests get them now, and every kept photo from here on.',
      confirmLabel: 'Release and stop holding',
    };
    if (on || held === 0 || (await confirm(question))) save({ holdForReview: on });
  }

  return (
    <>
      <Switch
        label="Hold for review"
        hint="Photos are culled and sorted, and reach guests once you release them."
        value={holdForReview}
        onChange={hold}
      />
      <FormError message={update.error?.message} />
      <Section title="Apply to new photos">
        <QueryState query={presets}>
          {(list) => (
            <View role="radiogroup" aria-label="Apply to new photos" className="-mx-4">
              <ChoiceRow label="No preset" chosen={!arrivalPresetId} onPress={() => save({ arrivalPresetId: null })} />
              {list.map(({ id, name, params }) => {
                const [gated] = premiumSettingsIn(params);
                function choose(): void {
                  if (!gated || standing !== 'free') return save({ arrivalPresetId: id });
                  onLeave();
                  openPaywall(gated);
                }
                return (
                  <ChoiceRow
                    key={id}
                    label={name}
                    hint={describeEdit(params)}
                    chosen={id === arrivalPresetId}
                    badge={gated && !isPremium && <PremiumBadge />}
                    onPress={choose}
                  />
                );
              })}
            </View>
          )}
        </QueryState>
      </Section>
    </>
  );
}

/** What happens to a photo between culling and the guests. */
export function NewPhotosSheet({ eventId, open, onClose }: NewPhotosSheetProps): ReactElement {
  const event = useEvent(eventId);
  // Asked for ahead, or the sheet would grow and move its switch from under the finger.
  usePresets();
  return (
    <Sheet open={open} onClose={onClose} title="New photos">
      <QueryState query={event}>{(data) => <Settings event={data} onLeave={onClose} />}</QueryState>
    </Sheet>
  );
}
