import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Chip, ListRow, Sheet } from '@/components/ui';
import { plural } from '@/utils/format';
import type { Source } from '../sources';

interface SourceChipProps {
  label: string;
  icon: LucideIcon;
  sources: Source[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** Chooses one camera or shooter, and then lets it go. It is absent while there is no choice to make. */
export function SourceChip({ label, icon, sources, value, onChange }: SourceChipProps): ReactElement | null {
  const [open, setOpen] = useState(false);
  if (value) {
    const name = sources.find((source) => source.value === value)?.label ?? label;
    return <Chip selected label={name} icon={X} onPress={() => onChange(undefined)} />;
  }
  if (sources.length < 2) return null;
  return (
    <>
      <Chip label={label} icon={icon} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <View className="-mx-4">
          {sources.map((source) => (
            <ListRow
              key={source.value}
              label={source.label}
              value={plural(source.count, 'photo')}
              trailing={null}
              onPress={() => {
                setOpen(false);
                onChange(source.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
