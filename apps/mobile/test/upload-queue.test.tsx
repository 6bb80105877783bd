// The phone's half of the queue, on stand-ins for the native modules, against the real server.
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { render, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { beginShot, useUploadQueue } from '@/features/uploads';
import { importFiles } from '@/features/uploads/services/importer';
import { pickFiles } from '@/features/uploads/services/pickers';
import { currentUploads } from '@/features/uploads/services/queue';
import { useImports } from '@/features/uploads/stores/import-store';
import { useUploadSettings } from '@/features/uploads/stores/upload-store';
import { api } from '@/services/api';
import { notifier } from '@/services/notifier';
import { endSession, useSession } from '@/services/session';
import { signIn, world } from './support/app';
import { cameraLink } from './support/camera-link';
import { nativeModule, pathOf } from './support/file-system';

// The library's native half, with sharp for the system's decoder.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      const [sharp, { pathOf, nativeModule }] = [
        jest.requireActual('sharp'),
        jest.requireActual('./support/file-system'),
      ];
      let width: number | undefined;
      const context = {
        release() {},
        resize: (size: { width: number }) => (({ width } = size), context),
        async renderAsync() {
          const picture = sharp(pathOf(uri)).autoOrient().resize({ width });
          const { info } = await picture.clone().toBuffer({ resolveWithObject: true });
          async function saveAsync({ compress }: { compress: number }) {
            const saved = `${nativeModule.cacheDirectory}manipulated.jpg`;
            await picture.jpeg({ quality: Math.round(compress * 100) }).toFile(pathOf(saved));
            return { uri: saved };
          }
          return { ...info, saveAsync, release() {} };
        },
      };
      return context;
    },
  },
}));

afterEach(() => useUploadSettings.setState(useUploadSettings.getInitialState()));

function Runner() {
  useUploadQueue();
  return null;
}

async function start(beforeLaunch = async (_eventId: string, _folder: string) => {}) {
  await signIn(`${randomUUID()}@example.com`);
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const { id } = await api('POST /events', { body: { name: 'Regatta', date: '2027-06-19' } });
  const folder = `${pathOf(Paths.document.uri)}uploads/${useSession.getState().userId}`;
  await beforeLaunch(id, folder);
  render(<Runner />);

  async function shoot(name: string, bytes: Buffer) {
    const shot = await beginShot({ eventId: id, name });
    await shot.write(bytes.subarray(0, 10));
    await shot.write(bytes.subarray(10));
    return shot.commit();
  }
  const photos = async () => (await api('GET /events/:id/photos', { params: { id } })).photos;
  return { eventId: id, queue: currentUploads()!.queue, shoot, photos, onDisk: () => readdirSync(folder) };
}

test('with mobile data switched off a large shot waits on disk, and then goes in pieces', async () => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ type: 'cellular', isConnected: true } as any);
  const { queue, shoot, photos, onDisk } = await start();
  await waitFor(() => expect(queue.holds()).toEqual([]));
  useUploadSettings.setState({ mobileData: false });
  const bytes = Buffer.concat([readFileSync(world.photoPath!), randomBytes(3_000_000)]);
  const { id } = await shoot('IMG_1.JPG', bytes);
  expect(queue.holds()).toEqual(['mobile-data']);
  expect(await photos()).toEqual([]);

  useUploadSettings.setState({ mobileData: true });
  await queue.settled();
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  expect(await photos()).toMatchObject([{ id, files: [{ sha256, uploadState: 'uploaded' }] }]);
  expect(onDisk().filter((name) => name !== id)).toEqual([]);
  await endSession('signed-out');
});

test('with originals on Wi-Fi only, a shot goes live from a preview that leaves no file behind', async () => {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ type: 'cellular', isConnected: true } as any);
  useUploadSettings.setState({ originalsOnWifi: true });
  const { queue, shoot, photos, onDisk } = await start();
  await waitFor(() => expect(queue.holds()).toEqual(['previews-only']));
  const { id } = await shoot(
    'IMG_3.JPG',
    await sharp(world.photoPath!).resize(4500, 3000).jpeg({ quality: 98 }).toBuffer(),
  );
  await waitFor(async () => expect(await photos()).toMatchObject([{ id, shown: 'preview', width: 2048 }]));
  await waitFor(() => expect(onDisk()).toEqual([id]));
  expect(readdirSync(pathOf(Paths.cache.uri))).toEqual([]);

  useUploadSettings.setState({ originalsOnWifi: false });
  await queue.settled();
  expect(await photos()).toMatchObject([{ id, uploadState: 'uploaded' }]);
  await endSession('signed-out');
});

