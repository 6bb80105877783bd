import { FEW_KEPT_PHOTOS, MAX_SUBJECTS_TOGETHER, type Subject } from '@gallery/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanFace from 'lucide-react-native/icons/scan-face';
import SearchX from 'lucide-react-native/icons/search-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { HeaderButton, Screen } from '@/components/layout';
import { ActionMenu, Button, EmptyState, Notice, QueryState, Sheet } from '@/components/ui';
import { useExport } from '@/features/exports/hooks/use-export';
import { useEvent, useEventId } from '@/features/events/hooks/use-events';
import { plural } from '@/utils/format';
import { useLiveSubjects } from '../hooks/use-live-subjects';
import { selectModeHeader } from '@/features/photos/components/select-mode';
import { useSelection, type Selection } from '@/features/photos/hooks/use-selection';
import { useSubjectActions } from '../hooks/use-subject-actions';
import { useSubjects } from '../hooks/use-subjects';
import { openBookOf, openBooks, openSubject } from '../navigation';
import { searchSubjects, sortSubjects, SUBJECT_FILTERS, type SubjectFilter } from '../subject-list';
import { ActionBar } from '@/features/photos/components/action-bar';
import { CardGrid } from './card-grid';
import { FaceMatchingSwitch } from './face-matching-switch';
import { IsThisSheet } from './is-this-sheet';
import { NameEachSheet } from './rename-sheet';
import { SamePerson } from './same-person';
import { SubjectCard } from './subject-card';
import { SubjectFinder, type SubjectView } from './subject-finder';

const CARD_WIDTH = 160;
const NEXT_STEP = { variant: 'secondary', className: 'grow px-3 md:grow-0 md:px-4' } as const;
const NO_SUBJECTS: Subject[] = [];
const NOBODY_IN: Record<SubjectFilter, string> = {
  all: 'Everyone is hidden or in the background',
  unnamed: 'Everyone has a name',
  few: `Everyone has at least ${FEW_KEPT_PHOTOS} kept photos`,
  background: 'Nobody was seen only in the background',
  hidden: 'Nobody is hidden',
};

interface SelectionActionsProps {
  eventId: string;
  selection: Selection<Subject>;
  onExport(subjectIds: string[]): void;
}

function SelectionActions({ eventId, selection: { items, end }, onExport }: SelectionActionsProps): ReactElement {
  const { merge, setHidden, busy } = useSubjectActions(eventId);
  const ids = items.map(({ id }) => id);
  const areHidden = ids.length > 0 && items.every(({ hidden }) => hidden);
  const fewerThan = (count: number): boolean => busy || ids.length < count;
  return (
    <ActionBar
      label="Selected subjects"
      actions={[
        {
          label: 'Together',
          icon: Users,
          disabled: fewerThan(2) || ids.length > MAX_SUBJECTS_TOGETHER,
          onPress: () => openBookOf(eventId, ids),
        },
        { label: 'Merge', icon: GitMerge, disabled: fewerThan(2), onPress: async () => (await merge(items)) && end() },
        {
          label: 'Export',
          icon: Download,
          disabled: !items.some(({ keptCount }) => keptCount > 0),
          onPress: () => onExport(ids),
        },
        {
          label: areHidden ? 'Show' : 'Hide',
          icon: areHidden ? Eye : EyeOff,
          disabled: fewerThan(1),
          onPress: async () => (await setHidden(items, !areHidden)) && end(),
        },
      ]}
    />
  );
}

