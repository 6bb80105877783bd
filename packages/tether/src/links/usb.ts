import type { Brand } from '@gallery/contract/rules';
import { wrongMode } from '../advice';
import type { Attempt, Camera, CameraLink } from '../camera-link';
import { Reconnect } from '../dialects/dialect';
import { startCamera } from '../dialects/recognise';
import { problemOf, TetherError } from '../errors';
import type { Journal, UsbDevice, UsbHost } from '../platform';
import { usbTransport } from '../transport/containers';
import { passThroughTransport } from '../transport/pass-through';
import { withRestarts } from './restarts';

export const USB_VENDORS: Record<Brand, number> = { canon: 0x04a9, nikon: 0x04b0, sony: 0x054c, fujifilm: 0x04cb };

/** The system takes a moment to list a camera that is already plugged in. */
const SEARCH_TRIES = 6;
const SEARCH_PAUSE_MS = 500;

export interface UsbLinkOptions {
  brand: Brand;
  eventId: string;
  usb: UsbHost;
  journal: Journal;
}

export function usbLink({ brand, eventId, usb, journal }: UsbLinkOptions): CameraLink {
  async function find({ scope }: Attempt): Promise<UsbDevice> {
    for (let tries = 1; ; tries++) {
      const devices = await scope.guard(usb.devices());
      const ofBrand = devices.filter(({ vendorId }) => vendorId === USB_VENDORS[brand]);
      const camera = [...ofBrand, ...devices].find(({ speaksPtp }) => speaksPtp);
      if (camera) return camera;
      if (ofBrand.length > 0) throw wrongMode(brand);
      if (tries === SEARCH_TRIES) {
        throw new TetherError('not-found', 'Check that the camera is switched on, and that the cable carries data.');
      }
      await scope.sleep(SEARCH_PAUSE_MS);
    }
  }

  async function open(attempt: Attempt, recovery: { isDue: boolean }): Promise<Camera> {
    const { id } = await find(attempt);
    // Android asks again after each unplugging, and the owner may take a while to answer.
    attempt.report({ label: 'Opening the camera', fraction: null });
    const opening = usb.open(id).then((device) => ({
      device,
      close: () => (device.kind === 'pipes' ? device.bulk : device).close(),
    }));
    const { device } = await attempt.scope.own(opening).catch((error: unknown) => {
      // iOS tells only now that the camera presents itself as a disk.
      throw problemOf(error).code === 'wrong-mode' ? wrongMode(brand) : error;
    });
    const context = { ...attempt, link: 'usb' as const, eventId, journal, calledBack: false };
    if (device.kind !== 'pipes') return startCamera(await passThroughTransport(attempt, device), brand, context);

    // An app that was killed leaves the camera in the middle of its session, until it is reset.
    if (recovery.isDue) {
      attempt.log('resetting the camera');
      await attempt.scope.guard(device.reset());
    }
    const tryReset = (): Error => {
      recovery.isDue = true;
      return new Reconnect();
    };
    return startCamera(usbTransport(attempt.scope, device), brand, context, recovery.isDue ? undefined : tryReset);
  }

  return {
    brand,
    kind: 'usb',
    open(attempt) {
      const recovery = { isDue: false };
      return withRestarts(attempt, (next) => open(next, recovery));
    },
  };
}
