import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Card, ListRow, QueryState, Section } from '@/components/ui';
import { useClientLinks } from '../hooks/use-client-links';
import { ClientLinkSheet, describeProgress } from './client-link-sheet';
import { NewClientLinkSheet } from './client-link-form';

export function ClientLinks({ eventId }: { eventId: string }): ReactElement {
  const links = useClientLinks(eventId);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = links.data?.find(({ id }) => id === openId);
  const close = (): void => setOpenId(null);
  return (
    <Section title="Clients">
      <Card className="gap-0 p-0">
        <QueryState query={links}>
          {(all) =>
            all.map((link) => (
              <ListRow
                key={link.id}
                icon={Heart}
                label={link.name}
                hint={describeProgress(link)}
                onPress={() => setOpenId(link.id)}
              />
            ))
          }
        </QueryState>
        <ListRow
          icon={Plus}
          label="New client link"
          hint="They pick photos, and you get a book"
          onPress={() => setOpenId('new')}
        />
      </Card>
      {openId === 'new' && <NewClientLinkSheet eventId={eventId} onCreated={setOpenId} onClose={close} />}
      {open && <ClientLinkSheet link={open} onClose={close} />}
    </Section>
  );
}
