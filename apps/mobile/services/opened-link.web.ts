import { accountPathOf } from '@/utils/account-path';

/** In the tab's storage, because signing in with a provider leaves the page. */
const KEY = 'opened-path';

const opened = accountPathOf(location.pathname + location.search);
if (opened) sessionStorage.setItem(KEY, opened);

export function takeOpenedPath(): string | null {
  const taken = sessionStorage.getItem(KEY);
  sessionStorage.removeItem(KEY);
  return taken;
}
