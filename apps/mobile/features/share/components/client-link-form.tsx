import { clientLinkSettings, MAX_CLIENT_SUBJECTS, pickLimit, type ClientLink } from '@gallery/contract';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import {
  Button,
  Chip,
  Field,
  FormError,
  FormField,
  SegmentedControl,
  Sheet,
  Switch,
  useZodForm,
} from '@/components/ui';
import { FaceImage } from '@/features/subjects/components/face-image';
import { useSubjects } from '@/features/subjects/hooks/use-subjects';
import { useChangeClientLink, useCreateClientLink } from '../hooks/use-client-links';

const settingsForm = clientLinkSettings.extend({
  pickLimit: z
    .string()
    .transform((typed) => (typed.trim() ? Number(typed) : null))
    .pipe(pickLimit.nullable()),
});
type SettingsControl = Control<z.input<typeof settingsForm>, unknown, z.output<typeof settingsForm>>;

const COVERS = [
  { value: 'event', label: 'Whole event' },
  { value: 'people', label: 'Chosen subjects' },
] as const;
const SUBJECTS_AT_FIRST = 24;

function SettingsFields({ control }: { control: SettingsControl }): ReactElement {
  const { field } = useController({ control, name: 'fullSize' });
  return (
    <>
      <FormField control={control} name="name" label="Client’s name" />
      <FormField
        control={control}
        name="pickLimit"
        label="Number of picks"
        placeholder="No limit"
        inputMode="numeric"
      />
      <Switch
        label="Clean full-size files"
        hint="No watermark, and Download all."
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

interface SubjectChoiceProps {
  eventId: string;
  chosen: string[];
  onChange(ids: string[]): void;
}

function SubjectChoice({ eventId, chosen, onChange }: SubjectChoiceProps): ReactElement {
  const [shown, setShown] = useState(SUBJECTS_AT_FIRST);
  const subjects = (useSubjects(eventId).data?.clusters ?? [])
    .filter(({ hidden, keptCount }) => !hidden && keptCount > 0)
    .sort((a, b) => Number(!a.name) - Number(!b.name) || b.keptCount - a.keptCount);
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {subjects.slice(0, shown).map(({ id, label, coverUrl }) => {
        const selected = chosen.includes(id);
        return (
          <View key={id} className="flex-row items-center gap-1">
            <FaceImage url={coverUrl} size={36} />
            <Chip
              label={label}
              selected={selected}
              disabled={!selected && chosen.length >= MAX_CLIENT_SUBJECTS}
              onPress={() => onChange(selected ? chosen.filter((each) => each !== id) : [...chosen, id])}
            />
          </View>
        );
      })}
      {subjects.length > shown && <Button variant="ghost" label="More" onPress={() => setShown(shown * 3)} />}
    </View>
  );
}

interface CoversFieldProps {
  eventId: string;
  /** Null for the whole event. */
  value: string[] | null;
  onChange(ids: string[] | null): void;
}

function CoversField({ eventId, value, onChange }: CoversFieldProps): ReactElement {
  return (
    <Field label="Photos" hint={value?.length === 0 ? 'Choose at least one subject.' : undefined}>
      <SegmentedControl
        label="Photos"
        options={COVERS}
        value={value ? 'people' : 'event'}
        onChange={(covers) => onChange(covers === 'event' ? null : (value ?? []))}
      />
      {value && <SubjectChoice eventId={eventId} chosen={value} onChange={onChange} />}
    </Field>
  );
}

interface NewClientLinkProps {
  eventId: string;
  onCreated(id: string): void;
  onClose(): void;
}

export function NewClientLinkSheet({ eventId, onCreated, onClose }: NewClientLinkProps): ReactElement {
  const form = useZodForm(settingsForm, { name: '', pickLimit: '', fullSize: false });
  const create = useCreateClientLink(eventId);
  const [clusterIds, setClusterIds] = useState<string[] | null>(null);
  const submit = form.handleSubmit((settings) =>
    create.mutate({ ...settings, clusterIds }, { onSuccess: ({ id }) => onCreated(id) }),
  );
  return (
    <Sheet open onClose={onClose} title="New client link" dirty={form.formState.isDirty}>
      <SettingsFields control={form.control} />
      <CoversField eventId={eventId} value={clusterIds} onChange={setClusterIds} />
      <FormError message={create.error?.message} />
      <Button label="Create link" disabled={clusterIds?.length === 0} loading={create.isPending} onPress={submit} />
    </Sheet>
  );
}

export function EditClientLinkSheet({ link, onClose }: { link: ClientLink; onClose(): void }): ReactElement {
  const form = useZodForm(settingsForm, {
    name: link.name,
    pickLimit: String(link.pickLimit ?? ''),
    fullSize: link.fullSize,
  });
  const change = useChangeClientLink(link);
  const [clusterIds, setClusterIds] = useState(link.clusterIds);
  const submit = form.handleSubmit((settings) => change.mutate({ ...settings, clusterIds }, { onSuccess: onClose }));
  return (
    <Sheet open onClose={onClose} title="Change client link" dirty={form.formState.isDirty}>
      <SettingsFields control={form.control} />
      <CoversField eventId={link.eventId} value={clusterIds} onChange={setClusterIds} />
      <FormError message={change.error?.message} />
      <Button label="Save" disabled={clusterIds?.length === 0} loading={change.isPending} onPress={submit} />
    </Sheet>
  );
}
