import { MIN_PRINT_EDGE, type ExportFormat, type ExportPlan, type ExportScope } from '@gallery/contract';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Checkbox,
  Field,
  FormError,
  Icon,
  Notice,
  ProgressBar,
  QueryState,
  SegmentedControl,
  Sheet,
  Text,
} from '@/components/ui';
import { saveUrl } from '@/services/save-file';
import { errorMessage } from '@/utils/error-message';
import { formatBytes, plural } from '@/utils/format';
import { useExportPlan, useExportProgress } from '../hooks/use-export-plan';

const FORMATS = [
  { value: 'print', label: 'For print' },
  { value: 'originals', label: 'Originals' },
] as const;
const FORMAT_HINTS: Record<ExportFormat, string> = {
  print: 'Full-size sRGB JPEGs with your edits and no watermark, numbered in order.',
  originals: 'The files as they were uploaded, RAW included. They keep any location and serial number.',
};
/** Of each reason. The ZIP lists them all. */
const MAX_LISTED = 12;

function LeftOut({ files, verb }: { files: ExportPlan['leftOut']; verb: string }): ReactElement | null {
  if (files.length === 0) return null;
  const lines = [...new Set(files.map(({ reason }) => reason))].map((reason) => {
    const names = files.filter((file) => file.reason === reason).map(({ name }) => name);
    const more = names.length > MAX_LISTED ? ` and ${names.length - MAX_LISTED} more` : '';
    return `${names.slice(0, MAX_LISTED).join(', ')}${more}: ${reason}`;
  });
  return <Notice tone="danger" message={[`${plural(files.length, 'file')} ${verb}:`, ...lines].join('\n')} />;
}

function Summary({ plan }: { plan: ExportPlan }): ReactElement {
  const facts = [
    plural(plan.photoCount, 'photo'),
    plan.fileCount !== plan.photoCount && plural(plan.fileCount, 'file'),
    plan.folderCount > 1 && plural(plan.folderCount, 'folder'),
    `about ${formatBytes(plan.estimatedBytes)}`,
  ];
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-control p-4">
      <Icon as={FolderArchive} size={28} strokeWidth={1.4} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {plan.fileName}
        </Text>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
    </View>
  );
}

interface ProgressProps {
  eventId: string;
  plan: ExportPlan;
  onRetry(): void;
  onClose(): void;
}

function Progress({ eventId, plan, onRetry, onClose }: ProgressProps): ReactElement {
  const { state, done = 0, total = plan.fileCount, missing = [] } = useExportProgress(eventId, plan.id).data ?? {};
  if (state === 'interrupted') {
    const message = 'The download stopped before the end, so the ZIP is incomplete.';
    return <Notice tone="danger" message={message} action={{ label: 'Try again', onPress: onRetry }} />;
  }
  return (
    <>
      <LeftOut files={missing} verb="could not be added" />
      {state === 'done' ? (
        <>
          <Notice tone="success" icon={CircleCheck} message={`${plural(total - missing.length, 'file')} exported.`} />
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <View className="gap-2">
          <ProgressBar label="Export progress" value={done / total} />
          <Text variant="caption">
            {done} of {plural(total, 'file')}. The download goes on if you close this.
          </Text>
        </View>
      )}
    </>
  );
}

interface ExportSheetProps {
  eventId: string;
  scope: ExportScope;
  onClose(): void;
}

function ExportForm({ eventId, scope, onClose }: ExportSheetProps): ReactElement {
  const [format, setFormat] = useState<ExportFormat>('print');
  const [includeHidden, setIncludeHidden] = useState(scope.includeHidden ?? false);
  const planned = useExportPlan(eventId, { ...scope, includeHidden }, format);
  const download = useMutation({ mutationFn: ({ url, fileName }: ExportPlan) => saveUrl(url, fileName) });
  const started = download.isPending || download.isSuccess;
  return (
    <>
      <Field label="Files" hint={FORMAT_HINTS[format]}>
        <SegmentedControl label="Files" options={FORMATS} value={format} onChange={setFormat} disabled={started} />
      </Field>
      <QueryState query={planned}>
        {(plan) => (
          <>
            {plan.fileCount > 0 && <Summary plan={plan} />}
            {plan.hiddenCount > 0 && (
              <Checkbox
                label={`Include ${plural(plan.hiddenCount, 'photo that is', 'photos that are')} hidden from guests`}
                value={includeHidden}
                onChange={setIncludeHidden}
                disabled={started}
              />
            )}
            {plan.tooSmallCount > 0 && (
              <Notice
                tone="warning"
                message={`${plural(plan.tooSmallCount, 'photo is', 'photos are')} under ${MIN_PRINT_EDGE} px, too small for a full page. The file names say which.`}
              />
            )}
            <LeftOut files={plan.leftOut} verb="will be left out" />
            <FormError message={download.error && errorMessage(download.error)} />
            {started ? (
              <Progress eventId={eventId} plan={plan} onRetry={() => download.mutate(plan)} onClose={onClose} />
            ) : (
              <Button
                label="Download ZIP"
                icon={Download}
                disabled={plan.fileCount === 0}
                onPress={() => download.mutate(plan)}
              />
            )}
          </>
        )}
      </QueryState>
    </>
  );
}

export function ExportSheet(props: ExportSheetProps): ReactElement {
  return (
    <Sheet open title="Export" onClose={props.onClose}>
      <ExportForm {...props} />
    </Sheet>
  );
}
