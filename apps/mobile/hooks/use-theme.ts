import { palette, type ColorName, type Scheme } from '@gallery/contract/palette';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSystemScheme } from './use-system-scheme';

export type ThemeChoice = Scheme | 'system';

export const useThemeChoice = create<{ choice: ThemeChoice }>()(
  persist((): { choice: ThemeChoice } => ({ choice: 'system' }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useScheme(): Scheme {
  const system = useSystemScheme();
  const choice = useThemeChoice((state) => state.choice);
  if (choice !== 'system') return choice;
  return system === 'dark' ? 'dark' : 'light';
}

/** For props that take no class name. */
export function useColors(): Record<ColorName, string> {
  return palette[useScheme()];
}
