import type { PhotoPatch } from '@gallery/contract';
import { colorVariables } from '@gallery/contract/palette';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { vars } from 'nativewind';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionMenu, Button, IconButton, Layer, type MenuAction, Sheet, Text, useToastsBelow } from '@/components/ui';
import { prefetchVerdict } from '@/features/culling/hooks/use-verdict';
import { useEventTimeZone } from '@/features/events/hooks/use-event-time-zone';
import { useEvent } from '@/features/events/hooks/use-events';
import { useExport } from '@/features/exports/hooks/use-export';
import { describeStanding } from '@/features/photos/describe';
import type { Tile } from '@/features/photos/feed/tiles';
import { useEventPhotos } from '@/features/photos/hooks/use-event-photos';
import { usePhotoActions } from '@/features/photos/hooks/use-photo-actions';
import { useIsWide } from '@/hooks/use-is-wide';
import { useShortcuts } from '@/hooks/use-shortcuts';
import { describeTime } from '../capture';
import { prefetchRecord } from '../hooks/use-photo-record';
import { useReviewQueue } from '../hooks/use-review-queue';
import { useViewedTiles } from '../hooks/use-viewed-tiles';
import { PhotoDetails } from './photo-details';
import { PhotoPager } from './photo-pager';
import { ViewerBar } from './viewer-bar';
import { ViewerPicture } from './viewer-picture';

const LABEL = 'Photo viewer';
const DARK = vars(colorVariables('dark'));
const BOTTOM_MARGIN = 16;
const HEADER_HEIGHT = 56;

interface TileViewerProps {
  eventId: string;
  tiles: readonly Tile[];
  firstId: string;
  /** A verdict that takes a photo out of the list goes on to the next, and the last one closes the viewer. */
  isQueue?: boolean;
  onClose: () => void;
}

export function TileViewer({
  eventId,
  tiles: listed,
  firstId,
  isQueue,
  onClose,
}: TileViewerProps): ReactElement | null {
  const { byId } = useEventPhotos(eventId);
  const tiles = useViewedTiles(listed, byId);
  const actions = usePhotoActions(eventId);
  const { exportPhotos, exportSheet } = useExport(eventId);
  const timeZone = useEventTimeZone(eventId);
  const isHolding = useEvent(eventId).data?.holdForReview;
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // Each verdict brings a toast, which on a phone would hide the name and the count throughout a review.
  useToastsBelow(isWide ? 0 : HEADER_HEIGHT);
  const [id, setId] = useState(firstId);
  const [showDetails, setShowDetails] = useState(isWide);

  // A RAW that joins its JPEG is shown as that photo; a local file that is removed leaves the newest on show.
  const shownId = byId.get(id)?.mergedInto ?? id;
  const index = Math.max(
    0,
    tiles.findIndex((tile) => tile.id === shownId),
  );
  const tile = tiles[index];
  const photo = tile?.photo ?? null;

  const [previous, next] = [tiles[index - 1]?.photo, tiles[index + 1]?.photo];
  useEffect(() => {
    for (const neighbour of [next, previous]) {
      if (!showDetails || !neighbour) continue;
      prefetchVerdict(neighbour);
      prefetchRecord(neighbour);
    }
  }, [showDetails, previous, next]);

  const review = useReviewQueue({ listed, ahead: tiles.slice(index), onNext: setId, onDone: onClose });

  function change(patch: PhotoPatch): void {
    if (!tile) return;
    if (isQueue) review.judge(tile.id);
    void actions.changeTiles([tile], patch);
  }
  const toggleDetails = (): void => setShowDetails(!showDetails);
  function edit(): void {
    if (!photo?.previewUrl || photo.deleted) return;
    onClose();
    router.push(`/event/${eventId}/edit/${photo.id}`);
  }

  useShortcuts(
    {
      k: () => change({ cullState: 'kept' }),
      x: () => change({ cullState: 'rejected' }),
      u: () => change({ cullState: 'pending' }),
      r: () => change({ released: true }),
      h: () => change({ hidden: !photo?.hidden }),
      delete: () => change({ deleted: true }),
      backspace: () => change({ deleted: true }),
      e: edit,
      i: toggleDetails,
      'mod+z': actions.undo,
    },
    LABEL,
  );
  if (!tile) return null;

  const menu: (MenuAction | false)[] = [
    photo?.hidden
      ? { label: 'Show to guests', icon: Eye, onPress: () => change({ hidden: false }) }
      : { label: 'Hide from guests', icon: EyeOff, onPress: () => change({ hidden: true }) },
    Boolean(photo?.userOverride) && {
      label: 'Let culling decide',
      icon: Undo2,
      onPress: () => change({ cullState: 'pending' }),
    },
    Boolean(isHolding && photo?.stage === 'released') && {
      label: 'Hold back for review',
      icon: Hourglass,
      onPress: () => change({ released: false }),
    },
    { label: 'Download', icon: Download, onPress: () => exportPhotos([tile.id]) },
    { label: 'Delete', icon: Trash2, destructive: true, onPress: () => change({ deleted: true }) },
  ];
  const details = <PhotoDetails tile={tile} onLeave={onClose} />;

  return (
    <Layer label={LABEL} onClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 flex-row bg-black" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        <View
          className="flex-1 gap-2"
          style={[DARK, { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, BOTTOM_MARGIN) }]}
        >
          <View className="min-h-14 flex-row items-center gap-2 px-2 pt-1">
            <IconButton label="Close" icon={X} color="white" onPress={onClose} />
            <View className="flex-1">
              <Text variant="strong" numberOfLines={1}>
                {tile.cameraFileName}
              </Text>
              <Text variant="caption" numberOfLines={1} className="tabular-nums">
                {`${(index + 1).toLocaleString('en')} of ${tiles.length.toLocaleString('en')} · ${describeTime(tile.capturedAt, timeZone, isWide)}`}
              </Text>
            </View>
            <IconButton label="Details" icon={Info} color="white" onPress={toggleDetails} />
            {photo && !photo.deleted && (
              <ActionMenu
                label="More actions"
                title={tile.cameraFileName}
                color="white"
                actions={menu.filter((action) => action !== false)}
              />
            )}
          </View>
          <PhotoPager
            dialog={LABEL}
            items={tiles}
            index={index}
            sizeOf={(item) => item.photo}
            onChange={(item) => setId(item.id)}
            renderItem={(item, zoomed) => <ViewerPicture tile={item} zoomed={zoomed} />}
          />
          {photo?.editError && !photo.deleted ? (
            <View className="max-w-full flex-row items-center self-center pl-5 pr-1">
              <Text role="alert" variant="label" tone="danger" className="shrink">
                {`Not retouched. ${photo.editError}`}
              </Text>
              <Button variant="ghost" label="Retry" onPress={edit} />
            </View>
          ) : null}
          <Text variant="caption" aria-live="polite" className="px-5 text-center">
            {describeStanding(tile)}
          </Text>
          <ViewerBar photo={photo} disabled={!review.hasLooked} onChange={change} onEdit={edit} />
        </View>
        {isWide && showDetails && (
          <View className="w-[340px] bg-sheet" style={{ paddingTop: insets.top }}>
            <ScrollView contentContainerClassName="p-5">{details}</ScrollView>
          </View>
        )}
      </View>
      <Sheet open={!isWide && showDetails} onClose={toggleDetails} title="Details">
        {details}
      </Sheet>
      {exportSheet}
    </Layer>
  );
}
