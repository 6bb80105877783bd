import { isLoopback } from '@gallery/contract/loopback';
import { formatAddress } from '../address';
import { TetherError } from '../errors';
import type { ByteStream, Network } from '../platform';
import { Mailbox } from '../waiting';

const noSockets = (): Promise<never> =>
  Promise.reject(new TetherError('not-found', 'A browser reaches only the simulator: enter 127.0.0.1 and its port.'));

/** Browsers have no TCP. The simulator takes the same bytes over a WebSocket, so the real protocol code still runs. */
export function webSocketNetwork(Socket: typeof WebSocket): Network {
  return {
    connect(to, timeoutMs) {
      if (!isLoopback(to.host)) return noSockets();
      const socket = new Socket(`ws://${formatAddress(to)}/`);
      const incoming = new Mailbox<Uint8Array>();
      const timer = setTimeout(() => socket.close(), timeoutMs);
      socket.binaryType = 'arraybuffer';
      socket.onmessage = ({ data }) => incoming.put(new Uint8Array(data as ArrayBuffer));
      return new Promise<ByteStream>((resolve, reject) => {
        socket.onopen = () =>
          resolve({
            read: () => incoming.take(),
            write: async (bytes) => socket.send(bytes as Uint8Array<ArrayBuffer>),
            close: () => socket.close(),
          });
        socket.onclose = socket.onerror = () => {
          incoming.end();
          reject(new Error('The WebSocket did not open.'));
        };
      }).finally(() => clearTimeout(timer));
    },
    localAddress: async () => '127.0.0.1',
    listen: noSockets,
    openDatagrams: noSockets,
  };
}
