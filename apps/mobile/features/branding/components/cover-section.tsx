import { DEFAULT_FOCAL_POINT, type BrandingForm, type Photo } from '@gallery/contract';
import ImageIcon from 'lucide-react-native/icons/image';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Field, Section, SegmentedControl, Slider, Text } from '@/components/ui';
import { CoverPicture } from '@/features/guest/components/cover-picture';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { useEventPhotos } from '@/features/photos/hooks/use-event-photos';
import { mediaUrl } from '@/services/api';
import { CoverPicker } from './cover-picker';

const ORDERS = [
  { value: 'newest', label: 'Newest first' },
  { value: 'oldest', label: 'Oldest first' },
] as const;
const LONG_EDGE = 240;
const RING = 28;
const DIRTY = { shouldDirty: true };

interface FocalPointProps {
  photo: Photo;
  x: number;
  y: number;
  onChange(x: number, y: number): void;
}

function FocalPoint({ photo, x, y, onChange }: FocalPointProps): ReactElement {
  const scale = LONG_EDGE / Math.max(photo.width, photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const share = (at: number, length: number): number => Math.min(1, Math.max(0, at / length));
  return (
    <View style={{ width, height }} className="overflow-hidden rounded-xl bg-card">
      <ServerPicture url={photo.thumbUrl} style={StyleSheet.absoluteFill} />
      <View
        className="absolute rounded-full border-2 border-white bg-black/30"
        style={{ width: RING, height: RING, left: x * width - RING / 2, top: y * height - RING / 2 }}
      />
      <View
        accessible
        role="img"
        aria-label="Focal point"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          onChange(share(nativeEvent.locationX, width), share(nativeEvent.locationY, height))
        }
      />
    </View>
  );
}

/** The same point, for a keyboard or a screen reader. */
function FocalSlider({
  label,
  share,
  onChange,
}: {
  label: string;
  share: number;
  onChange(share: number): void;
}): ReactElement {
  return (
    <View className="flex-1">
      <Slider
        label={label}
        min={0}
        max={100}
        value={Math.round(share * 100)}
        onChange={(percent) => onChange(percent / 100)}
        format={(percent) => `${percent}%`}
      />
    </View>
  );
}

export function CoverSection({ eventId, form }: { eventId: string; form: UseFormReturn<BrandingForm> }): ReactElement {
  const { control, setValue } = form;
  const [coverId, x, y, order] = useWatch({ control, name: ['coverPhotoId', 'coverX', 'coverY', 'photoOrder'] });
  const { photos } = useEventPhotos(eventId);
  const [choosing, setChoosing] = useState(false);
  const kept = useMemo(
    () => photos.filter((photo) => photo.cullState === 'kept' && photo.thumbUrl && !photo.hidden && !photo.deleted),
    [photos],
  );
  const cover = kept.find(({ id }) => id === coverId);

  function focus(across: number, down: number): void {
    setValue('coverX', across, DIRTY);
    setValue('coverY', down, DIRTY);
  }

  function choose({ id }: Photo): void {
    setValue('coverPhotoId', id, DIRTY);
    if (id !== coverId) focus(DEFAULT_FOCAL_POINT.coverX, DEFAULT_FOCAL_POINT.coverY);
    setChoosing(false);
  }

  return (
    <Section title="Cover">
      {cover ? (
        <View className="flex-row flex-wrap items-center justify-center gap-3">
          <FocalPoint photo={cover} x={x} y={y} onChange={focus} />
          <View className="grow basis-64 gap-2">
            <Text variant="caption">Tap the point that must stay in view. The gallery opens like this:</Text>
            <CoverPicture {...cover} uri={mediaUrl(cover.previewUrl ?? cover.thumbUrl!)} x={x} y={y} />
          </View>
          <View className="w-full flex-row gap-5">
            <FocalSlider label="From the left" share={x} onChange={(across) => focus(across, y)} />
            <FocalSlider label="From the top" share={y} onChange={(down) => focus(x, down)} />
          </View>
        </View>
      ) : (
        <Text variant="caption">Until you choose one, the gallery opens on an early photo of its main people.</Text>
      )}
      <Button
        variant="secondary"
        icon={ImageIcon}
        label={cover ? 'Change cover' : 'Choose cover'}
        onPress={() => setChoosing(true)}
      />
      <Field label="Order of photos" className="mt-1">
        <SegmentedControl
          label="Order of photos"
          options={ORDERS}
          value={order}
          onChange={(value) => setValue('photoOrder', value, DIRTY)}
        />
      </Field>
      {choosing && <CoverPicker photos={kept} onChoose={choose} onClose={() => setChoosing(false)} />}
    </Section>
  );
}
