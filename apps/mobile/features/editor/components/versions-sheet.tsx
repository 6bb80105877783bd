import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, FormError, Sheet, Text } from '@/components/ui';
import { mediaUrl } from '@/services/api';
import { describeEdit } from '../describe-edit';
import { useRevert, type EditedPhoto, type Versions } from '../hooks/use-edits';

const THUMB = { width: 56, height: 56, borderRadius: 8 };

interface VersionsSheetProps {
  photo: EditedPhoto;
  versions: Versions;
  onReverted: (name: string) => void;
  onClose: () => void;
}

export function VersionsSheet({ photo, versions, onReverted, onClose }: VersionsSheetProps): ReactElement {
  const revert = useRevert(photo);
  const finished = versions.edits.filter(({ state }) => state === 'done');
  const rows = [
    ...finished.map(({ id, params, thumbUrl, createdAt }, index) => ({
      id,
      name: `Version ${finished.length - index}`,
      facts: `${format(createdAt, 'd MMM, HH:mm')} · ${describeEdit(params)}`,
      thumbUrl,
    })),
    { id: null, name: 'Original', facts: 'As the camera made it', thumbUrl: versions.originalThumbUrl },
  ];

  return (
    <Sheet open title="Versions" onClose={onClose}>
      {rows.map(({ id, name, facts, thumbUrl }) => (
        <View key={name} className="flex-row items-center gap-3">
          <Image source={thumbUrl && mediaUrl(thumbUrl)} accessibilityLabel={name} style={THUMB} />
          <View className="flex-1">
            <Text variant="strong">{name}</Text>
            <Text variant="caption">{facts}</Text>
          </View>
          {id === versions.currentEditId ? (
            <Badge label="Current" icon={Check} tone="success" />
          ) : (
            <Button
              label="Revert"
              aria-label={`Revert to ${name}`}
              variant="secondary"
              loading={revert.isPending && revert.variables === id}
              onPress={() => revert.mutate(id, { onSuccess: () => onReverted(name) })}
            />
          )}
        </View>
      ))}
      <FormError message={revert.error?.message} />
    </Sheet>
  );
}
