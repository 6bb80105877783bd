// The 12-byte framing of USB, which Fujifilm also uses over Wi-Fi.
import { malformed } from '../errors';
import type { ByteStream, UsbPipes } from '../platform';
import { concat, NO_BYTES, Reader, Writer } from '../ptp/bytes';
import { Op } from '../ptp/codes';
import { type Scope, silenceGuard } from '../waiting';
import { StreamReader } from './stream-reader';
import { type Incoming, MAX_STALE_ANSWERS, type Message, type Request, type Transport } from './transport';

export const CONTAINER_HEADER_BYTES = 12;
export const Container = { Request: 1, Data: 2, Response: 3, Event: 4 } as const;
const MAX_PARAM_BYTES = 5 * 4;

export interface ContainerHeader {
  bodyLength: number;
  type: number;
  code: number;
  id: number;
}

export function containerHeader({ bodyLength, type, code, id }: ContainerHeader): Uint8Array {
  return new Writer()
    .u32(CONTAINER_HEADER_BYTES + bodyLength)
    .u16(type, code)
    .u32(id)
    .done();
}

export function messageContainer(type: number, { code, params }: Request, id: number): Uint8Array {
  const body = new Writer().u32(...params).done();
  return concat([containerHeader({ bodyLength: body.length, type, code, id }), body]);
}

export function parseContainerHeader(bytes: Uint8Array): ContainerHeader {
  const reader = new Reader(bytes);
  return {
    bodyLength: reader.u32() - CONTAINER_HEADER_BYTES,
    type: reader.u16(),
    code: reader.u16(),
    id: reader.u32(),
  };
}

export async function readContainerHeader(reader: StreamReader, dataLimit: number): Promise<ContainerHeader> {
  const header = parseContainerHeader(await reader.take(CONTAINER_HEADER_BYTES));
  const limit = header.type === Container.Data ? dataLimit : MAX_PARAM_BYTES;
  if (header.bodyLength < 0 || header.bodyLength > limit) throw malformed('a packet with an impossible length');
  return header;
}

export async function readMessage(reader: StreamReader, { code, bodyLength }: ContainerHeader): Promise<Message> {
  return { code, params: new Reader(await reader.take(bodyLength)).params() };
}

/** OpenSession takes id 0, and later transactions count up from it. */
export function transactionIds(): (request: Request) => number {
  let next = 0;
  return ({ code }) => {
    if (code === Op.OpenSession) next = 0;
    return next++;
  };
}

/** `packetSize` is the USB endpoint's; a socket has none. */
export function containerTransport(scope: Scope, stream: ByteStream, packetSize?: number): Transport {
  const watch = silenceGuard(scope);
  const reader = new StreamReader(() => watch(stream.read()));
  const idOf = transactionIds();

  async function send(container: Uint8Array): Promise<void> {
    await watch(stream.write(container));
    // Only a short packet tells the camera that a transfer has ended.
    if (packetSize && container.length % packetSize === 0) await watch(stream.write(NO_BYTES));
  }

  async function run(request: Request, incoming: Incoming): Promise<Message> {
    const { code, data } = request;
    const id = idOf(request);
    await send(messageContainer(Container.Request, request, id));
    if (data) await send(concat([containerHeader({ bodyLength: data.length, type: Container.Data, code, id }), data]));

    let dataLimit = incoming.limit;
    for (let stale = 0; stale <= MAX_STALE_ANSWERS;) {
      const header = await readContainerHeader(reader, dataLimit);
      const isOurs = header.id === id;
      if (header.type === Container.Response && isOurs) return readMessage(reader, header);
      if (header.type === Container.Data && isOurs) {
        await reader.pipe(header.bodyLength, incoming.write);
        // A transaction has one data phase.
        dataLimit = -1;
      } else if (header.type === Container.Data || header.type === Container.Response) {
        await reader.pipe(header.bodyLength, () => {});
        stale++;
      } else break;
    }
    throw malformed('an answer to another request');
  }

  return { run, onEvent: () => {}, sharedWithSystem: false };
}

/** Each interrupt transfer is one event. Events only prompt a poll, so an odd one is dropped. */
function parseEventContainer(bytes: Uint8Array): Message | null {
  if (bytes.length < CONTAINER_HEADER_BYTES) return null;
  const { type, code } = parseContainerHeader(bytes);
  return type === Container.Event ? { code, params: new Reader(bytes, CONTAINER_HEADER_BYTES).params() } : null;
}

/** Reads for as long as the link lasts: a Nikon stalls when nobody drains its events. */
export function pumpEvents(scope: Scope, transport: Transport, read: () => Promise<Uint8Array | null>): void {
  async function pump(): Promise<void> {
    for (let bytes = await read(); bytes && !scope.closed; bytes = await read()) {
      const event = parseEventContainer(bytes);
      if (event) transport.onEvent(event);
    }
  }
  const end = (): void => scope.close();
  pump().then(end, end);
}

export function usbTransport(scope: Scope, { bulk, interrupt, packetSize }: UsbPipes): Transport {
  const transport = containerTransport(scope, bulk, packetSize);
  pumpEvents(scope, transport, () => interrupt.read());
  return transport;
}
