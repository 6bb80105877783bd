import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { Button, confirm, FormError, Notice, QueryState, Sheet, Text } from '@/components/ui';
import { useEvent } from '@/features/events/hooks/use-events';
import { useChangeSubjectLink, useSubjectLink } from '../hooks/use-subject-link';
import { LinkCard } from '@/components/ui/link-card';

interface SubjectLinkProps {
  eventId: string;
  subject: { id: string; label: string };
}

function SubjectLink({ eventId, subject }: SubjectLinkProps): ReactElement {
  const { data: event } = useEvent(eventId);
  const link = useSubjectLink(eventId, subject.id);
  const change = useChangeSubjectLink(eventId, subject.id);

  async function revoke(): Promise<void> {
    const message = 'The link and its QR code stop working at once. You can make a new one afterwards.';
    if (await confirm({ title: 'Revoke this link?', message, confirmLabel: 'Revoke', destructive: true })) {
      change.mutate('DELETE');
    }
  }

  return (
    <>
      <Text tone="muted">
        It shows this person&apos;s kept photos and nothing else of the event.
        {event?.hasPassword && " It asks for the gallery's password."}
      </Text>
      {event?.galleryState === 'draft' && (
        <Notice tone="warning" message="The gallery is a draft. This link works once you publish it in Share." />
      )}
      <QueryState query={link}>
        {({ url }) =>
          url ? (
            <>
              <LinkCard url={url} name={subject.label} />
              <Button variant="danger" label="Revoke link" loading={change.isPending} onPress={revoke} />
            </>
          ) : (
            <Button icon={Link} label="Create link" loading={change.isPending} onPress={() => change.mutate('PUT')} />
          )
        }
      </QueryState>
      <FormError message={change.error?.message} />
    </>
  );
}

export function SubjectLinkSheet({
  open,
  onClose,
  ...props
}: SubjectLinkProps & { open: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet open={open} onClose={onClose} title={`Private link for ${props.subject.label}`}>
      <SubjectLink {...props} />
    </Sheet>
  );
}
