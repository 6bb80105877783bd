import type { Subject } from '@gallery/contract';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, EmptyState, QueryState, Sheet, Text } from '@/components/ui';
import { plural } from '@/utils/format';
import { useSelection } from '@/features/photos/hooks/use-selection';
import { useSubjectActions } from '../hooks/use-subject-actions';
import { useMissedFaces } from '../hooks/use-subjects';
import { FaceCard } from './face-card';
import { FaceImage } from './face-image';

const FROM_THE_VIEWER = 'To add any other photo, open it in the stream and choose Add person.';

interface MissedFacesProps {
  subject: Subject;
  onClose(): void;
}

function Candidates({ subject, onClose }: MissedFacesProps): ReactElement {
  const candidates = useMissedFaces(subject.eventId, subject.id);
  const { items, ids, toggle } = useSelection(candidates.data ?? []);
  const { add, busy } = useSubjectActions(subject.eventId);
  return (
    <QueryState query={candidates}>
      {(faces) =>
        faces.length === 0 ? (
          <EmptyState icon={ScanFace} title="No likely faces are left" message={FROM_THE_VIEWER} />
        ) : (
          <>
            <View className="flex-row items-center gap-3">
              <FaceImage url={subject.coverUrl} size={64} />
              <Text variant="caption" className="flex-1">
                These faces were too unclear to match. Tick those that are {subject.label}. {FROM_THE_VIEWER}
              </Text>
            </View>
            <View className="-m-1 flex-row flex-wrap">
              {faces.map((face, index) => (
                <View key={face.id} className="w-1/3 p-1 md:w-1/4">
                  <FaceCard
                    label={`Face ${index + 1}`}
                    url={face.cropUrl}
                    checked={ids?.has(face.id) ?? false}
                    onPress={() => toggle(face)}
                  />
                </View>
              ))}
            </View>
            <Button
              label={items.length > 0 ? `Add ${plural(items.length, 'photo')}` : 'Add photos'}
              disabled={items.length === 0}
              loading={busy}
              onPress={async () => (await add(subject, items)) && onClose()}
            />
          </>
        )
      }
    </QueryState>
  );
}

export function MissedFacesSheet(props: MissedFacesProps): ReactElement {
  return (
    <Sheet open title="Add missed photos" onClose={props.onClose}>
      <Candidates {...props} />
    </Sheet>
  );
}
