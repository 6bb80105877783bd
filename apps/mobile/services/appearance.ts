import type { Scheme } from '@gallery/contract/palette';
import { Appearance } from 'react-native';
import type { ThemeChoice } from '@/hooks/use-theme';

/** NativeWind, keyboards and system dialogs all follow the app's appearance. */
export function applyTheme(choice: ThemeChoice, _shown: Scheme): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
