import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components/ui';
import { saveUrl } from '@/services/save-file';

export function useDownload(): { download(url: string, name: string): void; downloading: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: ({ url, name }: { url: string; name: string }) => saveUrl(url, name),
    onError: () => toast.error('The download failed. Check your connection and try again.'),
  });
  return { download: (url, name) => mutate({ url, name }), downloading: isPending };
}