export function SubjectsScreen(): ReactElement {
  const eventId = useEventId();
  useLiveSubjects(eventId);
  const event = useEvent(eventId).data;
  const list = useSubjects(eventId);
  const subjects = list.data?.clusters ?? NO_SUBJECTS;
  const [view, setView] = useState<SubjectView>({ query: '', filter: 'all', order: 'most' });
  const [sheet, setSheet] = useState<'naming' | 'missed' | 'matching' | null>(null);
  const selection = useSelection(subjects);
  const { exportSubjects, exportSheet } = useExport(eventId);

  const shown = useMemo(
    () => sortSubjects(searchSubjects(subjects.filter(SUBJECT_FILTERS[view.filter].shows), view.query), view.order),
    [subjects, view],
  );
  const listed = subjects.filter(SUBJECT_FILTERS.all.shows);
  const unnamed = subjects.filter(SUBJECT_FILTERS.unnamed.shows);
  const isOff = event?.faceMatching === false;
  const toIndex = list.data?.photosToIndex ?? 0;
  const turnOn = { label: 'Turn on', onPress: () => setSheet('matching') };

  const notices = (
    <View className="mb-1.5 gap-2">
      {isOff && (
        <Notice
          icon={ScanFace}
          message="Face matching is off, so new photos are not sorted by person."
          action={turnOn}
        />
      )}
      {toIndex > 0 && <Notice icon={ScanFace} message={`Finding faces: ${plural(toIndex, 'photo')} to go.`} />}
      {view.filter === 'all' && <SamePerson eventId={eventId} />}
      {['all', 'unnamed'].includes(view.filter) && shown.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {unnamed.length > 0 && (
            <Button {...NEXT_STEP} label="Add names" icon={Pencil} onPress={() => setSheet('naming')} />
          )}
          {!isOff && (
            <Button
              {...NEXT_STEP}
              label="Add missed photos"
              icon={UserRoundSearch}
              onPress={() => setSheet('missed')}
            />
          )}
        </View>
      )}
      {view.filter === 'background' && shown.length > 0 && (
        <Notice message="Each was seen once, small or turned away. Give one a name to list them with the rest." />
      )}
      {view.filter === 'few' && shown.length > 0 && (
        <Notice
          message={`These people have fewer than ${FEW_KEPT_PHOTOS} kept photos. Shoot them again, or open one to keep a rejected photo.`}
        />
      )}
    </View>
  );

  const actions = (
    <>
      <HeaderButton
        label="Select"
        icon={CircleCheck}
        disabled={subjects.length === 0}
        onPress={() => selection.set([])}
      />
      <ActionMenu
        label="More for subjects"
        title="Subjects"
        actions={[
          {
            label: 'Make a book',
            hint: 'The best photos of the day, with everyone in',
            icon: BookOpen,
            onPress: () => openBooks(eventId),
          },
          {
            label: 'Export every subject',
            hint: 'One ZIP, with a folder for each person',
            icon: Download,
            disabled: subjects.length === 0,
            onPress: () => exportSubjects(),
          },
          { label: 'Face matching', hint: isOff ? 'Off' : 'On', icon: ScanFace, onPress: () => setSheet('matching') },
        ]}
      />
    </>
  );

  function renderNobody(): ReactElement {
    if (isOff) {
      const message = 'Turn it on to sort photos by person, and to let guests find theirs with a selfie.';
      return <EmptyState icon={ScanFace} title="Face matching is off" message={message} action={turnOn} />;
    }
    const message =
      toIndex > 0 ? `Finding faces: ${plural(toIndex, 'photo')} to go.` : 'People appear here as their photos arrive.';
    return <EmptyState icon={Users} title="No subjects yet" message={message} />;
  }

  return (
    <Screen
      wide
      scroll={false}
      title="Subjects"
      subtitle={event?.name}
      actions={actions}
      {...selectModeHeader(selection, shown)}
      controls={subjects.length > 0 && <SubjectFinder subjects={subjects} view={view} onChange={setView} />}
    >
      <QueryState query={list}>
        {() =>
          subjects.length === 0 ? (
            renderNobody()
          ) : (
            <CardGrid
              listName={`${view.filter} ${view.order} ${view.query}`}
              items={shown}
              minCardWidth={CARD_WIDTH}
              header={notices}
              empty={
                view.query.trim() ? (
                  <EmptyState
                    icon={SearchX}
                    title="Nobody here has that name"
                    action={{
                      label: 'Clear search',
                      variant: 'secondary',
                      onPress: () => setView({ ...view, query: '' }),
                    }}
                  />
                ) : (
                  <EmptyState icon={Users} title={NOBODY_IN[view.filter]} />
                )
              }
              renderCard={(subject) => (
                <SubjectCard
                  subject={subject}
                  checked={selection.ids?.has(subject.id)}
                  onPress={() => (selection.ids ? selection.toggle(subject) : openSubject(eventId, subject.id))}
                  onLongPress={() => selection.toggle(subject)}
                />
              )}
            />
          )
        }
      </QueryState>
      {selection.ids && <SelectionActions eventId={eventId} selection={selection} onExport={exportSubjects} />}
      {sheet === 'naming' && <NameEachSheet subjects={sortSubjects(unnamed, 'most')} onClose={() => setSheet(null)} />}
      {sheet === 'missed' && <IsThisSheet subjects={sortSubjects(listed, 'most')} onClose={() => setSheet(null)} />}
      <Sheet open={sheet === 'matching'} title="Find people by face" onClose={() => setSheet(null)}>
        <FaceMatchingSwitch eventId={eventId} />
      </Sheet>
      {exportSheet}
    </Screen>
  );
}
