import { once } from 'node:events';
import { BlockList, connect, isIPv6, type Socket } from 'node:net';
import { type SecureContext, TLSSocket } from 'node:tls';
import { CONNECT_LIMIT_MS } from './passive';

/** Lower ports belong to services, which no client may have us call. */
const PORTS = { first: 1024, last: 65_535 };

function addressIn(command: string): { host: string; port: number } {
  const numbers = /^PORT ((?:\d+,){5}\d+)\s*$/i.exec(command)?.[1]!.split(',').map(Number);
  if (numbers) return { host: numbers.slice(0, 4).join('.'), port: numbers[4]! * 256 + numbers[5]! };
  const [, host = '', port] = /^EPRT \|[12]\|([^|]+)\|(\d+)\|\s*$/i.exec(command) ?? [];
  return { host, port: Number(port) };
}

/** The port in a PORT or EPRT command. Null unless the command names the client's own address. */
export function ownPort(command: string, client: string): number | null {
  const { host, port } = addressIn(command);
  const family = isIPv6(client) ? 'ipv6' : 'ipv4';
  const own = new BlockList();
  own.addAddress(client, family);
  return own.check(host, family) && port >= PORTS.first && port <= PORTS.last ? port : null;
}

/**
 * Takes the place of ftp-srv's active connector, which calls whatever name its lenient parser takes for the client's
 * address, and sleeps 250 ms before each file.
 */
export class ActiveCall {
  private socket: Socket | null = null;
  private hasEnded = false;

  constructor(
    private readonly to: { host: string; port: number; localAddress: string },
    private readonly secureContext: SecureContext | null,
  ) {}

  async waitForConnection(): Promise<Socket> {
    if (this.hasEnded) throw new Error('No data connection was asked for.');
    const { secureContext } = this;
    const socket = (this.socket = connect(this.to).on('error', () => {}));
    await once(socket.pause(), 'connect', { signal: AbortSignal.timeout(CONNECT_LIMIT_MS) }).catch((error: unknown) => {
      socket.destroy();
      throw error;
    });
    // The client begins the handshake, whoever called.
    return (this.socket = secureContext ? new TLSSocket(socket, { isServer: true, secureContext }) : socket);
  }

  end(): void {
    this.hasEnded = true;
    this.socket?.destroySoon();
  }
}
