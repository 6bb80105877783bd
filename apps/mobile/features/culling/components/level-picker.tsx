import { SENSITIVITIES, type CullSummary, type Sensitivity } from '@gallery/contract';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn, Section, Text } from '@/components/ui';
import { SENSITIVITY_HINTS } from '@/constants/sensitivity';
import { levelName } from '../wording';

interface LevelPickerProps {
  value: Sensitivity;
  inUse: Sensitivity;
  levels: CullSummary['levels'];
  onChange: (level: Sensitivity) => void;
}

/** Choosing a level only previews it: nothing changes until a run. */
export function LevelPicker({ value, inUse, levels, onChange }: LevelPickerProps): ReactElement {
  return (
    <Section title="Sensitivity" accessory={<Text variant="caption">{`${levelName(inUse)} is in use`}</Text>}>
      <View role="radiogroup" aria-label="Sensitivity" className="flex-row gap-2">
        {SENSITIVITIES.map((level) => {
          const { kept, rejected } = levels[level];
          const isChosen = level === value;
          const [strong, soft] = isChosen ? (['on-primary', 'on-primary'] as const) : (['ink', 'muted'] as const);
          return (
            <Pressable
              key={level}
              role="radio"
              aria-checked={isChosen}
              aria-label={`${levelName(level)}: keeps ${kept} of ${kept + rejected}`}
              onPress={() => onChange(level)}
              className={cn('flex-1 gap-1 rounded-xl p-3 active:opacity-60', isChosen ? 'bg-primary' : 'bg-card')}
            >
              <Text variant="label" tone={strong}>
                {levelName(level)}
              </Text>
              {kept + rejected > 0 && (
                <>
                  <Text tone={strong} className="text-2xl font-bold">
                    {kept}
                  </Text>
                  <Text variant="tiny" tone={soft}>{`kept of ${kept + rejected}`}</Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
      <Text variant="caption">{SENSITIVITY_HINTS[value]}</Text>
    </Section>
  );
}
