import type { GalleryEvent } from '@gallery/contract';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Card, ListRow, Section, Spinner } from '@/components/ui';
import { useVerdictExport, type ExportKind } from '../hooks/use-verdict-export';
import { SidecarRow } from './sidecar-row';

const EXPORTS: { kind: ExportKind; label: string; hint: string; icon: LucideIcon }[] = [
  { kind: 'copy', label: 'Copy kept file names', hint: 'To paste into a file name search', icon: ClipboardList },
  { kind: 'list', label: 'Save kept file names', hint: 'A text file, one name a line', icon: FileText },
];

export function VerdictExport({ event, disabled }: { event: GalleryEvent; disabled: boolean }): ReactElement {
  const { mutate, isPending, variables } = useVerdictExport(event);
  return (
    <Section title="Lightroom and Capture One">
      <Card className="gap-0 p-0">
        {EXPORTS.map(({ kind, ...row }) => (
          <ListRow
            key={kind}
            {...row}
            disabled={disabled}
            trailing={isPending && variables === kind ? <Spinner /> : null}
            onPress={() => mutate(kind)}
          />
        ))}
        <SidecarRow eventId={event.id} disabled={disabled} />
      </Card>
    </Section>
  );
}
