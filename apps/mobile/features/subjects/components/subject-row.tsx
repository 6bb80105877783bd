import type { Subject } from '@gallery/contract';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui';
import { describeCounts } from '../subject-list';
import { FaceImage } from './face-image';

interface SubjectRowProps {
  subject: Subject;
  note?: string;
  onPress(): void;
}

export function SubjectRow({ subject, note, onPress }: SubjectRowProps): ReactElement {
  const facts = [describeCounts(subject), subject.hidden && 'Hidden', note].filter(Boolean).join(' · ');
  return (
    <Pressable
      role="button"
      aria-label={`${subject.label}, ${facts}`}
      onPress={onPress}
      className="grow flex-row items-center gap-3 rounded-xl px-4 py-2 active:bg-control web:hover:bg-control"
    >
      <FaceImage url={subject.coverUrl} size={48} />
      <View className="flex-1">
        <Text numberOfLines={1}>{subject.label}</Text>
        <Text variant="caption" numberOfLines={1}>
          {facts}
        </Text>
      </View>
    </Pressable>
  );
}
