import type { EventPatch, GalleryEvent } from '@gallery/contract';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Card, confirm, ListRow, QueryState, Section, SegmentedControl, Text, toast } from '@/components/ui';
import { useEvent, useEventId, useUpdateEvent } from '@/features/events/hooks/use-events';
import { SubjectsPreview } from '@/features/subjects/components/subjects-preview';
import { useNewLink } from '../hooks/use-new-link';
import { LinkCard } from '@/components/ui/link-card';
import { ClientLinks } from './client-links';
import { GuestRights } from './guest-rights';
import { PasswordSheet } from './password-sheet';

const COLUMN = 'min-w-0 shrink grow basis-96 gap-5';
const STATES = [
  { value: 'draft', label: 'Draft' },
  { value: 'published', label: 'Published' },
] as const;
const PRIVACY = [
  { value: 'link', label: 'Private link' },
  { value: 'password', label: 'Password' },
] as const;

const QUESTIONS = {
  unpublish: {
    title: 'Unpublish the gallery?',
    message: 'Guests lose access at once, also through private links, until you publish it again.',
    confirmLabel: 'Unpublish',
  },
  removePassword: {
    title: 'Remove the password?',
    message: 'Anyone with the link or the QR code will get in.',
    confirmLabel: 'Remove',
  },
  newLink: {
    title: 'Make a new link?',
    message:
      'The current link and every printed QR code of it stop working at once. Subjects’ and clients’ own links keep working: revoke those one by one.',
    confirmLabel: 'Make new link',
  },
};
const ask = (question: keyof typeof QUESTIONS): Promise<boolean> =>
  confirm({ ...QUESTIONS[question], destructive: true });

function describeState({ galleryState, holdForReview, finishedOnly }: GalleryEvent): string {
  if (galleryState === 'draft')
    return 'Guests cannot open it. You can print the QR code now: it works once you publish.';
  const steps = [finishedOnly && 'finished', holdForReview && 'released'].filter(Boolean).join(' and ');
  return `Guests can open it, and new photos reach them ${steps ? `once they are ${steps}` : 'as they arrive'}.`;
}

function ShareSettings({ event }: { event: GalleryEvent }): ReactElement {
  const update = useUpdateEvent(event.id);
  const newLink = useNewLink(event.id);
  const [settingPassword, setSettingPassword] = useState(false);
  const save = (patch: EventPatch): void => update.mutate(patch, { onError: toast.error });

  async function changeState(galleryState: GalleryEvent['galleryState']): Promise<void> {
    if (galleryState === event.galleryState) return;
    if (galleryState === 'published' || (await ask('unpublish'))) save({ galleryState });
  }

  async function changePrivacy(privacy: 'link' | 'password'): Promise<void> {
    if (privacy === 'password') setSettingPassword(true);
    else if (event.hasPassword && (await ask('removePassword'))) save({ password: null });
  }

  async function replaceLink(): Promise<void> {
    if (!(await ask('newLink'))) return;
    newLink.mutate(undefined, { onSuccess: () => toast.success('The old link has ended'), onError: toast.error });
  }

  return (
    <View className="max-w-6xl flex-row flex-wrap gap-x-8 gap-y-5">
      <View className={COLUMN}>
        <Section title="Gallery">
          <SegmentedControl
            label="Gallery"
            options={STATES}
            value={event.galleryState}
            onChange={changeState}
            disabled={update.isPending}
          />
          <Text variant="caption">{describeState(event)}</Text>
        </Section>
        <Section title="Link">
          <LinkCard url={event.shareUrl} name={event.name} />
          <Card className="gap-0 p-0">
            <ListRow
              icon={Eye}
              label="View as a guest"
              disabled={event.galleryState === 'draft'}
              onPress={() => router.push(`/g/${event.shareSlug}`)}
            />
            {event.hasPassword && (
              <ListRow icon={KeyRound} label="Change password" onPress={() => setSettingPassword(true)} />
            )}
            <ListRow
              icon={RefreshCw}
              label="New link"
              hint="Ends the current one"
              disabled={newLink.isPending}
              onPress={replaceLink}
            />
          </Card>
        </Section>
        <Section title="Privacy">
          <SegmentedControl
            label="Privacy"
            options={PRIVACY}
            value={event.hasPassword ? 'password' : 'link'}
            onChange={changePrivacy}
            disabled={update.isPending}
          />
          <Text variant="caption">
            {event.hasPassword
              ? 'Guests need the link and the password.'
              : 'Anyone with the link gets in. It cannot be guessed.'}
          </Text>
        </Section>
      </View>
      <View className={COLUMN}>
        <GuestRights event={event} save={save} disabled={update.isPending} />
        <ClientLinks eventId={event.id} />
        <SubjectsPreview eventId={event.id} />
      </View>
      {settingPassword && <PasswordSheet event={event} onClose={() => setSettingPassword(false)} />}
    </View>
  );
}

export function ShareScreen(): ReactElement {
  const event = useEvent(useEventId());
  return (
    <Screen wide title="Share" subtitle={event.data?.name}>
      <QueryState query={event}>{(data) => <ShareSettings event={data} />}</QueryState>
    </Screen>
  );
}
