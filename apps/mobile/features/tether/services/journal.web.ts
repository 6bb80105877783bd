import type { Journal } from '@gallery/tether';
import { createStore, get, update } from 'idb-keyval';

const store = createStore('gallery-tether', 'journals');

export const journal: Journal = {
  read: async (name) => (await get<string>(name, store)) ?? '',
  append: (name, text) => update<string>(name, (before = '') => before + text, store),
};
