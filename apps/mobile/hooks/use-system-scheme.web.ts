import type { Scheme } from '@gallery/contract/palette';
import { create } from 'zustand';

const dark = matchMedia('(prefers-color-scheme: dark)');
const schemeOf = ({ matches }: { matches: boolean }): Scheme => (matches ? 'dark' : 'light');

// Chromium drops the event if `dark.matches` is read just after a change. React Native's hook reads it at every render.
export const useSystemScheme = create(() => schemeOf(dark));
dark.addEventListener('change', (event) => useSystemScheme.setState(schemeOf(event)));
