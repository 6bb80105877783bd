import { randomUUID } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { palette } from '@gallery/contract/palette';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { saveToLibraryAsync } from 'expo-media-library';
import { getLastNotificationResponse } from 'expo-notifications';
import * as Sharing from 'expo-sharing';
import { colorScheme } from 'nativewind';
import { AppState, Platform, StyleSheet } from 'react-native';
import * as meHooks from '@/features/me/hooks/use-me';
import { api } from '@/services/api';
import { cacheStorage } from '@/services/cache-storage';
import { checkConnection } from '@/services/connectivity';
import { notifier } from '@/services/notifier';
import '@/services/opened-link';
import { queryClient } from '@/services/query-client';
import { readRefreshToken } from '@/services/refresh-token';
import { savePhoto, saveUrl } from '@/services/save-file';
import { endSession, useSession } from '@/services/session';
import { currentPath, fill, openApp, press, shown, signIn, world } from './support/app';
import { pathOf } from './support/file-system';

jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  __esModule: true,
  default: { scheduleNotificationAsync: jest.fn(async () => 'id') },
}));
jest.mock('@/features/me/hooks/use-me', () => ({
  useMe: jest.fn(jest.requireActual('@/features/me/hooks/use-me').useMe),
}));

/** The app's own listener, which is there before the router's. */
const openLink = jest.mocked(Linking.addEventListener).mock.calls[0]![1];
const newAddress = () => `${randomUUID()}@example.com`;
const plainStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(() => endSession('signed-out'));

test('class names take their colours from the palette, in light and in dark', async () => {
  for (const scheme of ['dark', 'light'] as const) {
    colorScheme.set(scheme);
    openApp('/sign-in');
    const [r, g, b] = [1, 3, 5].map((at) => parseInt(palette[scheme].primary.slice(at, at + 2), 16));
    await waitFor(() =>
      expect(StyleSheet.flatten(screen.getByRole('button', { name: 'Sign in' }).props.style)).toMatchObject({
        backgroundColor: `rgba(${r}, ${g}, ${b}, 1)`,
        minHeight: 44,
      }),
    );
    screen.unmount();
  }
});

test('a new user gives the server address, signs up, creates an event and uploads from the photo library', async () => {
  openApp('/');
  await press('Create an account');
  await fill('Server address', 'http://photos.example.com');
  await fill('Email', newAddress());
  await fill('Password', world.password!);
  await press('Create account');
  await shown(/Use https/);
  await fill('Server address', `${world.url!.replace('http://', '')}/app/`);
  await press('Create account');

  await press('New event');
  await fill('Name', 'Harbour Regatta');
  await press('Create event');
  await shown(/0 photos/);
  const refreshToken = (await readRefreshToken())!;
  expect(await plainStorage()).not.toContain(refreshToken);
  expect(await plainStorage()).not.toContain(useSession.getState().token);

  const picked = new File(Paths.cache, 'picked.jpg');
  copyFileSync(world.photoPath!, pathOf(picked.uri));
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: picked.uri, fileName: 'IMG_7.JPG' }] } as any);
  // Android's photo picker gives no true name, so its document picker stands in there.
  const asset = { uri: `content://media${world.photoPath}`, name: 'IMG_7.JPG' };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: Platform.OS === 'android' ? [asset] : [] } as any);
  await press(/Harbour Regatta/, 'link');
  await press('Import');
  await press('Photo library');
  await waitFor(async () => expect((await api('GET /me')).storageBytes).toBe(statSync(world.photoPath!).size));
  await shown(/IMG_7.JPG/);
});

test('a start without a network opens the saved events, and signing out removes them', async () => {
  await signIn();
  openApp('/');
  await shown('Smith Wedding');
  await waitFor(async () => expect(await cacheStorage.getItem('queries')).toContain('Smith Wedding'));
  screen.unmount();

  queryClient.clear();
  useSession.setState(useSession.getInitialState());
  const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected: false } as any);
  openApp('/');
  await shown('Smith Wedding');
  await shown(/No network/);

  await press('Me', 'tab');
  await press('Sign out');
  await shown('Server address');
  await waitFor(async () => expect(await readRefreshToken()).toBeUndefined());
  const cache = pathOf(Paths.cache.uri);
  await waitFor(() =>
    expect(
      readdirSync(cache)
        .map((name) => readFileSync(cache + name, 'utf8'))
        .join(),
    ).not.toContain('Smith'),
  );
  network.mockRestore();
  await checkConnection();
});

