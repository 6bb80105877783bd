import { domainForm, type Branding } from '@gallery/contract';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  confirm,
  FormError,
  FormField,
  IconButton,
  Section,
  Text,
  toast,
  useZodForm,
} from '@/components/ui';
import { PremiumLock } from '@/features/premium/components/premium-lock';
import { usePremium } from '@/features/premium/hooks/use-premium';
import { copyText } from '@/services/clipboard';
import { useCheckDomain, useSetDomain } from '../hooks/use-branding';

const STATES = {
  pending: {
    label: 'Pending',
    tone: 'warning',
    hint: 'Add this record at your DNS provider. It is checked every hour for 72 hours.',
  },
  verified: {
    label: 'Verified',
    tone: 'success',
    hint: 'Keep this record. Give guests the link in Share, which now uses this domain. The domain alone opens nothing.',
  },
  failed: {
    label: 'Failed',
    tone: 'danger',
    hint: 'The hourly checks have stopped. Correct the record, then check again.',
  },
  paused: {
    label: 'Paused',
    tone: 'muted',
    hint: 'Without Premium, the gallery uses the default address. Links that use this domain lead there.',
  },
} as const;

function AddDomain({ eventId }: { eventId: string }): ReactElement {
  const form = useZodForm(domainForm, { hostname: '' });
  const domain = useSetDomain(eventId);
  const submit = form.handleSubmit(({ hostname }) => domain.mutate(hostname));
  return (
    <>
      <Text variant="caption">Use a subdomain. The gallery’s link and QR code will then use it.</Text>
      <PremiumLock group feature="customDomain">
        <View className="gap-2">
          <FormField
            control={form.control}
            name="hostname"
            label="Domain"
            placeholder="photos.yourstudio.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
          <FormError message={domain.error?.message} />
          <Button variant="secondary" label="Add domain" loading={domain.isPending} onPress={submit} />
        </View>
      </PremiumLock>
    </>
  );
}

function RecordLine({ label, value }: { label: string; value: string }): ReactElement {
  const copy = (): Promise<void> => copyText(value).then(() => toast.success(`${label} copied`), toast.error);
  return (
    <View className="-mr-2 flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Text selectable variant="label">
          {value}
        </Text>
      </View>
      <IconButton label={`Copy ${label}`} icon={Copy} color="muted" onPress={copy} />
    </View>
  );
}

function DomainRecord({ branding, state }: { branding: Branding; state: keyof typeof STATES }): ReactElement {
  const { eventId, customDomain, domainTarget, domainProblem } = branding;
  const { isPremium, openPaywall } = usePremium();
  const check = useCheckDomain(eventId);
  const domain = useSetDomain(eventId);

  function checkNow(): void {
    if (!isPremium) return openPaywall('customDomain');
    check.mutate(undefined, {
      onSuccess: ({ domainProblem: problem }) =>
        problem ? toast.info(problem) : toast.success('The domain is verified'),
    });
  }

  async function remove(): Promise<void> {
    const message = 'Links and QR codes that use it stop working. The gallery stays at its default address.';
    if (await confirm({ title: `Remove ${customDomain}?`, message, confirmLabel: 'Remove', destructive: true }))
      domain.mutate(null);
  }

  return (
    <Card>
      {domainTarget && <Text variant="caption">{STATES[state].hint}</Text>}
      <RecordLine label={domainTarget ? 'CNAME name' : 'Domain'} value={customDomain ?? ''} />
      {domainTarget && <RecordLine label="CNAME target" value={domainTarget} />}
      {domainProblem ? (
        <Text variant="caption" tone="warning">
          {domainProblem}
        </Text>
      ) : null}
      <FormError message={(check.error ?? domain.error)?.message} />
      <View className="flex-row gap-2">
        <Button className="flex-1" variant="secondary" label="Check now" loading={check.isPending} onPress={checkNow} />
        <Button
          variant="danger"
          label="Remove"
          aria-label="Remove domain"
          loading={domain.isPending}
          onPress={remove}
        />
      </View>
    </Card>
  );
}

export function DomainSection({ branding }: { branding: Branding }): ReactElement {
  const { isPremium } = usePremium();
  const state = isPremium || branding.domainState === 'none' ? branding.domainState : 'paused';
  return (
    <Section
      title="Custom domain"
      accessory={state !== 'none' && <Badge label={STATES[state].label} tone={STATES[state].tone} />}
    >
      {state === 'none' ? <AddDomain eventId={branding.eventId} /> : <DomainRecord branding={branding} state={state} />}
    </Section>
  );
}
