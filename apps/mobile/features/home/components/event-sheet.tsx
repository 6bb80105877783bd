import { newEvent, type GalleryEvent } from '@gallery/contract';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { Button, DateInput, Field, FormError, FormField, SegmentedControl, Sheet, useZodForm } from '@/components/ui';
import { SENSITIVITY_HINTS, SENSITIVITY_OPTIONS } from '@/constants/sensitivity';
import { useCreateEvent, useUpdateEvent } from '@/features/events/hooks/use-events';
import { TimeZoneField } from './time-zone-field';

/** Creates an event, or with `event` changes its name, date and time zone. */
export function EventSheet({ event, onClose }: { event?: GalleryEvent; onClose: () => void }): ReactElement {
  const create = useCreateEvent();
  const update = useUpdateEvent(event?.id ?? '');
  const { error, isPending } = event ? update : create;
  const { control, handleSubmit, formState } = useZodForm(newEvent, {
    name: event?.name ?? '',
    date: event?.date ?? format(new Date(), 'yyyy-MM-dd'),
    sensitivity: 'medium',
    timeZone: event?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  });

  const submit = handleSubmit((values) => {
    const { name, date, timeZone } = values;
    if (event) update.mutate({ name, date, ...(timeZone !== event.timeZone && { timeZone }) }, { onSuccess: onClose });
    else create.mutate(values, { onSuccess: onClose });
  });

  return (
    <Sheet open title={event ? 'Edit event' : 'New event'} dirty={formState.isDirty} onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateInput label="Date" value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
        )}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field: { value = '', onChange }, fieldState }) => (
          <TimeZoneField
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
            hint={event && value !== event.timeZone ? 'Capture times are read again in this zone.' : undefined}
          />
        )}
      />
      {!event && (
        <Controller
          control={control}
          name="sensitivity"
          render={({ field: { value = 'medium', onChange } }) => (
            <Field label="Culling sensitivity" hint={SENSITIVITY_HINTS[value]}>
              <SegmentedControl
                label="Culling sensitivity"
                options={SENSITIVITY_OPTIONS}
                value={value}
                onChange={onChange}
              />
            </Field>
          )}
        />
      )}
      <FormError message={error?.message} />
      <Button label={event ? 'Save' : 'Create event'} loading={isPending} onPress={() => submit()} />
    </Sheet>
  );
}
