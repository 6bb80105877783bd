import type { ReactElement } from 'react';
import { cn } from './cn';
import type { DateInputProps } from './date-input';
import { Field, INPUT_BOX } from './input';

export function DateInput({ value, onChange, ...field }: DateInputProps): ReactElement {
  return (
    <Field {...field}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={cn(INPUT_BOX, field.error && 'border-danger')}
      />
    </Field>
  );
}
