import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, Input } from '@/components/ui';
import { search } from '@/utils/search';

/** Not every phone can list them. A typed name works all the same. */
const ZONES = Intl.supportedValuesOf?.('timeZone') ?? [];
const MAX_OFFERED = 4;

interface TimeZoneFieldProps {
  value: string;
  onChange: (value: string) => void;
  hint?: string;
  error?: string;
}

/** A city's name is enough to be offered its zone. */
export function TimeZoneField({ value, onChange, ...field }: TimeZoneFieldProps): ReactElement {
  const offered = !value.trim() || ZONES.includes(value) ? [] : search(ZONES, value, (zone) => zone);
  return (
    <View>
      <Input
        {...field}
        label="Time zone"
        placeholder="Type a city"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={value}
        onChangeText={onChange}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        {offered.slice(0, MAX_OFFERED).map((zone) => (
          <Chip key={zone} label={zone} onPress={() => onChange(zone)} />
        ))}
      </View>
    </View>
  );
}
