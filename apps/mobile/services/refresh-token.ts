import { keychain } from './keychain';

const KEY = 'refresh-token';

/** Whether a session can exist that this app has no record of. */
export const SESSION_MAY_BE_HIDDEN: boolean = false;

/** The server also sets the token as a cookie, which React Native would keep in a plain file. */
export const AUTH_COOKIES = 'omit';

export async function readRefreshToken(): Promise<string | undefined> {
  return (await keychain.getItem(KEY)) ?? undefined;
}

export function writeRefreshToken(token: string | null): Promise<void> {
  return token === null ? keychain.removeItem(KEY) : keychain.setItem(KEY, token);
}
