import type { ClientLink } from '@gallery/contract';
import { plural } from '@gallery/contract/plural';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, confirm, FormError, Notice, Section, Sheet, Text } from '@/components/ui';
import { LinkCard } from '@/components/ui/link-card';
import { useChangeClientLink } from '../hooks/use-client-links';
import { openPicks } from '../hooks/use-sent-picks';
import { EditClientLinkSheet } from './client-link-form';

export function describeProgress({ sentAt, pickCount, pickLimit, notes, endedSubjects }: ClientLink): string {
  const picks = pickLimit === null ? plural(pickCount, 'pick') : `${pickCount} of ${pickLimit}`;
  const state = endedSubjects > 0 ? 'Needs its subjects again' : sentAt ? 'Sent' : 'Choosing';
  return [state, picks, notes.length > 0 && plural(notes.length, 'note')].filter(Boolean).join(' · ');
}

export function ClientLinkSheet({ link, onClose }: { link: ClientLink; onClose(): void }): ReactElement {
  const change = useChangeClientLink(link);
  const [editing, setEditing] = useState(false);
  if (editing) return <EditClientLinkSheet link={link} onClose={() => setEditing(false)} />;

  async function revoke(): Promise<void> {
    const message = link.sentAt
      ? 'The link stops working at once. The book stays.'
      : 'The link stops working at once, and picks that have not been sent are lost.';
    if (await confirm({ title: 'Revoke this link?', message, confirmLabel: 'Revoke', destructive: true })) {
      change.mutate('revoke');
    }
  }

  function openBook(): void {
    onClose();
    openPicks(link);
  }

  const reach = link.clusterIds ? `the photos of ${plural(link.clusterIds.length, 'subject')}` : 'every kept photo';
  return (
    <Sheet open onClose={onClose} title={link.name}>
      <Text>{describeProgress(link)}</Text>
      {link.endedSubjects > 0 && (
        <Notice
          tone="warning"
          message="Somebody on this link was split, hidden or erased, so their photos are off it. The hearts are kept."
          action={{ label: 'Choose again', onPress: () => setEditing(true) }}
        />
      )}
      {(link.bookId || link.sentAt) && (
        <View className="flex-row gap-2">
          {link.bookId && <Button className="flex-1" icon={BookOpen} label="Open book" onPress={openBook} />}
          {link.sentAt && (
            <Button
              className="flex-1"
              variant="secondary"
              label="Reopen choice"
              loading={change.isPending}
              onPress={() => change.mutate('reopen')}
            />
          )}
        </View>
      )}
      {link.notes.length > 0 && (
        <Section title="Notes">
          <Card>
            {link.notes.map(({ photoId, fileName, picked, note }) => (
              <View key={photoId}>
                <Text selectable variant="caption">
                  {picked ? fileName : `${fileName} · not picked`}
                </Text>
                <Text selectable>{note}</Text>
              </View>
            ))}
          </Card>
        </Section>
      )}
      <Text variant="caption">Whoever has this link sees {reach}, with no password, even before you publish.</Text>
      <LinkCard url={link.url} name={link.name} instruction="Scan with your phone to pick your photos" />
      <FormError message={change.error?.message} />
      <View className="flex-row gap-2">
        <Button className="flex-1" variant="secondary" label="Change" onPress={() => setEditing(true)} />
        <Button className="flex-1" variant="danger" label="Revoke link" onPress={revoke} />
      </View>
    </Sheet>
  );
}
