import type { Photo, SubjectDetails } from '@gallery/contract';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Split from 'lucide-react-native/icons/split';
import SquareUserRound from 'lucide-react-native/icons/square-user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { usePhotoActions } from '@/features/photos/hooks/use-photo-actions';
import type { Selection } from '@/features/photos/hooks/use-selection';
import { useSubjectActions } from '@/features/subjects/hooks/use-subject-actions';
import { ActionBar } from '@/features/photos/components/action-bar';

interface SubjectPhotoActionsProps {
  subject: SubjectDetails;
  selection: Selection<Photo>;
  onExport(photoIds: string[]): void;
}

export function SubjectPhotoActions({ subject, selection, onExport }: SubjectPhotoActionsProps): ReactElement {
  const { remove, split, setCover, busy } = useSubjectActions(subject.eventId);
  const { change } = usePhotoActions(subject.eventId);
  const ids = selection.items.map(({ id }) => id);
  const faces = subject.faces.filter(({ photoId }) => selection.ids?.has(photoId));
  const unkept = selection.items.filter(({ cullState }) => cullState !== 'kept').map(({ id }) => id);
  const none = busy || faces.length === 0;
  const thenEnd = (act: () => Promise<boolean>) => async (): Promise<void> => {
    if (await act()) selection.end();
  };
  return (
    <ActionBar
      label="Selected photos"
      actions={[
        { label: 'Not this person', icon: UserRoundX, disabled: none, onPress: thenEnd(() => remove(subject, faces)) },
        {
          label: 'Split off',
          icon: Split,
          disabled: none || ids.length === subject.photoIds.length,
          onPress: thenEnd(() => split(subject, ids)),
        },
        unkept.length > 0
          ? { label: 'Keep', icon: Check, onPress: thenEnd(() => change(unkept, { cullState: 'kept' })) }
          : {
              label: 'Use as cover',
              icon: SquareUserRound,
              disabled: none || faces.length > 1 || !faces[0]?.box,
              onPress: thenEnd(() => setCover(subject, ids[0]!)),
            },
        { label: 'Export', icon: Download, disabled: ids.length === 0, onPress: () => onExport(ids) },
      ]}
    />
  );
}
