import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The events whose hint to publish has been followed. One that is still a draft after that is meant to be. */
export const useDraftHints = create(
  persist((): Record<string, boolean> => ({}), { name: 'draft-hints', storage: createJSONStorage(() => AsyncStorage) }),
);
