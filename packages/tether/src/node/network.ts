import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { ByteStream, Network } from '../platform';
import { Mailbox } from '../waiting';
import { cameraSocket } from './camera-socket';
import { byteStreamOf } from './streams';

/** Any port will do for asking the routing table. */
const DISCARD_PORT = 9;

export const nodeNetwork: Network = {
  async connect(to, timeoutMs) {
    const { socket, stream } = cameraSocket(to);
    try {
      await once(socket, 'connect', { signal: AbortSignal.timeout(timeoutMs) });
      return stream;
    } catch (error) {
      stream.close();
      throw error;
    }
  },

  async localAddress(host) {
    const socket = createSocket('udp4');
    try {
      socket.connect(DISCARD_PORT, host);
      await once(socket, 'connect');
      return socket.address().address;
    } finally {
      socket.close();
    }
  },

  async listen({ host, port }) {
    const callers = new Mailbox<ByteStream>();
    const server = createServer((socket) => callers.put(byteStreamOf(socket))).listen(port, host);
    await once(server, 'listening');
    return {
      accept: () => callers.take(),
      close() {
        callers.end();
        server.close();
      },
    };
  },

  async openDatagrams(localHost) {
    const replies = new Mailbox<{ bytes: Uint8Array; host: string }>();
    const socket = createSocket('udp4', (bytes, { address }) => replies.put({ bytes, host: address }));
    await once(socket.bind(0, localHost), 'listening');
    socket.on('error', () => replies.end()).on('close', () => replies.end());
    return {
      send: (bytes, { host, port }) =>
        new Promise((resolve, reject) =>
          socket.send(bytes, port, host, (error) => (error ? reject(error) : resolve())),
        ),
      receive: () => replies.take(),
      close: () => void socket.close(),
    };
  },
};
