import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactElement, useState } from 'react';
import { Card, Icon, ListRow, Sheet } from '@/components/ui';
import { QueueFiles, QueueOverview } from '@/features/uploads/components/queue-sheet';
import { useQueueSummary } from '@/features/uploads/hooks/use-queue-summary';
import { plural } from '@/utils/format';
import { useShooter } from '../stores/shooter-store';

/** What has become of this shooter's own files. It opens the queue. */
export function ShooterStatus({ eventId }: { eventId: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const safe = useShooter((state) => state.safe);
  const { waiting, live, failed, held, timeLeft } = useQueueSummary();
  const unsafe = waiting + failed;
  const label =
    unsafe > 0
      ? `${safe.toLocaleString('en')} of ${plural(safe + unsafe, 'file')} safe`
      : safe > 0
        ? `${plural(safe, 'file')} safe`
        : 'No shots yet';
  const facts = [
    failed > 0 && `${failed} failed`,
    live > 0 && `${live} live as previews`,
    held ?? (waiting > 0 && timeLeft),
  ];
  const icon = failed > 0 ? CloudAlert : waiting > 0 ? CloudUpload : CloudCheck;
  const tone = failed > 0 ? 'danger' : waiting > 0 ? 'warning' : safe > 0 ? 'success' : 'muted';
  return (
    <Card className="p-0">
      <ListRow
        label={label}
        hint={facts.filter(Boolean).join(' · ') || 'Nothing waits on this device'}
        trailing={<Icon as={icon} color={tone} size={26} />}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title="Upload queue">
        <QueueOverview />
        <QueueFiles eventId={eventId} />
      </Sheet>
    </Card>
  );
}
