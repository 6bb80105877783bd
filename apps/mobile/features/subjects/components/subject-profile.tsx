import type { Subject } from '@gallery/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button, Icon, Notice, Text } from '@/components/ui';
import { SubjectLinkSheet } from '@/features/share/components/subject-link-sheet';
import { useSubjectActions } from '../hooks/use-subject-actions';
import { openBook } from '../navigation';
import { FaceImage } from './face-image';
import { SamePerson } from './same-person';

interface SubjectProfileProps {
  subject: Subject;
  /** When they were photographed. */
  span: string;
  onRename(): void;
  onExport(): void;
}

export function SubjectProfile({ subject, span, onRename, onExport }: SubjectProfileProps): ReactElement {
  const { id, eventId, name, hidden, keptCount } = subject;
  const { setHidden } = useSubjectActions(eventId);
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
            <View className="flex-row items-center gap-2">
              <Text variant="strong" numberOfLines={2} className="shrink text-lg">
                {name ?? 'Add a name'}
              </Text>
              <Icon as={Pencil} color="muted" size={16} />
            </View>
            <Text variant="caption">{span}</Text>
          </View>
        </Pressable>
        <View className="flex-row flex-wrap gap-2">
          <Button
            className="grow px-2.5 md:px-4"
            label="Best photos"
            icon={BookOpen}
            onPress={() => openBook(eventId, [id])}
          />
          <Button
            className="grow px-2.5 md:px-4"
            variant="secondary"
            label="Link"
            icon={QrCode}
            disabled={hidden}
            onPress={() => setSharing(true)}
          />
          <Button
            className="grow px-2.5 md:px-4"
            variant="secondary"
            label="Export"
            icon={Download}
            disabled={keptCount === 0}
            onPress={onExport}
          />
        </View>
      </View>
      {hidden && (
        <Notice
          icon={EyeOff}
          message="Hidden: Find Me does not match this person, and they have no link."
          action={{ label: 'Show', onPress: () => setHidden([subject], false) }}
        />
      )}
      <SamePerson eventId={eventId} subjectId={id} />
      {isSharing && <SubjectLinkSheet open eventId={eventId} subject={subject} onClose={() => setSharing(false)} />}
    </View>
  );
}
