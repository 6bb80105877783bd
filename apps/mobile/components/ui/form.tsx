import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useOnce } from '@/hooks/use-once';
import { Input, type InputProps } from './input';

/** A form checked by one of the contract's schemas, so that it refuses exactly what the server would. It submits once. */
export function useZodForm<In extends FieldValues, Out extends FieldValues>(
  schema: z.ZodType<Out, In>,
  defaultValues: NoInfer<DefaultValues<In>>,
): UseFormReturn<In, unknown, Out> {
  const form = useForm<In, unknown, Out>({ resolver: zodResolver(schema), defaultValues });
  const once = useOnce();
  return { ...form, handleSubmit: (onValid, onInvalid) => () => once(form.handleSubmit(onValid, onInvalid)) };
}

interface FormFieldProps<In extends FieldValues, Out> extends InputProps {
  control: Control<In, unknown, Out>;
  name: FieldPath<In>;
}

export function FormField<In extends FieldValues, Out>({
  control,
  name,
  ...props
}: FormFieldProps<In, Out>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
