import { premiumSettingsIn, type Preset } from '@gallery/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ActionMenu, Card, ChoiceRow, confirm, toast } from '@/components/ui';
import { describeEdit } from '@/features/editor/describe-edit';
import { PremiumBadge } from '@/features/premium/components/premium-badge';
import { usePremium } from '@/features/premium/hooks/use-premium';
import { useDeletePreset } from '@/features/editor/hooks/use-presets';
import { PresetNameSheet } from '@/features/editor/components/preset-name-sheet';

interface PresetListProps {
  presets: Preset[];
  /** Null for custom settings. */
  chosenId: string | null;
  onChoose: (id: string | null) => void;
}

export function PresetList({ presets, chosenId, onChoose }: PresetListProps): ReactElement {
  const { standing, isPremium, openPaywall } = usePremium();
  const remove = useDeletePreset();
  const [renaming, setRenaming] = useState<Preset | null>(null);

  async function askToDelete({ id, name }: Preset): Promise<void> {
    const message = 'Photos that were retouched with it stay as they are.';
    if (await confirm({ title: `Delete “${name}”?`, message, confirmLabel: 'Delete', destructive: true })) {
      remove.mutate(id, { onError: toast.error });
    }
  }

  const menuOf = (preset: Preset): ReactElement => (
    <ActionMenu
      label={`Options for ${preset.name}`}
      title={preset.name}
      actions={[
        { label: 'Rename', icon: Pencil, onPress: () => setRenaming(preset) },
        { label: 'Delete', icon: Trash, destructive: true, onPress: () => void askToDelete(preset) },
      ]}
    />
  );

  return (
    <Card className="gap-0 p-0">
      {presets.map((preset) => {
        const [gated] = premiumSettingsIn(preset.params);
        return (
          <ChoiceRow
            key={preset.id}
            label={preset.name}
            hint={describeEdit(preset.params)}
            chosen={preset.id === chosenId}
            onPress={() => (gated && standing === 'free' ? openPaywall(gated) : onChoose(preset.id))}
            badge={gated && !isPremium && <PremiumBadge />}
            menu={preset.ownerId !== null && menuOf(preset)}
          />
        );
      })}
      <ChoiceRow label="Custom" hint="Set the sliders yourself" chosen={!chosenId} onPress={() => onChoose(null)} />
      {renaming && <PresetNameSheet preset={renaming} params={renaming.params} onClose={() => setRenaming(null)} />}
    </Card>
  );
}