test('a screen that throws offers a way back, and the rest of the app keeps running', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const useMe = jest.mocked(meHooks.useMe);
  const working = useMe.getMockImplementation();
  await signIn();
  useMe.mockImplementation(() => {
    throw new Error('A fault');
  });
  openApp('/paywall');
  await shown('This screen stopped working');
  useMe.mockImplementation(working);
  await press('Go back');
  await shown('Smith Wedding');
  log.mockRestore();
});

test('a notification is raised only while the app is out of sight', async () => {
  const { scheduleNotificationAsync } = jest.requireMock('expo-notifications/build/NotificationScheduler').default;
  for (const state of ['active', 'background']) {
    Object.assign(AppState, { currentState: state });
    await notifier.notify('uploads-failed', { eventId: 'e', count: 2 });
  }
  Object.assign(AppState, { currentState: 'active' });
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(scheduleNotificationAsync.mock.calls[0][1]).toMatchObject({
    title: '2 uploads failed',
    data: { eventId: 'e' },
  });
});

test('a download reaches the share sheet under a safe name, and goes with the account', async () => {
  await signIn();
  const { downloads } = await api('GET /photos/:id', { params: { id: world.photoId! } });
  for (let n = 0; n < 2; n++) await saveUrl(downloads[0]!.url, '../Zoë #1?.jpg');
  const shared = new File(jest.mocked(Sharing.shareAsync).mock.lastCall![0]);
  expect(shared.uri).toMatch(/\/outgoing\/[^/]+\.jpg$/);
  expect(shared.size).toBeGreaterThan(10_000);
  await endSession('signed-out');
  expect(shared.exists).toBe(false);
});

test('a refused download is never offered as the file, and Android saves a photo to its library', async () => {
  await signIn();
  const { url } = (await api('GET /photos/:id', { params: { id: world.photoId! } })).downloads[0]!;
  jest.mocked(Sharing.shareAsync).mockClear();
  await expect(saveUrl(url.replace('sig=', 'sig=x'), 'a.jpg')).rejects.toThrow(/did not send/);
  expect(Sharing.shareAsync).not.toHaveBeenCalled();

  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  expect(await savePhoto(url, 'a.jpg')).toBe(Platform.OS === 'android');
  version.mockRestore();
  const [uri] = jest.mocked(Platform.OS === 'android' ? saveToLibraryAsync : Sharing.shareAsync).mock.lastCall!;
  expect(new File(uri).size).toBeGreaterThan(10_000);
});

test('the tap that starts the app opens its event', async () => {
  await signIn();
  const tap = { notification: { request: { content: { data: { eventId: world.eventId } } } } };
  jest.mocked(getLastNotificationResponse).mockReturnValueOnce(tap as any);
  useSession.setState(useSession.getInitialState());
  openApp('/');
  await shown('Import');
  expect(currentPath()).toBe(`/event/${world.eventId}`);
});

test('a link that arrives on the Sign In screen is followed after sign-in', async () => {
  openApp('/');
  await shown('Server address');
  for (const url of [`tetheredgallery://event/${world.eventId}/share`, 'tetheredgallery://oauth?code=1']) {
    openLink({ url });
  }
  await signIn();
  await shown('Copy link');
});

test("a guest's picture that failed is asked for again", async () => {
  await signIn();
  openApp(`/g/${world.slug}`);
  await shown(/^Photo taken/);
  const first = () => within(screen.getAllByLabelText(/^Photo taken/)[0]!).UNSAFE_getByType(Image);
  const failed = first().instance;
  fireEvent(first(), 'error');
  await waitFor(() => expect(first().instance === failed).toBe(false));
});

test("signing in keeps no cookie, and a guest's link cannot lead to plain HTTP on the internet", async () => {
  const network = jest.spyOn(globalThis, 'fetch');
  await signIn();
  expect(network).toHaveBeenCalledWith(`${world.url}/auth/email`, expect.objectContaining({ credentials: 'omit' }));

  network.mockRejectedValue(new TypeError('Network request failed'));
  openApp('/g/abc?server=http://photos.example.test');
  await shown('This gallery is not open');
  expect(network.mock.calls.join()).not.toContain('example.test');
  network.mockRestore();
  await checkConnection();
});
