import type { ReactElement } from 'react';
import { confirm, Switch, toast } from '@/components/ui';
import { useEvent, useUpdateEvent } from '@/features/events/hooks/use-events';
import { refreshSubjects } from '../hooks/use-subjects';

export function FaceMatchingSwitch({ eventId }: { eventId: string }): ReactElement | null {
  const event = useEvent(eventId).data;
  const update = useUpdateEvent(eventId);
  if (!event) return null;

  async function change(faceMatching: boolean): Promise<void> {
    const question = {
      title: 'Turn off face matching?',
      message: "This event's face data is erased, and Find Me stops working. Your photos and culling are not affected.",
      confirmLabel: 'Turn off and erase',
      destructive: true,
    };
    if (!faceMatching && !(await confirm(question))) return;
    update.mutate({ faceMatching }, { onError: toast.error, onSuccess: () => void refreshSubjects(eventId) });
  }

  return (
    <Switch
      label="Face matching"
      hint="Tell your guests that faces at this event are matched, and that they can ask you to erase theirs."
      value={event.faceMatching}
      disabled={update.isPending}
      onChange={change}
    />
  );
}
