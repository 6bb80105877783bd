import type { ShooterKey } from '@gallery/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { Button, Card, confirm, ListRow, Section } from '@/components/ui';
import { useFtpServer, useRevokeKey, useShooterKeys } from '../hooks/use-shooter-keys';

export function KeyList({ eventId, onAdd }: { eventId: string; onAdd: () => void }): ReactElement {
  const keys = useShooterKeys(eventId).data?.filter(({ revokedAt }) => !revokedAt) ?? [];
  const hasFtp = Boolean(useFtpServer(eventId).data);
  const { mutate } = useRevokeKey(eventId);

  async function revoke({ id, name }: ShooterKey): Promise<void> {
    const message = 'Their photos stay. Shots that they have not sent yet will need a new key.';
    if (await confirm({ title: `Revoke the key for ${name}?`, message, confirmLabel: 'Revoke', destructive: true }))
      mutate(id);
  }

  return (
    <Section title="Shooters’ keys">
      <Card className="gap-0 p-0">
        {keys.map((key) => (
          <ListRow
            key={key.id}
            icon={KeyRound}
            label={key.name}
            hint={hasFtp ? `FTP user ${key.ftpUser}` : undefined}
            trailing={
              <Button
                variant="ghost"
                className="-mr-3"
                label="Revoke"
                aria-label={`Revoke ${key.name}`}
                onPress={() => revoke(key)}
              />
            }
          />
        ))}
        <ListRow icon={UserPlus} label="Add a second shooter" onPress={onAdd} />
      </Card>
    </Section>
  );
}
