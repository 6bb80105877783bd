import * as SecureStore from 'expo-secure-store';

const KEY = 'refresh-token';
// Uploads renew the session while the phone is locked in a pocket, when the default class cannot be read.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Whether a session can exist that this app has no record of. */
export const SESSION_MAY_BE_HIDDEN: boolean = false;

/** The server also sets the token as a cookie, which React Native would keep in a plain file. */
export const AUTH_COOKIES = 'omit';

export async function readRefreshToken(): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined;
}

export function writeRefreshToken(token: string | null): Promise<void> {
  return token === null ? SecureStore.deleteItemAsync(KEY, OPTIONS) : SecureStore.setItemAsync(KEY, token, OPTIONS);
}
