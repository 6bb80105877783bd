import type { Photo, PhotoFace, Subject } from '@gallery/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button, Icon, ListRow, Section, Sheet, Spinner, Text } from '@/components/ui';
import { errorMessage } from '@/utils/error-message';
import { useLiveSubjects } from '../hooks/use-live-subjects';
import { useSubjectActions } from '../hooks/use-subject-actions';
import { usePhotoFaces, useSubjectsById } from '../hooks/use-subjects';
import { openSubject } from '../navigation';
import { FaceImage } from './face-image';
import { RenameSheet } from './rename-sheet';
import { SubjectPicker } from './subject-picker';

const FACE_SIZE = 56;

interface PeopleInPhotoProps {
  photo: Pick<Photo, 'id' | 'eventId' | 'analysis'>;
  /** Closes the viewer before another screen opens. */
  onLeave?(): void;
}

type Step = { is: 'menu' | 'rename'; face: PhotoFace; subject: Subject } | { is: 'identify'; face?: PhotoFace };

function Person({ label, onPress, children }: { label: string; onPress(): void; children: ReactNode }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="w-[72px] items-center gap-1 active:opacity-60"
    >
      {children}
      <Text variant="tiny" numberOfLines={2} className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

function People({ photo: { id: photoId, eventId, analysis }, onLeave }: PeopleInPhotoProps): ReactElement {
  const { data: faces, error, isPaused } = usePhotoFaces(eventId, photoId);
  const byId = useSubjectsById(eventId);
  const actions = useSubjectActions(eventId);
  const [step, setStep] = useState<Step | null>(null);
  const close = (): void => setStep(null);
  const closeAnd = (act: () => unknown) => (): void => {
    close();
    act();
  };

  if (analysis === 'pending') return <Text variant="caption">Looking for faces…</Text>;
  if (!faces && (isPaused || error))
    return <Text variant="caption">{error ? errorMessage(error) : "You're offline"}</Text>;
  if (!faces) return <Spinner />;

  function choose(face: PhotoFace): void {
    const subject = face.subject && byId.get(face.subject.id);
    setStep(subject ? { is: 'menu', face, subject } : { is: 'identify', face });
  }

  function leaveFor(subject: Subject): void {
    onLeave?.();
    openSubject(eventId, subject.id);
  }

  const namedFirst = [...faces.filter(({ subject }) => subject), ...faces.filter(({ subject }) => !subject)];
  return (
    <View className="flex-row flex-wrap gap-x-1 gap-y-3">
      {namedFirst.map((face) => (
        <Person key={face.id} label={face.subject?.label ?? 'Who is this?'} onPress={() => choose(face)}>
          <FaceImage url={face.cropUrl ?? byId.get(face.subject?.id ?? '')?.coverUrl ?? null} size={FACE_SIZE} />
        </Person>
      ))}
      {byId.size > 0 && (
        <Person label="Add person" onPress={() => setStep({ is: 'identify' })}>
          <View
            className="items-center justify-center rounded-full bg-control"
            style={{ width: FACE_SIZE, height: FACE_SIZE }}
          >
            <Icon as={Plus} />
          </View>
        </Person>
      )}
      {faces.length === 0 && byId.size === 0 && <Text variant="caption">No faces were matched in this photo.</Text>}

      {step?.is === 'menu' && (
        <Sheet open title={step.subject.label} onClose={close}>
          <View className="-mx-4">
            <ListRow label="See their photos" icon={Images} onPress={closeAnd(() => leaveFor(step.subject))} />
            <ListRow label="Rename" icon={Pencil} onPress={() => setStep({ ...step, is: 'rename' })} />
            {step.face.box && (
              <ListRow
                label="This is someone else"
                icon={ArrowLeftRight}
                onPress={() => setStep({ is: 'identify', face: step.face })}
              />
            )}
            <ListRow
              label="Not this person"
              icon={UserRoundX}
              trailing={null}
              onPress={closeAnd(() => actions.remove(step.subject, [step.face]))}
            />
          </View>
        </Sheet>
      )}
      {step?.is === 'rename' && <RenameSheet subject={step.subject} onClose={close} />}
      {step?.is === 'identify' && (
        <SubjectPicker
          eventId={eventId}
          title={step.face ? 'Who is this?' : 'Who else is in this photo?'}
          offers={({ id }) => !faces.some(({ subject }) => subject?.id === id)}
          onPick={(subject) => actions.add(subject, [step.face ?? { photoId }])}
          onClose={close}
        >
          {step.face && (
            <View className="flex-row items-center justify-between gap-3">
              <FaceImage url={step.face.cropUrl} size={88} />
              {!step.face.subject && (
                <Button
                  variant="secondary"
                  label="Someone new"
                  icon={UserRoundPlus}
                  onPress={closeAnd(() => actions.startFrom(step.face!))}
                />
              )}
            </View>
          )}
        </SubjectPicker>
      )}
    </View>
  );
}

/** Names the people in a photo, and lets the photographer put them right. */
export function PeopleInPhoto(props: PeopleInPhotoProps): ReactElement {
  useLiveSubjects(props.photo.eventId);
  return (
    <Section title="People">
      <People key={props.photo.id} {...props} />
    </Section>
  );
}
