import type { Photo } from '@gallery/contract';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { confirmDiscard, IconButton } from '@/components/ui';
import type { EditedPhoto } from '../hooks/use-edits';
import { useNeighbours } from '../hooks/use-neighbours';

interface PhotoStepperProps {
  photo: EditedPhoto;
  isChanged: boolean;
  children: ReactNode;
}

export function PhotoStepper({ photo, isChanged, children }: PhotoStepperProps): ReactElement {
  const { previous, next } = useNeighbours(photo);
  async function open(other: Photo | undefined): Promise<void> {
    if (other && (!isChanged || (await confirmDiscard()))) router.setParams({ photoId: other.id });
  }
  return (
    <View className="flex-row items-center gap-2">
      <IconButton label="Previous photo" icon={ChevronLeft} disabled={!previous} onPress={() => void open(previous)} />
      <View className="flex-1">{children}</View>
      <IconButton label="Next photo" icon={ChevronRight} disabled={!next} onPress={() => void open(next)} />
    </View>
  );
}
