import { splitFileName, type GalleryEvent } from '@gallery/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { confirm, toast } from '@/components/ui';
import { api } from '@/services/api';
import { copyText } from '@/services/clipboard';
import { saveFile } from '@/services/save-file';
import { plural } from '@/utils/format';

export type ExportKind = 'copy' | 'list';

function acceptsRepeats(repeated: string[]): Promise<boolean> {
  return confirm({
    title: 'Some photos share a name',
    message: `${plural(repeated.length, 'name')}, such as ${repeated[0]}, came up more than once. A search by name finds all of them, the rejected ones too.`,
    confirmLabel: 'Export',
  });
}

export function useVerdictExport(event: GalleryEvent): UseMutationResult<void, Error, ExportKind> {
  return useMutation({
    mutationFn: async (kind) => {
      const params = { id: event.id };
      const { names, repeated } = await api('GET /events/:id/culling/export', { params });
      if (repeated.length > 0 && !(await acceptsRepeats(repeated))) return;
      if (kind === 'list') return saveFile(`${names.join('\n')}\n`, `${event.name} kept.txt`, 'text/plain');
      // Without extensions, a search finds the RAW files too.
      const stems = new Set(names.map((name) => splitFileName(name).stem));
      await copyText([...stems].join(', '));
      toast.success(`Copied ${plural(stems.size, 'name')}`);
    },
    onError: (error) => toast.error(error),
  });
}
