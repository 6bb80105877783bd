import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Card, confirm, ListRow, Spinner, toast } from '@/components/ui';
import { useUnsafeCount } from '@/features/uploads';
import { signOut } from '@/services/session';
import { plural } from '@/utils/format';
import { useDeleteAccount } from '../hooks/use-account';

export function LeaveRows(): ReactElement {
  const unsent = useUnsafeCount();
  const deletion = useDeleteAccount();
  const waiting = `${plural(unsent, 'file')} on this device ${unsent === 1 ? 'is' : 'are'} not uploaded yet`;

  async function leave(): Promise<void> {
    const sure =
      unsent === 0 ||
      (await confirm({
        title: 'Sign out before uploads finish?',
        message: `${waiting}. Uploading stops until you sign in here again.`,
        confirmLabel: 'Sign out anyway',
        destructive: true,
      }));
    if (sure) await signOut();
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: 'Delete your account?',
      message: `Every event, photo, edit and subject is deleted for good, and guests' links stop working at once.${unsent ? ` ${waiting} and will be lost too.` : ''}`,
      confirmLabel: 'Delete everything',
      destructive: true,
    });
    if (sure) deletion.mutate(undefined, { onError: toast.error });
  }

  return (
    <Card className="gap-0 p-0">
      <ListRow label="Sign out" icon={LogOut} trailing={null} onPress={leave} />
      <ListRow
        label="Delete account"
        icon={Trash2}
        destructive
        disabled={deletion.isPending}
        trailing={deletion.isPending ? <Spinner /> : null}
        onPress={remove}
      />
    </Card>
  );
}
