import type { GalleryEvent, Preset } from '@gallery/contract';
import type { ReactElement } from 'react';
import { Button, Card, Switch, toast } from '@/components/ui';
import { useUpdateEvent } from '@/features/events/hooks/use-events';

interface ArrivalPresetProps {
  event: GalleryEvent;
  presets: Preset[];
  /** Undefined for custom settings. */
  chosen: Preset | undefined;
}

export function ArrivalPreset({ event, presets, chosen }: ArrivalPresetProps): ReactElement {
  const update = useUpdateEvent(event.id);
  const applied = presets.find(({ id }) => id === event.arrivalPresetId);
  const apply = (preset?: Preset): void =>
    update.mutate({ arrivalPresetId: preset?.id ?? null }, { onError: (error) => toast.error(error) });
  const offer = chosen
    ? `Gives each new photo “${chosen.name}” before guests see it.`
    : 'Save your settings as a preset first.';
  return (
    <Card>
      <Switch
        label="Apply to new photos"
        hint={applied ? `Each new photo gets “${applied.name}” before guests see it.` : offer}
        value={Boolean(applied)}
        disabled={update.isPending || (!applied && !chosen)}
        onChange={(isOn) => apply(isOn ? chosen : undefined)}
      />
      {applied && chosen && chosen !== applied && (
        <Button
          variant="secondary"
          label={`Use “${chosen.name}” for new photos`}
          loading={update.isPending}
          onPress={() => apply(chosen)}
        />
      )}
    </Card>
  );
}
