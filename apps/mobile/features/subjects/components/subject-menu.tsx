import type { Subject, SubjectDetails } from '@gallery/contract';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { goBack } from '@/components/layout';
import { ActionMenu, confirm } from '@/components/ui';
import { useSubjectActions } from '../hooks/use-subject-actions';
import { useMergeSuggestions } from '../hooks/use-subjects';
import { openBookOf } from '../navigation';
import { joinLabels } from '../subject-list';
import { IsThisSheet } from './is-this-sheet';
import { SubjectPicker } from './subject-picker';

export function SubjectMenu({ subject, onRename }: { subject: SubjectDetails; onRename(): void }): ReactElement {
  const { id, eventId, label, hidden, photoIds, lastMerged } = subject;
  const { merge, undoMerge, setCover, setHidden, erase } = useSubjectActions(eventId);
  const likelyIds = useMergeSuggestions(eventId, id).data?.flatMap(({ clusterIds }) => clusterIds);
  const [sheet, setSheet] = useState<'merge' | 'together' | 'missed' | null>(null);
  const close = (): void => setSheet(null);
  const own = useMemo(() => new Set(photoIds), [photoIds]);
  const sharesAPhoto = (other: Subject): boolean => other.photoIds.some((photoId) => own.has(photoId));
  const undo = {
    label: 'Undo merge',
    hint: `Separate ${joinLabels(lastMerged)} again`,
    icon: Undo2,
    async onPress(): Promise<void> {
      const message = 'Each gets back their name, photos and link. A link that was made since the merge stops working.';
      if (await confirm({ title: `${undo.hint}?`, message, confirmLabel: 'Undo merge' })) await undoMerge(subject);
    },
  };
  return (
    <>
      <ActionMenu
        label={`More for ${label}`}
        title={label}
        actions={[
          { label: 'Rename', icon: Pencil, onPress: onRename },
          { label: 'Photos together with…', icon: Users, onPress: () => setSheet('together') },
          {
            label: 'Add missed photos',
            hint: `Is this ${label}?`,
            icon: UserRoundSearch,
            onPress: () => setSheet('missed'),
          },
          {
            label: 'Merge with…',
            hint: 'When the same person is listed twice',
            icon: GitMerge,
            onPress: () => setSheet('merge'),
          },
          ...(lastMerged.length > 0 ? [undo] : []),
          {
            label: 'Use the best face as cover',
            hint: 'To choose another, select a kept photo',
            icon: Sparkles,
            onPress: () => setCover(subject, null),
          },
          {
            label: hidden ? 'Show again' : 'Hide',
            icon: hidden ? Eye : EyeOff,
            onPress: () => setHidden([subject], !hidden),
          },
          {
            label: 'Erase face data',
            icon: Trash,
            destructive: true,
            onPress: async () => (await erase(subject)) && goBack(),
          },
        ]}
      />
      {sheet === 'missed' && <IsThisSheet subjects={[subject]} onClose={close} />}
      {sheet === 'merge' && (
        <SubjectPicker
          eventId={eventId}
          title={`Who is also ${label}?`}
          // Two faces in one photo are never one person.
          offers={(other) => other.id !== id && !sharesAPhoto(other)}
          likelyIds={likelyIds}
          onPick={(other) => merge([subject, other])}
          onClose={close}
        />
      )}
      {sheet === 'together' && (
        <SubjectPicker
          eventId={eventId}
          title={`Photographed with ${label}`}
          offers={(other) => other.id !== id && sharesAPhoto(other)}
          onPick={(other) => openBookOf(eventId, [id, other.id])}
          onClose={close}
        />
      )}
    </>
  );
}
