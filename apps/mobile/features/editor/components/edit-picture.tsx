import { NEUTRAL_EDIT, type EditPreview } from '@gallery/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Badge, ErrorState, LoadingState, Spinner } from '@/components/ui';
import { usePreview } from '../hooks/use-preview';

const HOLD_MS = 120;
/** A thumb that drifts is still holding. */
const HOLD_DRIFT = 200;

interface EditPictureProps {
  photoId: string;
  preview: UseQueryResult<EditPreview>;
}

function Layer({ uri, label, hidden }: { uri: string; label: string; hidden: boolean }): ReactElement {
  return (
    <View aria-hidden={hidden} style={[StyleSheet.absoluteFill, { opacity: hidden ? 0 : 1, pointerEvents: 'none' }]}>
      <Image source={{ uri }} accessibilityLabel={label} contentFit="contain" cachePolicy="none" style={{ flex: 1 }} />
    </View>
  );
}

export function EditPicture({ photoId, preview }: EditPictureProps): ReactElement {
  const [held, setHeld] = useState(false);
  const [pinned, setPinned] = useState(false);
  const original = usePreview(photoId, NEUTRAL_EDIT, preview.data !== undefined).data;
  const showsOriginal = (held || pinned) && original !== undefined;
  // A pinned original would hide what a slider does.
  const [shown, setShown] = useState(preview.data);
  if (shown !== preview.data) {
    setShown(preview.data);
    setPinned(false);
  }

  if (preview.isError) return <ErrorState error={preview.error} onRetry={preview.refetch} />;
  if (!preview.data) return <LoadingState label="Opening the photo" />;

  const hold = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .maxDistance(HOLD_DRIFT)
    .runOnJS(true)
    .onStart(() => setHeld(true))
    .onFinalize(() => setHeld(false));

  return (
    <View className="flex-1">
      <GestureDetector gesture={hold}>
        <View collapsable={false} style={{ flex: 1 }}>
          <Layer uri={preview.data.image} label="The photo with these settings" hidden={showsOriginal} />
          {original && <Layer uri={original.image} label="The original photo" hidden={!showsOriginal} />}
        </View>
      </GestureDetector>
      <Pressable
        role="button"
        aria-pressed={pinned}
        onPress={() => setPinned(!pinned)}
        className="-mb-2 min-h-11 justify-center self-center active:opacity-60"
      >
        <Badge icon={Eye} label={showsOriginal ? 'Original' : 'Hold the photo to compare'} />
      </Pressable>
      {preview.isFetching && (
        <View className="absolute right-5 top-2 rounded-full bg-control p-1.5">
          <Spinner label="Updating the preview" />
        </View>
      )}
    </View>
  );
}
