import { ApiError, PREVIEW_REPLACED, sameEdit, type EditParams, type EditPreview } from '@gallery/contract';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { usePremium } from '@/features/premium/hooks/use-premium';
import { api } from '@/services/api';

/** One request runs at a time, and the next carries the newest settings: a drag shows steps, and builds no backlog. */
export function usePreview(
  photoId: string,
  params: EditParams,
  { fullSize = false, enabled = true } = {},
): UseQueryResult<EditPreview> {
  const { standing } = usePremium();
  const [asked, setAsked] = useState(params);
  const preview = useQuery({
    queryKey: ['edit-preview', photoId, standing, asked, fullSize],
    queryFn: () => api('POST /photos/:id/edit-preview', { params: { id: photoId }, body: { params: asked, fullSize } }),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    // The "before" picture and the "after" picture can replace each other in the server's queue.
    retry: (_, error) => error instanceof ApiError && error.code === PREVIEW_REPLACED,
  });
  if (!preview.isFetching && !sameEdit(asked, params)) setAsked(params);
  return preview;
}
