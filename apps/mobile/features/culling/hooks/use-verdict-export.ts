import { splitFileName, type GalleryEvent } from '@gallery/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { confirm, toast } from '@/components/ui';
import { api } from '@/services/api';
import { copyText } from '@/services/clipboard';
import { saveFile, saveUrl } from '@/services/save-file';
import { plural } from '@/utils/format';

export type ExportKind = 'copy' | 'list' | 'sidecars';

function acceptsRepeats(repeated: string[], kind: ExportKind): Promise<boolean> {
  const effect =
    kind === 'sidecars'
      ? 'Their sidecars are put in a folder for each photo, named by its capture time.'
      : 'A search by name finds all of them, the rejected ones too.';
  return confirm({
    title: 'Some photos share a name',
    message: `${plural(repeated.length, 'name')}, such as ${repeated[0]}, came up more than once. ${effect}`,
    confirmLabel: 'Export',
  });
}

export function useVerdictExport(event: GalleryEvent): UseMutationResult<void, Error, ExportKind> {
  return useMutation({
    mutationFn: async (kind) => {
      const params = { id: event.id };
      const { names, repeated, sidecarsUrl } = await api('GET /events/:id/culling/export', { params });
      if (repeated.length > 0 && !(await acceptsRepeats(repeated, kind))) return;
      if (kind === 'sidecars') return saveUrl(sidecarsUrl, `${event.name} sidecars.zip`);
      if (kind === 'list') return saveFile(`${names.join('\n')}\n`, `${event.name} kept.txt`, 'text/plain');
      // Without extensions, a search finds the RAW files too.
      const stems = new Set(names.map((name) => splitFileName(name).stem));
      await copyText([...stems].join(', '));
      toast.success(`Copied ${plural(stems.size, 'name')}`);
    },
    onError: (error) => toast.error(error),
  });
}
