import { CULL_REASONS, type CullReason } from '@gallery/contract/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { type Filter, FILTERS } from '@/features/photos/feed/tiles';

export interface StreamFilter {
  filter: Filter;
  /** Narrows Rejected. */
  reason: CullReason | undefined;
  show(filter: Filter, reason?: CullReason): void;
}

/** Kept in the address, so that other screens can link to a filter and a reload keeps it. */
export function useStreamFilter(): StreamFilter {
  const params = useLocalSearchParams<{ filter?: string; reason?: string }>();
  const filter = FILTERS.find((name) => name === params.filter) ?? 'all';
  return {
    filter,
    reason: filter === 'rejected' ? CULL_REASONS.find((name) => name === params.reason) : undefined,
    show: (next, reason) => router.setParams({ filter: next === 'all' ? undefined : next, reason }),
  };
}
