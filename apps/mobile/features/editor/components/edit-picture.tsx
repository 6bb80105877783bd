import { NEUTRAL_EDIT, type EditPreview } from '@gallery/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Eye from 'lucide-react-native/icons/eye';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { Badge, ErrorState, LoadingState, Spinner } from '@/components/ui';
import { usePreview } from '../hooks/use-preview';
import { ActualPixels, type Spot } from './actual-pixels';

/** At 100% a hold must wait longer, to be told from a drag. */
const HOLD_MS = { fitted: 120, fullSize: 300 };
/** A thumb that drifts is still holding. */
const HOLD_DRIFT = 200;
const TOGGLE = 'min-h-11 justify-center active:opacity-60';

interface EditPictureProps {
  photoId: string;
  preview: UseQueryResult<EditPreview>;
  fullSize: boolean;
  onFullSize: (fullSize: boolean) => void;
  zoomOn: Spot;
}

function Layer({ uri, label, hidden }: { uri: string; label: string; hidden: boolean }): ReactElement {
  return (
    <View aria-hidden={hidden} style={[StyleSheet.absoluteFill, { opacity: hidden ? 0 : 1, pointerEvents: 'none' }]}>
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={false}
        style={{ flex: 1 }}
      />
    </View>
  );
}

export function EditPicture({ photoId, preview, fullSize, onFullSize, zoomOn }: EditPictureProps): ReactElement {
  const [held, setHeld] = useState(false);
  const [pinned, setPinned] = useState(false);
  const original = usePreview(photoId, NEUTRAL_EDIT, {
    fullSize,
    enabled: preview.isSuccess && !preview.isPlaceholderData,
  }).data;
  const showsOriginal = (held || pinned) && original !== undefined;
  // A pinned original would hide what a slider does.
  const [shown, setShown] = useState(preview.data);
  if (shown !== preview.data) {
    setShown(preview.data);
    setPinned(false);
  }

  // The smaller picture stays fitted until the full size has come.
  const [isEnlarged, setEnlarged] = useState(false);
  if (isEnlarged !== fullSize && !(fullSize && preview.isPlaceholderData)) setEnlarged(fullSize);

  if (preview.isError) return <ErrorState error={preview.error} onRetry={preview.refetch} />;
  if (!preview.data) return <LoadingState label="Opening the photo" />;

  const hold = Gesture.LongPress()
    .minDuration(fullSize ? HOLD_MS.fullSize : HOLD_MS.fitted)
    .maxDistance(HOLD_DRIFT)
    .runOnJS(true)
    .onStart(() => setHeld(true))
    .onFinalize(() => setHeld(false));

  return (
    <View className="flex-1">
      <ActualPixels size={isEnlarged ? preview.data : null} start={zoomOn} hold={hold}>
        <Layer uri={preview.data.image} label="The photo with these settings" hidden={showsOriginal} />
        {original && <Layer uri={original.image} label="The original photo" hidden={!showsOriginal} />}
      </ActualPixels>
      <View className="-mb-2 flex-row justify-center gap-3">
        <Pressable role="button" aria-pressed={pinned} onPress={() => setPinned(!pinned)} className={TOGGLE}>
          <Badge icon={Eye} label={showsOriginal ? 'Original' : 'Hold the photo to compare'} />
        </Pressable>
        <Pressable role="button" onPress={() => onFullSize(!fullSize)} className={TOGGLE}>
          <Badge icon={fullSize ? ZoomOut : ZoomIn} label={fullSize ? 'Fit' : '100%'} />
        </Pressable>
      </View>
      {preview.isFetching && (
        <View className="absolute right-5 top-2 rounded-full bg-control p-1.5">
          <Spinner label="Updating the preview" />
        </View>
      )}
    </View>
  );
}
