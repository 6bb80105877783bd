import { type IssuedKey, newKey } from '@gallery/contract';
import type { Brand } from '@gallery/contract/rules';
import { type ReactElement, useState } from 'react';
import { Button, FormError, FormField, SegmentedControl, Sheet, Text, useZodForm } from '@/components/ui';
import { LinkCard } from '@/components/ui/link-card';
import { useIssueKey } from '../hooks/use-shooter-keys';
import { BrandPicker } from './brand-picker';
import { FtpSetup } from './ftp-setup';

export type KeyUse = 'app' | 'ftp';

const USES = [
  { value: 'app', label: 'Their phone' },
  { value: 'ftp', label: 'Camera’s FTP' },
] as const;

interface KeySheetProps {
  eventId: string;
  use: KeyUse;
  brand: Brand;
  onClose: () => void;
}

function Issued({ issued, eventId, onClose, ...first }: KeySheetProps & { issued: IssuedKey }): ReactElement {
  const [use, setUse] = useState(first.use);
  const [brand, setBrand] = useState(first.brand);
  return (
    <>
      <Text variant="caption">Shown only now. If it is lost, revoke it and make another.</Text>
      <SegmentedControl label="Use the key with" options={USES} value={use} onChange={setUse} />
      {use === 'app' ? (
        <>
          <LinkCard url={issued.url} name={issued.name} instruction="Scan with your phone to send your shots" />
          <Text variant="caption">They scan this in the app, from Sign In, and need no account.</Text>
        </>
      ) : (
        <>
          <BrandPicker brand={brand} onChange={setBrand} />
          <FtpSetup eventId={eventId} brand={brand} login={issued.ftp} />
        </>
      )}
      <Button label="Done" onPress={onClose} />
    </>
  );
}

export function KeySheet(props: KeySheetProps): ReactElement {
  const { eventId, use, onClose } = props;
  const { mutate, data: issued, error, isPending } = useIssueKey(eventId);
  const { control, handleSubmit, formState } = useZodForm(newKey, { name: '' });
  const submit = handleSubmit((body) => {
    if (!isPending) mutate(body);
  });
  const title = use === 'ftp' ? 'New FTP login' : 'Add a second shooter';

  return (
    <Sheet
      open
      title={issued ? `Key for ${issued.name}` : title}
      dirty={!issued && formState.isDirty}
      onClose={onClose}
    >
      {issued ? (
        <Issued {...props} issued={issued} />
      ) : (
        <>
          <FormField
            control={control}
            name="name"
            label="Who is shooting"
            hint="Their shots carry this name. The key adds photos to this event, and can see or change nothing else."
            autoFocus
            onSubmitEditing={() => submit()}
          />
          <FormError message={error?.message} />
          <Button label="Make key" loading={isPending} onPress={() => submit()} />
        </>
      )}
    </Sheet>
  );
}
