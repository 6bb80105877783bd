import type { Subject } from '@gallery/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Button, Icon, Notice, Text } from '@/components/ui';
import { SubjectLinkSheet } from '@/features/subjects/components/subject-link-sheet';
import { useSubjectActions } from '@/features/subjects/hooks/use-subject-actions';
import { openBookOf } from '@/features/subjects/navigation';
import { describeCounts } from '@/features/subjects/subject-list';
import { FaceImage } from '@/features/subjects/components/face-image';
import { SamePerson } from '@/features/subjects/components/same-person';

/** On a smaller phone the three buttons share a row only without their icons. */
const ICONS_FROM = 360;

interface SubjectProfileProps {
  subject: Subject;
  /** When they were photographed. */
  span: string;
  onRename(): void;
  onExport(): void;
}

export function SubjectProfile({ subject, span, onRename, onExport }: SubjectProfileProps): ReactElement {
  const { id, eventId, name, hidden, hiddenWith, keptCount } = subject;
  const { setHidden } = useSubjectActions(eventId);
  const hasRoom = useWindowDimensions().width >= ICONS_FROM;
  const [isSharing, setSharing] = useState(false);
  return (
    <View className="gap-3">
      <View className="gap-3 md:flex-row md:items-center">
        <Pressable
          role="button"
          aria-label={name ? `Rename ${name}` : 'Add a name'}
          onPress={onRename}
          className="flex-row items-center gap-4 active:opacity-60 md:flex-1"
        >
          <FaceImage url={subject.coverUrl} size={72} />
          <View className="flex-1">
            <Text variant="strong">{describeCounts(subject)}</Text>
            <Text variant="caption">{span}</Text>
            <View className="mt-0.5 flex-row items-center gap-1.5">
              <Icon as={Pencil} size={14} />
              <Text variant="label">{name ? 'Rename' : 'Add a name'}</Text>
            </View>
          </View>
        </Pressable>
        <View className="flex-row flex-wrap gap-2">
          <Button
            className="grow px-2.5 md:px-4"
            label="Best photos"
            icon={hasRoom ? BookOpen : undefined}
            onPress={() => openBookOf(eventId, [id])}
          />
          <Button
            className="grow px-2.5 md:px-4"
            variant="secondary"
            label="Link"
            icon={hasRoom ? QrCode : undefined}
            disabled={hidden}
            onPress={() => setSharing(true)}
          />
          <Button
            className="grow px-2.5 md:px-4"
            variant="secondary"
            label="Export"
            icon={hasRoom ? Download : undefined}
            disabled={keptCount === 0}
            onPress={onExport}
          />
        </View>
      </View>
      {hidden && (
        <Notice
          icon={EyeOff}
          message={
            hiddenWith
              ? 'Hidden, because this is probably somebody whom you have hidden.'
              : 'Hidden: Find Me does not match this person, and they have no link.'
          }
          action={{ label: 'Show', onPress: () => setHidden([subject], false) }}
        />
      )}
      <SamePerson eventId={eventId} subjectId={id} />
      {isSharing && <SubjectLinkSheet open eventId={eventId} subject={subject} onClose={() => setSharing(false)} />}
    </View>
  );
}
