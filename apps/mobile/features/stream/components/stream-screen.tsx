import type { PhotoPatch } from '@gallery/contract';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { LoadingState } from '@/components/ui';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import type { TilePress } from '@/features/photos/components/photo-tile';
import { selectModeHeader } from '@/features/photos/components/select-mode';
import { TileGrid, type TileGridHandle } from '@/features/photos/components/tile-grid';
import type { Tile } from '@/features/photos/feed/tiles';
import { usePhotoActions } from '@/features/photos/hooks/use-photo-actions';
import { useSelection } from '@/features/photos/hooks/use-selection';
import { TetherPill } from '@/features/tether';
import { DropZone } from '@/features/uploads/components/drop-zone';
import { ImportSheet } from '@/features/uploads/components/import-sheet';
import { TileViewer } from '@/features/viewer/components/tile-viewer';
import { useIsDesk, useIsWide } from '@/hooks/use-is-wide';
import { FILTERS } from '../filters';
import { useHeldView } from '../hooks/use-held-view';
import { useStreamFilter } from '../hooks/use-stream-filter';
import { useStreamTiles } from '../hooks/use-stream-tiles';
import { ClocksSheet } from './clocks-sheet';
import { EventActions } from './event-actions';
import { BrowsingActions, type StreamSheet } from './header-actions';
import { NewPhotosSheet } from './new-photos-sheet';
import { NewShotsPill } from './new-shots-pill';
import { SafetyStatus } from './safety-status';
import { SelectionActions } from './selection-actions';
import { ShortcutsSheet } from './shortcuts-sheet';
import { StreamControls } from './stream-controls';
import { StreamEmpty } from './stream-empty';
import { StreamNotices } from './stream-notices';
import { StreamShortcuts } from './stream-shortcuts';

export function StreamScreen(): ReactElement {
  const eventId = useEventId();
  const name = useEvent(eventId).data?.name ?? 'Event';
  const view = useStreamFilter();
  const stream = useStreamTiles(eventId, view);
  const { feed, tiles, tally, isPartial } = stream;
  const { shown, newCount, setHeld } = useHeldView(tiles, view.key);
  const selection = useSelection(shown, view.key);
  const actions = usePhotoActions(eventId);
  const grid = useRef<TileGridHandle>(null);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<StreamSheet | null>(null);
  const [isWide, isDesk] = [useIsWide(), useIsDesk()];
  // The stream stays mounted beneath an event's other screens, and must leave them their keys.
  const isInFront = useIsFocused();
  const selecting = selection.ids !== undefined;

  const closeSheet = (): void => setSheet(null);
  const startImport = (): void => setSheet('import');
  const changeSelected = (patch: PhotoPatch): Promise<boolean> => actions.changeTiles(selection.items, patch);

  /** Does not wait for a slow link. A selection is given back if the change is not made. */
  async function changeAndEnd(patch: PhotoPatch): Promise<void> {
    selection.end();
    if (!(await changeSelected(patch))) selection.set(selection.items);
  }

  function onPress(tile: Tile, press: TilePress): void {
    if (press === 'range') selection.extendTo(tile);
    else if (selecting || press === 'toggle') selection.toggle(tile);
    else setViewedId(tile.id);
  }

  const status = (
    <View className={isDesk ? 'mx-3 w-[380px] flex-row gap-2' : 'mb-0.5 flex-row gap-2'}>
      <TetherPill eventId={eventId} />
      <SafetyStatus eventId={eventId} tally={tally} known={feed.status === 'ready'} />
    </View>
  );
  const selectHeader = selectModeHeader(selection, shown, !isPartial);

  return (
    <Screen
      wide
      scroll={false}
      title={name}
      {...selectHeader}
      actions={
        <>
          {isDesk && status}
          {selectHeader.actions ?? (
            <BrowsingActions
              eventId={eventId}
              title={name}
              canSelect={shown.length > 0}
              onSelect={() => selection.set([])}
              onOpen={setSheet}
            />
          )}
        </>
      }
      controls={<StreamControls eventId={eventId} view={view} stream={stream} status={!isDesk && status} />}
    >
      <StreamNotices eventId={eventId} view={view} stream={stream} onImport={startImport} />
      <View className="flex-1">
        <TileGrid
          ref={grid}
          listName={view.key}
          tiles={shown}
          selected={selection.ids}
          dimRejects={view.filter !== 'rejected' && view.filter !== 'close'}
          onPress={onPress}
          onScrolledAway={setHeld}
          footer={isPartial && feed.status !== 'error' ? <LoadingState /> : null}
          empty={<StreamEmpty eventId={eventId} view={view} stream={stream} onImport={startImport} />}
        />
        <NewShotsPill count={newCount} onPress={() => grid.current?.scrollToTop()} />
        <DropZone eventId={eventId} />
      </View>
      {selecting ? (
        <SelectionActions
          eventId={eventId}
          tiles={selection.items}
          deleted={view.filter === 'deleted'}
          onChange={(patch) => void changeAndEnd(patch)}
        />
      ) : (
        !isWide && <EventActions eventId={eventId} />
      )}

      {viewedId && (
        <TileViewer
          eventId={eventId}
          tiles={tiles}
          firstId={viewedId}
          isQueue={FILTERS[view.filter].isQueue}
          onClose={() => setViewedId(null)}
        />
      )}
      <ImportSheet eventId={eventId} open={sheet === 'import'} onClose={closeSheet} />
      <NewPhotosSheet eventId={eventId} open={sheet === 'new-photos'} onClose={closeSheet} />
      <ClocksSheet eventId={eventId} open={sheet === 'clocks'} onClose={closeSheet} />
      <ShortcutsSheet open={sheet === 'shortcuts'} onClose={closeSheet} />
      {isInFront && (
        <StreamShortcuts
          complete={!isPartial}
          tiles={shown}
          selection={selection}
          grid={grid}
          onChange={(patch) => void changeSelected(patch)}
          onUndo={actions.undo}
          onOpen={setViewedId}
          onFilter={view.show}
          onHelp={() => setSheet('shortcuts')}
        />
      )}
    </Screen>
  );
}
