// In a browser the token lives in the server's HttpOnly cookie, out of any script's reach.

export const SESSION_MAY_BE_HIDDEN = true;
export const AUTH_COOKIES = 'same-origin';

export async function readRefreshToken(): Promise<undefined> {}

export async function writeRefreshToken(): Promise<void> {}
