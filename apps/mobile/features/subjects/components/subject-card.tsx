import type { Subject } from '@gallery/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import { describeCounts } from '../subject-list';
import { FaceCard } from './face-card';

interface SubjectCardProps {
  subject: Subject;
  checked?: boolean;
  onPress(): void;
  onLongPress(): void;
}

function badgeOf({ hidden, hiddenWith, keptCount }: Subject): ReactElement | null {
  if (hidden) return <Badge label={hiddenWith ? 'Like a hidden person' : 'Hidden'} icon={EyeOff} />;
  return keptCount === 0 ? <Badge label="None kept" tone="warning" icon={TriangleAlert} /> : null;
}

export function SubjectCard({ subject, ...card }: SubjectCardProps): ReactElement {
  const counts = describeCounts(subject);
  return (
    <FaceCard
      label={`${subject.label}, ${counts}${subject.hidden ? ', hidden' : ''}`}
      url={subject.coverUrl}
      badge={badgeOf(subject)}
      {...card}
    >
      <View className="px-3 py-2.5">
        <Text variant="strong" numberOfLines={1}>
          {subject.label}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {counts}
        </Text>
      </View>
    </FaceCard>
  );
}
