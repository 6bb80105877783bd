import * as Linking from 'expo-linking';
import { accountPathOf } from '@/utils/account-path';

let path = accountPathOf(Linking.getLinkingURL());
Linking.addEventListener('url', ({ url }) => (path = accountPathOf(url) ?? path));

/** The screen that the app was last asked to open, once. */
export function takeOpenedPath(): string | null {
  const taken = path;
  path = null;
  return taken;
}
