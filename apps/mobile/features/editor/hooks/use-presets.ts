import type { EditParams, Preset } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

const PRESETS_KEY = ['presets'];
const reload = (): Promise<void> => queryClient.invalidateQueries({ queryKey: PRESETS_KEY });

export function usePresets(): UseQueryResult<Preset[]> {
  return useQuery({ queryKey: PRESETS_KEY, queryFn: async () => (await api('GET /presets')).presets });
}

/** Renames the preset with `id`, or else makes a new one. */
export function useSavePreset(): UseMutationResult<Preset, Error, { id?: string; name: string; params: EditParams }> {
  return useMutation({
    mutationFn: ({ id, name, params }) =>
      id
        ? api('PATCH /presets/:id', { params: { id }, body: { name } })
        : api('POST /presets', { body: { name, params } }),
    onSuccess: reload,
  });
}

export function useDeletePreset(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => api('DELETE /presets/:id', { params: { id } }), onSuccess: reload });
}
