import Aperture from 'lucide-react-native/icons/aperture';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Camera from 'lucide-react-native/icons/camera';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Button, Chip, ChipRow, IconButton, Input } from '@/components/ui';
import { useEvent } from '@/features/events/hooks/use-events';
import type { Tile } from '@/features/photos/feed/tiles';
import { resizeTiles, TILE_WIDTHS, useTileSize } from '@/features/photos/stores/tile-size';
import { useIsDesk, useIsWide } from '@/hooks/use-is-wide';
import type { StreamFilter } from '../hooks/use-stream-filter';
import { camerasOf, shootersOf } from '../sources';
import { PersonChip } from './person-chip';
import { SourceChip } from './source-chip';

function TileSize(): ReactElement {
  const step = useTileSize((size) => size.step);
  return (
    <>
      <IconButton label="Smaller tiles" icon={ZoomOut} disabled={step === 0} onPress={() => resizeTiles(-1)} />
      <IconButton label="Larger tiles" icon={ZoomIn} disabled={!TILE_WIDTHS[step + 1]} onPress={() => resizeTiles(1)} />
    </>
  );
}

interface FindToolsProps {
  eventId: string;
  view: StreamFilter;
  all: readonly Tile[];
}

/** Narrows and orders whichever filter is chosen. */
export function FindTools({ eventId, view, all }: FindToolsProps): ReactElement {
  const [isWide, isDesk] = [useIsWide(), useIsDesk()];
  const hasPeople = useEvent(eventId).data?.faceMatching;
  const [cameras, shooters] = useMemo(() => [camerasOf(all), shootersOf(all)], [all]);
  const order = {
    label: view.oldestFirst ? 'Oldest first' : 'Newest first',
    icon: ArrowUpDown,
    onPress: () => view.set({ order: view.oldestFirst ? undefined : 'oldest' }),
  };
  const name = (
    <Input
      className={isDesk ? 'w-52' : isWide ? 'w-28' : undefined}
      label="Search by file name"
      hideLabel
      placeholder={isWide && !isDesk ? 'File name' : 'Search by file name'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      value={view.name}
      onChangeText={view.setName}
    />
  );
  const chips = (
    <>
      {(hasPeople || view.person) && (
        <PersonChip eventId={eventId} value={view.person} onChange={(person) => view.set({ person })} />
      )}
      <SourceChip
        label="Shot by"
        icon={Aperture}
        sources={shooters}
        value={view.shooter}
        onChange={(shooter) => view.set({ shooter })}
      />
      <SourceChip
        label="Camera"
        icon={Camera}
        sources={cameras}
        value={view.camera}
        onChange={(camera) => view.set({ camera })}
      />
    </>
  );

  if (!isWide) {
    return (
      <View className="gap-0.5">
        {name}
        <ChipRow>
          {chips}
          <Chip {...order} />
        </ChipRow>
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      {name}
      {chips}
      <View className="-mr-2.5 ml-auto flex-row items-center">
        <Button variant="ghost" {...order} />
        <TileSize />
      </View>
    </View>
  );
}
