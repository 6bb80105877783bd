import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('gallery-cache', 'lists');

export const cacheStorage = {
  getItem: async (key: string): Promise<string | null> => (await get<string>(key, store)) ?? null,
  setItem: (key: string, value: string): Promise<void> => set(key, value, store),
  removeItem: (key: string): Promise<void> => del(key, store),
};
