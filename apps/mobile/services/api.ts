import { ApiError, createApi, resolveUrl, type Api } from '@gallery/contract';
import { checkConnection, useConnectivity } from './connectivity';
import { serverUrl } from './server-address';
import { renewSession, useSession } from './session';

const token = (): string | null => useSession.getState().token;
const send = createApi({ baseUrl: serverUrl, token, renew: renewSession }) as (...input: unknown[]) => Promise<unknown>;

export const api = (async (...input: unknown[]) => {
  try {
    if (!token()) await renewSession();
    return await send(...input);
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 0)) throw error;
    void checkConnection();
    throw useConnectivity.getState().status === 'online' ? error : new ApiError(0, error.code, "You're offline");
  }
}) as Api;

/** A URL from the server, made absolute. */
export function mediaUrl(url: string): string {
  return resolveUrl(serverUrl(), url);
}
