// The simulator on an in-process cable, as Android and as iOS would present it.
import { linkClosed } from '../errors';
import { USB_VENDORS } from '../links/usb';
import type { ByteStream, UsbHost, UsbPassThrough, UsbPipes } from '../platform';
import { concat, NO_BYTES } from '../ptp/bytes';
import { Op, Status } from '../ptp/codes';
import {
  Container,
  CONTAINER_HEADER_BYTES,
  containerHeader,
  messageContainer,
  parseContainerHeader,
} from '../transport/containers';
import { StreamReader } from '../transport/stream-reader';
import { Mailbox } from '../waiting';
import type { Simulator } from './simulator';
import { answerContainer } from './wire';

const HIGH_SPEED_PACKET_BYTES = 512;
const HALF_A_FILE = new Uint8Array(HIGH_SPEED_PACKET_BYTES).fill(0xd8);

function plug(simulator: Simulator, packetSize: number): UsbPipes {
  const [toCamera, toHost, events] = [new Mailbox<Uint8Array>(), new Mailbox<Uint8Array>(), new Mailbox<Uint8Array>()];
  const { faults } = simulator.body;
  if (faults.leftOver === 'answer')
    toHost.put(messageContainer(Container.Response, { code: Status.Ok, params: [] }, 41));
  let isOpen = true;
  let unended: Uint8Array[] = [];
  const close = (): void => {
    isOpen = false;
    for (const pipe of [toCamera, toHost, events]) pipe.end();
  };

  const cameraEnd: ByteStream = {
    read: () => toCamera.take(),
    async write(bytes) {
      if (!isOpen) throw linkClosed();
      toHost.put(bytes);
      if (bytes.length % packetSize === 0) toHost.put(NO_BYTES);
    },
    close,
  };
  const bulk: ByteStream = {
    read: async () => (faults.leftOver === 'transfer' && isOpen ? HALF_A_FILE : toHost.take()),
    /** As on a real endpoint, the camera sees nothing of a transfer until a short packet ends it. */
    async write(bytes) {
      if (!isOpen) throw linkClosed();
      unended.push(bytes);
      if (bytes.length > 0 && bytes.length % packetSize === 0) return;
      toCamera.put(concat(unended));
      unended = [];
    },
    close,
  };

  void simulator.serve(cameraEnd, new StreamReader(cameraEnd.read), answerContainer);
  simulator.body.pushEvent = (event) => events.put(messageContainer(Container.Event, event, 0));
  return {
    kind: 'pipes',
    bulk,
    interrupt: { read: () => events.take() },
    packetSize,
    reset: async () => void (faults.leftOver = undefined),
  };
}

async function passThrough({ bulk, interrupt }: UsbPipes, cataloguePercent: () => number): Promise<UsbPassThrough> {
  const reader = new StreamReader(bulk.read);
  async function nextContainer(): Promise<Uint8Array> {
    const header = await reader.take(CONTAINER_HEADER_BYTES);
    return concat([header, await reader.take(parseContainerHeader(header).bodyLength)]);
  }
  const send: UsbPassThrough['send'] = async (request, data) => {
    await bulk.write(request);
    if (data) {
      const header = { ...parseContainerHeader(request), type: Container.Data, bodyLength: data.length };
      await bulk.write(concat([containerHeader(header), data]));
    }
    const first = await nextContainer();
    if (parseContainerHeader(first).type === Container.Response) return { data: NO_BYTES, response: first };
    return { data: first.subarray(CONTAINER_HEADER_BYTES), response: await nextContainer() };
  };
  // The system opens the session before any app sees the camera.
  await send(messageContainer(Container.Request, { code: Op.OpenSession, params: [1] }, 0), null);
  return {
    kind: 'pass-through',
    cataloguePercent: async () => cataloguePercent(),
    send,
    nextEvent: interrupt.read,
    close: bulk.close,
  };
}

export interface SimulatedUsbOptions {
  packetSize?: number;
  /** Presents the camera as iOS does, and says how far the system has read its card. */
  cataloguePercent?: () => number;
  /** Presents the camera as a disk. */
  massStorage?: boolean;
}

export function simulatedUsb(simulator: Simulator, options: SimulatedUsbOptions = {}): UsbHost {
  const { packetSize = HIGH_SPEED_PACKET_BYTES, cataloguePercent, massStorage = false } = options;
  const device = { id: 'simulator', vendorId: USB_VENDORS[simulator.body.brand], speaksPtp: !massStorage };
  return {
    devices: async () => (simulator.isReachable ? [device] : []),
    async open() {
      const pipes = plug(simulator, packetSize);
      return cataloguePercent ? passThrough(pipes, cataloguePercent) : pipes;
    },
  };
}
