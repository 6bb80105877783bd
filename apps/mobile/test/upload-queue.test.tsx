// The phone's half of the queue, on stand-ins for the native modules, against the real server.
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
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
import { useUploadSettings } from '@/features/uploads/stores/upload-store';
import { api } from '@/services/api';
import { notifier } from '@/services/notifier';
import { endSession, useSession } from '@/services/session';
import { signIn, world } from './support/app';
import { pathOf } from './support/file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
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

async function start() {
  await signIn(`${randomUUID()}@example.com`);
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<Runner />);
  const { id } = await api('POST /events', { body: { name: 'Regatta', date: '2027-06-19' } });
  const folder = `${pathOf(Paths.document.uri)}uploads/${useSession.getState().userId}`;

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

test('a failure raises a notification and keeps the file, until the account is deleted', async () => {
  const notify = jest.spyOn(notifier, 'notify').mockResolvedValue();
  const { eventId, shoot, onDisk } = await start();
  const { id } = await shoot('IMG_2.JPG', Buffer.from('%PDF-1.7\n'.repeat(99)));
  await waitFor(() => expect(notify).toHaveBeenCalledWith('uploads-failed', { eventId, count: 1 }));
  expect(onDisk()).toEqual([id]);

  await endSession('deleted');
  await waitFor(() => expect(onDisk()).toEqual([]));
});
