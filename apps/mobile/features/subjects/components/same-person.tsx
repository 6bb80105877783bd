import type { Subject } from '@gallery/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, Notice, Sheet, Text } from '@/components/ui';
import { useHasLooked } from '@/hooks/use-has-looked';
import { plural } from '@/utils/format';
import { useSubjectActions } from '../hooks/use-subject-actions';
import { useMergeSuggestions, useSubject, useSubjectsById } from '../hooks/use-subjects';
import { describeCounts } from '../subject-list';
import { FaceImage } from './face-image';

const MORE_FACES = 3;

type Pair = [Subject, Subject];
const keyOf = (pair: Pair): string =>
  pair
    .map(({ id }) => id)
    .sort()
    .join();

function Portrait({ subject }: { subject: Subject }): ReactElement {
  const faces = useSubject(subject.eventId, subject.id).data?.faces ?? [];
  const others = faces.filter(({ photoId, cropUrl }) => cropUrl && photoId !== subject.coverPhotoId);
  return (
    <View className="flex-1 gap-1.5">
      <FaceImage url={subject.coverUrl} className="rounded-xl" />
      <View className="flex-row gap-1.5">
        {Array.from({ length: MORE_FACES }, (_, index) => (
          <View key={index} className="aspect-square flex-1 rounded-lg bg-card">
            {others[index] && <FaceImage url={others[index].cropUrl} className="rounded-lg" />}
          </View>
        ))}
      </View>
      <View>
        <Text variant="strong" numberOfLines={1}>
          {subject.label}
        </Text>
        <Text variant="caption">{describeCounts(subject)}</Text>
      </View>
    </View>
  );
}

function Review({ eventId, pairs, onClose }: { eventId: string; pairs: Pair[]; onClose(): void }): ReactElement {
  const { merge, markDifferent, busy } = useSubjectActions(eventId);
  const [skipped, setSkipped] = useState<string[]>([]);
  const [shownKey, setShownKey] = useState<string>();
  const hasLooked = useHasLooked(shownKey);
  const left = pairs.filter((pair) => !skipped.includes(keyOf(pair)));
  // A likelier pair that arrives live must not take this one's place under the user's finger.
  const pair = left.find((each) => keyOf(each) === shownKey) ?? left[0];
  if (!pair) {
    return <EmptyState icon={CircleCheck} title="No more to review" action={{ label: 'Done', onPress: onClose }} />;
  }
  if (keyOf(pair) !== shownKey) setShownKey(keyOf(pair));

  const [first, second] = pair;
  const isWaiting = busy || !hasLooked;
  return (
    <>
      <View className="flex-row gap-3">
        <Portrait subject={first} />
        <Portrait subject={second} />
      </View>
      <Text variant="caption">Merge only when you are sure: a guest who matches one will see the photos of both.</Text>
      {/* Neither answer is the main button: look-alikes are often strangers, and a wrong merge shows their photos. */}
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          variant="secondary"
          label="Different people"
          disabled={isWaiting}
          onPress={() => markDifferent([first.id, second.id])}
        />
        <Button
          className="flex-1"
          variant="secondary"
          label="Same person"
          disabled={isWaiting}
          onPress={() => merge(pair, { ask: false })}
        />
      </View>
      <View className="-my-2 flex-row items-center justify-between">
        <Text variant="caption">{plural(left.length, 'pair')} left</Text>
        <Button
          className="-mr-4"
          variant="ghost"
          label="Not sure"
          disabled={isWaiting}
          onPress={() => setSkipped([...skipped, keyOf(pair)])}
        />
      </View>
    </>
  );
}

/** A notice of subjects that look alike, which opens a review of them pair by pair. */
export function SamePerson({ eventId, subjectId }: { eventId: string; subjectId?: string }): ReactElement {
  const [open, setOpen] = useState(false);
  const byId = useSubjectsById(eventId);
  const suggestions = useMergeSuggestions(eventId, subjectId).data ?? [];
  const pairs = suggestions
    .filter(({ likely }) => likely)
    .map(({ clusterIds }) => clusterIds.map((id) => byId.get(id)))
    .filter((pair): pair is Pair => pair.every(Boolean));
  const close = (): void => setOpen(false);
  const message = subjectId
    ? `Same person? ${plural(pairs.length, 'other looks', 'others look')} alike.`
    : `Same person? ${plural(pairs.length, 'pair looks', 'pairs look')} alike.`;
  return (
    <>
      {pairs.length > 0 && (
        <Notice icon={GitMerge} message={message} action={{ label: 'Review', onPress: () => setOpen(true) }} />
      )}
      <Sheet open={open} title="Same person?" onClose={close}>
        <Review eventId={eventId} pairs={pairs} onClose={close} />
      </Sheet>
    </>
  );
}
