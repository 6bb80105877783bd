import type { Photo } from '@gallery/contract';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, IconButton, Layer, Text } from '@/components/ui';
import { PhotoGrid } from '@/features/photos/components/photo-grid';

const TITLE = 'Choose a cover';

interface CoverPickerProps {
  photos: readonly Photo[];
  onChoose(photo: Photo): void;
  onClose(): void;
}

export function CoverPicker({ photos, onChoose, onClose }: CoverPickerProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Layer label={TITLE} onClose={onClose}>
      <View className="flex-1 bg-canvas" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center justify-between py-2 pl-5 pr-2">
          <Text variant="heading">{TITLE}</Text>
          <IconButton label="Close" icon={X} onPress={onClose} />
        </View>
        <PhotoGrid
          photos={photos}
          onOpen={onChoose}
          empty={<EmptyState icon={Images} title="No kept photos yet" message="Come back once some have arrived." />}
        />
      </View>
    </Layer>
  );
}
