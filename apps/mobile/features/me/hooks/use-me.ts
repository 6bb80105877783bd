import type { User } from '@gallery/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/services/api';
import { ME_KEY } from '@/services/query-client';

export function useMe(): UseQueryResult<User> {
  return useQuery({ queryKey: ME_KEY, queryFn: () => api('GET /me') });
}
