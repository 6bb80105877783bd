import { CULL_REASONS, type CullReason, type CullSummary } from '@gallery/contract';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Card, ListRow, Section } from '@/components/ui';
import { REASONS } from '@/features/photos/reasons';

const byYou = (count: number): string | undefined => (count > 0 ? `${count} by you` : undefined);

export function VerdictSummary({ eventId, summary }: { eventId: string; summary: CullSummary }): ReactElement {
  const { kept, rejected, reasons, overrides, unculled, analysing, unreadable } = summary;
  const row = (count: number, filter: 'kept' | 'rejected', reason?: CullReason) => ({
    value: String(count),
    disabled: count === 0,
    onPress: () =>
      router.push({ pathname: '/event/[eventId]', params: { eventId, filter, ...(reason && { reason }) } }),
  });
  return (
    <Section title="Summary">
      <Card className="gap-0 p-0">
        <ListRow label="Kept" icon={Check} hint={byYou(overrides.kept)} {...row(kept, 'kept')} />
        <ListRow label="Rejected" icon={X} hint={byYou(overrides.rejected)} {...row(rejected, 'rejected')} />
        {CULL_REASONS.map((reason) => (
          <ListRow
            key={reason}
            className="min-h-11 pl-12"
            {...REASONS[reason]}
            {...row(reasons[reason], 'rejected', reason)}
          />
        ))}
        {unculled > 0 && (
          <ListRow
            label="Unculled"
            icon={Clock}
            hint={analysing > 0 ? `${analysing} being analysed` : 'Guests do not see these yet'}
            value={String(unculled)}
          />
        )}
        {unreadable > 0 && (
          <ListRow label="Could not be read" icon={FileX} hint="Their files are stored" value={String(unreadable)} />
        )}
      </Card>
    </Section>
  );
}
