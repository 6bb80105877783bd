import type { CullReason, PhotoPatch } from '@gallery/contract';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { LoadingState } from '@/components/ui';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import { TetherPill } from '@/features/tether';
import { DropZone } from '@/features/uploads/components/drop-zone';
import { ImportSheet } from '@/features/uploads/components/import-sheet';
import { UploadNotices } from '@/features/uploads/components/upload-notices';
import { TileViewer } from '@/features/viewer/components/tile-viewer';
import { useIsWide } from '@/hooks/use-is-wide';
import type { Filter, Tile } from '@/features/photos/feed/tiles';
import { useHeldView } from '../hooks/use-held-view';
import { usePhotoActions } from '@/features/photos/hooks/use-photo-actions';
import { useSelection } from '@/features/photos/hooks/use-selection';
import { useStreamFilter } from '../hooks/use-stream-filter';
import { useStreamTiles } from '../hooks/use-stream-tiles';
import { ClocksSheet } from './clocks-sheet';
import { EventActions } from './event-actions';
import { FilterChips, ReasonChips } from './filter-chips';
import { BrowsingActions, type StreamSheet } from './header-actions';
import { NewShotsPill } from './new-shots-pill';
import type { TilePress } from '@/features/photos/components/photo-tile';
import { SafetyStatus } from './safety-status';
import { selectModeHeader } from '@/features/photos/components/select-mode';
import { SelectionActions } from './selection-actions';
import { ShortcutsSheet } from './shortcuts-sheet';
import { StreamEmpty } from './stream-empty';
import { StreamShortcuts } from './stream-shortcuts';
import { TileGrid, type TileGridHandle } from '@/features/photos/components/tile-grid';

/** The stream stays mounted beneath an event's other screens, and must leave them their keys. */
function useIsInFront(): boolean {
  const [inFront, setInFront] = useState(false);
  useFocusEffect(
    useCallback(() => {
      setInFront(true);
      return () => setInFront(false);
    }, []),
  );
  return inFront;
}

export function StreamScreen(): ReactElement {
  const eventId = useEventId();
  const name = useEvent(eventId).data?.name ?? 'Event';
  const { filter, reason, show } = useStreamFilter();
  const { feed, tiles, tally } = useStreamTiles(eventId, filter, reason);
  const { shown, newCount, setHeld } = useHeldView(tiles, `${filter} ${reason}`);
  const selection = useSelection(shown);
  const actions = usePhotoActions(eventId);
  const grid = useRef<TileGridHandle>(null);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<StreamSheet | null>(null);
  const isWide = useIsWide();
  const isInFront = useIsInFront();
  const selecting = selection.ids !== undefined;

  const startSelecting = (): void => selection.set([]);
  const closeSheet = (): void => setSheet(null);
  const changeSelected = (patch: PhotoPatch): Promise<boolean> =>
    actions.change(
      selection.items.map((tile) => tile.id),
      patch,
    );

  /** Does not wait for a slow link. A selection is given back if the change is not made. */
  async function changeAndEnd(patch: PhotoPatch): Promise<void> {
    selection.end();
    if (!(await changeSelected(patch))) selection.set(selection.items);
  }

  function showFilter(next: Filter, nextReason?: CullReason): void {
    if (selecting) selection.set([]);
    show(next, nextReason);
  }

  function onPress(tile: Tile, press: TilePress): void {
    if (press === 'range') selection.extendTo(tile);
    else if (selecting || press === 'toggle') selection.toggle(tile);
    else setViewedId(tile.id);
  }

  return (
    <Screen
      wide
      scroll={false}
      title={name}
      actions={
        <BrowsingActions
          eventId={eventId}
          title={name}
          canSelect={shown.length > 0}
          onSelect={startSelecting}
          onOpen={setSheet}
        />
      }
      {...selectModeHeader(selection, shown, feed.complete)}
      controls={
        <View
          className={
            isWide ? '-mb-1 flex-row-reverse flex-wrap items-center justify-between gap-x-10' : '-mb-2 gap-1.5'
          }
        >
          <View className={isWide ? 'w-[400px] flex-row items-center gap-2' : 'flex-row items-center gap-2'}>
            <TetherPill eventId={eventId} />
            <SafetyStatus eventId={eventId} tally={tally} known={feed.status === 'ready'} />
          </View>
          <FilterChips
            filter={filter}
            show={showFilter}
            counts={feed.status === 'ready' ? { ...feed.counts, all: tally.received } : undefined}
          />
        </View>
      }
    >
      <UploadNotices eventId={eventId} />
      {filter === 'rejected' && feed.counts.rejected > 0 && (
        <ReasonChips feed={feed} reason={reason} show={(next) => showFilter('rejected', next)} />
      )}
      <View className="flex-1">
        <TileGrid
          key={`${filter} ${reason}`}
          ref={grid}
          tiles={shown}
          selected={selection.ids}
          dimRejects={filter !== 'rejected'}
          onPress={onPress}
          onScrolledAway={setHeld}
          footer={feed.status === 'loading' || (feed.status === 'ready' && !feed.complete) ? <LoadingState /> : null}
          empty={
            <StreamEmpty
              eventId={eventId}
              feed={feed}
              filter={filter}
              reason={reason}
              onImport={() => setSheet('import')}
              onShowAll={() => show('all')}
            />
          }
        />
        <NewShotsPill count={newCount} onPress={() => grid.current?.scrollToTop()} />
        <DropZone eventId={eventId} />
      </View>
      {selecting ? (
        <SelectionActions
          eventId={eventId}
          tiles={selection.items}
          deleted={filter === 'deleted'}
          onChange={(patch) => void changeAndEnd(patch)}
        />
      ) : (
        <EventActions eventId={eventId} />
      )}

      {viewedId && <TileViewer eventId={eventId} tiles={tiles} firstId={viewedId} onClose={() => setViewedId(null)} />}
      <ImportSheet eventId={eventId} open={sheet === 'import'} onClose={closeSheet} />
      <ClocksSheet eventId={eventId} open={sheet === 'clocks'} onClose={closeSheet} />
      <ShortcutsSheet open={sheet === 'shortcuts'} onClose={closeSheet} />
      {isInFront && (
        <StreamShortcuts
          complete={feed.complete}
          tiles={shown}
          selection={selection}
          grid={grid}
          onChange={(patch) => void changeSelected(patch)}
          onUndo={actions.undo}
          onOpen={setViewedId}
          onFilter={showFilter}
          onHelp={() => setSheet('shortcuts')}
        />
      )}
    </Screen>
  );
}
