import type { Photo } from '@gallery/contract';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button, cn, FormError, Sheet, Text } from '@/components/ui';
import { useEventTimeZone } from '@/features/events/hooks/use-event-time-zone';
import { useEventPhotos } from '@/features/photos';
import { ServerPicture } from '@/features/photos/components/server-picture';
import { describeTime } from '@/features/viewer/capture';
import { usePlacePhoto } from '@/features/viewer/hooks/use-photo-versions';
import { useHasLooked } from '@/hooks/use-has-looked';
import { useOnce } from '@/hooks/use-once';

const EXPORT_PICTURE = { width: '100%', height: 220 } as const;
const SHOT_PICTURE = { width: '100%', aspectRatio: 4 / 3 } as const;

function Question({ photo }: { photo: Photo }): ReactElement {
  const { byId } = useEventPhotos(photo.eventId);
  const timeZone = useEventTimeZone(photo.eventId);
  const place = usePlacePhoto(photo);
  const once = useOnce();
  const hasLooked = useHasLooked(photo.id);
  const answer = (shotId: string | null): void => void once(async () => place.mutate({ shotId }));
  const shots = photo.candidates.flatMap((id) => byId.get(id) ?? []).filter((shot) => !shot.mergedInto);
  return (
    <>
      <View className="gap-1.5">
        <ServerPicture url={photo.previewUrl ?? photo.thumbUrl} contentFit="contain" style={EXPORT_PICTURE} />
        <Text variant="caption" className="text-center">
          {photo.cameraFileName}
        </Text>
      </View>
      <Text variant="strong">
        {shots.length === 1 ? 'Was it made from this shot?' : 'Which shot was it made from?'}
      </Text>
      <View className={cn('-m-1 flex-row flex-wrap', place.isPending && 'opacity-40')}>
        {shots.map((shot) => (
          <View key={shot.id} className="w-1/2 p-1">
            <Pressable
              role="button"
              aria-label={`Made from ${shot.cameraFileName}`}
              disabled={!hasLooked}
              onPress={() => answer(shot.id)}
              className="grow overflow-hidden rounded-xl bg-card active:opacity-60 web:hover:bg-control"
            >
              <ServerPicture url={shot.thumbUrl} contentFit="contain" style={SHOT_PICTURE} />
              <View className="p-2.5">
                <Text variant="label" numberOfLines={1}>
                  {shot.cameraFileName}
                </Text>
                <Text variant="tiny" tone="muted">
                  {[
                    describeTime(shot.capturedAt, timeZone, false),
                    shot.camera,
                    shot.shown === 'finished' && 'Finished already',
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </View>
            </Pressable>
          </View>
        ))}
      </View>
      <FormError message={place.error?.message} />
      <Button
        variant="secondary"
        label="Keep as a photo of its own"
        disabled={!hasLooked}
        loading={place.isPending}
        onPress={() => answer(null)}
      />
    </>
  );
}

/** Asks about each finished file whose shot is in doubt, oldest first. */
export function FinishedReview({ photos, onClose }: { photos: readonly Photo[]; onClose: () => void }): ReactElement {
  const photo = photos.at(-1)!;
  return (
    <Sheet open title={`${photos.length.toLocaleString('en')} to check`} onClose={onClose}>
      <Question key={photo.id} photo={photo} />
    </Sheet>
  );
}
