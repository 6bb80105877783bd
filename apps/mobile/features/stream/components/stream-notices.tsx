import type { Photo } from '@gallery/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import QrCode from 'lucide-react-native/icons/qr-code';
import Hourglass from 'lucide-react-native/icons/hourglass';
import CardSim from 'lucide-react-native/icons/card-sim';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { eventKeys, useEvent } from '@/features/events/hooks/use-events';
import { IS } from '@/features/photos/feed/counts';
import { usePhotoActions } from '@/features/photos/hooks/use-photo-actions';
import { TetherNotices, useShotsOnCard } from '@/features/tether';
import { UploadNotices } from '@/features/uploads/components/upload-notices';
import { useHasLooked } from '@/hooks/use-has-looked';
import { api } from '@/services/api';
import { plural } from '@/utils/format';
import type { StreamFilter } from '../hooks/use-stream-filter';
import type { StreamTiles } from '../hooks/use-stream-tiles';
import { useDraftHints } from '../stores/draft-hints';
import { FinishedReview } from './finished-review';

const PLACE = 'mx-5 mb-2';
const REDO_POLL_MS = 3000;

interface NoticesProps {
  eventId: string;
  view: StreamFilter;
  stream: StreamTiles;
  onImport: () => void;
}

function OnCard({ eventId, onImport }: NoticesProps): ReactElement | null {
  const { count, names, dismiss } = useShotsOnCard(eventId);
  const [open, setOpen] = useState(false);
  if (count === 0) return null;
  const title = `${plural(count, 'shot')} still on the card`;
  const closeAnd = (action: () => void) => (): void => {
    setOpen(false);
    action();
  };
  return (
    <>
      <Notice
        className={PLACE}
        tone="warning"
        icon={CardSim}
        message={title}
        action={{ label: 'Get them', onPress: () => setOpen(true) }}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <Text tone="muted">The camera took them while its link was down, and cannot send them now.</Text>
        {names.length > 0 && (
          <Text variant="label" selectable>
            {names.join(', ') + (count > names.length ? ' and others' : '')}
          </Text>
        )}
        <View className="gap-2">
          <Button label="Import from the card" onPress={closeAnd(onImport)} />
          <Button variant="secondary" label="Dismiss" onPress={closeAnd(dismiss)} />
        </View>
      </Sheet>
    </>
  );
}

/** Releases those that are listed, so that one which arrives meanwhile or is filtered out does not go unseen. */
function Waiting({ eventId, view, stream }: NoticesProps): ReactElement | null {
  const { changeTiles } = usePhotoActions(eventId);
  const { held } = stream.byFilter;
  const hasLooked = useHasLooked(view.filter);
  if (!['all', 'held', 'kept'].includes(view.filter)) return null;
  const release = {
    label: view.isNarrowed ? 'Release these' : 'Release all',
    loading: stream.isPartial,
    disabled: !hasLooked,
    onPress: () => void changeTiles(held, { released: true }),
  };
  return (
    <Notice
      className={PLACE}
      icon={Hourglass}
      message={`${plural(stream.counts.held ?? held.length, 'photo waits', 'photos wait')} for you`}
      action={view.filter === 'held' ? release : { label: 'Review', onPress: () => view.show('held') }}
    />
  );
}

function Unpublished({ eventId, view, stream }: NoticesProps): ReactElement | null {
  const isDraft = useEvent(eventId).data?.galleryState === 'draft';
  const wasFollowed = useDraftHints((followed) => followed[eventId]);
  if (!isDraft || wasFollowed || view.filter !== 'all' || stream.feed.counts.kept === 0) return null;

  function follow(): void {
    useDraftHints.setState({ [eventId]: true });
    router.push(`/event/${eventId}/share`);
  }
  return (
    <Notice
      className={PLACE}
      icon={QrCode}
      message="Guests see nothing yet"
      action={{ label: 'Publish…', onPress: follow }}
    />
  );
}

/** Once they have been looked at, their chip is reminder enough. */
function FailedEdits({ view, stream }: NoticesProps): ReactElement | null {
  const [seen, setSeen] = useState<ReadonlySet<string>>(new Set());
  const failed = stream.byFilter['edit-failed'];
  if (failed.every(({ id }) => seen.has(id))) return null;
  if (view.filter === 'edit-failed') setSeen(new Set(failed.map(({ id }) => id)));
  return (
    <Notice
      className={PLACE}
      tone="danger"
      message={`${plural(failed.length, 'photo')} could not be retouched`}
      action={{ label: 'Show', onPress: () => view.show('edit-failed') }}
    />
  );
}

function ToCheck({ photos }: { photos: readonly Photo[] }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Notice
        className={PLACE}
        icon={Paintbrush}
        message={`${plural(photos.length, 'finished photo')} to check`}
        action={{ label: 'Check', onPress: () => setOpen(true) }}
      />
      {open && <FinishedReview photos={photos} onClose={() => setOpen(false)} />}
    </>
  );
}

function Redoing({ eventId: id }: NoticesProps): ReactElement | null {
  const { data } = useQuery({
    queryKey: [...eventKeys.root(id), 'redo'],
    queryFn: () => api('GET /events/:id/redo', { params: { id } }),
    refetchInterval: ({ state }) => Boolean(state.data?.left) && REDO_POLL_MS,
  });
  if (!data?.left) return null;
  const progress = `${(data.total - data.left).toLocaleString('en')} of ${data.total.toLocaleString('en')}`;
  return <Notice className={PLACE} icon={RefreshCw} message={`Updating older photos: ${progress}. Verdicts stay.`} />;
}

/** What needs the photographer, the most pressing first. Each is absent while it has nothing to say. */
export function StreamNotices(props: NoticesProps): ReactElement {
  const { photos, byId } = props.stream.feed;
  const toCheck = useMemo(() => photos.filter((photo) => IS.toCheck(photo) && !photo.deleted), [photos]);
  return (
    <>
      <TetherNotices eventId={props.eventId} />
      <OnCard {...props} />
      <UploadNotices eventId={props.eventId} photos={byId} />
      <FailedEdits {...props} />
      {toCheck.length > 0 && <ToCheck photos={toCheck} />}
      {props.stream.byFilter.held.length > 0 ? <Waiting {...props} /> : <Unpublished {...props} />}
      <Redoing {...props} />
    </>
  );
}
