import { ApiError, type Photo, type SubjectDetails } from '@gallery/contract';
import { useLocalSearchParams } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { goBack, HeaderButton, Screen } from '@/components/layout';
import { Chip, ChipRow, EmptyState, LoadingState, QueryState, Text } from '@/components/ui';
import { useExport } from '@/features/exports/hooks/use-export';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import { PhotoGrid } from '@/features/photos/components/photo-grid';
import { PhotoViewer } from '@/features/viewer';
import { useEventClock } from '@/features/subjects/hooks/use-event-clock';
import { useLiveSubjects } from '@/features/subjects/hooks/use-live-subjects';
import { usePhotosOf } from '@/features/subjects/hooks/use-photos-of';
import { selectModeHeader } from '@/features/photos/components/select-mode';
import { useSelection } from '@/features/photos/hooks/use-selection';
import { useSubject } from '@/features/subjects/hooks/use-subjects';
import { CardGrid } from '@/features/subjects/components/card-grid';
import { FaceCard } from '@/features/subjects/components/face-card';
import { RenameSheet } from '@/features/subjects/components/rename-sheet';
import { SubjectMenu } from '@/features/subjects/components/subject-menu';
import { SubjectPhotoActions } from './subject-photo-actions';
import { SubjectProfile } from './subject-profile';

const FACE_WIDTH = 100;

const TABS = {
  all: { label: 'All', shows: () => true, empty: 'No photos are left' },
  kept: { label: 'Kept', shows: ({ cullState }) => cullState === 'kept', empty: 'No kept photos yet' },
  rejected: { label: 'Rejected', shows: ({ cullState }) => cullState === 'rejected', empty: 'No rejected photos' },
  faces: { label: 'Faces', shows: () => true, empty: 'No photos are left' },
} satisfies Record<string, { label: string; shows: (photo: Photo) => boolean; empty: string }>;
type Tab = keyof typeof TABS;

function Gallery({ subject }: { subject: SubjectDetails }): ReactElement {
  const { eventId } = subject;
  const { photos, isLoading } = usePhotosOf(eventId, subject.photoIds);
  const eventName = useEvent(eventId).data?.name;
  const clock = useEventClock(eventId);
  const [tab, setTab] = useState<Tab>('all');
  const [viewing, setViewing] = useState<string | null>(null);
  const [isRenaming, setRenaming] = useState(false);
  const shown = useMemo(() => photos.filter(TABS[tab].shows), [photos, tab]);
  const crops = useMemo(() => new Map(subject.faces.map((face) => [face.photoId, face.cropUrl])), [subject.faces]);
  const selection = useSelection(shown);
  const { exportPhotos, exportSubjects, exportSheet } = useExport(eventId);
  const rename = (): void => setRenaming(true);

  const header = (
    <View className="gap-2 pb-2">
      <SubjectProfile
        subject={subject}
        span={clock.span(photos)}
        onRename={rename}
        onExport={() => exportSubjects([subject.id])}
      />
      <ChipRow>
        {(Object.keys(TABS) as Tab[]).map((each) => (
          <Chip
            key={each}
            label={TABS[each].label}
            count={each === 'faces' ? undefined : photos.filter(TABS[each].shows).length}
            selected={each === tab}
            onPress={() => setTab(each)}
          />
        ))}
      </ChipRow>
      {tab === 'faces' && <Text variant="caption">Tick any face that is someone else.</Text>}
    </View>
  );
  const empty = isLoading ? <LoadingState /> : <EmptyState icon={Images} title={TABS[tab].empty} />;

  const actions = (
    <>
      <HeaderButton label="Select" icon={CircleCheck} disabled={shown.length === 0} onPress={() => selection.set([])} />
      <SubjectMenu subject={subject} onRename={rename} />
    </>
  );

  return (
    <Screen
      wide
      scroll={false}
      title={subject.label}
      subtitle={eventName}
      actions={actions}
      {...selectModeHeader(selection, shown)}
    >
      {tab === 'faces' || shown.length === 0 ? (
        <CardGrid
          items={shown}
          minCardWidth={FACE_WIDTH}
          header={header}
          empty={empty}
          renderCard={(photo) => (
            <FaceCard
              label={`Face in ${photo.cameraFileName}`}
              url={crops.get(photo.id) ?? null}
              checked={selection.ids?.has(photo.id) ?? false}
              onPress={() => selection.toggle(photo)}
              onLongPress={() => setViewing(photo.id)}
            />
          )}
        />
      ) : (
        <PhotoGrid
          dimRejects={tab !== 'rejected'}
          photos={shown}
          header={header}
          selected={selection.ids}
          onOpen={({ id }) => setViewing(id)}
          onToggle={selection.toggle}
        />
      )}
      {selection.ids && (
        <SubjectPhotoActions
          subject={subject}
          selection={selection}
          onExport={(ids) => exportPhotos(ids, subject.label)}
        />
      )}
      <PhotoViewer eventId={eventId} photos={shown} photoId={viewing} onClose={() => setViewing(null)} />
      {isRenaming && <RenameSheet subject={subject} onClose={() => setRenaming(false)} />}
      {exportSheet}
    </Screen>
  );
}

export function SubjectScreen(): ReactElement {
  const eventId = useEventId();
  const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
  useLiveSubjects(eventId);
  const subject = useSubject(eventId, subjectId);
  const isGone = subject.error instanceof ApiError && subject.error.status === 404;
  if (subject.data && !isGone) return <Gallery subject={subject.data} />;
  return (
    <Screen wide title="Subject">
      {isGone ? (
        <EmptyState
          icon={UserRoundX}
          title="This subject is gone"
          message="Their face data was erased, or their last photo was taken out."
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <QueryState query={subject}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
