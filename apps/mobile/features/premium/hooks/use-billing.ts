import type { Offer, User } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { billing } from '@/services/billing';
import { ME_KEY, queryClient } from '@/services/query-client';

export function useOffer(): UseQueryResult<Offer> {
  return useQuery({ queryKey: ['billing', 'offer'], queryFn: billing.getOffer });
}

export function useGetPremium(): UseMutationResult<User, Error, 'purchase' | 'restore'> {
  return useMutation({
    mutationFn: (way) => billing[way](),
    onSuccess: (user) => queryClient.setQueryData(ME_KEY, user),
  });
}
