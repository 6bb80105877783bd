import type { BrandImage, Branding, BrandingPatch } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { eventKeys } from '@/features/events/hooks/use-events';
import { api } from '@/services/api';
import type { PickedImage } from '@/services/pick-image';
import { PERSISTED, queryClient } from '@/services/query-client';

const brandingKey = (id: string): string[] => [...eventKeys.root(id), 'branding'];

export function useBranding(id: string): UseQueryResult<Branding> {
  return useQuery({
    queryKey: brandingKey(id),
    queryFn: () => api('GET /events/:id/branding', { params: { id } }),
    meta: PERSISTED,
  });
}

function useBrandingChange<Input>(
  id: string,
  send: (input: Input) => Promise<Branding>,
): UseMutationResult<Branding, Error, Input> {
  return useMutation({
    mutationFn: send,
    onSuccess(branding) {
      queryClient.setQueryData(brandingKey(id), branding);
      // The share link follows the domain.
      void queryClient.invalidateQueries({ queryKey: eventKeys.one(id) });
    },
  });
}

export function useSaveBranding(id: string): UseMutationResult<Branding, Error, BrandingPatch> {
  return useBrandingChange(id, (body) => api('PATCH /events/:id/branding', { params: { id }, body }));
}

/** Null removes the picture. */
export function useSetPicture(id: string, image: BrandImage): UseMutationResult<Branding, Error, PickedImage | null> {
  return useBrandingChange(id, (picked) => {
    const params = { id, image };
    if (!picked) return api('DELETE /events/:id/branding/:image', { params });
    const body = new FormData();
    body.append('image', picked.part);
    return api('POST /events/:id/branding/:image', { params, body });
  });
}

/** Null gives the domain up. */
export function useSetDomain(id: string): UseMutationResult<Branding, Error, string | null> {
  return useBrandingChange(id, (hostname) =>
    hostname === null
      ? api('DELETE /events/:id/domain', { params: { id } })
      : api('PUT /events/:id/domain', { params: { id }, body: { hostname } }),
  );
}

export function useCheckDomain(id: string): UseMutationResult<Branding, Error, void> {
  return useBrandingChange(id, () => api('POST /events/:id/domain/check', { params: { id } }));
}
