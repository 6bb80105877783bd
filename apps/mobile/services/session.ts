import { ApiError, createApi, type Api, type Session, within } from '@gallery/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { clearImageCache } from './image-cache';
import { clearQueries, ME_KEY, queryClient } from './query-client';
import { AUTH_COOKIES, readRefreshToken, SESSION_MAY_BE_HIDDEN, writeRefreshToken } from './refresh-token';
import { loadServerUrl, serverUrl } from './server-address';

const USER_KEY = 'session-user';
/** Stored in the place of a user id, so that a cookie which outlived an offline sign-out is not used again. */
const SIGNED_OUT = 'signed-out';
const AUTH_TIMEOUT_MS = 30_000;

/** `expired` is not the user's wish, so shots that wait for upload must outlive it. */
export type SessionEnd = 'signed-out' | 'deleted' | 'expired';
type EndListener = (reason: SessionEnd, userId: string) => void | Promise<void>;

interface SessionState {
  status: 'restoring' | 'signed-in' | 'signed-out';
  userId: string | null;
  /** Null after an offline start, until the first renewal. */
  token: string | null;
  endedBy: SessionEnd | null;
}

export const useSession = create<SessionState>(() => ({
  status: 'restoring',
  userId: null,
  token: null,
  endedBy: null,
}));

const send = createApi({ baseUrl: serverUrl, credentials: AUTH_COOKIES }) as (
  name: string,
  input: object,
) => Promise<unknown>;

/** For signing in and out. It gives up in time, since Android waits for ever on an address that does not answer. */
export const publicApi = ((name: string, input?: object) =>
  within(AUTH_TIMEOUT_MS, (signal) => send(name, { ...input, signal }))) as Api;

const endListeners = new Set<EndListener>();
let renewal: Promise<boolean> | null = null;

export function onSessionEnd(listener: EndListener): () => void {
  endListeners.add(listener);
  return () => endListeners.delete(listener);
}

export async function startSession({ token, refreshToken, user }: Session): Promise<void> {
  // Another tab of this browser may have signed in to a different account.
  const { userId } = useSession.getState();
  if (userId && userId !== user.id) await endSession('expired');
  // The last sign-out may have been cut short before it had cleared its lists.
  if (!userId) await clearQueries();
  await Promise.all([writeRefreshToken(refreshToken), AsyncStorage.setItem(USER_KEY, user.id)]);
  queryClient.setQueryData(ME_KEY, user);
  useSession.setState({ status: 'signed-in', userId: user.id, token, endedBy: null });
}

/** Forgets the account on this device, with every cached list and picture. */
export async function endSession(reason: SessionEnd): Promise<void> {
  const { userId } = useSession.getState();
  if (!userId) return;
  const listeners = [...endListeners];
  useSession.setState({ status: 'signed-out', userId: null, token: null, endedBy: reason });
  await Promise.allSettled([
    writeRefreshToken(null),
    AsyncStorage.setItem(USER_KEY, SIGNED_OUT),
    clearQueries(),
    clearImageCache(),
    ...listeners.map(async (listener) => listener(reason, userId)),
  ]);
}

async function renew(): Promise<boolean> {
  const before = useSession.getState();
  const isStillWanted = (): boolean => useSession.getState().userId === before.userId;
  if (before.status === 'signed-out') return false;
  try {
    const body = { refreshToken: await readRefreshToken() };
    const session = await publicApi('POST /auth/refresh', { body });
    if (!isStillWanted()) return false;
    await startSession(session);
    return before.userId === null || before.userId === session.user.id;
  } catch (error) {
    // Only the server's refusal ends a session. A poor network or a busy server does not.
    if (!(error instanceof ApiError && error.status === 401)) throw error;
    if (!isStillWanted()) return false;
    // Waiting shots stay even so: a server that was restored from an older backup says the same.
    await endSession('expired');
    if (error.code === 'account_deleted') useSession.setState({ endedBy: 'deleted' });
    return false;
  }
}

/** One renewal shared by all callers. False once signed out; throws when the server cannot be reached. */
export function renewSession(): Promise<boolean> {
  return (renewal ??= renew().finally(() => (renewal = null)));
}

/** Needs no network for an account that was signed in before. */
export async function restoreSession(): Promise<void> {
  const [userId] = await Promise.all([AsyncStorage.getItem(USER_KEY), loadServerUrl()]);
  if (userId && userId !== SIGNED_OUT) return useSession.setState({ status: 'signed-in', userId });
  const found = !userId && SESSION_MAY_BE_HIDDEN && (await renewSession().catch(() => false));
  if (!found) useSession.setState({ status: 'signed-out' });
}

export async function signOut(): Promise<void> {
  const body = { refreshToken: await readRefreshToken() };
  // Signing out must work offline; the server's session then runs out by itself.
  const told = publicApi('POST /auth/sign-out', { body }).catch(() => {});
  await Promise.all([endSession('signed-out'), told]);
}
