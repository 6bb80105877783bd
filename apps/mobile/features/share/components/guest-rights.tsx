import type { EventPatch, GalleryEvent } from '@gallery/contract';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, confirm, Notice, Section, SegmentedControl, Switch, Text, toast } from '@/components/ui';
import { api, mediaUrl } from '@/services/api';

const REACH = [
  { value: 'all', label: 'Everything' },
  { value: 'own', label: 'Their own' },
  { value: 'link', label: 'Own link only' },
] as const;
const REACH_HINTS = {
  all: 'Anyone who gets in sees every kept photo.',
  own: 'Each guest finds their own photos by selfie. A photo of somebody can stand in for their selfie, so for children choose “Own link only”.',
  link: 'The gallery’s link shows nothing. Each subject gets a private link, on a card or from Subjects.',
};
const DOWNLOADS = [
  { value: 'off', label: 'Off' },
  { value: 'web', label: 'Web size' },
  { value: 'full', label: 'Full size' },
] as const;
const SHOW_EVERYTHING = {
  title: 'Show every photo?',
  message: 'Anyone who gets into the gallery will see all kept photos, of everyone.',
  confirmLabel: 'Show everything',
};

function PrintCards({ eventId: id }: { eventId: string }): ReactElement {
  const cards = useMutation({
    mutationFn: async () => Linking.openURL(mediaUrl((await api('POST /events/:id/cards', { params: { id } })).url)),
    onError: toast.error,
  });
  return (
    <Button
      variant="secondary"
      icon={Printer}
      label="Print cards"
      loading={cards.isPending}
      onPress={() => cards.mutate()}
    />
  );
}

interface GuestRightsProps {
  event: GalleryEvent;
  save(patch: EventPatch): void;
  disabled: boolean;
}

export function GuestRights({ event, save, disabled }: GuestRightsProps): ReactElement {
  async function changeReach(guestsSee: GalleryEvent['guestsSee']): Promise<void> {
    if (guestsSee === event.guestsSee) return;
    const widens = guestsSee === 'all' && event.galleryState === 'published';
    if (!widens || (await confirm(SHOW_EVERYTHING))) save({ guestsSee });
  }

  return (
    <>
      <Section title="Guests see">
        <SegmentedControl
          label="Guests see"
          options={REACH}
          value={event.guestsSee}
          onChange={changeReach}
          disabled={disabled}
        />
        <Text variant="caption">{REACH_HINTS[event.guestsSee]}</Text>
        {event.guestsSee !== 'all' && !event.faceMatching && (
          <Notice tone="warning" message="Face matching is off, so guests can see no photos. Switch it on below." />
        )}
        {event.guestsSee === 'link' && <PrintCards eventId={event.id} />}
        <Switch
          label="Finished photos only"
          hint="Those that came back from your editor."
          value={event.finishedOnly}
          onChange={(finishedOnly) => save({ finishedOnly })}
          disabled={disabled}
        />
      </Section>
      <Section title="Downloads">
        <SegmentedControl
          label="Downloads"
          options={DOWNLOADS}
          value={event.downloads}
          onChange={(downloads) => save({ downloads })}
          disabled={disabled}
        />
      </Section>
    </>
  );
}
