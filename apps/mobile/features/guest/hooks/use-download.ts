import { downloadProblem } from '@gallery/guest-client';
import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components/ui';

type Save = (url: string, name: string) => Promise<boolean | void>;

export function useDownload(save: Save): { download(url: string, name: string): void; downloading: boolean } {
  const { mutate, isPending } = useMutation({
    async mutationFn({ url, name }: { url: string; name: string }) {
      const problem = await downloadProblem(url);
      if (problem) toast.error(problem);
      else if (await save(url, name)) toast.success('Saved to your photos');
    },
    onError: () => toast.error('The download failed. Check your connection and try again.'),
  });
  return { download: (url, name) => mutate({ url, name }), downloading: isPending };
}
