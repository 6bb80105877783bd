import { palette, type Scheme } from '@gallery/contract/palette';
import type { ThemeChoice } from '@/hooks/use-theme';

export function applyTheme(_choice: ThemeChoice, shown: Scheme): void {
  const root = document.documentElement;
  root.classList.toggle('dark', shown === 'dark');
  root.style.colorScheme = shown;
  root.style.backgroundColor = palette[shown].canvas;
}
