import { ApiError } from '@gallery/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { Persister, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { cacheStorage } from './cache-storage';

/** Under the 24.8 days that a timer can hold. */
const KEEP_MS = 21 * 24 * 60 * 60 * 1000;
const RETRIES = 2;

export const ME_KEY = ['me'];

/** A query's `meta`, to keep its data for an offline start. The data must be plain JSON. */
export const PERSISTED = { persist: true };

const isRefusal = (error: Error): boolean => error instanceof ApiError && error.status >= 400 && error.status < 500;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: KEEP_MS, retry: (failures, error) => failures < RETRIES && !isRefusal(error) },
    // A change made offline fails at once, instead of happening unseen later.
    mutations: { networkMode: 'always' },
  },
});
queryClient.setQueryDefaults(ME_KEY, { meta: PERSISTED });

const stored = createAsyncStoragePersister({ storage: cacheStorage, key: 'queries' });
let storedStamp = '';

/** Any query's activity asks for a save, and a large event's subjects are megabytes. Only new data is written. */
const persister: Persister = {
  ...stored,
  persistClient(client) {
    const stamp = client.clientState.queries
      .map(({ queryHash, state }) => [queryHash, state.dataUpdatedAt, state.dataUpdateCount])
      .join();
    if (stamp === storedStamp) return;
    storedStamp = stamp;
    return stored.persistClient(client);
  },
};

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: KEEP_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};

export async function clearQueries(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
