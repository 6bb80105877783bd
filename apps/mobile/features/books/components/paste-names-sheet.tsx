import type { UnmatchedName } from '@gallery/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Input, Notice, Sheet, Text, toast } from '@/components/ui';
import { plural } from '@/utils/format';
import type { BookEditor } from '../hooks/use-book';

const REASONS: Record<UnmatchedName['reason'], string> = {
  unknown: 'No photo has this name',
  several: 'Several photos have this name, so tick the right one by hand',
  'not-kept': 'Not kept, so keep it in the stream first',
};

export function PasteNamesSheet({ editor, onClose }: { editor: BookEditor; onClose(): void }): ReactElement {
  const [names, setNames] = useState('');
  const [isAdding, setAdding] = useState(false);
  const [result, setResult] = useState<{ added: string; unmatched: UnmatchedName[] } | null>(null);

  async function add(): Promise<void> {
    const before = editor.pickIds.length;
    setAdding(true);
    const changed = await editor.change({ names });
    setAdding(false);
    if (!changed) return;
    const added = `${plural(changed.photoIds.length - before, 'photo')} added`;
    if (changed.unmatched.length > 0) return setResult({ added, unmatched: changed.unmatched });
    toast.success(added);
    onClose();
  }

  return (
    <Sheet open title="Paste file names" dirty={names !== '' && !result} onClose={onClose}>
      {result ? (
        <>
          <Notice
            tone="warning"
            message={`${result.added}. ${plural(result.unmatched.length, 'name')} did not match.`}
          />
          {Object.entries(REASONS).map(([reason, label]) => {
            const listed = result.unmatched.filter((each) => each.reason === reason).map(({ name }) => name);
            return listed.length === 0 ? null : (
              <View key={reason} className="gap-1">
                <Text variant="caption">{label}</Text>
                <Text selectable>{listed.join(', ')}</Text>
              </View>
            );
          })}
          <View className="flex-row gap-3">
            <Button className="flex-1" variant="secondary" label="Edit the list" onPress={() => setResult(null)} />
            <Button className="flex-1" label="Done" onPress={onClose} />
          </View>
        </>
      ) : (
        <>
          <Input
            label="File names"
            hint="With any separator, letter case or extension."
            placeholder="IMG_0412, IMG_0587.CR3, img_0601.jpg"
            multiline
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            value={names}
            onChangeText={setNames}
          />
          <Button label="Add to the book" disabled={!names.trim()} loading={isAdding} onPress={add} />
        </>
      )}
    </Sheet>
  );
}
