import { CULL_REASONS, type CullReason } from '@gallery/contract/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { type Filter, FILTER_NAMES } from '../filters';

type Params = Partial<Record<'filter' | 'reason' | 'camera' | 'shooter' | 'person' | 'order', string>>;

export interface StreamFilter extends Pick<Params, 'camera' | 'shooter' | 'person'> {
  filter: Filter;
  /** Narrows Rejected. */
  reason: CullReason | undefined;
  name: string;
  oldestFirst: boolean;
  /** By a name, a camera, a shooter or a person. */
  isNarrowed: boolean;
  /** Differs for each list. */
  key: string;
  show(filter: Filter, reason?: CullReason): void;
  set(params: Params): void;
  setName(name: string): void;
  widen(): void;
}

/** Kept in the address, so that other screens can link to a filter and a reload keeps it. */
export function useStreamFilter(): StreamFilter {
  const { camera, shooter, person, order, ...params } = useLocalSearchParams<Params>();
  // The address follows a render late, which would drop typed letters.
  const [name, setName] = useState('');
  const filter = FILTER_NAMES.find((each) => each === params.filter) ?? 'all';
  const reason = filter === 'rejected' ? CULL_REASONS.find((each) => each === params.reason) : undefined;
  const narrowing = [name.trim(), camera, shooter, person];
  return {
    ...{ filter, reason, name, camera, shooter, person, setName },
    oldestFirst: order === 'oldest',
    isNarrowed: narrowing.some(Boolean),
    key: JSON.stringify([filter, reason, order, narrowing]),
    show: (next, why) => router.setParams({ filter: next === 'all' ? undefined : next, reason: why }),
    set: (next) => router.setParams(next),
    widen() {
      setName('');
      router.setParams({ camera: undefined, shooter: undefined, person: undefined });
    },
  };
}