test("Android imports from content addresses, under the files' own names", async () => {
  const { eventId, queue, photos } = await start();
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  const asset = {
    name: 'IMG_4.JPG',
    size: readFileSync(world.photoPath!).length,
    uri: `content://media${world.photoPath}`,
  };
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [asset] } as any);
  await importFiles(eventId, await pickFiles('library'));
  android.restore();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: 'image/*', multiple: true, copyToCacheDirectory: false });
  await queue.settled();
  expect(await photos()).toMatchObject([{ cameraFileName: 'IMG_4.JPG', uploadState: 'uploaded' }]);
  await endSession('signed-out');
});

test("iOS moves the Files picker's copies into the queue, skips what is no photo, and takes Cancel", async () => {
  const { eventId, queue, photos } = await start();
  const ios = jest.replaceProperty(Platform, 'OS', 'ios');
  const assets = ['IMG_5.JPG', 'Shot list.jpg'].map((name, index) => ({
    name,
    uri: `${Paths.cache.uri}copy-${index}`,
  }));
  copyFileSync(world.photoPath!, pathOf(assets[0]!.uri));
  writeFileSync(pathOf(assets[1]!.uri), 'Rings, cake');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ assets } as any);
  expect(await pickFiles('files')).toEqual([]);
  await importFiles(eventId, await pickFiles('files'));
  ios.restore();
  await queue.settled();
  expect(await photos()).toMatchObject([{ cameraFileName: 'IMG_5.JPG', uploadState: 'uploaded' }]);
  expect(useImports.getState()[eventId]!.skipped).toMatchObject([{ name: 'Shot list.jpg' }]);
  expect(readdirSync(pathOf(Paths.cache.uri))).not.toContain('copy-0');
  await endSession('signed-out');
});

test('on a nearly full phone an import copies no further file until uploads have made room', async () => {
  const { eventId, queue, photos, onDisk } = await start();
  useUploadSettings.setState({ paused: true });
  const full = jest.replaceProperty(nativeModule, 'availableDiskSpace', 1e6);
  const files = [1, 2].map((n) => {
    const path = `${pathOf(Paths.document.uri)}card-${n}`;
    writeFileSync(path, Buffer.concat([readFileSync(world.photoPath!), randomBytes(n)]));
    return { name: `IMG_${n}.JPG`, byteSize: statSync(path).size, source: `content://card${path}` };
  });
  const importing = importFiles(eventId, files);
  await waitFor(() => expect(useImports.getState()[eventId]!.waitingForRoom).toBe(1));
  expect(onDisk()).toHaveLength(1);

  full.restore();
  useUploadSettings.setState({ paused: false });
  await importing;
  await queue.settled();
  expect(await photos()).toHaveLength(2);
  await endSession('signed-out');
});

test('a cold start without a network takes up the first release’s queue, saves new shots, and sends all later', async () => {
  const keepOutOfBackups = jest.spyOn(cameraLink, 'keepOutOfBackups');
  const [id, bytes] = [randomUUID(), readFileSync(world.photoPath!)];
  let network!: jest.SpyInstance;
  const { queue, shoot, photos, onDisk } = await start(async (eventId, folder) => {
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${folder}/${id}`, bytes);
    writeFileSync(`${folder}/${randomUUID()}.part`, bytes.subarray(0, 1000));
    const shot = { id, eventId, name: 'OLD.JPG', capturedAt: 1e12, queuedAt: 1e12, byteSize: bytes.length };
    const record = { ...shot, sha256: null, photoId: null, state: 'queued', attempts: 0, error: null };
    await AsyncStorage.setItem(`upload:${useSession.getState().userId}:${id}`, JSON.stringify(record));
    network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  });
  await waitFor(() => expect(queue.holds()).toEqual(['offline']));
  const added = await shoot('NEW.JPG', Buffer.concat([bytes, randomBytes(8)]));
  expect(onDisk().sort()).toEqual([id, added.id].sort());
  const ownFolder = expect.stringContaining(useSession.getState().userId!);
  expect(keepOutOfBackups.mock.calls).toEqual(Platform.OS === 'ios' ? [[ownFolder]] : []);

  network.mockRestore();
  await queue.settled();
  expect(queue.items().map(({ attempts }) => attempts)).toEqual([0, 0]);
  expect((await photos()).map(({ cameraFileName, uploadState }) => `${cameraFileName} ${uploadState}`).sort()).toEqual([
    'NEW.JPG uploaded',
    'OLD.JPG uploaded',
  ]);
  await endSession('signed-out');
});

test('a failure raises a notification and keeps the file, until the account is deleted', async () => {
  const notify = jest.spyOn(notifier, 'notify').mockResolvedValue();
  const { eventId, shoot, onDisk } = await start();
  const { id } = await shoot('IMG_2.JPG', Buffer.from('%PDF-1.7\n'.repeat(99)));
  await waitFor(() => expect(notify).toHaveBeenCalledWith('uploads-failed', { eventId, count: 1 }));
  expect(onDisk()).toEqual([id]);

  await endSession('deleted');
  await waitFor(() => expect(onDisk()).toEqual([]));
});
