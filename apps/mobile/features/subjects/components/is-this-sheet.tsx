import type { CandidateFace, Subject } from '@gallery/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, EmptyState, QueryState, Sheet, Text } from '@/components/ui';
import { useSelection } from '@/features/photos/hooks/use-selection';
import { useHasLooked } from '@/hooks/use-has-looked';
import { useIsWide } from '@/hooks/use-is-wide';
import { HAS_KEYBOARD, useShortcuts } from '@/hooks/use-shortcuts';
import { plural } from '@/utils/format';
import { useSubjectActions } from '../hooks/use-subject-actions';
import { useCandidates, useSubject } from '../hooks/use-subjects';
import { FaceCard } from './face-card';
import { FaceImage } from './face-image';

/** They lie on the keyboard as the faces do in the grid. */
const KEYS = [...'1234qwerasdf'];
const PHONE_PAGE = 9;
const KNOWN_FACES = 4;

const titleFor = ({ label }: Subject): string => `Is this ${label}?`;

/** A few faces from across the person's day, to compare with. */
function KnownFaces({ subject }: { subject: Subject }): ReactElement {
  const urls = useSubject(subject.eventId, subject.id).data?.faces.flatMap(({ cropUrl }) => cropUrl ?? []) ?? [];
  const every = Math.ceil(urls.length / KNOWN_FACES);
  const spread = urls.filter((url, index) => index % every === 0 && url !== subject.coverUrl);
  return (
    <View className="flex-row gap-2">
      {[subject.coverUrl, ...spread].slice(0, KNOWN_FACES).map((url) => (
        <FaceImage key={url} url={url} size={56} />
      ))}
    </View>
  );
}

interface PageProps {
  subject: Subject;
  faces: CandidateFace[];
  skipLabel: string;
  onAnswered(added: number): void;
  onSkip(): void;
}

function Page({ subject, faces, skipLabel, onAnswered, onSkip }: PageProps): ReactElement {
  const { items, ids, toggle, set } = useSelection(faces);
  const { answer, busy } = useSubjectActions(subject.eventId);
  const hasLooked = useHasLooked(subject.id);
  const mayRefuseAll = hasLooked && items.length === 0;
  async function say(yes: readonly CandidateFace[]): Promise<void> {
    const no = faces.filter((face) => !yes.includes(face));
    if (!busy && (await answer(subject, yes, no))) onAnswered(yes.length);
  }
  const tickAll = (): void => set(items.length === faces.length ? [] : faces);
  useShortcuts(
    {
      ...Object.fromEntries(faces.map((face, index) => [KEYS[index], () => toggle(face)])),
      x: tickAll,
      y: () => void (items.length > 0 && say(items)),
      n: () => void (mayRefuseAll && say([])),
      arrowright: onSkip,
    },
    titleFor(subject),
  );
  const isPart = items.length > 0 && items.length < faces.length;

  return (
    <>
      <View className="-m-1 flex-row flex-wrap">
        {faces.map((face, index) => (
          <View key={face.id} className="w-1/3 p-1 md:w-1/4">
            <FaceCard
              label={`Face ${index + 1}`}
              url={face.bodyUrl}
              tall
              badge={HAS_KEYBOARD && <Badge label={KEYS[index]!.toUpperCase()} />}
              checked={ids?.has(face.id) ?? false}
              onPress={() => toggle(face)}
            />
          </View>
        ))}
      </View>
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          variant="secondary"
          label="No to all"
          disabled={busy || !mayRefuseAll}
          onPress={() => say([])}
        />
        <Button
          className="flex-1"
          variant={items.length > 0 ? 'primary' : 'secondary'}
          label={isPart ? `Yes to ${items.length}, no to ${faces.length - items.length}` : 'Yes to all'}
          disabled={!hasLooked}
          loading={busy}
          onPress={() => say(isPart ? items : faces)}
        />
      </View>
      <View className="-my-2 flex-row items-center gap-2">
        <Text variant="caption" className="flex-1">
          {HAS_KEYBOARD ? 'Keys: X ticks all, Y confirms, N is no to all, → skips.' : 'Tick the faces that are theirs.'}
        </Text>
        <Button className="-mr-4" variant="ghost" label={skipLabel} onPress={onSkip} />
      </View>
    </>
  );
}

interface IsThisSheetProps {
  /** Asked about one after another. The order is fixed at the start. */
  subjects: Subject[];
  onClose(): void;
}

/** "Is this Ana?": her likeliest faces that matching left out, a page at a time, until a page has none of her. */
export function IsThisSheet({ subjects, onClose }: IsThisSheetProps): ReactElement {
  const [[subject, ...rest], setQueue] = useState(subjects);
  const [round, setRound] = useState(0);
  const [added, setAdded] = useState(0);
  const [height, setHeight] = useState(0);
  const pageSize = useIsWide() ? KEYS.length : PHONE_PAGE;
  const candidates = useCandidates(subject, round);
  const next = (): void => setQueue(rest);

  const hasNone = candidates.data?.length === 0;
  useEffect(() => {
    if (hasNone) setQueue((queue) => (queue[0] === subject ? queue.slice(1) : queue));
  }, [hasNone, subject]);

  function answered(count: number): void {
    setAdded(added + count);
    setRound(round + 1);
    if (count === 0) next();
  }

  return (
    <Sheet open title={subject ? titleFor(subject) : 'Missed photos'} onClose={onClose}>
      {subject ? (
        // It keeps its height while the next page loads, so that a late tap does not land outside and close it.
        <View
          className="gap-4"
          style={!candidates.data?.length && { minHeight: height }}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <QueryState query={candidates}>
            {(faces) =>
              faces.length > 0 && (
                <>
                  <KnownFaces subject={subject} />
                  <Page
                    key={`${subject.id} ${round}`}
                    subject={subject}
                    faces={faces.slice(0, pageSize)}
                    skipLabel={rest.length > 0 ? 'Next person' : 'Not sure'}
                    onAnswered={answered}
                    onSkip={next}
                  />
                </>
              )
            }
          </QueryState>
        </View>
      ) : (
        <EmptyState
          icon={CircleCheck}
          title={added > 0 ? `${plural(added, 'photo')} added` : 'No more to ask about'}
          message="To add any other photo, open it in the stream and choose Add person."
          action={{ label: 'Done', onPress: onClose }}
        />
      )}
    </Sheet>
  );
}
