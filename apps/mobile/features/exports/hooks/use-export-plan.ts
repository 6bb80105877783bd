import type { ExportFormat, ExportPlan, ExportProgress, ExportScope } from '@gallery/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';

const POLL_MS = 700;

export function useExportPlan(id: string, scope: ExportScope, format: ExportFormat): UseQueryResult<ExportPlan> {
  return useQuery({
    queryKey: [...eventKeys.root(id), 'export-plan', scope, format],
    queryFn: () => api('POST /events/:id/exports', { params: { id }, body: { scope, format } }),
    // Each request makes a new plan: one for each time that the sheet asks, and none behind its back.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useExportProgress(id: string, exportId: string): UseQueryResult<ExportProgress> {
  return useQuery({
    queryKey: [...eventKeys.root(id), 'export', exportId],
    queryFn: () => api('GET /events/:id/exports/:exportId', { params: { id, exportId } }),
    refetchInterval: ({ state }) => (state.data?.state === 'done' ? false : POLL_MS),
    gcTime: 0,
  });
}
