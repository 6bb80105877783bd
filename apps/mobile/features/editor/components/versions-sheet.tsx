import type { Reply } from '@gallery/contract';
import { format } from 'date-fns/format';
import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, confirmDiscard, FormError, Sheet, Text } from '@/components/ui';
import { mediaUrl } from '@/services/api';
import { describeEdit } from '../describe-edit';
import { useFileVersions, useRevert, type EditedPhoto, type VersionChoice, type Versions } from '../hooks/use-edits';

const THUMB = { width: 56, height: 56, borderRadius: 8 };

interface VersionsSheetProps {
  photo: EditedPhoto;
  versions: Versions;
  /** The sliders hold unsaved values. */
  isChanged: boolean;
  onReverted: (name: string) => void;
  onClose: () => void;
}

interface Row {
  name: string;
  facts: string;
  thumbUrl: string | null;
  choice: VersionChoice;
  isCurrent: boolean;
}

const ORIGINAL = { name: 'Original', facts: 'As the camera made it' };
const timeOf = (time: string): string => format(time, 'd MMM, HH:mm');

function editRows({ edits, currentEditId }: Versions): Row[] {
  const done = edits.filter(({ state }) => state === 'done');
  return done.map(({ id, params, thumbUrl, createdAt }, index) => ({
    name: `Version ${done.length - index}`,
    facts: `${timeOf(createdAt)} · ${describeEdit(params)}`,
    thumbUrl,
    choice: { editId: id },
    isCurrent: id === currentEditId,
  }));
}

function fileRows(files: Reply<'GET /photos/:id/files'>['versions'], versions: Versions): Row[] {
  const unedited = { choice: { editId: null }, isCurrent: versions.currentEditId === null };
  if (!files.some(({ role }) => role === 'finished'))
    return [{ ...ORIGINAL, ...unedited, thumbUrl: versions.originalThumbUrl }];
  return files.map(({ sha256, name, role, isShown, addedAt, thumbUrl }, index) => ({
    ...(role === 'finished'
      ? {
          name: `Finished ${files.slice(index).filter((file) => file.role === role).length}`,
          facts: `${timeOf(addedAt)} · ${name}`,
        }
      : ORIGINAL),
    ...(isShown ? unedited : { choice: { sha256 }, isCurrent: false }),
    thumbUrl,
  }));
}

export function VersionsSheet({ photo, versions, isChanged, onReverted, onClose }: VersionsSheetProps): ReactElement {
  const revert = useRevert(photo);
  const files = useFileVersions(photo);
  const [asked, setAsked] = useState<string>();

  async function revertTo({ name, choice }: Row): Promise<void> {
    if (isChanged && !(await confirmDiscard())) return;
    setAsked(name);
    revert.mutate(choice, { onSuccess: () => onReverted(name) });
  }

  return (
    <Sheet open title="Versions" onClose={onClose}>
      {[...editRows(versions), ...fileRows(files.data?.versions ?? [], versions)].map((row) => (
        <View key={row.name} className="flex-row items-center gap-3">
          <Image source={row.thumbUrl && mediaUrl(row.thumbUrl)} accessibilityLabel={row.name} style={THUMB} />
          <View className="flex-1">
            <Text variant="strong">{row.name}</Text>
            <Text variant="caption">{row.facts}</Text>
          </View>
          {row.isCurrent ? (
            <Badge label="Current" icon={Check} tone="success" />
          ) : (
            <Button
              label="Revert"
              aria-label={`Revert to ${row.name}`}
              variant="secondary"
              loading={revert.isPending && asked === row.name}
              onPress={() => void revertTo(row)}
            />
          )}
        </View>
      ))}
      <FormError message={(revert.error ?? files.error)?.message} />
    </Sheet>
  );
}
