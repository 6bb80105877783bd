import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatDay } from '@/utils/format';
import { Button } from './button';
import { Field, type FieldProps } from './input';

export interface DateInputProps extends FieldProps {
  /** As year-month-day. */
  value: string;
  onChange: (value: string) => void;
}

export function DateInput({ value, onChange, ...field }: DateInputProps): ReactElement {
  const picker = {
    value: parseISO(value),
    onChange({ type }: DateTimePickerEvent, date?: Date): void {
      if (type === 'set' && date) onChange(format(date, 'yyyy-MM-dd'));
    },
  };
  return (
    <Field {...field}>
      {Platform.OS === 'ios' ? (
        <DateTimePicker
          {...picker}
          accessibilityLabel={field.label}
          display="compact"
          style={{ alignSelf: 'flex-start' }}
        />
      ) : (
        <Button
          variant="secondary"
          className="justify-start"
          icon={Calendar}
          label={formatDay(value)}
          aria-label={`${field.label}, ${formatDay(value)}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      )}
    </Field>
  );
}
