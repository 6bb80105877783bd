import type { Mutation } from '@tanstack/react-query';
import { useState } from 'react';
import { queryClient } from '@/services/query-client';

type Once = <Result>(submit: () => Promise<Result>) => Promise<Result | undefined>;

function createOnce(): Once {
  const cache = queryClient.getMutationCache();
  let starting = false;
  let started: Mutation[] = [];
  return async (submit) => {
    if (starting || started.some(({ state }) => state.status === 'pending')) return undefined;
    const earlier = new Set(cache.getAll());
    starting = true;
    try {
      return await submit();
    } finally {
      started = cache.getAll().filter((mutation) => !earlier.has(mutation));
      starting = false;
    }
  };
}

/**
 * Ignores a submission while the requests of the last one are under way. `isPending` cannot do this: it reaches the
 * screen a render later, and a double tap is quicker.
 */
export function useOnce(): Once {
  return useState(createOnce)[0];
}
