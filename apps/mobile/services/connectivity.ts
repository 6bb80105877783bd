import { within } from '@gallery/contract/client';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { hasNetwork, onNetworkChange } from './radio';
import { serverUrl } from './server-address';

/** Long, because uploads can fill a slow link for seconds. */
const PROBE_TIMEOUT_MS = 15_000;
const PROBE_EVERY_MS = { online: 20_000, offline: 3000, unreachable: 3000 };

/** `offline`: the device has no network. `unreachable`: it has one, such as a camera's, but our server does not answer. */
export type Connection = keyof typeof PROBE_EVERY_MS;

export const useConnectivity = create<{ status: Connection }>(() => ({ status: 'online' }));

export const useOnline = (): boolean => useConnectivity((state) => state.status === 'online');
export const isOnline = (): boolean => useConnectivity.getState().status === 'online';

let started = 0;
let settled = 0;

async function probe(): Promise<Connection> {
  const reply = await within(PROBE_TIMEOUT_MS, (signal) => fetch(`${serverUrl()}/health`, { signal })).catch(
    () => null,
  );
  // A hotel's sign-in page also answers 200, but not in JSON.
  if (reply?.ok && reply.headers.get('content-type')?.includes('json')) return 'online';
  return (await hasNetwork()) ? 'unreachable' : 'offline';
}

/** Asks our own server, whatever the radio says. */
export async function checkConnection(): Promise<boolean> {
  const turn = ++started;
  const status = serverUrl() ? await probe() : 'online';
  // A probe that hung on the previous network must not overrule a later one.
  if (turn > settled) {
    settled = turn;
    if (status !== useConnectivity.getState().status) useConnectivity.setState({ status });
  }
  return isOnline();
}

export function watchConnection(): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;
  const check = (): void => void checkConnection();

  function follow(): void {
    onlineManager.setOnline(isOnline());
    clearInterval(timer);
    timer = setInterval(check, PROBE_EVERY_MS[useConnectivity.getState().status]);
  }

  // Replaces react-query's own listener, which believes the browser.
  onlineManager.setEventListener(() => undefined);
  const stopFollowing = useConnectivity.subscribe(follow);
  const stopListening = onNetworkChange(check);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') check();
  });
  follow();
  check();

  return () => {
    clearInterval(timer);
    stopFollowing();
    stopListening();
    appState.remove();
  };
}
