// The phone's side of tethering, on a stand-in for the Kotlin and the Swift that is wired to the simulator.
import { readFileSync } from 'node:fs';
import type { UsbPassThrough, UsbPipes } from '@gallery/tether';
import { contentOf, simulatedUsb, Simulator } from '@gallery/tether/simulator';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { watchUploadRoute } from '@/features/tether/services/upload-route';
import { watchMobileRoute } from '@/modules/camera-link';
import { api } from '@/services/api';
import { openApp, press, shown, signIn, world } from './support/app';
import { cameraLink } from './support/camera-link';

const refusal = (code: string) => () => Promise.reject(Object.assign(new Error('Refused.'), { code }));

function plugIn(camera: Simulator) {
  const usb = simulatedUsb(camera, Platform.OS === 'ios' ? { cataloguePercent: () => 100 } : {});
  let device: UsbPipes & UsbPassThrough;
  const android = {
    read: () => device.bulk.read(),
    write: (_: number, bytes: Uint8Array) => device.bulk.write(bytes),
    readUsbEvent: () => device.interrupt.read(),
    close: async () => device.bulk.close(),
  };
  const ios = {
    cataloguePercent: () => device.cataloguePercent(),
    sendPtp: (_: number, request: Uint8Array, data: Uint8Array) => device.send(request, data.length ? data : null),
    readUsbEvent: () => device.nextEvent(),
    close: async () => device.close(),
  };
  Object.assign(cameraLink, Platform.OS === 'ios' ? ios : android, {
    usbDevices: usb.devices,
    async openUsb(id: string) {
      device = (await usb.open(id)) as never;
      return { channel: 1, packetSize: device.packetSize ?? 0 };
    },
  });
}

async function openTether() {
  await signIn();
  const { id } = await api('POST /events', { body: { name: `Tether on ${Platform.OS}`, date: '2027-06-19' } });
  openApp(`/event/${id}/tether`);
  return id;
}

it('tethers by cable after a refused permission, and keeps the phone running meanwhile', async () => {
  const camera = new Simulator({ brand: 'sony', faults: { hostOnly: true } });
  const keepRunning = jest.spyOn(cameraLink, 'keepRunning');
  const id = await openTether();
  await press('Sony', 'radio');
  await shown(/Set USB Connection Mode to PC Remote/);

  plugIn(camera);
  Object.assign(cameraLink, { openUsb: refusal('ERR_USB_DENIED') });
  await press('Connect');
  await shown(Platform.OS === 'ios' ? /^Permission denied.*Camera.*Settings/ : /^Permission denied.*tap OK/);

  plugIn(camera);
  await press('Connect');
  await shown('Battery: 71%');
  expect(keepRunning).toHaveBeenLastCalledWith(true);
  camera.body.shoot([{ name: 'DSC00001.JPG', ...contentOf(new Uint8Array(readFileSync(world.photoPath!))) }]);
  await shown('Shots received: 1');
  await waitFor(async () => {
    const { photos } = await api('GET /events/:id/photos', { params: { id } });
    expect(photos).toMatchObject([{ cameraFileName: 'DSC00001.JPG', uploadState: 'uploaded' }]);
  });

  await press('Disconnect');
  await shown('Disconnected');
  await waitFor(() => expect(keepRunning).toHaveBeenLastCalledWith(false));

  await press('Share a log of this session');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const log = await new File(jest.mocked(shareAsync).mock.lastCall![0]).text();
  expect(log).toMatch(/problem permission[^]*connected[^]*saved jpeg/);
  for (const secret of ['DSC00001', '127.0.0.1', camera.body.serial, id]) expect(log).not.toContain(secret);
});

it('puts uploads on mobile data while a Wi-Fi camera cuts the server off, on Android only', async () => {
  const routeUploads = jest.spyOn(cameraLink, 'routeUploads').mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  const sleep = jest.spyOn(cameraLink, 'sleep').mockResolvedValue();
  const onMobile: boolean[] = [];
  const stop = watchMobileRoute((isOn) => onMobile.push(isOn));
  let looks = 0;
  await watchUploadRoute(
    { queue: { holds: () => ['offline'] } as any, serverUrl: () => 'http://127.0.0.1' },
    () => looks++ === 0,
  );
  expect([routeUploads.mock.calls.length, onMobile]).toEqual(
    Platform.OS === 'ios' ? [0, [false]] : [2, [false, true, false]],
  );
  stop();
  sleep.mockRestore();
});

it('offers the usual address and what a search finds, and says how to allow the local network', async () => {
  const connect = jest.fn(refusal('ERR_LOCAL_NETWORK_DENIED'));
  Object.assign(cameraLink, { connect, browse: async () => [{ name: 'Z 9', host: '127.0.0.1', port: 15740 }] });
  await openTether();
  await press('Nikon', 'radio');
  await press('Wi-Fi', 'radio');
  expect(await screen.findByLabelText('Camera address')).toHaveDisplayValue('192.168.1.1');

  await press('Search for cameras');
  await press(/Z 9/);
  await shown(/^Permission denied.*Local Network/);
  expect(connect.mock.calls).toEqual([['127.0.0.1', 15740, expect.any(Number)]]);
});
