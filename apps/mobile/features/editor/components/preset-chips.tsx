import { premiumSettingsIn, sameEdit, type EditParams } from '@gallery/contract';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui';
import { usePremium } from '@/features/premium/hooks/use-premium';
import { usePresets } from '../hooks/use-presets';

export function PresetChips({
  params,
  onChoose,
}: {
  params: EditParams;
  onChoose: (params: EditParams) => void;
}): ReactElement {
  const { data: presets = [] } = usePresets();
  const { standing, openPaywall } = usePremium();
  return (
    <ChipRow>
      {presets.map((preset) => {
        const [locked] = standing === 'free' ? premiumSettingsIn(preset.params) : [];
        return (
          <Chip
            key={preset.id}
            label={preset.name}
            icon={locked && Lock}
            selected={sameEdit(preset.params, params)}
            onPress={() => (locked ? openPaywall(locked) : onChoose(preset.params))}
          />
        );
      })}
    </ChipRow>
  );
}
