import { createContext, useContext, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/use-theme';
import { cn } from './cn';
import { Text } from './text';

/** A bottom sheet needs its own text input to move with the keyboard. */
export const TextInputContext = createContext<ComponentType<TextInputProps>>(TextInput);

export const INPUT_BOX =
  'min-h-11 rounded-xl border border-transparent bg-control px-3.5 py-2.5 text-[16px] text-ink web:placeholder-shown:text-ink';

export interface FieldProps {
  label: string;
  /** Keeps the label as the accessible name only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A label above any control, and its hint or error beneath. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  children,
}: FieldProps & { className?: string; children: ReactNode }): ReactElement {
  return (
    <View className={cn('gap-1.5', className)}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? <FormError message={error} /> : hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export function FormError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}

export type InputProps = FieldProps & TextInputProps;

export function Input({ label, hideLabel, hint, error, className, ...props }: InputProps): ReactElement {
  const Control = useContext(TextInputContext);
  const colors = useColors();
  return (
    <Field {...{ label, hideLabel, hint, error, className }}>
      <Control
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={cn(INPUT_BOX, props.multiline && 'min-h-32', error && 'border-danger')}
        {...props}
      />
    </Field>
  );
}
