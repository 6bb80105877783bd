import {
  DEFAULT_BOOK_TEXT,
  standardBannerText,
  watermarkBox,
  type Branding,
  type BrandingForm,
} from '@gallery/contract';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { eventKeys } from '@/features/events/hooks/use-events';
import { GalleryBanner } from '@/features/guest/components/gallery-banner';
import { useMe } from '@/features/me/hooks/use-me';
import { usePremium } from '@/features/premium/hooks/use-premium';
import { api, mediaUrl } from '@/services/api';

const PHOTO_SHAPE = 3 / 2;
const SAMPLE_CANDIDATES = 20;

interface PreviewProps {
  branding: Branding;
  control: Control<BrandingForm>;
}

function useSamplePhoto(id: string): string | null | undefined {
  return useQuery({
    queryKey: [...eventKeys.root(id), 'sample-photo'],
    async queryFn() {
      const { photos } = await api('GET /events/:id/photos/newest', {
        params: { id },
        query: { limit: SAMPLE_CANDIDATES },
      });
      const kept = photos.filter((photo) => photo.cullState === 'kept' && !photo.deleted);
      return (kept.find((photo) => photo.width > photo.height) ?? kept[0])?.previewUrl ?? null;
    },
  }).data;
}

/** Placed by the same function that the server burns it in with. */
export function WatermarkPreview({ branding, control }: PreviewProps): ReactElement {
  const [position, opacity] = useWatch({ control, name: ['watermarkPos', 'watermarkOpacity'] });
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const photoUrl = useSamplePhoto(branding.eventId);
  const { watermark } = branding;
  return (
    <View
      accessible
      role="img"
      aria-label="Preview of the watermark"
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      className="w-full max-w-md items-center justify-center self-center overflow-hidden rounded-xl bg-faint"
      style={{ aspectRatio: PHOTO_SHAPE }}
    >
      <Icon as={ImageIcon} color="line" size={56} strokeWidth={1.1} />
      {photoUrl ? <Image source={mediaUrl(photoUrl)} accessibilityLabel="" style={StyleSheet.absoluteFill} /> : null}
      {watermark && (
        <Image
          source={mediaUrl(watermark.url)}
          accessibilityLabel="Watermark"
          contentFit="fill"
          style={{ position: 'absolute', opacity: opacity / 100, ...watermarkBox(frame, watermark, position) }}
        />
      )}
    </View>
  );
}

export function BannerPreview({ branding, control }: PreviewProps): ReactElement {
  const [text, link, bookText, bookUrl] = useWatch({
    control,
    name: ['bannerText', 'bannerLink', 'bookCtaText', 'bookCtaUrl'],
  });
  const { isPremium } = usePremium();
  const photographer = useMe().data?.displayName ?? '';
  return (
    <View testID="banner-preview" className="w-full max-w-md self-center">
      <GalleryBanner
        banner={{
          text: text.trim() || standardBannerText(photographer),
          link,
          image: isPremium ? branding.banner : null,
        }}
        book={bookUrl.trim() ? { text: bookText.trim() || DEFAULT_BOOK_TEXT, url: bookUrl } : null}
        resolve={mediaUrl}
      />
    </View>
  );
}
